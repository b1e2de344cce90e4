import { z } from 'zod';
import { shipmentStatusSchema } from '../schemas/fields';
import { pointSummarySchema, timezoneSchema } from './points';
import { shipmentSummarySchema } from './shipments';

export const ACTIVITY_CHART_DAYS = 30;

export const overviewQuerySchema = z.object({
  timezone: timezoneSchema.default('UTC').describe('The time zone whose calendar days dailyActivity uses.'),
});

const dailyActivitySchema = z.object({ day: z.iso.date(), receivedCount: z.int(), deliveredCount: z.int() });
export type DailyActivity = z.infer<typeof dailyActivitySchema>;

const shipmentSampleSchema = z.object({ totalCount: z.int(), items: z.array(shipmentSummarySchema) });
export type ShipmentSample = z.infer<typeof shipmentSampleSchema>;

export const overviewSchema = z.object({
  statusCounts: z.record(shipmentStatusSchema, z.int()),
  dailyActivity: z.array(dailyActivitySchema).describe('Oldest first; the last day is today.'),
  fullestPoints: z.array(pointSummarySchema),
  dueForReturn: shipmentSampleSchema,
  failedNotices: shipmentSampleSchema,
});
export type Overview = z.infer<typeof overviewSchema>;
