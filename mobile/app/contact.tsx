import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AppText, Screen } from '@/components/core';
import { ContactForm } from '@/components/verification';
import { COLORS } from '@/constants/design';
import { useUser } from '@/store/session';

const TEXT_BY_KIND = {
  phone: { noun: 'phone number', introduction: 'We send a code by WhatsApp to check that the number is yours.' },
  email: { noun: 'e-mail', introduction: 'We send a code to check that the address is yours.' },
};

export default function ContactRoute(): ReactElement {
  const kind = useLocalSearchParams().kind === 'phone' ? 'phone' : 'email';
  const currentContact = useUser()?.[kind];
  const { noun, introduction } = TEXT_BY_KIND[kind];
  return (
    <Screen title={`${currentContact ? 'Change' : 'Add'} ${noun}`} hasBackButton>
      <AppText color={COLORS.secondaryText}>{introduction}</AppText>
      <ContactForm purpose="addContact" kind={kind} onSent={() => router.navigate('/contact-code')} />
    </Screen>
  );
}
