import { randomUUID } from 'node:crypto';
import type { Point } from '@cornerpost/contracts';
import type { AdminPoint, DirectoryQuery, NewPoint, PointSummaryPage, PointUpdate } from '@cornerpost/contracts/admin';
import { runTransaction, type Executor } from '../../db/client';
import { createPage } from '../../db/pagination';
import type { Dependencies } from '../../dependencies';
import { requireFound } from '../../errors';
import { listChangedFields, recordAuditEntry } from '../audit/service';
import { claimIdempotencyKey } from '../idempotency/service';
import {
  countPoints,
  insertPoint,
  selectActivePoints,
  selectAllPoints,
  selectListVersion,
  selectPoint,
  selectPointPage,
  updatePoint,
} from './queries';

/** Returns a value that changes with every write to any point. */
export function getPointListVersion({ db }: Dependencies): Promise<string> {
  return selectListVersion(db);
}

export function listActivePoints({ db }: Dependencies): Promise<Point[]> {
  return selectActivePoints(db);
}

export function listAllPoints({ db }: Dependencies): Promise<AdminPoint[]> {
  return selectAllPoints(db);
}

export async function searchPoints({ db }: Dependencies, query: DirectoryQuery): Promise<PointSummaryPage> {
  const [rows, totalCount] = await Promise.all([selectPointPage(db, query), countPoints(db, query)]);
  return { ...createPage(rows, query.limit), totalCount };
}

export async function getPoint(db: Executor, pointId: string): Promise<AdminPoint> {
  return requireFound(await selectPoint(db, pointId), `point ${pointId}`);
}

export function createPoint(
  deps: Dependencies,
  actorUserId: string,
  newPoint: NewPoint,
  idempotencyKey?: string,
): Promise<AdminPoint> {
  return runTransaction(deps.db, async (tx) => {
    const id = randomUUID();
    const replayedId = await claimIdempotencyKey(deps, tx, {
      key: idempotencyKey,
      callerId: actorUserId,
      request: { operation: 'createPoint', newPoint },
      resourceId: id,
    });
    if (replayedId) {
      return getPoint(tx, replayedId);
    }

    const at = deps.clock.now();
    await recordAuditEntry(tx, { action: 'point.created', actorUserId, targetId: id, at });
    return insertPoint(tx, { id, ...newPoint }, at);
  });
}

export function editPoint(
  { db, clock }: Dependencies,
  actorUserId: string,
  pointId: string,
  update: PointUpdate,
): Promise<AdminPoint> {
  return runTransaction(db, async (tx) => {
    const point = await getPoint(tx, pointId);
    const fields = listChangedFields(point, update);
    if (fields.length > 0) {
      await updatePoint(tx, pointId, update);
      const details = { fields, active: update.active };
      await recordAuditEntry(tx, { action: 'point.updated', actorUserId, targetId: pointId, details, at: clock.now() });
    }
    return { ...point, ...update };
  });
}
