import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';

const RETRY_OPTIONS = { intervals: [20, 50, 100], timeout: 60_000 };

/**
 * Spreads writes over the replicas' `clients`, as a load balancer does. After a network error or a 503 it repeats
 * the write under the same Idempotency-Key, and passes the cause to `onRetry`. Any other response is final.
 */
export function createFailoverClient(clients, onRetry) {
  let attemptCount = 0;

  async function post(path, body) {
    const headers = { 'Idempotency-Key': randomUUID() };
    let response;
    async function attemptWrite() {
      response = await clients[attemptCount++ % clients.length].post(path, body, headers).catch(() => null);
      const isFinal = response !== null && response.status !== 503;
      if (!isFinal) {
        onRetry(response?.body.code ?? 'network error');
      }
      return isFinal;
    }
    await expect.poll(attemptWrite, RETRY_OPTIONS).toBe(true);
    return response;
  }

  return { post };
}
