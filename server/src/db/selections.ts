import type { ShipmentEvent } from '@cornerpost/contracts';
import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { merchants, notices, points, shipmentEvents, shipments, users } from './schema';

export const pointSelection = {
  id: points.id,
  name: points.name,
  address: points.address,
  city: points.city,
  lat: points.lat,
  lon: points.lon,
  timezone: points.timezone,
  hours: points.hours,
};

/** The query must left-join the user's point and merchant. */
export const userSelection = {
  id: users.id,
  name: users.name,
  phone: users.phone,
  email: users.email,
  notifyChannel: users.notifyChannel,
  roles: users.roles,
  activeRole: users.activeRole,
  pointId: users.pointId,
  pointName: points.name,
  merchantId: users.merchantId,
  merchantName: merchants.name,
};

/** The query must join the shipment's merchant and point. */
export const parcelSelection = {
  trackingNo: shipments.trackingNo,
  merchantName: merchants.name,
  point: pointSelection,
  status: shipments.status,
  requireId: shipments.requireId,
  readyAt: shipments.readyAt,
};

/** A linked user is reached only at the contacts that they have verified. */
function buildAddressSelection(userColumn: PgColumn, shipmentColumn: PgColumn): SQL<string | null> {
  return sql`case when ${users.id} is null then ${shipmentColumn} else ${userColumn} end`;
}

/** The query must left-join the user to whom the shipment is linked. */
export const recipientSelection = {
  userId: users.id,
  addresses: {
    email: buildAddressSelection(users.email, shipments.recipientEmail),
    whatsapp: buildAddressSelection(users.phone, shipments.recipientPhone),
  },
};

export const noticeSelection = {
  id: notices.id,
  shipmentId: notices.shipmentId,
  channel: notices.channel,
  kind: notices.kind,
  status: notices.status,
  attempts: notices.attempts,
  lastError: notices.lastError,
  createdAt: notices.createdAt,
};

/** The events of the selected shipment, oldest first. The query must have a join, or Drizzle omits table names. */
export const eventsSelection = sql<ShipmentEvent[]>`(
  select json_agg(
    json_build_object(
      'type', ${shipmentEvents.type},
      'at', to_char(${shipmentEvents.at} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
    )
    order by ${shipmentEvents.sequenceNo}
  )
  from ${shipmentEvents}
  where ${shipmentEvents.shipmentId} = ${shipments.id}
)`;

/** The status is a literal, not a parameter, so that prepared statements can use the partial indexes on it. */
export const isShipmentReady = sql`${shipments.status} = 'ready'`;

/** A resource as a query returns it, with a Date for its `at` time. */
export type TimedRow<Resource> = Omit<Resource, 'at'> & { at: Date };

export function serializeTimedRow<Row extends { at: Date }>(row: Row): Omit<Row, 'at'> & { at: string } {
  return { ...row, at: row.at.toISOString() };
}
