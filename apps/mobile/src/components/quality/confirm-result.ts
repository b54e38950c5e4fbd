import { getActualAgeDays } from '@pourpace/shared/rules/specimens';
import { calculateStrength, isStrengthPlausible } from '@pourpace/shared/rules/strength';
import type { ResultInput, Specimen } from '@pourpace/shared/schemas/specimens';
import { t } from 'i18next';
import { requestConfirmation } from '../../store/dialog.store';
import { formatAge } from './format-quality';

function confirmSaving(title: string, message: string): Promise<boolean> {
  const labels = { confirmLabel: t('quality.results.saveAnyway'), cancelLabel: t('quality.results.checkAgain') };
  return requestConfirmation({ title, message, ...labels });
}

async function confirmAge(specimen: Specimen, { tested_at }: ResultInput, timezone: string): Promise<boolean> {
  const actualAgeDays = getActualAgeDays(specimen.taken_at, tested_at ?? new Date().toISOString(), timezone);
  if (specimen.tested_at !== null || actualAgeDays >= specimen.age_days) return true;
  const ages = { plannedAge: formatAge(specimen.age_days), actualAge: formatAge(actualAgeDays) };
  return confirmSaving(t('quality.results.earlyTitle'), t('quality.results.earlyMessage', ages));
}

async function confirmStrength(specimen: Specimen, result: ResultInput): Promise<boolean> {
  const strength = calculateStrength(result);
  if (isStrengthPlausible(strength, specimen)) return true;
  return confirmSaving(
    t('quality.results.implausibleTitle', { value: strength }),
    t('quality.results.implausibleMessage', { target: specimen.target_strength_mpa }),
  );
}

/** Asks before an implausible strength or a test before the due date is saved. Resolves to whether to save. */
export async function confirmResult(specimen: Specimen, result: ResultInput, timezone: string): Promise<boolean> {
  return (await confirmStrength(specimen, result)) && confirmAge(specimen, result, timezone);
}
