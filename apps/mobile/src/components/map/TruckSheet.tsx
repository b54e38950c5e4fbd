import type { FleetLoad } from '@pourpace/shared/schemas/fleet';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/use-formatter';
import { useLiveTruck, type LiveTruck } from '../../hooks/use-live-positions';
import { useNow } from '../../hooks/use-now';
import { formatNumber, joinDetails, NO_VALUE } from '../../i18n/formatter';
import { colors, spacing } from '../../theme/theme';
import { ChatButton } from '../messages/ChatButton';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Figure } from '../ui/Figure';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { describeSignal, getArrival } from './describe-truck';
import { DockedSheet } from './DockedSheet';
import { TripProgress } from './TripProgress';

interface TruckProps {
  load: FleetLoad;
  truck: LiveTruck;
}

function SignalText({ truck }: { truck: LiveTruck }): ReactNode {
  const { t } = useTranslation();
  const now = useNow(1000);
  if (truck.signal === 'live' && truck.position) {
    const seconds = Math.max(0, Math.round((Date.parse(now) - Date.parse(truck.position.at)) / 1000));
    return t('tracking.updatedSecondsAgo', { seconds });
  }
  return (
    <AppText variant="captionStrong" color={colors.warning}>
      {describeSignal(truck)}
    </AppText>
  );
}

function TruckHeading({ load, truck, onClose }: TruckProps & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const schedule = { seq: load.seq, lastSeq: load.last_seq, time: formatTime(load.scheduled_at) };
  return (
    <Column>
      <Row>
        <AppText role="heading" variant="title" numberOfLines={1} style={{ flex: 1 }}>
          {load.truck_plate}
        </AppText>
        <Badge label={load.status_name} color={load.status_color} />
        <IconButton
          icon="close"
          label={t('common.close')}
          color={colors.secondaryText}
          onPress={onClose}
          style={{ marginVertical: -spacing.sm, marginLeft: -spacing.sm, marginRight: -spacing.md }}
        />
      </Row>
      <AppText variant="caption" color={colors.secondaryText} numberOfLines={1}>
        {joinDetails(t('tracking.loadSchedule', schedule), load.site.name)}
      </AppText>
      <AppText variant="caption" color={colors.secondaryText} numberOfLines={1}>
        <SignalText truck={truck} /> · {load.driver_name}
      </AppText>
    </Column>
  );
}

function TripFigures({ load, truck }: TruckProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime, formatVolume } = useFormatter();
  const arrival = getArrival(load, truck);
  const speedKmh = truck.signal === 'live' ? truck.position?.speed_kmh : null;
  return (
    <Row align="flex-start">
      <Figure
        label={t(`tracking.arrivals.${arrival.kind}`)}
        value={formatTime(arrival.at)}
        color={arrival.kind === 'stale_estimate' ? colors.warning : colors.text}
      />
      <Figure
        label={t('tracking.speed')}
        value={typeof speedKmh === 'number' ? t('tracking.speedKmh', { speed: formatNumber(speedKmh) }) : NO_VALUE}
      />
      <Figure label={t('tracking.volume')} value={formatVolume(load.volume)} />
    </Row>
  );
}

export function TruckSheet({ load, onClose }: { load: FleetLoad; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const truck = useLiveTruck(load);
  return (
    <DockedSheet onClose={onClose}>
      <TruckHeading load={load} truck={truck} onClose={onClose} />
      <TripProgress load={load} />
      <TripFigures load={load} truck={truck} />
      <Row>
        <ChatButton orderId={load.order_id} />
        <Button
          fill
          label={t('tracking.openLoad')}
          onPress={() => navigation.navigate('LoadDetail', { loadId: load.id })}
        />
      </Row>
    </DockedSheet>
  );
}
