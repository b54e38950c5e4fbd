import { expect, it } from 'vitest';
import { getMissingVolume } from '../src/rules/order-volume.ts';

const order = { state: 'in_progress', volume: '15.30', finished_early: false };
const deliveredLoad = { state: 'delivered', volume: '7.60' };

it.each(['rejected', 'cancelled'])('counts the volume of a %s load as missing', (state) => {
  expect(getMissingVolume(order, [deliveredLoad, { state, volume: '7.70' }]).toString()).toBe('7.7');
});

it.each(['planned', 'assigned', 'active', 'delivered'])('counts the volume of a %s load as covered', (state) => {
  expect(getMissingVolume(order, [deliveredLoad, { state, volume: '7.70' }]).toString()).toBe('0');
});

it('is zero when an extra load exceeds the order', () => {
  expect(getMissingVolume(order, [deliveredLoad, deliveredLoad, deliveredLoad]).toString()).toBe('0');
});

it.each([{ state: 'draft' }, { state: 'cancelled' }, { finished_early: true }])('is zero for %o', (values) => {
  expect(getMissingVolume({ ...order, ...values }, []).toString()).toBe('0');
});
