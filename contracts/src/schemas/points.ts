import { z } from 'zod';
import { idSchema, sizeSchema } from './fields';

export const MAX_PERIODS_PER_DAY = 6;

const openingPeriodSchema = z.object({
  opensAt: z.string().regex(/^(?:[01]\d|2[0-3]):[0-5]\d$/, 'Enter a time from 00:00 to 23:59'),
  closesAt: z
    .string()
    .regex(/^(?:(?:[01]\d|2[0-3]):[0-5]\d|24:00)$/, 'Enter a time from 00:00 to 24:00')
    .describe('A time at or before opensAt falls on the next day.'),
});

const dayHoursSchema = z.array(openingPeriodSchema).max(MAX_PERIODS_PER_DAY).meta({ id: 'DayHours' });

export const openingHoursSchema = z
  .object({
    mon: dayHoursSchema,
    tue: dayHoursSchema,
    wed: dayHoursSchema,
    thu: dayHoursSchema,
    fri: dayHoursSchema,
    sat: dayHoursSchema,
    sun: dayHoursSchema,
  })
  .meta({ id: 'OpeningHours' });

const LATITUDE_MESSAGE = 'Enter a latitude from -90 to 90';
const LONGITUDE_MESSAGE = 'Enter a longitude from -180 to 180';

export const coordinatesSchema = z.object({
  lat: z.number(LATITUDE_MESSAGE).min(-90, LATITUDE_MESSAGE).max(90, LATITUDE_MESSAGE),
  lon: z.number(LONGITUDE_MESSAGE).min(-180, LONGITUDE_MESSAGE).max(180, LONGITUDE_MESSAGE),
});

export const pointSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    address: z.string(),
    city: z.string(),
    ...coordinatesSchema.shape,
    timezone: z.string().describe('The IANA time zone in which hours apply.'),
    hours: openingHoursSchema,
  })
  .meta({ id: 'Point' });
export type Point = z.infer<typeof pointSchema>;

export const pointListSchema = z.object({ items: z.array(pointSchema) });

export const lockerSchema = z.object({ id: idSchema, label: z.string(), size: sizeSchema }).meta({ id: 'Locker' });
export type Locker = z.infer<typeof lockerSchema>;

const DECIMAL_PATTERN = '-?\\d+(?:\\.\\d+)?(?:e-\\d+)?';

const coordinatePairSchema = z
  .string()
  .regex(new RegExp(`^${DECIMAL_PATTERN}, ?${DECIMAL_PATTERN}$`), 'Expected "lat,lon" in decimal degrees')
  .transform((pair) => {
    const [lat, lon] = pair.split(',');
    return { lat: Number(lat), lon: Number(lon) };
  })
  .pipe(coordinatesSchema);

export const walkingRouteQuerySchema = z.object({ from: coordinatePairSchema, to: coordinatePairSchema });

export const walkingRouteSchema = z.object({ distanceMeters: z.int(), durationSeconds: z.int() });
export type WalkingRoute = z.infer<typeof walkingRouteSchema>;
