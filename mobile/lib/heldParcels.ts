import { foldSearchText, normalizeTrackingNo, type InventoryItem } from '@cornerpost/contracts';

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
