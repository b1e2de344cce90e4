import { and, desc, eq, lte } from 'drizzle-orm';
import type { Transaction } from '../../db/client';
import { operatorCodeFailures, shipments } from '../../db/schema';
import { bindParameter, prepareStatement } from '../../db/statements';

const isFailureOfOperator = eq(operatorCodeFailures.operatorId, bindParameter('operatorId'));

const selectFailuresStatement = prepareStatement('select_operator_code_failures', (db) =>
  db
    .select({ failedAt: operatorCodeFailures.failedAt })
    .from(operatorCodeFailures)
    .where(isFailureOfOperator)
    .orderBy(desc(operatorCodeFailures.failedAt)),
);

/** Newest first. */
export function selectOperatorFailures(tx: Transaction, operatorId: string): Promise<{ failedAt: Date }[]> {
  return selectFailuresStatement(tx, { operatorId });
}

export async function insertOperatorFailure(tx: Transaction, operatorId: string, failedAt: Date): Promise<void> {
  await tx.insert(operatorCodeFailures).values({ operatorId, failedAt });
}

const deleteFailuresStatement = prepareStatement('delete_operator_code_failures', (db) =>
  db
    .delete(operatorCodeFailures)
    .where(and(isFailureOfOperator, lte(operatorCodeFailures.failedAt, bindParameter('cutoff')))),
);

/** Deletes the operator's failures up to `cutoff`, or all of them. */
export async function deleteOperatorFailures(tx: Transaction, operatorId: string, cutoff?: Date): Promise<void> {
  await deleteFailuresStatement(tx, { operatorId, cutoff: cutoff ?? 'infinity' });
}

export async function updateCodeAttempts(tx: Transaction, shipmentId: string, codeAttempts: number): Promise<void> {
  await tx.update(shipments).set({ codeAttempts }).where(eq(shipments.id, shipmentId));
}
