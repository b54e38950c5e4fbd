import { createSampleLabel, NOMINAL_AREAS_MM2, planSpecimens } from '@pourpace/shared/rules/specimens';
import { getEffectiveTime } from '@pourpace/shared/rules/trip-steps';
import type { Sample, SampleInput } from '@pourpace/shared/schemas/samples';
import type { ServerContext } from '../../context.ts';
import { getCompanyRecord } from '../../db/company-records.ts';
import type { Database } from '../../db/database.ts';
import { runTransaction, type Transaction } from '../../db/transaction.ts';
import { createInvalidStateError } from '../../http/api-error.ts';
import type { CurrentUser } from '../auth/accounts.ts';
import { reconcileCertificate } from '../certificates/reconcile-certificate.ts';
import { lockLoad, type LockedLoad } from '../loads/loads.queries.ts';
import { getSample } from './samples.queries.ts';

async function isSampleStored(db: Database, user: CurrentUser, { id, load_id }: SampleInput): Promise<boolean> {
  const sample = await db
    .selectFrom('samples')
    .select('id')
    .where('company_id', '=', user.company_id)
    .where('load_id', '=', load_id)
    .where('id', '=', id)
    .executeTakeFirst();
  return sample !== undefined;
}

async function insertSample(
  { db, now }: Transaction,
  user: CurrentUser,
  { order, load }: LockedLoad,
  input: SampleInput,
): Promise<void> {
  const { company_id, ticket_no } = load;
  if (ticket_no === null) {
    throw createInvalidStateError('load_without_ticket', `Load ${load.id} was never assigned, so it has no ticket_no`);
  }
  const standard = await getCompanyRecord(db, 'test_standards', { company_id, id: input.standard_id });
  const mix = await getCompanyRecord(db, 'mix_designs', { company_id, id: order.mix_id });
  const taken_at = getEffectiveTime({ at: input.taken_at, received_at: now });

  await db
    .insertInto('samples')
    .values({
      ...input,
      company_id,
      order_id: order.id,
      mix_id: mix.id,
      label: createSampleLabel({ id: input.id, ticket_no }),
      taken_at,
      taken_by: user.id,
      standard_code: standard.code,
      specimen_shape: standard.specimen,
      last_age_days: Math.max(...standard.ages_days),
      acceptance_pct: standard.acceptance_pct,
      target_strength_mpa: mix.target_strength_mpa,
      target_slump_mm: mix.slump_mm,
    })
    .execute();

  const specimens = planSpecimens({ ...input, ticket_no, taken_at }, standard.ages_days, user.timezone);
  const area_mm2 = NOMINAL_AREAS_MM2[standard.specimen];
  await db
    .insertInto('specimens')
    .values(specimens.map((specimen) => ({ ...specimen, company_id, sample_id: input.id, area_mm2 })))
    .execute();
}

/**
 * Repeating the request returns the stored sample. The specimens exist before the request arrives, so a sample is
 * accepted even if its load was cancelled or its standard deactivated in the meantime.
 */
export function createSample(context: ServerContext, user: CurrentUser, input: SampleInput): Promise<Sample> {
  return runTransaction(context, async (transaction) => {
    const lockedLoad = await lockLoad(transaction.db, user.company_id, input.load_id);
    if (!(await isSampleStored(transaction.db, user, input))) {
      await insertSample(transaction, user, lockedLoad, input);
      await reconcileCertificate(transaction, user, lockedLoad.order);
    }
    return getSample(transaction.db, user, input.id);
  });
}
