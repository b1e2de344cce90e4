import { normalizeContact } from '@cornerpost/contracts';
import type { UserQuery, UserSummary } from '@cornerpost/contracts/admin';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../db/client';
import { matchSortedRowsAfterCursor } from '../../db/pagination';
import { merchants, points, sessions, users } from '../../db/schema';
import { matchSearchWords } from '../../db/search';
import { userSelection } from '../../db/selections';

const PARTIAL_PHONE_NUMBER = /^[\d\s()+.-]+$/;

const isStaff = sql`${users.roles} <> '{recipient}'`;

function matchUserSearch(search = ''): SQL | undefined {
  const { contact } = normalizeContact(search);
  if (contact) {
    return eq(users[contact.kind], contact.value);
  }
  return matchSearchWords(users.searchText, PARTIAL_PHONE_NUMBER.test(search) ? search.replace(/\D/g, '') : search);
}

export async function selectUserPage(db: Executor, query: UserQuery): Promise<UserSummary[]> {
  return db
    .select({ ...userSelection, sessionCount: db.$count(sessions, eq(sessions.userId, users.id)) })
    .from(users)
    .leftJoin(points, eq(points.id, users.pointId))
    .leftJoin(merchants, eq(merchants.id, users.merchantId))
    .where(
      and(
        matchUserSearch(query.search) ?? isStaff,
        query.role && sql`${query.role} = any(${users.roles})`,
        query.pointId ? eq(users.pointId, query.pointId) : undefined,
        query.merchantId ? eq(users.merchantId, query.merchantId) : undefined,
        await matchSortedRowsAfterCursor(db, users, users.searchText, query.cursor),
      ),
    )
    .orderBy(users.searchText, users.id)
    .limit(query.limit + 1);
}
