import type { Order } from '@pourpace/shared/schemas/orders';
import { Decimal } from 'decimal.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/use-formatter';
import { colors } from '../../theme/theme';
import { ProgressBar } from '../ui/ProgressBar';

type Volumes = Pick<Order, 'volume' | 'delivered_volume' | 'active_volume'>;

/** The delivered, on-the-way and remaining shares of an ordered volume. */
export function VolumeProgress({
  volumes: { volume, delivered_volume, active_volume },
}: {
  volumes: Volumes;
}): ReactNode {
  const { t } = useTranslation();
  const { formatVolume } = useFormatter();
  return (
    <ProgressBar
      label={t('format.volumeProgress', { delivered: formatVolume(delivered_volume), ordered: formatVolume(volume) })}
      segments={[
        { size: Number(delivered_volume), color: colors.success },
        { size: Number(active_volume), color: colors.info },
        { size: Decimal.sub(volume, delivered_volume).minus(active_volume).toNumber(), color: colors.strongBorder },
      ]}
    />
  );
}
