import { and, eq, gt, lte, sql } from 'drizzle-orm';
import type { Executor, Transaction } from '../../db/client';
import { idDocuments, shipments } from '../../db/schema';

interface PhotoRow {
  shipmentId: string;
  pointId: string;
  encryptedPhoto: Buffer | null;
}

export async function insertDocument(tx: Transaction, document: typeof idDocuments.$inferInsert): Promise<void> {
  await tx.insert(idDocuments).values(document);
}

export async function selectPhotoRecordedAfter(
  db: Executor,
  handoverId: string,
  cutoff: Date,
): Promise<PhotoRow | undefined> {
  const [row] = await db
    .select({ shipmentId: shipments.id, pointId: shipments.pointId, encryptedPhoto: idDocuments.encryptedPhoto })
    .from(idDocuments)
    .innerJoin(shipments, eq(shipments.id, idDocuments.shipmentId))
    .where(and(eq(idDocuments.handoverId, handoverId), gt(idDocuments.recordedAt, cutoff)));
  return row;
}

export async function deleteShipmentDocuments(tx: Transaction, shipmentIds: string[]): Promise<void> {
  await tx.delete(idDocuments).where(sql`${idDocuments.shipmentId} = any(${sql.param(shipmentIds)})`);
}

export async function deleteDocumentsRecordedBefore(db: Executor, cutoff: Date): Promise<void> {
  await db.delete(idDocuments).where(lte(idDocuments.recordedAt, cutoff));
}
