import { z } from 'zod';
import { contactSchema, idSchema } from '../schemas/fields';
import { ROLES, userSchema } from '../schemas/users';
import { createPageSchema, searchQuerySchema } from './lists';

export const ADMIN_SIGN_IN_MAX_AGE_HOURS = 12;

export const roleAssignmentSchema = z
  .object({
    contact: contactSchema,
    roles: z.array(z.enum(ROLES)).describe('Replaces the current roles. Everyone keeps the recipient role.'),
    pointId: idSchema.nullish(),
    merchantId: idSchema.nullish(),
  })
  .refine(({ roles, pointId }) => !roles.includes('operator') || pointId, {
    path: ['pointId'],
    message: 'Choose the point where this operator works',
  })
  .refine(({ roles, merchantId }) => !roles.includes('merchant') || merchantId, {
    path: ['merchantId'],
    message: 'Choose the merchant that this user works for',
  });
export type RoleAssignment = z.infer<typeof roleAssignmentSchema>;

const staffRoleSchema = z.enum(ROLES).exclude(['recipient']);

export const userQuerySchema = searchQuerySchema.extend({
  role: staffRoleSchema.optional(),
  pointId: idSchema.optional(),
  merchantId: idSchema.optional(),
});
export type UserQuery = z.infer<typeof userQuerySchema>;

const userSummarySchema = z.object({ ...userSchema.shape, sessionCount: z.int() });
export type UserSummary = z.infer<typeof userSummarySchema>;

export const userPageSchema = createPageSchema(userSummarySchema);
