import { Decimal } from 'decimal.js';
import { z } from 'zod';

const MIN_YEAR = 1970;
const MAX_YEAR = 2199;
/** With the `u` flag, a surrogate pair is one code point outside this range. */
const NUL_OR_LONE_SURROGATE_PATTERN = /[\0\uD800-\uDFFF]/u;

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

/** Trimmed text that may be empty. It excludes the characters that PostgreSQL cannot store. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine((text) => !NUL_OR_LONE_SURROGATE_PATTERN.test(text), 'Expected text without NUL or a lone surrogate');
}

export const nameSchema = createTextSchema(120).min(1);
export const reasonSchema = createTextSchema(500).min(1);
export const notesSchema = createTextSchema(2000);
export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());
export const reasonInputSchema = z.object({ reason: reasonSchema });

interface DecimalRange {
  minimum: number;
  maximum: number;
  scale: number;
}

/** A decimal within an inclusive range. The output is a string with exactly `scale` fraction digits. */
export function createDecimalSchema({ minimum, maximum, scale }: DecimalRange): z.ZodType<string, string | number> {
  return z.union([z.string(), z.number()]).transform((value, context) => {
    const input = String(value).trim();
    if (!/^-?\d{1,15}(\.\d{1,20})?$/.test(input)) {
      context.addIssue({ code: 'invalid_format', format: 'decimal', input });
      return z.NEVER;
    }
    const decimal = new Decimal(input);
    if (decimal.lessThan(minimum)) {
      context.addIssue({ code: 'too_small', origin: 'number', minimum, inclusive: true, input });
    } else if (decimal.greaterThan(maximum)) {
      context.addIssue({ code: 'too_big', origin: 'number', maximum, inclusive: true, input });
    } else if (decimal.decimalPlaces() > scale) {
      context.addIssue({ code: 'not_multiple_of', divisor: 1 / 10 ** scale, input: decimal.toNumber() });
    }
    return decimal.toFixed(scale);
  });
}

function isInSupportedYears(isoText: string): boolean {
  const year = Number(isoText.slice(0, 4));
  return year >= MIN_YEAR && year <= MAX_YEAR;
}

const YEAR_RANGE_MESSAGE = `Expected a year from ${MIN_YEAR} to ${MAX_YEAR}`;

/** The output is in UTC with milliseconds, like every timestamp from the database, so timestamps compare as strings. */
export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine(isInSupportedYears, YEAR_RANGE_MESSAGE)
  .transform((timestamp) => new Date(timestamp).toISOString());

/** A calendar date (YYYY-MM-DD) in the company's time zone. */
export const localDateSchema = z.iso.date({ abort: true }).refine(isInSupportedYears, YEAR_RANGE_MESSAGE);

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const geofenceRadiusSchema = z.int().min(50).max(2000);

export interface Coordinates {
  lat: number;
  lng: number;
}

export const pageQuerySchema = z.object({
  limit: z.coerce.number<number>().int().min(1).max(500).default(50),
  cursor: z.base64url().max(1000).optional(),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

export const searchQuerySchema = pageQuerySchema.extend({ search: createTextSchema(120).optional() });
export type SearchQuery = z.output<typeof searchQuerySchema>;

export interface Page<Item> {
  items: Item[];
  next_cursor: string | null;
}
