import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../ui/IconButton';

// TODO: unread dot
export function NotificationsButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="notifications-outline"
      label={t('menu.Notifications')}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
