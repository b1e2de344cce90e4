import { runOnce } from 'graphile-worker';
import { createWorkerLogger } from '../src/jobs/runner';
import { createTaskList, WORKER_GROUPS } from '../src/jobs/tasks';

/** Runs every job that is due by the injected clock, and the jobs that those queue for the same time. */
export async function runDueJobs(deps) {
  const pgPool = deps.db.$client;
  const taskList = createTaskList(deps, Object.assign({}, ...WORKER_GROUPS.map(({ handlers }) => handlers)));
  await pgPool.query(
    `select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs where run_at between now() and $1), run_at => now())`,
    [deps.clock.now()],
  );
  await runOnce({ pgPool, taskList, concurrency: 1, noHandleSignals: true, logger: createWorkerLogger(deps.logger) });
}

/** Runs a job that the crontab queues in production. */
export async function runScheduledJob(deps, jobName) {
  await deps.db.$client.query('select graphile_worker.add_job($1)', [jobName]);
  await runDueJobs(deps);
}
