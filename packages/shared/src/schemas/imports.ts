import { z } from 'zod';

export const MAX_IMPORT_MEGABYTES = 5;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 20_000;

export const CUSTOMER_COLUMNS = ['name', 'tax_id', 'phone', 'email'] as const;
export const SITE_COLUMNS = ['site_name', 'site_address', 'site_lat', 'site_lng'] as const;
export const IMPORT_COLUMNS = [...CUSTOMER_COLUMNS, ...SITE_COLUMNS];
export type ImportColumn = (typeof IMPORT_COLUMNS)[number];

/** The encodings in which Excel saves CSV files. The bytes alone often cannot tell them apart. */
export const importEncodingSchema = z.enum([
  'utf-8',
  'windows-1252',
  'windows-1250',
  'windows-1254',
  'windows-1257',
  'windows-1251',
  'windows-1253',
  'windows-1255',
  'windows-1256',
  'macintosh',
  'cp850',
]);
export type ImportEncoding = z.output<typeof importEncodingSchema>;

export const importQuerySchema = z.object({
  dry_run: z.stringbool().default(false),
  /** Detected if omitted. */
  encoding: importEncodingSchema.optional(),
});
export type ImportQuery = z.output<typeof importQuerySchema>;

/** The values of one valid row. */
export interface ImportedCustomer {
  name: string;
  tax_id: string;
  phone: string;
  email: string;
  site: { name: string; address: string; lat: number; lng: number } | null;
}

export interface ImportItem extends ImportedCustomer {
  /** False if the customer is stored, or is added by an earlier row. */
  adds_customer: boolean;
  adds_site: boolean;
  /** The name of the stored customer that the row matches. */
  matched_name: string | null;
}

export type ImportErrorReason =
  | 'value_required'
  | 'site_incomplete'
  | 'value_too_long'
  | 'value_invalid'
  | 'email_invalid'
  | 'coordinate_invalid'
  | 'digits_lost'
  | 'formula_failed'
  | 'summary_row'
  | 'too_many_cells'
  | 'quote_misplaced'
  | 'tax_id_conflict'
  | 'site_conflict'
  | 'customer_ambiguous';

export interface ImportError {
  /** The row number that a spreadsheet shows, counting title and empty rows. */
  row: number;
  /** Null for an error of the whole row. */
  field: ImportColumn | null;
  reason: ImportErrorReason;
  message: string;
  /** The start of the cell's text. */
  value?: string;
  /** The earlier row of a conflict. */
  other_row?: number;
}

/** Nothing is stored if `errors` is not empty. */
export interface ImportResult {
  /** One per valid row, in the file's order. */
  items: ImportItem[];
  /** The first of `error_count` errors, by row. */
  errors: ImportError[];
  error_count: number;
  /** The headings that name no column of the import. */
  ignored_columns: string[];
}
