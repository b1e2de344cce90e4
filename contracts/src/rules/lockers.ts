/** Parcel and locker sizes in ascending order. */
export const SIZES = ['S', 'M', 'L'] as const;
export type Size = (typeof SIZES)[number];

interface SizedLocker {
  label: string;
  size: Size;
}

const labelCollator = new Intl.Collator('en', { numeric: true });

export function canHoldSize(lockerSize: Size, parcelSize: Size): boolean {
  return SIZES.indexOf(lockerSize) >= SIZES.indexOf(parcelSize);
}

/** Natural order: A2 sorts before A10. */
export function compareLockerLabels(a: string, b: string): number {
  return labelCollator.compare(a, b);
}

/** Returns the lockers that can hold the parcel: smallest first, then by label. */
export function listFittingLockers<T extends SizedLocker>(lockers: T[], parcelSize: Size): T[] {
  return lockers
    .filter((locker) => canHoldSize(locker.size, parcelSize))
    .sort((a, b) => SIZES.indexOf(a.size) - SIZES.indexOf(b.size) || compareLockerLabels(a.label, b.label));
}
