import type { Transaction } from '../../db/transaction.ts';
import { getStaffRooms, getUserRoom } from '../../realtime/rooms.ts';

/**
 * Tells staff, and drivers with an unfinished load, to refetch. A driver's phone checks geofences against its stored
 * copy of the plant and site, so a corrected pin must reach it.
 */
export async function publishMasterDataUpdate({ db, publishEvent }: Transaction, companyId: string): Promise<void> {
  const drivers = await db
    .selectFrom('loads')
    .select('driver_id')
    .distinct()
    .where('company_id', '=', companyId)
    .where('state', 'in', ['assigned', 'active'])
    .$narrowType<{ driver_id: string }>()
    .execute();
  const rooms = [
    ...getStaffRooms(companyId, 'dispatch:read'),
    ...drivers.map(({ driver_id }) => getUserRoom(driver_id)),
  ];
  publishEvent(rooms, 'dispatch:update', { order_id: null });
}
