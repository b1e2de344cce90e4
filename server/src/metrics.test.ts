import { expect, onTestFinished, test } from 'vitest';
import { startDatabaseProxy } from '../test/databaseProxy';
import { createHttpClient } from '../test/httpClient';
import { generateEmail, setUpTestServer } from '../test/suite';
import { createApp } from './app';
import { connectDatabase } from './db/client';
import { startMetricsServer } from './metrics';

const server = await setUpTestServer();

async function startMetrics(deps = server.deps) {
  const { port, observeRequest, stop } = await startMetricsServer(deps, { host: '127.0.0.1', port: 0 });
  onTestFinished(stop);
  const client = createHttpClient({ baseURL: `http://127.0.0.1:${port}` });
  return { observeRequest, scrapeLines: async () => (await client.get('/metrics')).body.split('\n') };
}

test('counts requests by route template', async () => {
  const { observeRequest, scrapeLines } = await startMetrics();
  const app = createApp(server.deps, observeRequest);

  await app.request('/track/first');
  await app.request('/track/second');

  expect(await scrapeLines()).toContain(
    'cornerpost_http_request_duration_seconds_count{method="GET",route="/track/:shareToken",status="404"} 2',
  );
});

test('counts a job as due until it has run', async () => {
  const { scrapeLines } = await startMetrics();

  await server.createStoredParcel();
  expect(await scrapeLines()).toContain('cornerpost_due_jobs{task="send_email_notice"} 1');

  await server.runDueJobs();
  await expect.poll(scrapeLines, { timeout: 30_000 }).toContain('cornerpost_due_jobs{task="send_email_notice"} 0');
});

test('counts failed notices by channel', async () => {
  const { scrapeLines } = await startMetrics();
  const recipientEmail = generateEmail();
  server.smtpServer.rejectRecipient(recipientEmail, 550);

  await server.createStoredParcel({ recipientEmail });
  await server.runDueJobs();

  expect(await scrapeLines()).toContain('cornerpost_failed_notices{channel="email"} 1');
});

test('reports an outage of the database instead of failing the scrape', async () => {
  const proxy = await startDatabaseProxy(server.databaseUrl);
  const db = connectDatabase(proxy.url, server.deps.logger);
  onTestFinished(() => Promise.all([db.$client.end(), proxy.stop()]));
  const { scrapeLines } = await startMetrics({ ...server.deps, db });
  expect(await scrapeLines()).toContain('cornerpost_database_up 1');

  proxy.refuseConnections();

  expect(await scrapeLines()).toContain('cornerpost_database_up 0');
});
