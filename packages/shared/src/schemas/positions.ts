import { z } from 'zod';
import { idSchema, latitudeSchema, longitudeSchema, timestampSchema, type Coordinates } from './common.ts';
import type { Notification } from './notifications.ts';

export const MAX_POSITIONS_PER_BATCH = 500;
const MAX_SPEED_KMH = 1000;

const headingSchema = z
  .number()
  .min(0)
  .max(360)
  .transform((degrees) => Math.round(degrees) % 360);

export const positionInputSchema = z.object({
  lat: latitudeSchema,
  lng: longitudeSchema,
  /** The device's time. */
  at: timestampSchema,
  speed_kmh: z.number().min(0).max(MAX_SPEED_KMH).nullish(),
  heading: headingSchema.nullish(),
  accuracy_m: z.number().min(0).nullish(),
});
export type PositionInput = z.output<typeof positionInputSchema>;

export const positionBatchSchema = z.object({
  load_id: idSchema,
  /** An empty batch only fetches the receipt. */
  positions: z.array(positionInputSchema).max(MAX_POSITIONS_PER_BATCH),
});
export type PositionBatch = z.output<typeof positionBatchSchema>;

/** The response to a batch. It is the only channel to a phone whose app is in the background. */
export interface PositionReceipt {
  /** Whether the load is still the sender's active load. */
  is_active: boolean;
  /** The sender's latest unread notifications since the trip started, oldest first. */
  notifications: Notification[];
}

export const locationSharingSchema = z.object({ location_off: z.boolean() });

export interface PositionEvent extends Coordinates {
  truck_id: string;
  load_id: string;
  speed_kmh: number | null;
  heading: number | null;
  /** The earlier of the device's and the server's time. */
  at: string;
}
