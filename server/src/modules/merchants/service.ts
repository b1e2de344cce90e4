import type { Merchant } from '@cornerpost/contracts/admin';
import { runTransaction, type Executor } from '../../db/client';
import type { Dependencies } from '../../dependencies';
import { requireFound } from '../../errors';
import { recordAuditEntry } from '../audit/service';
import { insertMerchant, selectMerchant } from './queries';

export async function getMerchant(db: Executor, merchantId: string): Promise<Merchant> {
  return requireFound(await selectMerchant(db, merchantId), `merchant ${merchantId}`);
}

export function createMerchant({ db, clock }: Dependencies, actorUserId: string, name: string): Promise<Merchant> {
  return runTransaction(db, async (tx) => {
    const at = clock.now();
    const merchant = await insertMerchant(tx, name, at);
    await recordAuditEntry(tx, { action: 'merchant.created', actorUserId, targetId: merchant.id, at });
    return merchant;
  });
}
