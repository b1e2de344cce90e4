import { SHIPMENT_STATUSES, STATUS_COLORS, STATUS_LABELS, type ShipmentStatus } from '@cornerpost/contracts';
import { SimpleGrid } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { IconTile, STATUS_ICONS } from '../components/Icon';
import { formatNumber } from '../lib/format';
import classes from './StatusCards.module.css';

export function StatusCards({ counts }: { counts: Record<ShipmentStatus, number> }): ReactNode {
  return (
    <SimpleGrid cols={{ base: 2, sm: 3, lg: 6 }}>
      {SHIPMENT_STATUSES.map((status) => (
        <Link
          key={status}
          to={`/shipments?status=${status}`}
          className={classes.card}
          style={{ color: STATUS_COLORS[status] }}
        >
          <IconTile name={STATUS_ICONS[status]} color={STATUS_COLORS[status]} size={32} />
          <span className={classes.count}>{formatNumber(counts[status])}</span>
          <span className={classes.label}>{STATUS_LABELS[status]}</span>
        </Link>
      ))}
    </SimpleGrid>
  );
}
