import type { CertificateContent, CertificateState, Verdict } from '@pourpace/shared/schemas/certificates';
import type { SampleInput } from '@pourpace/shared/schemas/samples';
import type { Measurement, SpecimenRecord, TestCriteria } from '@pourpace/shared/schemas/specimens';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';
import type { CompanyTable } from './common.ts';

interface SamplesTable extends CompanyTable, Omit<SampleInput, 'id'>, TestCriteria {
  order_id: string;
  mix_id: string;
  label: string;
  taken_by: string;
  target_slump_mm: number;
}

interface SpecimensTable extends CompanyTable, SpecimenRecord {
  sample_id: string;
  tested_by: string | null;
  voided_at: string | null;
  voided_by: string | null;
  awaiting_test: GeneratedAlways<boolean>;
}

interface ResultCorrectionsTable extends CompanyTable, Measurement {
  sequence: GeneratedAlways<string>;
  specimen_id: string;
  strength_mpa: string;
  tested_at: string;
  tested_by: string;
  reason: string;
  corrected_at: string;
  corrected_by: string;
}

interface CertificatesTable extends CompanyTable {
  order_id: string;
  state: Generated<CertificateState>;
  number: string | null;
  verdict: Verdict | null;
  snapshot: CertificateContent | null;
  replaces_number: string | null;
  requires_manual_issue: Generated<boolean>;
  created_at: string;
  issued_at: string | null;
  issued_by: string | null;
  voided_at: string | null;
  voided_by: string | null;
  void_reason: string | null;
}
export type CertificateRow = Selectable<CertificatesTable>;

interface CertificateFilesTable {
  company_id: string;
  certificate_id: string;
  state: CertificateState;
  content: Buffer;
}

export interface QualityTables {
  samples: SamplesTable;
  specimens: SpecimensTable;
  result_corrections: ResultCorrectionsTable;
  certificates: CertificatesTable;
  certificate_files: CertificateFilesTable;
}
