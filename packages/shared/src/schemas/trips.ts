import { z } from 'zod';
import { idSchema, latitudeSchema, longitudeSchema, notesSchema, reasonSchema, timestampSchema } from './common.ts';
import type { Load } from './loads.ts';
import type { MixDesign } from './mix-designs.ts';
import type { Plant } from './plants.ts';
import type { Site } from './sites.ts';
import type { FormerDriverTicket, TicketEntries } from './tickets.ts';
import type { StatusKind, Workflow } from './trip-statuses.ts';

export const statusEventInputSchema = z.object({
  id: idSchema,
  status_id: idSchema,
  at: timestampSchema,
  offline: z.boolean().default(false),
  lat: latitudeSchema.nullish(),
  lng: longitudeSchema.nullish(),
  accuracy_m: z.number().min(0).nullish(),
  workflow_version: z.int32().min(1).nullish(),
  /** Why a dispatcher records the step for the driver. */
  reason: reasonSchema.optional(),
});
export type StatusEventInput = z.output<typeof statusEventInputSchema>;

export const undoInputSchema = z.object({ at: timestampSchema });

export const rejectionInputSchema = z.object({ reason: reasonSchema, at: timestampSchema.optional() });
export type RejectionInput = z.output<typeof rejectionInputSchema>;

export const loadNoteInputSchema = z.object({ text: notesSchema.min(1) });

export type StatusEventState = 'accepted' | 'refused' | 'reverted';

export type RefusalReason =
  | 'outside_geofence'
  | 'behind_refused_step'
  | 'step_skipped'
  | 'step_repeated'
  | 'load_cancelled'
  | 'load_reassigned'
  | 'load_rejected';

export interface StatusEvent {
  id: string;
  load_id: string;
  workflow_version: number;
  status_id: string;
  status_name: string;
  status_position: number;
  status_kind: StatusKind;
  is_terminal: boolean;
  state: StatusEventState;
  /** The device's time. */
  at: string;
  received_at: string;
  offline: boolean;
  lat: number | null;
  lng: number | null;
  accuracy_m: number | null;
  /** The status requires a geofence, and the position was missing or too inaccurate to verify it. */
  unverified: boolean;
  /** The distance to the pin, if the position was outside the required geofence. */
  distance_m: number | null;
  by: string;
  by_name: string;
  reason: string | null;
  refusal_reason: RefusalReason | null;
  /** The event is refused, and a dispatcher has neither overridden nor declined it. */
  awaiting_review: boolean;
  overridden_by: string | null;
  overridden_by_name: string | null;
  override_reason: string | null;
  reverted_by: string | null;
  reverted_by_name: string | null;
  revert_reason: string | null;
}

interface TripOrder {
  customer_name: string;
  purchase_order: string;
  volume: string;
  /** The volume of the order's loads up to and including this one, except cancelled and rejected ones. */
  cumulative_volume: string;
  on_hold: boolean;
  notes: string;
}

/** A load with everything that a driver needs to run it offline. */
export interface Trip extends Load {
  order: TripOrder;
  plant: Plant;
  site: Site;
  mix: MixDesign;
  workflow: Workflow;
  /** In the order that the server received them. */
  events: StatusEvent[];
  /** Null until the load's driver completes the ticket. */
  ticket: TicketEntries | null;
  /** Empty for a driver. */
  former_driver_tickets: FormerDriverTicket[];
}

/** Part of the response to every write on a trip, so that the phone needs no second request. */
export interface TripUpdate {
  /** Null if the load is no longer the caller's. */
  trip: Trip | null;
}
