import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { useWrite } from './useWrite';
import { queryClient } from '@/lib/queryClient';
import { RequestError } from '@/lib/requestError';
import { useSnackbarStore } from '@/store/snackbar';

test('reports in a snackbar a failure that arrives after its screen was closed', async () => {
  const send = () => Promise.reject(new RequestError('locker_occupied', 'lockerId is occupied'));
  const { result, unmount } = renderHook(() => useWrite({ send }), {
    wrapper: ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>,
  });

  act(() => result.current.submit());
  unmount();

  await waitFor(() =>
    expect(useSnackbarStore.getState().message?.text).toBe('Locker was just taken. Choose another locker.'),
  );
});
