import { z } from 'zod';
import { idSchema, searchQuerySchema } from './common.ts';
import type { Sample } from './samples.ts';
import type { SpecimenRecord, TestCriteria } from './specimens.ts';

const certificateStateSchema = z.enum(['pending', 'issued', 'void']);
export type CertificateState = z.output<typeof certificateStateSchema>;

const verdictSchema = z.enum(['conforming', 'non_conforming']);
export type Verdict = z.output<typeof verdictSchema>;

export const certificateQuerySchema = searchQuerySchema.extend({
  order_id: idSchema.optional(),
  state: certificateStateSchema.optional(),
  verdict: verdictSchema.optional(),
});
export type CertificateQuery = z.output<typeof certificateQuerySchema>;

type PrintedSampleField = 'label' | 'ticket_no' | 'load_rejected' | 'taken_at' | 'slump_mm' | 'air_pct' | 'temp_c';

/** The fields of a sample that a certificate prints. */
export interface SampleRecord extends Pick<Sample, PrintedSampleField>, TestCriteria {
  specimens: SpecimenRecord[];
}

/** The last-age results of the samples that have the same criteria. */
export interface ResultGroup extends TestCriteria {
  result_count: number;
  average_mpa: string | null;
  minimum_mpa: string | null;
  verdict: Verdict | null;
}

export interface Evaluation {
  groups: ResultGroup[];
  /** The last-age specimens that are neither tested nor void. */
  outstanding_count: number;
  /** Null while a last-age result is outstanding, and when none exists. */
  verdict: Verdict | null;
}

export interface CertificateContent {
  company_name: string;
  timezone: string;
  customer_name: string;
  site_name: string;
  site_address: string;
  order_number: string;
  purchase_order: string;
  mix_code: string;
  samples: SampleRecord[];
  evaluation: Evaluation;
}

export interface CertificateSummary {
  id: string;
  order_id: string;
  order_number: string;
  customer_name: string;
  site_name: string;
  mix_code: string;
  state: CertificateState;
  /** Null while the certificate is pending. */
  number: string | null;
  /** Null for a pending or interim certificate. */
  verdict: Verdict | null;
  /** The API path of the PDF; null while the certificate is pending. */
  pdf_path: string | null;
  replaces_number: string | null;
  /** True for the replacement of a certificate that a user voided, which is never issued automatically. */
  requires_manual_issue: boolean;
  created_at: string;
  issued_at: string | null;
  voided_at: string | null;
  void_reason: string | null;
}

export interface Certificate extends CertificateSummary {
  /** The snapshot from the time of issue or, while the certificate is pending, the order's current records. */
  content: CertificateContent;
  /** For staff: the order's records differ from this issued certificate, whose replacement waits for results. */
  outdated: boolean;
}
