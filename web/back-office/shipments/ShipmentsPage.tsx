import { STATUS_LABELS, type Page } from '@cornerpost/contracts';
import type { ShipmentSummary } from '@cornerpost/contracts/admin';
import { Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { EmptyMessage } from '../components/Feedback';
import { ChipFilter, LinkedFilter, SearchFilter, SelectFilter } from '../components/Filters';
import { PagedTable } from '../components/PagedTable';
import { PageLayout } from '../components/PageLayout';
import { useApiQuery } from '../hooks/useApi';
import { useUrlFilters } from '../hooks/useUrlFilters';
import { ALERT_LABELS } from '../lib/format';
import { SHIPMENT_COLUMNS } from './shipmentColumns';

export function ShipmentsPage(): ReactNode {
  const [filters] = useUrlFilters();
  const query = useApiQuery<Page<ShipmentSummary>>('/admin/shipments', filters);

  return (
    <PageLayout title="Shipments" subtitle="Across every merchant and point">
      <Group>
        <SearchFilter placeholder="Tracking number, order, name, or a full e-mail or phone number" />
        <LinkedFilter name="merchantId" label={query.data?.items[0]?.merchantName ?? 'One merchant'} />
        <SelectFilter name="alert" allLabel="All shipments" labels={ALERT_LABELS} />
      </Group>
      <ChipFilter name="status" labels={STATUS_LABELS} />
      <PagedTable
        query={query}
        columns={SHIPMENT_COLUMNS}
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
