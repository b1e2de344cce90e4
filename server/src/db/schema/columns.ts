import { sql, type SQL } from 'drizzle-orm';
import { customType } from 'drizzle-orm/pg-core';

export const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const WITH_TIMEZONE = { withTimezone: true } as const;

/** The expression of a generated column for `matchSearchWords`. Every word in it follows a space. */
export function buildSearchText(...columnNames: string[]): SQL {
  return sql.raw(`fold_search_text(${columnNames.map((name) => `' ' || coalesce(${name}, '')`).join(' || ')})`);
}
