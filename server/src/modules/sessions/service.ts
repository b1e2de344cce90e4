import { addFullDays } from '@cornerpost/contracts';
import { addMinutes } from 'date-fns/addMinutes';
import type { SessionCaller } from '../../callers';
import type { Executor } from '../../db/client';
import type { Dependencies } from '../../dependencies';
import { DomainError } from '../../errors';
import { generateToken, hashToken } from '../../secrets';
import {
  deleteSession,
  deleteSessionsUnusedSince,
  insertSession,
  selectSessionUsedAfter,
  updateLastUsedAt,
} from './queries';

export { deleteUserSessions as endUserSessions } from './queries';

const SESSION_TOKEN_PREFIX = 'cps_';
export const SESSION_IDLE_TIMEOUT_DAYS = 90;
// Writing lastUsedAt on every request would turn each read into a write.
const LAST_USED_PRECISION_MINUTES = 60;

/** Returns the bearer token, which is stored only as a hash. */
export async function createSession(db: Executor, userId: string, now: Date): Promise<string> {
  const token = SESSION_TOKEN_PREFIX + generateToken();
  await insertSession(db, userId, hashToken(token), now);
  return token;
}

export async function authenticateSession({ db, clock }: Dependencies, token: string): Promise<SessionCaller> {
  const now = clock.now();
  const session = await selectSessionUsedAfter(db, hashToken(token), addFullDays(now, -SESSION_IDLE_TIMEOUT_DAYS));
  if (!session) {
    throw new DomainError('unauthenticated', 'The session token is unknown or expired');
  }
  if (now >= addMinutes(session.lastUsedAt, LAST_USED_PRECISION_MINUTES)) {
    await updateLastUsedAt(db, session.sessionId, now);
  }
  return session;
}

export async function endSession({ db }: Dependencies, sessionId: string): Promise<void> {
  await deleteSession(db, sessionId);
}

export async function eraseExpiredSessions({ db, clock }: Dependencies): Promise<void> {
  await deleteSessionsUnusedSince(db, addFullDays(clock.now(), -SESSION_IDLE_TIMEOUT_DAYS));
}
