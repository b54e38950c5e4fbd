import { countLoads, getPourMinutes, MAX_LOADS_PER_ORDER, splitOrderVolume } from '@pourpace/shared/rules/load-split';
import { orderInputSchema } from '@pourpace/shared/schemas/orders';
import { Decimal } from 'decimal.js';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { formatDuration } from '../../i18n/formatter';
import { Notice } from '../ui/Notice';

const MAX_LISTED_LOAD_COUNT = 5;

const splitValuesSchema = orderInputSchema.pick({ volume: true, load_size: true, pour_rate: true }).required();

/** "8, 8, 3" or, for many loads, "12 × 8, 3". */
function describeVolumes(volumes: Decimal[], loadSize: Decimal): string {
  if (volumes.length <= MAX_LISTED_LOAD_COUNT) return volumes.join(', ');
  const loadCount = volumes.filter((volume) => volume.equals(loadSize)).length;
  const fullLoads = t('orders.editor.equalLoads', { loadCount, volume: loadSize.toString() });
  return [fullLoads, ...volumes.slice(loadCount)].join(', ');
}

/** The loads that confirming creates. It shows nothing until all of `values` are valid. */
export function SplitPreview({ values }: { values: Record<'volume' | 'load_size' | 'pour_rate', unknown> }): ReactNode {
  const { data } = splitValuesSchema.safeParse(values);
  if (!data) return null;
  if (countLoads(data.volume, data.load_size) > MAX_LOADS_PER_ORDER) {
    return <Notice tone="warning" title={t('orders.errorReasons.too_many_loads')} />;
  }

  const loadSize = new Decimal(data.load_size);
  const volumes = splitOrderVolume(new Decimal(data.volume), loadSize);
  const interval = formatDuration(getPourMinutes(loadSize, data.pour_rate));
  const duration = formatDuration(getPourMinutes(data.volume, data.pour_rate));
  return (
    <Notice
      tone="info"
      icon="cube-outline"
      title={t('orders.editor.split', { count: volumes.length, volumes: describeVolumes(volumes, loadSize), interval })}
      message={t('orders.editor.pourDuration', { duration })}
    />
  );
}
