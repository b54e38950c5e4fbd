import { beforeEach, describe, expect, it } from 'vitest';
import { getBody } from './support/api-client.ts';
import { startServerForFile } from './support/file-server.ts';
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

function postVoid(certificate) {
  return fixture.technician.post(`/certificates/${certificate.id}/void`, { reason: 'Wrong site' });
}

function postIssue(certificate) {
  return fixture.technician.post(`/certificates/${certificate.id}/issue`);
}

describe('manual issue and void', () => {
  it('issues an interim certificate without a verdict', async () => {
    const [certificate] = await fetchCertificates(fixture, await createSample(fixture));

    const response = await postIssue(certificate);

    expect(response.body).toMatchObject({ state: 'issued', verdict: null, number: expect.stringMatching(/-0001$/) });
  });

  it('replaces an interim certificate at the last result', async () => {
    const sample = await createSample(fixture);
    await getBody(postIssue((await fetchCertificates(fixture, sample))[0]));

    await saveLastAgeResults(fixture, sample, 34);

    expect(await fetchCertificates(fixture, sample)).toMatchObject([
      { state: 'void', verdict: null },
      { state: 'issued', verdict: 'conforming' },
    ]);
  });

  it('never issues the replacement of a manually voided certificate automatically', async () => {
    const { sample, certificate } = await createIssuedCertificate(fixture);
    await getBody(postVoid(certificate));

    await getBody(putResult(fixture, getLastAgeSpecimens(sample)[0], 36, { reason: 'Typing error' }));

    expect(await fetchCertificates(fixture, sample)).toMatchObject([
      { state: 'void', void_reason: 'Wrong site' },
      { state: 'pending' },
    ]);
  });

  it('issues that replacement by hand, with its verdict', async () => {
    const { sample, certificate } = await createIssuedCertificate(fixture);
    await getBody(postVoid(certificate));

    const response = await postIssue((await fetchCertificates(fixture, sample)).at(-1));

    expect(response.body).toMatchObject({ verdict: 'conforming', replaces_number: certificate.number });
  });

  it('tells the customer that a certificate was voided', async () => {
    const { certificate } = await createIssuedCertificate(fixture);

    await getBody(postVoid(certificate));

    expect(await listStoredNotifications(server, fixture.customerUser, 'certificate_voided')).toHaveLength(1);
  });

  it('refuses to void without a reason', async () => {
    const { certificate } = await createIssuedCertificate(fixture);

    const response = await fixture.technician.post(`/certificates/${certificate.id}/void`, { reason: ' ' });

    expect(response.body.error.details.fields).toMatchObject([{ field: 'reason' }]);
  });

  it('refuses to void a pending certificate', async () => {
    const [certificate] = await fetchCertificates(fixture, await createSample(fixture));

    expect((await postVoid(certificate)).body.error.code).toBe('invalid_state');
  });

  it('refuses to issue a certificate twice', async () => {
    const { certificate } = await createIssuedCertificate(fixture);

    expect((await postIssue(certificate)).body.error.code).toBe('invalid_state');
  });
});
