import { isFinalStatus, type Page } from '@cornerpost/contracts';
import type {
  ContactCorrection,
  ShipmentAlert,
  ShipmentRecord,
  ShipmentSample,
  ShipmentSearchQuery,
  ShipmentSummary,
} from '@cornerpost/contracts/admin';
import { runTransaction } from '../../db/client';
import { createPage } from '../../db/pagination';
import { serializeTimedRow } from '../../db/selections';
import type { Dependencies } from '../../dependencies';
import { requireFound } from '../../errors';
import { recordAuditEntry } from '../audit/service';
import { isShipmentLocked } from '../code-attempts/service';
import { listIdDocuments } from '../id-documents/service';
import { listShipmentNotices, replaceReadyNotice, resendFailedNotice } from '../notices/service';
import { generatePickupSecrets } from '../pickup-codes/service';
import { replaceRecipientContacts } from '../recipients/service';
import { createStatusError, lockShipmentById } from '../transitions/service';
import {
  countFailedNotices,
  countReturnsDue,
  selectFailedNoticePage,
  selectHandover,
  selectNewestPage,
  selectRecord,
  selectReturnDuePage,
  selectTimeline,
  updatePickupSecrets,
  type SummaryRow,
} from './queries';

const QUERIES_BY_ALERT = {
  return_due: { selectPage: selectReturnDuePage, countRows: countReturnsDue },
  notice_failed: { selectPage: selectFailedNoticePage, countRows: countFailedNotices },
};

function serializeTimes({ createdAt, readyAt }: SummaryRow): Pick<ShipmentSummary, 'createdAt' | 'readyAt'> {
  return { createdAt: createdAt.toISOString(), readyAt: readyAt && readyAt.toISOString() };
}

export async function searchShipments(
  { db, clock }: Dependencies,
  query: ShipmentSearchQuery,
): Promise<Page<ShipmentSummary>> {
  const selectPage = query.alert ? QUERIES_BY_ALERT[query.alert].selectPage : selectNewestPage;
  const summaries = (await selectPage(db, query, clock.now())).map((row) => ({
    ...row,
    ...serializeTimes(row),
  }));
  return createPage(summaries, query.limit);
}

/** Counts the shipments with `alert` and returns the first `limit` of them. */
export async function sampleAlerts(deps: Dependencies, alert: ShipmentAlert, limit: number): Promise<ShipmentSample> {
  const totalCount = await QUERIES_BY_ALERT[alert].countRows(deps.db, deps.clock.now());
  const { items } = await searchShipments(deps, { alert, limit });
  return { totalCount, items };
}

export async function getShipmentRecord(deps: Dependencies, shipmentId: string): Promise<ShipmentRecord> {
  const { codeAttempts, ...row } = requireFound(await selectRecord(deps.db, shipmentId), `shipment ${shipmentId}`);
  const [events, notices, handover, idDocuments] = await Promise.all([
    selectTimeline(deps.db, shipmentId),
    listShipmentNotices(deps.db, shipmentId),
    selectHandover(deps.db, shipmentId),
    listIdDocuments(deps, shipmentId),
  ]);
  return {
    ...row,
    ...serializeTimes(row),
    isLocked: row.status === 'ready' && isShipmentLocked({ codeAttempts }),
    events: events.map(serializeTimedRow),
    notices,
    handover: handover ? serializeTimedRow(handover) : null,
    idDocuments,
  };
}

/** Repeating a correction changes nothing, so a client can retry it. */
export async function correctContact(
  deps: Dependencies,
  actorUserId: string,
  shipmentId: string,
  contacts: ContactCorrection,
): Promise<void> {
  await runTransaction(deps.db, async (tx) => {
    const { status, pointId } = requireFound(await lockShipmentById(tx, shipmentId), `shipment ${shipmentId}`);
    if (isFinalStatus(status)) {
      throw createStatusError(status, 'created, in_transit or ready');
    }
    const fields = await replaceRecipientContacts(tx, shipmentId, contacts);
    if (fields.length === 0) {
      return;
    }
    // Whoever holds the mistyped contact may already have the code and the pickup link.
    if (status === 'ready') {
      await updatePickupSecrets(tx, shipmentId, generatePickupSecrets(deps.config.keys, pointId));
      await replaceReadyNotice(deps, tx, shipmentId);
    }
    await recordAuditEntry(tx, {
      action: 'shipment.contact_corrected',
      actorUserId,
      targetId: shipmentId,
      details: { fields },
      at: deps.clock.now(),
    });
  });
}

export async function retryNotice(deps: Dependencies, actorUserId: string, noticeId: string): Promise<void> {
  await runTransaction(deps.db, async (tx) => {
    const { shipmentId } = await resendFailedNotice(deps, tx, noticeId);
    const at = deps.clock.now();
    await recordAuditEntry(tx, { action: 'shipment.notice_resent', actorUserId, targetId: shipmentId, at });
  });
}
