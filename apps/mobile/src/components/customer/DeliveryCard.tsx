import { isLoadFinished } from '@pourpace/shared/rules/order-state';
import { getMinutesBetween } from '@pourpace/shared/rules/time';
import type { FleetLoad } from '@pourpace/shared/schemas/fleet';
import type { Load } from '@pourpace/shared/schemas/loads';
import type { Order } from '@pourpace/shared/schemas/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/use-formatter';
import { useLivePositions, useLiveTruck } from '../../hooks/use-live-positions';
import { formatDuration, joinDetails } from '../../i18n/formatter';
import { colors } from '../../theme/theme';
import { describeSignal, getArrival } from '../map/describe-truck';
import { OrderBadge } from '../orders/OrderBadge';
import { VolumeFigures } from '../orders/VolumeFigures';
import { VolumeProgress } from '../orders/VolumeProgress';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { HeroCard } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { findNextTruck } from './next-truck';

interface HeadlineProps {
  title: string;
  badge: ReactNode;
  value?: string;
  detail?: string;
}

function Headline({ title, badge, value, detail }: HeadlineProps): ReactNode {
  return (
    <Column gap="xs">
      <Row justify="space-between">
        <AppText variant="overline" color={colors.secondaryText}>
          {title}
        </AppText>
        {badge}
      </Row>
      {value ? (
        <Row align="baseline" style={{ flexWrap: 'wrap', rowGap: 0 }}>
          <AppText variant="display" color={colors.accent}>
            {value}
          </AppText>
          <AppText variant="caption" color={colors.secondaryText}>
            {detail}
          </AppText>
        </Row>
      ) : null}
    </Column>
  );
}

/** A live estimate is a countdown. Any other time is shown as a time of day, with a label that says what it is. */
function NextTruckHeadline({ load }: { load: FleetLoad }): ReactNode {
  const { t } = useTranslation();
  const { formatTime, formatVolume } = useFormatter();
  const truck = useLiveTruck(load);
  const { kind, at } = getArrival(load, truck);
  const minutesLeft = useLivePositions(({ now }) => Math.round(getMinutesBetween(now, at)));
  const countdown = minutesLeft > 0 ? formatDuration(minutesLeft) : t('customerOrders.arrivingNow');
  return (
    <Headline
      title={t('customerOrders.nextTruck')}
      badge={<Badge label={describeSignal(truck)} color={truck.signal === 'live' ? colors.success : colors.warning} />}
      value={kind === 'estimate' ? countdown : formatTime(at)}
      detail={joinDetails(t(`customerOrders.arrivals.${kind}`, { time: formatTime(at) }), formatVolume(load.volume))}
    />
  );
}

/** For an order that has no truck between the plant and the site. */
function ScheduleHeadline({ order, loads }: { order: Order; loads: Load[] }): ReactNode {
  const { t } = useTranslation();
  const { formatTime, formatDay, formatDateTime, formatVolume } = useFormatter();
  const badge = <OrderBadge order={order} />;
  const openLoads = loads.filter(({ state }) => !isLoadFinished(state));
  const [nextLoad] = openLoads
    .filter((load) => !load.site_arrived_at && !load.pour_started_at)
    .sort((a, b) => Date.parse(a.scheduled_at) - Date.parse(b.scheduled_at));

  if (openLoads.length === 0)
    return <Headline title={formatDateTime(order.requested_at ?? order.created_at)} badge={badge} />;
  if (!nextLoad)
    return <Headline title={t('customerOrders.lastTruck')} badge={badge} value={t('customerOrders.onSite')} />;
  const title = t(order.state === 'confirmed' ? 'customerOrders.firstTruck' : 'customerOrders.nextTruck');
  if (order.on_hold && nextLoad.state !== 'active') {
    return (
      <Headline
        title={title}
        badge={badge}
        value={t('customerOrders.paused')}
        detail={t('customerOrders.pausedHint')}
      />
    );
  }
  return (
    <Headline
      title={title}
      badge={badge}
      value={formatTime(nextLoad.scheduled_at)}
      detail={joinDetails(formatDay(nextLoad.scheduled_at), formatVolume(nextLoad.volume))}
    />
  );
}

interface DeliveryCardProps {
  order: Order;
  loads: Load[];
  fleet: FleetLoad[];
}

export function DeliveryCard({ order, loads, fleet }: DeliveryCardProps): ReactNode {
  const nextTruck = findNextTruck(fleet);
  return (
    <HeroCard>
      {nextTruck ? <NextTruckHeadline load={nextTruck} /> : <ScheduleHeadline order={order} loads={loads} />}
      <VolumeProgress volumes={order} />
      <VolumeFigures order={order} />
    </HeroCard>
  );
}
