import { describe, expect, it } from 'vitest';
import { getBody } from './support/api-client.ts';
import { createCustomerFixture } from './support/company-fixture.ts';
import { startServerForFile } from './support/file-server.ts';
import { postMessage } from './support/message-builders.ts';
import { createAssignedLoad, getTomorrowAt, putAssignment } from './support/order-builders.ts';
import {
  createPour,
  fetchOrderLoads,
  fetchSchedule,
  patchOrder,
  startAndRejectLoad,
  startLoad,
} from './support/pour-builders.ts';
import { createQualityFixture, createSample } from './support/quality-builders.ts';

const server = await startServerForFile();

/** Load 1 of 8, 8 and 3 m³ is active. */
async function createRunningPour() {
  const pour = await createPour(server);
  await startLoad(pour, pour.loads[0]);
  return pour;
}

describe('a new volume', () => {
  it('fills the last load before it adds another', async () => {
    const pour = await createRunningPour();

    await patchOrder(pour, { volume: '26' });

    expect((await fetchSchedule(pour)).slice(2)).toEqual(['09:40 8.00 planned', '10:00 2.00 planned']);
  });

  it('cancels the loads that are no longer needed', async () => {
    const pour = await createRunningPour();

    await patchOrder(pour, { volume: '12.5' });

    expect(await fetchSchedule(pour)).toEqual(['09:00 8.00 active', '09:20 4.50 planned', '09:40 3.00 cancelled']);
  });

  it('keeps the time that a dispatcher gave an unaffected load', async () => {
    const pour = await createPour(server);
    await putAssignment(pour, pour.loads[1], { scheduled_at: getTomorrowAt('09:30') });

    await patchOrder(pour, { volume: '21' });

    expect(await fetchSchedule(pour)).toEqual(['09:00 8.00 planned', '09:30 8.00 assigned', '09:40 5.00 planned']);
  });

  it('completes the order when it equals the delivered volume', async () => {
    const pour = await createPour(server);
    await startLoad(pour, pour.loads[0], 'Delivered');

    const response = await patchOrder(pour, { volume: '8' });

    expect(response.body.state).toBe('completed');
  });

  it('is refused below the volume of the active and delivered loads', async () => {
    const response = await patchOrder(await createRunningPour(), { volume: '7.99' });

    expect(response.body.error.details.reason).toBe('volume_below_dispatched');
  });

  it('returns a completed order to in progress', async () => {
    const pour = await createPour(server, { volume: '8' });
    await startLoad(pour, pour.loads[0], 'Delivered');

    const response = await patchOrder(pour, { volume: '9.5' });

    expect(response.body.state).toBe('in_progress');
    expect(await fetchSchedule(pour)).toEqual(['09:00 8.00 delivered', '09:20 1.50 planned']);
  });
});

describe('a new pour rate', () => {
  it('delays the next load when it is slower', async () => {
    const pour = await createRunningPour();

    await patchOrder(pour, { pour_rate: '12' });

    expect(await fetchSchedule(pour)).toEqual(['09:00 8.00 active', '09:40 8.00 planned', '10:20 3.00 planned']);
  });

  it('keeps the time of the next load when it is faster', async () => {
    const pour = await createRunningPour();

    await patchOrder(pour, { pour_rate: '48' });

    expect(await fetchSchedule(pour)).toEqual(['09:00 8.00 active', '09:20 8.00 planned', '09:30 3.00 planned']);
  });

  it('does not replace a rejected load', async () => {
    const pour = await createPour(server);
    await startAndRejectLoad(pour, pour.loads[0]);

    await patchOrder(pour, { pour_rate: '12' });

    expect(await fetchSchedule(pour)).toEqual(['09:00 8.00 rejected', '09:20 8.00 planned', '10:00 3.00 planned']);
  });
});

