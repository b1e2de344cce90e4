import type { Coordinates, Point } from '@cornerpost/contracts';
import { formatPointCount } from '@cornerpost/map-tiles';
import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MapSheet } from './MapSheet';
import { OpenNowChip, type OpenNowChipProps } from './OpenNowChip';
import { PointRow } from './PointRow';
import type { MapLayout } from './useMapLayout';
import { AppText, ErrorBanner, SectionLabel, Skeletons } from '@/components/core';
import { COLORS, SPACING } from '@/constants/design';

interface PointListSheetProps {
  layout: MapLayout;
  pointsQuery: UseQueryResult<Point[]>;
  pointsInView: Point[];
  userCoordinates?: Coordinates | null;
  openNowFilter?: OpenNowChipProps;
  onPointPress: (point: Point) => void;
  /** Shown above the list. */
  children: ReactNode;
}

export function PointListSheet(props: PointListSheetProps): ReactElement {
  const { layout, pointsQuery, pointsInView, userCoordinates, openNowFilter, onPointPress, children } = props;

  function renderEmptyList(): ReactElement {
    if (pointsQuery.data) {
      return (
        <AppText color={COLORS.secondaryText}>
          {openNowFilter?.isChecked
            ? 'No point here is open now. Zoom out or turn off the filter.'
            : 'No pickup points here. Zoom out or search by city.'}
        </AppText>
      );
    }
    return pointsQuery.error ? (
      <ErrorBanner error={pointsQuery.error} onRetry={() => void pointsQuery.refetch()} />
    ) : (
      <Skeletons />
    );
  }

  return (
    <MapSheet layout={layout}>
      <BottomSheetFlatList<Point>
        data={pointsInView}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <PointRow point={item} userCoordinates={userCoordinates} onPress={onPointPress} />}
        ListHeaderComponent={
          pointsQuery.data && (
            <View style={styles.header}>
              {children}
              <View style={styles.titleRow}>
                <SectionLabel>{`${formatPointCount(pointsInView.length)} in view`}</SectionLabel>
                {openNowFilter && <OpenNowChip {...openNowFilter} />}
              </View>
            </View>
          )
        }
        ListEmptyComponent={renderEmptyList()}
        initialNumToRender={4}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: layout.safeBottom + SPACING.md }]}
      />
    </MapSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.screen },
  header: { gap: SPACING.sm },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
