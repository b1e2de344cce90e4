import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Icon, Touchable } from '@/components/core';
import { COLORS, getTint, RADII, SPACING } from '@/constants/design';
import { useDeviceActions } from '@/hooks/useDeviceActions';

export function TrackingNoChip({ trackingNo }: { trackingNo: string }): ReactElement {
  const { copyText } = useDeviceActions();
  return (
    <Touchable
      aria-label={`Copy tracking number ${trackingNo}`}
      onPress={() => copyText(trackingNo, 'Tracking number copied')}
      style={styles.chip}
    >
      <AppText variant="heading" color={COLORS.selection} maxFontSizeMultiplier={1.1} style={styles.text}>
        {trackingNo}
      </AppText>
      <Icon name="content-copy" size={18} color={COLORS.selection} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    ...getTint(COLORS.selection),
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
  text: { letterSpacing: 2 },
});
