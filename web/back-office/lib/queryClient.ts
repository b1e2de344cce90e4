import { QueryClient } from '@tanstack/react-query';
import { useSessionStore } from './session';

// With networkMode 'always', a request made offline fails at once instead of being sent later.
export const queryClient = new QueryClient({
  defaultOptions: { queries: { retry: false, networkMode: 'always' }, mutations: { networkMode: 'always', gcTime: 0 } },
});

useSessionStore.subscribe(({ session }) => {
  if (!session) {
    queryClient.clear();
  }
});
