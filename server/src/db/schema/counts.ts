import { integer, pgTable, timestamp, uuid } from 'drizzle-orm/pg-core';
import { WITH_TIMEZONE } from './columns';
import { shipmentStatusEnum } from './shipments';

// The trigger count_shipment_change appends rows of +1 and -1 to these tables, so a figure is the sum of its rows.
// Appending, unlike updating a counter, never makes one transaction wait for another. The job compact_counts
// merges the rows; that keeps the tables small enough to be read whole, so they have no index.

export const statusCounts = pgTable('shipment_status_counts', {
  status: shipmentStatusEnum().notNull(),
  /** Set for the ready status only, where the count is the point's number of occupied lockers. */
  pointId: uuid(),
  shipmentCount: integer().notNull(),
});

export const activityCounts = pgTable('shipment_activity_counts', {
  /** Periods last 15 minutes, so midnight in any time zone starts one. */
  periodStart: timestamp(WITH_TIMEZONE).notNull(),
  receivedCount: integer().notNull(),
  deliveredCount: integer().notNull(),
});
