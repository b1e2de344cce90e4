import { sql } from 'drizzle-orm';
import type { Dependencies } from '../dependencies';

// Far longer than a notice or webhook job can take.
const STALLED_AFTER_MINUTES = 2;

/**
 * A job stays locked when its replica is killed or cannot record its result; the queue alone would wait 4 hours.
 * The queue unlocks by worker pool, so the other running jobs of a live pool may run twice.
 */
export async function unlockStalledJobs({ db }: Dependencies): Promise<void> {
  await db.execute(sql`
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs
    where locked_at < now() - make_interval(mins => ${STALLED_AFTER_MINUTES})
    having count(*) > 0
  `);
}
