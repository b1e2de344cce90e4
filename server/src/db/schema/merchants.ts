import { boolean, index, pgTable, text, timestamp, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { buildSearchText, bytea, WITH_TIMEZONE } from './columns';

export const merchants = pgTable(
  'merchants',
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    active: boolean().notNull().default(true),
    createdAt: timestamp(WITH_TIMEZONE).notNull(),
    searchText: text().notNull().generatedAlwaysAs(buildSearchText('name')),
  },
  (table) => [index().on(table.searchText, table.id)],
);

export const apiKeys = pgTable(
  'api_keys',
  {
    id: uuid().primaryKey().defaultRandom(),
    merchantId: uuid()
      .notNull()
      .references(() => merchants.id),
    hash: bytea().notNull(),
    lastFour: text().notNull(),
    createdAt: timestamp(WITH_TIMEZONE).notNull(),
    revokedAt: timestamp(WITH_TIMEZONE),
  },
  (table) => [uniqueIndex().on(table.hash), index().on(table.merchantId)],
);
