import { z } from 'zod';
import { contactSchema, idSchema } from '../schemas/fields';
import { ROLES } from '../schemas/users';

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
