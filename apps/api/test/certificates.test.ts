import { beforeEach, describe, expect, it } from 'vitest';
import { getBody } from './support/api-client.ts';
import { startServerForFile } from './support/file-server.ts';
import { advanceLoad, createConfirmedOrder, createLoadAtStatus, putAssignment } from './support/order-builders.ts';
import {
  createIssuedCertificate,
  createQualityFixture,
  createSample,
  fetchCertificates,
  getLastAgeSpecimens,
  putResult,
  saveLastAgeResults,
  type QualityFixture,
} from './support/quality-builders.ts';
import { listStoredNotifications } from './support/stored-notifications.ts';

const server = await startServerForFile();
let fixture: QualityFixture;

beforeEach(async () => {
  fixture = await createQualityFixture(server);
});

function rejectLoad(load) {
  return getBody(fixture.driver.post(`/loads/${load.id}/reject`, { reason: 'Too wet' }));
}

/** One order with a delivered load and a load that is on site. */
async function createTwoLoads() {
  const [deliveredLoad, activeLoad] = (await createConfirmedOrder(fixture, { volume: '16' })).loads;
  await getBody(putAssignment(fixture, deliveredLoad));
  await advanceLoad(fixture, deliveredLoad, 'Delivered');
  await getBody(putAssignment(fixture, activeLoad));
  await advanceLoad(fixture, activeLoad, 'On site');
  return { deliveredLoad, activeLoad };
}

describe('automatic issue', () => {
  it("creates a pending certificate without a number at an order's first sample", async () => {
    const sample = await createSample(fixture);

    expect(await fetchCertificates(fixture, sample)).toMatchObject([
      { state: 'pending', number: null, pdf_path: null },
    ]);
  });

  it('waits for the last-age results of every sample', async () => {
    const sample = await createSample(fixture);
    await createSample(fixture, { load_id: sample.load_id });

    await saveLastAgeResults(fixture, sample, 34);

    expect(await fetchCertificates(fixture, sample)).toMatchObject([{ state: 'pending' }]);
  });

  it.each([
    [29.9, 30.1, 'conforming'],
    [29.9, 30, 'non_conforming'],
    [25.5, 40, 'conforming'],
    [25.4, 40, 'non_conforming'],
  ])('issues results of %d and %d MPa as %s', async (firstStrength, secondStrength, verdict) => {
    const sample = await createSample(fixture);
    const [firstSpecimen, secondSpecimen] = getLastAgeSpecimens(sample);
    await getBody(putResult(fixture, firstSpecimen, firstStrength));

    await getBody(putResult(fixture, secondSpecimen, secondStrength));

    expect(await fetchCertificates(fixture, sample)).toMatchObject([{ state: 'issued', verdict }]);
  });

  it('leaves a low 7-day result out of the verdict', async () => {
    const sample = await createSample(fixture);
    await getBody(putResult(fixture, sample.specimens[0], 9));

    await saveLastAgeResults(fixture, sample, 30);

    expect(await fetchCertificates(fixture, sample)).toMatchObject([{ verdict: 'conforming' }]);
  });

  it('issues one certificate when the last two results are saved at once', async () => {
    const sample = await createSample(fixture);

    await Promise.all(getLastAgeSpecimens(sample).map((specimen) => getBody(putResult(fixture, specimen, 34))));

    expect(await fetchCertificates(fixture, sample)).toMatchObject([{ state: 'issued', verdict: 'conforming' }]);
  });

  it('issues when the last outstanding specimen is voided', async () => {
    const sample = await createSample(fixture);
    const [testedSpecimen, lostSpecimen] = getLastAgeSpecimens(sample);
    await getBody(putResult(fixture, testedSpecimen, 34));

    await getBody(fixture.technician.post(`/specimens/${lostSpecimen.id}/void`, { reason: 'Lost' }));

    expect(await fetchCertificates(fixture, sample)).toMatchObject([{ state: 'issued', verdict: 'conforming' }]);
  });

  it('stays pending when the only last-age specimen is voided', async () => {
    const sample = await createSample(fixture, { specimen_count: 1 });

    await getBody(fixture.technician.post(`/specimens/${sample.specimens[0].id}/void`, { reason: 'Lost' }));

    expect(await fetchCertificates(fixture, sample)).toMatchObject([{ state: 'pending' }]);
  });

  it('issues when the load of the last outstanding sample is rejected', async () => {
    const { deliveredLoad, activeLoad } = await createTwoLoads();
    await createSample(fixture, { load_id: activeLoad.id });
    await saveLastAgeResults(fixture, await createSample(fixture, { load_id: deliveredLoad.id }), 34);

    await rejectLoad(activeLoad);

    expect(await fetchCertificates(fixture, activeLoad)).toMatchObject([{ state: 'issued', verdict: 'conforming' }]);
  });

  it('alerts the quality users to a non-conforming certificate', async () => {
    const { certificate } = await createIssuedCertificate(fixture, 27);

    const notifications = await listStoredNotifications(server, fixture.technician, 'certificate_non_conforming');
    expect(notifications).toMatchObject([{ subject_id: certificate.id }]);
  });

  it('tells the customer that the certificate is ready', async () => {
    const sample = await createSample(fixture);

    await saveLastAgeResults(fixture, sample, 34);

    expect(await listStoredNotifications(server, fixture.customerUser, 'certificate_issued')).toHaveLength(1);
  });
});

