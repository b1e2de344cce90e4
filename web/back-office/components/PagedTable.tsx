import type { Page } from '@cornerpost/contracts';
import { Button, Group } from '@mantine/core';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useLocation, useSearchParams } from 'react-router';
import { DataTable, type Column } from './DataTable';
import { EmptyMessage, QueryResult } from './Feedback';
import { Icon } from './Icon';
import { Panel } from './Panel';

interface PagedTableProps<Row> {
  query: UseQueryResult<Page<Row>>;
  columns: Column<Row>[];
  /** Shown when the list is empty without any filter. */
  emptyMessage?: ReactNode;
}

/** The URL holds the page's cursor, and the history entry holds the cursors that led to it. */
function Pager({ nextCursor, isLoading }: { nextCursor: string | null; isLoading: boolean }): ReactNode {
  const [searchParams, setSearchParams] = useSearchParams();
  const cursorPath = (useLocation().state ?? []) as string[];
  const { cursor, ...filters } = Object.fromEntries(searchParams);

  function showPage(cursors: string[]): void {
    const pageCursor = cursors.at(-1);
    if (!isLoading) {
      setSearchParams(pageCursor ? { ...filters, cursor: pageCursor } : filters, { state: cursors });
    }
  }

  if (!cursor && !nextCursor) {
    return null;
  }
  return (
    <Group justify="end" gap="xs">
      <Button
        variant="default"
        leftSection={<Icon name="chevron_left" />}
        disabled={!cursor}
        onClick={() => showPage(cursorPath.slice(0, -1))}
      >
        Previous
      </Button>
      <Button
        variant="default"
        rightSection={<Icon name="chevron_right" />}
        disabled={!nextCursor}
        onClick={() => nextCursor && showPage([...cursorPath, nextCursor])}
      >
        Next
      </Button>
    </Group>
  );
}

export function PagedTable<Row extends { id: string }>({
  query,
  columns,
  emptyMessage,
}: PagedTableProps<Row>): ReactNode {
  const [searchParams, setSearchParams] = useSearchParams();
  const noMatchMessage = (
    <EmptyMessage
      icon="search_off"
      title="No matches"
      description="Check the spelling, or try fewer filters."
      action={
        <Button variant="default" onClick={() => setSearchParams({})}>
          Clear filters
        </Button>
      }
    />
  );
  const message = searchParams.size > 0 ? noMatchMessage : emptyMessage;

  return (
    <>
      <Panel isFlush>
        <QueryResult query={query}>
          {({ items }) => (items.length > 0 ? <DataTable columns={columns} rows={items} /> : message)}
        </QueryResult>
      </Panel>
      {query.data && <Pager nextCursor={query.data.nextCursor} isLoading={query.isPlaceholderData} />}
    </>
  );
}
