import { getCompanyRecord } from '../../db/company-records.ts';
import type { Database } from '../../db/database.ts';
import type { LoadRow } from '../../db/tables/orders.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import type { CurrentUser } from '../auth/accounts.ts';
import { lockLoad, type LockedLoad } from '../loads/loads.queries.ts';

/**
 * Locks the load that `user`'s write applies to. A driver may write to any load that was ever assigned to them,
 * because the write may have been queued offline. If their trip was moved to an extra load, that load is returned.
 */
export async function lockLoadForWrite(db: Database, user: CurrentUser, loadId: string): Promise<LockedLoad> {
  const { company_id } = user;
  const { order, load } = await lockLoad(db, company_id, loadId);
  if (user.role !== 'driver' || load.driver_id === user.id) return { order, load };

  const { extra_load_id } = await db
    .selectFrom('load_assignments')
    .select('extra_load_id')
    .where('company_id', '=', company_id)
    .where('load_id', '=', loadId)
    .where('driver_id', '=', user.id)
    .executeTakeFirstOrThrow(() => createNotFoundError('loads', loadId));
  return { order, load: extra_load_id ? await getCompanyRecord(db, 'loads', { company_id, id: extra_load_id }) : load };
}

export function isFormerDriver(user: CurrentUser, load: LoadRow): boolean {
  return user.role === 'driver' && load.driver_id !== user.id;
}
