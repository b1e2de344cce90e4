import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { COLORS } from '@/constants/design';

/** The spinner follows the pull alone. Following every refetch would shift the list on iOS. */
export function useRefreshControl(onRefresh?: () => Promise<unknown>): ReactElement<RefreshControlProps> | undefined {
  const [isRefreshing, setIsRefreshing] = useState(false);
  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={() => {
          setIsRefreshing(true);
          void onRefresh().finally(() => setIsRefreshing(false));
        }}
        tintColor={COLORS.selection}
        colors={[COLORS.selection]}
        progressBackgroundColor={COLORS.raisedHigh}
      />
    )
  );
}
