import { findDefaultLoadSize } from '@pourpace/shared/rules/load-size';
import type { MixDesign } from '@pourpace/shared/schemas/mix-designs';
import type { Order } from '@pourpace/shared/schemas/orders';
import type { Plant } from '@pourpace/shared/schemas/plants';
import type { Site } from '@pourpace/shared/schemas/sites';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchCustomers } from '../services/customers.service';
import { fetchMixDesigns } from '../services/mix-designs.service';
import { fetchOrders } from '../services/orders.service';
import { fetchPlants } from '../services/plants.service';
import { fetchSites } from '../services/sites.service';
import { fetchTrucks } from '../services/trucks.service';
import { useApi } from './use-session';

/** What the order editor needs before it opens. `plants` and `mixes` include the deactivated ones. */
export interface OrderOptions {
  plants: Plant[];
  mixes: MixDesign[];
  defaultLoadSize: string | null;
  hasActiveCustomer: boolean;
}

export function useOrderOptions(): UseQueryResult<OrderOptions> {
  const api = useApi();
  return useQuery({
    queryKey: ['order-options'],
    async queryFn() {
      const [plants, mixes, trucks, customers] = await Promise.all([
        fetchPlants(api),
        fetchMixDesigns(api),
        fetchTrucks(api),
        fetchCustomers(api, { active: true, limit: 1 }),
      ]);
      const hasActiveCustomer = customers.items.length > 0;
      return { plants, mixes, defaultLoadSize: findDefaultLoadSize(trucks), hasActiveCustomer };
    },
  });
}

/** The customer's active site, if it has exactly one. */
export function useOnlySite(customerId: string): UseQueryResult<Site | undefined> {
  const api = useApi();
  return useQuery({
    queryKey: ['order-options', 'only-site', customerId],
    queryFn: customerId ? () => fetchSites(api, { customer_id: customerId, active: true, limit: 1 }) : skipToken,
    select: ({ items, next_cursor }) => (next_cursor ? undefined : items[0]),
  });
}

export function useLatestSiteOrder(siteId: string): UseQueryResult<Order | undefined> {
  const api = useApi();
  return useQuery({
    queryKey: ['order-options', 'latest-order', siteId],
    queryFn: siteId ? () => fetchOrders(api, { site_id: siteId, limit: 1 }) : skipToken,
    select: ({ items }) => items[0],
  });
}
