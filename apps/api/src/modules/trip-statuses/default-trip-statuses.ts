import type { Company } from '@pourpace/shared/schemas/company';
import type { Database } from '../../db/database.ts';
import { insertWorkflow, type StatusDefinition } from './trip-statuses.queries.ts';

const DEFAULT_STATUSES: StatusDefinition[] = [
  { name: 'Arrival at plant', color: '#F5C242', kind: 'plant_arrival', requires_geofence: 'plant', is_terminal: false },
  { name: 'Loading', color: '#B095FF', kind: 'loading', requires_geofence: 'none', is_terminal: false },
  { name: 'Departure', color: '#62A8FF', kind: 'departure', requires_geofence: 'none', is_terminal: false },
  { name: 'On site', color: '#FF8534', kind: 'site_arrival', requires_geofence: 'site', is_terminal: false },
  { name: 'Pouring', color: '#3CCFCF', kind: 'pour_start', requires_geofence: 'none', is_terminal: false },
  { name: 'Delivered', color: '#45D18A', kind: 'custom', requires_geofence: 'none', is_terminal: true },
];

export function insertDefaultTripStatuses(db: Database, company: Company): Promise<void> {
  return insertWorkflow(db, company.id, company.workflow_version, DEFAULT_STATUSES);
}