describe('automatic replacement', () => {
  it('replaces the certificate after a correction', async () => {
    const { sample, certificate } = await createIssuedCertificate(fixture);

    await getBody(putResult(fixture, getLastAgeSpecimens(sample)[0], 24, { reason: 'Typing error' }));

    expect(await fetchCertificates(fixture, sample)).toMatchObject([
      { id: certificate.id, state: 'void' },
      { state: 'issued', verdict: 'non_conforming', replaces_number: certificate.number },
    ]);
  });

  it('keeps the certificate, marked outdated, while a later sample is untested', async () => {
    const { sample, certificate } = await createIssuedCertificate(fixture);

    await createSample(fixture, { load_id: sample.load_id });

    const response = await fixture.technician.get(`/certificates/${certificate.id}`);
    expect(response.body).toMatchObject({
      state: 'issued',
      outdated: true,
      content: { samples: [{ label: sample.label }] },
    });
  });

  it('replaces the certificate once a later sample is tested', async () => {
    const { sample } = await createIssuedCertificate(fixture);

    await saveLastAgeResults(fixture, await createSample(fixture, { load_id: sample.load_id }), 22);

    expect(await fetchCertificates(fixture, sample)).toMatchObject([
      { state: 'void' },
      { state: 'issued', verdict: 'non_conforming' },
    ]);
  });

  it('voids the certificate when its only sampled load is rejected', async () => {
    const load = await createLoadAtStatus(fixture, 'On site');
    await saveLastAgeResults(fixture, await createSample(fixture, { load_id: load.id }), 34);

    await rejectLoad(load);

    expect(await fetchCertificates(fixture, load)).toMatchObject([{ state: 'void' }, { state: 'pending' }]);
  });

  it('keeps the certificate when an unsampled load is rejected', async () => {
    const { deliveredLoad, activeLoad } = await createTwoLoads();
    await saveLastAgeResults(fixture, await createSample(fixture, { load_id: deliveredLoad.id }), 34);

    await rejectLoad(activeLoad);

    expect(await fetchCertificates(fixture, activeLoad)).toMatchObject([{ state: 'issued' }]);
  });
});

describe('stored criteria and snapshots', () => {
  it('judges a sample by the target that applied when it was taken', async () => {
    const sample = await createSample(fixture);
    await getBody(fixture.admin.patch(`/mix-designs/${fixture.mix.id}`, { target_strength_mpa: '45' }));

    await saveLastAgeResults(fixture, sample, 34);

    expect(await fetchCertificates(fixture, sample)).toMatchObject([{ verdict: 'conforming' }]);
  });

  it("keeps the customer's name from the time of issue", async () => {
    const { certificate } = await createIssuedCertificate(fixture);

    await getBody(fixture.admin.patch(`/customers/${fixture.customer.id}`, { name: 'Harbor Group' }));

    const response = await fixture.technician.get(`/certificates/${certificate.id}`);
    expect(response.body).toMatchObject({ outdated: false, content: { customer_name: 'Harbor Builders' } });
  });
});

describe('numbers', () => {
  it('leaves no gap when certificates are issued concurrently', async () => {
    const samples = [];
    while (samples.length < 6) samples.push(await createSample(fixture));
    server.clock.setNow('2099-06-01T12:00:00Z');

    await Promise.all(
      samples.flatMap(getLastAgeSpecimens).map((specimen) => getBody(putResult(fixture, specimen, 34))),
    );

    const { items } = await getBody(fixture.technician.get('/certificates'));
    expect(items.map(({ number }) => number).sort()).toEqual(samples.map((_, index) => `2099-000${index + 1}`));
  });

  it("restarts at the company's local new year", async () => {
    const istanbulFixture = await createQualityFixture(server, { timezone: 'Europe/Istanbul' });
    const decemberSample = await createSample(istanbulFixture);
    const januarySample = await createSample(istanbulFixture);

    server.clock.setNow('2098-12-31T23:59:59+03:00');
    await saveLastAgeResults(istanbulFixture, decemberSample, 34);
    server.clock.setNow('2099-01-01T00:00:00+03:00');
    await saveLastAgeResults(istanbulFixture, januarySample, 34);

    const { items } = await getBody(istanbulFixture.technician.get('/certificates'));
    expect(items.map(({ number }) => number)).toEqual(['2099-0001', '2098-0001']);
  });
});
