import { addFullDays, ID_RETENTION_DAYS } from '@cornerpost/contracts';
import type { IdDocumentSummary } from '@cornerpost/contracts/admin';
import type { Transaction } from '../../db/client';
import { serializeTimedRow } from '../../db/selections';
import type { Dependencies } from '../../dependencies';
import { DomainError } from '../../errors';
import { decryptBytes, encryptBytes } from '../../secrets';
import { recordAuditEntry } from '../audit/service';
import {
  deleteDocumentsRecordedBefore,
  insertDocument,
  selectDocumentsRecordedAfter,
  selectNumberRecordedAfter,
  selectPhotoRecordedAfter,
} from './queries';

export { sanitizeIdPhoto } from './photo';
export { deleteShipmentDocuments as eraseIdDocuments } from './queries';

interface IdDocument {
  shipmentId: string;
  handoverId?: string;
  idNumber?: string | null;
  /** The output of `sanitizeIdPhoto`. */
  photo?: Buffer;
}

interface PhotoViewer {
  userId: string;
  pointId: string | null;
  isAdmin: boolean;
}

function getRetentionCutoff(now: Date): Date {
  return addFullDays(now, -ID_RETENTION_DAYS);
}

export async function storeIdDocument(
  { config, clock }: Dependencies,
  tx: Transaction,
  { shipmentId, handoverId, idNumber, photo }: IdDocument,
): Promise<void> {
  await insertDocument(tx, {
    shipmentId,
    handoverId,
    encryptedNumber: idNumber ? encryptBytes(config.keys.idDocument, Buffer.from(idNumber), shipmentId) : null,
    encryptedPhoto: photo ? encryptBytes(config.keys.idDocument, photo, shipmentId) : null,
    recordedAt: clock.now(),
  });
}

/** Returns the JPEG to an admin or an operator of the hand-over's point, and audits the view. */
export async function viewIdPhoto(
  { db, config, clock }: Dependencies,
  viewer: PhotoViewer,
  handoverId: string,
): Promise<Buffer> {
  const at = clock.now();
  const row = await selectPhotoRecordedAfter(db, handoverId, getRetentionCutoff(at));
  if (!row?.encryptedPhoto || !(viewer.isAdmin || viewer.pointId === row.pointId)) {
    throw new DomainError('not_found', `The ID photo of handover ${handoverId} was not found`);
  }
  await recordAuditEntry(db, {
    action: 'shipment.id_photo_viewed',
    actorUserId: viewer.userId,
    targetId: row.shipmentId,
    at,
  });
  return decryptBytes(config.keys.idDocument, row.encryptedPhoto, row.shipmentId);
}

/** Returns the document number to an admin, and audits the view. */
export async function viewIdNumber(
  { db, config, clock }: Dependencies,
  actorUserId: string,
  documentId: string,
): Promise<string> {
  const at = clock.now();
  const row = await selectNumberRecordedAfter(db, documentId, getRetentionCutoff(at));
  if (!row?.encryptedNumber) {
    throw new DomainError('not_found', `The number of ID document ${documentId} was not found`);
  }
  await recordAuditEntry(db, { action: 'shipment.id_number_viewed', actorUserId, targetId: row.shipmentId, at });
  return decryptBytes(config.keys.idDocument, row.encryptedNumber, row.shipmentId).toString();
}

/** Says what was recorded, without the numbers and photos. */
export async function listIdDocuments({ db, clock }: Dependencies, shipmentId: string): Promise<IdDocumentSummary[]> {
  return (await selectDocumentsRecordedAfter(db, shipmentId, getRetentionCutoff(clock.now()))).map(serializeTimedRow);
}

export async function eraseExpiredIdDocuments({ db, clock }: Dependencies): Promise<void> {
  await deleteDocumentsRecordedBefore(db, getRetentionCutoff(clock.now()));
}
