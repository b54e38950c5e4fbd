import { expect, it } from 'vitest';
import { deriveOrderState } from '../src/rules/order-state.ts';

it.each([
  { current: 'draft', loads: [], expected: 'draft' },
  { current: 'draft', loads: ['planned'], expected: 'confirmed' },
  { current: 'confirmed', loads: ['active', 'planned'], expected: 'in_progress' },
  { current: 'confirmed', loads: ['cancelled', 'cancelled'], expected: 'cancelled' },
  { current: 'in_progress', loads: ['delivered', 'assigned'], expected: 'in_progress' },
  { current: 'in_progress', loads: ['delivered', 'rejected', 'cancelled'], expected: 'completed' },
  { current: 'in_progress', loads: ['cancelled'], expected: 'completed' },
  { current: 'in_progress', loads: ['assigned', 'planned'], expected: 'confirmed' },
  { current: 'completed', loads: ['rejected', 'planned'], expected: 'in_progress' },
  { current: 'cancelled', loads: ['delivered', 'cancelled'], expected: 'completed' },
])('derives $expected for a $current order with loads $loads', ({ current, loads, expected }) => {
  expect(deriveOrderState(current, loads)).toBe(expected);
});
