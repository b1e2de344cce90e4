import BottomSheet, { type BottomSheetBackgroundProps, type BottomSheetProps } from '@gorhom/bottom-sheet';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SheetHandle } from './SheetHandle';
import type { MapLayout } from './useMapLayout';
import { COLORS, RADII, SPACING } from '@/constants/design';

/** Screen readers announce the library's own background as an adjustable control, although it has no actions. */
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.background]} />;
}

interface MapSheetProps extends Pick<BottomSheetProps, 'footerComponent'> {
  layout: MapLayout;
  /** Lets the user drag the sheet away. */
  onClose?: () => void;
  children: ReactNode;
}

/** A sheet over the lower part of a map, which can be dragged up to the search field. */
export function MapSheet({ layout, onClose, footerComponent, children }: MapSheetProps): ReactElement {
  const collapsedHeight = layout.mapInsets.bottom;
  const snapPoints = useMemo(() => [collapsedHeight, '100%'], [collapsedHeight]);
  return (
    <BottomSheet
      // By default the sheet is one accessible element, which hides its content from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      topInset={layout.searchBottom}
      enablePanDownToClose={onClose !== undefined}
      onClose={onClose}
      footerComponent={footerComponent}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      {children}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  background: {
    marginHorizontal: -1,
    marginBottom: -SPACING.xl,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.sheet,
    pointerEvents: 'none',
  },
});
