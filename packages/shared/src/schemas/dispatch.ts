import { z } from 'zod';
import type { Booking } from '../rules/conflicts.ts';
import { timestampSchema } from './common.ts';
import type { Load } from './loads.ts';
import type { Truck } from './trucks.ts';
import type { User } from './users.ts';

/** The half-open period from `from` to `to`. */
export const periodQuerySchema = z
  .object({ from: timestampSchema, to: timestampSchema })
  .refine(({ from, to }) => from < to, { path: ['to'], message: 'Expected a timestamp later than from' });
export type PeriodQuery = z.output<typeof periodQuerySchema>;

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
