import { randomUUID } from 'node:crypto';
import { normalizeContact } from '@cornerpost/contracts';
import { createApp } from '../src/app';
import { connectDatabase } from '../src/db/client';
import { migrateDatabase } from '../src/db/migrations';
import { createLogger } from '../src/logger';
import { createSmtpSender } from '../src/messaging/smtp';
import { signIn } from '../src/modules/auth/service';
import { requestOneTimeCode } from '../src/modules/one-time-codes/service';
import { grantAdminRole } from '../src/modules/roles/service';
import { createSession } from '../src/modules/sessions/service';
import { getUser } from '../src/modules/users/service';
import { deriveKeys } from '../src/secrets';
import { startServer } from '../src/server';
import { createTestClock } from './clock';
import { createTestDatabase } from './database';
import { createFixtures } from './fixtures';
import { createHttpClient } from './httpClient';
import { runDueJobs, runScheduledJob } from './jobs';
import { startSmtpServer } from './smtpServer';

// Friday, 11:00 in Madrid. It is far in the future so that a delayed job never comes due by the database's clock.
export const START_TIME = '2049-01-08T10:00:00.000Z';

/**
 * Runs the real app in this process, on a new database and a real SMTP server.
 * Jobs run only on `runDueJobs`. `overrides` replaces dependencies.
 */
export async function startTestServer({ transportMode = 'plain', ...overrides } = {}) {
  const database = await createTestDatabase();
  await migrateDatabase(database.url);
  const smtpServer = await startSmtpServer();
  const phoneMessages = [];
  const logLines = [];
  const logger = createLogger({ write: (line) => logLines.push(line) });
  const deps = {
    config: {
      host: '127.0.0.1',
      port: 0,
      publicUrl: 'https://cornerpost.example',
      databaseUrl: database.url,
      transport: { mode: transportMode },
      keys: deriveKeys(Buffer.from(randomUUID())),
      privacyContact: 'privacy@cornerpost.example',
      whatsAppWebhook: { appSecret: 'test-app-secret', verifyToken: 'test-verify-token' },
    },
    db: connectDatabase(database.url, logger),
    clock: createTestClock(START_TIME),
    logger,
    emailSender: createSmtpSender({ url: smtpServer.url, from: 'Cornerpost <hello@cornerpost.example>' }),
    messenger: { send: async (message) => `message-${phoneMessages.push(message)}` },
    // Opens no connection, whatever URL a test registers.
    webhookSender: { send: async () => ({ statusCode: 204, error: null }) },
    pushSender: null,
    ...overrides,
  };
  const app = createApp(deps);
  const server = await startServer(deps.config, app);
  const url = `http://127.0.0.1:${server.port}`;
  const adminUserId = await grantAdminRole(deps, { kind: 'email', value: 'admin@cornerpost.example' });

  const getPhoneMessagesTo = (phone) => phoneMessages.filter(({ to }) => to === phone);

  /** Reads the newest one-time code sent to a normalized contact. */
  function getLastCode(contactValue) {
    return smtpServer.getLastCode(contactValue) ?? getPhoneMessagesTo(contactValue).findLast(({ code }) => code)?.code;
  }

  const fixtures = createFixtures({
    client: createHttpClient({ baseURL: url, headers: { 'X-Forwarded-Proto': 'https' } }),
    // Each fixture sign-in has its own client address, so that fixtures never reach the limit per address.
    async createSession(input) {
      const { contact } = normalizeContact(input);
      await requestOneTimeCode(deps, { contact, purpose: 'sign_in', clientAddress: randomUUID() });
      return signIn(deps, { contact, code: getLastCode(contact.value) });
    },
    getAdminSession: async () => ({
      token: await createSession(deps.db, adminUserId, deps.clock.now()),
      user: await getUser(deps.db, adminUserId),
    }),
  });

  return {
    ...fixtures,
    url,
    app,
    deps,
    databaseUrl: database.url,
    clock: deps.clock,
    smtpServer,
    logLines,
    getEmailsTo: smtpServer.getEmailsTo,
    getPhoneMessagesTo,
    getLastCode,
    queryRows: async (text, values = []) => (await deps.db.$client.query(text, values)).rows,
    runDueJobs: () => runDueJobs(deps),
    runScheduledJob: (jobName) => runScheduledJob(deps, jobName),
    async stop() {
      await server.stop();
      await Promise.all([smtpServer.stop(), deps.db.$client.end()]);
      await database.drop();
    },
  };
}
