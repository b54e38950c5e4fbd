import { Decimal } from 'decimal.js';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { planLoads, splitOrderVolume } from '../src/rules/load-split.ts';

it.each([
  { volume: '19', loadSize: '8', expected: ['8', '8', '3'] },
  { volume: '16', loadSize: '8', expected: ['8', '8'] },
  { volume: '22.8', loadSize: '7.6', expected: ['7.6', '7.6', '7.6'] },
  { volume: '0.5', loadSize: '8', expected: ['0.5'] },
])('splits $volume at a load size of $loadSize into $expected', ({ volume, loadSize, expected }) => {
  const volumes = splitOrderVolume(new Decimal(volume), new Decimal(loadSize));

  expect(volumes.map(String)).toEqual(expected);
});

it('splits any volume into loads that add up to it exactly', () => {
  const hundredths = fc.record({
    volume: fc.integer({ min: 1, max: 200_000 }),
    loadSize: fc.integer({ min: 400, max: 1500 }),
  });

  fc.assert(
    fc.property(hundredths, ({ volume, loadSize }) => {
      const volumes = splitOrderVolume(Decimal.div(volume, 100), Decimal.div(loadSize, 100));

      expect(
        Decimal.sum(...volumes)
          .times(100)
          .toNumber(),
      ).toBe(volume);
    }),
    { seed: 1 },
  );
});

it('spaces loads by the time that one takes to pour', () => {
  const loads = planLoads({ volume: '19', load_size: '8', pour_rate: '24', requested_at: '2027-03-01T09:00:00.000Z' });

  expect(loads.map((load) => load.scheduled_at.slice(11, 16))).toEqual(['09:00', '09:20', '09:40']);
});
