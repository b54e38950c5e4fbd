import { Decimal } from 'decimal.js';
import type { Measurement, Specimen, TestCriteria } from '../schemas/specimens.ts';

const WARNING_AGE_DAYS = 7;
const WARNING_TARGET_RATIO = 0.5;

/** A result outside these fractions of the target is more often a typing error than a measurement. */
const PLAUSIBLE_TARGET_RATIOS = { earlyMinimum: 0.2, lastAgeMinimum: 0.5, maximum: 2 };

type AssessedSpecimen = TestCriteria & Pick<Specimen, 'age_days'>;

/** `early` and `early_warning` are results before the last age, which never affect a verdict. */
export type StrengthRating = 'meets_target' | 'below_target' | 'below_limit' | 'early' | 'early_warning';

/** In MPa, rounded half-up to 0.1. */
export function calculateStrength({ load_kn, area_mm2 }: Measurement): string {
  return new Decimal(load_kn).times(1000).dividedBy(area_mm2).toFixed(1, Decimal.ROUND_HALF_UP);
}

/** The lowest single result that conforms, in MPa and unrounded. */
export function getSingleResultLimit({ target_strength_mpa, acceptance_pct }: TestCriteria): Decimal {
  return new Decimal(target_strength_mpa).times(acceptance_pct).dividedBy(100);
}

export function getTargetRatio(strengthMpa: string, { target_strength_mpa }: TestCriteria): Decimal {
  return new Decimal(strengthMpa).dividedBy(target_strength_mpa);
}

export function rateStrength(strengthMpa: string, specimen: AssessedSpecimen): StrengthRating {
  const targetRatio = getTargetRatio(strengthMpa, specimen);
  if (specimen.age_days < specimen.last_age_days) {
    const isLow = specimen.age_days === WARNING_AGE_DAYS && targetRatio.lessThan(WARNING_TARGET_RATIO);
    return isLow ? 'early_warning' : 'early';
  }
  if (getSingleResultLimit(specimen).greaterThan(strengthMpa)) return 'below_limit';
  return targetRatio.lessThan(1) ? 'below_target' : 'meets_target';
}

export function isStrengthPlausible(strengthMpa: string, specimen: AssessedSpecimen): boolean {
  const { earlyMinimum, lastAgeMinimum, maximum } = PLAUSIBLE_TARGET_RATIOS;
  const minimum = specimen.age_days < specimen.last_age_days ? earlyMinimum : lastAgeMinimum;
  const targetRatio = getTargetRatio(strengthMpa, specimen);
  return targetRatio.greaterThanOrEqualTo(minimum) && targetRatio.lessThanOrEqualTo(maximum);
}
