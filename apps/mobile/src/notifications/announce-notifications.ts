import type { Notification } from '@pourpace/shared/schemas/notifications';
import { Mutex } from 'async-mutex';
import type { DeviceServices } from '../device/device-services';
import { openUserStorage } from '../offline/user-storage';
import type { UserSession } from '../session/user-session';

const STORAGE_KEY = 'announced-notifications';
const MAX_STORED_ID_COUNT = 200;

const mutex = new Mutex();
/** A copy of the stored ids, without which a full storage would repeat every notification at every upload. */
const announcedIdsBySession = new WeakMap<UserSession, string[]>();

/** Shows each notification once, although the socket and every position upload may deliver it again. */
export function announceNotifications(
  session: UserSession,
  device: DeviceServices,
  notifications: Notification[],
): Promise<void> {
  return mutex.runExclusive(async () => {
    const storage = openUserStorage<string[]>(session.userId, 'cache');
    const announcedIds = announcedIdsBySession.get(session) ?? (await storage.readValue(STORAGE_KEY)) ?? [];
    const newNotifications = notifications.filter(({ id }) => !announcedIds.includes(id));
    if (newNotifications.length === 0) return;

    for (const notification of newNotifications) await device.notifications.showNotification(notification);
    const ids = [...announcedIds, ...newNotifications.map(({ id }) => id)].slice(-MAX_STORED_ID_COUNT);
    announcedIdsBySession.set(session, ids);
    await storage.writeValue(STORAGE_KEY, ids);
  });
}
