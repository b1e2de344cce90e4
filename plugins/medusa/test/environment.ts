const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/cornerpost_dev');

// Medusa's test runner reads these when it is imported, and creates a database of its own.
Object.assign(process.env, {
  // The runner requires TLS from any host that is not spelled "localhost".
  DB_HOST: databaseUrl.hostname.replace('127.0.0.1', 'localhost'),
  DB_PORT: databaseUrl.port || '5432',
  DB_USERNAME: decodeURIComponent(databaseUrl.username),
  DB_PASSWORD: decodeURIComponent(databaseUrl.password),
  MEDUSA_DISABLE_TELEMETRY: 'true',
  LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
});
