import type { Point } from '@cornerpost/contracts';
import { useMemo, type ReactElement } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PointListSheet } from './PointListSheet';
import { PointRow } from './PointRow';
import { PointSheet } from './PointSheet';
import { SearchableMap } from './SearchableMap';
import { useMapLayout } from './useMapLayout';
import { Button, IconButton, SectionLabel } from '@/components/core';
import { FieldTrackingContext } from '@/components/core/useFieldFocus';
import { COLORS } from '@/constants/design';
import { usePointFinder } from '@/hooks/usePointFinder';
import { usePoints } from '@/hooks/usePoints';

interface PointPickerProps {
  /** Most recent first. Points that are no longer active are left out. */
  recentPointIds: string[];
  onSelect: (point: Point) => void;
  onClose: () => void;
}

/** A full-screen modal in which a merchant chooses a point from the map, the list or the search. */
export function PointPicker({ recentPointIds, onSelect, onClose }: PointPickerProps): ReactElement {
  const pointsQuery = usePoints();
  const finder = usePointFinder(pointsQuery.data);
  const { allPoints, selectedPoint } = finder;
  const layout = useMapLayout(selectedPoint ? 'point' : 'pickerList', useSafeAreaInsets().bottom);
  const recentPoints = useMemo(
    () => recentPointIds.flatMap((pointId) => allPoints.find(({ id }) => id === pointId) ?? []),
    [recentPointIds, allPoints],
  );

  const map = (
    <SearchableMap
      finder={finder}
      layout={layout}
      pointsQuery={pointsQuery}
      onPointResultPress={onSelect}
      button={<IconButton icon="close" label="Close" onPress={onClose} />}
    >
      {selectedPoint ? (
        <PointSheet
          layout={layout}
          point={selectedPoint}
          action={<Button label="Choose this point" icon="check" onPress={() => onSelect(selectedPoint)} />}
          onClose={finder.clearSelection}
        />
      ) : (
        <PointListSheet
          layout={layout}
          pointsQuery={pointsQuery}
          pointsInView={finder.pointsInView}
          onPointPress={onSelect}
        >
          {!finder.hasChosenArea && recentPoints.length > 0 && (
            <>
              <SectionLabel>Recent</SectionLabel>
              {recentPoints.map((point) => (
                <PointRow key={point.id} point={point} onPress={onSelect} />
              ))}
            </>
          )}
        </PointListSheet>
      )}
    </SearchableMap>
  );

  return (
    <Modal
      aria-label="Choose a pickup point"
      animationType="fade"
      backdropColor={COLORS.background}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={finder.dismissTopLayer ?? onClose}
    >
      {/* On Android a modal is a window of its own, outside the app's gesture root. */}
      <GestureHandlerRootView>
        {/* The search field is not in the scroll view of the form that renders the picker. */}
        <FieldTrackingContext value={null}>{map}</FieldTrackingContext>
      </GestureHandlerRootView>
    </Modal>
  );
}
