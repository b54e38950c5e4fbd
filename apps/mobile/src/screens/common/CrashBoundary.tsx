import { t } from 'i18next';
import { Component, type ReactNode } from 'react';
import { EmptyState } from '../../components/ui/EmptyState';
import { ScreenFrame } from '../../components/ui/Screen';
import { colors } from '../../theme/theme';

export function FailureScreen({ onRetry }: { onRetry(): void }): ReactNode {
  return (
    <ScreenFrame>
      <EmptyState
        icon="alert-circle-outline"
        color={colors.danger}
        title={t('common.appFailedTitle')}
        message={t('common.appFailedMessage')}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
      />
    </ScreenFrame>
  );
}

/** Keeps a render error from ending the process, which also runs the offline queue and location sharing. */
export class CrashBoundary extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  render(): ReactNode {
    return this.state.hasCrashed ? (
      <FailureScreen onRetry={() => this.setState({ hasCrashed: false })} />
    ) : (
      this.props.children
    );
  }
}
