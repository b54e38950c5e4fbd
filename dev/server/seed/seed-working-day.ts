import { addMinutes } from '@pourpace/shared/rules/time';
import type { Load } from '@pourpace/shared/schemas/loads';
import type { MixDesign } from '@pourpace/shared/schemas/mix-designs';
import type { Order } from '@pourpace/shared/schemas/orders';
import type { Plant } from '@pourpace/shared/schemas/plants';
import type { Site } from '@pourpace/shared/schemas/sites';
import type { Trip } from '@pourpace/shared/schemas/trips';
import type { Truck } from '@pourpace/shared/schemas/trucks';
import type { User } from '@pourpace/shared/schemas/users';
import { getBody, type ApiClient } from '../../../apps/api/test/support/api-client.ts';
import { DEV_LOGINS } from './dev-logins.ts';
import { fetchItems, signInDevUser, type DevServer } from './dev-server.ts';
import { postPlannedSteps } from './trip-schedule.ts';

interface Pour {
  site: string;
  plant: string;
  mix: string;
  /** The first arrival, in minutes from now. */
  startMinute: number;
  order: { volume: string; pour_rate: string; load_size?: string; purchase_order?: string; notes?: string };
  /** The truck of each load, in order. Further loads stay unassigned; without this list the order stays a draft. */
  plates?: string[];
}

const POURS: Pour[] = [
  {
    site: 'Oak Lane',
    plant: 'North Plant',
    mix: 'C20/25',
    startMinute: -125,
    order: { volume: '14', pour_rate: '16' },
    plates: ['MX-204', 'MX-215'],
  },
  {
    site: 'Mill Bridge',
    plant: 'North Plant',
    mix: 'C40/50',
    startMinute: -12,
    order: { volume: '26', pour_rate: '30', load_size: '10', purchase_order: 'PC-88214' },
    plates: ['MX-207', 'MX-210', 'MX-215'],
  },
  {
    site: 'Harbor Tower',
    plant: 'North Plant',
    mix: 'C30/37',
    startMinute: -28,
    order: { volume: '27', pour_rate: '12', purchase_order: 'HB-3021', notes: 'Level 4 slab, pumped.' },
    plates: ['MX-201', 'MX-212', 'MX-204'],
  },
  {
    site: 'Airport Link Road',
    plant: 'South Plant',
    mix: 'C30/37',
    startMinute: -3,
    order: { volume: '16', pour_rate: '20', purchase_order: 'PC-88230' },
    plates: ['MX-301', 'MX-305'],
  },
  {
    site: 'Elm School',
    plant: 'North Plant',
    mix: 'C25/30',
    startMinute: 150,
    order: { volume: '22.5', pour_rate: '16' },
    plates: ['MX-207', 'MX-204'],
  },
  {
    site: 'Depot Yard',
    plant: 'North Plant',
    mix: 'C25/30',
    startMinute: 1440,
    order: { volume: '19', pour_rate: '24', purchase_order: 'HB-3034' },
    plates: [],
  },
  {
    site: 'Oak Lane',
    plant: 'South Plant',
    mix: 'C20/25',
    startMinute: 2880,
    order: { volume: '6.5', pour_rate: '12' },
  },
];

async function assignAndDriveLoad(server: DevServer, dispatcher: ApiClient, load: Load, plate: string): Promise<void> {
  const truck = (await fetchItems<Truck>(dispatcher, '/trucks')).find((candidate) => candidate.plate === plate);
  const driver = (await fetchItems<User>(dispatcher, '/users')).find(({ id }) => id === truck?.default_driver_id);
  if (!truck || !driver) return;
  const response = await dispatcher.put(`/loads/${load.id}/assignment`, { truck_id: truck.id, driver_id: driver.id });
  // The load stays unassigned if the developer has given the truck other work.
  if (!response.ok) return;
  const trip = await getBody<Trip>(dispatcher.get(`/loads/${load.id}`));
  await postPlannedSteps(await signInDevUser(server, driver.email), trip, server.clock.getNow());
}

async function seedPour(server: DevServer, dispatcher: ApiClient, pour: Pour): Promise<void> {
  const site = (await fetchItems<Site>(dispatcher, `/sites?search=${pour.site}`)).find(({ active }) => active);
  const plant = (await fetchItems<Plant>(dispatcher, '/plants')).find(
    ({ name, active }) => active && name === pour.plant,
  );
  const mix = (await fetchItems<MixDesign>(dispatcher, '/mix-designs')).find(
    ({ code, active }) => active && code === pour.mix,
  );
  // The developer may have renamed or deactivated these records.
  if (!site || !plant || !mix) return;

  const requested_at = addMinutes(`${server.clock.getNow().slice(0, 16)}Z`, pour.startMinute);
  const input = {
    ...pour.order,
    customer_id: site.customer_id,
    site_id: site.id,
    plant_id: plant.id,
    mix_id: mix.id,
    requested_at,
  };
  server.clock.setNow(addMinutes(server.clock.getNow(), -240));
  const order = await getBody<Order>(dispatcher.post('/orders', input));
  if (pour.plates) await getBody(dispatcher.post(`/orders/${order.id}/confirm`));
  server.clock.setNow(null);

  for (const [index, load] of (await fetchItems<Load>(dispatcher, `/orders/${order.id}/loads`)).entries()) {
    const plate = pour.plates?.[index];
    if (plate) await assignAndDriveLoad(server, dispatcher, load, plate);
  }
}

/** Orders around the current time: finished, running, still to assign, and a draft. */
export async function seedWorkingDay(server: DevServer): Promise<void> {
  const dispatcher = await signInDevUser(server, DEV_LOGINS.dispatcher.email);
  for (const pour of POURS) await seedPour(server, dispatcher, pour);
}
