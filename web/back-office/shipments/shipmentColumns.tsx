import { STATUS_COLORS } from '@cornerpost/contracts';
import type { ShipmentSummary } from '@cornerpost/contracts/admin';
import { StatusBadge } from '../components/Badges';
import { TitleCell, type Column } from '../components/DataTable';
import { DELETED_ACCOUNT_LABEL, formatTimestamp } from '../lib/format';

export const SHIPMENT_COLUMNS: Column<ShipmentSummary>[] = [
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
    width: '19%',
    renderCell: ({ merchantName, orderRef }) => <TitleCell title={merchantName} subtitle={orderRef} />,
  },
  {
    header: 'Point',
    width: '22%',
    renderCell: ({ pointName, pointCity }) => <TitleCell title={pointName} subtitle={pointCity} />,
  },
  { header: 'Created', width: 165, renderCell: ({ createdAt }) => formatTimestamp(createdAt) },
  { header: 'Status', width: 125, align: 'right', renderCell: ({ status }) => <StatusBadge status={status} /> },
];
