import { addDays, getDayEnd, getDayStart } from '@pourpace/shared/rules/time';
import type { Board } from '@pourpace/shared/schemas/dispatch';
import type { ServerContext } from '../../context.ts';
import type { CurrentUser } from '../auth/accounts.ts';
import { matchOverlappingWindow } from '../loads/load-conflicts.ts';
import { listDispatchTrucks } from './availability.service.ts';
import { listBoardLoads } from './board.queries.ts';

export async function getBoard(
  { db }: ServerContext,
  { company_id, timezone }: CurrentUser,
  date: string,
): Promise<Board> {
  const dayEnd = getDayEnd(date, timezone);
  const [trucks, loads] = await Promise.all([
    listDispatchTrucks(db, company_id),
    listBoardLoads(db, company_id, (eb) =>
      eb.and([
        eb('loads.state', '<>', 'cancelled'),
        matchOverlappingWindow(getDayStart(date, timezone), dayEnd),
        // These bound the index scan. A window is shorter than a day, so they exclude no further load.
        eb('scheduled_at', '<', dayEnd),
        eb('scheduled_at', '>', getDayStart(addDays(date, -1), timezone)),
      ]),
    ),
  ]);
  const usedTruckIds = new Set(loads.map((load) => load.truck_id));
  return { date, trucks: trucks.filter((truck) => truck.active || usedTruckIds.has(truck.id)), loads };
}
