import { z } from 'zod';
import type { Booking } from '../rules/conflicts.ts';
import { idSchema, localDateSchema, timestampSchema, type Page } from './common.ts';
import type { Load } from './loads.ts';
import type { Truck } from './trucks.ts';
import type { User } from './users.ts';

/** The half-open period from `from` to `to`. */
export const periodQuerySchema = z
  .object({ from: timestampSchema, to: timestampSchema })
  .refine(({ from, to }) => from < to, { path: ['to'], message: 'Expected a timestamp later than from' });
export type PeriodQuery = z.output<typeof periodQuerySchema>;

export const boardQuerySchema = z.object({ date: localDateSchema });

export const suggestionQuerySchema = periodQuerySchema.safeExtend({ plant_id: idSchema.optional() });
export type SuggestionQuery = z.output<typeof suggestionQuerySchema>;

/** The most loads that one request suggests or assigns. That many fit within the size limit of a request body. */
export const MAX_ASSIGNMENT_COUNT = 1500;

const assignmentItemSchema = z.object({ load_id: idSchema, truck_id: idSchema, driver_id: idSchema });
export type AssignmentItem = z.output<typeof assignmentItemSchema>;

export const assignmentListSchema = z.object({
  items: z
    .array(assignmentItemSchema)
    .min(1)
    .max(MAX_ASSIGNMENT_COUNT)
    .refine((items) => new Set(items.map((item) => item.load_id)).size === items.length, 'Expected each load_id once'),
});

export type Driver = Pick<User, 'id' | 'name'>;

/** The active trucks and drivers, and their bookings in a period. */
export interface Availability {
  /** `default_driver_id` is null unless it is one of `drivers`. */
  trucks: Truck[];
  drivers: Driver[];
  bookings: Booking[];
}

/** The fields of a load that choosing its truck and driver needs. */
export type AssignableLoad = Pick<
  Load,
  | 'id'
  | 'order_id'
  | 'order_number'
  | 'site_name'
  | 'plant_id'
  | 'seq'
  | 'volume'
  | 'state'
  | 'truck_id'
  | 'driver_id'
  | 'scheduled_at'
  | 'loading_due_at'
  | 'window_ends_at'
>;

export interface BoardLoad
  extends AssignableLoad, Pick<Load, 'truck_plate' | 'driver_name' | 'status_name' | 'status_color'> {
  /** When a started load reached its status, by the device's clock. */
  status_at: string | null;
  /** The load's order is on hold. */
  on_hold: boolean;
}

/** One local day at every plant. */
export interface Board {
  date: string;
  /** The active trucks, and deactivated ones that have one of `loads`. */
  trucks: Truck[];
  /** The loads whose window overlaps the day, except cancelled ones, by scheduled time. */
  loads: BoardLoad[];
}

export interface Suggestion extends AssignmentItem {
  truck_plate: string;
  driver_name: string;
  load: BoardLoad;
}

export type SkipReason = 'order_on_hold' | 'no_truck_large_enough' | 'no_truck_free' | 'no_driver_free';

export interface SkippedLoad {
  load_id: string;
  reason: SkipReason;
  load: BoardLoad;
}

export interface SuggestionList extends Page<Suggestion> {
  skipped: SkippedLoad[];
}

/** Why a load or its order needs the dispatcher's attention. */
export type AttentionReason =
  /** `at` is the device time of the load's first step that awaits review. */
  | { kind: 'override_requested'; at: string; status_name: string; driver_name: string }
  /** `at` is the deadline for discharging the concrete. */
  | { kind: 'discharge_limit'; at: string }
  /** `at` is the time of the order's last rejection. */
  | { kind: 'order_short'; at: string; missing_volume: string }
  /** `at` is when the load was due at the site, or due to be loaded. */
  | { kind: 'late_arrival' | 'late_start'; at: string }
  /** `at` is the time of the last position or, without one, the start of the trip. */
  | { kind: 'location_off' | 'position_stale'; at: string };
export type AttentionKind = AttentionReason['kind'];

export type AttentionItem = AttentionReason & { id: string; load: BoardLoad };
