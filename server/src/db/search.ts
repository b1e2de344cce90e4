import { parseSearch } from '@cornerpost/contracts';
import { and, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

/** Escapes after folding, because folding turns full-width characters into LIKE wildcards. */
function foldAndEscape(word: string): SQL {
  return sql`regexp_replace(fold_search_text(${word}), '[\\\\%_]', '\\\\\\&', 'g')`;
}

/** Matches the rows whose search text holds every word of `search`, ignoring case and accents. */
export function matchSearchWords(searchTextColumn: PgColumn, search: string | undefined): SQL | undefined {
  const { words, matchesInsideWords } = parseSearch(search);
  const prefix = matchesInsideWords ? '%' : '% ';
  return and(...words.map((word) => sql`${searchTextColumn} like ${prefix} || ${foldAndEscape(word)} || '%'`));
}
