import type { ImportedCustomer, ImportError } from '@pourpace/shared/schemas/imports';
import { getNameKey, getTaxIdKey } from './customer-index.ts';
import type { ValidRow } from './row-validation.ts';

type GetText = (customer: ImportedCustomer) => string;

/** The rows whose value differs from that of the first row with the same key. An empty key matches no row. */
function findContradictions(
  rows: ValidRow[],
  getKey: GetText,
  getValue: GetText,
): { row: number; other_row: number }[] {
  const firstRowsByKey = new Map<string, ValidRow>();
  return rows.flatMap((row) => {
    const key = getKey(row.customer);
    const firstRow = firstRowsByKey.get(key) ?? row;
    if (key) firstRowsByKey.set(key, firstRow);
    const isConsistent = getValue(row.customer) === getValue(firstRow.customer);
    return isConsistent ? [] : [{ row: row.rowNumber, other_row: firstRow.rowNumber }];
  });
}

function findTaxIdConflicts(rows: ValidRow[]): ImportError[] {
  const getTaxId: GetText = ({ tax_id }) => getTaxIdKey(tax_id);
  const getName: GetText = ({ name }) => getNameKey(name);
  return findContradictions(rows, getTaxId, getName).map((rowNumbers) => ({
    ...rowNumbers,
    field: 'tax_id',
    reason: 'tax_id_conflict',
    message: `tax_id: row ${rowNumbers.other_row} has the same tax_id with another name`,
  }));
}

function findSiteConflicts(rows: ValidRow[]): ImportError[] {
  const getSiteKey: GetText = ({ name, tax_id, site }) =>
    site ? JSON.stringify([getNameKey(name), getTaxIdKey(tax_id), getNameKey(site.name)]) : '';
  const getPin: GetText = ({ site }) => `${site?.lat},${site?.lng}`;
  return findContradictions(rows, getSiteKey, getPin).map((rowNumbers) => ({
    ...rowNumbers,
    field: 'site_name',
    reason: 'site_conflict',
    message: `site_name: row ${rowNumbers.other_row} has the same site with other coordinates`,
  }));
}

/** Rows that would be merged with an earlier row although they contradict it. */
export function findRowConflicts(rows: ValidRow[]): ImportError[] {
  return [...findTaxIdConflicts(rows), ...findSiteConflicts(rows)];
}
