import { describe, expect, it } from 'vitest';
import { checkDischargeLimit, checkLateness, checkLocationSharing } from '../src/rules/attention.ts';
import { buildLoad, getTimeOnDate } from './support/dispatch-records.ts';

const trip = {
  loading_started_at: getTimeOnDate('09:00'),
  discharge_limit_minutes: 90,
  location_off: false,
  last_seen_at: getTimeOnDate('09:00'),
};

describe('checkLateness, for a load due at the plant at 09:30 and at the site at 10:00', () => {
  it.each([
    ['assigned', '09:39', undefined],
    ['assigned', '09:40', 'late_start'],
    ['planned', '10:10', 'late_arrival'],
    ['active', '10:09', undefined],
    ['active', '10:10', 'late_arrival'],
  ])('in state %s at %s reports %s', (state, time, expectedKind) => {
    expect(checkLateness(buildLoad('10:00', { state }), getTimeOnDate(time))?.kind).toBe(expectedKind);
  });

  it('does not report a load that waits because of a hold', () => {
    expect(checkLateness(buildLoad('10:00', { on_hold: true }), getTimeOnDate('11:00'))).toBeNull();
  });
});

describe('checkDischargeLimit', () => {
  it('reports nothing 16 minutes before the deadline', () => {
    expect(checkDischargeLimit(trip, getTimeOnDate('10:14'))).toBeNull();
  });

  it('reports the deadline from 15 minutes before it', () => {
    expect(checkDischargeLimit(trip, getTimeOnDate('10:15'))?.at).toBe(getTimeOnDate('10:30'));
  });

  it('reports nothing before loading', () => {
    expect(checkDischargeLimit({ ...trip, loading_started_at: null }, getTimeOnDate('12:00'))).toBeNull();
  });
});

describe('checkLocationSharing', () => {
  it('reports location_off instead of a stale position', () => {
    expect(checkLocationSharing({ ...trip, location_off: true }, getTimeOnDate('10:00'))?.kind).toBe('location_off');
  });
});
