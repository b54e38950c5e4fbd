import { DrawerActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, sizes, spacing } from '../../theme/theme';
import { NotificationsButton } from '../notifications/NotificationsButton';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Icon buttons on the right. */
  actions?: ReactNode;
}

/** A tab's header has the menu button and the bell; a pushed screen's has the back button. */
export function ScreenHeader({ title, subtitle, actions, isTab }: ScreenHeaderProps & { isTab: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasBackButton = !isTab && navigation.canGoBack();
  return (
    <Row gap="xs" style={styles.header}>
      {isTab && (
        <IconButton
          icon="menu"
          label={t('common.openMenu')}
          onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
        />
      )}
      {hasBackButton && <IconButton icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />}
      <Column fill style={[styles.title, !isTab && !hasBackButton && styles.titleWithoutButton]}>
        <AppText role="heading" variant="title" numberOfLines={1}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color={colors.secondaryText} numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {actions}
      {isTab && <NotificationsButton />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.header, paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  title: { paddingRight: spacing.md },
  titleWithoutButton: { paddingLeft: spacing.md },
});
