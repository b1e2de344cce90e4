import type { Page } from '@cornerpost/contracts';
import type { UserQuery, UserSummary } from '@cornerpost/contracts/admin';
import { runTransaction } from '../../db/client';
import { createPage } from '../../db/pagination';
import type { Dependencies } from '../../dependencies';
import { recordAuditEntry } from '../audit/service';
import { endUserSessions } from '../sessions/service';
import { getUser } from '../users/service';
import { selectUserPage } from './queries';

export async function searchUsers({ db }: Dependencies, query: UserQuery): Promise<Page<UserSummary>> {
  return createPage(await selectUserPage(db, query), query.limit);
}

export async function signOutUser({ db, clock }: Dependencies, actorUserId: string, userId: string): Promise<void> {
  await runTransaction(db, async (tx) => {
    const user = await getUser(tx, userId);
    await endUserSessions(tx, user.id);
    await recordAuditEntry(tx, { action: 'user.sessions_ended', actorUserId, targetId: user.id, at: clock.now() });
  });
}
