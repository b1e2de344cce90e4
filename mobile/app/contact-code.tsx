import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';
import { Screen } from '@/components/core';
import { CodeForm } from '@/components/verification';
import { useFocusedCallback } from '@/hooks/useFocusedCallback';
import { useSentCode } from '@/store/sentCode';
import { showSnackbar } from '@/store/snackbar';

/** The contact form and this screen. */
const FLOW_SCREEN_COUNT = 2;

export default function ContactCodeRoute(): ReactElement {
  const closeFlow = useFocusedCallback(() => router.dismiss(FLOW_SCREEN_COUNT));
  const sentCode = useSentCode();

  function handleVerified(): void {
    showSnackbar('Contact saved');
    closeFlow();
  }

  if (!sentCode) {
    return <Redirect href="/profile" />;
  }
  return (
    <Screen title="Enter your code" hasBackButton>
      <CodeForm purpose="addContact" sentCode={sentCode} onVerified={handleVerified} />
    </Screen>
  );
}
