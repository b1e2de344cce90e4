import { randomUUID } from 'node:crypto';
import type { ApiKey, Page } from '@cornerpost/contracts';
import type { DirectoryQuery, Merchant, MerchantSummary, MerchantUpdate } from '@cornerpost/contracts/admin';
import { runTransaction, type Executor } from '../../db/client';
import { createPage } from '../../db/pagination';
import type { Dependencies } from '../../dependencies';
import { requireFound } from '../../errors';
import { listApiKeys, revokeApiKey } from '../api-keys/service';
import { listChangedFields, recordAuditEntry } from '../audit/service';
import { claimIdempotencyKey } from '../idempotency/service';
import { insertMerchant, selectMerchant, selectMerchantPage, updateMerchant } from './queries';

export async function getMerchant(db: Executor, merchantId: string): Promise<Merchant> {
  return requireFound(await selectMerchant(db, merchantId), `merchant ${merchantId}`);
}

export function createMerchant(
  deps: Dependencies,
  actorUserId: string,
  name: string,
  idempotencyKey?: string,
): Promise<Merchant> {
  return runTransaction(deps.db, async (tx) => {
    const id = randomUUID();
    const replayedId = await claimIdempotencyKey(deps, tx, {
      key: idempotencyKey,
      callerId: actorUserId,
      request: { operation: 'createMerchant', name },
      resourceId: id,
    });
    if (replayedId) {
      return getMerchant(tx, replayedId);
    }

    const at = deps.clock.now();
    await recordAuditEntry(tx, { action: 'merchant.created', actorUserId, targetId: id, at });
    return insertMerchant(tx, { id, name }, at);
  });
}

export async function searchMerchants({ db }: Dependencies, query: DirectoryQuery): Promise<Page<MerchantSummary>> {
  return createPage(await selectMerchantPage(db, query), query.limit);
}

export function editMerchant(
  { db, clock }: Dependencies,
  actorUserId: string,
  merchantId: string,
  update: MerchantUpdate,
): Promise<Merchant> {
  return runTransaction(db, async (tx) => {
    const merchant = await getMerchant(tx, merchantId);
    const fields = listChangedFields(merchant, update);
    if (fields.length > 0) {
      await updateMerchant(tx, merchantId, update);
      const at = clock.now();
      const details = { fields, active: update.active };
      await recordAuditEntry(tx, { action: 'merchant.updated', actorUserId, targetId: merchantId, details, at });
    }
    return { ...merchant, ...update };
  });
}

export async function listMerchantKeys({ db }: Dependencies, merchantId: string): Promise<ApiKey[]> {
  const merchant = await getMerchant(db, merchantId);
  return listApiKeys(db, merchant.id);
}

export async function revokeMerchantKey(
  { db, clock }: Dependencies,
  actorUserId: string,
  merchantId: string,
  apiKeyId: string,
): Promise<void> {
  await runTransaction(db, async (tx) => {
    const at = clock.now();
    await revokeApiKey(tx, merchantId, apiKeyId, at);
    const details = { apiKeyId };
    await recordAuditEntry(tx, { action: 'merchant.api_key_revoked', actorUserId, targetId: merchantId, details, at });
  });
}
