import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';
import { DomainError } from '../errors';
import { isTransientConflict } from './errors';

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = NodePgDatabase & { $client: pg.PoolClient };
/** Either the pool or an open transaction. */
export type Executor = NodePgDatabase;

const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;
const REQUEST_POOL_SIZE = 10;
// Together these two stay below the app's 10-second timeout, so that the app receives the 503.
const CONNECTION_TIMEOUT_MS = 3000;
const QUERY_TIMEOUT_MS = 5000;
// Frees the row locks of a replica that froze or was cut off inside a transaction.
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;
const KEEP_ALIVE_DELAY_MS = 30_000;
const MAX_TRANSACTION_ATTEMPTS = 5;

// One Drizzle instance per connection, so that prepared queries can be reused across its transactions.
const transactionByClient = new WeakMap<pg.PoolClient, Transaction>();

interface PoolOptions {
  size?: number;
  queryTimeoutMs?: number;
}

export function createPool(
  databaseUrl: string,
  logger: Logger,
  { size = REQUEST_POOL_SIZE, queryTimeoutMs = QUERY_TIMEOUT_MS }: PoolOptions,
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    fallback_application_name: 'cornerpost',
    max: size,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // PostgreSQL enforces the first timeout. The driver enforces the second, for a database that does not answer.
    statement_timeout: queryTimeoutMs,
    query_timeout: queryTimeoutMs,
    // Only in pipeline mode does the driver close a connection after query_timeout, instead of reusing it.
    pipeline: true,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
  });
  const logConnectionError = (error: Error): void => logger.warn({ error }, 'database connection lost');
  pool.on('error', logConnectionError);
  // The pool listens only on idle clients. An unhandled error on a checked-out client would end the process.
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

export function connectDatabase(databaseUrl: string, logger: Logger, options: PoolOptions = {}): Database {
  return drizzle(createPool(databaseUrl, logger, options), DRIZZLE_OPTIONS);
}

async function runTransactionOnce<T>(db: Database, callback: (tx: Transaction) => Promise<T>): Promise<T> {
  const client = await db.$client.connect();
  const tx = transactionByClient.get(client) ?? drizzle(client, DRIZZLE_OPTIONS);
  transactionByClient.set(client, tx);
  let isConnectionBroken = false;
  try {
    await client.query('begin');
    const result = await callback(tx);
    await client.query('commit');
    return result;
  } catch (error) {
    await client.query('rollback').catch(() => {
      isConnectionBroken = true;
    });
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }
}

/**
 * Use this instead of `db.transaction`, under which prepared statements would be rebuilt every time.
 * It runs `callback` again after a transient conflict, so `callback` must have no effect outside the database.
 */
export async function runTransaction<T>(db: Database, callback: (tx: Transaction) => Promise<T>): Promise<T> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await runTransactionOnce(db, callback);
    } catch (error) {
      if (!isTransientConflict(error) || attempt === MAX_TRANSACTION_ATTEMPTS) {
        throw error;
      }
    }
  }
}

/**
 * Like `runTransaction`, but an error that `callback` returns is thrown after the commit.
 * Throwing it inside would roll back the count of the failed attempt.
 */
export async function runCountedAttempt<T>(
  db: Database,
  callback: (tx: Transaction) => Promise<T | DomainError>,
): Promise<T> {
  const result = await runTransaction(db, callback);
  if (result instanceof DomainError) {
    throw result;
  }
  return result;
}
