import { sql, type Expression, type SqlBool } from 'kysely';

/** The LIKE pattern for text that contains `search`. Wildcard characters are taken literally. */
export function createSearchPattern(search: string): string {
  return `%${search.replace(/[\\%_]/g, '\\$&')}%`;
}

/** The condition that any of `columns` contains `search`, ignoring case. */
export function matchSearch(columns: readonly string[], search: string): Expression<SqlBool> {
  const conditions = columns.map((column) => sql`${sql.ref(column)} ilike ${createSearchPattern(search)}`);
  return sql`(${sql.join(conditions, sql` or `)})`;
}
