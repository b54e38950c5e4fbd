import { pipeline } from 'node:stream/promises';
import { stringify, type Options } from 'csv-stringify';
import type { Response } from 'express';

export interface CsvTable {
  /** The header of each column, by the row's key. */
  columns: Record<string, string>;
  rows: Iterable<object> | AsyncIterable<object>;
}

/** Where Excel's list separator is a semicolon, it ignores the quotes and starts a new cell inside the text. */
const INNER_FORMULA_PATTERN = /([;\t\r\n])(?=[" ]*[=+\-@])/g;

const EXCEL_OPTIONS: Options = {
  header: true,
  bom: true,
  record_delimiter: 'windows',
  escape_formulas: true,
  quoted_match: /[\r\n]/,
  cast: { string: (text) => text.replace(INNER_FORMULA_PATTERN, "$1'") },
};

/** Streams the table in the form that Excel reads as UTF-8. Text that could run as a formula gets an apostrophe. */
export async function sendCsv(response: Response, fileName: string, { columns, rows }: CsvTable): Promise<void> {
  response.attachment(fileName);
  await pipeline(rows, stringify({ ...EXCEL_OPTIONS, columns }), response);
}
