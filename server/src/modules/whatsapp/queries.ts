import { eq, sql } from 'drizzle-orm';
import type { Executor } from '../../db/client';
import { notices } from '../../db/schema';
import { buildAddJobCall, type WhatsAppFailureJob } from '../../jobs/queue';

/** Returns the id of the notice that awaited this message's status. No later status matches that notice. */
export async function clearMessageIdHash(db: Executor, messageIdHash: Buffer): Promise<string | undefined> {
  const [notice] = await db
    .update(notices)
    .set({ messageIdHash: null })
    .where(eq(notices.messageIdHash, messageIdHash))
    .returning({ id: notices.id });
  return notice?.id;
}

export async function insertFailureJob(db: Executor, job: WhatsAppFailureJob, runAt: Date): Promise<void> {
  await db.execute(
    sql`select ${buildAddJobCall('recheck_whatsapp_failure', sql`${JSON.stringify(job)}`, sql`${runAt}`)}`,
  );
}
