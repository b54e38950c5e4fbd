import type { User } from '@pourpace/shared/schemas/users';
import type { SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../../db/database.ts';
import { createNotFoundError } from '../../http/api-error.ts';

export function selectUsers(db: Database, companyId: string): SelectQueryBuilder<Tables, 'users', User> {
  return db
    .selectFrom('users')
    .select(['id', 'name', 'email', 'role', 'customer_id', 'active', 'joined_at'])
    .select((eb) =>
      eb
        .selectFrom('customers')
        .select('customers.name')
        .whereRef('customers.id', '=', 'users.customer_id')
        .as('customer_name'),
    )
    .where('company_id', '=', companyId);
}

export function getUser(db: Database, companyId: string, id: string): Promise<User> {
  return selectUsers(db, companyId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('users', id));
}

/** Reads one of the company's users and locks the row until the transaction ends. */
export function lockUser(db: Database, companyId: string, id: string): Promise<User> {
  return selectUsers(db, companyId)
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('users', id));
}
