import type { LoadState, LoadStepTimes } from '@pourpace/shared/schemas/loads';
import type { OrderState } from '@pourpace/shared/schemas/orders';
import type { Generated, Selectable } from 'kysely';
import type { CompanyTable } from './common.ts';

export type NumberSequenceKind = 'order' | 'ticket' | 'certificate';

interface NumberSequencesTable {
  company_id: string;
  kind: NumberSequenceKind;
  year: number;
  last_value: number;
}

interface OrdersTable extends CompanyTable {
  number: string;
  state: Generated<OrderState>;
  version: Generated<number>;
  on_hold: Generated<boolean>;
  finished_early: Generated<boolean>;
  customer_id: string;
  site_id: string;
  plant_id: string;
  mix_id: string;
  volume: string;
  requested_at: string | null;
  pour_rate: string;
  load_size: string | null;
  conflict_window_minutes: number;
  purchase_order: Generated<string>;
  notes: Generated<string>;
  created_by: string;
  created_at: string;
}
export type OrderRow = Selectable<OrdersTable>;

interface LoadsTable extends CompanyTable, LoadStepTimes {
  order_id: string;
  plant_id: string;
  seq: number;
  volume: string;
  state: Generated<LoadState>;
  ticket_no: string | null;
  truck_id: string | null;
  driver_id: string | null;
  scheduled_at: string;
  window_ends_at: string;
  workflow_version: number | null;
  status_id: string | null;
  location_off: Generated<boolean>;
  notes: Generated<string>;
  rejection_reason: string | null;
}
export type LoadRow = Selectable<LoadsTable>;

interface LoadAssignmentsTable {
  company_id: string;
  load_id: string;
  driver_id: string;
  truck_id: string;
  assigned_at: string;
  extra_load_id: string | null;
}

export interface OrderTables {
  number_sequences: NumberSequencesTable;
  orders: OrdersTable;
  loads: LoadsTable;
  load_assignments: LoadAssignmentsTable;
}
