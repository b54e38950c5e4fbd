import { describe, expect, it } from 'vitest';
import { createTruck } from './support/company-fixture.ts';
import { startServerForFile } from './support/file-server.ts';
import { fetchNotifications } from './support/message-builders.ts';
import { createAssignedLoad, getTomorrowAt, putAssignment } from './support/order-builders.ts';
import {
  createPour,
  fetchOrder,
  fetchOrderLoads,
  fetchSchedule,
  patchOrder,
  postPourChange,
} from './support/pour-builders.ts';
import { connectSocket } from './support/sockets.ts';

const server = await startServerForFile();

/** One assigned load at 09:00, whose truck and driver have another order's load at 11:00. */
async function createPourBeforeOtherLoad() {
  const pour = await createPour(server, { volume: '8' });
  await putAssignment(pour, pour.loads[0]);
  return { ...pour, otherLoad: await createAssignedLoad(pour, { requested_at: getTomorrowAt('11:00') }) };
}

describe('assignments', () => {
  it('unassigns a load that would overlap another load of its truck, and names that load', async () => {
    const pour = await createPourBeforeOtherLoad();

    const response = await postPourChange(pour, { type: 'move', minutes: 1 });

    expect(response.body.changed_loads[0].unassignment).toMatchObject({
      code: 'truck_conflict',
      booking: { load_id: pour.otherLoad.id, truck_plate: 'MX-204' },
    });
    expect(await fetchOrderLoads(pour)).toMatchObject([{ state: 'planned', truck_id: null, driver_id: null }]);
  });

  it('unassigns a load whose driver is in another truck at the new time', async () => {
    const pour = await createPour(server, { volume: '8' });
    await putAssignment(pour, pour.loads[0]);
    const truck = await createTruck(pour.admin);
    await createAssignedLoad({ ...pour, truck }, { requested_at: getTomorrowAt('11:00') });

    const response = await postPourChange(pour, { type: 'move', minutes: 30 });

    expect(response.body.changed_loads[0].unassignment.code).toBe('driver_conflict');
  });

  it('unassigns a load that no longer fits its truck', async () => {
    const pour = await createPour(server);
    await putAssignment(pour, pour.loads[0]);

    const response = await postPourChange(pour, { type: 'edit', values: { load_size: '10' } });

    expect(response.body.changed_loads[0].unassignment).toMatchObject({
      code: 'capacity_exceeded',
      truck: { plate: 'MX-204', capacity: '8.00' },
    });
  });

  it('keeps the truck of two consecutive loads that move together', async () => {
    const pour = await createPour(server, { volume: '16', pour_rate: '4' });
    await Promise.all(pour.loads.map((load) => putAssignment(pour, load)));

    await postPourChange(pour, { type: 'move', minutes: 60 });

    expect(await fetchSchedule(pour)).toEqual(['10:00 8.00 assigned', '12:00 8.00 assigned']);
  });

  it('leaves the truck with the earlier of two loads that come to overlap', async () => {
    const pour = await createPour(server, { volume: '16', pour_rate: '4' });
    await Promise.all(pour.loads.map((load) => putAssignment(pour, load)));

    await patchOrder(pour, { conflict_window_minutes: 121 });

    expect(await fetchSchedule(pour)).toEqual(['09:00 8.00 assigned', '11:00 8.00 planned']);
  });

  it('gives the truck to only one of two orders that move into one window concurrently', async () => {
    const pour = await createPourBeforeOtherLoad();
    const otherPour = { ...pour, order: { id: pour.otherLoad.order_id } };

    await Promise.all([
      postPourChange(pour, { type: 'move', minutes: 360 }),
      postPourChange(otherPour, { type: 'move', minutes: 240 }),
    ]);

    const schedule = [...(await fetchSchedule(pour)), ...(await fetchSchedule(otherPour))];
    expect(schedule.sort()).toEqual(['15:00 8.00 assigned', '15:00 8.00 planned']);
  });
});

