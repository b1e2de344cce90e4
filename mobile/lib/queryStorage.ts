import { hashKey, type QueryKey } from '@tanstack/react-query';
import { z, type ZodType } from 'zod';
import { listUserKeys, readUserValue, removeUserValues, writeUserValue } from './userStorage';

const KEY_PREFIX = 'query:';

// Android's AsyncStorage holds 2 MB a value and 6 MB in all, shared with the session, the codes and the points.
const MAX_ENTRY_CHARACTERS = 600_000;
const MAX_TOTAL_CHARACTERS = 1_500_000;
const MAX_ENTRY_COUNT = 60;

const entrySchema = z.object({
  data: z.unknown(),
  updatedAt: z.number(),
  isPinned: z.boolean(),
  characterCount: z.int(),
});
type Entry = z.infer<typeof entrySchema>;

/** Mirrors the stored entries, so that a query has its data on the first render. */
const entryByKey = new Map<string, Entry>();

function getStorageKey(queryKey: QueryKey): string {
  return KEY_PREFIX + hashKey(queryKey);
}

function removeEntries(keys: string[]): void {
  keys.forEach((key) => entryByKey.delete(key));
  void removeUserValues(keys);
}

/** Keeps pinned entries first and then the most recently updated, as far as the limits allow. */
function evictEntries(): void {
  const entries = [...entryByKey].sort(
    ([, a], [, b]) => Number(b.isPinned) - Number(a.isPinned) || b.updatedAt - a.updatedAt,
  );
  const evictedKeys: string[] = [];
  let totalCharacters = 0;
  for (const [index, [key, entry]] of entries.entries()) {
    totalCharacters += entry.characterCount;
    if (index >= MAX_ENTRY_COUNT || totalCharacters > MAX_TOTAL_CHARACTERS) {
      evictedKeys.push(key);
    }
  }
  removeEntries(evictedKeys);
}

/** Data over MAX_ENTRY_CHARACTERS is skipped, which leaves the previous entry with its own updatedAt. */
export function saveQueryEntry(queryKey: QueryKey, content: Omit<Entry, 'characterCount'>): void {
  const key = getStorageKey(queryKey);
  const entry = { ...content, characterCount: JSON.stringify(content.data).length };
  if (entry.characterCount <= MAX_ENTRY_CHARACTERS) {
    entryByKey.set(key, entry);
    void writeUserValue(key, entry);
    evictEntries();
  }
}

export async function loadQueryEntries(): Promise<void> {
  const keys = (await listUserKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  await Promise.all(
    keys.map(async (key) => {
      const entry = await readUserValue(key, entrySchema);
      if (entry) {
        entryByKey.set(key, entry);
      }
    }),
  );
}

export function unloadQueryEntries(): void {
  entryByKey.clear();
}

export function removeUnpinnedQueryEntries(): void {
  removeEntries([...entryByKey].filter(([, entry]) => !entry.isPinned).map(([key]) => key));
}

interface PersistedQueryOptions<T> {
  queryKey: QueryKey;
  initialData: () => T | undefined;
  initialDataUpdatedAt: () => number | undefined;
  meta: { isPersisted: true; isPinned: boolean };
}

/**
 * Returns the query options that keep a query's data across restarts. Stored data that does not match `schema` is
 * ignored. A pinned entry is never evicted.
 */
export function getPersistedOptions<T>(
  queryKey: QueryKey,
  schema: ZodType<T>,
  { isPinned = false } = {},
): PersistedQueryOptions<T> {
  const key = getStorageKey(queryKey);
  return {
    queryKey,
    initialData: () => schema.safeParse(entryByKey.get(key)?.data).data,
    initialDataUpdatedAt: () => entryByKey.get(key)?.updatedAt,
    meta: { isPersisted: true, isPinned },
  };
}
