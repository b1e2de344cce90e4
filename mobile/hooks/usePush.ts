import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { PARCELS_QUERY_KEY } from './useParcels';
import { savePushToken } from '@/apis/profile';
import { useServices } from '@/context/services';
import { showSnackbar } from '@/store/snackbar';

const TEXT_BY_KIND = { ready: 'A parcel is ready to collect', delivered: 'Your parcel was collected' };

/** Registers the device for the signed-in user, and refreshes the parcels on each push message. */
export function usePush(): void {
  const { pushGateway } = useServices();
  const queryClient = useQueryClient();

  // As a query, the idempotent registration runs once per start and is repeated on reconnection until it succeeds.
  useQuery({
    queryKey: ['push-token'],
    queryFn: async () => {
      const token = await pushGateway.register();
      if (token) {
        await savePushToken(token);
      }
      return token;
    },
    staleTime: Infinity,
  });

  useEffect(
    () =>
      pushGateway.onMessage(({ kind }) => {
        showSnackbar(TEXT_BY_KIND[kind], 'info');
        void queryClient.invalidateQueries({ queryKey: PARCELS_QUERY_KEY });
      }),
    [pushGateway, queryClient],
  );
}
