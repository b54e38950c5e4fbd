import type { DocumentSignature } from './document-model.ts';
import { PRINT_COLORS } from './print-colors.ts';

const STROKE_WIDTH_RATIO = 1 / 150;

/** Makes `text` safe as element content and as a quoted attribute value, in HTML and SVG. */
export function escapeMarkup(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

export function renderSignatureSvg({ path, viewBox }: DocumentSignature): string {
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${viewBox.width} ${viewBox.height}">` +
    `<path d="${escapeMarkup(path)}" fill="none" stroke="${PRINT_COLORS.text}" ` +
    `stroke-width="${viewBox.width * STROKE_WIDTH_RATIO}" stroke-linecap="round" stroke-linejoin="round"/></svg>`
  );
}
