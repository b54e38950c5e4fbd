import type { Sample } from '@pourpace/shared/schemas/samples';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/use-formatter';
import type { QueuedSample } from '../../hooks/use-sample-entry';
import { joinDetails } from '../../i18n/formatter';
import { colors } from '../../theme/theme';
import { AppText } from '../ui/AppText';
import { HeroCard } from '../ui/Card';
import { Figure } from '../ui/Figure';
import { Column, Row } from '../ui/Layout';

/** Where and when the sample was taken, and its fresh properties. */
export function SampleCard({ sample }: { sample: Sample | QueuedSample }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  return (
    <HeroCard>
      <Column>
        <AppText variant="overline" color={colors.secondaryText} numberOfLines={2}>
          {sample.site_name}
        </AppText>
        <AppText variant="headline">{sample.label}</AppText>
        <AppText variant="caption" color={colors.secondaryText}>
          {joinDetails(formatDateTime(sample.taken_at), 'taken_by_name' in sample && sample.taken_by_name)}
        </AppText>
      </Column>
      <Row align="flex-start">
        <Figure
          label={t('quality.samples.slump')}
          value={t('quality.samples.slumpValue', { value: sample.slump_mm })}
        />
        <Figure label={t('quality.samples.air')} value={t('quality.samples.airValue', { value: sample.air_pct })} />
        <Figure
          label={t('quality.samples.temperatureShort')}
          value={t('quality.samples.temperatureValue', { value: sample.temp_c })}
        />
      </Row>
      <AppText variant="caption" color={colors.secondaryText}>
        {t('quality.samples.targetSlump', { mix: sample.mix_code, value: sample.target_slump_mm })}
      </AppText>
    </HeroCard>
  );
}
