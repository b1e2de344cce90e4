import { and, eq, lte } from 'drizzle-orm';
import type { Executor, Transaction } from '../../db/client';
import { idempotencyKeys } from '../../db/schema';
import { bindColumns, bindParameter, getOnlyRow, prepareStatement } from '../../db/statements';

type KeyRow = typeof idempotencyKeys.$inferSelect;

const upsertKeyStatement = prepareStatement('upsert_idempotency_key', (db) =>
  db
    .insert(idempotencyKeys)
    .values(bindColumns('callerId', 'keyHash', 'requestHash', 'resourceId', 'createdAt'))
    .onConflictDoUpdate({
      target: [idempotencyKeys.callerId, idempotencyKeys.keyHash],
      set: bindColumns('requestHash', 'resourceId', 'createdAt'),
      setWhere: lte(idempotencyKeys.createdAt, bindParameter('expiryCutoff')),
    })
    .returning({ resourceId: idempotencyKeys.resourceId }),
);

/** Returns false if an unexpired row has the key. Waits for a concurrent transaction that is inserting it. */
export async function insertKeyIfUnused(tx: Transaction, row: KeyRow, expiryCutoff: Date): Promise<boolean> {
  const rows = await upsertKeyStatement(tx, { ...row, expiryCutoff });
  return rows.length > 0;
}

export async function selectKey(tx: Transaction, callerId: string, keyHash: Buffer): Promise<KeyRow> {
  const rows = await tx
    .select()
    .from(idempotencyKeys)
    .where(and(eq(idempotencyKeys.callerId, callerId), eq(idempotencyKeys.keyHash, keyHash)));
  return getOnlyRow(rows);
}

export async function deleteKey(tx: Transaction, callerId: string, keyHash: Buffer): Promise<void> {
  await tx
    .delete(idempotencyKeys)
    .where(and(eq(idempotencyKeys.callerId, callerId), eq(idempotencyKeys.keyHash, keyHash)));
}

export async function deleteKeysCreatedBefore(db: Executor, cutoff: Date): Promise<void> {
  await db.delete(idempotencyKeys).where(lte(idempotencyKeys.createdAt, cutoff));
}