describe('a dry run', () => {
  const change = { type: 'edit', values: { volume: '12', requested_at: getTomorrowAt('10:00') } };

  it('reports the effects that the change then has', async () => {
    const pour = await createPourBeforeOtherLoad();
    const preview = await postPourChange(pour, change).query({ dry_run: true }).expect(200);

    const response = await postPourChange(pour, change);

    expect(response.body).toEqual({ ...preview.body, order: expect.objectContaining({ volume: '12.00' }) });
  });

  it('changes neither the order nor its loads', async () => {
    const pour = await createPourBeforeOtherLoad();

    await postPourChange(pour, change).query({ dry_run: true });

    expect(await fetchOrder(pour)).toEqual(pour.order);
    expect(await fetchSchedule(pour)).toEqual(['09:00 8.00 assigned']);
  });

  it('sends the customer no event or notification', async () => {
    const pour = await createPour(server);
    const socket = await connectSocket(pour.customerUser);

    await postPourChange(pour, change).query({ dry_run: true });

    expect(await socket.flushEvents(server)).toEqual([]);
  });
});

describe('notifications', () => {
  it("tell the customer the new time in the company's time zone", async () => {
    server.clock.setNow('2025-03-01T06:00:00Z');
    const pour = await createPour(server, { requested_at: '2025-03-01T09:00:00Z' });
    await pour.admin.patch('/company', { timezone: 'Europe/Istanbul' });

    await postPourChange(pour, { type: 'move', minutes: 30 });

    expect(await fetchNotifications(pour.customerUser, 'order_changed')).toMatchObject([
      {
        title: 'Delivery time changed',
        body: 'Order 2025-0001, 19.00 m³ for Harbor Tower. The next load is due Sat 1 Mar at 12:30.',
      },
    ]);
  });

  it('tell the customer about a new volume', async () => {
    const pour = await createPour(server);

    await patchOrder(pour, { volume: '24' });

    expect(await fetchNotifications(pour.customerUser, 'order_changed')).toMatchObject([
      { title: 'Order changed', body: expect.stringContaining('24.00 m³') },
    ]);
  });

  it('tell the customer nothing about new internal notes', async () => {
    const pour = await createPour(server);

    await patchOrder(pour, { notes: 'Pays late' });

    expect(await fetchNotifications(pour.customerUser, 'order_changed')).toEqual([]);
  });

  it('tell the customer about a cancellation', async () => {
    const pour = await createPour(server);

    await pour.dispatcher.post(`/orders/${pour.order.id}/cancel`);

    expect(await fetchNotifications(pour.customerUser, 'order_changed')).toMatchObject([{ title: 'Order cancelled' }]);
  });

  it('tell a driver about a new site', async () => {
    const pour = await createPour(server);
    await putAssignment(pour, pour.loads[0]);
    const { body: site } = await pour.dispatcher.post('/sites', { ...pour.site, id: undefined, name: 'Depot Yard' });

    await patchOrder(pour, { site_id: site.id });

    expect(await fetchNotifications(pour.driver, 'order_changed')).toMatchObject([
      { body: expect.stringContaining('Depot Yard') },
    ]);
  });

  it('tell a driver with two loads once about a hold', async () => {
    const pour = await createPour(server, { volume: '16', pour_rate: '4' });
    await Promise.all(pour.loads.map((load) => putAssignment(pour, load)));

    await postPourChange(pour, { type: 'hold' });

    expect(await fetchNotifications(pour.driver, 'order_changed')).toMatchObject([{ title: 'Pour on hold' }]);
  });

  it('tell a driver the time of their own load on resuming', async () => {
    const pour = await createPour(server);
    await postPourChange(pour, { type: 'hold' });
    await putAssignment(pour, pour.loads[1]);

    await postPourChange(pour, { type: 'resume', next_arrival_at: getTomorrowAt('11:00') });

    expect(await fetchNotifications(pour.driver, 'order_changed')).toMatchObject([
      { title: 'Pour resumed', body: expect.stringContaining('at 11:20') },
    ]);
  });
});
