import { z } from 'zod';
import { sizeSchema } from '../schemas/fields';
import { lockerLabelSchema, newLockerSchema, type NewLocker } from './lockers';

const MAX_LOCKERS_PER_RANGE = 500;
const NUMBERED_LABEL = /^(.*?)(\d{1,9})$/;

/** Expands A1 to A20 into 20 lockers. A01 keeps its leading zero, and an empty `lastLabel` gives one locker. */
export const lockerRangeSchema = z
  .object({ firstLabel: newLockerSchema.shape.label, lastLabel: lockerLabelSchema, size: sizeSchema })
  .transform(({ firstLabel, lastLabel, size }, context): NewLocker[] => {
    function rejectField(field: string, message: string): never {
      context.addIssue({ code: 'custom', path: [field], message });
      return z.NEVER;
    }

    if (lastLabel === '') {
      return [{ label: firstLabel, size }];
    }
    const [, prefix = '', firstDigits] = NUMBERED_LABEL.exec(firstLabel) ?? [];
    const [, lastPrefix, lastDigits] = NUMBERED_LABEL.exec(lastLabel) ?? [];
    if (!firstDigits) {
      return rejectField('firstLabel', 'End the label with a number, like A1');
    }
    const lockerCount = Number(lastDigits) - Number(firstDigits) + 1;
    if (lastPrefix?.toUpperCase() !== prefix.toUpperCase() || lockerCount < 1) {
      return rejectField('lastLabel', `Enter a label like ${firstLabel} with a higher number`);
    }
    if (lockerCount > MAX_LOCKERS_PER_RANGE) {
      return rejectField('lastLabel', `Add at most ${MAX_LOCKERS_PER_RANGE} lockers at once`);
    }
    return Array.from({ length: lockerCount }, (_, index) => ({
      label: prefix + String(Number(firstDigits) + index).padStart(firstDigits.length, '0'),
      size,
    }));
  });
