import { NavigationContainerRefContext } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useContext, useEffect, useEffectEvent } from 'react';
import type { NotificationSubject } from '../device/notifications';
import { announceNotifications } from '../notifications/announce-notifications';
import { savePushToken } from '../services/notifications.service';
import { isAppInForeground } from './use-is-visible';
import { useOpenSubject } from './use-open-subject';
import { useDevice } from './use-runtime';
import { useSession } from './use-session';
import { useSocketEvent } from './use-socket-event';

/** Registers the phone's push token, announces new notifications, and opens the subject of a tapped one. */
export function useNotificationDelivery(): void {
  const session = useSession();
  const device = useDevice();
  const navigationContainer = useContext(NavigationContainerRefContext);
  const openSubject = useEffectEvent(useOpenSubject());

  // A query, so that a registration that fails offline is repeated on reconnect.
  useQuery({
    queryKey: ['push-token'],
    async queryFn() {
      const pushToken = await device.notifications.requestPushToken();
      if (pushToken) await savePushToken(session.api, pushToken);
      return pushToken;
    },
    enabled: (query) => query.state.status !== 'success',
  });

  const isOnScreen = ({ subject_type, subject_id }: NotificationSubject): boolean => {
    const route: { name?: string; params?: { orderId?: string } } = navigationContainer?.getCurrentRoute() ?? {};
    return (
      subject_type === 'thread' &&
      route.name === 'Thread' &&
      route.params?.orderId === subject_id &&
      isAppInForeground()
    );
  };
  useSocketEvent('notification:new', (notification) => {
    if (!isOnScreen(notification)) void announceNotifications(session, device, [notification]);
  });

  useEffect(() => device.notifications.addTapListener((subject) => openSubject(subject)), [device]);
}
