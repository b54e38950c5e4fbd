import { z } from 'zod';
import { idSchema, timestampSchema } from './common.ts';

export type LoadState = 'planned' | 'assigned' | 'active' | 'delivered' | 'rejected' | 'cancelled';

export const loadAssignmentSchema = z.object({
  truck_id: idSchema,
  driver_id: idSchema,
  scheduled_at: timestampSchema.optional(),
});
export type LoadAssignment = z.output<typeof loadAssignmentSchema>;

/** The times of a load's accepted steps, by status kind. */
export interface LoadStepTimes {
  started_at: string | null;
  plant_arrived_at: string | null;
  loading_started_at: string | null;
  departed_at: string | null;
  site_arrived_at: string | null;
  pour_started_at: string | null;
  finished_at: string | null;
}

/** For a customer, the truck and driver fields are null unless the load is active. */
export interface Load extends LoadStepTimes {
  id: string;
  order_id: string;
  order_number: string;
  site_name: string;
  plant_id: string;
  seq: number;
  volume: string;
  state: LoadState;
  ticket_no: string | null;
  truck_id: string | null;
  truck_plate: string | null;
  driver_id: string | null;
  driver_name: string | null;
  /** The planned arrival at the site. */
  scheduled_at: string;
  /** When loading must start for the truck to arrive at `scheduled_at`. */
  loading_due_at: string;
  /** The exclusive end of the conflict window that starts at `scheduled_at`. */
  window_ends_at: string;
  workflow_version: number | null;
  status_id: string | null;
  status_name: string | null;
  status_color: string | null;
  /** The load is active, and its driver's phone has reported that it cannot share its location. */
  location_off: boolean;
  rejection_reason: string | null;
  /** Internal; omitted for a customer. */
  notes?: string;
}
