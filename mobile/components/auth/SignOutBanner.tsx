import type { ReactElement } from 'react';
import { Banner } from '@/components/core';
import { COLORS } from '@/constants/design';
import { useSignOutStore } from '@/store/session';

/** Says why the user is back on the sign-in screen. */
export function SignOutBanner(): ReactElement | null {
  const reason = useSignOutStore((state) => state.reason);
  if (reason === 'expired') {
    return <Banner icon="schedule" title="Your session has expired" message="Sign in again to continue." />;
  }
  if (reason === 'deleted') {
    return <Banner icon="check-circle-outline" color={COLORS.success} title="Your account was deleted" />;
  }
  return null;
}
