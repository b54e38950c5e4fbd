import { z } from 'zod';
import { MAX_SIGNATURE_PATH_LENGTH, SIGNATURE_PATH_PATTERN } from '../rules/signature-path.ts';
import { createDecimalSchema, createTextSchema, nameSchema, reasonSchema, timestampSchema } from './common.ts';
import type { VolumeUnit } from './company.ts';
import type { Load } from './loads.ts';
import type { MixDesign } from './mix-designs.ts';

/** The unit of `water_added`, by the company's volume unit. */
export const WATER_UNIT_SYMBOLS: Record<VolumeUnit, string> = { m3: 'L', yd3: 'gal' };

const ticketFiguresSchema = z.object({
  water_added: createDecimalSchema({ minimum: 0, maximum: 2000, scale: 1 }),
  returned_volume: createDecimalSchema({ minimum: 0, maximum: 999.99, scale: 2 }),
  /** The device's time. */
  at: timestampSchema.optional(),
});

export const ticketInputSchema = z.discriminatedUnion('unsigned', [
  ticketFiguresSchema.extend({
    unsigned: z.literal(false),
    receiver_name: nameSchema,
    signature_path: z.string().max(MAX_SIGNATURE_PATH_LENGTH, { abort: true }).regex(SIGNATURE_PATH_PATTERN),
  }),
  ticketFiguresSchema.extend({
    unsigned: z.literal(true),
    receiver_name: createTextSchema(120).default(''),
    unsigned_reason: reasonSchema,
  }),
]);
export type TicketInput = z.output<typeof ticketInputSchema>;

/** `ticketInputSchema` with `returned_volume` limited to `loadVolume`. */
export function createLoadTicketSchema(loadVolume: string): typeof ticketInputSchema {
  const maximum = Number(loadVolume);
  return ticketInputSchema.superRefine(({ returned_volume: input }, context) => {
    if (Number(input) > maximum) {
      context.addIssue({
        code: 'too_big',
        origin: 'number',
        maximum,
        inclusive: true,
        input,
        path: ['returned_volume'],
      });
    }
  });
}

/** What the driver enters on site. Exactly one of `signature_path` and `unsigned_reason` is set. */
export interface TicketEntries {
  water_added: string;
  returned_volume: string;
  receiver_name: string;
  signature_path: string | null;
  unsigned_reason: string | null;
  completed_at: string;
}

export interface FormerDriverTicket extends TicketEntries {
  driver_id: string;
  driver_name: string;
}

type TicketLoadField = 'ticket_no' | 'order_number' | 'seq' | 'state' | 'volume' | 'truck_plate' | 'rejection_reason';

/** Everything that a ticket prints. Customers read it, so it has no internal notes. */
export interface DeliveryTicket extends Pick<Load, TicketLoadField> {
  load_id: string;
  plant_name: string;
  plant_address: string;
  customer_name: string;
  site_name: string;
  site_address: string;
  purchase_order: string;
  mix: Pick<MixDesign, 'code' | 'target_strength_mpa' | 'slump_mm' | 'max_aggregate_mm' | 'discharge_limit_minutes'>;
  cumulative_volume: string;
  order_volume: string;
  steps: { name: string; at: string }[];
  /** When the mix's time limit ends. Null before the loading step. */
  discharge_due_at: string | null;
  /** Null until the driver completes the ticket. */
  entries: TicketEntries | null;
}
