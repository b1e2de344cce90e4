import type { Box, Position, ScaleLength } from '@cornerpost/map-tiles';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, G } from 'react-native-svg';
import { AppText } from '@/components/core';
import { COLORS, RADII } from '@/constants/design';

export const USER_DOT_SIZE = 18;
const RING_LABEL_SIZE = { width: 44, height: 18 };

export function DistanceRings({ center, rings }: { center: Position; rings: ScaleLength[] }): ReactElement {
  return (
    <G fill={COLORS.action} fillOpacity={0.04} stroke={COLORS.actionText} strokeOpacity={0.3} strokeDasharray="4 5">
      {rings.map(({ label, pixels }) => (
        <Circle key={label} cx={center.x} cy={center.y} r={pixels} />
      ))}
    </G>
  );
}

/** The label is just inside the top of its ring. */
export function getRingLabelBox(center: Position, ring: ScaleLength): Box {
  return { x: center.x, y: center.y - ring.pixels + RING_LABEL_SIZE.height / 2, ...RING_LABEL_SIZE };
}

export function RingLabel({ ring }: { ring: ScaleLength }): ReactElement {
  return (
    <AppText variant="small" color={COLORS.actionText} allowFontScaling={false}>
      {ring.label}
    </AppText>
  );
}

export function UserDot(): ReactElement {
  return <View style={styles.dot} />;
}

const styles = StyleSheet.create({
  dot: {
    width: USER_DOT_SIZE,
    height: USER_DOT_SIZE,
    borderRadius: RADII.pill,
    borderWidth: 3,
    borderColor: COLORS.white,
    backgroundColor: COLORS.action,
  },
});
