import type { Page } from '@pourpace/shared/schemas/common';
import type { Site, SiteInput, NewSite, SiteQuery } from '@pourpace/shared/schemas/sites';
import type { ServerContext } from '../../context.ts';
import {
  deleteCompanyRecord,
  getCompanyRecord,
  insertCompanyRecord,
  updateCompanyRecord,
} from '../../db/company-records.ts';
import { matchSearch } from '../../db/search.ts';
import { runTransaction } from '../../db/transaction.ts';
import { fetchPage, NAME_ORDER } from '../../http/pagination.ts';
import type { CurrentUser } from '../auth/accounts.ts';
import { publishMasterDataUpdate } from '../master-data/master-data-events.ts';

const SEARCH_COLUMNS = ['name', 'address'] as const;

export function listSites(
  { db }: ServerContext,
  { company_id }: CurrentUser,
  { customer_id, active, search, ...page }: SiteQuery,
): Promise<Page<Site>> {
  let query = db.selectFrom('sites').selectAll().where('company_id', '=', company_id);
  if (customer_id) query = query.where('customer_id', '=', customer_id);
  if (active !== undefined) query = query.where('active', '=', active);
  if (search) query = query.where(matchSearch(SEARCH_COLUMNS, search));
  return fetchPage(query, page, NAME_ORDER);
}

export function getSite({ db }: ServerContext, { company_id }: CurrentUser, id: string): Promise<Site> {
  return getCompanyRecord(db, 'sites', { company_id, id });
}

export function createSite({ db }: ServerContext, { company_id }: CurrentUser, input: NewSite): Promise<Site> {
  return insertCompanyRecord(db, 'sites', { ...input, company_id });
}

export function updateSite(
  context: ServerContext,
  { company_id }: CurrentUser,
  id: string,
  changes: Partial<SiteInput>,
): Promise<Site> {
  return runTransaction(context, async (transaction) => {
    const site = await updateCompanyRecord(transaction.db, 'sites', { company_id, id }, changes);
    await publishMasterDataUpdate(transaction, company_id);
    return site;
  });
}

export function deleteSite({ db }: ServerContext, { company_id }: CurrentUser, id: string): Promise<void> {
  return deleteCompanyRecord(db, 'sites', { company_id, id });
}
