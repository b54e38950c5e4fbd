import { beforeEach, expect, it } from 'vitest';
import { getBody } from './support/api-client.ts';
import { createCustomerFixture } from './support/company-fixture.ts';
import { startServerForFile } from './support/file-server.ts';
import { createAssignedLoad, createLoadAtStatus, createPlannedLoad } from './support/order-builders.ts';
import {
  buildSampleInput,
  createQualityFixture,
  createSample,
  getDaysAgo,
  putResult,
  saveLastAgeResults,
  type QualityFixture,
} from './support/quality-builders.ts';

const server = await startServerForFile();
let fixture: QualityFixture;

beforeEach(async () => {
  fixture = await createQualityFixture(server);
});

it("creates specimens over the standard's ages, with the nominal area of its shape", async () => {
  const sample = await createSample(fixture, { taken_at: '2026-03-02T09:00:00Z', specimen_count: 3 });

  expect(sample.specimens).toMatchObject([
    { label: `${sample.label}-A`, age_days: 7, due_on: '2026-03-09', area_mm2: '17671.00' },
    { label: `${sample.label}-B`, age_days: 28, due_on: '2026-03-30', area_mm2: '17671.00' },
    { label: `${sample.label}-C`, age_days: 28, due_on: '2026-03-30', area_mm2: '17671.00' },
  ]);
});

it("keeps an offline sample's flag and device time", async () => {
  const taken_at = getDaysAgo(2);

  expect(await createSample(fixture, { taken_at, offline: true })).toMatchObject({ taken_at, offline: true });
});

it('replaces a device time in the future with the time of receipt', async () => {
  const sample = await createSample(fixture, { taken_at: '2100-01-01T00:00:00Z' });

  expect(sample.taken_at <= new Date().toISOString()).toBe(true);
});

it('stores an offline sample once when it is sent twice', async () => {
  const input = buildSampleInput(fixture, await createAssignedLoad(fixture), { offline: true });
  const postSample = () => getBody(fixture.technician.post('/samples', input));

  const [firstSample, secondSample] = await Promise.all([postSample(), postSample()]);

  expect(secondSample).toEqual(firstSample);
  expect((await getBody(fixture.technician.get('/samples'))).items).toMatchObject([{ untested_count: 3 }]);
});

it("refuses the id of another load's sample", async () => {
  const { id } = await createSample(fixture);
  const otherLoad = await createAssignedLoad(fixture);

  const response = await fixture.technician.post('/samples', buildSampleInput(fixture, otherLoad, { id }));

  expect(response.body.error.code).toBe('duplicate_record');
});

it('refuses a load that has no ticket number', async () => {
  const load = await createPlannedLoad(fixture);

  const response = await fixture.technician.post('/samples', buildSampleInput(fixture, load));

  expect(response.body.error.details.reason).toBe('load_without_ticket');
});

it('accepts a sample whose standard was deactivated before it synced', async () => {
  await getBody(fixture.admin.patch(`/test-standards/${fixture.standard.id}`, { active: false }));

  expect((await createSample(fixture, { offline: true })).specimens).toHaveLength(3);
});

it.each([
  ['specimen_count', 0],
  ['specimen_count', 27],
  ['slump_mm', -1],
  ['air_pct', '41'],
  ['temp_c', 'warm'],
])('refuses %s of %j', async (field, value) => {
  const input = buildSampleInput(fixture, await createAssignedLoad(fixture), { [field]: value });

  const response = await fixture.technician.post('/samples', input);

  expect(response.body.error.details.fields).toMatchObject([{ field }]);
});

it.each(['dispatcher', 'driver', 'customerUser'])('forbids the %s to record a sample', async (userKey) => {
  const input = buildSampleInput(fixture, await createAssignedLoad(fixture));

  expect((await fixture[userKey].post('/samples', input)).status).toBe(403);
});

it("refuses another company's load", async () => {
  const otherLoad = await createAssignedLoad(await createQualityFixture(server));

  expect((await fixture.technician.post('/samples', buildSampleInput(fixture, otherLoad))).status).toBe(404);
});

it("hides another company's sample", async () => {
  const otherSample = await createSample(await createQualityFixture(server));

  expect((await fixture.technician.get(`/samples/${otherSample.id}`)).status).toBe(404);
});

it('finds samples by site name', async () => {
  const otherSite = await createCustomerFixture(fixture.admin, { name: 'Elm Trust', siteName: 'Elm School' });
  const { id } = await createSample({ ...fixture, ...otherSite });
  await createSample(fixture);

  expect((await getBody(fixture.technician.get('/samples?search=elm'))).items).toMatchObject([{ id }]);
});

it('finds a sample by its label in any case', async () => {
  const { id, label } = await createSample(fixture, { id: 'abc85f64-5717-4562-b3fc-2c963f66afa6' });
  await createSample(fixture);

  const { items } = await getBody(fixture.technician.get(`/samples?search=${label.toLowerCase()}`));

  expect(items).toMatchObject([{ id }]);
});

it('offers ticketed loads for sampling, active ones first', async () => {
  const deliveredLoad = await createLoadAtStatus(fixture, 'Delivered');
  const activeLoad = await createLoadAtStatus(fixture, 'Loading');
  await createPlannedLoad(fixture);

  const { items } = await getBody(fixture.technician.get('/sampling-loads'));

  expect(items).toMatchObject([{ id: activeLoad.id, target_slump_mm: 120 }, { id: deliveredLoad.id }]);
});

it("charts a mix's last-age sample means, oldest first", async () => {
  await saveLastAgeResults(fixture, await createSample(fixture, { taken_at: getDaysAgo(28) }), 36);
  await saveLastAgeResults(fixture, await createSample(fixture, { taken_at: getDaysAgo(30) }), 32);
  await getBody(putResult(fixture, (await createSample(fixture)).specimens[0], 21));

  const { series } = await getBody(fixture.technician.get(`/mix-designs/${fixture.mix.id}/strength`));

  expect(series).toMatchObject([
    { points: [{ mean_mpa: '32.00' }, { mean_mpa: '36.00' }], mean_mpa: '34.00', standard_deviation_mpa: '2.83' },
  ]);
});

it('charts cubes and cylinders separately', async () => {
  await saveLastAgeResults(fixture, await createSample(fixture), 32);
  await getBody(fixture.admin.patch(`/test-standards/${fixture.standard.id}`, { specimen: 'cube' }));
  await saveLastAgeResults(fixture, await createSample(fixture), 40);

  const { series } = await getBody(fixture.technician.get(`/mix-designs/${fixture.mix.id}/strength`));

  expect(series).toMatchObject([
    { specimen_shape: 'cylinder', mean_mpa: '32.00' },
    { specimen_shape: 'cube', mean_mpa: '40.00' },
  ]);
});
