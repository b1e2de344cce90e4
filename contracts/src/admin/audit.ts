/** Each action is named after the type of its target: the target of `point.created` is a point. */
export const AUDIT_ACTIONS = [
  'point.created',
  'point.updated',
  'point.lockers_added',
  'merchant.created',
  'user.roles_assigned',
  'shipment.id_verified',
  'shipment.id_photo_viewed',
] as const;
export type AuditAction = (typeof AUDIT_ACTIONS)[number];
