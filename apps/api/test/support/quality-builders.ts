import { randomUUID } from 'node:crypto';
import { addMinutes } from '@pourpace/shared/rules/time';
import type { CertificateSummary } from '@pourpace/shared/schemas/certificates';
import type { Page } from '@pourpace/shared/schemas/common';
import type { CompanyInput } from '@pourpace/shared/schemas/company';
import type { Load } from '@pourpace/shared/schemas/loads';
import type { Sample, SampleInput } from '@pourpace/shared/schemas/samples';
import type { ResultInput, Specimen } from '@pourpace/shared/schemas/specimens';
import type { TestStandard } from '@pourpace/shared/schemas/test-standards';
import type { Test } from 'supertest';
import { getBody, type ApiTarget } from './api-client.ts';
import { createCompanyFixture, createUser, type CompanyFixture, type TestUser } from './company-fixture.ts';
import { createLoadAtStatus } from './order-builders.ts';

export interface QualityFixture extends CompanyFixture {
  technician: TestUser;
  /** ASTM C39: cylinders at 7 and 28 days. With the fixture's mix, the target is 30 MPa and the limit 25.5 MPa. */
  standard: TestStandard;
}

export async function createQualityFixture(target: ApiTarget, values?: Partial<CompanyInput>): Promise<QualityFixture> {
  const fixture = await createCompanyFixture(target, values);
  const technician = await createUser(fixture.admin, 'quality');
  const { items } = await getBody<Page<TestStandard>>(technician.get('/test-standards'));
  return { ...fixture, technician, standard: items.find(({ code }) => code === 'ASTM C39') as TestStandard };
}

export function getDaysAgo(dayCount: number): string {
  return addMinutes(new Date().toISOString(), -dayCount * 24 * 60);
}

/** By default, taken 28 days ago, with one 7-day specimen and two 28-day specimens. */
export function buildSampleInput(
  { standard }: QualityFixture,
  load: Pick<Load, 'id'>,
  values: Partial<SampleInput> = {},
): SampleInput {
  return {
    id: randomUUID(),
    load_id: load.id,
    standard_id: standard.id,
    taken_at: getDaysAgo(28),
    slump_mm: 115,
    air_pct: '2.1',
    temp_c: '18.5',
    specimen_count: 3,
    offline: false,
    ...values,
  };
}

/** Without a `load_id`, the sample is taken from the delivered load of a new order. */
export async function createSample(fixture: QualityFixture, values: Partial<SampleInput> = {}): Promise<Sample> {
  const load = values.load_id ? { id: values.load_id } : await createLoadAtStatus(fixture, 'Delivered');
  return getBody(fixture.technician.post('/samples', buildSampleInput(fixture, load, values)));
}

export function putResult(
  { technician }: QualityFixture,
  specimen: Specimen,
  strengthMpa: number,
  values: Partial<ResultInput> = {},
): Test {
  const { id, area_mm2 } = specimen;
  const load_kn = ((strengthMpa * Number(area_mm2)) / 1000).toFixed(1);
  return technician.put(`/specimens/${id}/result`, { load_kn, area_mm2, ...values });
}

export function getLastAgeSpecimens({ specimens, last_age_days }: Sample): Specimen[] {
  return specimens.filter((specimen) => specimen.age_days === last_age_days);
}

export async function saveLastAgeResults(fixture: QualityFixture, sample: Sample, strengthMpa: number): Promise<void> {
  for (const specimen of getLastAgeSpecimens(sample)) await getBody(putResult(fixture, specimen, strengthMpa));
}

/** The certificates of the sample's order, by number, with a pending one last. */
export async function fetchCertificates(
  { technician }: QualityFixture,
  { order_id }: Pick<Sample, 'order_id'>,
): Promise<CertificateSummary[]> {
  const { items } = await getBody<Page<CertificateSummary>>(technician.get(`/certificates?order_id=${order_id}`));
  return items.sort((a, b) => (a.number ?? 'pending').localeCompare(b.number ?? 'pending'));
}

/** A new order with one sample, whose last-age specimens all reached `strengthMpa`. */
export async function createIssuedCertificate(
  fixture: QualityFixture,
  strengthMpa = 34,
): Promise<{ sample: Sample; certificate: CertificateSummary }> {
  const sample = await createSample(fixture);
  await saveLastAgeResults(fixture, sample, strengthMpa);
  const [certificate] = await fetchCertificates(fixture, sample);
  return { sample, certificate: certificate as CertificateSummary };
}
