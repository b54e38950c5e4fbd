import { randomUUID } from 'node:crypto';
import { addMinutes } from '@pourpace/shared/rules/time';
import { getNextStatus } from '@pourpace/shared/rules/trip-steps';
import type { StatusKind, TripStatus } from '@pourpace/shared/schemas/trip-statuses';
import type { Trip } from '@pourpace/shared/schemas/trips';
import { getBody, type ApiClient } from '../../../apps/api/test/support/api-client.ts';

/** When a punctual driver reaches `status`, but never before the trip's latest step. */
function getPlannedStepTime(trip: Trip, status: TripStatus): string {
  const latestStepTime = trip.events.findLast((event) => event.state === 'accepted')?.at;
  const timesByKind: Record<StatusKind, string> = {
    plant_arrival: addMinutes(trip.loading_due_at, -6),
    loading: trip.loading_due_at,
    departure: addMinutes(trip.loading_due_at, 10),
    site_arrival: trip.scheduled_at,
    pour_start: addMinutes(trip.scheduled_at, 7),
    custom: addMinutes(latestStepTime ?? trip.loading_due_at, status.is_terminal ? 18 : 2),
  };
  const plannedTime = timesByKind[status.kind];
  return latestStepTime && latestStepTime > plannedTime ? latestStepTime : plannedTime;
}

/** Posts each remaining step that is planned at or before `until`, from inside its geofence. */
export async function postPlannedSteps(driver: ApiClient, trip: Trip, until: string): Promise<Trip> {
  const status = getNextStatus(trip.workflow.items, trip.status_id);
  if (!status) return trip;
  const at = getPlannedStepTime(trip, status);
  if (at > until) return trip;

  const { lat, lng } = status.requires_geofence === 'site' || trip.site_arrived_at ? trip.site : trip.plant;
  const event = { id: randomUUID(), status_id: status.id, at, lat, lng, accuracy_m: 8 };
  const response = await getBody<{ trip: Trip }>(driver.post(`/loads/${trip.id}/status-events`, event));
  return postPlannedSteps(driver, response.trip, until);
}
