import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { findConflict } from '../src/rules/conflicts.ts';
import { suggestTrucks } from '../src/rules/suggestions.ts';
import { addMinutes } from '../src/rules/time.ts';
import {
  buildAssignedLoad,
  buildAvailability,
  buildLoad,
  buildTruck,
  getTimeOnDate,
} from './support/dispatch-records.ts';

function listSuggestedPlates(loads, trucks, bookings?) {
  return suggestTrucks(loads, buildAvailability(trucks, bookings)).items.map((item) => item.truck_plate);
}

function listSkipReasons(loads, trucks, bookings?) {
  return suggestTrucks(loads, buildAvailability(trucks, bookings)).skipped.map((item) => item.reason);
}

describe('the choice of truck', () => {
  it('prefers the home plant to a smaller drum', () => {
    const trucks = [buildTruck('away', { plant_id: 'south' }), buildTruck('home', { capacity: '12.00' })];

    expect(listSuggestedPlates([buildLoad('09:00')], trucks)).toEqual(['home']);
  });

  it('prefers the smallest drum that fits', () => {
    const trucks = ['12.00', '6.00', '9.00'].map((capacity) => buildTruck(capacity, { capacity }));

    expect(listSuggestedPlates([buildLoad('09:00')], trucks)).toEqual(['9.00']);
  });

  it('uses another plant when the home truck is booked', () => {
    const trucks = [buildTruck('home'), buildTruck('away', { plant_id: 'south' })];

    expect(listSuggestedPlates([buildLoad('09:00')], trucks, [buildAssignedLoad('10:00', trucks[0])])).toEqual([
      'away',
    ]);
  });

  it('reuses a truck at the end of its window', () => {
    expect(listSuggestedPlates([buildLoad('09:00'), buildLoad('11:00')], [buildTruck('A')])).toEqual(['A', 'A']);
  });

  it('keeps the only large drum for the load that needs it', () => {
    const trucks = [buildTruck('large', { capacity: '12.00' }), buildTruck('small', { plant_id: 'south' })];
    const loads = [buildLoad('09:00'), buildLoad('09:30', { volume: '12.00' })];

    expect(listSuggestedPlates(loads, trucks)).toEqual(['small', 'large']);
  });

  it('keeps the only free truck for an earlier, smaller load', () => {
    const trucks = [buildTruck('A'), buildTruck('B'), buildTruck('small', { capacity: '6.00' })];
    const bookings = trucks.slice(1).map((truck) => buildAssignedLoad('08:00', truck));

    expect(listSuggestedPlates([buildLoad('09:00', { volume: '3.00' }), buildLoad('10:30')], trucks, bookings)).toEqual(
      ['A', 'B'],
    );
  });
});

describe('the reason for leaving a load out', () => {
  const truck = buildTruck('A');

  it('is order_on_hold for a held order', () => {
    expect(listSkipReasons([buildLoad('09:00', { on_hold: true })], [truck])).toEqual(['order_on_hold']);
  });

  it('is no_truck_large_enough above every capacity', () => {
    expect(listSkipReasons([buildLoad('09:00', { volume: '8.01' })], [truck])).toEqual(['no_truck_large_enough']);
  });

  it('is no_truck_free when an earlier suggestion took the last truck', () => {
    expect(listSkipReasons([buildLoad('09:00'), buildLoad('10:00')], [truck])).toEqual(['no_truck_free']);
  });

  it('is no_driver_free for a truck without a default driver', () => {
    expect(listSkipReasons([buildLoad('09:00')], [{ ...truck, default_driver_id: null }])).toEqual(['no_driver_free']);
  });

  it('is no_driver_free when two trucks share a default driver', () => {
    const trucks = [truck, buildTruck('B', { default_driver_id: truck.default_driver_id })];

    expect(listSkipReasons([buildLoad('09:00'), buildLoad('10:00')], trucks)).toEqual(['no_driver_free']);
  });
});

describe('for any day', () => {
  const loadsArbitrary = fc
    .array(fc.nat(400), { maxLength: 9 })
    .map((offsets) =>
      offsets.map((offset, index) =>
        buildLoad(`load ${index}`, { scheduled_at: addMinutes(getTimeOnDate('07:00'), offset) }),
      ),
    );

  /** By exhaustive search: the largest subset of `loads` in which at most `truckCount` windows overlap. */
  function getMaximumAssignableCount(loads, truckCount) {
    const subsets = loads.reduce((all, load) => [...all, ...all.map((subset) => [...subset, load])], [[]]);
    const countOpenWindows = (subset, time) =>
      subset.filter((load) => load.scheduled_at <= time && time < load.window_ends_at).length;
    const isAssignable = (subset) => subset.every((load) => countOpenWindows(subset, load.scheduled_at) <= truckCount);
    return Math.max(...subsets.filter(isAssignable).map((subset) => subset.length));
  }

  it('assigns as many loads as possible when every truck fits every load', () => {
    const trucks = [buildTruck('A'), buildTruck('B', { plant_id: 'south', capacity: '12.00' })];
    fc.assert(
      fc.property(loadsArbitrary, (loads) => {
        expect(listSuggestedPlates(loads, trucks)).toHaveLength(getMaximumAssignableCount(loads, trucks.length));
      }),
      { seed: 1 },
    );
  });

  it('books no truck or driver twice', () => {
    const trucks = [buildTruck('A'), buildTruck('B'), buildTruck('C', { default_driver_id: 'driver of A' })];
    const booking = buildAssignedLoad('10:00', trucks[0]);
    fc.assert(
      fc.property(loadsArbitrary, (loads) => {
        const { items } = suggestTrucks(loads, buildAvailability(trucks, [booking]));

        const windows = [booking, ...items.map((item) => ({ ...item.load, ...item }))];
        expect(windows.filter((window) => findConflict(window, windows))).toEqual([]);
      }),
      { seed: 1 },
    );
  });
});
