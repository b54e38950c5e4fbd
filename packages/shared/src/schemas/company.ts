import { IANAZone } from 'luxon';
import { z } from 'zod';
import { createTextSchema, nameSchema } from './common.ts';

const volumeUnitSchema = z.enum(['m3', 'yd3']);
export type VolumeUnit = z.output<typeof volumeUnitSchema>;

export const VOLUME_UNIT_SYMBOLS: Record<VolumeUnit, string> = { m3: 'm³', yd3: 'yd³' };

export const conflictWindowSchema = z.int().min(10).max(720);

export const companyInputSchema = z.object({
  name: nameSchema,
  country: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{2}$/, 'Expected an ISO 3166 alpha-2 code'),
  timezone: createTextSchema(64).refine((zone) => IANAZone.isValidZone(zone), 'Expected an IANA time zone'),
  volume_unit: volumeUnitSchema,
  conflict_window_minutes: conflictWindowSchema.optional(),
});
export type CompanyInput = z.output<typeof companyInputSchema>;
export const companyChangesSchema = companyInputSchema.partial();

export interface Company extends Required<CompanyInput> {
  id: string;
  workflow_version: number;
  created_at: string;
}

/** The response of `GET /company/setup`. The counts leave out deactivated records. */
export interface SetupSummary {
  plant_count: number;
  truck_count: number;
  user_count: number;
  driver_count: number;
  customer_count: number;
  site_count: number;
  mix_count: number;
  trip_status_count: number;
  test_standard_count: number;
  has_orders: boolean;
  volume_unit_fixed: boolean;
}
