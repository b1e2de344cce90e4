import { runCommand } from './command';
import { loadDatabaseUrl } from './config';
import { migrateDatabase } from './db/migrations';

await runCommand(async () => {
  await migrateDatabase(loadDatabaseUrl(process.env));
  console.log('The database is up to date.');
});
