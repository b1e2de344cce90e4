import type { HistoryItem } from '@cornerpost/contracts';
import { and, desc, eq, gte, isNotNull, lt } from 'drizzle-orm';
import type { Executor } from '../../db/client';
import { handovers, idDocuments, merchants, shipmentEvents, shipments } from '../../db/schema';
import { bindParameter, prepareStatement } from '../../db/statements';

export interface PointEventRow extends Omit<HistoryItem, 'at' | 'recipientInitials'> {
  at: Date;
  recipientName: string | null;
}

const selectPointEventsStatement = prepareStatement('select_point_events', (db) =>
  db
    .select({
      id: shipmentEvents.id,
      type: shipmentEvents.type,
      at: shipmentEvents.at,
      trackingNo: shipments.trackingNo,
      recipientName: shipments.recipientName,
      merchantName: merchants.name,
      lockerLabel: shipmentEvents.lockerLabel,
      handoverId: handovers.id,
      hasIdPhoto: isNotNull(idDocuments.encryptedPhoto).mapWith(Boolean),
    })
    .from(shipmentEvents)
    .innerJoin(shipments, eq(shipments.id, shipmentEvents.shipmentId))
    .innerJoin(merchants, eq(merchants.id, shipments.merchantId))
    .leftJoin(handovers, and(eq(handovers.shipmentId, shipments.id), eq(shipmentEvents.type, 'delivered')))
    .leftJoin(idDocuments, eq(idDocuments.handoverId, handovers.id))
    .where(
      and(
        eq(shipmentEvents.pointId, bindParameter('pointId')),
        gte(shipmentEvents.at, bindParameter('start')),
        lt(shipmentEvents.at, bindParameter('end')),
      ),
    )
    .orderBy(desc(shipmentEvents.at), desc(shipmentEvents.sequenceNo)),
);

/** `end` is exclusive. */
export function selectPointEvents(db: Executor, pointId: string, start: Date, end: Date): Promise<PointEventRow[]> {
  return selectPointEventsStatement(db, { pointId, start: start.toISOString(), end: end.toISOString() });
}
