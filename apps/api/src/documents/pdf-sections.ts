import type {
  DocumentField,
  DocumentSection,
  DocumentSignature,
  DocumentTable,
} from '@pourpace/shared/documents/document-model';
import { renderSignatureSvg } from '@pourpace/shared/documents/markup';
import { PRINT_COLORS } from '@pourpace/shared/documents/print-colors';
import type { Content, CustomTableLayout, TableCell } from 'pdfmake';

const FIELDS_PER_ROW = 3;
const SIGNATURE_MAX_SIZE: [number, number] = [220, 100];

const FIELDS_LAYOUT: CustomTableLayout = {
  defaultBorder: false,
  paddingLeft: () => 0,
  paddingRight: () => 12,
  paddingBottom: () => 5,
};

/** Row 0 holds the section's heading, and row 1 the column labels. */
const TABLE_LAYOUT: CustomTableLayout = {
  hLineWidth: (lineIndex) => (lineIndex > 2 ? 0.5 : 0),
  hLineColor: PRINT_COLORS.rule,
  vLineWidth: () => 0,
  fillColor: (rowIndex) => (rowIndex === 1 ? PRINT_COLORS.fill : null),
  paddingTop: (rowIndex) => (rowIndex === 0 ? 0 : 4),
  paddingBottom: (rowIndex) => (rowIndex === 0 ? 0 : 4),
};

function buildFieldCell(field: DocumentField | undefined): TableCell {
  return field ? { stack: [{ text: field.label, style: 'label' }, field.value] } : '';
}

function buildFields(fields: DocumentField[]): Content {
  const body = Array.from({ length: Math.ceil(fields.length / FIELDS_PER_ROW) }, (_, rowIndex) =>
    Array.from({ length: FIELDS_PER_ROW }, (_, index) => buildFieldCell(fields[rowIndex * FIELDS_PER_ROW + index])),
  );
  // A column with a fixed width wraps a long word; a flexible one would grow past the page.
  const widths = Array.from({ length: FIELDS_PER_ROW }, () => `${100 / FIELDS_PER_ROW}%`);
  return { table: { widths, body }, layout: FIELDS_LAYOUT };
}

/** The heading is a header row, so it repeats on every page and is never separated from the first row. */
function buildTable(heading: string, { columns, rows }: DocumentTable): Content {
  const headingRow: TableCell[] = [
    { text: heading, style: 'heading', marginLeft: -4, colSpan: columns.length },
    ...columns.slice(1).map(() => ''),
  ];
  const labelRow = columns.map(({ label, alignment }) => ({ text: label, alignment, bold: true }));
  const valueRows = rows.map((row) => row.map((text, index) => ({ text, alignment: columns[index]?.alignment })));
  return {
    table: {
      widths: columns.map((column) => `${column.widthPercent}%`),
      body: [headingRow, labelRow, ...valueRows],
      headerRows: 2,
      keepWithHeaderRows: 1,
      dontBreakRows: true,
    },
    layout: TABLE_LAYOUT,
    style: 'table',
  };
}

function buildSignature(signature: DocumentSignature): Content {
  return [
    { svg: renderSignatureSvg(signature), fit: SIGNATURE_MAX_SIZE },
    { text: signature.caption, marginTop: 4 },
  ];
}

export function buildSection(section: DocumentSection): Content {
  const heading = { text: section.heading, style: 'heading' };
  switch (section.kind) {
    case 'fields':
      return { stack: [heading, buildFields(section.fields)], unbreakable: true };
    case 'table':
      return buildTable(section.heading, section);
    case 'paragraphs':
      return [heading, ...section.paragraphs.map((text) => ({ text, marginBottom: 4 }))];
    case 'signature':
      return { stack: [heading, buildSignature(section)], unbreakable: true };
  }
}
