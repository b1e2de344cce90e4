import { formatCount, getAgeDays, PALETTE } from '@cornerpost/contracts';
import type { ShipmentAlert, ShipmentSample, ShipmentSummary } from '@cornerpost/contracts/admin';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { StatusBadge } from '../components/Badges';
import { SmallButton } from '../components/Buttons';
import { DataTable, TitleCell, type Column } from '../components/DataTable';
import { EmptyMessage } from '../components/Feedback';
import { Icon } from '../components/Icon';
import { Panel } from '../components/Panel';
import { ALERT_LABELS, formatNumber } from '../lib/format';

const PARCEL_COLUMN: Column<ShipmentSummary> = {
  header: 'Parcel',
  renderCell: ({ id, trackingNo, pointName }) => (
    <TitleCell title={trackingNo} subtitle={pointName} to={`/shipments/${id}`} />
  ),
};

const DETAIL_COLUMNS: Record<ShipmentAlert, Column<ShipmentSummary>> = {
  return_due: {
    header: 'Held for',
    align: 'right',
    width: 110,
    renderCell: ({ readyAt }) => readyAt && formatCount(getAgeDays(new Date(readyAt), new Date()), 'day'),
  },
  notice_failed: {
    header: 'Status',
    width: 125,
    align: 'right',
    renderCell: ({ status }) => <StatusBadge status={status} />,
  },
};

interface AlertPanelProps {
  alert: ShipmentAlert;
  sample: ShipmentSample;
  color: string;
  subtitle: string;
  emptyText: string;
}

export function AlertPanel({
  alert,
  sample: { items, totalCount },
  color,
  subtitle,
  emptyText,
}: AlertPanelProps): ReactNode {
  const listLink = totalCount > 0 && (
    <SmallButton
      component={Link}
      to={`/shipments?alert=${alert}`}
      color={color}
      h={30}
      px={10}
      aria-label={`See ${formatCount(totalCount, 'parcel')}`}
    >
      {formatNumber(totalCount)}
      <Icon name="chevron_right" size={18} />
    </SmallButton>
  );
  return (
    <Panel title={ALERT_LABELS[alert]} subtitle={subtitle} actions={listLink} isFlush>
      {items.length > 0 ? (
        <DataTable columns={[PARCEL_COLUMN, DETAIL_COLUMNS[alert]]} rows={items} hidesHeaders />
      ) : (
        <EmptyMessage icon="check" color={PALETTE.success} title="All clear" description={emptyText} />
      )}
    </Panel>
  );
}
