import { z } from 'zod';
import { idSchema, pageQuerySchema, sizeSchema, timestampSchema } from '../schemas/fields';
import { ROLES } from '../schemas/users';
import { createPageSchema } from './lists';

/** Each action is named after the type of its target: the target of `point.created` is a point. */
const AUDIT_ACTIONS = [
  'point.created',
  'point.updated',
  'point.imported',
  'point.lockers_added',
  'point.locker_resized',
  'point.locker_removed',
  'merchant.created',
  'merchant.updated',
  'merchant.api_key_revoked',
  'user.roles_assigned',
  'user.sessions_ended',
  'shipment.contact_corrected',
  'shipment.notice_resent',
  'shipment.id_verified',
  'shipment.id_number_viewed',
  'shipment.id_photo_viewed',
] as const;
export type AuditAction = (typeof AUDIT_ACTIONS)[number];

/** Has no field for personal data, so an account deletion never needs to edit the log. */
const auditDetailsSchema = z
  .object({
    fields: z.array(z.string()).describe('The names of the changed fields.'),
    active: z.boolean(),
    pointCount: z.int(),
    lockerCount: z.int(),
    lockerLabel: z.string(),
    size: sizeSchema,
    apiKeyId: idSchema,
    roles: z.array(z.enum(ROLES)),
    pointId: idSchema.nullable(),
    merchantId: idSchema.nullable(),
  })
  .partial();
export type AuditDetails = z.infer<typeof auditDetailsSchema>;

const auditEntrySchema = z.object({
  id: idSchema,
  action: z.enum(AUDIT_ACTIONS),
  actorUserId: idSchema.nullable().describe('Null for a change made on the command line.'),
  actorName: z.string().nullable().describe('The current contact of the actor; null once the account is deleted.'),
  targetId: idSchema.nullable(),
  targetName: z.string().nullable().describe('The current name, contact or tracking number of the target.'),
  details: auditDetailsSchema,
  at: timestampSchema,
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const auditPageSchema = createPageSchema(auditEntrySchema);

export const auditQuerySchema = pageQuerySchema.extend({
  action: z.enum(AUDIT_ACTIONS).optional(),
  targetId: idSchema.optional(),
});
export type AuditQuery = z.infer<typeof auditQuerySchema>;
