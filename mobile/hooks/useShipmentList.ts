import { shipmentPageSchema, type Page, type Shipment } from '@cornerpost/contracts';
import {
  skipToken,
  useInfiniteQuery,
  useQuery,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { fetchShipmentPage } from '@/apis/shipments';
import { getPersistedOptions } from '@/lib/queryStorage';
import { filterShipments, isFilterActive, type ShipmentFilter } from '@/lib/shipmentFilter';
import { useUser } from '@/store/session';

/** Also the number of shipments that stay available offline. */
export const SHIPMENT_PAGE_SIZE = 100;
const MAX_RECENT_POINT_COUNT = 5;
const STORED_PAGE_QUERY_KEY = ['storedShipmentPage'];

/** Starts the key of every list and detail. It holds the merchant's id, since a user can be moved to another one. */
export function useShipmentsQueryKey(): QueryKey {
  return ['shipments', useUser()?.merchantId];
}

/** The first page of the unfiltered list, which is the only page that survives a restart. */
export function useStoredShipmentPage(): UseQueryResult<Page<Shipment>> {
  return useQuery({ ...getPersistedOptions(STORED_PAGE_QUERY_KEY, shipmentPageSchema), queryFn: skipToken });
}

export function flattenPages({ pages }: { pages: Page<Shipment>[] }): Shipment[] {
  return pages.flatMap(({ items }) => items);
}

function useShipmentPages(filter: ShipmentFilter): UseInfiniteQueryResult<Shipment[]> {
  return useInfiniteQuery({
    queryKey: [...useShipmentsQueryKey(), 'list', filter],
    queryFn: async ({ client, pageParam: cursor, signal }) => {
      const page = await fetchShipmentPage({ ...filter, cursor, limit: SHIPMENT_PAGE_SIZE }, signal);
      if (!cursor && !isFilterActive(filter)) {
        client.setQueryData(STORED_PAGE_QUERY_KEY, page);
      }
      return page;
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: flattenPages,
  });
}

export interface ShipmentListState extends Pick<
  UseQueryResult<Shipment[]>,
  'data' | 'dataUpdatedAt' | 'error' | 'isFetching' | 'refetch'
> {
  /** True when the server did not answer and the stored page, which stands in, lacks older shipments. */
  isIncomplete: boolean;
  /** Null after the last page. */
  nextPage: { load: () => void; isPending: boolean; error: Error | null } | null;
}

/** Lists the shipments that match `filter`, newest first. Until the server answers, the stored page is filtered. */
export function useShipmentList(filter: ShipmentFilter): ShipmentListState {
  const storedQuery = useStoredShipmentPage();
  // Observed under every filter, so that each write and reconnection refreshes the stored page.
  useShipmentPages({});
  const pagesQuery = useShipmentPages(filter);
  const { data, dataUpdatedAt, error, isFetching, refetch, isFetchNextPageError } = pagesQuery;

  if (data) {
    const nextPage = {
      load: () => void pagesQuery.fetchNextPage({ cancelRefetch: false }),
      isPending: isFetching,
      error: isFetchNextPageError ? error : null,
    };
    return {
      data,
      dataUpdatedAt,
      error: isFetchNextPageError ? null : error,
      isFetching,
      refetch,
      isIncomplete: false,
      nextPage: pagesQuery.hasNextPage ? nextPage : null,
    };
  }

  const storedMatches = storedQuery.data && filterShipments(storedQuery.data.items, filter);
  return {
    // An empty result waits for the server, which also searches the older shipments.
    data: error || storedMatches?.length ? storedMatches : undefined,
    dataUpdatedAt: storedQuery.dataUpdatedAt,
    error,
    isFetching,
    refetch,
    isIncomplete: Boolean(error && storedQuery.data?.nextCursor),
    nextPage: null,
  };
}

/** The points of the merchant's newest shipments, most recent first. */
export function useRecentPointIds(): string[] {
  const shipments = useStoredShipmentPage().data?.items;
  return useMemo(
    () => [...new Set(shipments?.map(({ pointId }) => pointId))].slice(0, MAX_RECENT_POINT_COUNT),
    [shipments],
  );
}
