import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, radii, sizes, spacing } from '../../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Touchable } from './Touchable';

const TONE_ICONS = {
  info: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
} as const;

interface NoticeProps {
  tone: keyof typeof TONE_ICONS;
  title: string;
  message?: string;
  icon?: IconName;
  trailing?: ReactNode;
  onPress?(): void;
}

/** A tinted message that stays on screen. */
export function Notice({ tone, title, message, icon = TONE_ICONS[tone], trailing, onPress }: NoticeProps): ReactNode {
  const color = colors[tone];
  const style = [styles.notice, { backgroundColor: applyOpacity(color, 0.14) }];
  const content = (
    <>
      <Icon name={icon} color={color} />
      <Column fill>
        <AppText variant="bodyStrong" color={color} numberOfLines={onPress ? 2 : undefined}>
          {title}
        </AppText>
        {message ? <AppText variant="caption">{message}</AppText> : null}
      </Column>
      {trailing ?? (onPress && <Icon name="chevron-forward" color={color} />)}
    </>
  );
  return onPress ? (
    <Touchable aria-live="polite" onPress={() => onPress()} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="alert" aria-live="polite" style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
});
