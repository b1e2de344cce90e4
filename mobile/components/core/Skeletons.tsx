import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { Card } from './Card';
import { COLORS, RADII, SPACING } from '@/constants/design';

const PULSE_DURATION_MS = 800;
const PULSE_OPACITY = 0.45;

interface SkeletonsProps {
  variant?: 'list' | 'row';
  count?: number;
}

export function Skeletons({ variant = 'row', count = 4 }: SkeletonsProps): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => {
    // Reanimated skips the animation under the system's reduce-motion setting.
    opacity.set(withRepeat(withTiming(PULSE_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[styles.cards, { opacity }]}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} variant={variant}>
          <View style={styles.row}>
            <View style={[styles.shape, styles.circle]} />
            <View style={styles.lines}>
              <View style={[styles.shape, styles.title]} />
              <View style={[styles.shape, styles.subtitle]} />
            </View>
          </View>
          {variant === 'list' && <View style={styles.shape} />}
        </Card>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  cards: { flexShrink: 1, gap: 10, overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.stack },
  lines: { flex: 1, gap: SPACING.sm },
  shape: { height: 14, borderRadius: RADII.pill, backgroundColor: COLORS.control },
  circle: { width: 40, height: 40 },
  title: { width: '60%' },
  subtitle: { width: '40%', height: 10 },
});
