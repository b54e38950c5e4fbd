import { expect, it } from 'vitest';
import { evaluateSamples } from '../src/rules/verdict.ts';
import { buildSample, buildSpecimen } from './support/quality-records.ts';

it('passes an average exactly at the target', () => {
  expect(evaluateSamples([buildSample(['29.9', '29.9', '30.2'])]).verdict).toBe('conforming');
});

it('fails an average that reaches the target only when rounded', () => {
  expect(evaluateSamples([buildSample(['29.9', '30.0', '30.0'])]).verdict).toBe('non_conforming');
});

it('never reports a failing average as the target', () => {
  const { groups } = evaluateSamples([buildSample(['29.9', ...Array(25).fill('30.0')])]);

  expect(groups[0].average_mpa).toBe('29.99');
});

it('passes a single result exactly at acceptance_pct', () => {
  expect(evaluateSamples([buildSample(['25.5', '40.0'])]).verdict).toBe('conforming');
});

it('fails a single result just below acceptance_pct', () => {
  expect(evaluateSamples([buildSample(['25.4', '40.0'])]).verdict).toBe('non_conforming');
});

it('ignores 7-day results', () => {
  const specimens = [buildSpecimen('9.0', { age_days: 7 }), buildSpecimen('31.0')];

  const { verdict, groups } = evaluateSamples([buildSample([], { specimens })]);

  expect(verdict).toBe('conforming');
  expect(groups).toMatchObject([{ result_count: 1, average_mpa: '31.00', minimum_mpa: '31.0' }]);
});

it('gives no verdict while a last-age result is outstanding', () => {
  const evaluation = evaluateSamples([buildSample(['20.0']), buildSample([null], { standard_code: 'EN 12390-3' })]);

  expect(evaluation).toMatchObject({ outstanding_count: 1, verdict: null });
});

it('gives no verdict when every last-age specimen is void', () => {
  const specimens = [buildSpecimen(null, { void_reason: 'Lost' })];

  expect(evaluateSamples([buildSample([], { specimens })])).toMatchObject({ outstanding_count: 0, verdict: null });
});

it('averages the results of all samples with the same criteria', () => {
  const { groups } = evaluateSamples([buildSample(['28.0']), buildSample(['31.0', '31.0'])]);

  expect(groups).toMatchObject([{ result_count: 3, average_mpa: '30.00', verdict: 'conforming' }]);
});

it.each([{ standard_code: 'EN 12390-3' }, { target_strength_mpa: '29.5' }, { acceptance_pct: 90 }])(
  'fails when a separate group with %j fails',
  (criteria) => {
    expect(evaluateSamples([buildSample(['45.0']), buildSample(['29.0'], criteria)]).verdict).toBe('non_conforming');
  },
);

it('excludes the samples of rejected loads', () => {
  const rejectedSample = buildSample(['12.0', null], { load_rejected: true });

  expect(evaluateSamples([rejectedSample, buildSample(['31.0'])]).verdict).toBe('conforming');
});
