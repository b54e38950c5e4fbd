import type { SampleSummary } from '@pourpace/shared/schemas/samples';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { QueuedSample } from '../../hooks/use-sample-entry';
import { joinDetails } from '../../i18n/formatter';
import { colors } from '../../theme/theme';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';

interface SampleRowProps {
  sample: SampleSummary | QueuedSample;
}

function SampleBadge({ sample }: SampleRowProps): ReactNode {
  const { t } = useTranslation();
  if ('planned_specimens' in sample) return <Badge label={t('quality.samples.queued')} color={colors.warning} />;
  if (sample.load_rejected) return <Badge label={t('loadStates.rejected')} color={colors.danger} />;
  if (sample.untested_count === 0) return <Badge label={t('quality.samples.complete')} />;
  return <Badge label={t('quality.samples.untestedCount', { count: sample.untested_count })} color={colors.info} />;
}

export function SampleRow({ sample }: SampleRowProps): ReactNode {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="flask"
      iconColor={colors.teal}
      title={sample.label}
      subtitle={joinDetails(sample.mix_code, sample.site_name)}
      trailing={<SampleBadge sample={sample} />}
      onPress={() => navigation.navigate('SampleDetail', { sampleId: sample.id })}
    />
  );
}
