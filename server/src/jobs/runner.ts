import { Logger as WorkerLogger, parseCrontab, run } from 'graphile-worker';
import type { Logger } from 'pino';
import { createPool } from '../db/client';
import type { Dependencies } from '../dependencies';
import { createTaskList, WORKER_GROUPS } from './tasks';

export interface JobRunner {
  /** Resolves when any worker group has stopped, for whatever reason. */
  stopped: Promise<void>;
  /** Waits for the running jobs. */
  stop(): Promise<void>;
}

// Each worker group holds one connection to listen for new jobs; the others fetch and complete jobs.
const QUEUE_POOL_SIZE = WORKER_GROUPS.length + 3;

export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level: string, message: string) => {
    if (level === 'error' || level === 'warning') {
      logger.warn({ source: 'job queue' }, message);
    }
  });
}

export async function startJobRunner(deps: Dependencies): Promise<JobRunner> {
  const pgPool = createPool(deps.config.databaseUrl, deps.logger, QUEUE_POOL_SIZE);
  const runners = await Promise.all(
    WORKER_GROUPS.map(({ concurrency, crontab = '', handlers }) =>
      run({
        pgPool,
        concurrency,
        parsedCronItems: parseCrontab(crontab),
        taskList: createTaskList(deps, handlers),
        logger: createWorkerLogger(deps.logger),
        noHandleSignals: true,
      }),
    ),
  );

  return {
    stopped: Promise.race(runners.map((runner) => runner.promise)).catch((error: unknown) =>
      deps.logger.error({ error }, 'job runner failed'),
    ),
    async stop() {
      // stop() rejects for a runner that has already stopped.
      await Promise.allSettled(runners.map((runner) => runner.stop()));
      await pgPool.end();
    },
  };
}
