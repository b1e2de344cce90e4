import { sql } from 'drizzle-orm';
import { Hono } from 'hono';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { ListenAddress } from './config';
import type { Dependencies } from './dependencies';
import { WORKER_GROUPS } from './jobs/tasks';
import type { RequestObserver } from './middleware/requestContext';
import { startServer, type RunningServer } from './server';

interface MetricsServer extends RunningServer {
  observeRequest: RequestObserver;
}

const JOB_NAMES = WORKER_GROUPS.flatMap(({ handlers }) => Object.keys(handlers));

const DUE_JOBS_QUERY = sql`
  select
    task,
    count(jobs.id)::int as "jobCount",
    coalesce(extract(epoch from now() - min(run_at)), 0)::float as "delaySeconds"
  from unnest(${sql.param(JOB_NAMES)}::text[]) as task
  left join graphile_worker.jobs
    on task_identifier = task and run_at <= now() and attempts < max_attempts
  group by task
`;

const FAILED_NOTICES_QUERY = sql`
  select listed.channel, count(notices.id)::int as "noticeCount"
  from unnest(enum_range(null::notice_channel)) as listed (channel)
  left join notices
    on notices.channel = listed.channel and status = 'failed' and created_at > now() - interval '24 hours'
  group by listed.channel
`;

function registerRequestMetrics(registry: Registry): RequestObserver {
  const requestDuration = new Histogram({
    name: 'cornerpost_http_request_duration_seconds',
    help: 'Time until the response headers are ready.',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  return ({ method, route, status, durationMs }) =>
    requestDuration.observe({ method, route, status }, durationMs / 1000);
}

/** Returns the function that updates the gauges. */
function registerDatabaseMetrics(registry: Registry, { db, logger }: Dependencies): () => Promise<void> {
  const createGauge = (name: string, help: string, ...labelNames: string[]): Gauge =>
    new Gauge({ name: `cornerpost_${name}`, help, labelNames, registers: [registry] });
  const databaseUp = createGauge('database_up', '1 if the database answered this scrape.');
  const poolWaiters = createGauge('database_pool_waiters', 'Queries that wait for a free connection.');
  const dueJobs = createGauge('due_jobs', 'Jobs that are due or running.', 'task');
  const jobDelay = createGauge('job_delay_seconds', 'Time for which the oldest unfinished job has been due.', 'task');
  const failedNotices = createGauge('failed_notices', 'Failed notices of the last 24 hours.', 'channel');

  async function readDatabaseGauges(): Promise<void> {
    const jobs = await db.execute<{ task: string; jobCount: number; delaySeconds: number }>(DUE_JOBS_QUERY);
    for (const { task, jobCount, delaySeconds } of jobs.rows) {
      dueJobs.set({ task }, jobCount);
      jobDelay.set({ task }, delaySeconds);
    }
    const notices = await db.execute<{ channel: string; noticeCount: number }>(FAILED_NOTICES_QUERY);
    for (const { channel, noticeCount } of notices.rows) {
      failedNotices.set({ channel }, noticeCount);
    }
  }

  return async () => {
    poolWaiters.set(db.$client.waitingCount);
    try {
      await readDatabaseGauges();
      databaseUp.set(1);
    } catch (error) {
      logger.warn({ error }, 'database metrics not read');
      databaseUp.set(0);
    }
  };
}

/** Serves Prometheus metrics at /metrics, without TLS or authentication. */
export async function startMetricsServer(deps: Dependencies, address: ListenAddress): Promise<MetricsServer> {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  const observeRequest = registerRequestMetrics(registry);
  const updateDatabaseMetrics = registerDatabaseMetrics(registry, deps);

  const app = new Hono().get('/metrics', async (c) => {
    await updateDatabaseMetrics();
    return c.body(await registry.metrics(), 200, { 'Content-Type': registry.contentType });
  });
  return { ...(await startServer({ ...address, transport: { mode: 'plain' } }, app)), observeRequest };
}
