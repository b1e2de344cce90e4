import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Dialog, SettingsGroup, SettingsRow } from '@/components/core';
import { COLORS } from '@/constants/design';
import { signOut } from '@/hooks/useProfile';

export function AccountActions(): ReactElement {
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  return (
    <>
      <SettingsGroup>
        <SettingsRow
          icon="logout"
          color={COLORS.secondaryText}
          title="Sign out"
          onPress={() => setIsConfirmingSignOut(true)}
        />
        <SettingsRow
          icon="delete-outline"
          title="Delete my account"
          isDestructive
          onPress={() => router.navigate('/delete-account')}
        />
      </SettingsGroup>
      {isConfirmingSignOut && (
        <Dialog
          icon="logout"
          title="Sign out?"
          message="Your pickup codes are removed from this phone until you sign in again."
          confirmLabel="Sign out"
          onConfirm={signOut}
          onCancel={() => setIsConfirmingSignOut(false)}
        />
      )}
    </>
  );
}
