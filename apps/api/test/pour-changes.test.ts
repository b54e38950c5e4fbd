import { getMissingVolume } from '@pourpace/shared/rules/order-volume';
import { describe, expect, it } from 'vitest';
import { startServerForFile } from './support/file-server.ts';
import { getTomorrowAt } from './support/order-builders.ts';
import {
  createPour,
  fetchOrder,
  fetchOrderLoads,
  fetchSchedule,
  postPourChange,
  startAndRejectLoad,
  startLoad,
} from './support/pour-builders.ts';

const server = await startServerForFile();

describe('move', () => {
  it('shifts the loads that have not started', async () => {
    const pour = await createPour(server);
    await startLoad(pour, pour.loads[0]);

    await postPourChange(pour, { type: 'move', minutes: 30 });

    expect(await fetchSchedule(pour)).toEqual(['09:00 8.00 active', '09:50 8.00 planned', '10:10 3.00 planned']);
  });

  it('shifts the requested time until a load has started', async () => {
    const response = await postPourChange(await createPour(server), { type: 'move', minutes: -45 });

    expect(response.body.order.requested_at).toBe(getTomorrowAt('08:15'));
  });

  it('keeps the requested time once a load has started', async () => {
    const pour = await createPour(server);
    await startLoad(pour, pour.loads[0]);

    const response = await postPourChange(pour, { type: 'move', minutes: 30 });

    expect(response.body.order.requested_at).toBe(getTomorrowAt('09:00'));
  });

  it('refuses to bring a load forward into the past', async () => {
    server.clock.setNow('2025-03-01T08:30:00Z');
    const pour = await createPour(server, { requested_at: '2025-03-01T09:00:00Z' });

    const response = await postPourChange(pour, { type: 'move', minutes: -30 });

    expect(response.body.error.details.reason).toBe('move_into_past');
  });

  it('applies once when two dispatchers send it for one version', async () => {
    const pour = await createPour(server, { volume: '8' });
    const change = { type: 'move', minutes: 30, version: pour.order.version };
    await postPourChange(pour, change);

    const response = await postPourChange({ ...pour, dispatcher: pour.admin }, change);

    expect(response.body.error.code).toBe('version_conflict');
    expect(await fetchSchedule(pour)).toEqual(['09:30 8.00 planned']);
  });
});

describe('hold and resume', () => {
  it('holds the order without changing its loads', async () => {
    const pour = await createPour(server);

    const response = await postPourChange(pour, { type: 'hold' });

    expect(response.body.order.on_hold).toBe(true);
    expect(await fetchOrderLoads(pour)).toEqual(pour.loads);
  });

  it('resumes with the next load at next_arrival_at', async () => {
    const pour = await createPour(server);
    await startLoad(pour, pour.loads[0]);
    await postPourChange(pour, { type: 'hold' });

    const response = await postPourChange(pour, { type: 'resume', next_arrival_at: getTomorrowAt('11:00') });

    expect(response.body.order.on_hold).toBe(false);
    expect(await fetchSchedule(pour)).toEqual(['09:00 8.00 active', '11:00 8.00 planned', '11:20 3.00 planned']);
  });

  it('refuses a next_arrival_at in the past', async () => {
    const pour = await createPour(server);
    await postPourChange(pour, { type: 'hold' });

    const response = await postPourChange(pour, { type: 'resume', next_arrival_at: '2020-01-01T09:00:00Z' });

    expect(response.body.error.details.reason).toBe('time_in_past');
  });

  it('ends the hold when no load is left to start', async () => {
    const pour = await createPour(server, { volume: '8' });
    await postPourChange(pour, { type: 'hold' });

    await startLoad(pour, pour.loads[0]);

    expect((await fetchOrder(pour)).on_hold).toBe(false);
  });
});

