import type { Point } from '@cornerpost/contracts';
import { describeCity, type City } from '@cornerpost/map-tiles';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { PointRow } from './PointRow';
import { CompactRow, EmptyState, IconTile } from '@/components/core';
import { SPACING } from '@/constants/design';

export type SearchResult = City | Point;

export function isPoint(result: SearchResult): result is Point {
  return 'id' in result;
}

interface SearchResultsProps {
  results: SearchResult[];
  safeBottom: number;
  onSelect: (result: SearchResult) => void;
}

export function SearchResults({ results, safeBottom, onSelect }: SearchResultsProps): ReactElement {
  return (
    <FlatList
      data={results}
      keyExtractor={(result) => (isPoint(result) ? result.id : result.key)}
      renderItem={({ item }) =>
        isPoint(item) ? (
          <PointRow point={item} onPress={onSelect} />
        ) : (
          <CompactRow
            leading={<IconTile icon="location-city" />}
            title={item.name}
            subtitle={describeCity(item)}
            onPress={() => onSelect(item)}
          />
        )
      }
      ListEmptyComponent={
        <EmptyState
          icon="search-off"
          title="Nothing found"
          message="Check the spelling, or try a larger town nearby."
        />
      }
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      windowSize={3}
      contentContainerStyle={[styles.content, { paddingBottom: safeBottom + SPACING.md }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.screen },
});
