import { eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/client';
import { shipments } from '../../db/schema';

/** The new codeVersion lets a session that cached the old code retrieve this one. */
export async function updatePickupSecrets(
  tx: Transaction,
  shipmentId: string,
  secrets: Pick<typeof shipments.$inferSelect, 'pickupNonce' | 'pickupCodeHash' | 'pickupTokenHash'>,
): Promise<void> {
  await tx
    .update(shipments)
    .set({ ...secrets, codeVersion: sql`${shipments.codeVersion} + 1`, codeAttempts: 0 })
    .where(eq(shipments.id, shipmentId));
}
