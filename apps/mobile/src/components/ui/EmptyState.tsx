import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeError } from '../../i18n/describe-error';
import { NetworkError } from '../../services/api-errors';
import { colors, spacing } from '../../theme/theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  color?: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, color = colors.accent, action }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} color={color} size={72} />
      <AppText variant="title" align="center">
        {title}
      </AppText>
      {message ? (
        <AppText color={colors.secondaryText} align="center">
          {message}
        </AppText>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

interface ErrorStateProps {
  error: unknown;
  onRetry(): void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = error instanceof NetworkError;
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      color={isOffline ? colors.warning : colors.danger}
      title={t(isOffline ? 'common.noConnection' : 'common.loadFailed')}
      message={describeError(error)}
      action={{ label: t('common.retry'), icon: 'refresh', variant: 'secondary', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md, padding: spacing.xl },
  action: { marginTop: spacing.sm, paddingHorizontal: spacing.xl },
});
