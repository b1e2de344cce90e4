import type { ApiKey, CreatedApiKey } from '@cornerpost/contracts';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import type { MerchantCaller } from '../../callers';
import type { Executor } from '../../db/client';
import type { Dependencies } from '../../dependencies';
import { DomainError, requireFound } from '../../errors';
import { generateToken, hashToken } from '../../secrets';
import { insertKey, selectActiveKeyByHash, selectActiveKeys, updateRevokedAt, type ApiKeyRow } from './queries';

// The prefix tells a key from a session token, and lets secret scanners recognise it.
const API_KEY_PREFIX = 'cpk_';
const MAX_REQUESTS_PER_MINUTE = 6000;

// Counted per replica: a shared counter would add a database write to every request.
const rateLimiter = new RateLimiterMemory({ points: MAX_REQUESTS_PER_MINUTE, duration: 60 });

function toApiKey({ id, lastFour, createdAt }: ApiKeyRow): ApiKey {
  return { id, lastFour, createdAt: createdAt.toISOString() };
}

export function isApiKey(token: string): boolean {
  return token.startsWith(API_KEY_PREFIX);
}

/** Also counts the request against the key's rate limit. */
export async function authenticateApiKey({ db }: Dependencies, key: string): Promise<MerchantCaller> {
  const apiKey = await selectActiveKeyByHash(db, hashToken(key));
  if (!apiKey) {
    throw new DomainError('unauthenticated', 'The API key is unknown or revoked');
  }
  await rateLimiter.consume(apiKey.id).catch(({ msBeforeNext }: RateLimiterRes) => {
    throw new DomainError('rate_limited', `The limit is ${MAX_REQUESTS_PER_MINUTE} requests per API key a minute`, {
      retryAfter: Math.ceil(msBeforeNext / 1000),
    });
  });
  return { merchantId: apiKey.merchantId, userId: null };
}

export async function createApiKey({ db, clock }: Dependencies, merchantId: string): Promise<CreatedApiKey> {
  const key = API_KEY_PREFIX + generateToken();
  const row = await insertKey(db, {
    merchantId,
    hash: hashToken(key),
    lastFour: key.slice(-4),
    createdAt: clock.now(),
  });
  return { ...toApiKey(row), key };
}

export async function listApiKeys(db: Executor, merchantId: string): Promise<ApiKey[]> {
  return (await selectActiveKeys(db, merchantId)).map(toApiKey);
}

export async function revokeApiKey(db: Executor, merchantId: string, keyId: string, now: Date): Promise<void> {
  requireFound(await updateRevokedAt(db, merchantId, keyId, now), `API key ${keyId}`);
}
