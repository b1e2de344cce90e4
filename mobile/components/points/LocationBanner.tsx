import type { ReactElement } from 'react';
import { Banner } from '@/components/core';
import { COLORS } from '@/constants/design';
import { useDeviceActions } from '@/hooks/useDeviceActions';
import type { LocationFailure } from '@/lib/device/location';

const TEXTS: Record<LocationFailure, { title: string; message: string }> = {
  denied: { title: 'No location access', message: 'Allow it, or search by city.' },
  disabled: { title: 'Your phone’s location is off', message: 'Turn it on, or search by city.' },
  unavailable: { title: 'We could not find you', message: 'Try again, or search by city.' },
};

interface LocationBannerProps {
  failure: LocationFailure;
  isLocating: boolean;
  onRetry: () => void;
}

export function LocationBanner({ failure, isLocating, onRetry }: LocationBannerProps): ReactElement {
  const { openSystemSettings } = useDeviceActions();
  const action =
    failure === 'denied'
      ? { label: 'Open settings', onPress: () => void openSystemSettings() }
      : { label: 'Retry', onPress: onRetry, isPending: isLocating };
  return <Banner {...TEXTS[failure]} icon="location-off" color={COLORS.actionText} action={action} />;
}
