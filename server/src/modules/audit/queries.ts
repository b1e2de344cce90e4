import type { AuditEntry, AuditQuery } from '@cornerpost/contracts/admin';
import { and, desc, eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Executor } from '../../db/client';
import { matchRowsAfterCursor } from '../../db/pagination';
import { auditEntries, merchants, points, shipments, users } from '../../db/schema';
import type { TimedRow } from '../../db/selections';

type NewAuditEntry = Omit<typeof auditEntries.$inferInsert, 'id'>;

const actors = alias(users, 'actors');

/** Call it in the transaction of the audited change. */
export async function insertAuditEntry(db: Executor, entry: NewAuditEntry): Promise<void> {
  await db.insert(auditEntries).values(entry);
}

export async function selectAuditPage(db: Executor, query: AuditQuery): Promise<TimedRow<AuditEntry>[]> {
  return db
    .select({
      id: auditEntries.id,
      action: auditEntries.action,
      actorUserId: auditEntries.actorUserId,
      actorName: sql<string | null>`coalesce(${actors.email}, ${actors.phone})`,
      targetId: auditEntries.targetId,
      targetName: sql<string | null>`coalesce(
        ${points.name}, ${merchants.name}, ${shipments.trackingNo}, ${users.email}, ${users.phone}
      )`,
      details: auditEntries.details,
      at: auditEntries.at,
    })
    .from(auditEntries)
    .leftJoin(actors, eq(actors.id, auditEntries.actorUserId))
    .leftJoin(points, eq(points.id, auditEntries.targetId))
    .leftJoin(merchants, eq(merchants.id, auditEntries.targetId))
    .leftJoin(shipments, eq(shipments.id, auditEntries.targetId))
    .leftJoin(users, eq(users.id, auditEntries.targetId))
    .where(
      and(
        query.action && eq(auditEntries.action, query.action),
        query.targetId ? eq(auditEntries.targetId, query.targetId) : undefined,
        await matchRowsAfterCursor(db, auditEntries, query.cursor),
      ),
    )
    .orderBy(desc(auditEntries.sequenceNo))
    .limit(query.limit + 1);
}
