import type { DirectoryQuery, Merchant, MerchantSummary, MerchantUpdate } from '@cornerpost/contracts/admin';
import { and, eq, isNull } from 'drizzle-orm';
import type { Executor } from '../../db/client';
import { matchSortedRowsAfterCursor } from '../../db/pagination';
import { apiKeys, merchants, users } from '../../db/schema';
import { matchSearchWords } from '../../db/search';
import { getOnlyRow } from '../../db/statements';

const merchantSelection = { id: merchants.id, name: merchants.name, active: merchants.active };

export async function selectMerchant(db: Executor, merchantId: string): Promise<Merchant | undefined> {
  const [merchant] = await db.select(merchantSelection).from(merchants).where(eq(merchants.id, merchantId));
  return merchant;
}

export async function insertMerchant(
  db: Executor,
  merchant: { id: string; name: string },
  createdAt: Date,
): Promise<Merchant> {
  return getOnlyRow(
    await db
      .insert(merchants)
      .values({ ...merchant, createdAt })
      .returning(merchantSelection),
  );
}

export async function updateMerchant(db: Executor, merchantId: string, update: MerchantUpdate): Promise<void> {
  await db.update(merchants).set(update).where(eq(merchants.id, merchantId));
}

export async function selectMerchantPage(db: Executor, query: DirectoryQuery): Promise<MerchantSummary[]> {
  return db
    .select({
      ...merchantSelection,
      staffCount: db.$count(users, eq(users.merchantId, merchants.id)),
      apiKeyCount: db.$count(apiKeys, and(eq(apiKeys.merchantId, merchants.id), isNull(apiKeys.revokedAt))),
    })
    .from(merchants)
    .where(
      and(
        matchSearchWords(merchants.searchText, query.search),
        query.status && eq(merchants.active, query.status === 'active'),
        await matchSortedRowsAfterCursor(db, merchants, merchants.searchText, query.cursor),
      ),
    )
    .orderBy(merchants.searchText, merchants.id)
    .limit(query.limit + 1);
}
