import { PALETTE, STATUS_COLORS, STATUS_LABELS, type ShipmentStatus } from '@cornerpost/contracts';
import { Badge } from '@mantine/core';
import type { ReactNode } from 'react';

export function StatusBadge({ status }: { status: ShipmentStatus }): ReactNode {
  return <Badge color={STATUS_COLORS[status]}>{STATUS_LABELS[status]}</Badge>;
}

export function ActiveBadge({ isActive }: { isActive: boolean }): ReactNode {
  return <Badge color={isActive ? PALETTE.success : PALETTE.secondaryText}>{isActive ? 'Active' : 'Inactive'}</Badge>;
}
