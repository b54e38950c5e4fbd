import type { FleetLoad } from '@pourpace/shared/schemas/fleet';
import type { Order } from '@pourpace/shared/schemas/orders';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/use-formatter';
import { joinDetails } from '../../i18n/formatter';
import { colors } from '../../theme/theme';
import { ArrivalLine } from '../map/TripProgress';
import { ORDER_STATE_COLORS, ORDER_STATE_ICONS, OrderBadge } from '../orders/OrderBadge';
import { VolumeProgress } from '../orders/VolumeProgress';
import { AppText } from '../ui/AppText';
import { Column } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { findNextTruck } from './next-truck';

/** `fleet` may include the trucks of other orders. */
export function CustomerOrderRow({ order, fleet }: { order: Order; fleet: FleetLoad[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime, formatVolume } = useFormatter();
  const hasStarted = order.state === 'in_progress' || order.state === 'completed';
  const nextTruck = findNextTruck(fleet.filter(({ order_id }) => order_id === order.id));
  const volumes = { delivered: formatVolume(order.delivered_volume), ordered: formatVolume(order.volume) };
  return (
    <ListRow
      icon={ORDER_STATE_ICONS[order.state]}
      iconColor={ORDER_STATE_COLORS[order.state]}
      title={order.site_name}
      subtitle={formatDateTime(order.requested_at ?? order.created_at)}
      trailing={<OrderBadge order={order} />}
      onPress={() => navigation.navigate('CustomerOrder', { orderId: order.id })}
    >
      <Column gap="sm">
        {order.state === 'in_progress' && <VolumeProgress volumes={order} />}
        <AppText variant="caption" color={colors.secondaryText}>
          {joinDetails(hasStarted ? t('format.volumeProgress', volumes) : volumes.ordered, order.mix_code)}
        </AppText>
        {nextTruck && <ArrivalLine load={nextTruck} prefix={t('customerOrders.nextTruck')} />}
      </Column>
    </ListRow>
  );
}
