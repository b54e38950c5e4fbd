import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUnreadCounts } from '../../hooks/use-notifications';
import { colors, radii } from '../../theme/theme';
import { IconButton } from '../ui/IconButton';

export function NotificationsButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadCounts().notification_count;
  return (
    <View>
      <IconButton
        icon="notifications-outline"
        label={count > 0 ? t('notifications.buttonWithUnread', { count }) : t('menu.Notifications')}
        onPress={() => navigation.navigate('Notifications')}
      />
      {count > 0 && <View style={styles.unreadDot} />}
    </View>
  );
}

const styles = StyleSheet.create({
  unreadDot: {
    position: 'absolute',
    top: 10,
    right: 11,
    width: 10,
    height: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
});
