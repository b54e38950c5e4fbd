import type { CertificateContent, SampleRecord } from '../../src/schemas/certificates.ts';
import type { SpecimenRecord, TestCriteria } from '../../src/schemas/specimens.ts';
import { evaluateSamples } from '../../src/rules/verdict.ts';

/** The limit for a single result is 25.5 MPa. */
export const CRITERIA: TestCriteria = {
  standard_code: 'ASTM C39',
  specimen_shape: 'cylinder',
  last_age_days: 28,
  acceptance_pct: 85,
  target_strength_mpa: '30.0',
};

/** A last-age specimen; a null `strength_mpa` is an untested one. */
export function buildSpecimen(strength_mpa: string | null, values: Partial<SpecimenRecord> = {}): SpecimenRecord {
  return {
    label: '2027-00001-3FA-A',
    age_days: 28,
    due_on: '2027-02-01',
    load_kn: strength_mpa && (Number(strength_mpa) * 10).toFixed(2),
    area_mm2: '10000.00',
    strength_mpa,
    tested_at: strength_mpa && '2027-02-01T10:00:00.000Z',
    void_reason: null,
    ...values,
  };
}

export function buildSample(strengths: (string | null)[], values: Partial<SampleRecord> = {}): SampleRecord {
  return {
    ...CRITERIA,
    label: '2027-00001-3FA',
    ticket_no: '2027-00001',
    load_rejected: false,
    taken_at: '2027-01-04T09:00:00.000Z',
    slump_mm: 120,
    air_pct: '2.0',
    temp_c: '18.0',
    specimens: strengths.map((strength) => buildSpecimen(strength)),
    ...values,
  };
}

export function buildCertificateContent(samples: SampleRecord[]): CertificateContent {
  return {
    company_name: 'Northgate Concrete',
    timezone: 'UTC',
    customer_name: 'Harbor Builders',
    site_name: 'Harbor Tower',
    site_address: '14 Quay Road',
    order_number: '2027-0001',
    purchase_order: '',
    mix_code: 'C30/37',
    samples,
    evaluation: evaluateSamples(samples),
  };
}
