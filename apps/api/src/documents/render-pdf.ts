import { fileURLToPath } from 'node:url';
import { getDocumentName, type DocumentBanner, type DocumentModel } from '@pourpace/shared/documents/document-model';
import { PRINT_COLORS } from '@pourpace/shared/documents/print-colors';
import pdfmake, { type Content, type Style } from 'pdfmake';
import { buildSection } from './pdf-sections.ts';

const PAGE_MARGIN = 40;
const FOOTER_HEIGHT = 52;

// The standard PDF fonts cover Western European letters only.
const FONT_FILES = {
  normal: fileURLToPath(import.meta.resolve('dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf')),
  bold: fileURLToPath(import.meta.resolve('dejavu-fonts-ttf/ttf/DejaVuSansCondensed-Bold.ttf')),
};

const STYLES: Record<string, Style> = {
  company: { fontSize: 12, bold: true, color: PRINT_COLORS.accent },
  title: { fontSize: 20, bold: true },
  heading: { fontSize: 11, bold: true, marginTop: 14, marginBottom: 5 },
  label: { fontSize: 8, color: PRINT_COLORS.muted },
  table: { fontSize: 8.5 },
};

pdfmake.setFonts({ DejaVu: FONT_FILES });
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy((path) => Object.values(FONT_FILES).includes(path));

function buildHeader({ companyName, title, number }: DocumentModel): Content {
  return [
    { text: companyName, style: 'company' },
    { columns: [title, { text: number ?? '', width: 'auto' }], style: 'title', marginTop: 2 },
  ];
}

function buildBanner({ tone, title, text }: DocumentBanner): Content {
  const cell: Content = { stack: [{ text: title, fontSize: 14, bold: true }, text], margin: [8, 7] };
  return {
    table: { widths: ['100%'], body: [[cell]] },
    layout: { defaultBorder: false, fillColor: PRINT_COLORS[tone].fill },
    color: PRINT_COLORS[tone].text,
    marginTop: 10,
  };
}

function buildFooter(document: DocumentModel, pageNumber: number, pageCount: number): Content {
  return {
    columns: [getDocumentName(document), { text: `Page ${pageNumber} of ${pageCount}`, width: 'auto' }],
    style: 'label',
    margin: [PAGE_MARGIN, 16, PAGE_MARGIN, 0],
  };
}

/** Renders `document` on A4 pages. */
export function renderPdf(document: DocumentModel): Promise<Buffer> {
  const { companyName, banner, watermark, sections } = document;
  return pdfmake
    .createPdf({
      info: { title: getDocumentName(document), author: companyName },
      pageSize: 'A4',
      pageMargins: [PAGE_MARGIN, PAGE_MARGIN, PAGE_MARGIN, FOOTER_HEIGHT],
      defaultStyle: { font: 'DejaVu', fontSize: 10, lineHeight: 1.15, color: PRINT_COLORS.text },
      styles: STYLES,
      watermark: watermark && { text: watermark, bold: true, color: PRINT_COLORS.danger.text, opacity: 0.2 },
      footer: (pageNumber, pageCount) => buildFooter(document, pageNumber, pageCount),
      content: [buildHeader(document), banner ? buildBanner(banner) : [], ...sections.map(buildSection)],
    })
    .getBuffer();
}
