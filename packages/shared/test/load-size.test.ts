import { expect, it } from 'vitest';
import { findDefaultLoadSize } from '../src/rules/load-size.ts';

function buildTrucks(capacities, { active = true } = {}) {
  return capacities.map((capacity) => ({ capacity, active }));
}

it('is the most common capacity', () => {
  expect(findDefaultLoadSize(buildTrucks(['6.00', '10.00', '10.00']))).toBe('10.00');
});

it('is the smaller of two equally common capacities', () => {
  expect(findDefaultLoadSize(buildTrucks(['10.00', '8.00']))).toBe('8.00');
});

it('is null without an active truck', () => {
  expect(findDefaultLoadSize(buildTrucks(['8.00'], { active: false }))).toBeNull();
});
