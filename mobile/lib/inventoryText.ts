import { formatCount, formatRecipientName, type Inventory } from '@cornerpost/contracts';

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
