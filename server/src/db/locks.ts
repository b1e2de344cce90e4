import type { Transaction } from './client';

const LOCK_FUNCTIONS = { exclusive: 'pg_advisory_xact_lock', shared: 'pg_advisory_xact_lock_shared' };

/**
 * Takes advisory locks until the transaction ends, for resources that may have no row yet.
 * The names are locked in sorted order, so two calls cannot deadlock each other.
 */
export async function acquireLocks(
  tx: Transaction,
  names: string[],
  mode: keyof typeof LOCK_FUNCTIONS = 'exclusive',
): Promise<void> {
  await tx.$client.query({
    name: `acquire_${mode}_locks`,
    text: `select ${LOCK_FUNCTIONS[mode]}(hashtextextended(name, 0)) from unnest($1::text[]) as name`,
    values: [names.toSorted()],
  });
}
