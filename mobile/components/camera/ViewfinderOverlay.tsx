import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText, IconButton } from '@/components/core';
import { applyOpacity, COLORS, RADII, SPACING } from '@/constants/design';
import { setTorch, useTorchStore } from '@/store/torch';

const CORNER_SIZE = 34;
const CORNER_WIDTH = 3;
const CORNER_RADIUS = 20;

export interface ViewfinderHint {
  text: string;
  color?: string;
  isBusy?: boolean;
}

/** The aiming frame, the hint and the torch button, drawn over the camera's preview. */
export function ViewfinderOverlay({ hint }: { hint: ViewfinderHint }): ReactElement {
  const { isTorchOn } = useTorchStore();
  return (
    <>
      <View style={styles.guide}>
        <View style={styles.frame}>
          <View style={[styles.corner, styles.top, styles.left, { borderTopLeftRadius: CORNER_RADIUS }]} />
          <View style={[styles.corner, styles.top, styles.right, { borderTopRightRadius: CORNER_RADIUS }]} />
          <View style={[styles.corner, styles.bottom, styles.left, { borderBottomLeftRadius: CORNER_RADIUS }]} />
          <View style={[styles.corner, styles.bottom, styles.right, { borderBottomRightRadius: CORNER_RADIUS }]} />
        </View>
        <View style={styles.hint}>
          {hint.isBusy && <ActivityIndicator color={COLORS.selection} aria-hidden />}
          <AppText variant="caption" color={hint.color ?? COLORS.text} align="center" style={styles.hintText}>
            {hint.text}
          </AppText>
        </View>
      </View>
      <View style={styles.torch}>
        <IconButton icon="flashlight-on" label="Torch" isSelected={isTorchOn} onPress={() => setTorch(!isTorchOn)} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  guide: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.stack,
    padding: SPACING.stack,
    paddingTop: SPACING.lg,
    pointerEvents: 'none',
  },
  frame: { flexGrow: 1, alignSelf: 'stretch', minHeight: 80, maxHeight: 184, marginHorizontal: 44 },
  corner: { position: 'absolute', width: CORNER_SIZE, height: CORNER_SIZE, borderColor: COLORS.selection },
  top: { top: 0, borderTopWidth: CORNER_WIDTH },
  bottom: { bottom: 0, borderBottomWidth: CORNER_WIDTH },
  left: { left: 0, borderLeftWidth: CORNER_WIDTH },
  right: { right: 0, borderRightWidth: CORNER_WIDTH },
  // The fill keeps the text legible over a white label.
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    minHeight: 30,
    paddingHorizontal: SPACING.stack,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.row,
    backgroundColor: applyOpacity(COLORS.recessed, 0.85),
  },
  hintText: { flexShrink: 1 },
  torch: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
});
