import { addMinutes } from '@pourpace/shared/rules/time';
import { expect, it } from 'vitest';
import { deleteExpiredPositions } from '../src/jobs/delete-expired-positions.ts';
import { createCompanyFixture } from './support/company-fixture.ts';
import { startServerForFile } from './support/file-server.ts';
import { createLoadAtStatus } from './support/order-builders.ts';
import { fetchMarkers, postPositions } from './support/position-builders.ts';

const server = await startServerForFile();

it.each([
  { retentionDays: undefined, ageDays: 3650, expectedCount: 1 },
  { retentionDays: 30, ageDays: 29, expectedCount: 1 },
  { retentionDays: 30, ageDays: 31, expectedCount: 0 },
])(
  'keeps $expectedCount of 1 positions aged $ageDays days when POSITION_RETENTION_DAYS is $retentionDays',
  async ({ retentionDays, ageDays, expectedCount }) => {
    const { context, clock } = server;
    const fixture = await createCompanyFixture(server);
    const load = await createLoadAtStatus(fixture, 'Departure');
    await postPositions(fixture.driver, load);
    clock.setNow(addMinutes(clock.getNow(), ageDays * 24 * 60));

    await deleteExpiredPositions({ ...context, config: { ...context.config, POSITION_RETENTION_DAYS: retentionDays } });

    const history = await context.db.selectFrom('positions').select('id').where('load_id', '=', load.id).execute();
    expect(history).toHaveLength(expectedCount);
    expect(await fetchMarkers(fixture.dispatcher)).toHaveLength(expectedCount);
  },
);
