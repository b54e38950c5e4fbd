import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import FlashMessage, { showMessage } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { describeError } from '../../i18n/describe-error';
import { colors, radii, sizes, spacing, typography } from '../../theme/theme';

interface Toast {
  title: string;
  message?: string;
  tone: 'success' | 'info' | 'danger';
  onPress?(): void;
}

export function showToast({ title, message, tone, onPress }: Toast): void {
  AccessibilityInfo.announceForAccessibility(title);
  showMessage({
    message: title,
    description: message,
    onPress,
    duration: tone === 'success' ? 2000 : 5000,
    backgroundColor: colors.raised,
    titleStyle: [typography.bodyStrong, { color: colors[tone] }],
  });
}

export function showSuccess(title: string): void {
  showToast({ title, tone: 'success' });
}

/** For an action outside a form. An open `Sheet` covers toasts, so it shows its errors with `FormError`. */
export function showError(error: unknown): void {
  showToast({ title: describeError(error), tone: 'danger' });
}

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <FlashMessage
      floating
      position="top"
      // Below the header, whose buttons must stay reachable.
      statusBarHeight={insets.top + sizes.header}
      style={styles.toast}
      textStyle={styles.message}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    marginTop: 0,
    marginLeft: spacing.lg,
    marginRight: spacing.lg,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.strongBorder,
  },
  message: { ...typography.caption, color: colors.text },
});
