import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAuthState } from '../../hooks/use-session';
import { colors, roleColors, spacing } from '../../theme/theme';
import { SyncNotices } from '../sync/SyncNotices';
import { Glow } from './Glow';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

const GLOW_HEIGHT = 280;

function useIsTab(): boolean {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

/** The background, the role's glow and the safe areas, without a header. */
export function ScreenFrame({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const isTab = useIsTab();
  const auth = useAuthState();
  const glowColor = auth.status === 'signed_in' ? roleColors[auth.profile.role] : colors.accent;
  return (
    <View style={[styles.frame, { paddingTop: insets.top, paddingBottom: isTab ? 0 : insets.bottom }]}>
      <Glow color={glowColor} opacity={0.16} height={GLOW_HEIGHT} />
      {children}
    </View>
  );
}

export function ScreenFooter({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.footer}>{children}</View>;
}

export interface ScreenProps extends ScreenHeaderProps {
  /** The main action, fixed at the bottom. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The header, the sync notices, the content and the footer. The content scrolls by itself: see `ScrollBody`. */
export function Screen({ footer, children, ...headerProps }: ScreenProps): ReactNode {
  const isTab = useIsTab();
  const isSignedIn = useAuthState().status === 'signed_in';
  return (
    <ScreenFrame>
      <ScreenHeader {...headerProps} isTab={isTab} />
      {isSignedIn && <SyncNotices />}
      <View style={styles.content}>{children}</View>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    gap: spacing.sm,
    backgroundColor: colors.background,
  },
});
