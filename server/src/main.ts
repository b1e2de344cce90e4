import { once } from 'node:events';
import { createApp } from './app';
import { runCommand } from './command';
import { loadConfig } from './config';
import { connectDatabase } from './db/client';
import { migrateDatabase } from './db/migrations';
import { systemClock, type Dependencies } from './dependencies';
import { startJobRunner } from './jobs/runner';
import { createLogger } from './logger';
import { createSmtpSender } from './messaging/smtp';
import { createWebhookSender } from './messaging/webhookSender';
import { createWhatsAppMessenger } from './messaging/whatsApp';
import { startServer } from './server';

await runCommand(async () => {
  const config = loadConfig(process.env);
  await migrateDatabase(config.databaseUrl);

  const logger = createLogger();
  const deps: Dependencies = {
    config,
    logger,
    clock: systemClock,
    db: connectDatabase(config.databaseUrl, logger),
    emailSender: createSmtpSender(config.smtp),
    messenger: createWhatsAppMessenger(config.whatsApp),
    webhookSender: createWebhookSender(),
    pushSender: null,
  };
  const jobRunner = await startJobRunner(deps);
  const server = await startServer(config, createApp(deps));
  logger.info({ port: server.port, transport: config.transport.mode }, 'server started');

  const exitCode = await Promise.race([
    once(process, 'SIGTERM').then(() => 0),
    once(process, 'SIGINT').then(() => 0),
    // A replica without its job runner would accept parcels and never send their notices.
    jobRunner.stopped.then(() => 1),
  ]);
  logger.info({ exitCode }, 'server stopping');
  await Promise.all([server.stop(), jobRunner.stop()]);
  await deps.db.$client.end();
  process.exit(exitCode);
});
