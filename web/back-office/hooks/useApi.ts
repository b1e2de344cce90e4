import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useParams } from 'react-router';
import { showSuccessSnackbar } from '../components/snackbar';
import { http } from '../lib/http';

/** Reads `path`. While only `params` change, the previous result stays on screen. */
export function useApiQuery<Result>(
  path: string,
  params: object = {},
  refetchInterval?: number,
): UseQueryResult<Result> {
  return useQuery({
    queryKey: [path, params],
    queryFn: async ({ signal }) => (await http.get<Result>(path, { params, signal })).data,
    placeholderData: (previous, previousQuery) => (previousQuery?.queryKey[0] === path ? previous : undefined),
    refetchInterval,
  });
}

/** Reads the member of `collectionPath` that the route's `id` parameter names. */
export function useRouteResource<Resource>(collectionPath: string, refetchInterval?: number): UseQueryResult<Resource> {
  const { id = '' } = useParams();
  return useApiQuery(`${collectionPath}/${encodeURIComponent(id)}`, {}, refetchInterval);
}

/** Runs a write, refreshes everything on screen, and then confirms with `successMessage`. */
export function useApiMutation<Result, Input = void>(
  mutationFn: (input: Input) => Promise<Result>,
  successMessage: string,
): UseMutationResult<Result, Error, Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    async onSuccess() {
      queryClient.removeQueries({ type: 'inactive' });
      await queryClient.invalidateQueries();
      showSuccessSnackbar(successMessage);
    },
    // A refusal often means that the screen is out of date, and a timeout can follow a commit.
    onError: () => void queryClient.invalidateQueries(),
  });
}
