import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Banner } from './Banner';
import { EmptyState } from './EmptyState';
import { getErrorIcon } from './ErrorBanner';
import { OfflineBanner } from './OfflineBanner';
import { Skeletons } from './Skeletons';
import { COLORS } from '@/constants/design';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useNow } from '@/hooks/useNow';
import { getErrorText } from '@/lib/errorText';
import { formatLastUpdated } from '@/lib/format';
import { hasErrorCode } from '@/lib/requestError';

/** The part of a React Query result that decides what a screen shows. */
interface QueryState<Data> {
  data: Data | undefined;
  dataUpdatedAt: number;
  error: Error | null;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

/** Says why the data on screen may be out of date, and how old it is. Renders nothing while it is current. */
export function StaleDataBanner({ query }: { query: QueryState<unknown> }): ReactElement {
  const isOnline = useIsOnline();
  const message = formatLastUpdated(query.dataUpdatedAt, useNow());
  const isReconnecting = query.isFetching && hasErrorCode(query.error, 'offline');
  if (isOnline && query.error && !isReconnecting) {
    const action = { label: 'Retry', onPress: () => void query.refetch(), isPending: query.isFetching };
    return (
      <Banner icon="sync-problem" color={COLORS.warning} title="Could not refresh" message={message} action={action} />
    );
  }
  return <OfflineBanner message={message} />;
}

interface QueryBoundaryProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactElement;
  children: (data: Data) => ReactNode;
}

/** Shows the loading, error and offline states of a query. Cached data stays visible under a banner. */
export function QueryBoundary<Data>({
  query,
  skeleton = <Skeletons />,
  children,
}: QueryBoundaryProps<Data>): ReactElement {
  if (query.data !== undefined) {
    return (
      <>
        <StaleDataBanner query={query} />
        {children(query.data)}
      </>
    );
  }
  if (!query.error) {
    return skeleton;
  }
  return (
    <ScrollView contentContainerStyle={styles.errorContent}>
      <EmptyState
        {...getErrorText(query.error)}
        icon={getErrorIcon(query.error)}
        color={COLORS.warning}
        action={{ label: 'Retry', icon: 'refresh', onPress: () => void query.refetch() }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  errorContent: { flexGrow: 1 },
});
