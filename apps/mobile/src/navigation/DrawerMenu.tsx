import { useDrawerStatus, type DrawerContentComponentProps } from '@react-navigation/drawer';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/ui/AppText';
import { Avatar } from '../components/ui/Avatar';
import { Glow } from '../components/ui/Glow';
import { Icon, type IconName } from '../components/ui/Icon';
import { Column, Row } from '../components/ui/Layout';
import { Logo } from '../components/ui/Logo';
import { Touchable } from '../components/ui/Touchable';
import { useProfile } from '../hooks/use-session';
import { useSignOut } from '../hooks/use-sign-out';
import { joinDetails } from '../i18n/formatter';
import { applyOpacity, colors, fonts, radii, roleColors, sizes, spacing } from '../theme/theme';
import { getMenuIcon, MENUS_BY_ROLE, PERSONAL_MENU, type MenuRoute } from './menus';

interface MenuItemProps {
  label: string;
  icon: IconName;
  color: string;
  selected?: boolean;
  onPress(): void;
}

function MenuItem({ label, icon, color, selected, onPress }: MenuItemProps): ReactNode {
  return (
    <Touchable
      role="menuitem"
      aria-label={label}
      aria-selected={selected}
      onPress={() => onPress()}
      style={[styles.item, selected && styles.selectedItem]}
    >
      <Icon name={icon} size={22} color={color} />
      <AppText variant="bodyStrong" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

function DrawerHeader(): ReactNode {
  const { t } = useTranslation();
  const { name, role, company } = useProfile();
  return (
    <Column gap="xl" style={styles.header}>
      <Row gap="md">
        <Logo size={36} />
        <AppText variant="title" style={{ fontFamily: fonts.display }}>
          {t('common.appName')}
        </AppText>
      </Row>
      <Row gap="md">
        <Avatar name={name} color={roleColors[role]} size={44} />
        <Column fill>
          <AppText variant="subtitle" numberOfLines={1}>
            {name}
          </AppText>
          <AppText variant="caption" color={colors.secondaryText} numberOfLines={2}>
            {joinDetails(t(`roles.${role}`), company?.name)}
          </AppText>
        </Column>
      </Row>
    </Column>
  );
}

export function DrawerMenu({ state, navigation }: DrawerContentComponentProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { role } = useProfile();
  const signOut = useSignOut();
  const isClosed = useDrawerStatus() === 'closed';
  const { tabs, otherScreens } = MENUS_BY_ROLE[role];
  const selectedTab = getFocusedRouteNameFromRoute(state.routes[0] ?? {}) ?? tabs[0];

  const openScreen = (name: MenuRoute): void => {
    navigation.closeDrawer();
    if (tabs.includes(name)) navigation.navigate('Tabs', { screen: name });
    else navigation.navigate(name);
  };
  const renderItem = (name: MenuRoute): ReactNode => (
    <MenuItem
      key={name}
      label={t(`menu.${name}`)}
      icon={getMenuIcon(name, name === selectedTab)}
      color={name === selectedTab ? colors.accent : colors.text}
      selected={name === selectedTab}
      onPress={() => openScreen(name)}
    />
  );

  return (
    <Column fill aria-hidden={isClosed} style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <Glow color={roleColors[role]} opacity={0.2} height={200} />
      <DrawerHeader />
      <ScrollView>
        <View style={styles.section}>{[...tabs, ...otherScreens].map(renderItem)}</View>
        <View style={styles.section}>{PERSONAL_MENU.map(renderItem)}</View>
      </ScrollView>
      <View style={styles.section}>
        <MenuItem label={t('common.signOut')} icon="log-out-outline" color={colors.danger} onPress={signOut} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { padding: spacing.xl, paddingBottom: spacing.lg },
  section: { padding: spacing.md, borderTopWidth: 1, borderColor: colors.border },
  item: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  selectedItem: { backgroundColor: applyOpacity(colors.accent, 0.14) },
});
