import { formatCount, type HandoverMatch } from '@cornerpost/contracts';
import type { ReactElement } from 'react';
import { Banner } from '@/components/core';
import { COLORS } from '@/constants/design';

export function OtherParcelsBanner({ match }: { match: HandoverMatch }): ReactElement | null {
  if (match.otherParcelCount === 0) {
    return null;
  }
  return (
    <Banner
      icon="inventory-2"
      color={COLORS.actionText}
      title={`${formatCount(match.otherParcelCount, 'more parcel')} for ${match.recipientName ?? 'this recipient'}`}
      message="Each parcel has its own code."
    />
  );
}
