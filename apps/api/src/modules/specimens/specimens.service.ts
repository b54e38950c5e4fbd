import { calculateStrength } from '@pourpace/shared/rules/strength';
import type { ResultInput, Specimen } from '@pourpace/shared/schemas/specimens';
import type { ServerContext } from '../../context.ts';
import { getCompanyRecord, updateCompanyRecord } from '../../db/company-records.ts';
import type { Database } from '../../db/database.ts';
import type { OrderRow } from '../../db/tables/orders.ts';
import { runTransaction, type Transaction } from '../../db/transaction.ts';
import { createFieldError, createInvalidStateError } from '../../http/api-error.ts';
import type { CurrentUser } from '../auth/accounts.ts';
import { reconcileCertificate } from '../certificates/reconcile-certificate.ts';
import { lockOrder } from '../orders/order-access.ts';
import { getSpecimen } from './specimens.queries.ts';
import { warnOfLowStrength } from './strength-warning.ts';

/** Locks the specimen's order, then reads the specimen as it is under that lock. */
async function lockSpecimen(
  db: Database,
  user: CurrentUser,
  id: string,
): Promise<{ order: OrderRow; specimen: Specimen }> {
  const { company_id } = user;
  const { sample_id } = await getCompanyRecord(db, 'specimens', { company_id, id });
  const { order_id } = await getCompanyRecord(db, 'samples', { company_id, id: sample_id });
  const order = await lockOrder(db, company_id, order_id);
  return { order, specimen: await getSpecimen(db, user, id) };
}

function isResultStored(specimen: Specimen, { load_kn, area_mm2, tested_at }: ResultInput): boolean {
  const isSameTime = tested_at === undefined || tested_at === specimen.tested_at;
  return load_kn === specimen.load_kn && area_mm2 === specimen.area_mm2 && isSameTime;
}

function assertValidTestTime(testedAt: string | undefined, { taken_at }: Specimen, now: string): void {
  if (testedAt !== undefined && (testedAt < taken_at || testedAt > now)) {
    const message = `${testedAt} is not between taken_at ${taken_at} and the current time`;
    throw createFieldError('tested_at', 'test_time_out_of_range', message);
  }
}

/** Copies the specimen's result, if it has one, to the correction history. */
async function archiveResult({ db, now }: Transaction, user: CurrentUser, id: string, reason?: string): Promise<void> {
  const { company_id } = user;
  const specimen = await getCompanyRecord(db, 'specimens', { company_id, id });
  const { load_kn, area_mm2, strength_mpa, tested_at, tested_by } = specimen;
  if (load_kn === null || strength_mpa === null || tested_at === null || tested_by === null) return;
  if (reason === undefined) {
    throw createFieldError('reason', 'specimen_tested', `required to correct the result of specimen ${id}`);
  }
  const result = { load_kn, area_mm2, strength_mpa, tested_at, tested_by };
  await db
    .insertInto('result_corrections')
    .values({ ...result, company_id, specimen_id: id, reason, corrected_at: now, corrected_by: user.id })
    .execute();
}

/** Saves or corrects a result. Repeating the request changes nothing. */
export function saveResult(
  context: ServerContext,
  user: CurrentUser,
  id: string,
  input: ResultInput,
): Promise<Specimen> {
  return runTransaction(context, async (transaction) => {
    const { db, now } = transaction;
    const { order, specimen: previous } = await lockSpecimen(db, user, id);
    if (previous.void_reason !== null) throw createInvalidStateError('specimen_void', `Specimen ${id} is void`);
    if (isResultStored(previous, input)) return previous;
    assertValidTestTime(input.tested_at, previous, now);

    await archiveResult(transaction, user, id, input.reason);
    const result = {
      load_kn: input.load_kn,
      area_mm2: input.area_mm2,
      strength_mpa: calculateStrength(input),
      tested_at: input.tested_at ?? previous.tested_at ?? now,
      tested_by: user.id,
    };
    await updateCompanyRecord(db, 'specimens', { company_id: user.company_id, id }, result);

    const current = await getSpecimen(db, user, id);
    await warnOfLowStrength(transaction, order, previous, current);
    await reconcileCertificate(transaction, user, order);
    return current;
  });
}

/** Voids an untested specimen. Repeating the request changes nothing. */
export function voidSpecimen(context: ServerContext, user: CurrentUser, id: string, reason: string): Promise<Specimen> {
  return runTransaction(context, async (transaction) => {
    const { db, now } = transaction;
    const { order, specimen } = await lockSpecimen(db, user, id);
    if (specimen.tested_at !== null) throw createInvalidStateError('specimen_tested', `Specimen ${id} has a result`);
    if (specimen.void_reason !== null) return specimen;

    const changes = { voided_at: now, voided_by: user.id, void_reason: reason };
    await updateCompanyRecord(db, 'specimens', { company_id: user.company_id, id }, changes);
    await reconcileCertificate(transaction, user, order);
    return getSpecimen(db, user, id);
  });
}
