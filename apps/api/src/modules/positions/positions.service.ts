import type { Load } from '@pourpace/shared/schemas/loads';
import type { PositionBatch, PositionReceipt } from '@pourpace/shared/schemas/positions';
import type { ServerContext } from '../../context.ts';
import { runTransaction } from '../../db/transaction.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { getOrderRooms } from '../../realtime/rooms.ts';
import { verifyAccessToken } from '../auth/access-tokens.ts';
import type { CurrentUser } from '../auth/accounts.ts';
import { changeLoads } from '../loads/load-changes.ts';
import { getLoad, lockLoad } from '../loads/loads.queries.ts';
import { listNotificationsById, storePositionBatch } from './position-ingest.queries.ts';

/** Stores the positions that lie within the trip. Resolves to null if the token's user may not send them. */
export async function ingestPositions(
  { accessTokenKey, clock, db, pool, realtime }: ServerContext,
  accessToken: string,
  batch: PositionBatch,
): Promise<PositionReceipt | null> {
  const claims = await verifyAccessToken(accessTokenKey, accessToken);
  const storedBatch = await storePositionBatch(pool, claims, batch, clock.getNow());
  if (!storedBatch) return null;

  const { company_id, customer_id, is_active, marker, notification_ids } = storedBatch;
  if (marker) {
    const rooms = getOrderRooms({ company_id, customer_id }, 'positions:read', []);
    realtime.publishEvent(rooms, 'position', { ...marker, at: new Date(marker.at).toISOString() });
  }
  return { is_active, notifications: await listNotificationsById(db, company_id, notification_ids) };
}

/** Records whether the phone of the load's driver can share its location. */
export function setLocationOff(
  context: ServerContext,
  driver: CurrentUser,
  loadId: string,
  location_off: boolean,
): Promise<Load> {
  return runTransaction(context, async (transaction) => {
    const { order, load } = await lockLoad(transaction.db, driver.company_id, loadId);
    if (load.driver_id !== driver.id) throw createNotFoundError('loads', loadId);
    if (load.location_off !== location_off) {
      await changeLoads(transaction, driver, order, [{ load, changes: { location_off } }]);
    }
    return getLoad(transaction.db, driver, loadId);
  });
}
