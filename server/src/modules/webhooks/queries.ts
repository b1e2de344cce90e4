import type { WebhookDelivery } from '@cornerpost/contracts';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Executor, Transaction } from '../../db/client';
import { webhookEndpoints } from '../../db/schema';
import { getOnlyRow } from '../../db/statements';
import { buildAddJobCall, type WebhookJob } from '../../jobs/queue';

export type EndpointRow = typeof webhookEndpoints.$inferSelect;

export function selectEndpoints(db: Executor, merchantId: string): Promise<EndpointRow[]> {
  return db
    .select()
    .from(webhookEndpoints)
    .where(eq(webhookEndpoints.merchantId, merchantId))
    .orderBy(desc(webhookEndpoints.createdAt));
}

export async function selectEndpoint(db: Executor, endpointId: string): Promise<EndpointRow | undefined> {
  const [endpoint] = await db.select().from(webhookEndpoints).where(eq(webhookEndpoints.id, endpointId));
  return endpoint;
}

export async function insertEndpoint(
  tx: Transaction,
  endpoint: typeof webhookEndpoints.$inferInsert,
): Promise<EndpointRow> {
  return getOnlyRow(await tx.insert(webhookEndpoints).values(endpoint).returning());
}

export async function deleteEndpoint(
  db: Executor,
  merchantId: string,
  endpointId: string,
): Promise<EndpointRow | undefined> {
  const [endpoint] = await db
    .delete(webhookEndpoints)
    .where(and(eq(webhookEndpoints.id, endpointId), eq(webhookEndpoints.merchantId, merchantId)))
    .returning();
  return endpoint;
}

export async function updateLastDelivery(
  db: Executor,
  endpointId: string,
  lastDelivery: WebhookDelivery,
): Promise<void> {
  await db.update(webhookEndpoints).set({ lastDelivery }).where(eq(webhookEndpoints.id, endpointId));
}

export async function insertRetryJob(db: Executor, job: WebhookJob, runAt?: Date): Promise<void> {
  await db.execute(sql`select ${buildAddJobCall('retry_webhook', sql`${JSON.stringify(job)}`, sql`${runAt ?? null}`)}`);
}
