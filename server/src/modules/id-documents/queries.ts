import type { IdDocumentSummary } from '@cornerpost/contracts/admin';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import type { Executor, Transaction } from '../../db/client';
import { idDocuments, shipments } from '../../db/schema';
import type { TimedRow } from '../../db/selections';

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

export async function selectNumberRecordedAfter(
  db: Executor,
  documentId: string,
  cutoff: Date,
): Promise<{ shipmentId: string; encryptedNumber: Buffer | null } | undefined> {
  const [row] = await db
    .select({ shipmentId: idDocuments.shipmentId, encryptedNumber: idDocuments.encryptedNumber })
    .from(idDocuments)
    .where(and(eq(idDocuments.id, documentId), gt(idDocuments.recordedAt, cutoff)));
  return row;
}

export function selectDocumentsRecordedAfter(
  db: Executor,
  shipmentId: string,
  cutoff: Date,
): Promise<TimedRow<IdDocumentSummary>[]> {
  return db
    .select({
      id: idDocuments.id,
      handoverId: idDocuments.handoverId,
      hasNumber: sql<boolean>`${idDocuments.encryptedNumber} is not null`,
      hasPhoto: sql<boolean>`${idDocuments.encryptedPhoto} is not null`,
      at: idDocuments.recordedAt,
    })
    .from(idDocuments)
    .where(and(eq(idDocuments.shipmentId, shipmentId), gt(idDocuments.recordedAt, cutoff)))
    .orderBy(idDocuments.recordedAt);
}

export async function deleteShipmentDocuments(tx: Transaction, shipmentIds: string[]): Promise<void> {
  await tx.delete(idDocuments).where(sql`${idDocuments.shipmentId} = any(${sql.param(shipmentIds)})`);
}

export async function deleteDocumentsRecordedBefore(db: Executor, cutoff: Date): Promise<void> {
  await db.delete(idDocuments).where(lte(idDocuments.recordedAt, cutoff));
}
