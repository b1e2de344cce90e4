import { setTimeout } from 'node:timers/promises';
import { Logger as WorkerLogger, parseCrontab, run, type Runner } from 'graphile-worker';
import type pg from 'pg';
import type { Logger } from 'pino';
import { createPool } from '../db/client';
import { isDatabaseUnavailable } from '../db/errors';
import type { Dependencies } from '../dependencies';
import { createTaskList, WORKER_GROUPS, type WorkerGroup } from './tasks';

export interface JobRunner {
  /** Resolves when any worker group has stopped, for whatever reason. */
  stopped: Promise<void>;
  /** Waits for the running jobs, and until their results are recorded. */
  stop(): Promise<void>;
}

// Each worker group holds one connection to listen for new jobs; the others fetch and complete jobs.
const QUEUE_POOL_SIZE = WORKER_GROUPS.length + 3;
const POOL_DRAIN_POLL_MS = 10;

export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level: string, message: string, details = {}) => {
    // The queue advises one connection per worker, but our handlers take none from its pool.
    const isPoolSizeAdvice = 'concurrency' in details;
    if (level === 'error' || (level === 'warning' && !isPoolSizeAdvice)) {
      logger.warn({ source: 'job queue' }, message);
    }
  });
}

async function startWorkerGroup(deps: Dependencies, pgPool: pg.Pool, group: WorkerGroup): Promise<Runner> {
  const runner = await run({
    pgPool,
    concurrency: group.concurrency,
    parsedCronItems: parseCrontab(group.crontab ?? ''),
    taskList: createTaskList(deps, group.handlers),
    logger: createWorkerLogger(deps.logger),
    noHandleSignals: true,
  });
  // The first poll registers the task names. The queue caches a failure of that, and would never fetch a job.
  await new Promise((resolve, reject) => {
    runner.events.once('worker:getJob:empty', resolve);
    runner.events.once('job:start', resolve);
    runner.events.once('worker:getJob:error', ({ error }) =>
      reject(new Error('The first poll of the job queue failed', { cause: error })),
    );
  });
  return runner;
}

/**
 * graphile-worker does not await the query that records a job's result, so an outage makes it an unhandled rejection.
 * unlock_stalled_jobs then frees the job. The queue's batch options are no remedy: they stop it on the first failure.
 */
function handleRejection(logger: Logger, error: unknown): void {
  if (!isDatabaseUnavailable(error)) {
    throw error;
  }
  logger.warn({ error }, 'job result not recorded');
}

export async function startJobRunner(deps: Dependencies): Promise<JobRunner> {
  const rejectionListener = (error: unknown): void => handleRejection(deps.logger, error);
  process.on('unhandledRejection', rejectionListener);
  const pgPool = createPool(deps.config.databaseUrl, deps.logger, { size: QUEUE_POOL_SIZE });
  const runners = await Promise.all(WORKER_GROUPS.map((group) => startWorkerGroup(deps, pgPool, group)));

  return {
    stopped: Promise.race(runners.map((runner) => runner.promise)).catch((error: unknown) =>
      deps.logger.error({ error }, 'job runner failed'),
    ),
    async stop() {
      // stop() rejects for a runner that has already stopped.
      await Promise.allSettled(runners.map((runner) => runner.stop()));
      // end() would discard the results that still wait for a connection.
      while (pgPool.waitingCount > 0) {
        await setTimeout(POOL_DRAIN_POLL_MS);
      }
      await pgPool.end();
      process.off('unhandledRejection', rejectionListener);
    },
  };
}
