import { z } from 'zod';
import { idSchema, shipmentStatusSchema, sizeSchema, trackingNoSchema } from './fields';
import { lockerSchema } from './points';

export const receiptLookupSchema = z.object({ trackingNo: trackingNoSchema });

export const receiptMatchSchema = z.object({
  trackingNo: z.string(),
  recipientInitials: z.string().nullable(),
  merchantName: z.string(),
  size: sizeSchema,
  freeLockers: z.array(lockerSchema).describe('The free lockers that can hold the parcel, best fit first.'),
});
export type ReceiptMatch = z.infer<typeof receiptMatchSchema>;

export const receiptRequestSchema = z.object({ trackingNo: trackingNoSchema, lockerId: idSchema });
export type ReceiptRequest = z.infer<typeof receiptRequestSchema>;

export const receiptSchema = z.object({ shipmentId: idSchema, status: shipmentStatusSchema, lockerLabel: z.string() });
export type Receipt = z.infer<typeof receiptSchema>;
