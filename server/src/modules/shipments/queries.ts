import type { Point, Shipment, ShipmentListQuery } from '@cornerpost/contracts';
import { and, desc, eq } from 'drizzle-orm';
import type { Executor, Transaction } from '../../db/client';
import { matchRowsAfterCursor } from '../../db/pagination';
import { merchants, points, shipments } from '../../db/schema';
import { matchSearchWords } from '../../db/search';
import { eventsSelection } from '../../db/selections';
import { bindParameter, getOnlyRow, prepareStatement } from '../../db/statements';

export interface ShipmentRow extends Omit<Shipment, 'trackingUrl' | 'createdAt'> {
  shareToken: string;
  createdAt: Date;
}

interface Destination {
  isMerchantActive: boolean;
  /** Null when the point does not exist. */
  point: (Pick<Point, 'name' | 'address' | 'city'> & { active: boolean }) | null;
}

const shipmentSelection = {
  id: shipments.id,
  trackingNo: shipments.trackingNo,
  orderRef: shipments.orderRef,
  recipientName: shipments.recipientName,
  recipientPhone: shipments.recipientPhone,
  recipientEmail: shipments.recipientEmail,
  pointId: shipments.pointId,
  pointName: points.name,
  pointAddress: points.address,
  pointCity: points.city,
  size: shipments.size,
  requireId: shipments.requireId,
  status: shipments.status,
  shareToken: shipments.shareToken,
  createdAt: shipments.createdAt,
  events: eventsSelection,
};

const selectShipmentStatement = prepareStatement('select_shipment', (db) =>
  db
    .select(shipmentSelection)
    .from(shipments)
    .innerJoin(points, eq(points.id, shipments.pointId))
    .where(and(eq(shipments.id, bindParameter('shipmentId')), eq(shipments.merchantId, bindParameter('merchantId')))),
);

export async function selectShipment(
  db: Executor,
  merchantId: string,
  shipmentId: string,
): Promise<ShipmentRow | undefined> {
  const [shipment] = await selectShipmentStatement(db, { merchantId, shipmentId });
  return shipment;
}

// Not prepared: the best plan depends on how common the searched words are.
export async function selectShipmentPage(
  db: Executor,
  merchantId: string,
  query: ShipmentListQuery,
): Promise<ShipmentRow[]> {
  return db
    .select(shipmentSelection)
    .from(shipments)
    .innerJoin(points, eq(points.id, shipments.pointId))
    .where(
      and(
        eq(shipments.merchantId, merchantId),
        query.status && eq(shipments.status, query.status),
        matchSearchWords(shipments.searchText, query.search),
        await matchRowsAfterCursor(db, shipments, query.cursor, eq(shipments.merchantId, merchantId)),
      ),
    )
    .orderBy(desc(shipments.sequenceNo))
    .limit(query.limit + 1);
}

const selectDestinationStatement = prepareStatement('select_shipment_destination', (db) =>
  db
    .select({
      isMerchantActive: merchants.active,
      point: { name: points.name, address: points.address, city: points.city, active: points.active },
    })
    .from(merchants)
    .leftJoin(points, eq(points.id, bindParameter('pointId')))
    .where(eq(merchants.id, bindParameter('merchantId'))),
);

export async function selectDestination(tx: Transaction, merchantId: string, pointId: string): Promise<Destination> {
  return getOnlyRow(await selectDestinationStatement(tx, { merchantId, pointId }));
}
