import { STATUS_COLORS, STATUS_LABELS, type Page } from '@cornerpost/contracts';
import type { ShipmentSummary } from '@cornerpost/contracts/admin';
import { Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { StatusBadge } from '../components/Badges';
import { TitleCell, type Column } from '../components/DataTable';
import { EmptyMessage } from '../components/Feedback';
import { ChipFilter, LinkedFilter, SearchFilter, SelectFilter } from '../components/Filters';
import { PagedTable } from '../components/PagedTable';
import { PageLayout } from '../components/PageLayout';
import { useApiQuery } from '../hooks/useApi';
import { useUrlFilters } from '../hooks/useUrlFilters';
import { ALERT_LABELS, DELETED_ACCOUNT_LABEL, formatTimestamp } from '../lib/format';

const COLUMNS: Column<ShipmentSummary>[] = [
  {
    header: 'Recipient',
    renderCell: ({ id, recipientName, trackingNo, status }) => (
      <TitleCell
        title={recipientName ?? DELETED_ACCOUNT_LABEL}
        subtitle={trackingNo}
        to={`/shipments/${id}`}
        ringColor={STATUS_COLORS[status]}
      />
    ),
  },
  {
    header: 'Merchant',
    renderCell: ({ merchantName, orderRef }) => <TitleCell title={merchantName} subtitle={orderRef} />,
  },
  { header: 'Point', renderCell: ({ pointName, pointCity }) => <TitleCell title={pointName} subtitle={pointCity} /> },
  { header: 'Created', width: 190, renderCell: ({ createdAt }) => formatTimestamp(createdAt) },
  { header: 'Status', width: 140, align: 'right', renderCell: ({ status }) => <StatusBadge status={status} /> },
];

export function ShipmentsPage(): ReactNode {
  const [filters] = useUrlFilters();
  const query = useApiQuery<Page<ShipmentSummary>>('/admin/shipments', filters);

  return (
    <PageLayout title="Shipments" subtitle="From every merchant, newest first">
      <Group>
        <SearchFilter placeholder="Tracking number, order, name, or a full e-mail or phone number" />
        <LinkedFilter name="merchantId" label={query.data?.items[0]?.merchantName ?? 'One merchant'} />
        <SelectFilter name="alert" allLabel="All shipments" labels={ALERT_LABELS} />
      </Group>
      <ChipFilter name="status" labels={STATUS_LABELS} />
      <PagedTable
        query={query}
        columns={COLUMNS}
        emptyMessage={
          <EmptyMessage
            icon="local_shipping"
            title="No shipments yet"
            description="They appear here as soon as a merchant creates one."
          />
        }
      />
    </PageLayout>
  );
}
