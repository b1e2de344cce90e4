import { z } from 'zod';
import { codeSchema, createTextSchema, idSchema, shipmentStatusSchema } from './fields';

export const MAX_ID_PHOTO_BYTES = 1_500_000;
export const MAX_ID_NUMBER_LENGTH = 40;

export const idNumberSchema = createTextSchema(MAX_ID_NUMBER_LENGTH).min(1, 'Enter the document number');

export const handoverLookupSchema = z.object({
  code: codeSchema,
  shipmentId: idSchema.nullish().describe('The selected parcel. A wrong code then counts on it, not on the operator.'),
});
export type HandoverLookup = z.infer<typeof handoverLookupSchema>;

export const handoverMatchSchema = z.object({
  shipmentId: idSchema,
  trackingNo: z.string(),
  recipientName: z.string().nullable(),
  merchantName: z.string(),
  lockerLabel: z.string(),
  requireId: z.boolean(),
  otherParcelCount: z.int().describe('How many more parcels the point holds for the same recipient.'),
});
export type HandoverMatch = z.infer<typeof handoverMatchSchema>;

export const handoverRequestSchema = handoverLookupSchema.extend({
  idNumber: createTextSchema(MAX_ID_NUMBER_LENGTH).nullish(),
  photo: z
    .string()
    .regex(/^[A-Za-z0-9+/\r\n]*={0,2}\s?$/, 'Expected base64')
    .nullish()
    .describe(`A JPEG of at most ${MAX_ID_PHOTO_BYTES} bytes, in base64.`),
});
export type HandoverRequest = z.infer<typeof handoverRequestSchema>;

export const handoverSchema = z.object({ handoverId: idSchema, shipmentId: idSchema, status: shipmentStatusSchema });
export type Handover = z.infer<typeof handoverSchema>;
