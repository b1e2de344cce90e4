import type { ReactElement } from 'react';
import { OfflineBanner, Screen } from '@/components/core';
import { ProfileRows } from '@/components/settings';
import { useUser } from '@/store/session';

export default function ProfileRoute(): ReactElement {
  const user = useUser();
  return (
    <Screen title="Profile" hasBackButton>
      <OfflineBanner />
      {user && <ProfileRows user={user} />}
    </Screen>
  );
}
