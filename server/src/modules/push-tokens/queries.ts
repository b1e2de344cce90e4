import { eq, sql } from 'drizzle-orm';
import type { Executor, Transaction } from '../../db/client';
import { pushTokens, sessions } from '../../db/schema';

export function selectPushDevices(db: Executor, userId: string): Promise<{ sessionId: string; token: string }[]> {
  return db
    .select({ sessionId: pushTokens.sessionId, token: pushTokens.token })
    .from(pushTokens)
    .innerJoin(sessions, eq(sessions.id, pushTokens.sessionId))
    .where(eq(sessions.userId, userId));
}

export async function deletePushToken(tx: Transaction, token: string): Promise<void> {
  await tx.delete(pushTokens).where(eq(pushTokens.token, token));
}

/** Stores nothing if the session has ended since the request was authenticated. */
export async function upsertPushToken(tx: Transaction, sessionId: string, token: string): Promise<void> {
  const row = tx
    .select({ sessionId: sessions.id, token: sql<string>`${token}`.as('token') })
    .from(sessions)
    .where(eq(sessions.id, sessionId))
    .for('key share');
  await tx.insert(pushTokens).select(row).onConflictDoUpdate({ target: pushTokens.sessionId, set: { token } });
}
