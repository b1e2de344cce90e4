import { formatLocalDay, getLocalTime, getPickupDeadline, type InventoryItem } from '@cornerpost/contracts';
import type { ReactElement } from 'react';
import { Card, SummaryRow } from '@/components/core';
import { formatAge } from '@/lib/inventoryText';

function formatPointTime(instant: Date, timezone: string): string {
  return `${formatLocalDay(instant, timezone)}, ${getLocalTime(instant, timezone).time}`;
}

export function HeldParcelFacts({ parcel, timezone }: { parcel: InventoryItem; timezone: string }): ReactElement {
  const readyAt = new Date(parcel.readyAt);
  return (
    <Card>
      <SummaryRow label="Size">{parcel.size}</SummaryRow>
      <SummaryRow label="Received">{formatPointTime(readyAt, timezone)}</SummaryRow>
      <SummaryRow label="Held for">{formatAge(parcel.ageDays)}</SummaryRow>
      <SummaryRow label="Collect by">{formatPointTime(getPickupDeadline(readyAt), timezone)}</SummaryRow>
    </Card>
  );
}