describe('finish early', () => {
  it('cancels the remaining loads and lets an active one continue', async () => {
    const pour = await createPour(server);
    await startLoad(pour, pour.loads[0]);

    await postPourChange(pour, { type: 'finish_early' });

    expect(await fetchSchedule(pour)).toEqual(['09:00 8.00 active', '09:20 8.00 cancelled', '09:40 3.00 cancelled']);
  });

  it('completes the order without making it short', async () => {
    const pour = await createPour(server);
    await startLoad(pour, pour.loads[0], 'Delivered');

    const { body } = await postPourChange(pour, { type: 'finish_early' });

    expect(body.order).toMatchObject({ state: 'completed', volume: '19.00' });
    expect(getMissingVolume(body.order, await fetchOrderLoads(pour)).toNumber()).toBe(0);
  });

  it('closes an order that completed short', async () => {
    const pour = await createPour(server, { volume: '8' });
    await startAndRejectLoad(pour, pour.loads[0]);

    const response = await postPourChange(pour, { type: 'finish_early' });

    expect(response.body.order).toMatchObject({ state: 'completed', finished_early: true });
  });
});

describe('replace', () => {
  it("plans the rejected load's volume after the last load", async () => {
    const pour = await createPour(server, { volume: '16' });
    await startAndRejectLoad(pour, pour.loads[0]);

    await postPourChange(pour, { type: 'replace' });

    expect(await fetchSchedule(pour)).toEqual(['09:00 8.00 rejected', '09:20 8.00 planned', '09:40 8.00 planned']);
  });

  it('returns a completed order to in progress', async () => {
    const pour = await createPour(server, { volume: '8' });
    await startAndRejectLoad(pour, pour.loads[0]);

    const response = await postPourChange(pour, { type: 'replace' });

    expect(response.body.order.state).toBe('in_progress');
  });

  it('leaves time to load the truck and drive to the site', async () => {
    server.clock.setNow('2025-03-01T08:59:00Z');
    const pour = await createPour(server, { volume: '8', requested_at: '2025-03-01T09:00:00Z' });
    await startAndRejectLoad(pour, pour.loads[0]);

    const response = await postPourChange(pour, { type: 'replace' });

    // 10 minutes of loading and 17 of driving, rounded up to five minutes.
    expect(response.body.added_loads).toEqual([{ seq: 2, volume: '8.00', scheduled_at: '2025-03-01T09:30:00.000Z' }]);
  });

  it('replaces a rejected load only once', async () => {
    const pour = await createPour(server);
    await startAndRejectLoad(pour, pour.loads[0]);
    await postPourChange(pour, { type: 'replace' });

    const response = await postPourChange(pour, { type: 'replace' });

    expect(response.body.error.code).toBe('invalid_state');
  });

  it('reopens an order that was finished early', async () => {
    const pour = await createPour(server);
    await startLoad(pour, pour.loads[0], 'Delivered');
    await postPourChange(pour, { type: 'finish_early' });

    const response = await postPourChange(pour, { type: 'replace' });

    expect(response.body.order).toMatchObject({ state: 'in_progress', finished_early: false });
  });
});

describe('a confirmed order without a hold or a rejection', async () => {
  const pour = await createPour(server);

  it.each([{ type: 'resume', next_arrival_at: getTomorrowAt('11:00') }, { type: 'finish_early' }, { type: 'replace' }])(
    'refuses $type',
    async (change) => {
      expect((await postPourChange(pour, change)).body.error.code).toBe('invalid_state');
    },
  );

  it.each([
    { field: 'type', change: { type: 'pause' } },
    { field: 'minutes', change: { type: 'move', minutes: 0 } },
    { field: 'minutes', change: { type: 'move', minutes: 1441 } },
    { field: 'next_arrival_at', change: { type: 'resume' } },
    { field: 'values.volume', change: { type: 'edit', values: { volume: '-1' } } },
  ])('names $field in the refusal of $change', async ({ field, change }) => {
    const response = await postPourChange(pour, change);

    expect(response.body.error).toMatchObject({ code: 'validation_failed', details: { fields: [{ field }] } });
  });
});
