import { formatPhone, type User } from '@cornerpost/contracts';
import { useState, type ReactElement } from 'react';
import { NameDialog } from './NameDialog';
import { openContactForm } from './openContactForm';
import { AppText, SectionLabel, SettingsGroup, SettingsRow } from '@/components/core';
import { COLORS } from '@/constants/design';

export function ProfileRows({ user: { name, email, phone } }: { user: User }): ReactElement {
  const [isEditingName, setIsEditingName] = useState(false);
  return (
    <>
      <SettingsGroup>
        <SettingsRow
          icon="person-outline"
          color={COLORS.selection}
          title="Name"
          subtitle={name || 'Add your name'}
          onPress={() => setIsEditingName(true)}
        />
      </SettingsGroup>
      <SectionLabel>Contacts</SectionLabel>
      <SettingsGroup>
        <SettingsRow
          icon="alternate-email"
          title="E-mail"
          subtitle={email ?? 'Add an e-mail address'}
          onPress={() => openContactForm('email')}
        />
        <SettingsRow
          icon="phone-iphone"
          title="Phone"
          subtitle={phone ? formatPhone(phone) : 'Add a phone number'}
          onPress={() => openContactForm('phone')}
        />
      </SettingsGroup>
      <AppText variant="caption" color={COLORS.mutedText}>
        Parcels sent to either contact appear in this account, and you can sign in with either.
      </AppText>
      {isEditingName && <NameDialog name={name} onClose={() => setIsEditingName(false)} />}
    </>
  );
}
