import { expect, it } from 'vitest';
import { calculateStrengthStatistics } from '../src/rules/strength-statistics.ts';
import { calculateStrength, isStrengthPlausible, rateStrength } from '../src/rules/strength.ts';
import { CRITERIA } from './support/quality-records.ts';

function buildTestedSamples(resultsPerSample: number[][]) {
  return resultsPerSample.map((results, index) => ({
    sample_id: String(index),
    label: `Sample ${index}`,
    taken_at: '2027-01-04T09:00:00.000Z',
    strengths_mpa: results.map(String),
  }));
}

it.each([
  ['530', '17671', '30.0'],
  // The compressive strength examples of codingace.net.
  ['850', '17671.46', '48.1'],
  ['620', '22500', '27.6'],
])('calculates %s kN on %s mm² as %s MPa', (load_kn, area_mm2, expectedStrength) => {
  expect(calculateStrength({ load_kn, area_mm2 })).toBe(expectedStrength);
});

it('rounds a strength of exactly 29.95 MPa up', () => {
  expect(calculateStrength({ load_kn: '299.5', area_mm2: '10000' })).toBe('30.0');
});

it.each([
  ['30.0', 28, 'meets_target'],
  ['29.9', 28, 'below_target'],
  ['25.5', 28, 'below_target'],
  ['25.4', 28, 'below_limit'],
  ['15.0', 7, 'early'],
  ['14.9', 7, 'early_warning'],
  ['9.0', 2, 'early'],
])('rates %s MPa at %i days as %s for a 30 MPa target', (strength, age_days, expectedRating) => {
  expect(rateStrength(strength, { ...CRITERIA, age_days })).toBe(expectedRating);
});

it.each([
  ['300.0', 28, false],
  ['60.0', 28, true],
  ['14.9', 28, false],
  ['14.9', 7, true],
  ['2.0', 7, false],
])('judges the plausibility of %s MPa at %i days as %s', (strength, age_days, expectedPlausibility) => {
  expect(isStrengthPlausible(strength, { ...CRITERIA, age_days })).toBe(expectedPlausibility);
});

it('reproduces the mean and sample standard deviation that construction53.com publishes', () => {
  const strengths = [44, 40, 39, 42, 38, 35, 45, 41, 36, 38, 42, 40, 39, 44, 38, 44, 42, 36, 40, 38];

  const statistics = calculateStrengthStatistics(buildTestedSamples(strengths.map((strength) => [strength])));

  expect(statistics).toMatchObject({ mean_mpa: '40.05', standard_deviation_mpa: '2.91' });
});

it('starts the moving average at the third sample', () => {
  const { points } = calculateStrengthStatistics(buildTestedSamples([[30], [33], [36], [42]]));

  expect(points.map((point) => point.moving_average_mpa)).toEqual([null, null, '33.00', '37.00']);
});

it('counts each sample once, whatever its number of results', () => {
  expect(calculateStrengthStatistics(buildTestedSamples([[29, 30, 31], [40]])).mean_mpa).toBe('35.00');
});

it('gives no standard deviation for a single sample', () => {
  expect(calculateStrengthStatistics(buildTestedSamples([[30, 32]])).standard_deviation_mpa).toBeNull();
});
