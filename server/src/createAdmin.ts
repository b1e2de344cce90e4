import { normalizeContact } from '@cornerpost/contracts';
import { runCommand } from './command';
import { ConfigError, loadDatabaseUrl } from './config';
import { connectDatabase } from './db/client';
import { migrateDatabase } from './db/migrations';
import { systemClock } from './dependencies';
import { createLogger } from './logger';
import { grantAdminRole } from './modules/roles/service';

await runCommand(async () => {
  // An unquoted phone number arrives as several arguments.
  const { contact, error } = normalizeContact(process.argv.slice(2).join(' '));
  if (!contact) {
    throw new ConfigError(`${error}.\nUsage: npm run admin:create -- <contact>`);
  }

  const databaseUrl = loadDatabaseUrl(process.env);
  await migrateDatabase(databaseUrl);
  const db = connectDatabase(databaseUrl, createLogger());
  await grantAdminRole({ db, clock: systemClock }, contact);
  await db.$client.end();
  console.log(`${contact.value} is an admin and can sign in at /back-office/.`);
});
