import type { RefetchOptions } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

/** Refetches whenever the screen gains focus. A fetch in progress, such as the one on mount, is reused. */
export function useRefetchOnFocus(refetch: (options: RefetchOptions) => Promise<unknown>): void {
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
}
