import { destination } from 'pino';
import { createApp } from './app';
import { runCommand } from './command';
import { loadConfig } from './config';
import { migrateDatabase } from './db/migrations';
import { startJobThread } from './jobs/thread';
import { createLogger } from './logger';
import { startMetricsServer } from './metrics';
import { createProductionDependencies } from './productionDependencies';
import { startServer } from './server';

// build.ts writes it beside this module's bundle.
const JOB_SCRIPT = new URL('jobMain.js', import.meta.url);
// Below the 30 seconds after which orchestrators commonly send SIGKILL.
const SHUTDOWN_TIMEOUT_MS = 25_000;

/** The listeners stay installed: a signal to npm's process group arrives twice, once forwarded by npm. */
function waitForTerminationSignal(): Promise<unknown> {
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

await runCommand(async () => {
  const config = loadConfig(process.env);
  await migrateDatabase(config.databaseUrl);

  const logDestination = destination({ sync: false });
  const logger = createLogger(logDestination);
  const deps = createProductionDependencies(config, logger);
  const terminationSignal = waitForTerminationSignal();
  // Listen first, so that a port in use ends the process before it has taken a job.
  const metricsServer = config.metrics && (await startMetricsServer(deps, config.metrics));
  const server = await startServer(config, createApp(deps, metricsServer?.observeRequest));
  const jobRunner = await startJobThread(JOB_SCRIPT, logger, logDestination);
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
