import { z } from 'zod';
import {
  createTextSchema,
  idSchema,
  nameSchema,
  nextCursorSchema,
  optionalEmailSchema,
  optionalPhoneSchema,
  pageQuerySchema,
  searchSchema,
  shipmentEventSchema,
  shipmentStatusSchema,
  sizeSchema,
  timestampSchema,
  trackingNoSchema,
} from './fields';

const MAX_ORDER_REF_LENGTH = 40;
export const MAX_LABELS_PER_REQUEST = 500;

export const shipmentSchema = z
  .object({
    id: idSchema,
    trackingNo: z.string(),
    orderRef: z.string(),
    recipientName: z.string().nullable().describe("Null, like both contacts, once the recipient's data is erased."),
    recipientPhone: z.string().nullable(),
    recipientEmail: z.string().nullable(),
    pointId: idSchema,
    pointName: z.string(),
    pointAddress: z.string(),
    pointCity: z.string(),
    size: sizeSchema,
    requireId: z.boolean(),
    status: shipmentStatusSchema,
    trackingUrl: z.string(),
    createdAt: timestampSchema,
    events: z.array(shipmentEventSchema),
  })
  .meta({ id: 'Shipment' });
export type Shipment = z.infer<typeof shipmentSchema>;

export function requireRecipientContact<Schema extends z.ZodType<Pick<Shipment, 'recipientPhone' | 'recipientEmail'>>>(
  schema: Schema,
): Schema {
  return schema.refine((contacts) => contacts.recipientPhone ?? contacts.recipientEmail, {
    path: ['recipientEmail'],
    message: "Enter the recipient's e-mail or phone number",
  });
}

export const newShipmentSchema = requireRecipientContact(
  z.object({
    recipientName: nameSchema,
    recipientPhone: optionalPhoneSchema,
    recipientEmail: optionalEmailSchema,
    orderRef: createTextSchema(MAX_ORDER_REF_LENGTH).min(1, 'Enter an order reference'),
    pointId: z.guid('Choose a pickup point').toLowerCase(),
    size: sizeSchema,
    requireId: z
      .boolean()
      .nullish()
      .transform((value) => value ?? false),
  }),
);
export type NewShipmentInput = z.input<typeof newShipmentSchema>;
export type NewShipment = z.output<typeof newShipmentSchema>;

export const shipmentListQuerySchema = pageQuerySchema.extend({
  status: shipmentStatusSchema.optional(),
  search: searchSchema
    .optional()
    .describe(
      'Part of a tracking number, order reference or recipient name. One or two characters match only the start of a word.',
    ),
});
export type ShipmentListQuery = z.infer<typeof shipmentListQuerySchema>;

export const shipmentPageSchema = z.object({ items: z.array(shipmentSchema), nextCursor: nextCursorSchema });

export const labelParamsSchema = z.object({ trackingNo: trackingNoSchema });

export const labelBatchSchema = z.object({
  trackingNos: z.array(trackingNoSchema).min(1).max(MAX_LABELS_PER_REQUEST),
});
