import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createDrawerNavigator } from '@react-navigation/drawer';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/ui/Icon';
import { useUnreadCounts } from '../hooks/use-notifications';
import { useProfile } from '../hooks/use-session';
import { colors, fonts, spacing, typography } from '../theme/theme';
import { DrawerMenu } from './DrawerMenu';
import { getMenuIcon, MENUS_BY_ROLE } from './menus';
import type { DrawerRoutes, SignedInRoutes } from './routes';
import { signedInScreens } from './screens';

const TAB_BAR_HEIGHT = 62;

const Drawer = createDrawerNavigator<DrawerRoutes>();
const Tabs = createBottomTabNavigator<SignedInRoutes>();

function RoleTabs(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { role } = useProfile();
  const count = useUnreadCounts().message_count;
  const unreadOptions = { tabBarBadge: count, tabBarAccessibilityLabel: t('messages.tabWithUnread', { count }) };
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        sceneStyle: styles.scene,
        tabBarStyle: [styles.tabBar, { height: TAB_BAR_HEIGHT + insets.bottom }],
        tabBarLabelStyle: typography.smallStrong,
        tabBarLabelPosition: 'below-icon',
        tabBarBadgeStyle: styles.badge,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.mutedText,
      }}
    >
      {MENUS_BY_ROLE[role].tabs.map((name) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={signedInScreens[name] as ComponentType}
          options={{
            title: t(`menu.${name}`),
            tabBarAccessibilityLabel: t(`menu.${name}`),
            tabBarIcon: ({ focused, color }) => <Icon name={getMenuIcon(name, focused)} size={22} color={color} />,
            ...(name === 'Messages' && count > 0 && unreadOptions),
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}

/** The role's tabs inside the drawer. */
export function MainNavigator(): ReactNode {
  return (
    <Drawer.Navigator
      drawerContent={(props) => <DrawerMenu {...props} />}
      // An edge swipe would compete with the board, the map and Android's back gesture.
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        swipeEdgeWidth: 0,
        drawerStyle: styles.drawer,
        overlayColor: colors.backdrop,
      }}
    >
      <Drawer.Screen name="Tabs" component={RoleTabs} />
    </Drawer.Navigator>
  );
}

const styles = StyleSheet.create({
  scene: { backgroundColor: colors.background },
  tabBar: { backgroundColor: colors.bar, borderTopColor: colors.border, borderTopWidth: 1, paddingTop: spacing.xs },
  badge: { backgroundColor: colors.accent, color: colors.textOnAccent, fontFamily: fonts.bold, fontSize: 12 },
  drawer: { width: 300, backgroundColor: colors.bar },
});
