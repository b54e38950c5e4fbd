import type { Order } from '@pourpace/shared/schemas/orders';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/use-formatter';
import { joinDetails } from '../../i18n/formatter';
import { colors } from '../../theme/theme';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { ORDER_STATE_COLORS, ORDER_STATE_ICONS, OrderBadge } from './OrderBadge';
import { VolumeProgress } from './VolumeProgress';

export const OrderRow = memo(function OrderRow({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime, formatVolume } = useFormatter();
  const time = order.requested_at ? formatTime(order.requested_at) : t('orders.noDate');
  return (
    <ListRow
      icon={ORDER_STATE_ICONS[order.state]}
      iconColor={ORDER_STATE_COLORS[order.state]}
      title={order.site_name}
      subtitle={order.customer_name}
      trailing={<OrderBadge order={order} />}
      onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
    >
      {order.state === 'in_progress' && <VolumeProgress volumes={order} />}
      <Row justify="space-between">
        <AppText variant="captionStrong" numberOfLines={1}>
          {joinDetails(time, formatVolume(order.volume), order.mix_code)}
        </AppText>
        <AppText variant="caption" color={colors.secondaryText} style={{ flexShrink: 0 }}>
          {order.number}
        </AppText>
      </Row>
    </ListRow>
  );
});
