import { PALETTE } from '@cornerpost/contracts';
import { Alert, Button, EmptyState, Skeleton, Stack } from '@mantine/core';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { getErrorText } from '../lib/errorText';
import { Icon, IconTile, type IconName } from './Icon';

const SKELETON_ROW_COUNT = 4;

interface EmptyMessageProps {
  icon: IconName;
  color?: string;
  title: string;
  description: string;
  action?: ReactNode;
}

export function EmptyMessage({
  icon,
  color = PALETTE.actionText,
  title,
  description,
  action,
}: EmptyMessageProps): ReactNode {
  return (
    <EmptyState
      icon={<IconTile name={icon} color={color} size={52} />}
      title={title}
      description={description}
      size="sm"
      px={20}
      py={40}
    >
      {action && <EmptyState.Actions mt="sm">{action}</EmptyState.Actions>}
    </EmptyState>
  );
}

export function Banner({ color = PALETTE.warning, children }: { color?: string; children: ReactNode }): ReactNode {
  return (
    <Alert variant="light" color={color} radius={16} icon={<Icon name="error_outline" />}>
      {children}
    </Alert>
  );
}

export function ErrorBanner({ error }: { error: Error | null }): ReactNode {
  return error && <Banner color={PALETTE.dangerText}>{getErrorText(error)}</Banner>;
}

interface QueryResultProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Shows the loading or error state of `query`, or its data. Data stays under a banner when a refresh fails. */
export function QueryResult<Data>({ query, children }: QueryResultProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return (
      <Stack aria-busy={query.isPlaceholderData} opacity={query.isPlaceholderData ? 0.6 : 1}>
        <ErrorBanner error={query.error} />
        {children(query.data)}
      </Stack>
    );
  }
  if (query.error) {
    const action = (
      <Button variant="default" onClick={() => query.refetch()}>
        Try again
      </Button>
    );
    return (
      <div role="alert">
        <EmptyMessage
          icon="error_outline"
          color={PALETTE.dangerText}
          title="Could not load this"
          description={getErrorText(query.error)}
          action={action}
        />
      </div>
    );
  }
  return (
    <Stack role="status" aria-label="Loading" gap="sm" p={20}>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <Skeleton key={index} height={52} radius={16} />
      ))}
    </Stack>
  );
}
