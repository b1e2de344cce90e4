import { randomBytes } from 'node:crypto';
import pg from 'pg';

const SERVER_URL = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/cornerpost_dev';

function buildDatabaseUrl(databaseName) {
  const url = new URL(SERVER_URL);
  url.pathname = databaseName;
  return url.href;
}

export async function queryDatabase(databaseUrl, text, values = []) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database on the server at DATABASE_URL. */
export async function createTestDatabase() {
  const name = `cornerpost_test_${randomBytes(6).toString('hex')}`;
  const maintenanceUrl = buildDatabaseUrl('postgres');
  await queryDatabase(maintenanceUrl, `create database ${name}`);
  return {
    url: buildDatabaseUrl(name),
    drop: () => queryDatabase(maintenanceUrl, `drop database ${name} with (force)`),
  };
}

/** Returns the tables, the job queue's included, in which a text or binary column holds `text`. */
export async function findTablesHolding(databaseUrl, text) {
  const tables = await queryDatabase(
    databaseUrl,
    `select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname in ('public', 'graphile_worker')`,
  );
  const searches = tables.map(
    ({ name }) =>
      `select '${name}' as name from ${name} as entry where strpos(entry::text, $1) + strpos(entry::text, $2) > 0`,
  );
  const rows = await queryDatabase(databaseUrl, searches.join(' union '), [text, Buffer.from(text).toString('hex')]);
  return rows.map(({ name }) => name).sort();
}
