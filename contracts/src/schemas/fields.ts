import { z } from 'zod';
import { CODE_LENGTH } from '../rules/codes';
import { normalizeContact, normalizeEmail, normalizePhone, type Contact, type ContactResult } from '../rules/contacts';
import { SIZES } from '../rules/lockers';
import { SHIPMENT_EVENT_TYPES, SHIPMENT_STATUSES } from '../rules/shipmentStatus';
import { normalizeTrackingNo, removeSeparators, TRACKING_NO_LENGTH } from '../rules/trackingNumbers';

// The forms of the app and the back office show these schemas' messages, so they are written for users.

export const MAX_NAME_LENGTH = 200;
const MAX_CONTACT_INPUT_LENGTH = 320;
const DEFAULT_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 200;

/** PostgreSQL rejects NUL, and UTF-8 cannot encode a lone surrogate. */
function isStorableText(text: string): boolean {
  return !text.includes('\0') && !/\p{Surrogate}/u.test(text);
}

/** Trimmed text that may be empty. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters`)
    .refine(isStorableText, 'This text holds a character that cannot be saved');
}

function unwrapContact(result: ContactResult, context: z.RefinementCtx): Contact {
  if (!result.contact) {
    context.addIssue({ code: 'custom', message: result.error });
    return z.NEVER;
  }
  return result.contact;
}

const contactInputSchema = createTextSchema(MAX_CONTACT_INPUT_LENGTH);

export const contactSchema = contactInputSchema
  .describe('An e-mail address, or a phone number with its country code.')
  .transform((input, context) => unwrapContact(normalizeContact(input), context));

/** A missing or blank value becomes null. */
export const optionalEmailSchema = contactInputSchema
  .nullish()
  .transform((input, context) => (input ? unwrapContact(normalizeEmail(input), context).value : null));

/** A missing or blank value becomes null. */
export const optionalPhoneSchema = contactInputSchema
  .nullish()
  .transform((input, context) => (input ? unwrapContact(normalizePhone(input), context).value : null));

export const codeSchema = z
  .string()
  .overwrite(removeSeparators)
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `Enter the ${CODE_LENGTH}-digit code`);

export const trackingNoSchema = z
  .string()
  .overwrite(normalizeTrackingNo)
  .regex(
    new RegExp(`^[A-Z0-9]{${TRACKING_NO_LENGTH}}$`),
    `A tracking number has ${TRACKING_NO_LENGTH} letters and digits`,
  );

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const timestampSchema = z.iso.datetime();
export const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(1, 'Enter a name');
export const searchSchema = createTextSchema(MAX_NAME_LENGTH);
export const sizeSchema = z.enum(SIZES);
export const shipmentStatusSchema = z.enum(SHIPMENT_STATUSES);

export const shipmentEventSchema = z
  .object({ type: z.enum(SHIPMENT_EVENT_TYPES), at: timestampSchema })
  .meta({ id: 'ShipmentEvent' });
export type ShipmentEvent = z.infer<typeof shipmentEventSchema>;

export const pageQuerySchema = z.object({
  cursor: idSchema.optional().describe('The nextCursor of the previous page.'),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});

export const nextCursorSchema = z.string().nullable().describe('Null on the last page.');

export interface List<T> {
  items: T[];
}

export interface Page<T> extends List<T> {
  nextCursor: string | null;
}
