import { sql, type Expression, type SqlBool } from 'kysely';

/** The condition that any of `columns` contains `search`, ignoring case. Wildcard characters are taken literally. */
export function matchSearch(columns: readonly string[], search: string): Expression<SqlBool> {
  const pattern = `%${search.replace(/[\\%_]/g, '\\$&')}%`;
  const conditions = columns.map((column) => sql`${sql.ref(column)} ilike ${pattern}`);
  return sql`(${sql.join(conditions, sql` or `)})`;
}
