import { z } from 'zod';
import { createDecimalSchema, pageQuerySchema, reasonSchema, timestampSchema } from './common.ts';
import type { SpecimenShape } from './test-standards.ts';

export const measurementSchema = z.object({
  load_kn: createDecimalSchema({ minimum: 0.1, maximum: 10_000, scale: 2 }),
  area_mm2: createDecimalSchema({ minimum: 100, maximum: 250_000, scale: 2 }),
});
export type Measurement = z.output<typeof measurementSchema>;

export const resultInputSchema = measurementSchema.extend({
  /** Defaults to the current time or, in a correction, to the stored time. */
  tested_at: timestampSchema.optional(),
  /** Required when the specimen already has a different result. */
  reason: reasonSchema.optional(),
});
export type ResultInput = z.output<typeof resultInputSchema>;

export const correctionInputSchema = resultInputSchema.extend({ reason: reasonSchema });

/** `due` includes overdue specimens. */
export const specimenStateSchema = z.enum(['due', 'upcoming', 'tested']);
export type SpecimenState = z.output<typeof specimenStateSchema>;

export const specimenQuerySchema = pageQuerySchema.extend({ state: specimenStateSchema.default('due') });
export type SpecimenQuery = z.output<typeof specimenQuerySchema>;

/** Copied to a sample from its mix and standard, so that later edits to those change no verdict. */
export interface TestCriteria {
  standard_code: string;
  specimen_shape: SpecimenShape;
  last_age_days: number;
  acceptance_pct: number;
  target_strength_mpa: string;
}

/** The fields of a specimen that a certificate prints. */
export interface SpecimenRecord {
  label: string;
  age_days: number;
  due_on: string;
  load_kn: string | null;
  /** The nominal area of the specimen's shape until a result is saved. */
  area_mm2: string;
  strength_mpa: string | null;
  tested_at: string | null;
  void_reason: string | null;
}

export interface Specimen extends SpecimenRecord, TestCriteria {
  id: string;
  sample_id: string;
  taken_at: string;
  site_name: string;
  mix_code: string;
  tested_by_name: string | null;
}

/** A result that a correction replaced. */
export interface ResultCorrection extends Measurement {
  id: string;
  specimen_id: string;
  strength_mpa: string;
  tested_at: string;
  tested_by_name: string;
  reason: string;
  corrected_at: string;
  corrected_by_name: string;
}

export interface DueCounts {
  today_count: number;
  overdue_count: number;
}
