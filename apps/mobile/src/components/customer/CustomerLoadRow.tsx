import { hasTripStarted } from '@pourpace/shared/rules/order-state';
import type { FleetLoad } from '@pourpace/shared/schemas/fleet';
import type { Load } from '@pourpace/shared/schemas/loads';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/use-formatter';
import { joinDetails } from '../../i18n/formatter';
import { getLoadAppearance, LoadBadge } from '../loads/LoadBadge';
import { ArrivalLine, TripProgress } from '../map/TripProgress';
import { formatTimeNear } from '../orders/format-time-near';
import { Column } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';

/** Latest step first. */
const STEP_TIME_FIELDS = ['finished_at', 'pour_started_at', 'departed_at', 'loading_started_at', 'started_at'] as const;

interface CustomerLoadRowProps {
  load: Load;
  /** The same load in the fleet, while it is active. */
  fleetLoad: FleetLoad | undefined;
  /** A time on another day than this one is shown with its date. */
  requestedAt: string;
}

export function CustomerLoadRow({ load, fleetLoad, requestedAt }: CustomerLoadRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { icon, color } = getLoadAppearance(load);
  const timeField = STEP_TIME_FIELDS.find((field) => load[field]) ?? 'scheduled_at';
  const time = formatTimeNear(load[timeField] ?? load.scheduled_at, requestedAt, formatter);
  const timeText = t(`customerOrders.loadTimes.${timeField}`, { time });
  const hasTicket = hasTripStarted(load.state);
  const outcomeText = load.rejection_reason ?? t('customerOrders.ticket', { number: load.ticket_no ?? '' });
  return (
    <ListRow
      icon={icon}
      iconColor={color}
      title={joinDetails(t('customerOrders.load', { seq: load.seq }), formatter.formatVolume(load.volume))}
      subtitle={hasTicket ? `${timeText}\n${outcomeText}` : timeText}
      trailing={<LoadBadge load={load} />}
      onPress={hasTicket ? () => navigation.navigate('Ticket', { loadId: load.id }) : undefined}
    >
      {fleetLoad && (
        <Column gap="sm">
          <TripProgress load={fleetLoad} />
          <ArrivalLine load={fleetLoad} prefix={fleetLoad.truck_plate} />
        </Column>
      )}
    </ListRow>
  );
}
