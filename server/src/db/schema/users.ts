import { NOTIFY_CHANNELS, ROLES } from '@cornerpost/contracts';
import { sql } from 'drizzle-orm';
import { check, index, pgEnum, pgTable, text, timestamp, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { buildSearchText, bytea, WITH_TIMEZONE } from './columns';
import { merchants } from './merchants';
import { points } from './points';

export const roleEnum = pgEnum('user_role', ROLES);
export const notifyChannelEnum = pgEnum('notify_channel', NOTIFY_CHANNELS);

/** A deleted user keeps an anonymous row, to which events and audit entries still refer. */
export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    phone: text(),
    email: text(),
    name: text().notNull().default(''),
    notifyChannel: notifyChannelEnum().notNull(),
    roles: roleEnum().array().notNull().default(['recipient']),
    activeRole: roleEnum().notNull().default('recipient'),
    pointId: uuid().references(() => points.id),
    merchantId: uuid().references(() => merchants.id),
    createdAt: timestamp(WITH_TIMEZONE).notNull(),
    deletedAt: timestamp(WITH_TIMEZONE),
    searchText: text()
      .notNull()
      .generatedAlwaysAs(buildSearchText('email', 'phone', 'name')),
  },
  (table) => [
    uniqueIndex().on(table.phone),
    uniqueIndex().on(table.email),
    index('users_admins')
      .on(table.id)
      .where(sql`'admin' = any(roles)`),
    index().on(table.searchText, table.id),
    index('users_staff')
      .on(table.searchText, table.id)
      .where(sql`roles <> '{recipient}'`),
    index().using('gin', table.searchText.op('gin_trgm_ops')),
    index()
      .on(table.pointId)
      .where(sql`point_id is not null`),
    index()
      .on(table.merchantId)
      .where(sql`merchant_id is not null`),
    check('users_contact_until_deleted', sql`(coalesce(phone, email) is null) = (deleted_at is not null)`),
    check('users_operator_has_point', sql`('operator' = any(roles)) = (point_id is not null)`),
    check('users_merchant_has_merchant', sql`('merchant' = any(roles)) = (merchant_id is not null)`),
    check('users_active_role_is_held', sql`active_role = any(roles)`),
  ],
);

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    tokenHash: bytea().notNull(),
    createdAt: timestamp(WITH_TIMEZONE).notNull(),
    lastUsedAt: timestamp(WITH_TIMEZONE).notNull(),
  },
  (table) => [uniqueIndex().on(table.tokenHash), index().on(table.userId), index().on(table.lastUsedAt)],
);
