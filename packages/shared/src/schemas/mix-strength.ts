import type { TestCriteria } from './specimens.ts';

export interface StrengthPoint {
  sample_id: string;
  label: string;
  taken_at: string;
  /** The mean of the sample's last-age results. */
  mean_mpa: string;
  /** Over this sample and the two before it; null for the first two. */
  moving_average_mpa: string | null;
}

export interface StrengthStatistics {
  /** Oldest first. */
  points: StrengthPoint[];
  mean_mpa: string;
  /** The sample standard deviation; null for a single point. */
  standard_deviation_mpa: string | null;
}

/** Strengths are comparable only within one standard, specimen shape and age. */
export type TestMethod = Pick<TestCriteria, 'standard_code' | 'specimen_shape' | 'last_age_days'>;

export type StrengthSeries = TestMethod & StrengthStatistics;

export interface MixStrength {
  mix_code: string;
  target_strength_mpa: string;
  /** One per test method, the largest first. */
  series: StrengthSeries[];
}
