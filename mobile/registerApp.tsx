import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { AppProviders } from '@/context/AppProviders';
import type { Services } from '@/context/services';
import { routeContext } from '@/routeContext';

export function registerApp(services: Services): void {
  function App(): ReactElement {
    return (
      <AppProviders services={services}>
        <ExpoRoot context={routeContext} />
      </AppProviders>
    );
  }

  void preventAutoHideAsync();
  registerRootComponent(App);
}
