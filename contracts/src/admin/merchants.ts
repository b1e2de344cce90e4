import { z } from 'zod';
import { idSchema, nameSchema } from '../schemas/fields';

export const newMerchantSchema = z.object({ name: nameSchema });

export const merchantSchema = z.object({ id: idSchema, name: z.string(), active: z.boolean() });
export type Merchant = z.infer<typeof merchantSchema>;
