import { z } from 'zod';
import { normalizeTimezone } from '../rules/localTime';
import { createTextSchema, MAX_NAME_LENGTH, nameSchema } from '../schemas/fields';
import { coordinatesSchema, openingHoursSchema, pointSchema } from '../schemas/points';
import { createPageSchema } from './lists';

export const timezoneSchema = createTextSchema(MAX_NAME_LENGTH)
  .transform(normalizeTimezone)
  .pipe(z.string('Enter a time zone like Europe/Madrid'));

export const newPointSchema = z.object({
  name: nameSchema,
  address: createTextSchema(MAX_NAME_LENGTH).min(1, 'Enter an address'),
  city: createTextSchema(MAX_NAME_LENGTH).min(1, 'Enter a city'),
  ...coordinatesSchema.shape,
  timezone: timezoneSchema,
  hours: openingHoursSchema,
});
export type NewPoint = z.infer<typeof newPointSchema>;

const DEGREES_PATTERN = /^[+-]?(?:\d+(?:\.\d*)?|\.\d+)(?:e[+-]?\d+)?°?$/i;

/** Degrees never reach 1,000, so a comma is always a decimal comma. */
function parseDegrees(text: string): number {
  const decimal = text.normalize('NFKC').replace(',', '.').replace(/^[−–]/, '-');
  return DEGREES_PATTERN.test(decimal) ? parseFloat(decimal) : NaN;
}

/** A point whose coordinates are text, as in a form or a spreadsheet. */
export const pointFormSchema = newPointSchema.extend({
  lat: z.string().trim().transform(parseDegrees).pipe(coordinatesSchema.shape.lat),
  lon: z.string().trim().transform(parseDegrees).pipe(coordinatesSchema.shape.lon),
});
export type PointFormValues = z.input<typeof pointFormSchema>;

export const pointUpdateSchema = newPointSchema.extend({ active: z.boolean() }).partial();
export type PointUpdate = z.infer<typeof pointUpdateSchema>;

export const adminPointSchema = z.object({ ...pointSchema.shape, active: z.boolean() });
export type AdminPoint = z.infer<typeof adminPointSchema>;

export const pointSummarySchema = adminPointSchema
  .pick({ id: true, name: true, address: true, city: true, active: true })
  .extend({ lockerCount: z.int(), occupiedCount: z.int() });
export type PointSummary = z.infer<typeof pointSummarySchema>;

export const pointPageSchema = createPageSchema(pointSummarySchema).extend({
  totalCount: z.int().describe('The number of matching points on all pages.'),
});
export type PointSummaryPage = z.infer<typeof pointPageSchema>;
