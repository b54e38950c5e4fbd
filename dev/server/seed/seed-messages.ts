import { randomUUID } from 'node:crypto';
import { addMinutes } from '@pourpace/shared/rules/time';
import type { Order } from '@pourpace/shared/schemas/orders';
import { DEV_LOGINS } from './dev-logins.ts';
import { fetchItems, signInDevUser, type DevServer } from './dev-server.ts';

const { dispatcher, customer, driver } = DEV_LOGINS;

const MESSAGES = [
  {
    site: 'Mill Bridge',
    minutesAgo: 46,
    email: dispatcher.email,
    body: 'Riverside Way is closed from the north. Come in past the retail park.',
  },
  {
    site: 'Harbor Tower',
    minutesAgo: 42,
    email: dispatcher.email,
    body: 'First truck has left the plant. Is the pump ready?',
  },
  {
    site: 'Harbor Tower',
    minutesAgo: 39,
    email: customer.email,
    body: 'Pump is primed. Gate A is blocked, please use gate B.',
  },
  { site: 'Harbor Tower', minutesAgo: 21, email: driver.email, body: 'Gate B, understood.' },
  { site: 'Mill Bridge', minutesAgo: 11, email: 'imran.shah@northgate.test', body: 'At the gate' },
  {
    site: 'Harbor Tower',
    minutesAgo: 4,
    email: customer.email,
    body: 'First load is nearly out. How far is the next?',
  },
];

export async function seedMessages(server: DevServer): Promise<void> {
  const now = server.clock.getNow();
  const orders = await fetchItems<Order>(await signInDevUser(server, dispatcher.email), '/orders?state=in_progress');
  for (const { site, minutesAgo, email, body } of MESSAGES) {
    const order = orders.find(({ site_name }) => site_name === site);
    if (!order) continue;
    const sender = await signInDevUser(server, email);
    server.clock.setNow(addMinutes(now, -minutesAgo));
    await sender.post(`/orders/${order.id}/messages`, { id: randomUUID(), body });
    server.clock.setNow(null);
  }
}
