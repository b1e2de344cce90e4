import type { Executor } from '../../db/client';
import { insertAuditEntry, type NewAuditEntry } from './queries';

/** Call it in the transaction of the audited change. `details` must hold no personal data. */
export async function recordAuditEntry(db: Executor, entry: NewAuditEntry): Promise<void> {
  await insertAuditEntry(db, entry);
}
