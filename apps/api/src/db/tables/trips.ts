import type { TripStatus } from '@pourpace/shared/schemas/trip-statuses';
import type { RefusalReason, StatusEventState } from '@pourpace/shared/schemas/trips';
import type { Generated, GeneratedAlways } from 'kysely';
import type { CompanyTable } from './common.ts';

interface TripStatusesTable extends CompanyTable, Omit<TripStatus, 'id' | 'active'> {
  workflow_version: number;
  active: Generated<boolean>;
}

export interface StatusEventsTable extends CompanyTable {
  sequence: GeneratedAlways<string>;
  load_id: string;
  workflow_version: number;
  status_id: string;
  state: StatusEventState;
  at: string;
  received_at: string;
  offline: boolean;
  lat: number | null;
  lng: number | null;
  accuracy_m: number | null;
  unverified: Generated<boolean>;
  distance_m: number | null;
  by: string;
  reason: string | null;
  refusal_reason: RefusalReason | null;
  awaiting_review: Generated<boolean>;
  overridden_by: string | null;
  overridden_at: string | null;
  override_reason: string | null;
  reverted_by: string | null;
  reverted_at: string | null;
  revert_reason: string | null;
}

export interface TripTables {
  trip_statuses: TripStatusesTable;
  status_events: StatusEventsTable;
}
