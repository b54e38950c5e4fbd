import { z } from 'zod';
import { createTextSchema, idSchema } from './common.ts';

export const MAX_TEST_AGE_DAYS = 365;
export const MAX_TEST_AGE_COUNT = 8;

export const specimenShapeSchema = z.enum(['cylinder', 'cube']);
export type SpecimenShape = z.output<typeof specimenShapeSchema>;

/** The output is ascending and has no repeats, so its last element is the age that decides a verdict. */
const testAgesSchema = z
  .array(z.int().min(1).max(MAX_TEST_AGE_DAYS))
  .min(1)
  .max(MAX_TEST_AGE_COUNT)
  .transform((ages) => [...new Set(ages)].sort((a, b) => a - b));

export const testStandardInputSchema = z.object({
  code: createTextSchema(40).min(1),
  specimen: specimenShapeSchema,
  ages_days: testAgesSchema,
  /** The lowest single result that conforms, as a percentage of the target strength. */
  acceptance_pct: z.int().min(1).max(100),
  active: z.boolean().optional(),
});
export type TestStandardInput = z.output<typeof testStandardInputSchema>;
export const newTestStandardSchema = testStandardInputSchema.extend({ id: idSchema.optional() });
export type NewTestStandard = z.output<typeof newTestStandardSchema>;
export const testStandardChangesSchema = testStandardInputSchema.partial();

export interface TestStandard extends Required<TestStandardInput> {
  id: string;
}
