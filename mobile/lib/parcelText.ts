import { formatAddress, formatCode, formatLocalDateTime, type Parcel } from '@cornerpost/contracts';

/** `parcel` must be ready. It stays collectable after its deadline, until the point returns it. */
export function formatDeadline({ pickupDeadline, point }: Parcel, now: Date, separator = ' '): string {
  return pickupDeadline && now < new Date(pickupDeadline)
    ? `Collect by${separator}${formatLocalDateTime(pickupDeadline, point.timezone)}`
    : 'Overdue: collect it now';
}

/** Everything that another person needs to collect the parcel. */
export function formatPickupInstructions(parcel: Parcel, code: string): string {
  return [
    `Cornerpost pickup code: ${formatCode(code)}`,
    `Parcel from ${parcel.merchantName}`,
    `${parcel.point.name}, ${formatAddress(parcel.point)}`,
    formatDeadline(parcel, new Date()),
    ...(parcel.requireId ? ['Bring an ID document'] : []),
  ].join('\n');
}
