import { getSingleResultLimit } from '../rules/strength.ts';
import type { Certificate, CertificateContent, ResultGroup, SampleRecord } from '../schemas/certificates.ts';
import {
  buildAssessmentTable,
  buildSampleTable,
  buildSpecimenTable,
  formatDocumentDate,
  VERDICT_LABELS,
} from './certificate-tables.ts';
import type { DocumentBanner, DocumentModel, DocumentSection } from './document-model.ts';

type PrintedCertificate = Pick<
  Certificate,
  'state' | 'number' | 'verdict' | 'replaces_number' | 'issued_at' | 'voided_at' | 'void_reason' | 'content'
>;

const WATERMARKS = { pending: 'PREVIEW', issued: undefined, void: 'VOID' };

const BANNERS = {
  pending: { tone: 'warning', title: 'Preview', text: 'This certificate has not been issued.' },
  interim: {
    tone: 'warning',
    title: 'Interim certificate',
    text: 'It reports the results so far and gives no verdict.',
  },
  conforming: { tone: 'success', title: VERDICT_LABELS.conforming, text: 'The results meet the rule stated below.' },
  non_conforming: {
    tone: 'danger',
    title: VERDICT_LABELS.non_conforming,
    text: 'The results do not meet the rule stated below.',
  },
} satisfies Record<string, DocumentBanner>;

const RULE_SCOPE =
  'Strength is the break load divided by the area, rounded to 0.1 MPa. Results at earlier ages are for information. ' +
  'This rule differs from the acceptance criteria of ACI 318 and EN 206, and this certificate claims conformity to neither.';

function buildBanner({ state, verdict, voided_at, void_reason, content }: PrintedCertificate): DocumentBanner {
  if (voided_at !== null) {
    const text = `Voided on ${formatDocumentDate(voided_at, content.timezone)}. Reason: ${void_reason}`;
    return { tone: 'danger', title: 'Void: this certificate is not valid', text };
  }
  return state === 'pending' ? BANNERS.pending : BANNERS[verdict ?? 'interim'];
}

function buildDetails({ content, issued_at, replaces_number }: PrintedCertificate): DocumentSection {
  const standardCodes = new Set(content.samples.map((sample) => sample.standard_code));
  const fields = [
    { label: 'Customer', value: content.customer_name },
    { label: 'Site', value: content.site_name },
    { label: 'Site address', value: content.site_address },
    { label: 'Order', value: content.order_number },
    { label: 'Purchase order', value: content.purchase_order },
    { label: 'Mix', value: content.mix_code },
    { label: 'Test standard', value: [...standardCodes].join(', ') },
    { label: 'Issued', value: issued_at ? formatDocumentDate(issued_at, content.timezone) : '' },
    { label: 'Replaces certificate', value: replaces_number ?? '' },
  ];
  return { kind: 'fields', heading: 'Details', fields: fields.filter((field) => field.value !== '') };
}

function describeRule(group: ResultGroup): string {
  return (
    `The ${group.last_age_days}-day results under ${group.standard_code} conform if their average is at least the ` +
    `target of ${group.target_strength_mpa} MPa and no single result is below ${group.acceptance_pct}% of the target ` +
    `(${getSingleResultLimit(group).toString()} MPa).`
  );
}

function buildRule({ evaluation }: CertificateContent): DocumentSection {
  return {
    kind: 'paragraphs',
    heading: 'Rule applied',
    paragraphs: [...evaluation.groups.map(describeRule), RULE_SCOPE],
  };
}

function describeExclusions(sample: SampleRecord): string[] {
  if (sample.load_rejected) return [`Sample ${sample.label} is excluded, because its load was rejected.`];
  return sample.specimens
    .filter((specimen) => specimen.void_reason !== null)
    .map((specimen) => `Specimen ${specimen.label} is void: ${specimen.void_reason}`);
}

function buildExclusions({ samples }: CertificateContent): DocumentSection[] {
  const paragraphs = samples.flatMap(describeExclusions);
  return paragraphs.length > 0 ? [{ kind: 'paragraphs', heading: 'Exclusions', paragraphs }] : [];
}

export function buildCertificateDocument(certificate: PrintedCertificate): DocumentModel {
  const { state, number, content } = certificate;
  // A void certificate prints no verdict, so that no part of it reads as a statement of conformity.
  const hasAssessment = state !== 'void' && content.evaluation.groups.length > 0;
  return {
    title: 'Concrete strength certificate',
    number,
    companyName: content.company_name,
    banner: buildBanner(certificate),
    watermark: WATERMARKS[state],
    sections: [
      buildDetails(certificate),
      ...(hasAssessment ? [buildAssessmentTable(content), buildRule(content)] : []),
      ...buildExclusions(content),
      buildSampleTable(content),
      buildSpecimenTable(content),
    ],
  };
}

/** Without an extension. */
export function getCertificateFileName({ state, number }: Pick<Certificate, 'state' | 'number'>): string {
  if (state === 'pending') return 'certificate-preview';
  return state === 'void' ? `VOID-certificate-${number}` : `certificate-${number}`;
}
