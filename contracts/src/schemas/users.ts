import { z } from 'zod';
import { codeSchema, contactSchema, createTextSchema, idSchema, MAX_NAME_LENGTH } from './fields';

export const ROLES = ['recipient', 'operator', 'merchant', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export const NOTIFY_CHANNELS = ['whatsapp', 'email'] as const;
export type NotifyChannel = (typeof NOTIFY_CHANNELS)[number];

/** The word that a user types to confirm the deletion of their account. */
export const DELETION_CONFIRMATION_WORD = 'DELETE';

const MAX_PUSH_TOKEN_LENGTH = 512;

export const userSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    phone: z.string().nullable(),
    email: z.string().nullable(),
    notifyChannel: z.enum(NOTIFY_CHANNELS),
    roles: z.array(z.enum(ROLES)),
    activeRole: z.enum(ROLES),
    pointId: idSchema.nullable(),
    pointName: z.string().nullable(),
    merchantId: idSchema.nullable(),
    merchantName: z.string().nullable(),
  })
  .meta({ id: 'User' });
export type User = z.infer<typeof userSchema>;

export const codeRequestSchema = z.object({ contact: contactSchema });

export const codeVerificationSchema = z.object({ contact: contactSchema, code: codeSchema });
export type CodeVerification = z.infer<typeof codeVerificationSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export const profileUpdateSchema = z.object({
  name: createTextSchema(MAX_NAME_LENGTH).optional(),
  notifyChannel: z.enum(NOTIFY_CHANNELS).optional(),
  activeRole: z.enum(ROLES).optional(),
});
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;

export const pushTokenRequestSchema = z.object({ token: createTextSchema(MAX_PUSH_TOKEN_LENGTH).min(1) });
