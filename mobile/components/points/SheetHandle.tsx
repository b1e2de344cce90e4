import { useBottomSheet } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/core';
import { COLORS, MIN_TARGET_SIZE, RADII } from '@/constants/design';

const HANDLE_HEIGHT = 24;

/** The sheet's content scrolls only while the sheet is expanded, and a screen reader cannot drag it there. */
export function SheetHandle(): ReactElement {
  const { animatedIndex, expand, collapse } = useBottomSheet();
  return (
    <Touchable
      aria-label="Expand or collapse"
      hitSlop={(MIN_TARGET_SIZE - HANDLE_HEIGHT) / 2}
      onPress={() => (Math.round(animatedIndex.get()) > 0 ? collapse() : expand())}
      style={styles.handle}
    >
      <View style={styles.indicator} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  handle: { minHeight: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  indicator: { width: 40, height: 4, borderRadius: RADII.pill, backgroundColor: COLORS.fieldBorder },
});
