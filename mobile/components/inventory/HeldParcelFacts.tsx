import { formatLocalDateTime, getPickupDeadline, type InventoryItem } from '@cornerpost/contracts';
import type { ReactElement } from 'react';
import { Card, SummaryRow } from '@/components/core';
import { formatAge } from '@/lib/inventoryText';

export function HeldParcelFacts({ parcel, timezone }: { parcel: InventoryItem; timezone: string }): ReactElement {
  const readyAt = new Date(parcel.readyAt);
  return (
    <Card>
      <SummaryRow label="Size">{parcel.size}</SummaryRow>
      <SummaryRow label="Received">{formatLocalDateTime(readyAt, timezone)}</SummaryRow>
      <SummaryRow label="Held for">{formatAge(parcel.ageDays)}</SummaryRow>
      <SummaryRow label="Collect by">{formatLocalDateTime(getPickupDeadline(readyAt), timezone)}</SummaryRow>
    </Card>
  );
}
