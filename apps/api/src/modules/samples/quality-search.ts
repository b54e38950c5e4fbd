import { sql, type Expression, type SqlBool } from 'kysely';
import { createSearchPattern, matchSearch } from '../../db/search.ts';

const NUMBER_COLUMNS = { samples: 'samples.label', certificates: 'certificates.number' };

/**
 * The condition that `search` occurs in the row's own number, in its order's number, or in the name of the site or
 * customer. The subqueries run once, so a row is filtered before any join.
 */
export function matchNumberOrOrder(
  table: keyof typeof NUMBER_COLUMNS,
  companyId: string,
  search: string,
): Expression<SqlBool> {
  // Numbers have no lower-case letter, so they need no `ilike`, which is slower.
  const pattern = createSearchPattern(search.toUpperCase());
  const siteIds = sql`
    select sites.id from sites join customers on customers.id = sites.customer_id
    where sites.company_id = ${companyId} and ${matchSearch(['sites.name', 'customers.name'], search)}
  `;
  const orderIds = sql`
    select id from orders where company_id = ${companyId} and (number like ${pattern} or site_id in (${siteIds}))
  `;
  return sql`(${sql.ref(NUMBER_COLUMNS[table])} like ${pattern} or ${sql.table(table)}.order_id in (${orderIds}))`;
}
