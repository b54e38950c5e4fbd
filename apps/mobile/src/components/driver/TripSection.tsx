import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/use-formatter';
import { joinDetails } from '../../i18n/formatter';
import type { DriverTrip } from '../../offline/trip-projection';
import { colors } from '../../theme/theme';
import { getLoadAppearance, LoadBadge } from '../loads/LoadBadge';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { SectionTitle } from '../ui/SectionTitle';

function TripRow({ trip }: { trip: DriverTrip }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime, formatDay, formatVolume } = useFormatter();
  const { icon, color } = getLoadAppearance(trip);

  const renderBadge = (): ReactNode => {
    if (trip.steps.some((step) => step.isWaiting)) return <Badge label={t('driver.waiting')} color={colors.info} />;
    if (trip.state !== 'assigned') return <LoadBadge load={trip} />;
    return trip.order.on_hold ? <Badge label={t('orderStates.on_hold')} color={colors.warning} /> : undefined;
  };
  return (
    <ListRow
      icon={icon}
      iconColor={color}
      title={joinDetails(formatTime(trip.scheduled_at), trip.site_name)}
      subtitle={joinDetails(formatDay(trip.scheduled_at), formatVolume(trip.volume), trip.mix.code)}
      trailing={renderBadge()}
      onPress={() => navigation.navigate('DriverLoad', { loadId: trip.id })}
    />
  );
}

/** A titled list of trips, hidden while it is empty. */
export function TripSection({ title, trips }: { title: string; trips: DriverTrip[] }): ReactNode {
  if (trips.length === 0) return null;
  return (
    <>
      <SectionTitle title={title} />
      {trips.map((trip) => (
        <TripRow key={trip.id} trip={trip} />
      ))}
    </>
  );
}
