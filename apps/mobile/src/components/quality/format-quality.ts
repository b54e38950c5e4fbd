import { getTargetRatio, rateStrength, type StrengthRating } from '@pourpace/shared/rules/strength';
import type { TestMethod } from '@pourpace/shared/schemas/mix-strength';
import type { Specimen } from '@pourpace/shared/schemas/specimens';
import { t } from 'i18next';
import { joinDetails, NO_VALUE } from '../../i18n/formatter';
import { colors } from '../../theme/theme';

const RATING_COLORS: Record<StrengthRating, string> = {
  meets_target: colors.success,
  below_target: colors.warning,
  below_limit: colors.danger,
  early: colors.info,
  early_warning: colors.danger,
};

export function formatStrength(strengthMpa: string | null): string {
  return strengthMpa === null ? NO_VALUE : t('quality.strengthValue', { value: strengthMpa });
}

export function formatAge(dayCount: number): string {
  return t('quality.age', { count: dayCount });
}

export function formatTestMethod({ standard_code, specimen_shape, last_age_days }: TestMethod): string {
  return joinDetails(standard_code, t(`quality.shapes.${specimen_shape}`), formatAge(last_age_days));
}

export function getRatingAppearance(strengthMpa: string, specimen: Specimen): { label: string; color: string } {
  const rating = rateStrength(strengthMpa, specimen);
  const percent = getTargetRatio(strengthMpa, specimen).times(100).floor().toNumber();
  return { label: t(`quality.results.ratings.${rating}`, { percent }), color: RATING_COLORS[rating] };
}
