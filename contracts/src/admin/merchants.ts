import { z } from 'zod';
import { idSchema, nameSchema } from '../schemas/fields';
import { createPageSchema } from './lists';

export const newMerchantSchema = z.object({ name: nameSchema });

export const merchantSchema = z.object({ id: idSchema, name: z.string(), active: z.boolean() });
export type Merchant = z.infer<typeof merchantSchema>;

export const merchantUpdateSchema = newMerchantSchema.extend({ active: z.boolean() }).partial();
export type MerchantUpdate = z.infer<typeof merchantUpdateSchema>;

const merchantSummarySchema = merchantSchema.extend({ staffCount: z.int(), apiKeyCount: z.int() });
export type MerchantSummary = z.infer<typeof merchantSummarySchema>;

export const merchantPageSchema = createPageSchema(merchantSummarySchema);
