import type { OrderRow } from '../../db/tables/orders.ts';
import type { Transaction } from '../../db/transaction.ts';
import type { CurrentUser } from '../auth/accounts.ts';

export const reconcileCertificate: (
  transaction: Transaction,
  user: CurrentUser,
  order: OrderRow,
) => Promise<void> = async () => {}; // TODO
