import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { NewCustomer, NewSite, StoredCustomer } from './import-plan.ts';

/** Runs a company's imports one at a time, so that each sees the records that the previous one added. */
export async function lockCompanyImports(db: Database, companyId: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('pourpace.import'), hashtext(${companyId}))`.execute(db);
}

/** Includes deactivated customers and sites, so that an import does not add them again. */
export function listStoredCustomers(db: Database, companyId: string): Promise<StoredCustomer[]> {
  return db
    .selectFrom('customers')
    .select(['id', 'name', 'tax_id'])
    .select(sql<string[]>`array(select name from sites where sites.customer_id = customers.id)`.as('site_names'))
    .where('company_id', '=', companyId)
    .execute();
}

// The rows of each insert are one JSON parameter, because a statement can have at most 65,535 parameters.

export async function insertCustomers(db: Database, companyId: string, customers: NewCustomer[]): Promise<void> {
  await sql`
    insert into customers (company_id, id, name, tax_id, phone, email)
    select ${companyId}, id, name, tax_id, phone, email
    from json_populate_recordset(null::customers, ${JSON.stringify(customers)})
  `.execute(db);
}

export async function insertSites(db: Database, companyId: string, sites: NewSite[]): Promise<void> {
  await sql`
    insert into sites (company_id, customer_id, name, address, lat, lng)
    select ${companyId}, customer_id, name, address, lat, lng
    from json_populate_recordset(null::sites, ${JSON.stringify(sites)})
  `.execute(db);
}
