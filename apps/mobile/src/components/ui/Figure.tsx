import type { ReactNode } from 'react';
import { colors } from '../../theme/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column, Row } from './Layout';

/** A longer value, such as "1,250.50 m³", needs smaller type to fit a third of a card on a 360-point screen. */
const MAX_FULL_SIZE_LENGTH = 10;

interface FigureProps {
  label: string;
  value: string;
  color?: string;
}

/** A label above its value. Several share a `Row`. */
export function Figure({ label, value, color }: FigureProps): ReactNode {
  return (
    <Column fill accessible>
      <AppText variant="caption" color={colors.secondaryText}>
        {label}
      </AppText>
      <AppText
        variant="subtitle"
        color={color}
        numberOfLines={2}
        style={value.length > MAX_FULL_SIZE_LENGTH && { fontSize: 14 }}
      >
        {value}
      </AppText>
    </Column>
  );
}

/** A label on the left and its value on the right. */
export function DetailRow({ label, value, color }: FigureProps): ReactNode {
  return (
    <Row gap="lg" align="flex-start" justify="space-between" accessible>
      <AppText color={colors.secondaryText} style={{ flexShrink: 0, maxWidth: '55%' }}>
        {label}
      </AppText>
      <AppText variant="bodyStrong" color={color} align="right">
        {value}
      </AppText>
    </Row>
  );
}

/** A figure in its own card, with a tinted icon. Two share a `Row`. */
export function FigureTile({ label, value, color, icon }: FigureProps & { icon: IconName }): ReactNode {
  return (
    <Card accessible style={{ flex: 1, alignSelf: 'stretch', padding: 14 }}>
      <Row>
        <IconTile icon={icon} color={color} />
        <AppText variant="title" numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </AppText>
      </Row>
      <AppText variant="caption" color={colors.secondaryText}>
        {label}
      </AppText>
    </Card>
  );
}
