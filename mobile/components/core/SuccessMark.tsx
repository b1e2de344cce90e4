import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { applyOpacity, COLORS, RADII } from '@/constants/design';

/** Heads a screen that reports a finished task. */
export function SuccessMark(): ReactElement {
  return (
    <View style={styles.halo}>
      <View style={styles.disc}>
        <Icon name="check" size={40} color={COLORS.background} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  halo: {
    alignSelf: 'center',
    padding: 14,
    borderRadius: RADII.pill,
    backgroundColor: applyOpacity(COLORS.success, 0.12),
  },
  disc: { padding: 14, borderRadius: RADII.pill, backgroundColor: COLORS.success },
});
