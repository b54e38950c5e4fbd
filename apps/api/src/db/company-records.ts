import { randomUUID } from 'node:crypto';
import type { Insertable, Kysely, Selectable, Updateable } from 'kysely';
import { createFieldError, createNotFoundError } from '../http/api-error.ts';
import type { Database, Tables } from './database.ts';
import type { CompanyTable } from './tables/common.ts';

type TableNameWith<Columns> = { [Name in keyof Tables]: Tables[Name] extends Columns ? Name : never }[keyof Tables];
type CompanyTableName = TableNameWith<CompanyTable>;

interface RecordKey {
  company_id: string;
  id: string;
}

/** Kysely cannot type a query on a generic table, so these queries see only the columns that such tables share. */
function narrowDatabase(db: Database): Kysely<Record<string, CompanyTable>> {
  return db as never;
}

/** Reads one of the company's rows. Another company's id is `not_found`, like an unknown id. */
export async function getCompanyRecord<Name extends CompanyTableName>(
  db: Database,
  table: Name,
  key: RecordKey,
): Promise<Selectable<Tables[Name]>> {
  const row = await narrowDatabase(db)
    .selectFrom(table as string)
    .selectAll()
    .where('company_id', '=', key.company_id)
    .where('id', '=', key.id)
    .executeTakeFirstOrThrow(() => createNotFoundError(table, key.id));
  return row as Selectable<Tables[Name]>;
}

/** Repeating an `id` returns that row unchanged, so a retry after a lost response inserts no second row. */
export async function insertCompanyRecord<Name extends CompanyTableName>(
  db: Database,
  table: Name,
  values: Insertable<Tables[Name]> & Insertable<CompanyTable>,
): Promise<Selectable<Tables[Name]>> {
  const key = { company_id: values.company_id, id: values.id ?? randomUUID() };
  await narrowDatabase(db)
    .insertInto(table as string)
    .values({ ...values, ...key })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .execute();
  return getCompanyRecord(db, table, key);
}

/** Applies `changes`, which may be empty, to one of the company's rows and returns the row. */
export async function updateCompanyRecord<Name extends CompanyTableName>(
  db: Database,
  table: Name,
  key: RecordKey,
  changes: Updateable<Tables[Name]>,
): Promise<Selectable<Tables[Name]>> {
  const row = await narrowDatabase(db)
    .updateTable(table as string)
    .set({ ...changes, id: key.id })
    .where('company_id', '=', key.company_id)
    .where('id', '=', key.id)
    .returningAll()
    .executeTakeFirstOrThrow(() => createNotFoundError(table, key.id));
  return row as Selectable<Tables[Name]>;
}

/** Deletes one of the company's rows. A foreign key that references it results in `record_in_use`. */
export async function deleteCompanyRecord(db: Database, table: CompanyTableName, key: RecordKey): Promise<void> {
  await narrowDatabase(db)
    .deleteFrom(table as string)
    .where('company_id', '=', key.company_id)
    .where('id', '=', key.id)
    .returning('id')
    .executeTakeFirstOrThrow(() => createNotFoundError(table, key.id));
}

/** Refuses a deactivated record as the value of the request's `field`. */
export function assertRecordActive(record: { id: string; active: boolean }, field: string): void {
  if (!record.active) throw createFieldError(field, 'record_inactive', `record ${record.id} is deactivated`);
}
