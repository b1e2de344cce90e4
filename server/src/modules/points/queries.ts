import type { Point } from '@cornerpost/contracts';
import type { AdminPoint, NewPoint, PointUpdate } from '@cornerpost/contracts/admin';
import { eq } from 'drizzle-orm';
import type { Executor } from '../../db/client';
import { pointListVersion, points } from '../../db/schema';
import { pointSelection } from '../../db/selections';
import { bindParameter, getOnlyRow, prepareStatement } from '../../db/statements';

const adminPointSelection = { ...pointSelection, active: points.active };

const selectListVersionStatement = prepareStatement('select_point_list_version', (db) =>
  db.select().from(pointListVersion),
);

export async function selectListVersion(db: Executor): Promise<string> {
  return getOnlyRow(await selectListVersionStatement(db, {})).version;
}

export function selectActivePoints(db: Executor): Promise<Point[]> {
  return db
    .select(pointSelection)
    .from(points)
    .where(eq(points.active, true))
    .orderBy(points.city, points.name, points.id);
}

const selectPointStatement = prepareStatement('select_point', (db) =>
  db
    .select(adminPointSelection)
    .from(points)
    .where(eq(points.id, bindParameter('pointId'))),
);

export async function selectPoint(db: Executor, pointId: string): Promise<AdminPoint | undefined> {
  const [point] = await selectPointStatement(db, { pointId });
  return point;
}

export async function insertPoint(db: Executor, point: NewPoint, createdAt: Date): Promise<AdminPoint> {
  return getOnlyRow(
    await db
      .insert(points)
      .values({ ...point, createdAt })
      .returning(adminPointSelection),
  );
}

export async function updatePoint(db: Executor, pointId: string, update: PointUpdate): Promise<void> {
  await db.update(points).set(update).where(eq(points.id, pointId));
}
