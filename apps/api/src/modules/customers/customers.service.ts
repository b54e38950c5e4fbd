import type { Page } from '@pourpace/shared/schemas/common';
import type { Customer, CustomerInput, NewCustomer, CustomerQuery } from '@pourpace/shared/schemas/customers';
import type { ServerContext } from '../../context.ts';
import {
  deleteCompanyRecord,
  getCompanyRecord,
  insertCompanyRecord,
  updateCompanyRecord,
} from '../../db/company-records.ts';
import { matchSearch } from '../../db/search.ts';
import { fetchPage, NAME_ORDER } from '../../http/pagination.ts';
import type { CurrentUser } from '../auth/accounts.ts';

const SEARCH_COLUMNS = ['name', 'tax_id', 'email'] as const;

export function listCustomers(
  { db }: ServerContext,
  { company_id }: CurrentUser,
  { active, search, ...page }: CustomerQuery,
): Promise<Page<Customer>> {
  let query = db.selectFrom('customers').selectAll().where('company_id', '=', company_id);
  if (active !== undefined) query = query.where('active', '=', active);
  if (search) query = query.where(matchSearch(SEARCH_COLUMNS, search));
  return fetchPage(query, page, NAME_ORDER);
}

export function getCustomer({ db }: ServerContext, { company_id }: CurrentUser, id: string): Promise<Customer> {
  return getCompanyRecord(db, 'customers', { company_id, id });
}

export function createCustomer(
  { db }: ServerContext,
  { company_id }: CurrentUser,
  input: NewCustomer,
): Promise<Customer> {
  return insertCompanyRecord(db, 'customers', { ...input, company_id });
}

export function updateCustomer(
  { db }: ServerContext,
  { company_id }: CurrentUser,
  id: string,
  changes: Partial<CustomerInput>,
): Promise<Customer> {
  return updateCompanyRecord(db, 'customers', { company_id, id }, changes);
}

export function deleteCustomer({ db }: ServerContext, { company_id }: CurrentUser, id: string): Promise<void> {
  return deleteCompanyRecord(db, 'customers', { company_id, id });
}
