import { SIZES, type OpeningHours } from '@cornerpost/contracts';
import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  json,
  pgEnum,
  pgTable,
  text,
  timestamp,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { buildSearchText, WITH_TIMEZONE } from './columns';

export const sizeEnum = pgEnum('size', SIZES);

export const points = pgTable(
  'pickup_points',
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    address: text().notNull(),
    city: text().notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    timezone: text().notNull(),
    // json, not jsonb, keeps the weekdays in order.
    hours: json().$type<OpeningHours>().notNull(),
    active: boolean().notNull().default(true),
    createdAt: timestamp(WITH_TIMEZONE).notNull(),
    searchText: text()
      .notNull()
      .generatedAlwaysAs(buildSearchText('name', 'address', 'city')),
  },
  (table) => [
    index('pickup_points_by_name').on(sql`fold_search_text(${table.name})`, table.id),
    index().using('gin', table.searchText.op('gin_trgm_ops')),
  ],
);

/** Has one row. A trigger replaces its version on every write to pickup_points, so replicas can cache the list. */
export const pointListVersion = pgTable('point_list_version', {
  version: uuid().primaryKey().defaultRandom(),
});

/** A locker is occupied while a shipment's lockerId names it. */
export const lockers = pgTable(
  'lockers',
  {
    id: uuid().primaryKey().defaultRandom(),
    pointId: uuid()
      .notNull()
      .references(() => points.id),
    label: text().notNull(),
    size: sizeEnum().notNull(),
  },
  (table) => [
    uniqueIndex('lockers_label_per_point').on(table.pointId, sql`upper(${table.label})`),
    // The target of the foreign key that keeps a shipment in a locker of its own point.
    unique('lockers_id_with_point').on(table.id, table.pointId),
  ],
);
