import { Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { SnackbarHost } from '@/components/core';
import { NAVIGATION_THEME, SessionSync } from '@/components/navigation';
import { useActiveRole } from '@/store/session';

export { CrashScreen as ErrorBoundary } from '@/components/navigation';

// When a guard closes, the router opens the first screen that is still allowed, so each group leads its block.
export default function RootLayout(): ReactElement {
  const activeRole = useActiveRole();
  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      <StatusBar style="light" />
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={activeRole === null}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
        <Stack.Protected guard={activeRole === 'recipient'}>
          <Stack.Screen name="(recipient)" />
        </Stack.Protected>
        <Stack.Protected guard={activeRole === 'operator'}>
          <Stack.Screen name="(operator)" />
          <Stack.Screen name="held-parcel/[id]" />
          <Stack.Screen name="move-parcel/[id]" />
          <Stack.Screen name="verify-id/index" />
          <Stack.Screen name="verify-id/[id]" />
          <Stack.Screen name="id-photo/[id]" />
        </Stack.Protected>
        <Stack.Protected guard={activeRole === 'merchant'}>
          <Stack.Screen name="(merchant)" />
          <Stack.Screen name="shipment/[id]" />
          <Stack.Screen name="api-access" />
        </Stack.Protected>
        <Stack.Protected guard={activeRole !== null}>
          <Stack.Screen name="profile" />
          <Stack.Screen name="contact" />
          <Stack.Screen name="contact-code" />
          <Stack.Screen name="delete-account" />
          <Stack.Screen name="parcel/[id]" />
        </Stack.Protected>
      </Stack>
      {activeRole !== null && <SessionSync />}
      <SnackbarHost />
    </ThemeProvider>
  );
}
