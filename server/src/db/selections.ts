import type { ShipmentEvent } from '@cornerpost/contracts';
import { sql } from 'drizzle-orm';
import { points, shipmentEvents, shipments } from './schema';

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
