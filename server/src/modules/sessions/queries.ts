import { and, eq, gt, lte } from 'drizzle-orm';
import type { SessionCaller } from '../../callers';
import type { Executor } from '../../db/client';
import { sessions, users } from '../../db/schema';
import { bindParameter, prepareStatement } from '../../db/statements';

const selectSessionStatement = prepareStatement('select_session', (db) =>
  db
    .select({
      sessionId: sessions.id,
      signedInAt: sessions.createdAt,
      lastUsedAt: sessions.lastUsedAt,
      userId: users.id,
      roles: users.roles,
      pointId: users.pointId,
      merchantId: users.merchantId,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.tokenHash, bindParameter('tokenHash')), gt(sessions.lastUsedAt, bindParameter('cutoff')))),
);

export async function selectSessionUsedAfter(
  db: Executor,
  tokenHash: Buffer,
  cutoff: Date,
): Promise<(SessionCaller & { lastUsedAt: Date }) | undefined> {
  const [session] = await selectSessionStatement(db, { tokenHash, cutoff });
  return session;
}

export async function insertSession(db: Executor, userId: string, tokenHash: Buffer, now: Date): Promise<void> {
  await db.insert(sessions).values({ userId, tokenHash, createdAt: now, lastUsedAt: now });
}

export async function updateLastUsedAt(db: Executor, sessionId: string, lastUsedAt: Date): Promise<void> {
  await db.update(sessions).set({ lastUsedAt }).where(eq(sessions.id, sessionId));
}

export async function deleteSession(db: Executor, sessionId: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.id, sessionId));
}

export async function deleteUserSessions(db: Executor, userId: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.userId, userId));
}

export async function deleteSessionsUnusedSince(db: Executor, cutoff: Date): Promise<void> {
  await db.delete(sessions).where(lte(sessions.lastUsedAt, cutoff));
}
