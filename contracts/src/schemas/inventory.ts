import { z } from 'zod';
import { idSchema, shipmentEventSchema, sizeSchema, timestampSchema } from './fields';
import { idNumberSchema } from './handovers';
import { lockerSchema, pointSchema } from './points';

const inventoryItemSchema = z.object({
  shipmentId: idSchema,
  trackingNo: z.string(),
  recipientName: z.string().nullable(),
  merchantName: z.string(),
  lockerLabel: z.string(),
  size: sizeSchema,
  requireId: z.boolean(),
  readyAt: timestampSchema,
  ageDays: z.int(),
  isReturnDue: z.boolean(),
  isLocked: z.boolean(),
});
export type InventoryItem = z.infer<typeof inventoryItemSchema>;

export const inventorySchema = z.object({
  items: z.array(inventoryItemSchema).describe('The parcels held, oldest first.'),
  point: pointSchema,
  freeLockers: z.array(lockerSchema),
  lockerCount: z.int(),
});
export type Inventory = z.infer<typeof inventorySchema>;

export const inventoryParamsSchema = z.object({ shipmentId: idSchema });
export const idVerificationSchema = z.object({ idNumber: idNumberSchema });
export const lockerReassignmentSchema = z.object({ lockerId: idSchema });

export const historyQuerySchema = z.object({
  day: z.iso
    .date()
    .refine((day) => day >= '1970' && day < '3000', 'Expected a year from 1970 to 2999')
    .optional()
    .describe("A calendar day in the point's time zone; today by default."),
});

const historyItemSchema = z.object({
  id: idSchema,
  ...shipmentEventSchema.shape,
  trackingNo: z.string(),
  recipientInitials: z.string().nullable(),
  merchantName: z.string(),
  lockerLabel: z.string().nullable(),
  handoverId: idSchema.nullable(),
  hasIdPhoto: z.boolean(),
});
export type HistoryItem = z.infer<typeof historyItemSchema>;

export const dayHistorySchema = z.object({
  day: z.iso.date(),
  items: z.array(historyItemSchema).describe('The received, ready, delivered and returned events, newest first.'),
});
export type DayHistory = z.infer<typeof dayHistorySchema>;
