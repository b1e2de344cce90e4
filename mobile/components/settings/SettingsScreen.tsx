import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AccountActions } from './AccountActions';
import { NoticeChannelPicker } from './NoticeChannelPicker';
import { ProfileCard } from './ProfileCard';
import { RoleSwitcher } from './RoleSwitcher';
import { AppText, OfflineBanner, Screen, SettingsGroup, SettingsRow } from '@/components/core';
import { COLORS } from '@/constants/design';
import { useDeviceActions } from '@/hooks/useDeviceActions';
import { useProfileSync } from '@/hooks/useProfile';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { useActiveRole, useUser } from '@/store/session';

/** The last tab of every role. */
export function SettingsScreen(): ReactElement | null {
  const user = useUser();
  const activeRole = useActiveRole();
  const { openServerPage } = useDeviceActions();
  useRefetchOnFocus(useProfileSync().refetch);

  if (!user || !activeRole) {
    return null;
  }
  return (
    <Screen title="Settings">
      <OfflineBanner message="Changes to your account need a connection." />
      <ProfileCard user={user} />
      <RoleSwitcher roles={user.roles} activeRole={activeRole} />
      <NoticeChannelPicker user={user} />
      <SettingsGroup>
        {activeRole === 'merchant' && (
          <SettingsRow
            icon="vpn-key"
            title="API access"
            subtitle="Keys, embed map and store plugin"
            onPress={() => router.navigate('/api-access')}
          />
        )}
        <SettingsRow
          icon="shield"
          color={COLORS.success}
          title="Privacy"
          subtitle="No ads, no sale of your data"
          onPress={() => openServerPage('/privacy')}
        />
      </SettingsGroup>
      <AccountActions />
      <AppText variant="caption" color={COLORS.mutedText} align="center">
        Cornerpost {Constants.expoConfig?.version}
      </AppText>
    </Screen>
  );
}
