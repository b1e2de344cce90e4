import { formatDistance, getDistanceMeters, type Coordinates } from '@cornerpost/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Badge } from '@/components/core';
import { COLORS, RADII, SPACING } from '@/constants/design';
import { useWalkingRoute } from '@/hooks/usePoints';

interface PointDistanceProps {
  from: Coordinates;
  to: Coordinates;
  badgeLabel?: string;
}

export function PointDistance({ from, to, badgeLabel }: PointDistanceProps): ReactElement {
  const route = useWalkingRoute(from, to);
  return (
    <View style={styles.strip}>
      <View style={styles.text}>
        <AppText variant="heading" color={COLORS.selection}>
          {formatDistance(getDistanceMeters(from, to))}
        </AppText>
        {route && (
          <AppText variant="caption">{`about ${Math.max(1, Math.round(route.durationSeconds / 60))} min walk`}</AppText>
        )}
      </View>
      {badgeLabel !== undefined && <Badge label={badgeLabel} />}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexWrap: 'wrap',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.control,
    backgroundColor: COLORS.card,
  },
  text: {
    flex: 1,
    minWidth: 120,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.stack,
  },
});
