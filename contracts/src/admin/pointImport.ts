import { z } from 'zod';
import { createTextSchema, MAX_NAME_LENGTH } from '../schemas/fields';
import { OSM_HOURS_EXAMPLE, parseOsmHours } from './osmHours';
import { timezoneSchema } from './points';

const MAX_OSM_HOURS_LENGTH = 1000;

export const osmHoursSchema = createTextSchema(MAX_OSM_HOURS_LENGTH).transform((text, context) => {
  const hours = parseOsmHours(text);
  if (!hours) {
    context.addIssue({ code: 'custom', message: `Enter weekly hours like ${OSM_HOURS_EXAMPLE}` });
    return z.NEVER;
  }
  return hours;
});

const headerSchema = createTextSchema(MAX_NAME_LENGTH).min(1).optional();

export const pointImportQuerySchema = z.object({
  nameColumn: headerSchema,
  addressColumn: headerSchema,
  cityColumn: headerSchema,
  latColumn: headerSchema,
  lonColumn: headerSchema,
  timezoneColumn: headerSchema,
  hoursColumn: headerSchema,
  defaultTimezone: timezoneSchema.optional().describe('For rows without a time zone.'),
  defaultHours: osmHoursSchema.optional().describe("For rows without hours, in OpenStreetMap's weekly syntax."),
  dryRun: z.enum(['true', 'false']).optional().describe('With true, nothing is written.'),
});
export type PointImportInput = z.input<typeof pointImportQuerySchema>;
export type PointImportQuery = z.output<typeof pointImportQuerySchema>;

const rowErrorSchema = z.object({
  rowNumber: z.int().describe('The row as a spreadsheet shows it.'),
  message: z.string(),
});
export type RowError = z.infer<typeof rowErrorSchema>;

export const pointImportResultSchema = z.object({
  createdCount: z.int(),
  skippedCount: z.int().describe('Rows whose name, address and city exist, in the database or earlier in the file.'),
  errors: z.array(rowErrorSchema),
});
export type PointImportResult = z.infer<typeof pointImportResultSchema>;
