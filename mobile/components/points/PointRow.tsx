import { formatAddress, formatDistance, getDistanceMeters, type Coordinates, type Point } from '@cornerpost/contracts';
import type { ReactElement } from 'react';
import { AppText, CompactRow, IconTile } from '@/components/core';
import { OpenStateText } from '@/components/hours';
import { COLORS } from '@/constants/design';
import { useIsCompact } from '@/hooks/useIsCompact';

interface PointRowProps {
  point: Point;
  userCoordinates?: Coordinates | null;
  onPress: (point: Point) => void;
}

export function PointRow({ point, userCoordinates, onPress }: PointRowProps): ReactElement {
  const isCompact = useIsCompact();
  const distance = userCoordinates && (
    <AppText variant="captionStrong" color={COLORS.selection}>
      {formatDistance(getDistanceMeters(userCoordinates, point))}
    </AppText>
  );
  return (
    <CompactRow
      leading={!isCompact && <IconTile icon="storefront" />}
      title={point.name}
      subtitle={formatAddress(point)}
      badge={distance}
      onPress={() => onPress(point)}
    >
      <OpenStateText point={point} />
    </CompactRow>
  );
}
