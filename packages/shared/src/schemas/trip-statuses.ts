import { z } from 'zod';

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
