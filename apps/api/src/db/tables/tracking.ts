import type { PositionEvent } from '@pourpace/shared/schemas/positions';
import type { GeneratedAlways } from 'kysely';

interface PositionsTable extends PositionEvent {
  id: GeneratedAlways<string>;
  company_id: string;
  accuracy_m: number | null;
  /** The device's time. */
  at: string;
  received_at: string;
}

interface LatestPositionsTable extends PositionEvent {
  company_id: string;
  /** The device's time, if it was ahead of the server's. */
  future_at: string | null;
}

/** The load that each truck's marker belongs to: the most recently started of its active loads. */
interface TrackedLoadsView {
  load_id: string;
  company_id: string;
  truck_id: string;
}

export interface TrackingTables {
  positions: PositionsTable;
  latest_positions: LatestPositionsTable;
  tracked_loads: TrackedLoadsView;
}
