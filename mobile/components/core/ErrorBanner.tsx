import type { ReactElement } from 'react';
import { Banner } from './Banner';
import type { IconName } from './Icon';
import { COLORS } from '@/constants/design';
import { getErrorText } from '@/lib/errorText';
import { hasErrorCode, isRetryable } from '@/lib/requestError';

export function getErrorIcon(error: Error): IconName {
  return hasErrorCode(error, 'offline', 'no_response') ? 'cloud-off' : 'error-outline';
}

interface ErrorBannerProps {
  /** Nothing is rendered for null. */
  error: Error | null;
  /** Offered only for failures that a retry can mend: offline, no response and server errors. */
  onRetry?: () => void;
}

export function ErrorBanner({ error, onRetry }: ErrorBannerProps): ReactElement | null {
  const canRetry = isRetryable(error);
  return (
    error && (
      <Banner
        {...getErrorText(error)}
        icon={getErrorIcon(error)}
        color={canRetry ? COLORS.warning : COLORS.dangerText}
        action={canRetry && onRetry ? { label: 'Retry', onPress: onRetry } : undefined}
      />
    )
  );
}
