import type { PositionEvent } from '@pourpace/shared/schemas/positions';
import type { Database } from '../../db/database.ts';
import type { CurrentUser } from '../auth/accounts.ts';
import { isLoadVisibleTo } from '../loads/loads.queries.ts';

/** The marker of each truck whose most recently started active load `user` may see. */
export function listLatestPositions(db: Database, user: CurrentUser): Promise<PositionEvent[]> {
  return db
    .selectFrom('tracked_loads')
    .innerJoin('loads', 'loads.id', 'tracked_loads.load_id')
    .innerJoin('orders', 'orders.id', 'loads.order_id')
    .innerJoin('latest_positions as latest', (join) =>
      join.onRef('latest.load_id', '=', 'loads.id').onRef('latest.truck_id', '=', 'loads.truck_id'),
    )
    .select(['latest.truck_id', 'latest.load_id', 'lat', 'lng', 'speed_kmh', 'heading', 'at'])
    .where('tracked_loads.company_id', '=', user.company_id)
    .where(isLoadVisibleTo(user))
    .orderBy('latest.load_id')
    .execute();
}
