import type { Size } from '@cornerpost/contracts';
import { and, eq, inArray } from 'drizzle-orm';
import type { Executor } from '../../db/client';
import { merchants, points, shipments } from '../../db/schema';

/** Everyone who handles the parcel can read its label, so it holds no contact. */
export interface Label {
  trackingNo: string;
  orderRef: string;
  size: Size;
  /** Null once the recipient's data is erased. */
  recipientName: string | null;
  merchantName: string;
  pointName: string;
  pointAddress: string;
  pointCity: string;
}

export function selectLabels(db: Executor, merchantId: string, trackingNos: string[]): Promise<Label[]> {
  return db
    .select({
      trackingNo: shipments.trackingNo,
      orderRef: shipments.orderRef,
      size: shipments.size,
      recipientName: shipments.recipientName,
      merchantName: merchants.name,
      pointName: points.name,
      pointAddress: points.address,
      pointCity: points.city,
    })
    .from(shipments)
    .innerJoin(merchants, eq(merchants.id, shipments.merchantId))
    .innerJoin(points, eq(points.id, shipments.pointId))
    .where(and(inArray(shipments.trackingNo, trackingNos), eq(shipments.merchantId, merchantId)));
}
