import {
  getDocumentName,
  type DocumentBanner,
  type DocumentField,
  type DocumentModel,
  type DocumentSection,
  type DocumentTable,
} from './document-model.ts';
import { escapeMarkup, renderSignatureSvg } from './markup.ts';
import { PRINT_COLORS } from './print-colors.ts';

const STYLE_SHEET = `
  @page { size: A4; margin: 14mm; }
  * { -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { margin: 0; font: 10pt/1.35 sans-serif; color: ${PRINT_COLORS.text}; overflow-wrap: anywhere; }
  h1 { margin: 2pt 0 10pt; font-size: 20pt; }
  h2 { margin: 14pt 0 5pt; font-size: 11pt; break-after: avoid; }
  p { margin: 0 0 4pt; }
  svg { width: 220pt; }
  table { width: 100%; table-layout: fixed; border-collapse: collapse; font-size: 8.5pt; }
  tr { break-inside: avoid; }
  th, td { padding: 4pt; text-align: left; }
  th { background: ${PRINT_COLORS.fill}; }
  td { border-bottom: 0.5pt solid ${PRINT_COLORS.rule}; }
  .right { text-align: right; }
  .company { font-size: 12pt; font-weight: bold; color: ${PRINT_COLORS.accent}; }
  .banner { padding: 9pt 12pt; }
  .banner-title { font-size: 14pt; font-weight: bold; }
  .fields { display: grid; grid-template-columns: repeat(3, 1fr); gap: 7pt 12pt; }
  .label { font-size: 8pt; color: ${PRINT_COLORS.muted}; }
  .watermark {
    position: fixed; top: 40%; width: 100%; transform: rotate(-45deg); text-align: center; white-space: nowrap;
    font-size: 90pt; font-weight: bold; color: ${PRINT_COLORS.danger.text}; opacity: 0.2;
  }
`;

/** Every string of the document passes through this function, which escapes it. */
function renderText(tag: string, text: string, className = ''): string {
  return `<${tag} class="${className}">${escapeMarkup(text)}</${tag}>`;
}

function renderBanner({ tone, title, text }: DocumentBanner): string {
  const style = `color: ${PRINT_COLORS[tone].text}; background: ${PRINT_COLORS[tone].fill}`;
  const content = renderText('div', title, 'banner-title') + renderText('div', text);
  return `<div class="banner" style="${style}">${content}</div>`;
}

function renderField({ label, value }: DocumentField): string {
  return `<div>${renderText('div', label, 'label')}${renderText('div', value)}</div>`;
}

function renderTable({ columns, rows }: DocumentTable): string {
  const renderRow = (tag: string, cells: string[]): string =>
    `<tr>${cells.map((cell, index) => renderText(tag, cell, columns[index]?.alignment)).join('')}</tr>`;
  const widths = columns.map((column) => `<col style="width: ${column.widthPercent}%">`).join('');
  const labels = columns.map((column) => column.label);
  const body = rows.map((row) => renderRow('td', row)).join('');
  return `<table>${widths}<thead>${renderRow('th', labels)}</thead><tbody>${body}</tbody></table>`;
}

function renderSectionContent(section: DocumentSection): string {
  switch (section.kind) {
    case 'fields':
      return `<div class="fields">${section.fields.map(renderField).join('')}</div>`;
    case 'table':
      return renderTable(section);
    case 'paragraphs':
      return section.paragraphs.map((paragraph) => renderText('p', paragraph)).join('');
    case 'signature':
      return renderSignatureSvg(section) + renderText('p', section.caption);
  }
}

/** A self-contained page for the phone's PDF printer. */
export function renderHtml(document: DocumentModel): string {
  const { companyName, banner, watermark, sections } = document;
  return [
    `<!doctype html><html lang="en"><head><meta charset="utf-8"><style>${STYLE_SHEET}</style></head><body>`,
    watermark ? renderText('div', watermark, 'watermark') : '',
    renderText('div', companyName, 'company'),
    renderText('h1', getDocumentName(document)),
    banner ? renderBanner(banner) : '',
    ...sections.map((section) => renderText('h2', section.heading) + renderSectionContent(section)),
    '</body></html>',
  ].join('\n');
}
