export interface DocumentField {
  label: string;
  value: string;
}

interface DocumentColumn {
  label: string;
  /** The percentages of a table's columns add up to 100. */
  widthPercent: number;
  alignment?: 'right';
}

export interface DocumentTable {
  columns: DocumentColumn[];
  /** Each row has one cell per column. */
  rows: string[][];
}

export interface DocumentSignature {
  /** SVG path data in the coordinates of `viewBox`. */
  path: string;
  viewBox: { width: number; height: number };
  caption: string;
}

type SectionContent =
  | { kind: 'fields'; fields: DocumentField[] }
  | ({ kind: 'table' } & DocumentTable)
  | { kind: 'paragraphs'; paragraphs: string[] }
  | ({ kind: 'signature' } & DocumentSignature);

export type DocumentSection = { heading: string } & SectionContent;

export interface DocumentBanner {
  tone: 'success' | 'warning' | 'danger';
  title: string;
  text: string;
}

/** The content of a printable document, independent of its renderer. Every string is plain text, never markup. */
export interface DocumentModel {
  title: string;
  number: string | null;
  companyName: string;
  banner?: DocumentBanner;
  /** Printed across every page. */
  watermark?: string;
  sections: DocumentSection[];
}

export function getDocumentName({ title, number }: Pick<DocumentModel, 'title' | 'number'>): string {
  return number ? `${title} ${number}` : title;
}
