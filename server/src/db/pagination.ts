import type { Page } from '@cornerpost/contracts';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { createFieldError } from '../errors';
import type { Executor } from './client';

type PagedTable = PgTable & { id: PgColumn };

/** A cursor is the id of the previous page's last row. Returns that row's `sortKey`, as text to keep its precision. */
export async function selectCursorKey(
  db: Executor,
  table: PagedTable,
  sortKey: PgColumn | SQL,
  cursor: string,
  ownerCondition?: SQL,
): Promise<string> {
  const [row] = await db
    .select({ sortKey: sql<string>`${sortKey}::text` })
    .from(table)
    .where(and(eq(table.id, cursor), ownerCondition));
  if (!row) {
    throw createFieldError('cursor', 'Expected the nextCursor of an earlier page');
  }
  return row.sortKey;
}

/** For a query ordered by `sequenceNo`, descending. The cursor's row must match `ownerCondition`. */
export async function matchRowsAfterCursor(
  db: Executor,
  table: PagedTable & { sequenceNo: PgColumn },
  cursor: string | undefined,
  ownerCondition?: SQL,
): Promise<SQL | undefined> {
  return cursor === undefined
    ? undefined
    : sql`${table.sequenceNo} < ${await selectCursorKey(db, table, table.sequenceNo, cursor, ownerCondition)}`;
}

/** For a query ordered by `sortKey` and then `id`, both ascending. */
export async function matchSortedRowsAfterCursor(
  db: Executor,
  table: PagedTable,
  sortKey: PgColumn | SQL,
  cursor: string | undefined,
): Promise<SQL | undefined> {
  return cursor === undefined
    ? undefined
    : sql`(${sortKey}, ${table.id}) > (${await selectCursorKey(db, table, sortKey, cursor)}, ${cursor})`;
}

/** Select `limit + 1` rows: the extra row shows that another page follows. */
export function createPage<Row extends { id: string }>(rows: Row[], limit: number): Page<Row> {
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? (items.at(-1)?.id ?? null) : null };
}
