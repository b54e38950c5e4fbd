import { parseTypedDegrees } from '@pourpace/shared/rules/typed-coordinates';
import { createTextSchema, type Coordinates } from '@pourpace/shared/schemas/common';
import { customerInputSchema } from '@pourpace/shared/schemas/customers';
import {
  IMPORT_COLUMNS,
  SITE_COLUMNS,
  type ImportColumn,
  type ImportedCustomer,
  type ImportError,
  type ImportErrorReason,
} from '@pourpace/shared/schemas/imports';
import { siteInputSchema } from '@pourpace/shared/schemas/sites';
import { z } from 'zod';
import type { FileRow } from './customer-file.ts';

const MAX_QUOTED_VALUE_LENGTH = 60;
/** Excel saves a long number as "4.41615E+11" unless its column is formatted as text. */
const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?E\+\d+$/i;
const FORMULA_ERROR_PATTERN = /^#(N\/A|REF!|VALUE!|NAME\?|NUM!|DIV\/0!|NULL!)$/;
/** A label such as "Total", "Grand total:" or "Total customers (12)". */
const SUMMARY_LABEL_PATTERN = /^(grand |sub-?)?(totals?|sum|count)([\s\d:.,()]|customers?|records?|rows?)*$/i;

export interface ValidRow {
  rowNumber: number;
  customer: ImportedCustomer;
}

const allDigitsCheck = z.refine<string>((text) => !SCIENTIFIC_NOTATION_PATTERN.test(text), {
  message: 'Expected all digits, received scientific notation',
  params: { reason: 'digits_lost' satisfies ImportErrorReason },
});

function createDegreesSchema(axis: keyof Coordinates): z.ZodType<number, string> {
  return createTextSchema(40)
    .min(1)
    .transform((text, context) => {
      const degrees = parseTypedDegrees(text, axis);
      if (degrees !== null) return degrees;
      const params = { reason: 'coordinate_invalid' satisfies ImportErrorReason };
      context.addIssue({ code: 'custom', message: 'Expected degrees within range, such as 53.4808', params });
      return z.NEVER;
    });
}

const customerFields = customerInputSchema.shape;
const customerCellsSchema = z.object({
  name: customerFields.name,
  tax_id: customerFields.tax_id.unwrap().check(allDigitsCheck),
  phone: customerFields.phone.unwrap().check(allDigitsCheck),
  email: customerFields.email.unwrap(),
});

const rowWithoutSiteSchema = customerCellsSchema.transform((customer) => ({ ...customer, site: null }));

const rowWithSiteSchema = customerCellsSchema
  .extend({
    site_name: siteInputSchema.shape.name,
    site_address: siteInputSchema.shape.address.unwrap(),
    site_lat: createDegreesSchema('lat'),
    site_lng: createDegreesSchema('lng'),
  })
  .transform(({ site_name, site_address, site_lat, site_lng, ...customer }) => ({
    ...customer,
    site: { name: site_name, address: site_address, lat: site_lat, lng: site_lng },
  }));

function getErrorReason(issue: z.core.$ZodIssue): ImportErrorReason {
  switch (issue.code) {
    case 'too_small':
      return issue.path[0] === 'name' ? 'value_required' : 'site_incomplete';
    case 'too_big':
      return 'value_too_long';
    case 'invalid_format':
      return 'email_invalid';
    case 'custom':
      return issue.params?.reason ?? 'value_invalid';
    default:
      return 'value_invalid';
  }
}

function findFormulaError({ rowNumber, cells }: FileRow): ImportError | null {
  const field = IMPORT_COLUMNS.find((column) => FORMULA_ERROR_PATTERN.test(cells[column]));
  if (!field) return null;
  const value = cells[field];
  return { row: rowNumber, field, reason: 'formula_failed', message: `${field}: ${value} is a formula error`, value };
}

/** "Total" can also be a company's name, so the row is reported instead of skipped. */
function findSummaryRowError({ rowNumber, cells }: FileRow): ImportError | null {
  if (!SUMMARY_LABEL_PATTERN.test(cells.name) || cells.email || cells.site_name) return null;
  const message = `name: ${cells.name} is the label of a summary row`;
  return { row: rowNumber, field: 'name', reason: 'summary_row', message, value: cells.name };
}

function convertIssue({ rowNumber, cells }: FileRow, issue: z.core.$ZodIssue): ImportError {
  const field = issue.path[0] as ImportColumn;
  const value = cells[field].slice(0, MAX_QUOTED_VALUE_LENGTH);
  return { row: rowNumber, field, reason: getErrorReason(issue), message: `${field}: ${issue.message}`, value };
}

/** Applies the rules of the customer and site forms. A row has a site if any of its site cells has content. */
export function validateRows(fileRows: FileRow[]): { rows: ValidRow[]; errors: ImportError[] } {
  const rows: ValidRow[] = [];
  const errors: ImportError[] = [];
  for (const fileRow of fileRows) {
    const hasSite = SITE_COLUMNS.some((column) => fileRow.cells[column] !== '');
    const result = (hasSite ? rowWithSiteSchema : rowWithoutSiteSchema).safeParse(fileRow.cells);
    const rowError = findSummaryRowError(fileRow) ?? findFormulaError(fileRow);
    if (rowError) errors.push(rowError);
    else if (result.success) rows.push({ rowNumber: fileRow.rowNumber, customer: result.data });
    else errors.push(...result.error.issues.map((issue) => convertIssue(fileRow, issue)));
  }
  return { rows, errors };
}
