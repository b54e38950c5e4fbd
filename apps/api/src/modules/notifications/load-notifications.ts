import type { LoadRow, OrderRow } from '../../db/tables/orders.ts';
import type { Transaction } from '../../db/transaction.ts';
import type { CurrentUser } from '../auth/accounts.ts';

export const notifyLoadChange: (
  transaction: Transaction,
  user: CurrentUser,
  change: { order: OrderRow; previous: LoadRow; current: LoadRow },
) => Promise<void> = async () => {}; // TODO

export const notifyOrderCompleted: (
  transaction: Transaction,
  user: CurrentUser,
  order: OrderRow,
  loads: LoadRow[],
) => Promise<void> = async () => {}; // TODO
