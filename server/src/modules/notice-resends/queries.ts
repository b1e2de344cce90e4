import { and, desc, eq, gt, ne } from 'drizzle-orm';
import type { Executor } from '../../db/client';
import { notices } from '../../db/schema';

/** Newest first. */
export async function selectResendTimesAfter(db: Executor, shipmentId: string, cutoff: Date): Promise<Date[]> {
  const rows = await db
    .select({ createdAt: notices.createdAt })
    .from(notices)
    .where(
      and(
        eq(notices.shipmentId, shipmentId),
        eq(notices.isResend, true),
        ne(notices.channel, 'push'),
        gt(notices.createdAt, cutoff),
      ),
    )
    .orderBy(desc(notices.createdAt));
  return rows.map(({ createdAt }) => createdAt);
}
