import { getActualAgeDays } from '../rules/specimens.ts';
import { formatTimestamp } from '../rules/time.ts';
import type { CertificateContent, SampleRecord, Verdict } from '../schemas/certificates.ts';
import type { SpecimenRecord } from '../schemas/specimens.ts';
import type { DocumentSection } from './document-model.ts';

const NO_VALUE = '–';

export const VERDICT_LABELS: Record<Verdict, string> = { conforming: 'Conforming', non_conforming: 'Non-conforming' };

export function formatDocumentDate(timestamp: string, timezone: string): string {
  return formatTimestamp(timestamp, timezone, 'd MMM yyyy');
}

function formatStrength(strengthMpa: string | null): string {
  return strengthMpa === null ? NO_VALUE : `${strengthMpa} MPa`;
}

function formatAge(dayCount: number): string {
  return dayCount === 1 ? '1 day' : `${dayCount} days`;
}

export function buildAssessmentTable({ evaluation }: CertificateContent): DocumentSection {
  return {
    kind: 'table',
    heading: 'Assessment',
    columns: [
      { label: 'Standard', widthPercent: 24 },
      { label: 'Age', widthPercent: 10, alignment: 'right' },
      { label: 'Results', widthPercent: 10, alignment: 'right' },
      { label: 'Target', widthPercent: 13, alignment: 'right' },
      { label: 'Average', widthPercent: 13, alignment: 'right' },
      { label: 'Minimum', widthPercent: 13, alignment: 'right' },
      { label: 'Verdict', widthPercent: 17, alignment: 'right' },
    ],
    rows: evaluation.groups.map((group) => [
      `${group.standard_code}, ${group.specimen_shape}s`,
      formatAge(group.last_age_days),
      String(group.result_count),
      formatStrength(group.target_strength_mpa),
      formatStrength(group.average_mpa),
      formatStrength(group.minimum_mpa),
      group.verdict ? VERDICT_LABELS[group.verdict] : 'No verdict',
    ]),
  };
}

export function buildSampleTable({ samples, timezone }: CertificateContent): DocumentSection {
  return {
    kind: 'table',
    heading: 'Samples',
    columns: [
      { label: 'Sample', widthPercent: 17 },
      { label: 'Ticket', widthPercent: 12 },
      { label: 'Taken', widthPercent: 13 },
      { label: 'Standard', widthPercent: 17 },
      { label: 'Slump', widthPercent: 10, alignment: 'right' },
      { label: 'Air', widthPercent: 8, alignment: 'right' },
      { label: 'Temp.', widthPercent: 10, alignment: 'right' },
      { label: 'In verdict', widthPercent: 13, alignment: 'right' },
    ],
    rows: samples.map((sample) => [
      sample.label,
      sample.ticket_no,
      formatDocumentDate(sample.taken_at, timezone),
      sample.standard_code,
      `${sample.slump_mm} mm`,
      `${sample.air_pct}%`,
      `${sample.temp_c} °C`,
      sample.load_rejected ? 'Excluded' : 'Included',
    ]),
  };
}

function buildSpecimenRow(sample: SampleRecord, specimen: SpecimenRecord, timezone: string): string[] {
  const { label, age_days, tested_at, load_kn, area_mm2, strength_mpa, void_reason } = specimen;
  if (tested_at === null) {
    return [label, formatAge(age_days), '', '', '', '', void_reason === null ? 'Not tested' : 'Void'];
  }
  return [
    label,
    formatAge(age_days),
    formatDocumentDate(tested_at, timezone),
    formatAge(getActualAgeDays(sample.taken_at, tested_at, timezone)),
    `${load_kn} kN`,
    `${Number(area_mm2)} mm²`,
    formatStrength(strength_mpa),
  ];
}

export function buildSpecimenTable({ samples, timezone }: CertificateContent): DocumentSection {
  return {
    kind: 'table',
    heading: 'Specimens',
    columns: [
      { label: 'Specimen', widthPercent: 20 },
      { label: 'Planned age', widthPercent: 14 },
      { label: 'Tested', widthPercent: 14 },
      { label: 'Actual age', widthPercent: 12 },
      { label: 'Break load', widthPercent: 12, alignment: 'right' },
      { label: 'Area', widthPercent: 15, alignment: 'right' },
      { label: 'Strength', widthPercent: 13, alignment: 'right' },
    ],
    rows: samples.flatMap((sample) => sample.specimens.map((specimen) => buildSpecimenRow(sample, specimen, timezone))),
  };
}
