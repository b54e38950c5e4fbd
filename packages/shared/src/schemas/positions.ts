import type { Coordinates } from './common.ts';

export interface PositionEvent extends Coordinates {
  truck_id: string;
  load_id: string;
  speed_kmh: number | null;
  heading: number | null;
  at: string;
}