describe('a new requested time', () => {
  it('moves the loads by the same minutes', async () => {
    const pour = await createPour(server);

    await patchOrder(pour, { requested_at: getTomorrowAt('13:15') });

    expect(await fetchSchedule(pour)).toEqual(['13:15 8.00 planned', '13:35 8.00 planned', '13:55 3.00 planned']);
  });

  it.each([null, '2020-01-01T09:00:00Z'])('is refused when it is %s', async (requested_at) => {
    const response = await patchOrder(await createPour(server), { requested_at });

    expect(response.body.error.details.fields).toMatchObject([{ field: 'requested_at' }]);
  });
});

it('splits only the remaining volume by a new load size', async () => {
  const pour = await createRunningPour();

  await patchOrder(pour, { load_size: '6' });

  expect(await fetchSchedule(pour)).toEqual(['09:00 8.00 active', '09:20 6.00 planned', '09:35 5.00 planned']);
});

it('gives a new plant only to the loads that have not started', async () => {
  const pour = await createRunningPour();
  const plant = await getBody(pour.admin.post('/plants', { name: 'South Plant', lat: 53.41, lng: -2.17 }));

  await patchOrder(pour, { plant_id: plant.id });

  expect((await fetchOrderLoads(pour)).map((load) => load.plant_id)).toEqual([pour.plant.id, plant.id, plant.id]);
});

it('gives a new conflict window only to the loads that have not started', async () => {
  const pour = await createRunningPour();

  await patchOrder(pour, { conflict_window_minutes: 60 });

  const windowEnds = (await fetchOrderLoads(pour)).map((load) => load.window_ends_at);
  expect(windowEnds).toEqual(['11:00', '10:20', '10:40'].map(getTomorrowAt));
});

it('changes no load for new notes', async () => {
  const pour = await createPour(server);

  await patchOrder(pour, { notes: 'Pump arrives at 08:30' }).expect(200);

  expect(await fetchOrderLoads(pour)).toEqual(pour.loads);
});

it('accepts another customer and site before a load starts', async () => {
  const pour = await createPour(server);
  const { customer, site } = await createCustomerFixture(pour.admin, { name: 'Pennine Civils' });

  const response = await patchOrder(pour, { customer_id: customer.id, site_id: site.id });

  expect(response.body.customer_name).toBe('Pennine Civils');
});

it.each(['customer_id', 'site_id', 'mix_id'])('refuses another %s once a load has started', async (field) => {
  const pour = await createRunningPour();
  const { customer, site } = await createCustomerFixture(pour.admin, { name: 'Pennine Civils' });
  const mix = await getBody(pour.admin.post('/mix-designs', { ...pour.mix, id: undefined, code: 'C40/50' }));
  const otherIds = { customer_id: customer.id, site_id: site.id, mix_id: mix.id };

  const response = await patchOrder(pour, { [field]: otherIds[field] });

  expect(response.body.error.details).toMatchObject({ reason: 'order_started', fields: [{ field }] });
});

it('refuses another customer once the thread has a message', async () => {
  const pour = await createPour(server);
  await postMessage(pour.customerUser, pour.order.id, 'The gate code is 4711');
  const { customer, site } = await createCustomerFixture(pour.admin, { name: 'Pennine Civils' });

  const response = await patchOrder(pour, { customer_id: customer.id, site_id: site.id });

  expect(response.body.error.details.reason).toBe('order_has_messages');
});

it('refuses another mix once an assigned load has a sample', async () => {
  const fixture = await createQualityFixture(server);
  const load = await createAssignedLoad(fixture);
  await createSample(fixture, { load_id: load.id });
  const mix = await getBody(fixture.admin.post('/mix-designs', { ...fixture.mix, id: undefined, code: 'C40/50' }));

  const response = await fixture.dispatcher.patch(`/orders/${load.order_id}`, { mix_id: mix.id });

  expect(response.body.error.details.reason).toBe('order_started');
});

it('accepts one of several concurrent edits of one version', async () => {
  const pour = await createPour(server);
  const { version } = pour.order;

  const responses = await Promise.all(['24', '32', '40'].map((volume) => patchOrder(pour, { volume, version })));

  expect(responses.map((response) => response.status).sort()).toEqual([200, 409, 409]);
});
