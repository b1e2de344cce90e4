import { LOGO_PATH } from '@cornerpost/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { applyOpacity, COLORS, RADII } from '@/constants/design';

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      <Svg width="58%" height="58%" viewBox="0 0 24 24">
        <Path d={LOGO_PATH} fill={COLORS.background} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: COLORS.selectionStrong,
    boxShadow: `0 0 28px ${applyOpacity(COLORS.selectionStrong, 0.35)}`,
  },
});
