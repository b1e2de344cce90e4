import { subHours } from 'date-fns/subHours';
import type { Transaction } from '../../db/client';
import type { Dependencies } from '../../dependencies';
import { DomainError } from '../../errors';
import { computeHmac } from '../../secrets';
import { deleteKey, deleteKeysCreatedBefore, insertKeyIfUnused, selectKey } from './queries';

const KEY_RETENTION_HOURS = 24;

export interface IdempotentWrite {
  /** The Idempotency-Key header, if the client sent one. */
  key: string | undefined;
  callerId: string;
  /** The operation and its validated input. A repeat must match it. */
  request: object;
  /** The id of the resource that the write is about to produce. */
  resourceId: string;
}

/**
 * Claims the key in the transaction of the write, so that a failed write leaves it unused.
 * Returns null for a first request, and the first request's resource id for a repeat.
 */
export async function claimIdempotencyKey(
  { config, clock }: Dependencies,
  tx: Transaction,
  { key, callerId, request, resourceId }: IdempotentWrite,
): Promise<string | null> {
  if (key === undefined) {
    return null;
  }

  const createdAt = clock.now();
  const keyHash = computeHmac(config.keys.idempotency, key);
  const requestHash = computeHmac(config.keys.idempotency, JSON.stringify(request));
  const row = { callerId, keyHash, requestHash, resourceId, createdAt };
  if (await insertKeyIfUnused(tx, row, subHours(createdAt, KEY_RETENTION_HOURS))) {
    return null;
  }

  const firstRequest = await selectKey(tx, callerId, keyHash);
  if (!firstRequest.requestHash.equals(requestHash)) {
    throw new DomainError('idempotency_key_reused', 'Idempotency-Key was already used with a different request');
  }
  return firstRequest.resourceId;
}

/** For a write that fails but still commits its transaction. */
export async function releaseIdempotencyKey(
  { config }: Dependencies,
  tx: Transaction,
  { key, callerId }: IdempotentWrite,
): Promise<void> {
  if (key !== undefined) {
    await deleteKey(tx, callerId, computeHmac(config.keys.idempotency, key));
  }
}

export async function eraseExpiredIdempotencyKeys({ db, clock }: Dependencies): Promise<void> {
  await deleteKeysCreatedBefore(db, subHours(clock.now(), KEY_RETENTION_HOURS));
}
