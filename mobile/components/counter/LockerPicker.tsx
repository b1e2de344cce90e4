import type { Locker } from '@cornerpost/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, EmptyState, ScreenList, SectionLabel, Touchable } from '@/components/core';
import { COLORS, getTint, RADII, SPACING } from '@/constants/design';

const MIN_TILE_WIDTH = 64;
const LABEL_CHARACTER_WIDTH = 14;
const MAX_COLUMN_COUNT = 4;

interface LockerPickerProps {
  /** Best fit first. */
  lockers: Locker[];
  selectedLocker: Locker | undefined;
  onSelect: (locker: Locker) => void;
  isDisabled: boolean;
  /** Scrolls with the lockers. */
  header: ReactElement;
}

/** A virtualized grid that fills the rest of a Screen. Long labels and large text get fewer columns. */
export function LockerPicker({
  lockers,
  selectedLocker,
  onSelect,
  isDisabled,
  header,
}: LockerPickerProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const rowWidth = width - 2 * SPACING.screen + SPACING.sm;
  const labelWidth = Math.max(MIN_TILE_WIDTH, ...lockers.map(({ label }) => label.length * LABEL_CHARACTER_WIDTH));
  const columnCount = Math.max(1, Math.min(MAX_COLUMN_COUNT, Math.floor(rowWidth / (labelWidth * fontScale))));

  function renderTile({ item: locker, index }: { item: Locker; index: number }): ReactElement {
    const isSelected = locker.id === selectedLocker?.id;
    return (
      <Touchable
        role="radio"
        aria-label={`Locker ${locker.label}, size ${locker.size}`}
        aria-checked={isSelected}
        disabled={isDisabled}
        onPress={() => onSelect(locker)}
        style={[styles.tile, { width: rowWidth / columnCount - SPACING.sm }, isSelected && styles.selectedTile]}
      >
        <AppText variant="cardTitle" color={isSelected ? COLORS.selection : COLORS.text} align="center">
          {locker.label}
        </AppText>
        <AppText variant="small" color={isSelected ? COLORS.selection : COLORS.secondaryText}>
          {index === 0 ? 'Best fit' : locker.size}
        </AppText>
      </Touchable>
    );
  }

  return (
    <ScreenList
      // FlatList cannot change numColumns while mounted.
      key={columnCount}
      numColumns={columnCount}
      columnWrapperStyle={columnCount > 1 && styles.row}
      data={lockers}
      keyExtractor={({ id }) => id}
      renderItem={renderTile}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {lockers.length > 0 && <SectionLabel>Free lockers that fit</SectionLabel>}
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon="grid-off"
          color={COLORS.warning}
          title="No free locker"
          message="Every locker that fits this parcel is taken."
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.stack },
  row: { gap: SPACING.sm },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 64,
    padding: SPACING.xs,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.raised,
  },
  selectedTile: getTint(COLORS.selection),
});
