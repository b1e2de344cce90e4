import type { Page } from '@cornerpost/contracts';
import type { ShipmentSummary } from '@cornerpost/contracts/admin';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { SmallButton } from '../components/Buttons';
import { DataTable } from '../components/DataTable';
import { EmptyMessage, QueryResult } from '../components/Feedback';
import { Panel } from '../components/Panel';
import { useApiQuery } from '../hooks/useApi';
import { SHIPMENT_COLUMNS } from '../shipments/shipmentColumns';

const SHIPMENT_COUNT = 6;
const COLUMNS = SHIPMENT_COLUMNS.filter(({ header }) => ['Recipient', 'Created', 'Status'].includes(header));

export function RecentShipmentsPanel({ merchantId }: { merchantId: string }): ReactNode {
  const query = useApiQuery<Page<ShipmentSummary>>('/admin/shipments', { merchantId, limit: SHIPMENT_COUNT });
  const listLink = (
    <SmallButton component={Link} to={`/shipments?merchantId=${merchantId}`}>
      See all
    </SmallButton>
  );
  return (
    <Panel title="Recent shipments" actions={listLink} isFlush>
      <QueryResult query={query}>
        {({ items }) =>
          items.length > 0 ? (
            <DataTable columns={COLUMNS} rows={items} hidesHeaders />
          ) : (
            <EmptyMessage
              icon="local_shipping"
              title="No shipments yet"
              description="They come from the app, the API or the store plugin."
            />
          )
        }
      </QueryResult>
    </Panel>
  );
}
