import { createApp } from '@cornerpost/server/app';
import type { Config } from '@cornerpost/server/config';
import { connectDatabase } from '@cornerpost/server/db/client';
import { systemClock, type Dependencies } from '@cornerpost/server/dependencies';
import { startJobRunner } from '@cornerpost/server/jobs/runner';
import { createLogger } from '@cornerpost/server/logger';
import { createSmtpSender } from '@cornerpost/server/messaging/smtp';
import { createWebhookSender } from '@cornerpost/server/messaging/webhookSender';
import { deriveKeys, generateToken } from '@cornerpost/server/secrets';
import { startServer } from '@cornerpost/server/server';
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import type { Inbox } from '../inbox/store';
import { seedDatabase } from '../seed';
import { LOOPBACK_ADDRESS, type DevSettings } from '../settings';
import { prepareDatabase } from './database';
import { createFakeMessenger, createFakePushSender, type FakePushSender } from './fakeSenders';

// Constant, so that the pickup codes in the database survive a restart.
const DEV_SECRET_KEY = Buffer.from('cornerpost development secret key');

interface DevApi {
  jobsStopped: Promise<void>;
  stop(): Promise<void>;
}

/** Wraps the production app with what only development needs: CORS for the browser preview, and the push feed. */
function createDevApp(deps: Dependencies, settings: DevSettings, pushSender: FakePushSender): Hono {
  const previewHosts = ['localhost', LOOPBACK_ADDRESS, settings.publicHost];
  const productionApp = createApp(deps);
  const app = new Hono();
  app.use(cors({ origin: previewHosts.map((host) => `http://${host}:${settings.expoPort}`), exposeHeaders: ['*'] }));
  app.get('/dev/push/:deviceToken', (c) =>
    c.json({ items: pushSender.takeMessages(c.req.param('deviceToken')) }, 200, { 'Cache-Control': 'no-store' }),
  );
  app.all('*', (c) => productionApp.fetch(c.req.raw, c.env as object));
  return app;
}

/** Prepares the database, then starts the API and the job runner. */
export async function startDevApi(settings: DevSettings, inbox: Inbox): Promise<DevApi> {
  const config: Config = {
    host: settings.listenAddress,
    port: settings.apiPort,
    publicUrl: `http://${settings.publicHost}:${settings.apiPort}`,
    databaseUrl: settings.databaseUrl,
    // Phones reject a self-signed certificate.
    transport: { mode: 'plain' },
    keys: deriveKeys(DEV_SECRET_KEY),
    privacyContact: 'privacy@cornerpost.example',
    whatsAppWebhook: { appSecret: generateToken(), verifyToken: generateToken() },
  };
  const logger = createLogger();
  // Request lines would scroll the sign-in codes out of the terminal.
  logger.level = process.env.DEV_LOG_LEVEL || 'warn';
  const pushSender = createFakePushSender(inbox);
  const deps: Dependencies = {
    config,
    logger,
    clock: systemClock,
    db: connectDatabase(config.databaseUrl, logger),
    emailSender: createSmtpSender({
      url: `smtp://${LOOPBACK_ADDRESS}:${settings.smtpPort}`,
      from: 'Cornerpost <hello@cornerpost.example>',
    }),
    messenger: createFakeMessenger(inbox, config.publicUrl),
    webhookSender: createWebhookSender(),
    pushSender,
  };

  await prepareDatabase(config.databaseUrl, () => seedDatabase(deps));
  const jobRunner = await startJobRunner(deps);
  const server = await startServer(config, createDevApp(deps, settings, pushSender));
  return {
    jobsStopped: jobRunner.stopped,
    async stop() {
      await Promise.all([server.stop(), jobRunner.stop()]);
    },
  };
}
