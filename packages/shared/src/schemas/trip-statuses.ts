import { z } from 'zod';
import { createTextSchema, idSchema } from './common.ts';

export const MAX_STATUS_COUNT = 20;

export const statusKindSchema = z.enum([
  'plant_arrival',
  'loading',
  'departure',
  'site_arrival',
  'pour_start',
  'custom',
]);
export type StatusKind = z.output<typeof statusKindSchema>;

export const geofenceRequirementSchema = z.enum(['none', 'plant', 'site']);
export type GeofenceRequirement = z.output<typeof geofenceRequirementSchema>;

export const tripStatusInputSchema = z.object({
  /** Omitted for a new status. */
  id: idSchema.nullish(),
  name: createTextSchema(60).min(1),
  color: z.string().regex(/^#[0-9a-f]{6}$/i, 'Expected a color as #RRGGBB'),
  /** If omitted, an existing status keeps its kind and a new one is `custom`. */
  kind: statusKindSchema.optional(),
  requires_geofence: geofenceRequirementSchema,
  is_terminal: z.boolean(),
});
export type TripStatusInput = z.output<typeof tripStatusInputSchema>;

export const workflowInputSchema = z.object({
  /** The version that the client edited. */
  workflow_version: z.int32().min(1),
  items: z.array(tripStatusInputSchema).max(MAX_STATUS_COUNT),
});
export type WorkflowInput = z.output<typeof workflowInputSchema>;

export interface TripStatus {
  /** Stays the same in every workflow version that contains the status. */
  id: string;
  name: string;
  position: number;
  color: string;
  kind: StatusKind;
  requires_geofence: GeofenceRequirement;
  is_terminal: boolean;
  /** True while the status's workflow version is the company's current one. */
  active: boolean;
}

export interface Workflow {
  workflow_version: number;
  items: TripStatus[];
}
