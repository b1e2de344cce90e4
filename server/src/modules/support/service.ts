import type { Page } from '@cornerpost/contracts';
import type {
  ShipmentAlert,
  ShipmentRecord,
  ShipmentSample,
  ShipmentSearchQuery,
  ShipmentSummary,
} from '@cornerpost/contracts/admin';
import { createPage } from '../../db/pagination';
import { serializeTimedRow } from '../../db/selections';
import type { Dependencies } from '../../dependencies';
import { requireFound } from '../../errors';
import { isShipmentLocked } from '../code-attempts/service';
import { listIdDocuments } from '../id-documents/service';
import { listShipmentNotices } from '../notices/service';
import {
  countFailedNotices,
  countReturnsDue,
  selectFailedNoticePage,
  selectHandover,
  selectNewestPage,
  selectRecord,
  selectReturnDuePage,
  selectTimeline,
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
