import { isLoadFinished } from '@pourpace/shared/rules/order-state';
import type { Order } from '@pourpace/shared/schemas/orders';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDriverTrips } from '../../hooks/use-driver-trips';
import { useFormatter } from '../../hooks/use-formatter';
import { useOrders } from '../../hooks/use-orders';
import { useProfile } from '../../hooks/use-session';
import { joinDetails } from '../../i18n/formatter';
import { ListRow } from '../ui/ListRow';
import { QueryList, type ListQueryState } from '../ui/QueryList';
import { Sheet } from '../ui/Sheet';

type OrderChoice = Pick<Order, 'id' | 'number' | 'site_name' | 'requested_at'>;

interface ChoiceProps {
  onSelect(orderId: string): void;
}

function OrderChoices({ query, onSelect }: ChoiceProps & { query: ListQueryState<OrderChoice> }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  return (
    <QueryList
      query={query}
      renderItem={({ id, number, site_name, requested_at }) => (
        <ListRow
          icon="receipt"
          title={site_name}
          subtitle={joinDetails(t('messages.order', { number }), requested_at && formatDateTime(requested_at))}
          onPress={() => onSelect(id)}
        />
      )}
      empty={{ icon: 'receipt-outline', title: t('messages.noOpenOrders'), message: t('messages.noOpenOrdersHint') }}
    />
  );
}

function DriverOrderChoices({ onSelect }: ChoiceProps): ReactNode {
  const tripsQuery = useDriverTrips();
  const orders = tripsQuery.data
    ?.filter((trip) => !isLoadFinished(trip.state))
    .map((trip) => ({
      id: trip.order_id,
      number: trip.order_number,
      site_name: trip.site_name,
      requested_at: trip.scheduled_at,
    }))
    .filter((order, index, allOrders) => allOrders.findIndex(({ id }) => id === order.id) === index);
  return <OrderChoices query={{ ...tripsQuery, data: orders }} onSelect={onSelect} />;
}

function OpenOrderChoices({ onSelect }: ChoiceProps): ReactNode {
  return <OrderChoices query={useOrders({ state: ['confirmed', 'in_progress'], sort: 'asc' })} onSelect={onSelect} />;
}

/** Picks the order whose thread to open. */
export function NewThreadSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useProfile();
  const openThread = (orderId: string): void => {
    onClose();
    navigation.navigate('Thread', { orderId });
  };
  return (
    <Sheet fullHeight title={t('messages.chooseOrder')} onClose={onClose}>
      {role === 'driver' ? <DriverOrderChoices onSelect={openThread} /> : <OpenOrderChoices onSelect={openThread} />}
    </Sheet>
  );
}
