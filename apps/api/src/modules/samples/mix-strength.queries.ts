import { groupRecords } from '@pourpace/shared/rules/group-records';
import { calculateStrengthStatistics } from '@pourpace/shared/rules/strength-statistics';
import type { MixStrength, TestMethod } from '@pourpace/shared/schemas/mix-strength';
import { sql } from 'kysely';
import { getCompanyRecord } from '../../db/company-records.ts';
import type { Database } from '../../db/database.ts';
import type { CurrentUser } from '../auth/accounts.ts';

const MAX_SAMPLE_COUNT = 60;

/** Null for a sample without such a result. The cast keeps pg from parsing the decimals as floating-point numbers. */
const LAST_AGE_STRENGTHS = sql<string[]>`(
  select array_agg(strength_mpa::text) from specimens
  where sample_id = samples.id and age_days = samples.last_age_days and strength_mpa is not null
)`;

function getTestMethod({ standard_code, specimen_shape, last_age_days }: TestMethod): TestMethod {
  return { standard_code, specimen_shape, last_age_days };
}

/** Statistics over the mix's latest samples that have a last-age result, without those of rejected loads. */
export async function getMixStrength(db: Database, { company_id }: CurrentUser, mixId: string): Promise<MixStrength> {
  const mix = await getCompanyRecord(db, 'mix_designs', { company_id, id: mixId });
  const latestSamples = await db
    .selectFrom('samples')
    .innerJoin('loads', 'loads.id', 'samples.load_id')
    .select(['samples.id as sample_id', 'label', 'taken_at', 'standard_code', 'specimen_shape', 'last_age_days'])
    .select(LAST_AGE_STRENGTHS.as('strengths_mpa'))
    .where('samples.company_id', '=', company_id)
    .where('samples.mix_id', '=', mix.id)
    .where('loads.state', '<>', 'rejected')
    .where(LAST_AGE_STRENGTHS, 'is not', null)
    .orderBy('taken_at', 'desc')
    .orderBy('samples.id', 'desc')
    .limit(MAX_SAMPLE_COUNT)
    .execute();

  const series = groupRecords(latestSamples.toReversed(), getTestMethod)
    .map(({ key, items }) => ({ ...key, ...calculateStrengthStatistics(items) }))
    .sort((a, b) => b.points.length - a.points.length);
  return { mix_code: mix.code, target_strength_mpa: mix.target_strength_mpa, series };
}
