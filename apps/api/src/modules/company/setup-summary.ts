import type { SetupSummary } from '@pourpace/shared/schemas/company';
import { sql, type RawBuilder } from 'kysely';
import type { Database, Tables } from '../../db/database.ts';

function countActiveRows(table: keyof Tables, condition = sql`true`): RawBuilder<number> {
  return sql`(select count(*)::int from ${sql.table(table)} where company_id = companies.id and active and ${condition})`;
}

function hasRows(table: keyof Tables): RawBuilder<boolean> {
  return sql`exists (select from ${sql.table(table)} where company_id = companies.id)`;
}

export function getSetupSummary(db: Database, companyId: string): Promise<SetupSummary> {
  return db
    .selectFrom('companies')
    .select([
      countActiveRows('plants').as('plant_count'),
      countActiveRows('trucks').as('truck_count'),
      countActiveRows('users').as('user_count'),
      countActiveRows('users', sql`role = 'driver'`).as('driver_count'),
      countActiveRows('customers').as('customer_count'),
      countActiveRows('sites').as('site_count'),
      countActiveRows('mix_designs').as('mix_count'),
      countActiveRows('trip_statuses', sql`workflow_version = companies.workflow_version`).as('trip_status_count'),
      countActiveRows('test_standards').as('test_standard_count'),
      hasRows('orders').as('has_orders'),
      sql<boolean>`${hasRows('trucks')} or ${hasRows('orders')}`.as('volume_unit_fixed'),
    ])
    .where('id', '=', companyId)
    .executeTakeFirstOrThrow();
}
