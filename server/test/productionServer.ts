import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import https from 'node:https';
import os from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import selfsigned from 'selfsigned';
import { createTestDatabase } from './database';
import { createFixtures, requireSuccess } from './fixtures';
import { createHttpClient } from './httpClient';
import { startSmtpServer } from './smtpServer';

// This module imports nothing from src/: it drives the output of `npm run build` as a deployment does.

const REPOSITORY_ROOT = path.resolve(import.meta.dirname, '../..');
const NODE_COMMAND = [process.execPath, 'server/dist/main.js'];
export const ADMIN_EMAIL = 'admin@cornerpost.example';

export function runNpmScript(script, args, env) {
  return promisify(execFile)('npm', ['run', '--silent', script, '--', ...args], {
    cwd: REPOSITORY_ROOT,
    // Playwright sets FORCE_COLOR, and Node warns on standard error if NO_COLOR is set too.
    env: { ...process.env, FORCE_COLOR: undefined, ...env },
  });
}

async function createCertificateVariables(directory) {
  const altNames = [
    { type: 2, value: 'localhost' },
    { type: 7, ip: '127.0.0.1' },
  ];
  const pems = await selfsigned.generate([{ name: 'commonName', value: 'localhost' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames }],
  });
  const variables = { TLS_CERT_FILE: path.join(directory, 'cert.pem'), TLS_KEY_FILE: path.join(directory, 'key.pem') };
  await writeFile(variables.TLS_CERT_FILE, pems.cert);
  await writeFile(variables.TLS_KEY_FILE, pems.private);
  return { variables, certificate: pems.cert };
}

/** Starts one server process and resolves once it listens. `stop` resolves to its exit code. */
export async function startReplica(env, [command, ...args] = NODE_COMMAND) {
  const child = spawn(command, args, { cwd: REPOSITORY_ROOT, env, stdio: ['ignore', 'pipe', 'inherit'] });
  const exited = once(child, 'exit');
  const logLines = [];
  const { port, metricsPort } = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      logLines.push(line);
      if (line.includes('"server started"')) {
        resolve(JSON.parse(line));
      }
    });
    exited.then(([exitCode]) => reject(new Error(`The server exited with code ${exitCode} before it listened`)));
  });

  return {
    url: `${env.TLS_CERT_FILE ? 'https' : 'http'}://127.0.0.1:${port}`,
    metricsUrl: metricsPort && `http://127.0.0.1:${metricsPort}/metrics`,
    pid: child.pid,
    logLines,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}

/** Creates what replicas need: an empty database, an SMTP server and their variables. `transportMode` is tls or proxy. */
export async function createDeployment({ transportMode = 'tls', env: envOverrides = {} } = {}) {
  const directory = await mkdtemp(path.join(os.tmpdir(), 'cornerpost-'));
  const { variables: tlsVariables, certificate } = await createCertificateVariables(directory);
  const database = await createTestDatabase();
  const smtpServer = await startSmtpServer();
  const env = {
    DATABASE_URL: database.url,
    HOST: '127.0.0.1',
    PORT: '0',
    PUBLIC_URL: 'https://cornerpost.example',
    SECRET_KEY: randomBytes(32).toString('base64'),
    SMTP_URL: smtpServer.url,
    EMAIL_FROM: 'Cornerpost <hello@cornerpost.example>',
    // An address on which nothing listens, so that no test can reach Meta.
    WHATSAPP_API_URL: 'http://127.0.0.1:0',
    WHATSAPP_PHONE_NUMBER_ID: '1234567890',
    WHATSAPP_ACCESS_TOKEN: 'test-access-token',
    WHATSAPP_APP_SECRET: 'test-app-secret',
    WHATSAPP_VERIFY_TOKEN: 'test-verify-token',
    ...(transportMode === 'tls' ? tlsVariables : { TRUST_PROXY: 'true' }),
    ...envOverrides,
  };
  const clientOptions = { headers: { 'X-Forwarded-Proto': 'https' }, httpsAgent: new https.Agent({ ca: certificate }) };

  return {
    env,
    smtpServer,
    createClient: (replica) => createHttpClient({ ...clientOptions, baseURL: replica.url }),
    remove: () => Promise.all([smtpServer.stop(), database.drop(), rm(directory, { recursive: true })]),
  };
}

/** Starts one replica of a new deployment, after `npm run admin:create`. */
export async function startProductionServer({ command = NODE_COMMAND, ...options } = {}) {
  const { env, smtpServer, createClient, remove: removeDeployment } = await createDeployment(options);
  await runNpmScript('admin:create', [ADMIN_EMAIL], env);
  const replica = await startReplica(env, command);
  const client = createClient(replica);

  async function createSession(contact) {
    requireSuccess(await client.post('/auth/code', { contact }));
    return requireSuccess(await client.post('/auth/verify', { contact, code: smtpServer.getLastCode(contact) }));
  }

  let adminSession;
  const getAdminSession = () => (adminSession ??= createSession(ADMIN_EMAIL));

  return {
    ...createFixtures({ client, createSession, getAdminSession }),
    url: replica.url,
    env,
    replica,
    smtpServer,
    createClient,
    async stop() {
      await replica.stop();
      await removeDeployment();
    },
  };
}
