import { expect, it } from 'vitest';
import { findAssignmentError, rankTrucks } from '../src/rules/truck-choice.ts';
import { buildAssignedLoad, buildAvailability, buildLoad, buildTruck } from './support/dispatch-records.ts';

it('ranks trucks from free to too small', () => {
  const busyTruck = buildTruck('busy');
  const trucks = [
    buildTruck('too small', { capacity: '6.00' }),
    busyTruck,
    buildTruck('busy driver', { default_driver_id: busyTruck.default_driver_id }),
    buildTruck('no driver', { default_driver_id: null }),
    buildTruck('free'),
  ];

  const ranking = rankTrucks(buildLoad('10:00'), buildAvailability(trucks, [buildAssignedLoad('09:00', busyTruck)]));

  expect(ranking.map(({ truck }) => truck.plate)).toEqual(['free', 'no driver', 'busy driver', 'busy', 'too small']);
});

it('finds no conflict between a load and its own booking', () => {
  const truck = buildTruck('A');
  const load = buildAssignedLoad('09:00', truck);

  expect(findAssignmentError(load, truck, load.driver_id, [load])).toBeNull();
});

it('compares capacity by value rather than as text', () => {
  const truck = buildTruck('A', { capacity: '10.00' });

  expect(findAssignmentError(buildLoad('09:00', { volume: '9.00' }), truck, null, [])).toBeNull();
});
