import { expect, it } from 'vitest';
import { buildCertificateDocument } from '../src/documents/certificate-document.ts';
import { renderHtml } from '../src/documents/render-html.ts';
import type { Certificate, SampleRecord } from '../src/schemas/certificates.ts';
import { buildCertificateContent, buildSample, buildSpecimen } from './support/quality-records.ts';

function buildDocument(samples: SampleRecord[], values: Partial<Certificate> = {}) {
  const content = buildCertificateContent(samples);
  return buildCertificateDocument({
    state: 'issued',
    number: '2027-0007',
    verdict: content.evaluation.verdict,
    replaces_number: null,
    issued_at: '2027-02-01T11:00:00.000Z',
    voided_at: null,
    void_reason: null,
    content,
    ...values,
  });
}

function findSection(document, heading: string) {
  return document.sections.find((section) => section.heading === heading);
}

it('prints the average, the minimum and the verdict', () => {
  const document = buildDocument([buildSample(['29.0', '32.1'])]);

  expect(findSection(document, 'Assessment').rows).toEqual([
    ['ASTM C39, cylinders', '28 days', '2', '30.0 MPa', '30.55 MPa', '29.0 MPa', 'Conforming'],
  ]);
});

it('prints the rule with the stored criteria', () => {
  const document = buildDocument([buildSample(['40.0'], { target_strength_mpa: '37.5' })]);

  expect(findSection(document, 'Rule applied').paragraphs[0]).toContain(
    'at least the target of 37.5 MPa and no single result is below 85% of the target (31.875 MPa)',
  );
});

it('prints the actual age of a specimen that was tested early', () => {
  const specimens = [buildSpecimen('31.0', { tested_at: '2027-01-30T08:00:00.000Z' })];

  const document = buildDocument([buildSample([], { specimens, taken_at: '2027-01-04T09:00:00.000Z' })]);

  expect(findSection(document, 'Specimens').rows).toEqual([
    ['2027-00001-3FA-A', '28 days', '30 Jan 2027', '26 days', '310.00 kN', '10000 mm²', '31.0 MPa'],
  ]);
});

it('lists the sample of a rejected load as excluded', () => {
  const document = buildDocument([buildSample(['31.0']), buildSample(['12.0'], { load_rejected: true })]);

  expect(findSection(document, 'Samples').rows.map((row) => row.at(-1))).toEqual(['Included', 'Excluded']);
});

it('calls a certificate without a verdict interim', () => {
  expect(buildDocument([buildSample(['31.0', null])]).banner.title).toBe('Interim certificate');
});

it('marks a pending certificate as a preview', () => {
  const document = buildDocument([buildSample(['31.0'])], { state: 'pending', number: null, issued_at: null });

  expect(document).toMatchObject({ watermark: 'PREVIEW', banner: { title: 'Preview' } });
});

it('states no conformity in a void certificate', () => {
  const voidValues = { state: 'void', voided_at: '2027-02-02T09:00:00.000Z', void_reason: 'Wrong site' } as const;

  const document = buildDocument([buildSample(['31.0'])], voidValues);

  expect(JSON.stringify(document)).not.toMatch(/conform/i);
});

it('escapes every string of a document in HTML', () => {
  const text = '"><b>A&B</b>';

  const html = renderHtml({
    title: text,
    number: text,
    companyName: text,
    watermark: text,
    banner: { tone: 'danger', title: text, text },
    sections: [
      { kind: 'fields', heading: text, fields: [{ label: text, value: text }] },
      { kind: 'table', heading: text, columns: [{ label: text, widthPercent: 100 }], rows: [[text]] },
      { kind: 'paragraphs', heading: text, paragraphs: [text] },
      { kind: 'signature', heading: text, path: text, caption: text, viewBox: { width: 300, height: 100 } },
    ],
  });

  expect(html).toContain('&#34;&#62;&#60;b&#62;A&#38;B');
  expect(html).not.toContain('<b>');
});
