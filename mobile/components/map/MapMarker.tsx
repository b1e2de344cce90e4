import type { Box } from '@cornerpost/map-tiles';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import Animated, { type AnimatedStyle } from 'react-native-reanimated';

interface MapMarkerProps {
  box: Box;
  style: AnimatedStyle<ViewStyle>;
  isInteractive?: boolean;
  children: ReactNode;
}

/** Centres its children in `box`. */
export function MapMarker({ box, style, isInteractive = false, children }: MapMarkerProps): ReactElement {
  const { x, y, width, height } = box;
  const layout = { left: x - width / 2, top: y - height / 2, width, height };
  return (
    <Animated.View style={[styles.marker, !isInteractive && styles.passive, layout, style]}>{children}</Animated.View>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  passive: { pointerEvents: 'none' },
});
