import { formatPhone, type Role, type User } from '@cornerpost/contracts';
import type { ShipmentAlert } from '@cornerpost/contracts/admin';
import { format } from 'date-fns/format';

export const DELETED_ACCOUNT_LABEL = 'Deleted account';

export const ROLE_LABELS: Record<Role, string> = {
  recipient: 'Recipient',
  operator: 'Operator',
  merchant: 'Merchant',
  admin: 'Admin',
};

export const ALERT_LABELS: Record<ShipmentAlert, string> = {
  return_due: 'Due for return',
  notice_failed: 'Failed notices',
};

/** The back office shows every time in this time zone. */
export const BROWSER_TIMEZONE = new Intl.DateTimeFormat().resolvedOptions().timeZone;

export function formatNumber(value: number): string {
  return value.toLocaleString('en');
}

export function formatTimestamp(instant: string | Date): string {
  return format(instant, 'd MMM yyyy, HH:mm');
}

export function formatMainContact({ email, phone }: User): string {
  return email ?? formatPhone(phone ?? '');
}
