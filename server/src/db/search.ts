import { and, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

const TRIGRAM_LENGTH = 3;

function matchWord(searchTextColumn: PgColumn, word: string): SQL {
  // Escape after folding: folding turns full-width characters into LIKE wildcards.
  const escapedWord = sql`regexp_replace(fold_search_text(${word}), '[\\\\%_]', '\\\\\\&', 'g')`;
  // A trigram index can find a shorter word only at the start of a word.
  const prefix = word.length < TRIGRAM_LENGTH ? '% ' : '%';
  return sql`${searchTextColumn} like ${prefix} || ${escapedWord} || '%'`;
}

/** Matches the rows whose search text holds every word of `search`, ignoring case and accents. */
export function matchSearchWords(searchTextColumn: PgColumn, search: string | undefined): SQL | undefined {
  // Hyphens separate words, so that a tracking number typed in groups matches.
  const words = search?.match(/[^\s-]+/g) ?? [];
  return and(...words.map((word) => matchWord(searchTextColumn, word)));
}
