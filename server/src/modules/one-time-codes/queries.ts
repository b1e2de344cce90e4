import { and, asc, eq, gt, lte, or } from 'drizzle-orm';
import type { Executor, Transaction } from '../../db/client';
import { codeRequests, oneTimeCodes } from '../../db/schema';
import { getOnlyRow } from '../../db/statements';

export type CodeRow = typeof oneTimeCodes.$inferSelect;
export type CodeRequestRow = typeof codeRequests.$inferSelect;

export interface NewCodeRequest {
  contactHash: Buffer;
  addressHash: Buffer;
  requestedAt: Date;
}

export async function selectCodeForUpdate(tx: Transaction, contactHash: Buffer): Promise<CodeRow | undefined> {
  const [row] = await tx.select().from(oneTimeCodes).where(eq(oneTimeCodes.contactHash, contactHash)).for('update');
  return row;
}

/** Keeps the failed attempt count of an existing row. */
export async function upsertCode(tx: Transaction, contactHash: Buffer, codeHash: Buffer, sentAt: Date): Promise<void> {
  await tx
    .insert(oneTimeCodes)
    .values({ contactHash, codeHash, sentAt })
    .onConflictDoUpdate({ target: oneTimeCodes.contactHash, set: { codeHash, sentAt } });
}

export async function updateCode(tx: Transaction, contactHash: Buffer, changes: Partial<CodeRow>): Promise<void> {
  await tx.update(oneTimeCodes).set(changes).where(eq(oneTimeCodes.contactHash, contactHash));
}

/** Deletes the contact's code and counters. Its requests still count against their client addresses. */
export async function deleteContactState(tx: Transaction, contactHash: Buffer): Promise<void> {
  await tx.delete(oneTimeCodes).where(eq(oneTimeCodes.contactHash, contactHash));
  await tx.update(codeRequests).set({ contactHash: null }).where(eq(codeRequests.contactHash, contactHash));
}

/** Selects the requests for the same contact or from the same address, oldest first. */
export function selectRelatedRequests(
  tx: Transaction,
  request: NewCodeRequest,
  since: Date,
): Promise<CodeRequestRow[]> {
  const isRelated = or(
    eq(codeRequests.contactHash, request.contactHash),
    eq(codeRequests.addressHash, request.addressHash),
  );
  return tx
    .select()
    .from(codeRequests)
    .where(and(isRelated, gt(codeRequests.requestedAt, since)))
    .orderBy(asc(codeRequests.requestedAt));
}

export async function insertRequest(tx: Transaction, request: NewCodeRequest): Promise<string> {
  return getOnlyRow(await tx.insert(codeRequests).values(request).returning({ id: codeRequests.id })).id;
}

export async function clearRequestContact(tx: Transaction, requestId: string): Promise<void> {
  await tx.update(codeRequests).set({ contactHash: null }).where(eq(codeRequests.id, requestId));
}

export async function deleteCodesAndRequestsBefore(db: Executor, cutoff: Date): Promise<void> {
  await db.delete(oneTimeCodes).where(lte(oneTimeCodes.sentAt, cutoff));
  await db.delete(codeRequests).where(lte(codeRequests.requestedAt, cutoff));
}
