import { z } from 'zod';
import {
  createDecimalSchema,
  createTextSchema,
  idSchema,
  localDateSchema,
  notesSchema,
  searchQuerySchema,
  timestampSchema,
} from './common.ts';
import { conflictWindowSchema } from './company.ts';
import { drumVolumeSchema } from './trucks.ts';

export const orderStateSchema = z.enum(['draft', 'confirmed', 'in_progress', 'completed', 'cancelled']);
export type OrderState = z.output<typeof orderStateSchema>;

export const orderInputSchema = z.object({
  customer_id: idSchema,
  site_id: idSchema,
  plant_id: idSchema,
  mix_id: idSchema,
  volume: createDecimalSchema({ minimum: 0.01, maximum: 2000, scale: 2 }),
  /** A draft may have no time yet; confirming requires one. */
  requested_at: timestampSchema.nullable(),
  /** Volume per hour. */
  pour_rate: createDecimalSchema({ minimum: 0.5, maximum: 2000, scale: 2 }),
  load_size: drumVolumeSchema.optional(),
  conflict_window_minutes: conflictWindowSchema.optional(),
  purchase_order: createTextSchema(60).optional(),
  notes: notesSchema.optional(),
});
export type OrderInput = z.output<typeof orderInputSchema>;
export type OrderField = keyof OrderInput;

/** The client may generate `id`, which makes the request safe to repeat. */
export const newOrderSchema = orderInputSchema.extend({ id: idSchema.optional() });
export type NewOrder = z.output<typeof newOrderSchema>;

export const orderVersionSchema = z.object({ version: z.int32().min(1).optional() });
export type OrderVersion = z.output<typeof orderVersionSchema>;

export const orderChangesSchema = orderInputSchema.partial().extend(orderVersionSchema.shape);
export type OrderChanges = z.output<typeof orderChangesSchema>;

const stateListSchema = z
  .string()
  .transform((states) => states.split(','))
  .pipe(z.array(orderStateSchema));

export const orderQuerySchema = searchQuerySchema.extend({
  /** Comma-separated in the URL. */
  state: stateListSchema.optional(),
  /** By requested time. */
  sort: z.enum(['asc', 'desc']).default('desc'),
  from: localDateSchema.optional(),
  to: localDateSchema.optional(),
  site_id: idSchema.optional(),
});
export type OrderQuery = z.output<typeof orderQuerySchema>;

export interface Order {
  id: string;
  number: string;
  state: OrderState;
  /** Increases with each edit. A change that names an older version gets `version_conflict`. */
  version: number;
  on_hold: boolean;
  /** The site needs no more concrete, so the order is not short of its `volume`. */
  finished_early: boolean;
  customer_id: string;
  customer_name: string;
  site_id: string;
  site_name: string;
  site_address: string;
  site_lat: number;
  site_lng: number;
  site_geofence_m: number;
  plant_id: string;
  plant_name: string;
  mix_id: string;
  mix_code: string;
  volume: string;
  delivered_volume: string;
  /** The volume of the order's active loads. */
  active_volume: string;
  requested_at: string | null;
  pour_rate: string;
  /** Null only in a draft of a company that has no active truck. */
  load_size: string | null;
  conflict_window_minutes: number;
  purchase_order: string;
  /** Internal; omitted for a customer. */
  notes?: string;
  created_by: string;
  created_at: string;
}
