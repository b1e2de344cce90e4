import { useBottomSheet } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { COLORS, RADII } from '@/constants/design';

const MAX_TAP_DISTANCE = 8;

/** The sheet's content scrolls only while the sheet is expanded, and a screen reader cannot drag it there. */
export function SheetHandle(): ReactElement {
  const { animatedIndex, expand, collapse } = useBottomSheet();
  const toggleSheet = (): void => (Math.round(animatedIndex.get()) > 0 ? collapse() : expand());
  // Unlike a press, this gesture fails as soon as the sheet is dragged.
  const tap = Gesture.Tap().runOnJS(true).maxDistance(MAX_TAP_DISTANCE).onStart(toggleSheet);

  return (
    <GestureDetector gesture={tap}>
      <View
        accessible
        role="button"
        aria-label="Expand or collapse"
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={toggleSheet}
        style={styles.handle}
      >
        <View style={styles.indicator} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: { height: 24, alignItems: 'center', justifyContent: 'center' },
  indicator: { width: 40, height: 4, borderRadius: RADII.pill, backgroundColor: COLORS.fieldBorder },
});
