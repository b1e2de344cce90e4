import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState, Screen } from '@/components/core';
import { COLORS } from '@/constants/design';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon="error-outline"
        color={COLORS.warning}
        title="Something went wrong"
        message="Your parcels and pickup codes are safe."
        action={{ label: 'Try again', icon: 'refresh', onPress: () => void retry() }}
      />
    </Screen>
  );
}
