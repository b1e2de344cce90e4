import type { Coordinates } from '@cornerpost/contracts';
import { useQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import { useIsScreenActive } from './useIsScreenActive';
import { useServices } from '@/context/services';
import type { LocationFailure, LocationResult } from '@/lib/device/location';

const POSITION_STALE_TIME_MS = 2 * 60_000;

interface UserLocation {
  coordinates: Coordinates | null;
  failure: LocationFailure | null;
  isLocating: boolean;
  requestLocation: () => void;
}

/** Locates the user when the screen first shows, and again on return to it, such as from the system settings. */
export function useUserLocation(): UserLocation {
  const { location } = useServices();
  // On Android the prompt sends the app to the background, so prompting on every return would loop.
  const canPromptRef = useRef(true);

  function getPosition(): Promise<LocationResult> {
    const canPrompt = canPromptRef.current;
    canPromptRef.current = false;
    return location.getPosition({ canPrompt });
  }

  const { data, isFetching, refetch } = useQuery({
    queryKey: ['location'],
    queryFn: getPosition,
    enabled: useIsScreenActive(),
    staleTime: ({ state }) => (state.data?.status === 'located' ? POSITION_STALE_TIME_MS : 0),
    gcTime: 0,
  });

  return {
    coordinates: data?.status === 'located' ? data.coordinates : null,
    failure: data && data.status !== 'located' ? data.status : null,
    isLocating: isFetching,
    requestLocation: () => {
      canPromptRef.current = true;
      void refetch();
    },
  };
}
