import type { Page } from '@cornerpost/contracts';
import type { AuditEntry } from '@cornerpost/contracts/admin';
import { Anchor, Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { TitleCell, type Column } from '../components/DataTable';
import { EmptyMessage } from '../components/Feedback';
import { LinkedFilter, SelectFilter } from '../components/Filters';
import { PagedTable } from '../components/PagedTable';
import { PageLayout } from '../components/PageLayout';
import { useApiQuery } from '../hooks/useApi';
import { useUrlFilters } from '../hooks/useUrlFilters';
import { DELETED_ACCOUNT_LABEL, formatTimestamp } from '../lib/format';
import { ACTION_LABELS, describeDetails } from './auditText';

function renderTarget({ action, targetId, targetName }: AuditEntry): ReactNode {
  if (!targetName) {
    return targetId && DELETED_ACCOUNT_LABEL;
  }
  const [targetType] = action.split('.');
  const path =
    targetType === 'user' ? `/users?search=${encodeURIComponent(targetName)}` : `/${targetType}s/${targetId}`;
  return (
    <Anchor component={Link} to={path} inherit>
      {targetName}
    </Anchor>
  );
}

const COLUMNS: Column<AuditEntry>[] = [
  {
    header: 'Action',
    renderCell: ({ action, details }) => (
      <TitleCell title={ACTION_LABELS[action]} subtitle={describeDetails(details)} />
    ),
  },
  { header: 'Record', renderCell: renderTarget },
  {
    header: 'By',
    renderCell: ({ actorUserId, actorName }) => (actorUserId ? (actorName ?? DELETED_ACCOUNT_LABEL) : 'Command line'),
  },
  { header: 'When', width: 175, align: 'right', renderCell: ({ at }) => formatTimestamp(at) },
];

export function AuditPage(): ReactNode {
  const [filters] = useUrlFilters();
  const query = useApiQuery<Page<AuditEntry>>('/admin/audit-entries', filters);

  return (
    <PageLayout title="Audit log" subtitle="Admin changes, ID verifications and views of ID data, newest first">
      <Group>
        <SelectFilter name="action" allLabel="All actions" labels={ACTION_LABELS} />
        <LinkedFilter name="targetId" label={query.data?.items[0]?.targetName ?? 'One record'} />
      </Group>
      <PagedTable
        query={query}
        columns={COLUMNS}
        emptyMessage={
          <EmptyMessage
            icon="history"
            title="Nothing recorded yet"
            description="Each change that an admin makes appears here."
          />
        }
      />
    </PageLayout>
  );
}
