import { checkGeofence, getRequiredGeofence } from '@pourpace/shared/rules/geofence';
import { t } from 'i18next';
import type { DevicePosition } from '../device/location';
import type { NotificationService } from '../device/notifications';
import type { DriverTrip } from '../offline/trip-projection';
import { openUserStorage } from '../offline/user-storage';

const STORAGE_KEY = 'last-arrival-prompt';

/** Prompts the driver once per load and status when `position` is inside the geofence of the next status. */
export async function promptOnArrival(
  userId: string,
  notifications: NotificationService,
  trip: DriverTrip,
  position: DevicePosition,
): Promise<void> {
  const status = trip.nextStatus;
  if (!status || status.requires_geofence === 'none') return;
  if (checkGeofence(getRequiredGeofence(status.requires_geofence, trip), position).result !== 'accepted') return;

  const id = `arrival:${trip.id}:${status.id}`;
  const storage = openUserStorage<string>(userId, 'preferences');
  if ((await storage.readValue(STORAGE_KEY)) === id) return;
  await storage.writeValue(STORAGE_KEY, id);
  await notifications.showNotification({
    id,
    title: t('sharing.arrivalTitle', { name: trip[status.requires_geofence].name }),
    body: t('sharing.arrivalBody', { status: status.name }),
    // For a driver an order opens Driver home, which has the status button.
    subject_type: 'order',
    subject_id: trip.order_id,
  });
}
