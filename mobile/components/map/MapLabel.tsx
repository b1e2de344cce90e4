import { LABEL_STYLES, type PositionedLabel } from '@cornerpost/map-tiles';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/core';
import { FONTS } from '@/constants/fonts';

// `label.width` is an estimate, and a name of wide letters must not wrap.
const WIDTH_ALLOWANCE = 1.6;

export function MapLabel({ label }: { label: PositionedLabel }): ReactElement {
  const layout = {
    width: label.width * WIDTH_ALLOWANCE,
    lineHeight: label.height,
    transform: [{ rotate: `${label.angle}deg` }],
  };
  return (
    <AppText align="center" allowFontScaling={false} style={[styles.label, LABEL_STYLES[label.kind], layout]}>
      {label.name}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { fontFamily: FONTS.semiBold },
});
