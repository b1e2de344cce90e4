import { ConfigError } from '@cornerpost/server/config';
import { migrateDatabase } from '@cornerpost/server/db/migrations';
import pg from 'pg';

const MISSING_DATABASE_SQLSTATE = '3D000';
const CONNECTION_TIMEOUT_MS = 5000;

async function connectClient(url: URL): Promise<pg.Client> {
  const client = new pg.Client({ connectionString: url.href, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  await client.connect();
  return client;
}

async function connectOrCreate(url: URL): Promise<pg.Client> {
  try {
    return await connectClient(url);
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === MISSING_DATABASE_SQLSTATE)) {
      throw error;
    }
  }
  const maintenanceUrl = new URL(url);
  maintenanceUrl.pathname = 'postgres';
  const maintenanceClient = await connectClient(maintenanceUrl);
  await maintenanceClient.query(`create database ${pg.escapeIdentifier(decodeURI(url.pathname.slice(1)))}`);
  await maintenanceClient.end();
  return connectClient(url);
}

function describeConnectionError(url: URL, error: unknown): string {
  return error instanceof pg.DatabaseError
    ? `PostgreSQL at ${url.host} answered "${error.message}". Check DATABASE_URL.`
    : `No PostgreSQL server answers at ${url.host}. Start one, or set DATABASE_URL.`;
}

async function hasRows(client: pg.Client, query: string): Promise<boolean> {
  return (await client.query(query)).rows.length > 0;
}

/** Creates the database if it is missing, migrates it, and runs `seed` if it has no users. */
export async function prepareDatabase(databaseUrl: string, seed: () => Promise<void>): Promise<void> {
  const url = new URL(databaseUrl);
  const client = await connectOrCreate(url).catch((error: unknown) => {
    throw new ConfigError(describeConnectionError(url, error));
  });
  try {
    await client.query(`select pg_advisory_lock(hashtextextended('dev-seed', 0))`);
    // The seed spans many transactions, so a marker table shows that one was interrupted.
    // It is created only in an empty database: there is nothing to lose but the partial seed.
    if (await hasRows(client, `select from pg_tables where tablename = 'dev_seed_in_progress'`)) {
      await client.query('drop schema public, drizzle, graphile_worker cascade; create schema public');
    }
    await migrateDatabase(databaseUrl);
    if (!(await hasRows(client, 'select from users limit 1'))) {
      await client.query('create table dev_seed_in_progress ()');
      await seed();
      await client.query('drop table dev_seed_in_progress');
    }
  } finally {
    await client.end();
  }
}
