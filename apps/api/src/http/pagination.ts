import { idSchema, type Page, type PageQuery } from '@pourpace/shared/schemas/common';
import { sql, type Expression, type SelectQueryBuilder } from 'kysely';
import { createFieldError, type ApiError } from './api-error.ts';
import { isDataException } from './database-errors.ts';

const UUID_LENGTH = 36;

interface PageOrder<Row> {
  sortExpression: Expression<unknown>;
  /** The qualified id column, which orders rows with equal sort values. */
  idColumn: string;
  direction: 'asc' | 'desc';
  /** The value of `sortExpression` for a selected row. */
  getSortValue(row: Row): string;
}

function createCursorError(): ApiError {
  return createFieldError('cursor', 'cursor_invalid', 'expected the next_cursor of an earlier page');
}

function encodeCursor(id: string, sortValue: string): string {
  return Buffer.from(id + sortValue).toString('base64url');
}

function decodeCursor(cursor: string): { id: string; sortValue: string } {
  const text = Buffer.from(cursor, 'base64url').toString();
  const id = idSchema.safeParse(text.slice(0, UUID_LENGTH));
  if (!id.success) throw createCursorError();
  return { id: id.data, sortValue: text.slice(UUID_LENGTH) };
}

/** Runs `query` for one page. Keyset pagination keeps late pages as fast as the first. */
export async function fetchPage<Schema, Table extends keyof Schema, Row extends { id: string }>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  { limit, cursor }: PageQuery,
  { sortExpression, idColumn, direction, getSortValue }: PageOrder<NoInfer<Row>>,
): Promise<Page<Row>> {
  let pageQuery = query
    .orderBy(sortExpression, direction)
    .orderBy(sql.ref(idColumn), direction)
    .limit(limit + 1);
  if (cursor) {
    const { id, sortValue } = decodeCursor(cursor);
    const operator = direction === 'asc' ? '>' : '<';
    pageQuery = pageQuery.where(sql`(${sortExpression}, ${sql.ref(idColumn)})`, operator, sql`(${sortValue}, ${id})`);
  }
  const rows: Row[] = await pageQuery.execute().catch((error) => {
    // Only PostgreSQL knows the type that the cursor's sort value must have.
    throw cursor && isDataException(error) ? createCursorError() : error;
  });
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return { items: rows.slice(0, limit), next_cursor: lastRow ? encodeCursor(lastRow.id, getSortValue(lastRow)) : null };
}

/** The list format for a list that is returned whole. */
export function createSinglePage<Item>(items: Item[]): Page<Item> {
  return { items, next_cursor: null };
}

/** Alphabetical order for a query on one table. */
export const NAME_ORDER: PageOrder<{ name: string }> = {
  sortExpression: sql.ref('name'),
  idColumn: 'id',
  direction: 'asc',
  getSortValue: (row) => row.name,
};
