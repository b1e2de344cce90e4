import { QueryClient, type QueryKey } from '@tanstack/react-query';
import { saveQueryEntry } from './queryStorage';

export const PROFILE_QUERY_KEY = ['profile'];

// The HTTP client owns retries and the offline check. React Query's default mode would replay offline writes.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
    // gcTime 0 releases the input of a write, such as an ID photo, with its screen.
    mutations: { networkMode: 'always', retry: false, gcTime: 0 },
  },
});

queryClient.getQueryCache().subscribe((event) => {
  const { meta, state } = event.query;
  if (event.type === 'updated' && event.action.type === 'success' && meta?.isPersisted) {
    saveQueryEntry(event.query.queryKey as QueryKey, {
      data: state.data,
      updatedAt: state.dataUpdatedAt,
      isPinned: meta.isPinned === true,
    });
  }
});
