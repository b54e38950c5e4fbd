import { sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Database } from '../../db/database.ts';
import { createSearchPattern, matchSearch } from '../../db/search.ts';

const MAX_LISTED_ID_COUNT = 200;

/**
 * An equivalent of `condition`, which reads a joined table, that is fast inside an OR. If few of `joinedRows` match,
 * it lists their ids, so that PostgreSQL can use the index on `foreignKey`. If many match, it is `condition` itself,
 * because a scan in list order then fills a page early.
 */
async function matchJoinedRows<Schema, Table extends keyof Schema>(
  foreignKey: string,
  joinedRows: SelectQueryBuilder<Schema, Table, { id: string }>,
  condition: Expression<SqlBool>,
): Promise<Expression<SqlBool>> {
  const rows = await joinedRows
    .where(condition)
    .limit(MAX_LISTED_ID_COUNT + 1)
    .execute();
  if (rows.length > MAX_LISTED_ID_COUNT) return condition;
  return sql<boolean>`${sql.ref(foreignKey)} = any(${rows.map((row) => row.id)})`;
}

/**
 * The condition that `search` occurs in the order's number or purchase order, or in its customer's or site's name.
 * The query must join `orders`, `customers` and `sites`.
 */
export async function matchOrderSearch(db: Database, companyId: string, search: string): Promise<Expression<SqlBool>> {
  function matchName(table: 'customers' | 'sites', foreignKey: string): Promise<Expression<SqlBool>> {
    const rows = db.selectFrom(table).select('id').where('company_id', '=', companyId);
    return matchJoinedRows(foreignKey, rows, matchSearch([`${table}.name`], search));
  }
  const [matchesCustomer, matchesSite] = await Promise.all([
    matchName('customers', 'orders.customer_id'),
    matchName('sites', 'orders.site_id'),
  ]);
  const pattern = createSearchPattern(search);
  return sql<boolean>`(orders.search_text like lower(${pattern}) or ${matchesCustomer} or ${matchesSite})`;
}

/** For a record of an order: `matchOrderSearch`, or `search` occurs in the record's own number. */
export async function matchNumberOrOrder(
  db: Database,
  companyId: string,
  columns: { number: string; orderId: string },
  search: string,
): Promise<Expression<SqlBool>> {
  const orders = db
    .selectFrom('orders')
    .leftJoin('customers', 'customers.id', 'orders.customer_id')
    .leftJoin('sites', 'sites.id', 'orders.site_id')
    .select('orders.id')
    .where('orders.company_id', '=', companyId);
  const matchesOrder = await matchJoinedRows(columns.orderId, orders, await matchOrderSearch(db, companyId, search));
  // Numbers have no lower-case letter, so they need no `ilike`, which is slower.
  return sql<boolean>`(${sql.ref(columns.number)} like ${createSearchPattern(search.toUpperCase())} or ${matchesOrder})`;
}
