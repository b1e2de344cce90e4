import type { Point } from '@cornerpost/contracts';
import type { AdminPoint, NewPoint, PointUpdate } from '@cornerpost/contracts/admin';
import { runTransaction, type Executor } from '../../db/client';
import type { Dependencies } from '../../dependencies';
import { requireFound } from '../../errors';
import { recordAuditEntry } from '../audit/service';
import { insertPoint, selectActivePoints, selectListVersion, selectPoint, updatePoint } from './queries';

/** Returns a value that changes with every write to any point. */
export function getPointListVersion({ db }: Dependencies): Promise<string> {
  return selectListVersion(db);
}

export function listActivePoints({ db }: Dependencies): Promise<Point[]> {
  return selectActivePoints(db);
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
    const fields = Object.keys(update);
    if (fields.length > 0) {
      await updatePoint(tx, pointId, update);
      const details = { fields, active: update.active };
      await recordAuditEntry(tx, { action: 'point.updated', actorUserId, targetId: pointId, details, at: clock.now() });
    }
    return getPoint(tx, pointId);
  });
}
