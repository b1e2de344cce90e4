import type { Point } from '@cornerpost/contracts';
import type { AdminPoint, DirectoryQuery, NewPoint, PointSummary, PointUpdate } from '@cornerpost/contracts/admin';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../db/client';
import { matchSortedRowsAfterCursor } from '../../db/pagination';
import { lockers, pointListVersion, points, shipments } from '../../db/schema';
import { matchSearchWords } from '../../db/search';
import { isShipmentReady, pointSelection } from '../../db/selections';
import { bindParameter, getOnlyRow, prepareStatement } from '../../db/statements';

const adminPointSelection = { ...pointSelection, active: points.active };
const foldedName = sql`fold_search_text(${points.name})`;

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

export function selectAllPoints(db: Executor): Promise<AdminPoint[]> {
  return db.select(adminPointSelection).from(points).orderBy(foldedName, points.id);
}

function matchPointFilters({ search, status }: DirectoryQuery): SQL | undefined {
  return and(matchSearchWords(points.searchText, search), status && eq(points.active, status === 'active'));
}

export function countPoints(db: Executor, query: DirectoryQuery): Promise<number> {
  return db.$count(points, matchPointFilters(query));
}

export async function selectPointPage(db: Executor, query: DirectoryQuery): Promise<PointSummary[]> {
  return db
    .select({
      id: points.id,
      name: points.name,
      address: points.address,
      city: points.city,
      active: points.active,
      lockerCount: db.$count(lockers, eq(lockers.pointId, points.id)),
      occupiedCount: db.$count(shipments, and(eq(shipments.pointId, points.id), isShipmentReady)),
    })
    .from(points)
    .where(and(matchPointFilters(query), await matchSortedRowsAfterCursor(db, points, foldedName, query.cursor)))
    .orderBy(foldedName, points.id)
    .limit(query.limit + 1);
}

export async function insertPoint(
  db: Executor,
  point: NewPoint & { id: string },
  createdAt: Date,
): Promise<AdminPoint> {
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
