import { and, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

const TRIGRAM_LENGTH = 3;

/** Escapes after folding, because folding turns full-width characters into LIKE wildcards. */
function foldAndEscape(word: string): SQL {
  return sql`regexp_replace(fold_search_text(${word}), '[\\\\%_]', '\\\\\\&', 'g')`;
}

/** Matches the rows whose search text holds every word of `search`, ignoring case and accents. */
export function matchSearchWords(searchTextColumn: PgColumn, search: string | undefined): SQL | undefined {
  // These are the separators of fold_search_text.
  const words = search?.match(/[^\s#-]+/g) ?? [];
  // A trigram index finds a word of one or two characters only at the start of a word.
  const prefix = words.some((word) => word.length >= TRIGRAM_LENGTH) ? '%' : '% ';
  return and(...words.map((word) => sql`${searchTextColumn} like ${prefix} || ${foldAndEscape(word)} || '%'`));
}
