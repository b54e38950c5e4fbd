import type { Company } from '@pourpace/shared/schemas/company';
import type { TripStatus } from '@pourpace/shared/schemas/trip-statuses';
import type { Database } from '../../db/database.ts';

const DEFAULT_STATUSES: Omit<TripStatus, 'id' | 'position' | 'active'>[] = [
  { name: 'Arrival at plant', color: '#F5C242', kind: 'plant_arrival', requires_geofence: 'plant', is_terminal: false },
  { name: 'Loading', color: '#B095FF', kind: 'loading', requires_geofence: 'none', is_terminal: false },
  { name: 'Departure', color: '#62A8FF', kind: 'departure', requires_geofence: 'none', is_terminal: false },
  { name: 'On site', color: '#FF8534', kind: 'site_arrival', requires_geofence: 'site', is_terminal: false },
  { name: 'Pouring', color: '#3CCFCF', kind: 'pour_start', requires_geofence: 'none', is_terminal: false },
  { name: 'Delivered', color: '#45D18A', kind: 'custom', requires_geofence: 'none', is_terminal: true },
];

export async function insertDefaultTripStatuses(db: Database, { id, workflow_version }: Company): Promise<void> {
  const rows = DEFAULT_STATUSES.map((status, index) => ({
    ...status,
    company_id: id,
    workflow_version,
    position: index + 1,
  }));
  await db.insertInto('trip_statuses').values(rows).execute();
}
