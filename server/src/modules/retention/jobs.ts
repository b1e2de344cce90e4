import type { Dependencies } from '../../dependencies';
import { eraseExpiredIdDocuments } from '../id-documents/service';
import { eraseExpiredIdempotencyKeys } from '../idempotency/service';
import { eraseExpiredOneTimeCodes } from '../one-time-codes/service';
import { eraseExpiredSessions } from '../sessions/service';

export async function eraseExpiredData(deps: Dependencies): Promise<void> {
  await eraseExpiredIdDocuments(deps);
  await eraseExpiredSessions(deps);
  await eraseExpiredOneTimeCodes(deps);
  await eraseExpiredIdempotencyKeys(deps);
}
