import type { Parcel, ShipmentStatus } from '@cornerpost/contracts';
import { and, desc, eq, gt, isNotNull, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { SessionCaller } from '../../callers';
import type { Executor } from '../../db/client';
import { codeRetrievals, merchants, points, sessions, shipments } from '../../db/schema';
import { eventsSelection, parcelSelection } from '../../db/selections';
import { bindParameter, prepareStatement, type Statement } from '../../db/statements';

export interface ParcelRow extends Omit<Parcel, 'readyAt' | 'pickupDeadline'> {
  readyAt: Date | null;
}

export interface CodeState {
  status: ShipmentStatus;
  pointId: string;
  pickupNonce: Buffer | null;
  pickupCodeHash: Buffer | null;
  codeVersion: number;
  isRetrieved: boolean;
}

function prepareParcelStatement(name: string, condition: SQL | undefined): Statement<ParcelRow[]> {
  return prepareStatement(name, (db) =>
    db
      .select({
        id: shipments.id,
        ...parcelSelection,
        codeVersion: shipments.codeVersion,
        events: eventsSelection,
      })
      .from(shipments)
      .innerJoin(merchants, eq(merchants.id, shipments.merchantId))
      .innerJoin(points, eq(points.id, shipments.pointId))
      .where(and(eq(shipments.recipientUserId, bindParameter('userId')), condition))
      // A descending order puts nulls first, so open parcels precede closed ones.
      .orderBy(desc(shipments.closedAt), desc(shipments.sequenceNo)),
  );
}

const selectParcelsStatement = prepareParcelStatement(
  'select_parcels',
  or(isNull(shipments.closedAt), gt(shipments.closedAt, bindParameter('closedAfter'))),
);

export function selectParcels(db: Executor, userId: string, closedAfter: Date): Promise<ParcelRow[]> {
  return selectParcelsStatement(db, { userId, closedAfter });
}

const selectParcelStatement = prepareParcelStatement('select_parcel', eq(shipments.id, bindParameter('parcelId')));

export async function selectParcel(db: Executor, userId: string, parcelId: string): Promise<ParcelRow | undefined> {
  const [parcel] = await selectParcelStatement(db, { userId, parcelId });
  return parcel;
}

const selectCodeStateStatement = prepareStatement('select_code_state', (db) =>
  db
    .select({
      status: shipments.status,
      pointId: shipments.pointId,
      pickupNonce: shipments.pickupNonce,
      pickupCodeHash: shipments.pickupCodeHash,
      codeVersion: shipments.codeVersion,
      isRetrieved: isNotNull(codeRetrievals.sessionId).mapWith(Boolean),
    })
    .from(shipments)
    .leftJoin(
      codeRetrievals,
      and(
        eq(codeRetrievals.sessionId, bindParameter('sessionId')),
        eq(codeRetrievals.shipmentId, shipments.id),
        eq(codeRetrievals.codeVersion, shipments.codeVersion),
      ),
    )
    .where(and(eq(shipments.id, bindParameter('parcelId')), eq(shipments.recipientUserId, bindParameter('userId')))),
);

export async function selectCodeState(
  db: Executor,
  { sessionId, userId }: SessionCaller,
  parcelId: string,
): Promise<CodeState | undefined> {
  const [codeState] = await selectCodeStateStatement(db, { sessionId, userId, parcelId });
  return codeState;
}

/** Stores nothing if the session has ended since the request was authenticated. */
export async function insertCodeRetrieval(
  db: Executor,
  { shipmentId, sessionId, codeVersion }: typeof codeRetrievals.$inferInsert,
): Promise<void> {
  const row = db
    .select({
      shipmentId: sql<string>`${shipmentId}`.as('shipment_id'),
      sessionId: sessions.id,
      codeVersion: sql<number>`${codeVersion}`.as('code_version'),
    })
    .from(sessions)
    .where(eq(sessions.id, sessionId))
    .for('key share');
  await db.insert(codeRetrievals).select(row).onConflictDoNothing();
}
