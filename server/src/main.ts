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
import { startMetricsServer } from './metrics';
import { startServer } from './server';

// Below the 30 seconds after which orchestrators commonly send SIGKILL.
const SHUTDOWN_TIMEOUT_MS = 25_000;

/** The listeners stay installed: a signal to npm's process group arrives twice, once forwarded by npm. */
function waitForTerminationSignal(): Promise<unknown> {
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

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
  const terminationSignal = waitForTerminationSignal();
  // Listen first, so that a port in use ends the process before it has taken a job.
  const metricsServer = config.metrics && (await startMetricsServer(deps, config.metrics));
  const server = await startServer(config, createApp(deps, metricsServer?.observeRequest));
  const jobRunner = await startJobRunner(deps);
  logger.info(
    { port: server.port, metricsPort: metricsServer?.port, transport: config.transport.mode },
    'server started',
  );

  // A replica without its job runner would accept parcels and never send their notices.
  const exitCode = await Promise.race([terminationSignal.then(() => 0), jobRunner.stopped.then(() => 1)]);
  logger.info({ exitCode }, 'server stopping');
  setTimeout(() => {
    logger.error({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, 'shutdown timed out');
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS);
  await Promise.all([server.stop(), metricsServer?.stop(), jobRunner.stop()]);
  await deps.db.$client.end();
  process.exit(exitCode);
});
