import { z } from 'zod';
import { createDecimalSchema, createTextSchema, idSchema } from './common.ts';

export const mixDesignInputSchema = z.object({
  code: createTextSchema(40).min(1),
  target_strength_mpa: createDecimalSchema({ minimum: 0.1, maximum: 250, scale: 1 }),
  slump_mm: z.int().min(0).max(900),
  max_aggregate_mm: z.int().min(1).max(150),
  discharge_limit_minutes: z.int().min(15).max(600).optional(),
  active: z.boolean().optional(),
});
export type MixDesignInput = z.output<typeof mixDesignInputSchema>;
export const newMixDesignSchema = mixDesignInputSchema.extend({ id: idSchema.optional() });
export type NewMixDesign = z.output<typeof newMixDesignSchema>;
export const mixDesignChangesSchema = mixDesignInputSchema.partial();

export interface MixDesign extends Required<MixDesignInput> {
  id: string;
}
