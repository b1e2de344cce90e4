import { z } from 'zod';
import { createTextSchema, sizeSchema } from '../schemas/fields';
import { lockerSchema } from '../schemas/points';

const MAX_LOCKER_LABEL_LENGTH = 20;
const MAX_LOCKERS_PER_REQUEST = 2000;

const newLockerSchema = z.object({
  label: createTextSchema(MAX_LOCKER_LABEL_LENGTH).min(1, 'Enter a label'),
  size: sizeSchema,
});
export type NewLocker = z.infer<typeof newLockerSchema>;

export const newLockersSchema = z.object({ lockers: z.array(newLockerSchema).min(1).max(MAX_LOCKERS_PER_REQUEST) });

export const lockerListSchema = z.object({ items: z.array(lockerSchema) });
