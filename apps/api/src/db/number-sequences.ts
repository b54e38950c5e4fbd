import { getLocalDate } from '@pourpace/shared/rules/time';
import type { NumberSequenceKind } from './tables/orders.ts';
import type { Transaction } from './transaction.ts';

const DIGIT_COUNTS: Record<NumberSequenceKind, number> = { order: 4, ticket: 5, certificate: 4 };

/**
 * Returns the company's next number of `kind` in its local year, such as "2027-0132".
 * The counter row stays locked until the transaction ends, so a rollback leaves no gap.
 */
export async function allocateNumber(
  { db, now }: Transaction,
  { company_id, timezone }: { company_id: string; timezone: string },
  kind: NumberSequenceKind,
): Promise<string> {
  const year = Number(getLocalDate(now, timezone).slice(0, 4));
  const { last_value } = await db
    .insertInto('number_sequences')
    .values({ company_id, kind, year, last_value: 1 })
    .onConflict((conflict) =>
      conflict
        .columns(['company_id', 'kind', 'year'])
        .doUpdateSet((eb) => ({ last_value: eb('number_sequences.last_value', '+', 1) })),
    )
    .returning('last_value')
    .executeTakeFirstOrThrow();
  return `${year}-${String(last_value).padStart(DIGIT_COUNTS[kind], '0')}`;
}
