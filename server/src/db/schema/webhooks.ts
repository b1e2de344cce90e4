import type { WebhookDelivery } from '@cornerpost/contracts';
import { index, jsonb, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { WITH_TIMEZONE } from './columns';
import { merchants } from './merchants';

/** The signing secret is not stored: it derives from the id and a key outside the database. */
export const webhookEndpoints = pgTable(
  'webhook_endpoints',
  {
    id: uuid().primaryKey().defaultRandom(),
    merchantId: uuid()
      .notNull()
      .references(() => merchants.id),
    url: text().notNull(),
    createdAt: timestamp(WITH_TIMEZONE).notNull(),
    lastDelivery: jsonb().$type<WebhookDelivery>(),
  },
  (table) => [index().on(table.merchantId)],
);
