import { rateStrength } from '@pourpace/shared/rules/strength';
import type { Specimen } from '@pourpace/shared/schemas/specimens';
import type { OrderRow } from '../../db/tables/orders.ts';
import type { Transaction } from '../../db/transaction.ts';
import { notifyUsers } from '../notifications/notify-users.ts';

function hasLowEarlyStrength(specimen: Specimen): boolean {
  return specimen.strength_mpa !== null && rateStrength(specimen.strength_mpa, specimen) === 'early_warning';
}

/** Warns the quality users of a low early result, unless the result that it corrects was already low. */
export async function warnOfLowStrength(
  transaction: Transaction,
  order: OrderRow,
  previous: Specimen,
  current: Specimen,
): Promise<void> {
  if (!hasLowEarlyStrength(current) || hasLowEarlyStrength(previous)) return;
  const { label, age_days, site_name, strength_mpa, target_strength_mpa, sample_id } = current;
  await notifyUsers(
    transaction,
    { companyId: order.company_id, roles: ['quality'] },
    {
      type: 'strength_warning',
      title: `Low ${age_days}-day strength at ${site_name}`,
      body: `Specimen ${label} reached ${strength_mpa} MPa, less than half of the ${target_strength_mpa} MPa target.`,
      subject_type: 'sample',
      subject_id: sample_id,
    },
  );
}
