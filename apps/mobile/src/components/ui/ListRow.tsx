import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme/theme';
import { AppText } from './AppText';
import { cardStyles } from './Card';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconColor?: string;
  /** Shown instead of an icon. */
  leading?: ReactNode;
  /** Defaults to a chevron if the row has `onPress`. */
  trailing?: ReactNode;
  /** For screen readers; `trailing` shows the selection. */
  selected?: boolean;
  onPress?(): void;
  /** Shown below, at the card's full width. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  iconColor,
  leading,
  trailing,
  selected,
  onPress,
  children,
}: ListRowProps): ReactNode {
  const content = (
    <>
      <Row gap="md">
        {icon ? <IconTile icon={icon} color={iconColor} /> : leading}
        <Column fill>
          <AppText variant="subtitle" numberOfLines={2}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color={colors.secondaryText} numberOfLines={2}>
              {subtitle}
            </AppText>
          ) : null}
        </Column>
        {trailing ?? (onPress && <Icon name="chevron-forward" color={colors.mutedText} />)}
      </Row>
      {children}
    </>
  );
  const style = [cardStyles.surface, styles.row];
  return onPress ? (
    <Touchable aria-selected={selected} onPress={() => onPress()} style={style}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, justifyContent: 'center', paddingHorizontal: 14, paddingVertical: spacing.md, gap: spacing.md },
});
