import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ServicesContext, type Services } from './services';
import { useStartup } from '@/hooks/useStartup';
import { queryClient } from '@/lib/queryClient';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactElement {
  const isReady = useStartup(services);
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>{isReady && children}</GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  );
}
