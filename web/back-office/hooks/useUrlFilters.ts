import { useSearchParams } from 'react-router';

export type Filters = Record<string, string | undefined>;

/** Keeps a list's filters in the URL, under the names that the API uses. A change returns to the first page. */
export function useUrlFilters(): [Filters, (changes: Filters) => void] {
  const [searchParams, setSearchParams] = useSearchParams();
  const filters = Object.fromEntries(searchParams);

  function updateFilters(changes: Filters): void {
    const entries = Object.entries({ ...filters, ...changes, cursor: '' }).filter(([, value]) => value);
    setSearchParams(entries, { replace: true });
  }

  return [filters, updateFilters];
}
