import { addMinutes } from '@pourpace/shared/rules/time';
import type { Trip } from '@pourpace/shared/schemas/trips';
import { getBody } from '../../../apps/api/test/support/api-client.ts';
import { DEV_LOGINS } from './dev-logins.ts';
import { signInDevUser, type DevServer } from './dev-server.ts';
import { seedCompany } from './seed-company.ts';
import { seedHistory } from './seed-history.ts';
import { seedMessages } from './seed-messages.ts';
import { seedPositions } from './seed-positions.ts';
import { seedQuality } from './seed-quality.ts';
import { seedTickets } from './seed-tickets.ts';
import { seedWorkingDay } from './seed-working-day.ts';
import { postPlannedSteps } from './trip-schedule.ts';

/** Without an assigned or running load this close to now, the previous working day is over. */
const CURRENT_WORK_MINUTES = 120;

async function findDevCompanyId({ context }: DevServer): Promise<string | null> {
  const admin = await context.db
    .selectFrom('users')
    .select('company_id')
    .where('email', '=', DEV_LOGINS.admin.email)
    .executeTakeFirst();
  return admin?.company_id ?? null;
}

async function hasCurrentWork({ context, clock }: DevServer, companyId: string): Promise<boolean> {
  const load = await context.db
    .selectFrom('loads')
    .select('id')
    .where('company_id', '=', companyId)
    .where('truck_id', 'is not', null)
    .where('scheduled_at', '>', addMinutes(clock.getNow(), -CURRENT_WORK_MINUTES))
    .where('scheduled_at', '<', addMinutes(clock.getNow(), CURRENT_WORK_MINUTES))
    .executeTakeFirst();
  return load !== undefined;
}

/** Delivers, at their planned times, the loads that an earlier run left unfinished. */
async function finishOverdueLoads(server: DevServer, companyId: string): Promise<void> {
  const dispatcher = await signInDevUser(server, DEV_LOGINS.dispatcher.email);
  const now = server.clock.getNow();
  const loads = await server.context.db
    .selectFrom('loads')
    .select('id')
    .where('company_id', '=', companyId)
    .where('state', 'in', ['planned', 'assigned', 'active'])
    .where('scheduled_at', '<', addMinutes(now, -CURRENT_WORK_MINUTES))
    .execute();
  for (const { id } of loads) {
    const trip = await getBody<Trip>(dispatcher.get(`/loads/${id}`));
    if (trip.state === 'planned') await getBody(dispatcher.post(`/loads/${id}/cancel`, { reason: 'No longer needed' }));
    else await postPlannedSteps(dispatcher, trip, now);
  }
}

/** Creates the sample company on the first run. Later runs keep the data, and add a working day if none is running. */
export async function seedDevData(
  server: DevServer,
  timezone = Intl.DateTimeFormat().resolvedOptions().timeZone,
): Promise<void> {
  const companyId = await findDevCompanyId(server);
  if (companyId) {
    if (await hasCurrentWork(server, companyId)) return;
    await finishOverdueLoads(server, companyId);
  } else {
    await seedCompany(server, timezone);
    await seedHistory(server);
    await seedQuality(server);
  }
  await seedWorkingDay(server);
  await seedTickets(server);
  await seedPositions(server);
  await seedMessages(server);
}
