import { EventEmitter, once } from 'node:events';
import { readFile } from 'node:fs/promises';
import net from 'node:net';
import { queryDatabase } from '@cornerpost/server/test/database';
import { generatePhone } from '@cornerpost/server/test/fixtures';
import {
  createDeployment,
  runNpmScript,
  startProductionServer,
  startReplica,
} from '@cornerpost/server/test/productionServer';
import { startWhatsAppApi } from '@cornerpost/server/test/whatsAppApi';
import { expect, test } from '@playwright/test';

function getScriptFailure(script, args, env) {
  return runNpmScript(script, args, env).catch((error) => error);
}

test.describe('two replicas, one per TLS mode, that start together on an empty database', () => {
  let deployment;
  let tlsReplica;
  let proxiedReplica;

  test.beforeAll(async () => {
    deployment = await createDeployment();
    const proxyVariables = { TLS_CERT_FILE: '', TLS_KEY_FILE: '', TRUST_PROXY: 'true', METRICS_PORT: '0' };
    [tlsReplica, proxiedReplica] = await Promise.all([
      startReplica(deployment.env),
      startReplica({ ...deployment.env, ...proxyVariables }),
    ]);
  });

  test.afterAll(async () => {
    await Promise.all([tlsReplica.stop(), proxiedReplica.stop()]);
    await deployment.remove();
  });

  test('apply each migration once', async () => {
    const query = 'select distinct count(*)::int as "runCount" from drizzle.__drizzle_migrations group by hash';

    expect(await queryDatabase(deployment.env.DATABASE_URL, query)).toEqual([{ runCount: 1 }]);
  });

  test('send HSTS', async () => {
    for (const replica of [tlsReplica, proxiedReplica]) {
      expect(await deployment.createClient(replica).get('/points')).toMatchObject({
        status: 200,
        headers: { 'strict-transport-security': 'max-age=63072000; includeSubDomains' },
      });
    }
  });

  test('refuse plain HTTP', async () => {
    await expect(fetch(`${tlsReplica.url.replace('https', 'http')}/points`)).rejects.toThrow('fetch failed');
    expect(await (await fetch(`${proxiedReplica.url}/points`)).json()).toMatchObject({ code: 'https_required' });
  });

  test('allow the web builds only their own scripts', async () => {
    for (const path of ['/back-office/', '/embed/map']) {
      const { headers } = await deployment.createClient(tlsReplica).get(path);
      expect(headers['content-security-policy']).toMatch(/^default-src 'none';.* script-src 'self';/);
      expect(headers['content-security-policy']).not.toContain('unsafe');
    }
  });

  test('serve metrics only on METRICS_PORT', async () => {
    expect((await deployment.createClient(proxiedReplica).get('/metrics')).status).toBe(404);
    expect(await (await fetch(proxiedReplica.metricsUrl)).text()).toContain('route="unmatched",status="404"');
    expect(tlsReplica.metricsUrl).toBeUndefined();
  });

  test('have no development route', async () => {
    expect((await deployment.createClient(tlsReplica).get('/dev/push/device-token')).status).toBe(404);
  });

  test('make npm start fail in one line on a port that they use', async () => {
    const { port } = new URL(tlsReplica.url);

    expect(await getScriptFailure('start', [], { ...deployment.env, PORT: port })).toMatchObject({
      code: 1,
      stderr: `listen EADDRINUSE: address already in use 127.0.0.1:${port}\n`,
    });
  });
});

for (const entryName of ['main', 'jobMain']) {
  test(`the server bundle ${entryName}.js holds no development or test module`, async () => {
    const bundle = await readFile(new URL(`../server/dist/${entryName}.js`, import.meta.url), 'utf8');

    // esbuild precedes each module with its path in a comment.
    const modulePaths = bundle.match(/(?<=^\/\/ )\S+\.tsx?$/gm);

    expect(modulePaths).toContain(`src/${entryName}.ts`);
    expect(modulePaths.filter((path) => /\b(?:dev|test|seed|fake|mock)/i.test(path))).toEqual([]);
  });
}

test('npm start lists the invalid variables', async () => {
  expect(await getScriptFailure('start', [], { PORT: 'eighty', SECRET_KEY: '' })).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^Invalid environment variables:.* PORT: must be .* SECRET_KEY: is required/s),
  });
});

test('db:migrate fails in one line without a database', async () => {
  const env = { DATABASE_URL: 'postgres://cornerpost:password@/cornerpost?host=/missing-directory&port=5432' };

  expect(await getScriptFailure('db:migrate', [], env)).toMatchObject({
    code: 1,
    stderr: 'Cannot connect to the database at DATABASE_URL: connect ENOENT /missing-directory/.s.PGSQL.5432\n',
  });
});

test('admin:create shows its usage for an invalid contact', async () => {
  expect(await getScriptFailure('admin:create', ['612345678'], {})).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^.*country code.*\nUsage: npm run admin:create -- <contact>\n$/),
  });
});

test.describe('SIGTERM to npm start, during a request and a job', () => {
  let server;
  let whatsAppApi;
  let codeResponse;
  let exitCode;

  test.beforeAll(async () => {
    whatsAppApi = await startWhatsAppApi();
    server = await startProductionServer({
      transportMode: 'proxy',
      command: ['npm', 'start'],
      env: { PATH: process.env.PATH, npm_config_update_notifier: 'false', WHATSAPP_API_URL: whatsAppApi.config.apiUrl },
    });
    const phone = generatePhone();
    const heldMessages = new EventEmitter();
    whatsAppApi.interceptMessagesTo(phone, async () => void (await once(heldMessages, 'release')));
    const unusedConnection = net.connect(new URL(server.url).port, '127.0.0.1');
    await server.createStoredParcel({ recipientEmail: null, recipientPhone: phone });
    const codeRequest = server.client.post('/auth/code', { contact: phone });
    await expect.poll(() => heldMessages.listenerCount('release')).toBe(2);

    const exit = server.replica.stop('SIGTERM');
    await expect.poll(() => server.replica.logLines.join()).toContain('server stopping');
    // A supervisor that signals the whole process group causes a second one.
    server.replica.stop('SIGTERM');
    heldMessages.emit('release');
    [codeResponse, exitCode] = await Promise.all([codeRequest, exit]);
    unusedConnection.destroy();
  });

  test.afterAll(() => Promise.all([server.stop(), whatsAppApi.stop()]));

  test('finishes the request', () => {
    expect(codeResponse).toMatchObject({ status: 204, headers: { connection: 'close' } });
  });

  test('finishes the job', async () => {
    const query =
      'select status, exists(select from graphile_worker.jobs where locked_at is not null) as "isJobLocked" from notices';

    expect(await queryDatabase(server.env.DATABASE_URL, query)).toEqual([{ status: 'sent', isJobLocked: false }]);
  });

  test('exits with status 0 despite an unused connection', () => {
    expect(exitCode).toBe(0);
  });
});
