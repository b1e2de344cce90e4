import type { ReactElement } from 'react';
import { Banner } from '@/components/core';
import { COLORS } from '@/constants/design';
import { formatCountdown } from '@/lib/format';

export function LockBanner({ secondsLeft }: { secondsLeft: number }): ReactElement | null {
  if (secondsLeft === 0) {
    return null;
  }
  return (
    <Banner
      icon="lock-clock"
      color={COLORS.dangerText}
      title="Too many wrong codes"
      message={`You can ask for a new code in ${formatCountdown(secondsLeft)}.`}
    />
  );
}
