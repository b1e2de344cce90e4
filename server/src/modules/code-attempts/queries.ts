import { and, desc, eq, lte } from 'drizzle-orm';
import type { Transaction } from '../../db/client';
import { operatorCodeFailures, shipments } from '../../db/schema';
import { bindParameter, prepareStatement } from '../../db/statements';

const selectFailuresStatement = prepareStatement('select_operator_code_failures', (db) =>
  db
    .select({ failedAt: operatorCodeFailures.failedAt })
    .from(operatorCodeFailures)
    .where(eq(operatorCodeFailures.operatorId, bindParameter('operatorId')))
    .orderBy(desc(operatorCodeFailures.failedAt)),
);

/** Newest first. */
export function selectOperatorFailures(tx: Transaction, operatorId: string): Promise<{ failedAt: Date }[]> {
  return selectFailuresStatement(tx, { operatorId });
}

export async function insertOperatorFailure(tx: Transaction, operatorId: string, failedAt: Date): Promise<void> {
  await tx.insert(operatorCodeFailures).values({ operatorId, failedAt });
}

/** Deletes the operator's failures up to `cutoff`, or all of them. */
export async function deleteOperatorFailures(tx: Transaction, operatorId: string, cutoff?: Date): Promise<void> {
  await tx
    .delete(operatorCodeFailures)
    .where(and(eq(operatorCodeFailures.operatorId, operatorId), cutoff && lte(operatorCodeFailures.failedAt, cutoff)));
}

export async function updateCodeAttempts(tx: Transaction, shipmentId: string, codeAttempts: number): Promise<void> {
  await tx.update(shipments).set({ codeAttempts }).where(eq(shipments.id, shipmentId));
}
