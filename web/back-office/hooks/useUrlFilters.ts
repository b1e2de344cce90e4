import { useSearchParams } from 'react-router';

export type Filters = Record<string, string | undefined>;

/** Keeps a list's filters in the URL, under the names that the API uses. A change returns to the first page. */
export function useUrlFilters(): [Filters, (changes: Filters) => void] {
  const [searchParams, setSearchParams] = useSearchParams();

  function updateFilters(changes: Filters): void {
    // searchParams lags behind the URL until the last change has rendered, and would drop that change.
    const currentFilters = Object.fromEntries(new URLSearchParams(location.search));
    const entries = Object.entries({ ...currentFilters, ...changes, cursor: '' }).filter(([, value]) => value);
    setSearchParams(entries, { replace: true });
  }

  return [Object.fromEntries(searchParams), updateFilters];
}
