// Letters that Unicode does not decompose into a base letter and a mark, and the apostrophe that iOS types.
const SEARCH_EQUIVALENTS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  '’': "'",
};

/** Removes case, accents and repeated white space. Apply it to both the query and the searched text. */
export function foldSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[łøđıßæœ’]/g, (character) => SEARCH_EQUIVALENTS[character] ?? character)
    .replace(/\s+/g, ' ')
    .trim();
}

/** The length of a trigram: the server's index finds anything shorter only at the start of a word. */
export const MIN_INFIX_SEARCH_LENGTH = 3;

interface ParsedSearch {
  words: string[];
  /** False when every word is shorter than MIN_INFIX_SEARCH_LENGTH. */
  matchesInsideWords: boolean;
}

/** Splits `search` at the separators of the database's fold_search_text. */
export function parseSearch(search = ''): ParsedSearch {
  const words = search.match(/[^\s#-]+/g) ?? [];
  return { words, matchesInsideWords: words.some((word) => word.length >= MIN_INFIX_SEARCH_LENGTH) };
}

/** Returns the first letters of the first and last words: "MG" for "Marta García". */
export function getInitials(name: string): string {
  const letters = name
    .normalize('NFC')
    .split(/\s+/)
    .flatMap((word) => /[\p{L}\p{N}]/u.exec(word) ?? []);
  const initials = letters.length > 2 ? [letters[0], letters.at(-1)] : letters;
  return initials.join('').toUpperCase();
}

/** Formats as "1 parcel" or "1,200 parcels". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en')} ${count === 1 ? singular : plural}`;
}

/** The name is null once the recipient's data is erased. */
export function formatRecipientName(recipientName: string | null): string {
  return recipientName ?? 'Name removed';
}

/** Formats as "M" or "M · ID required". */
export function formatPackage({ size, requireId }: { size: string; requireId: boolean }): string {
  return requireId ? `${size} · ID required` : size;
}
