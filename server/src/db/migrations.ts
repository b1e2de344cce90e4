import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations as migrateJobQueue } from 'graphile-worker';
import pg from 'pg';
import { ConfigError } from '../config';
import { MIGRATIONS_DIRECTORY } from '../paths';

const CONNECTION_TIMEOUT_MS = 10_000;

/** The client has no query timeout: a migration, and the wait for another replica's, can take minutes. */
async function connectMigrationClient(databaseUrl: string): Promise<pg.Client> {
  try {
    const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
    await client.connect();
    return client;
  } catch (error) {
    // The message is empty when each of a host's several addresses has failed.
    const { message, code } = error as NodeJS.ErrnoException;
    throw new ConfigError(`Cannot connect to the database at DATABASE_URL: ${message || code}`);
  }
}

/** Applies pending migrations. A session lock lets several replicas call this at the same time. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = await connectMigrationClient(databaseUrl);
  try {
    await client.query(`select pg_advisory_lock(hashtextextended('migrations', 0))`);
    await migrateJobQueue({ connectionString: databaseUrl });
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    await client.end();
  }
}
