import { getLocalTime, getOpenState, type Point } from '@cornerpost/contracts';
import type { ReactElement } from 'react';
import { AppText } from '@/components/core';
import { COLORS } from '@/constants/design';
import { useNow } from '@/hooks/useNow';

/** Shows "Open until 20:30" or "Opens Monday 09:00", by the clock of the point. */
export function OpenStateText({ point }: { point: Pick<Point, 'hours' | 'timezone'> }): ReactElement {
  const { isOpen, description } = getOpenState(point.hours, getLocalTime(useNow(), point.timezone));
  return (
    <AppText variant="caption" color={isOpen ? COLORS.success : COLORS.warning}>
      {description}
    </AppText>
  );
}
