import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { getBody } from './support/api-client.ts';
import { createCompanyFixture, createUser } from './support/company-fixture.ts';
import { startBlockingTransaction } from './support/database-faults.ts';
import { startServerForFile } from './support/file-server.ts';
import { addTruckAndDriver } from './support/fleet-builders.ts';
import { postMessage } from './support/message-builders.ts';
import {
  buildOrderInput,
  createAssignedLoad,
  createConfirmedOrder,
  createDraftOrder,
  getTomorrowAt,
  postStep,
  putAssignment,
} from './support/order-builders.ts';
import { postPourChange } from './support/pour-builders.ts';

const server = await startServerForFile();

it("stores a driver's write while one of the users whom it notifies is being deleted", async () => {
  const fixture = await createCompanyFixture(server);
  const load = await createAssignedLoad(fixture);
  const { id } = await createUser(fixture.admin, 'dispatcher');
  const deletion = await startBlockingTransaction(server.database, 'delete from users where id = $1', [id]);

  const status = postMessage(fixture.driver, load.order_id, 'On my way').then((response) => response.status);
  await deletion.waitForBlockedStatements();
  await deletion.commit();

  expect(await status).toBe(201);
});

it('returns the same order to a retry that overlaps the first request', async () => {
  const fixture = await createCompanyFixture(server);
  await createDraftOrder(fixture);
  const input = { ...buildOrderInput(fixture), id: randomUUID() };
  const transaction = await startBlockingTransaction(server.database, 'select from number_sequences for update');

  const orders = Promise.all([1, 2].map(() => getBody(fixture.dispatcher.post('/orders', input))));
  await transaction.waitForBlockedStatements(2);
  await transaction.commit();

  const [firstOrder, secondOrder] = await orders;
  expect(secondOrder).toEqual(firstOrder);
});

it('runs concurrent writes to the same orders, trucks and drivers without a deadlock', async () => {
  const fixture = await createCompanyFixture(server);
  const { admin, dispatcher } = fixture;
  const driverFixtures = [fixture, await addTruckAndDriver(fixture, 'MX-310')];
  const pours = [];
  for (const time of ['03:00', '08:00', '13:00', '18:00']) {
    pours.push(await createConfirmedOrder(fixture, { volume: '16', requested_at: getTomorrowAt(time) }));
  }

  const responses = await Promise.all(
    driverFixtures.flatMap((driverFixture, index) => {
      const orderedPours = index === 0 ? pours : pours.toReversed();
      const assignment = { truck_id: driverFixture.truck.id, driver_id: driverFixture.driver.id };
      const items = orderedPours.map(({ loads }) => ({ ...assignment, load_id: loads[index].id }));
      return orderedPours.flatMap(({ order, loads }) => [
        dispatcher.post('/dispatch/assignments', { items }),
        putAssignment(driverFixture, loads[index]),
        postPourChange({ dispatcher, order }, { type: 'move', minutes: 5 }),
        postStep(driverFixture, loads[index], 'Arrival at plant'),
        postMessage(dispatcher, order.id, 'Use gate B'),
        admin.patch(`/trucks/${driverFixture.truck.id}`, { capacity: '9' }),
        admin.patch(`/users/${driverFixture.driver.id}`, { name: 'Robin Renamed' }),
      ]);
    }),
  );

  expect(responses.filter(({ serverError }) => serverError).map(({ text }) => text)).toEqual([]);
});
