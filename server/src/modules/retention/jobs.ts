import { connectDatabase } from '../../db/client';
import type { Dependencies } from '../../dependencies';
import { eraseExpiredIdDocuments } from '../id-documents/service';
import { eraseExpiredIdempotencyKeys } from '../idempotency/service';
import { eraseExpiredOneTimeCodes } from '../one-time-codes/service';
import { eraseExpiredSessions } from '../sessions/service';

// The backlog after a long outage takes more than a request's query timeout to delete.
const ERASURE_QUERY_TIMEOUT_MS = 15 * 60 * 1000;

export async function eraseExpiredData(sharedDeps: Dependencies): Promise<void> {
  const { config, logger } = sharedDeps;
  const db = connectDatabase(config.databaseUrl, logger, { size: 1, queryTimeoutMs: ERASURE_QUERY_TIMEOUT_MS });
  const deps = { ...sharedDeps, db };
  try {
    await eraseExpiredIdDocuments(deps);
    await eraseExpiredSessions(deps);
    await eraseExpiredOneTimeCodes(deps);
    await eraseExpiredIdempotencyKeys(deps);
  } finally {
    await db.$client.end();
  }
}
