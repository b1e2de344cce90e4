import type { Point } from '@cornerpost/contracts';
import type { AdminPoint, DirectoryQuery, NewPoint, PointSummaryPage, PointUpdate } from '@cornerpost/contracts/admin';
import { runTransaction, type Executor } from '../../db/client';
import { createPage } from '../../db/pagination';
import type { Dependencies } from '../../dependencies';
import { requireFound } from '../../errors';
import { listChangedFields, recordAuditEntry } from '../audit/service';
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

export function createPoint({ db, clock }: Dependencies, actorUserId: string, newPoint: NewPoint): Promise<AdminPoint> {
  return runTransaction(db, async (tx) => {
    const at = clock.now();
    const point = await insertPoint(tx, newPoint, at);
    await recordAuditEntry(tx, { action: 'point.created', actorUserId, targetId: point.id, at });
    return point;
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
