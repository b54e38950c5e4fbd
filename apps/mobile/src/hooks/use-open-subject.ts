import { StackActions, useNavigation } from '@react-navigation/native';
import type { NotificationSubject } from '../device/notifications';
import type { SignedInRoutes } from '../navigation/routes';
import { useProfile } from './use-session';

/** Opens the screen on which the user's role sees a notification's subject. */
export function useOpenSubject(): (subject: NotificationSubject) => void {
  const navigation = useNavigation();
  const { role } = useProfile();
  // `navigate` would reuse an open screen of the same name, and carry its typed text over to the other record.
  const pushScreen = <Name extends keyof SignedInRoutes>(name: Name, params: SignedInRoutes[Name]): void =>
    navigation.dispatch(StackActions.push(name, params));

  return ({ subject_type, subject_id: id }) => {
    switch (subject_type) {
      case 'load':
        return pushScreen(role === 'driver' ? 'DriverLoad' : 'LoadDetail', { loadId: id });
      case 'order':
        if (role === 'driver')
          return navigation.navigate('Main', { screen: 'Tabs', params: { screen: 'DriverHome' } }, { pop: true });
        return pushScreen(role === 'customer' ? 'CustomerOrder' : 'OrderDetail', { orderId: id });
      case 'thread':
        return pushScreen('Thread', { orderId: id });
      case 'sample':
        return pushScreen('SampleDetail', { sampleId: id });
      case 'certificate':
        return pushScreen('Certificate', { certificateId: id });
    }
  };
}
