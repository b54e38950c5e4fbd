import { Decimal } from 'decimal.js';
import type { Evaluation, ResultGroup, SampleRecord, Verdict } from '../schemas/certificates.ts';
import type { SpecimenRecord, TestCriteria } from '../schemas/specimens.ts';
import { groupRecords } from './group-records.ts';
import { isAwaitingTest } from './specimens.ts';
import { calculateMean } from './strength-statistics.ts';
import { getSingleResultLimit } from './strength.ts';

function getCriteria(sample: SampleRecord): TestCriteria {
  const { standard_code, specimen_shape, last_age_days, acceptance_pct, target_strength_mpa } = sample;
  return { standard_code, specimen_shape, last_age_days, acceptance_pct, target_strength_mpa };
}

function getLastAgeSpecimens(sample: SampleRecord): SpecimenRecord[] {
  return sample.specimens.filter((specimen) => specimen.age_days === sample.last_age_days);
}

function evaluateGroup(criteria: TestCriteria, samples: SampleRecord[]): ResultGroup {
  const strengths = samples.flatMap(getLastAgeSpecimens).flatMap((specimen) => specimen.strength_mpa ?? []);
  if (strengths.length === 0) {
    return { ...criteria, result_count: 0, average_mpa: null, minimum_mpa: null, verdict: null };
  }
  const average = calculateMean(strengths);
  const minimum = Decimal.min(...strengths);
  const isConforming =
    average.greaterThanOrEqualTo(criteria.target_strength_mpa) &&
    minimum.greaterThanOrEqualTo(getSingleResultLimit(criteria));
  return {
    ...criteria,
    result_count: strengths.length,
    // Rounded down, so that an average just below the target is never printed as the target.
    average_mpa: average.toFixed(2, Decimal.ROUND_DOWN),
    minimum_mpa: minimum.toFixed(1),
    verdict: isConforming ? 'conforming' : 'non_conforming',
  };
}

function combineVerdicts(groups: ResultGroup[]): Verdict | null {
  const verdicts = groups.map((group) => group.verdict);
  if (verdicts.includes('non_conforming')) return 'non_conforming';
  return verdicts.includes('conforming') ? 'conforming' : null;
}

/** Evaluates the last-age results of an order's samples. Samples of rejected loads are excluded. */
export function evaluateSamples(samples: SampleRecord[]): Evaluation {
  const includedSamples = samples.filter((sample) => !sample.load_rejected);
  const outstanding_count = includedSamples.flatMap(getLastAgeSpecimens).filter(isAwaitingTest).length;
  const groups = groupRecords(includedSamples, getCriteria)
    .map(({ key, items }) => evaluateGroup(key, items))
    .map((group) => (outstanding_count > 0 ? { ...group, verdict: null } : group));
  return { groups, outstanding_count, verdict: combineVerdicts(groups) };
}
