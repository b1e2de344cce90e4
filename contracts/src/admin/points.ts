import { z } from 'zod';
import { normalizeTimezone } from '../rules/localTime';
import { createTextSchema, MAX_NAME_LENGTH, nameSchema } from '../schemas/fields';
import { coordinatesSchema, openingHoursSchema, pointSchema } from '../schemas/points';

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

export const pointUpdateSchema = newPointSchema.extend({ active: z.boolean() }).partial();
export type PointUpdate = z.infer<typeof pointUpdateSchema>;

export const adminPointSchema = z.object({ ...pointSchema.shape, active: z.boolean() });
export type AdminPoint = z.infer<typeof adminPointSchema>;
