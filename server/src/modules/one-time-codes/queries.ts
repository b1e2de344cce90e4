import { and, asc, eq, gt, lte, or } from 'drizzle-orm';
import type { Executor, Transaction } from '../../db/client';
import { codeRequests, oneTimeCodes } from '../../db/schema';
import { bindColumns, bindParameter, getOnlyRow, prepareStatement } from '../../db/statements';

export type CodeRow = typeof oneTimeCodes.$inferSelect;
export type CodeRequestRow = typeof codeRequests.$inferSelect;

export interface NewCodeRequest {
  contactHash: Buffer;
  addressHash: Buffer;
  requestedAt: Date;
}

const selectCodeStatement = prepareStatement('select_one_time_code_for_update', (db) =>
  db
    .select()
    .from(oneTimeCodes)
    .where(eq(oneTimeCodes.contactHash, bindParameter('contactHash')))
    .for('update'),
);

export async function selectCodeForUpdate(tx: Transaction, contactHash: Buffer): Promise<CodeRow | undefined> {
  const [row] = await selectCodeStatement(tx, { contactHash });
  return row;
}

const upsertCodeStatement = prepareStatement('upsert_one_time_code', (db) =>
  db
    .insert(oneTimeCodes)
    .values(bindColumns('contactHash', 'codeHash', 'purpose', 'sentAt'))
    .onConflictDoUpdate({ target: oneTimeCodes.contactHash, set: bindColumns('codeHash', 'purpose', 'sentAt') }),
);

/** Keeps the failed attempt count of an existing row. */
export async function upsertCode(
  tx: Transaction,
  code: Pick<CodeRow, 'contactHash' | 'codeHash' | 'purpose' | 'sentAt'>,
): Promise<void> {
  await upsertCodeStatement(tx, code);
}

export async function updateCode(tx: Transaction, contactHash: Buffer, changes: Partial<CodeRow>): Promise<void> {
  await tx.update(oneTimeCodes).set(changes).where(eq(oneTimeCodes.contactHash, contactHash));
}

/** Deletes the contact's code and counters. Its requests still count against their client addresses. */
export async function deleteContactState(tx: Transaction, contactHash: Buffer): Promise<void> {
  await tx.delete(oneTimeCodes).where(eq(oneTimeCodes.contactHash, contactHash));
  await tx.update(codeRequests).set({ contactHash: null }).where(eq(codeRequests.contactHash, contactHash));
}

const selectRelatedRequestsStatement = prepareStatement('select_related_code_requests', (db) => {
  const isRelated = or(
    eq(codeRequests.contactHash, bindParameter('contactHash')),
    eq(codeRequests.addressHash, bindParameter('addressHash')),
  );
  return db
    .select()
    .from(codeRequests)
    .where(and(isRelated, gt(codeRequests.requestedAt, bindParameter('since'))))
    .orderBy(asc(codeRequests.requestedAt));
});

/** Selects the requests for the same contact or from the same address, oldest first. */
export function selectRelatedRequests(
  tx: Transaction,
  request: NewCodeRequest,
  since: Date,
): Promise<CodeRequestRow[]> {
  return selectRelatedRequestsStatement(tx, { since, ...request });
}

const insertRequestStatement = prepareStatement('insert_code_request', (db) =>
  db
    .insert(codeRequests)
    .values(bindColumns('contactHash', 'addressHash', 'requestedAt'))
    .returning({ id: codeRequests.id }),
);

export async function insertRequest(tx: Transaction, request: NewCodeRequest): Promise<string> {
  return getOnlyRow(await insertRequestStatement(tx, request)).id;
}

export async function clearRequestContact(tx: Transaction, requestId: string): Promise<void> {
  await tx.update(codeRequests).set({ contactHash: null }).where(eq(codeRequests.id, requestId));
}

export async function deleteCodesAndRequestsBefore(db: Executor, cutoff: Date): Promise<void> {
  await db.delete(oneTimeCodes).where(lte(oneTimeCodes.sentAt, cutoff));
  await db.delete(codeRequests).where(lte(codeRequests.requestedAt, cutoff));
}
