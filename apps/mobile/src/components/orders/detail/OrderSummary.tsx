import { isLoadFinished } from '@pourpace/shared/rules/order-state';
import { getLocalDate } from '@pourpace/shared/rules/time';
import type { Load } from '@pourpace/shared/schemas/loads';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../hooks/use-formatter';
import type { OrderWithLoads } from '../../../hooks/use-orders';
import { usePermission } from '../../../hooks/use-session';
import { colors } from '../../../theme/theme';
import { ChatButton } from '../../messages/ChatButton';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { HeroCard } from '../../ui/Card';
import { Column, Row } from '../../ui/Layout';
import { OrderBadge } from '../OrderBadge';
import { VolumeFigures } from '../VolumeFigures';
import { VolumeProgress } from '../VolumeProgress';

/** Opens the order's thread, and the board at the time and plant of `load`. */
function OrderShortcuts({ load }: { load: Load }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canReadMessages = usePermission('messages:read');
  const date = getLocalDate(load.scheduled_at, useFormatter().timezone);
  return (
    <Row>
      {canReadMessages && <ChatButton orderId={load.order_id} />}
      <Button
        fill
        variant="secondary"
        icon="calendar"
        label={t('menu.Board')}
        onPress={() => navigation.navigate('Board', { date, plantId: load.plant_id, focusTime: load.scheduled_at })}
      />
    </Row>
  );
}

export function OrderSummary({ order, loads }: OrderWithLoads): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const currentLoad = loads.find((load) => !isLoadFinished(load.state)) ?? loads[0];
  return (
    <HeroCard>
      <Row justify="space-between">
        <AppText variant="overline" color={colors.secondaryText}>
          {order.requested_at ? formatDateTime(order.requested_at) : t('orders.noDate')}
        </AppText>
        <OrderBadge order={order} />
      </Row>
      <Column>
        <AppText variant="headline">{order.site_name}</AppText>
        {order.site_address !== '' && (
          <AppText variant="caption" color={colors.secondaryText}>
            {order.site_address}
          </AppText>
        )}
      </Column>
      <VolumeProgress volumes={order} />
      <VolumeFigures order={order} />
      {currentLoad && <OrderShortcuts load={currentLoad} />}
    </HeroCard>
  );
}
