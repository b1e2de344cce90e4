import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { useRefreshControl } from './useRefreshControl';
import { SPACING } from '@/constants/design';

interface ScreenListProps<Item> extends Omit<FlatListProps<Item>, 'onRefresh'> {
  onRefresh?: () => Promise<unknown>;
}

/** A virtualized list that fills the rest of a Screen with isScrollable false. */
export function ScreenList<Item>({ onRefresh, ...listProps }: ScreenListProps<Item>): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <View style={styles.frame}>
      <FlatList
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        indicatorStyle="white"
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
        {...listProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The scroll indicator belongs at the edge of the screen, outside the margin.
  frame: { flex: 1, marginHorizontal: -SPACING.screen },
  content: { flexGrow: 1, gap: 10, paddingHorizontal: SPACING.screen, paddingBottom: SPACING.lg },
});
