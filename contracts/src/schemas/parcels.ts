import { z } from 'zod';
import { idSchema, shipmentEventSchema, shipmentStatusSchema, timestampSchema } from './fields';
import { pointSchema } from './points';

/** A shipment as its recipient sees it. */
export const parcelSchema = z
  .object({
    id: idSchema,
    trackingNo: z.string(),
    merchantName: z.string(),
    point: pointSchema,
    status: shipmentStatusSchema,
    requireId: z.boolean(),
    readyAt: timestampSchema.nullable(),
    pickupDeadline: timestampSchema.nullable(),
    codeVersion: z.int().describe('Changes when the pickup code is replaced, which voids a cached code.'),
    events: z.array(shipmentEventSchema),
  })
  .meta({ id: 'Parcel' });
export type Parcel = z.infer<typeof parcelSchema>;

export const parcelListSchema = z.object({ items: z.array(parcelSchema) });

export const codeRetrievalRequestSchema = z.object({
  publicKey: z.string().regex(/^[A-Za-z0-9+/]{43}=$/, 'Expected a 32-byte Curve25519 public key in base64'),
});

export const codeAcknowledgementQuerySchema = z.object({
  codeVersion: z.coerce
    .number()
    .int()
    .min(1)
    .optional()
    .describe('The version that was cached. The current one by default.'),
});

/** A NaCl box that holds the six ASCII digits. Each value is base64. */
export const encryptedCodeSchema = z.object({ ciphertext: z.string(), nonce: z.string(), serverPublicKey: z.string() });
export type EncryptedCode = z.infer<typeof encryptedCodeSchema>;
