import type { ImportQuery, ImportResult } from '@pourpace/shared/schemas/imports';
import type { ServerContext } from '../../context.ts';
import { runTransaction } from '../../db/transaction.ts';
import type { CurrentUser } from '../auth/accounts.ts';
import { readCustomerFile } from './customer-file.ts';
import { ImportPlan } from './import-plan.ts';
import { insertCustomers, insertSites, listStoredCustomers, lockCompanyImports } from './imports.queries.ts';
import { findRowConflicts } from './row-conflicts.ts';
import { validateRows } from './row-validation.ts';

const MAX_REPORTED_ERROR_COUNT = 200;

/** Adds the file's new customers and sites, unless it has an error or `dry_run` is set. Changes no stored record. */
export function importCustomers(
  context: ServerContext,
  { company_id }: CurrentUser,
  bytes: Buffer,
  { dry_run, encoding }: ImportQuery,
): Promise<ImportResult> {
  const file = readCustomerFile(bytes, encoding);
  const { rows, errors: valueErrors } = validateRows(file.rows);
  const fileErrors = [...file.errors, ...valueErrors, ...findRowConflicts(rows)];

  return runTransaction(context, async ({ db }) => {
    await lockCompanyImports(db, company_id);
    const plan = new ImportPlan(await listStoredCustomers(db, company_id));
    for (const row of rows) plan.addRow(row);
    const errors = [...fileErrors, ...plan.errors].sort((a, b) => a.row - b.row);
    if (!dry_run && errors.length === 0) {
      await insertCustomers(db, company_id, [...plan.newCustomersById.values()]);
      await insertSites(db, company_id, plan.newSites);
    }
    return {
      items: plan.items,
      errors: errors.slice(0, MAX_REPORTED_ERROR_COUNT),
      error_count: errors.length,
      ignored_columns: file.ignoredColumns,
    };
  });
}
