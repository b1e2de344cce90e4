import { foldSearchText, normalizeTrackingNo, type Inventory, type InventoryItem } from '@cornerpost/contracts';
import { formatCount } from './format';
import { formatRecipientName } from './shipmentText';

export type InventoryFilter = 'all' | 'isReturnDue' | 'requireId' | 'isLocked';

function matchesSearch(parcel: InventoryItem, search: string): boolean {
  const text = foldSearchText(`${parcel.recipientName ?? ''} ${parcel.merchantName} ${parcel.lockerLabel}`);
  const words = foldSearchText(search).split(' ');
  return words.every((word) => text.includes(word)) || parcel.trackingNo.includes(normalizeTrackingNo(search));
}

/** A parcel whose locker is exactly `search` comes first, since "A2" also occurs in A21 and in tracking numbers. */
export function findHeldParcels(parcels: InventoryItem[], search: string, filter: InventoryFilter): InventoryItem[] {
  const foldedSearch = foldSearchText(search);
  const getRank = (parcel: InventoryItem): number => (foldSearchText(parcel.lockerLabel) === foldedSearch ? 0 : 1);
  return parcels
    .filter((parcel) => (filter === 'all' || parcel[filter]) && matchesSearch(parcel, search))
    .sort((a, b) => getRank(a) - getRank(b));
}

export function formatAge(ageDays: number): string {
  return ageDays === 0 ? '<1 day' : formatCount(ageDays, 'day');
}

export function formatFreeLockers({ freeLockers, lockerCount }: Inventory): string {
  return `${freeLockers.length} of ${formatCount(lockerCount, 'locker')} free`;
}

/** Formats "MG" as "M. G.". */
export function formatInitials(initials: string | null): string {
  return formatRecipientName(initials && Array.from(initials, (letter) => `${letter}.`).join(' '));
}

/** Formats as "Marta García · Librería Norte", leaving out empty parts. */
export function joinDetails(...parts: (string | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
