import type { StatusEventInput, Trip, TripUpdate } from '@pourpace/shared/schemas/trips';
import type { ApiClient } from './api-client';

export function fetchTrip(api: ApiClient, loadId: string): Promise<Trip> {
  return api.get(`/loads/${loadId}`);
}

export function recordStep(api: ApiClient, loadId: string, input: StatusEventInput): Promise<TripUpdate> {
  return api.post(`/loads/${loadId}/status-events`, input);
}

export function overrideEvent(api: ApiClient, eventId: string, reason: string): Promise<TripUpdate> {
  return api.post(`/status-events/${eventId}/override`, { reason });
}

/** Reverts an accepted event, or declines one that awaits review. */
export function revertEvent(api: ApiClient, eventId: string, reason: string): Promise<TripUpdate> {
  return api.post(`/status-events/${eventId}/revert`, { reason });
}

export function rejectLoad(api: ApiClient, loadId: string, reason: string): Promise<TripUpdate> {
  return api.post(`/loads/${loadId}/reject`, { reason });
}

export function cancelLoad(api: ApiClient, loadId: string, reason: string): Promise<TripUpdate> {
  return api.post(`/loads/${loadId}/cancel`, { reason });
}

export function addLoadNote(api: ApiClient, loadId: string, text: string): Promise<TripUpdate> {
  return api.post(`/loads/${loadId}/notes`, { text });
}
