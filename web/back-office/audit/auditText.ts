import { formatCount } from '@cornerpost/contracts';
import { POINT_FIELD_LABELS, type AuditAction, type AuditDetails } from '@cornerpost/contracts/admin';
import { ROLE_LABELS } from '../lib/format';

export const ACTION_LABELS: Record<AuditAction, string> = {
  'point.created': 'Point created',
  'point.updated': 'Point changed',
  'point.imported': 'Points imported',
  'point.lockers_added': 'Lockers added',
  'point.locker_resized': 'Locker resized',
  'point.locker_removed': 'Locker removed',
  'merchant.created': 'Merchant created',
  'merchant.updated': 'Merchant changed',
  'merchant.api_key_revoked': 'API key revoked',
  'user.roles_assigned': 'Roles assigned',
  'user.sessions_ended': 'Sessions ended',
  'shipment.contact_corrected': 'Contact corrected',
  'shipment.notice_resent': 'Notice resent',
  'shipment.id_verified': 'ID verified',
  'shipment.id_number_viewed': 'ID number viewed',
  'shipment.id_photo_viewed': 'ID photo viewed',
};

export function describeDetails({
  fields = [],
  active,
  roles = [],
  pointCount,
  lockerCount,
  lockerLabel,
  size,
}: AuditDetails): string {
  const fieldLabels: Record<string, string> = {
    ...POINT_FIELD_LABELS,
    active: active ? 'Activated' : 'Deactivated',
    recipientEmail: 'E-mail',
    recipientPhone: 'Phone number',
  };
  const parts = [
    ...fields.map((field) => fieldLabels[field]),
    ...roles.map((role) => ROLE_LABELS[role]),
    pointCount && formatCount(pointCount, 'point'),
    lockerCount && formatCount(lockerCount, 'locker'),
    lockerLabel,
    size && `now size ${size}`,
  ];
  return parts.filter(Boolean).join(', ');
}
