import type { Executor } from '../../db/client';
import { auditEntries } from '../../db/schema';

export type NewAuditEntry = Omit<typeof auditEntries.$inferInsert, 'id'>;

export async function insertAuditEntry(db: Executor, entry: NewAuditEntry): Promise<void> {
  await db.insert(auditEntries).values(entry);
}
