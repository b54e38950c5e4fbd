import type { FleetLoad } from '@pourpace/shared/schemas/fleet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/use-formatter';
import { useLiveTruck } from '../../hooks/use-live-positions';
import { joinDetails } from '../../i18n/formatter';
import { colors } from '../../theme/theme';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Layout';
import { StepProgress } from '../ui/ProgressBar';
import { describeSignal, getArrival } from './describe-truck';

export function TripProgress({ load }: { load: FleetLoad }): ReactNode {
  const { t } = useTranslation();
  const progress = { reachedCount: load.status_position, stepCount: load.status_count };
  return <StepProgress label={t('format.stepProgress', progress)} {...progress} />;
}

/** The arrival time, after an optional `prefix`, and how current the truck's position is. */
export function ArrivalLine({ load, prefix }: { load: FleetLoad; prefix?: string }): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const truck = useLiveTruck(load);
  const { kind, at } = getArrival(load, truck);
  const arrivalText = t('tracking.labelledTime', { label: t(`tracking.arrivals.${kind}`), time: formatTime(at) });
  return (
    <Row justify="space-between" style={{ flexWrap: 'wrap', rowGap: 0 }}>
      <AppText variant="captionStrong">{joinDetails(prefix, arrivalText)}</AppText>
      <AppText variant="caption" color={truck.signal === 'live' ? colors.success : colors.warning}>
        {describeSignal(truck)}
      </AppText>
    </Row>
  );
}
