import type { HandoverMatch } from '@cornerpost/contracts';
import { and, eq, ne, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Transaction } from '../../db/client';
import { handovers, lockers, merchants, shipments } from '../../db/schema';
import { bindColumns, bindParameter, getOnlyRow, prepareStatement } from '../../db/statements';

const other = alias(shipments, 'other');

const isOtherParcelOfRecipient = and(
  eq(other.pointId, shipments.pointId),
  sql`${other.status} = 'ready'`,
  ne(other.id, shipments.id),
  or(
    eq(other.recipientUserId, shipments.recipientUserId),
    eq(other.recipientEmail, shipments.recipientEmail),
    eq(other.recipientPhone, shipments.recipientPhone),
  ),
);

const selectMatchStatement = prepareStatement('select_handover_match', (db) =>
  db
    .select({
      shipmentId: shipments.id,
      trackingNo: shipments.trackingNo,
      recipientName: shipments.recipientName,
      merchantName: merchants.name,
      lockerLabel: lockers.label,
      requireId: shipments.requireId,
      otherParcelCount: sql`(select count(*) from ${shipments} as ${other} where ${isOtherParcelOfRecipient})`.mapWith(
        Number,
      ),
    })
    .from(shipments)
    .innerJoin(merchants, eq(merchants.id, shipments.merchantId))
    .innerJoin(lockers, eq(lockers.id, shipments.lockerId))
    .where(eq(shipments.id, bindParameter('shipmentId'))),
);

export async function selectMatch(tx: Transaction, shipmentId: string): Promise<HandoverMatch> {
  return getOnlyRow(await selectMatchStatement(tx, { shipmentId }));
}

const insertHandoverStatement = prepareStatement('insert_handover', (db) =>
  db.insert(handovers).values(bindColumns('id', 'shipmentId', 'operatorId', 'at')),
);

export async function insertHandover(tx: Transaction, handover: typeof handovers.$inferSelect): Promise<void> {
  await insertHandoverStatement(tx, handover);
}

export async function selectHandoverShipmentId(tx: Transaction, handoverId: string): Promise<string> {
  const rows = await tx
    .select({ shipmentId: handovers.shipmentId })
    .from(handovers)
    .where(eq(handovers.id, handoverId));
  return getOnlyRow(rows).shipmentId;
}
