import { z } from 'zod';
import { idSchema, type Coordinates } from './common.ts';
import type { PositionEvent } from './positions.ts';
import type { Site } from './sites.ts';

export const fleetQuerySchema = z.object({ order_id: idSchema.optional() });
export type FleetQuery = z.output<typeof fleetQuerySchema>;

export type TripPhase = 'at_plant' | 'on_the_way' | 'on_site';

export interface RoutePoint extends Coordinates {
  at: string;
}

export interface Eta {
  arrives_at: string;
  /** The position that the estimate starts from was stale when the server responded. */
  is_stale: boolean;
}

/** A truck's most recently started active load. Customers receive it too, so it has no internal field. */
export interface FleetLoad {
  id: string;
  order_id: string;
  seq: number;
  /** The highest `seq` among the order's loads that are not cancelled. */
  last_seq: number;
  volume: string;
  scheduled_at: string;
  site_arrived_at: string | null;
  truck_plate: string;
  driver_name: string;
  status_name: string;
  status_color: string;
  /** The status's one-based position among the `status_count` statuses of the load's workflow. */
  status_position: number;
  status_count: number;
  phase: TripPhase;
  plant_id: string;
  plant_name: string;
  site: Pick<Site, 'id' | 'name' | 'lat' | 'lng' | 'geofence_m'>;
  location_off: boolean;
  position: PositionEvent | null;
  /** Null unless the truck is on the way and has a position. */
  eta: Eta | null;
}
