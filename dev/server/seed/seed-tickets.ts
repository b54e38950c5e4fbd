import { SIGNATURE_PATH } from '../../../apps/api/test/support/trip-builders.ts';
import { DEV_LOGINS } from './dev-logins.ts';
import type { DevServer } from './dev-server.ts';

/** Gives each delivered load without a ticket one that the site's contact has signed. */
export async function seedTickets({ context: { db } }: DevServer): Promise<void> {
  const devCompanyId = db.selectFrom('users').select('company_id').where('email', '=', DEV_LOGINS.admin.email);
  const loads = await db
    .selectFrom('loads')
    .innerJoin('orders', 'orders.id', 'loads.order_id')
    .innerJoin('sites', 'sites.id', 'orders.site_id')
    .select(['loads.id as load_id', 'loads.company_id', 'driver_id', 'finished_at as completed_at', 'contact_name'])
    .where('loads.company_id', '=', devCompanyId)
    .where('loads.state', '=', 'delivered')
    .where('loads.id', 'not in', db.selectFrom('tickets').select('load_id'))
    .orderBy('finished_at', 'desc')
    .$narrowType<{ driver_id: string; completed_at: string }>()
    .execute();
  const tickets = loads.map(({ contact_name, ...load }, index) => ({
    ...load,
    water_added: index % 4 === 0 ? '20' : '0',
    returned_volume: index % 9 === 0 ? '0.25' : '0',
    receiver_name: contact_name || 'Site foreman',
    signature_path: SIGNATURE_PATH,
  }));
  if (tickets.length > 0) await db.insertInto('tickets').values(tickets).execute();
}
