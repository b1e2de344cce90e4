import type { Point } from '@cornerpost/contracts';
import { searchCities, searchPoints, TILESET } from '@cornerpost/map-tiles';
import type { UseQueryResult } from '@tanstack/react-query';
import { LinearGradient } from 'expo-linear-gradient';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { isPoint, SearchResults, type SearchResult } from './SearchResults';
import { SEARCH_BAR_HEIGHT, type MapLayout } from './useMapLayout';
import { SearchField, StaleDataBanner } from '@/components/core';
import { applyOpacity, COLORS, RADII, SPACING } from '@/constants/design';
import { useServices } from '@/context/services';
import type { PointFinder } from '@/hooks/usePointFinder';

// Keeps the status bar legible over pins.
const SCRIM_COLORS = [applyOpacity(COLORS.background, 0.9), applyOpacity(COLORS.background, 0)] as const;

interface SearchableMapProps {
  finder: PointFinder;
  layout: MapLayout;
  pointsQuery: UseQueryResult<Point[]>;
  /** With it, the search finds points as well as cities. */
  onPointResultPress?: (point: Point) => void;
  /** Shown beside the search field. */
  button: ReactNode;
  /** The sheet. */
  children: ReactNode;
}

/** A full-screen map under a search field, whose results cover the map. */
export function SearchableMap({
  finder,
  layout,
  pointsQuery,
  onPointResultPress,
  button,
  children,
}: SearchableMapProps): ReactElement {
  const { PointsMapView } = useServices();
  const { allPoints, searchText, setSearchText } = finder;
  const canFindPoints = onPointResultPress !== undefined;
  const isSearching = searchText.trim() !== '';
  const cities = useMemo(() => searchCities(TILESET, allPoints, searchText), [allPoints, searchText]);
  const results = useMemo(
    () => (canFindPoints ? [...cities, ...searchPoints(allPoints, searchText)] : cities),
    [canFindPoints, cities, allPoints, searchText],
  );

  function selectResult(result: SearchResult): void {
    Keyboard.dismiss();
    if (isPoint(result)) {
      onPointResultPress?.(result);
    } else {
      finder.showCity(result);
    }
  }

  return (
    <View style={[styles.screen, { paddingTop: layout.searchBottom - SEARCH_BAR_HEIGHT }]}>
      <View style={styles.searchBar}>
        <View style={styles.searchField}>
          <SearchField
            placeholder={canFindPoints ? 'Search by name, street or city' : 'Search by city'}
            value={searchText}
            onChangeText={setSearchText}
            onSubmitEditing={() => cities[0] && selectResult(cities[0])}
          />
        </View>
        {button}
      </View>
      <View aria-hidden={isSearching} style={[StyleSheet.absoluteFill, { paddingTop: layout.searchBottom }]}>
        <PointsMapView {...finder.mapProps} insets={layout.mapInsets} />
        <LinearGradient colors={SCRIM_COLORS} style={[styles.scrim, { height: layout.searchBottom }]} />
        <View onLayout={({ nativeEvent }) => layout.setBannerHeight(nativeEvent.layout.height)} style={styles.banner}>
          {pointsQuery.data && <StaleDataBanner query={pointsQuery} />}
        </View>
        {/* Remounted after a search, the sheet is collapsed again and leaves the result in view. */}
        {!isSearching && children}
      </View>
      {/* Always mounted, since it ignores a keyboard that opened before it. */}
      <KeyboardAvoidingView behavior="padding" style={styles.keyboardArea}>
        {isSearching && (
          <View style={[styles.results, { paddingTop: layout.searchBottom }]}>
            <SearchResults results={results} safeBottom={layout.safeBottom} onSelect={selectResult} />
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.background },
  searchBar: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    height: SEARCH_BAR_HEIGHT,
    paddingHorizontal: SPACING.screen,
  },
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  searchField: { flex: 1 },
  // A banner is translucent, and the map must not show through its text.
  banner: {
    marginHorizontal: SPACING.screen,
    marginBottom: SPACING.xs,
    borderRadius: RADII.row,
    backgroundColor: COLORS.background,
  },
  keyboardArea: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  results: { flex: 1, backgroundColor: COLORS.background },
});
