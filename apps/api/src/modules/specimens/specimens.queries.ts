import { getLocalDate } from '@pourpace/shared/rules/time';
import type { Page } from '@pourpace/shared/schemas/common';
import type {
  DueCounts,
  ResultCorrection,
  Specimen,
  SpecimenQuery,
  SpecimenState,
} from '@pourpace/shared/schemas/specimens';
import { MAX_TEST_AGE_DAYS } from '@pourpace/shared/schemas/test-standards';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../../db/database.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { fetchPage } from '../../http/pagination.ts';
import type { CurrentUser } from '../auth/accounts.ts';

type SpecimenSelection = SelectQueryBuilder<
  Tables,
  'specimens' | 'samples' | 'orders' | 'sites' | 'mix_designs',
  Specimen
>;

export const TEST_CRITERIA_COLUMNS = [
  'samples.standard_code',
  'samples.specimen_shape',
  'samples.last_age_days',
  'samples.acceptance_pct',
  'samples.target_strength_mpa',
] as const;

export const SPECIMEN_RECORD_COLUMNS = [
  'specimens.label',
  'specimens.age_days',
  'specimens.due_on',
  'specimens.load_kn',
  'specimens.area_mm2',
  'specimens.strength_mpa',
  'specimens.tested_at',
  'specimens.void_reason',
] as const;

/** A cursor holds one sort value, so an order on several columns concatenates them. */
const PAGE_ORDERS = {
  // By descending age, then by due date and label.
  due: {
    sortExpression: sql`to_char(${MAX_TEST_AGE_DAYS} - age_days, 'FM000') || due_on || specimens.label`,
    direction: 'asc',
    getSortValue: ({ age_days, due_on, label }: Specimen) =>
      String(MAX_TEST_AGE_DAYS - age_days).padStart(3, '0') + due_on + label,
  },
  upcoming: {
    sortExpression: sql`due_on || specimens.label`,
    direction: 'asc',
    getSortValue: ({ due_on, label }: Specimen) => due_on + label,
  },
  tested: {
    sortExpression: sql.ref('tested_at'),
    direction: 'desc',
    getSortValue: ({ tested_at }: Specimen) => String(tested_at),
  },
} as const;

function selectSpecimens(db: Database, user: CurrentUser): SpecimenSelection {
  return db
    .selectFrom('specimens')
    .innerJoin('samples', 'samples.id', 'specimens.sample_id')
    .innerJoin('orders', 'orders.id', 'samples.order_id')
    .innerJoin('sites', 'sites.id', 'orders.site_id')
    .innerJoin('mix_designs', 'mix_designs.id', 'samples.mix_id')
    .select(['specimens.id', 'sample_id', 'taken_at', 'sites.name as site_name', 'mix_designs.code as mix_code'])
    .select([...SPECIMEN_RECORD_COLUMNS, ...TEST_CRITERIA_COLUMNS])
    .select((eb) => eb.selectFrom('users').select('name').whereRef('users.id', '=', 'tested_by').as('tested_by_name'))
    .where('specimens.company_id', '=', user.company_id);
}

export function getSpecimen(db: Database, user: CurrentUser, id: string): Promise<Specimen> {
  return selectSpecimens(db, user)
    .where('specimens.id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('specimens', id));
}

export function listSampleSpecimens(db: Database, user: CurrentUser, sampleId: string): Promise<Specimen[]> {
  return selectSpecimens(db, user).where('sample_id', '=', sampleId).orderBy('specimens.label').execute();
}

function filterByState(query: SpecimenSelection, state: SpecimenState, today: string): SpecimenSelection {
  if (state === 'tested') return query.where('tested_at', 'is not', null);
  const untested = query.where('awaiting_test', '=', true);
  if (state === 'due') return untested.where('due_on', '<=', today);
  // The page order also starts with due_on. Naming the column lets PostgreSQL stop reading its index after one page.
  return untested.where('due_on', '>', today).orderBy('due_on');
}

export function listSpecimens(
  db: Database,
  user: CurrentUser,
  { state, ...page }: SpecimenQuery,
  now: string,
): Promise<Page<Specimen>> {
  const query = filterByState(selectSpecimens(db, user), state, getLocalDate(now, user.timezone));
  return fetchPage(query, page, { ...PAGE_ORDERS[state], idColumn: 'specimens.id' });
}

export function countDueSpecimens(db: Database, user: CurrentUser, now: string): Promise<DueCounts> {
  const today = getLocalDate(now, user.timezone);
  return db
    .selectFrom('specimens')
    .select(sql<number>`count(*) filter (where due_on = ${today})::integer`.as('today_count'))
    .select(sql<number>`count(*) filter (where due_on < ${today})::integer`.as('overdue_count'))
    .where('company_id', '=', user.company_id)
    .where('awaiting_test', '=', true)
    .where('due_on', '<=', today)
    .executeTakeFirstOrThrow();
}

export function listSampleCorrections(db: Database, user: CurrentUser, sampleId: string): Promise<ResultCorrection[]> {
  return db
    .selectFrom('result_corrections as corrections')
    .innerJoin('users as testers', 'testers.id', 'corrections.tested_by')
    .innerJoin('users as correctors', 'correctors.id', 'corrections.corrected_by')
    .select(['corrections.id', 'specimen_id', 'load_kn', 'area_mm2', 'strength_mpa', 'tested_at'])
    .select(['reason', 'corrected_at', 'testers.name as tested_by_name', 'correctors.name as corrected_by_name'])
    .where('corrections.company_id', '=', user.company_id)
    .where('specimen_id', 'in', db.selectFrom('specimens').select('id').where('sample_id', '=', sampleId))
    .orderBy('sequence')
    .execute();
}
