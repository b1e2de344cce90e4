import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { SignInFootnote, SignOutBanner, Welcome, WelcomeBackdrop } from '@/components/auth';
import { Screen } from '@/components/core';
import { ContactForm } from '@/components/verification';

export default function SignInRoute(): ReactElement {
  const kind = useLocalSearchParams().kind === 'email' ? 'emailPreferred' : 'either';
  return (
    <Screen backdrop={<WelcomeBackdrop />}>
      <Welcome />
      <SignOutBanner />
      <ContactForm key={kind} purpose="signIn" kind={kind} onSent={() => router.navigate('/sign-in-code')} />
      <SignInFootnote />
    </Screen>
  );
}
