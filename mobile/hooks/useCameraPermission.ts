import { useQuery } from '@tanstack/react-query';
import { useIsScreenActive } from './useIsScreenActive';
import { useServices } from '@/context/services';

/** Asks for the camera when it is first needed, and checks again on each return, such as from the system settings. */
export function useCameraPermission(): 'pending' | 'granted' | 'denied' {
  const { camera } = useServices();
  const { data: isGranted, isPending } = useQuery({
    queryKey: ['camera-permission'],
    // Only the first check prompts: a prompt deactivates the app, so prompting on every return would loop.
    queryFn: ({ client, queryKey }) =>
      camera.checkPermission({ canPrompt: client.getQueryData(queryKey) === undefined }),
    enabled: useIsScreenActive(),
    gcTime: Infinity,
  });

  if (isPending) {
    return 'pending';
  }
  return isGranted ? 'granted' : 'denied';
}
