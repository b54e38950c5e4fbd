import { isLoadFinished } from '@pourpace/shared/rules/order-state';
import type { FleetLoad } from '@pourpace/shared/schemas/fleet';
import type { Load } from '@pourpace/shared/schemas/loads';
import type { Order } from '@pourpace/shared/schemas/orders';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { CustomerLoadRow } from './CustomerLoadRow';

const COLLAPSED_LOAD_COUNT = 8;

/** `COLLAPSED_LOAD_COUNT` consecutive loads, starting just before the first unfinished one where possible. */
function selectCurrentLoads(loads: Load[]): Load[] {
  const firstUnfinishedIndex = loads.findIndex(({ state }) => !isLoadFinished(state));
  const startIndex = Math.max(0, Math.min(firstUnfinishedIndex - 1, loads.length - COLLAPSED_LOAD_COUNT));
  return loads.slice(startIndex, startIndex + COLLAPSED_LOAD_COUNT);
}

interface CustomerLoadsProps {
  order: Order;
  loads: Load[];
  fleet: FleetLoad[];
}

/** An order's loads. A large pour shows only the current ones until the customer asks for all. */
export function CustomerLoads({ order, loads, fleet }: CustomerLoadsProps): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleLoads = isExpanded ? loads : selectCurrentLoads(loads);
  return (
    <>
      {visibleLoads.map((load) => (
        <CustomerLoadRow
          key={load.id}
          load={load}
          fleetLoad={fleet.find(({ id }) => id === load.id)}
          requestedAt={order.requested_at ?? order.created_at}
        />
      ))}
      {visibleLoads.length < loads.length && (
        <Button
          variant="text"
          label={t('customerOrders.showAllLoads', { count: loads.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
