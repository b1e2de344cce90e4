import { z } from 'zod';
import {
  idSchema,
  optionalEmailSchema,
  optionalPhoneSchema,
  shipmentEventSchema,
  shipmentStatusSchema,
  timestampSchema,
} from '../schemas/fields';
import { noticeSchema } from '../schemas/notices';
import { requireRecipientContact, shipmentSchema } from '../schemas/shipments';
import { createPageSchema, searchQuerySchema } from './lists';

export const FAILED_NOTICE_ALERT_DAYS = 30;

const SHIPMENT_ALERTS = ['return_due', 'notice_failed'] as const;
export type ShipmentAlert = (typeof SHIPMENT_ALERTS)[number];

export const shipmentSearchQuerySchema = searchQuerySchema.extend({
  status: shipmentStatusSchema.optional(),
  alert: z.enum(SHIPMENT_ALERTS).optional(),
  merchantId: idSchema.optional(),
});
export type ShipmentSearchQuery = z.infer<typeof shipmentSearchQuerySchema>;

export const shipmentSummarySchema = shipmentSchema
  .pick({ id: true, trackingNo: true, orderRef: true, recipientName: true, status: true, createdAt: true })
  .extend({
    merchantName: z.string(),
    pointName: z.string(),
    pointCity: z.string(),
    readyAt: timestampSchema.nullable(),
  });
export type ShipmentSummary = z.infer<typeof shipmentSummarySchema>;

export const shipmentSummaryPageSchema = createPageSchema(shipmentSummarySchema);

const timelineEventSchema = z.object({
  ...shipmentEventSchema.shape,
  actorName: z.string().nullable().describe('Null for an API key and for a deleted account.'),
  lockerLabel: z.string().nullable(),
});
export type TimelineEvent = z.infer<typeof timelineEventSchema>;

const handoverRecordSchema = z.object({ id: idSchema, operatorName: z.string().nullable(), at: timestampSchema });
export type HandoverRecord = z.infer<typeof handoverRecordSchema>;

const idDocumentSummarySchema = z.object({
  id: idSchema,
  handoverId: idSchema.nullable().describe('Null for an ID verification.'),
  hasNumber: z.boolean(),
  hasPhoto: z.boolean(),
  at: timestampSchema,
});
export type IdDocumentSummary = z.infer<typeof idDocumentSummarySchema>;

export const idNumberViewSchema = z.object({ idNumber: z.string() });

export const shipmentRecordSchema = shipmentSchema
  .pick({ recipientEmail: true, recipientPhone: true, pointId: true, size: true, requireId: true })
  .extend({
    ...shipmentSummarySchema.shape,
    merchantId: idSchema,
    hasAccount: z.boolean(),
    isLocked: z.boolean(),
    lockerLabel: z.string().nullable(),
    events: z.array(timelineEventSchema),
    notices: z.array(noticeSchema),
    handover: handoverRecordSchema.nullable(),
    idDocuments: z.array(idDocumentSummarySchema),
  });
export type ShipmentRecord = z.infer<typeof shipmentRecordSchema>;

export const contactCorrectionSchema = requireRecipientContact(
  z.object({ recipientEmail: optionalEmailSchema, recipientPhone: optionalPhoneSchema }),
);
export type ContactCorrection = z.infer<typeof contactCorrectionSchema>;
