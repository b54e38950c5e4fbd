import type { ReactNode } from 'react';
import { useFormatter } from '../../hooks/use-formatter';
import { formatNumber } from '../../i18n/formatter';
import { colors } from '../../theme/theme';
import { AppText } from '../ui/AppText';
import { Column, Row } from '../ui/Layout';

interface VolumeHeadlineProps {
  label: string;
  volume: string;
  /** Replaces the unit after the figure. */
  suffix?: string;
}

export function VolumeHeadline({ label, volume, suffix }: VolumeHeadlineProps): ReactNode {
  const { volumeUnit } = useFormatter();
  return (
    <Column accessible>
      <AppText variant="overline" color={colors.secondaryText}>
        {label}
      </AppText>
      <Row align="baseline" style={{ flexWrap: 'wrap', rowGap: 0 }}>
        <AppText variant="display">{formatNumber(volume, 2)}</AppText>
        <AppText color={colors.secondaryText}>{suffix ?? volumeUnit}</AppText>
      </Row>
    </Column>
  );
}
