import type { Load } from '@pourpace/shared/schemas/loads';
import type { UnfinishedLoadQuery } from '@pourpace/shared/schemas/trucks';
import type { ServerContext } from '../../context.ts';
import type { CurrentUser } from '../auth/accounts.ts';
import { listLoads } from '../loads/loads.queries.ts';

/** The assigned and active loads of a truck or a driver, by scheduled time. */
export function listUnfinishedLoads(
  { db }: ServerContext,
  user: CurrentUser,
  { truck_id, driver_id }: UnfinishedLoadQuery,
): Promise<Load[]> {
  return listLoads(db, user, (eb) =>
    eb
      .and({ 'loads.truck_id': truck_id, 'loads.driver_id': driver_id })
      .and('loads.state', 'in', ['assigned', 'active']),
  );
}
