import { screen } from '@testing-library/react-native';
import { getTomorrowAt } from '../../../api/test/support/order-builders.ts';
import { enterText, openMenuItem, pressButton, selectOption, selectTimestamp } from './actions';
import { launchApp } from './phone';

export async function openOrders(user) {
  const phone = await launchApp(user);
  await openMenuItem('Orders');
  return phone;
}

export async function openOrder(user, order) {
  const phone = await openOrders(user);
  await screen.findByLabelText('Number, customer or site');
  await pressButton(order.number);
  await screen.findByText(`Order ${order.number}`);
  return phone;
}

/** Fills in a new order of 19 m³ for the fixture's customer, tomorrow at 09:00. The other fields keep their defaults. */
export async function enterNewOrder({ dispatcher, customer, site }) {
  const phone = await openOrders(dispatcher);
  await pressButton('New order');
  await selectOption('Customer', customer.name);
  await screen.findByText(site.name);
  await selectTimestamp('Date and time on site', getTomorrowAt('09:00'));
  await enterText('Volume', '19');
  return phone;
}
