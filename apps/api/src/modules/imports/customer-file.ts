import {
  IMPORT_COLUMNS,
  MAX_IMPORT_ROW_COUNT,
  type ImportColumn,
  type ImportEncoding,
  type ImportError,
} from '@pourpace/shared/schemas/imports';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { ApiError, createFieldError } from '../../http/api-error.ts';

const MAX_HEADER_LINE_NUMBER = 20;
/** Bounds the time to parse a file that is mostly empty rows. */
const MAX_LINE_COUNT = 10 * MAX_IMPORT_ROW_COUNT;

export interface FileRow {
  rowNumber: number;
  /** Empty for a column that the file lacks. */
  cells: Record<ImportColumn, string>;
}

const EMPTY_CELLS = Object.fromEntries(IMPORT_COLUMNS.map((column) => [column, ''])) as FileRow['cells'];

interface CustomerFile {
  rows: FileRow[];
  /** One for each row that could not be split into the header's columns. */
  errors: ImportError[];
  ignoredColumns: string[];
}

interface Header {
  lineNumber: number;
  delimiter: string;
  headings: string[];
  /** The column that each of `headings` names. */
  columns: (ImportColumn | undefined)[];
}

interface CsvRecord {
  rowNumber: number;
  values: string[];
  hasQuoteError: boolean;
}

/** "Tax ID", "tax_id" and "TAX-ID" are the same heading. */
function normalizeHeading(heading: string): string {
  return heading.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}

const COLUMNS_BY_HEADING = new Map(IMPORT_COLUMNS.map((column) => [normalizeHeading(column), column]));

function decodeText(bytes: Buffer, encoding: string | null): string {
  if (!encoding || !iconv.encodingExists(encoding)) {
    throw createFieldError('body', 'import_header_missing', `expected CSV text, detected encoding ${encoding}`);
  }
  return iconv.decode(bytes, encoding);
}

function createRowLimitError(message: string): ApiError {
  return new ApiError('payload_too_large', message, {
    reason: 'import_too_many_rows',
    limit_rows: MAX_IMPORT_ROW_COUNT,
  });
}

/** The lines up to the last one with content. Excel can append a million empty rows. */
function splitLines(text: string): string[] {
  const lines = text.split(/\r\n|\r|\n/);
  const lineCount = lines.findLastIndex((line) => /[^\s,;]/.test(line)) + 1;
  if (lineCount > MAX_LINE_COUNT) throw createRowLimitError(`The file has more than ${MAX_LINE_COUNT} lines`);
  return lines.slice(0, lineCount);
}

/** The header is the first line with a `name` column; any line above it is a title. */
function findHeader(lines: string[]): Header {
  for (const [index, line] of lines.slice(0, MAX_HEADER_LINE_NUMBER).entries()) {
    const { data, meta } = Papa.parse<string[]>(line, { transform: (heading) => heading.trim() });
    const headings = data[0] ?? [];
    const columns = headings.map((heading) => COLUMNS_BY_HEADING.get(normalizeHeading(heading)));
    if (columns.includes('name')) return { lineNumber: index + 1, delimiter: meta.delimiter, headings, columns };
  }
  const message = `expected a CSV header with the column name in the first ${MAX_HEADER_LINE_NUMBER} lines`;
  throw createFieldError('body', 'import_header_missing', message);
}

function assertUniqueColumns({ columns }: Header): void {
  const column = IMPORT_COLUMNS.find((name) => columns.indexOf(name) !== columns.lastIndexOf(name));
  if (!column) return;
  throw new ApiError('validation_failed', `body: the header has the column ${column} more than once`, {
    reason: 'import_column_repeated',
    column,
  });
}

/** Line breaks, non-breaking spaces and runs of spaces become one space. */
function normalizeCell(text: string): string {
  return text.normalize().replace(/\s+/g, ' ').trim();
}

/** False for an empty cell and for decoration such as "-----". */
function hasContent(value: string): boolean {
  return /[\p{L}\p{N}]/u.test(value);
}

function repeatsHeader(values: string[], { headings }: Header): boolean {
  return headings.every((heading, index) => heading === values[index]);
}

/** The records below the header that have content. Parsing stops at the first one past the row limit. */
function parseRecords(lines: string[], header: Header): CsvRecord[] {
  const records: CsvRecord[] = [];
  let rowNumber = header.lineNumber;
  Papa.parse<string[]>(lines.slice(header.lineNumber).join('\n'), {
    delimiter: header.delimiter,
    step({ data, errors }, parser) {
      rowNumber += 1;
      const values = data.map(normalizeCell);
      if (!values.some(hasContent) || repeatsHeader(values, header)) return;
      records.push({ rowNumber, values, hasQuoteError: errors.length > 0 });
      if (records.length > MAX_IMPORT_ROW_COUNT) parser.abort();
    },
  });
  return records;
}

function assertRowCount(rowCount: number): void {
  if (rowCount === 0) throw createFieldError('body', 'import_rows_missing', 'the file has no row below its header');
  if (rowCount > MAX_IMPORT_ROW_COUNT) throw createRowLimitError(`The file has more than ${MAX_IMPORT_ROW_COUNT} rows`);
}

function findSyntaxError({ rowNumber, values, hasQuoteError }: CsvRecord, { headings }: Header): ImportError | null {
  const location = { row: rowNumber, field: null };
  if (hasQuoteError) return { ...location, reason: 'quote_misplaced', message: 'A quoted cell is not closed properly' };
  if (values.slice(headings.length).some(Boolean)) {
    const message = `The row has ${values.length} cells; the header has ${headings.length}`;
    return { ...location, reason: 'too_many_cells', message };
  }
  return null;
}

function createFileRow({ rowNumber, values }: CsvRecord, { columns }: Header): FileRow {
  const cells = { ...EMPTY_CELLS };
  for (const [index, value] of values.entries()) {
    const column = columns[index];
    if (column) cells[column] = value;
  }
  return { rowNumber, cells };
}

/** Splits a CSV file into rows of named cells. A file without a header, without rows or with too many is refused. */
export function readCustomerFile(bytes: Buffer, encoding?: ImportEncoding): CustomerFile {
  const lines = splitLines(decodeText(bytes, encoding ?? chardet.detect(bytes)));
  const header = findHeader(lines);
  assertUniqueColumns(header);
  const records = parseRecords(lines, header);
  assertRowCount(records.length);

  const ignoredColumns = header.headings.filter((heading, index) => heading && !header.columns[index]);
  const file: CustomerFile = { rows: [], errors: [], ignoredColumns };
  for (const record of records) {
    const error = findSyntaxError(record, header);
    if (error) file.errors.push(error);
    else file.rows.push(createFileRow(record, header));
  }
  return file;
}
