import { assertRecordActive } from '../../db/company-records.ts';
import type { Database } from '../../db/database.ts';
import { createFieldError, createNotFoundError } from '../../http/api-error.ts';

/** Refuses a value of the request's `field` that is not one of the company's active drivers. */
export async function assertActiveDriver(db: Database, companyId: string, id: string, field: string): Promise<void> {
  const user = await db
    .selectFrom('users')
    .select(['id', 'role', 'active'])
    .where('company_id', '=', companyId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('users', id));
  if (user.role !== 'driver')
    throw createFieldError(field, 'not_a_driver', `user ${id} has role ${user.role}; expected driver`);
  assertRecordActive(user, field);
}
