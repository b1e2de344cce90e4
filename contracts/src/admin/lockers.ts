import { z } from 'zod';
import { createTextSchema, idSchema, sizeSchema } from '../schemas/fields';
import { lockerSchema } from '../schemas/points';

const MAX_LOCKER_LABEL_LENGTH = 20;
const MAX_LOCKERS_PER_REQUEST = 2000;

export const lockerLabelSchema = createTextSchema(MAX_LOCKER_LABEL_LENGTH);

export const newLockerSchema = z.object({ label: lockerLabelSchema.min(1, 'Enter a label'), size: sizeSchema });
export type NewLocker = z.infer<typeof newLockerSchema>;

export const newLockersSchema = z.object({ lockers: z.array(newLockerSchema).min(1).max(MAX_LOCKERS_PER_REQUEST) });

export const lockerListSchema = z.object({ items: z.array(lockerSchema) });

export const lockerParamsSchema = z.object({ id: idSchema, lockerId: idSchema });

export const lockerUpdateSchema = z.object({ size: sizeSchema });

const adminLockerSchema = z.object({
  ...lockerSchema.shape,
  occupiedBy: idSchema.nullable().describe('The id of the shipment in the locker.'),
  trackingNo: z.string().nullable(),
});
export type AdminLocker = z.infer<typeof adminLockerSchema>;

export const adminLockerListSchema = z.object({ items: z.array(adminLockerSchema) });
