import type { ReactElement } from 'react';
import { Banner } from './Banner';
import { useIsOnline } from '@/hooks/useIsOnline';

/** Renders nothing while the device is online. The default message suits a screen whose action needs the server. */
export function OfflineBanner({
  message = 'Connect to the internet to continue.',
}: {
  message?: string;
}): ReactElement | null {
  return useIsOnline() ? null : <Banner icon="cloud-off" title="You are offline" message={message} />;
}
