import { once } from 'node:events';
import { parentPort } from 'node:worker_threads';
import { runCommand } from './command';
import { loadConfig } from './config';
import { startJobRunner } from './jobs/runner';
import type { JobThreadMessage } from './jobs/thread';
import { createLogger } from './logger';
import { createProductionDependencies } from './productionDependencies';

// The entry point of the job thread, which main.ts starts. Here process.exit ends only the thread.

// A handler holds no connection while it waits for a provider.
const HANDLER_POOL_SIZE = 4;

await runCommand(async () => {
  const port = parentPort;
  if (!port) {
    throw new Error('jobMain must run in a worker thread');
  }
  const postMessage = (message: JobThreadMessage): void => port.postMessage(message);
  const logger = createLogger({ write: (line) => postMessage({ type: 'log', line }) });
  const deps = createProductionDependencies(loadConfig(process.env), logger, HANDLER_POOL_SIZE);
  const jobRunner = await startJobRunner(deps);
  postMessage({ type: 'started' });

  // The main thread's only message asks this one to stop.
  await Promise.race([once(port, 'message'), jobRunner.stopped]);
  await jobRunner.stop();
  await deps.db.$client.end();
  process.exit();
});
