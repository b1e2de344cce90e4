import type { Page } from '@cornerpost/contracts';
import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

type SequencedTable = PgTable & { id: PgColumn; sequenceNo: PgColumn };

/** A cursor is the id of the previous page's last row. Order the query by `sequenceNo`, descending. */
export function matchRowsAfterCursor(table: SequencedTable, cursor: string | undefined): SQL | undefined {
  return cursor === undefined
    ? undefined
    : sql`${table.sequenceNo} < (select ${table.sequenceNo} from ${table} where ${table.id} = ${cursor})`;
}

/** Like `matchRowsAfterCursor`, for a query ordered by `sortKey` and then `id`, both ascending. */
export function matchSortedRowsAfterCursor(
  table: PgTable & { id: PgColumn },
  sortKey: PgColumn | SQL,
  cursor: string | undefined,
): SQL | undefined {
  return cursor === undefined
    ? undefined
    : sql`(${sortKey}, ${table.id}) > (select ${sortKey}, ${table.id} from ${table} where ${table.id} = ${cursor})`;
}

/** Select `limit + 1` rows: the extra row shows that another page follows. */
export function createPage<Row extends { id: string }>(rows: Row[], limit: number): Page<Row> {
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? (items.at(-1)?.id ?? null) : null };
}
