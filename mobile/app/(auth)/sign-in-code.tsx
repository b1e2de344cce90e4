import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, Screen } from '@/components/core';
import { CodeForm } from '@/components/verification';
import { useSentCode } from '@/store/sentCode';

export default function SignInCodeRoute(): ReactElement {
  const sentCode = useSentCode();
  if (!sentCode) {
    return <Redirect href="/sign-in" />;
  }
  return (
    <Screen title="Enter your code" hasBackButton>
      <CodeForm purpose="signIn" sentCode={sentCode} />
      {sentCode.contact.kind === 'phone' && (
        <Button
          variant="text"
          label="No WhatsApp? Use e-mail instead"
          onPress={() => router.dismissTo('/sign-in?kind=email')}
        />
      )}
    </Screen>
  );
}
