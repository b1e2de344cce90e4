import { and, desc, eq, isNull } from 'drizzle-orm';
import type { Executor } from '../../db/client';
import { apiKeys } from '../../db/schema';
import { bindParameter, getOnlyRow, prepareStatement } from '../../db/statements';

export interface ApiKeyRow {
  id: string;
  merchantId: string;
  lastFour: string;
  createdAt: Date;
}

const apiKeySelection = {
  id: apiKeys.id,
  merchantId: apiKeys.merchantId,
  lastFour: apiKeys.lastFour,
  createdAt: apiKeys.createdAt,
};
const isActive = isNull(apiKeys.revokedAt);

const selectKeyByHashStatement = prepareStatement('select_api_key_by_hash', (db) =>
  db
    .select(apiKeySelection)
    .from(apiKeys)
    .where(and(eq(apiKeys.hash, bindParameter('hash')), isActive)),
);

export async function selectActiveKeyByHash(db: Executor, hash: Buffer): Promise<ApiKeyRow | undefined> {
  const [apiKey] = await selectKeyByHashStatement(db, { hash });
  return apiKey;
}

export function selectActiveKeys(db: Executor, merchantId: string): Promise<ApiKeyRow[]> {
  return db
    .select(apiKeySelection)
    .from(apiKeys)
    .where(and(eq(apiKeys.merchantId, merchantId), isActive))
    .orderBy(desc(apiKeys.createdAt));
}

export async function insertKey(db: Executor, apiKey: typeof apiKeys.$inferInsert): Promise<ApiKeyRow> {
  return getOnlyRow(await db.insert(apiKeys).values(apiKey).returning(apiKeySelection));
}

export async function updateRevokedAt(
  db: Executor,
  merchantId: string,
  keyId: string,
  revokedAt: Date,
): Promise<ApiKeyRow | undefined> {
  const [apiKey] = await db
    .update(apiKeys)
    .set({ revokedAt })
    .where(and(eq(apiKeys.id, keyId), eq(apiKeys.merchantId, merchantId), isActive))
    .returning(apiKeySelection);
  return apiKey;
}
