import type { ImportedPoint } from '@cornerpost/contracts/admin';
import { sql } from 'drizzle-orm';
import type { Executor } from '../../db/client';
import { points } from '../../db/schema';

export type PointIdentity = Pick<ImportedPoint, 'name' | 'address' | 'city'>;

export function selectPointIdentities(db: Executor): Promise<PointIdentity[]> {
  return db.select({ name: points.name, address: points.address, city: points.city }).from(points);
}

/** Sends the rows as one JSON parameter: building a statement with a parameter per value blocks the event loop. */
export async function insertPoints(db: Executor, newPoints: ImportedPoint[], createdAt: Date): Promise<void> {
  await db.execute(sql`
    insert into ${points} (name, address, city, lat, lon, timezone, hours, active, created_at)
    select name, address, city, lat, lon, timezone, hours, active, ${createdAt}
    from json_populate_recordset(null::${points}, ${JSON.stringify(newPoints)})
  `);
}
