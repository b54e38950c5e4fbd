import { z } from 'zod';
import type { AssignmentError } from '../rules/truck-choice.ts';
import { timestampSchema } from './common.ts';
import type { Load } from './loads.ts';
import { orderInputSchema, orderVersionSchema, type Order } from './orders.ts';

const MAX_MOVE_MINUTES = 1440;

/** Negative `minutes` move the loads earlier. */
export const moveInputSchema = z.object({ minutes: z.int().min(-MAX_MOVE_MINUTES).max(MAX_MOVE_MINUTES) });
export const resumeInputSchema = z.object({ next_arrival_at: timestampSchema });

/** A change to an order that has loads. `replace` plans the volume of its rejected and cancelled loads again. */
export const pourChangeSchema = z.discriminatedUnion('type', [
  orderVersionSchema.extend({ type: z.literal('edit'), values: orderInputSchema.partial() }),
  orderVersionSchema.extend({ type: z.literal('move'), ...moveInputSchema.shape }),
  orderVersionSchema.extend({ type: z.literal('resume'), ...resumeInputSchema.shape }),
  orderVersionSchema.extend({ type: z.literal(['hold', 'finish_early', 'replace']) }),
]);
export type PourChange = z.output<typeof pourChangeSchema>;

export const pourChangeQuerySchema = z.object({ dry_run: z.stringbool().default(false) });
export type PourChangeQuery = z.output<typeof pourChangeQuerySchema>;

/** The fields of a load that rescheduling sets. */
export type LoadPlan = Pick<Load, 'volume' | 'scheduled_at' | 'window_ends_at' | 'plant_id'>;

export type NumberedLoad = Pick<Load, 'seq' | 'volume' | 'scheduled_at'>;

export interface ChangedLoad {
  id: string;
  seq: number;
  previous: LoadPlan;
  planned: LoadPlan;
  /** Why the load loses its truck and driver. */
  unassignment: AssignmentError | null;
}

export interface LoadEffects {
  changed_loads: ChangedLoad[];
  added_loads: NumberedLoad[];
  cancelled_loads: (NumberedLoad & { id: string })[];
}

export interface PourChangeResult extends LoadEffects {
  /** Unchanged after a dry run. */
  order: Order;
}
