import { Decimal } from 'decimal.js';
import type { StrengthPoint, StrengthStatistics } from '../schemas/mix-strength.ts';

const MOVING_AVERAGE_SIZE = 3;

interface TestedSample extends Pick<StrengthPoint, 'sample_id' | 'label' | 'taken_at'> {
  /** The last-age results; at least one. */
  strengths_mpa: string[];
}

/** `values` must not be empty. */
export function calculateMean(values: Decimal.Value[]): Decimal {
  return Decimal.sum(...values).dividedBy(values.length);
}

function calculateStandardDeviation(values: Decimal[]): Decimal | null {
  if (values.length < 2) return null;
  const mean = calculateMean(values);
  const sumOfSquares = Decimal.sum(...values.map((value) => value.minus(mean).pow(2)));
  return sumOfSquares.dividedBy(values.length - 1).sqrt();
}

function calculateMovingAverage(values: Decimal[], endIndex: number): Decimal | null {
  const startIndex = endIndex + 1 - MOVING_AVERAGE_SIZE;
  return startIndex < 0 ? null : calculateMean(values.slice(startIndex, endIndex + 1));
}

/** `samples` must be oldest first and not empty. Each counts once, with the mean of its results. */
export function calculateStrengthStatistics(samples: TestedSample[]): StrengthStatistics {
  const sampleMeans = samples.map((sample) => calculateMean(sample.strengths_mpa));
  return {
    points: samples.map(({ sample_id, label, taken_at, strengths_mpa }, index) => ({
      sample_id,
      label,
      taken_at,
      mean_mpa: calculateMean(strengths_mpa).toFixed(2),
      moving_average_mpa: calculateMovingAverage(sampleMeans, index)?.toFixed(2) ?? null,
    })),
    mean_mpa: calculateMean(sampleMeans).toFixed(2),
    standard_deviation_mpa: calculateStandardDeviation(sampleMeans)?.toFixed(2) ?? null,
  };
}
