import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import path from 'node:path';
import { createTestDatabase } from '@cornerpost/server/test/database';

const PORT_VARIABLES = ['DEV_API_PORT', 'DEV_EXPO_PORT', 'DEV_INBOX_PORT', 'DEV_SMTP_PORT', 'DEV_CHECKOUT_PORT'];

/** Maps each port variable to a free port. All probes listen at the same time, so the ports differ. */
async function allocatePorts() {
  const probes = PORT_VARIABLES.map(() => createServer().listen(0, '127.0.0.1'));
  await Promise.all(probes.map((probe) => once(probe, 'listening')));
  const ports = Object.fromEntries(PORT_VARIABLES.map((variable, index) => [variable, probes[index].address().port]));
  await Promise.all(probes.map((probe) => once(probe.close(), 'close')));
  return ports;
}

async function isPortOpen(port) {
  const socket = connect(port, 'localhost');
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

function waitForBanner(child) {
  return new Promise((resolve, reject) => {
    let output = '';
    child.stdout.on('data', (chunk) => {
      output += chunk;
      if (output.includes('Cornerpost is running')) {
        resolve();
      }
    });
    child.on('exit', (exitCode) => reject(new Error(`npm run dev exited with code ${exitCode}:\n${output}`)));
  });
}

/** Runs `npm run dev` on loopback, with a database and ports of its own. */
export async function startDevCommand() {
  const database = await createTestDatabase();
  const ports = await allocatePorts();
  // The web build would rewrite web/dist while other test files serve it.
  const child = spawn('npm', ['run', 'dev', '--', '--skip-web-build'], {
    cwd: path.join(import.meta.dirname, '../..'),
    env: { ...process.env, ...ports, DATABASE_URL: database.url, DEV_HOST: 'localhost', CI: 'true' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  // After a timeout during startup, nothing calls stop().
  process.once('exit', () => child.kill('SIGINT'));
  const cleanedUp = once(child, 'exit').then(database.drop);
  await waitForBanner(child).catch(async (error) => {
    await cleanedUp;
    throw error;
  });

  return {
    appUrl: `http://localhost:${ports.DEV_EXPO_PORT}`,
    apiUrl: `http://localhost:${ports.DEV_API_PORT}`,
    inboxUrl: `http://localhost:${ports.DEV_INBOX_PORT}`,
    /** Returns the variables whose ports accept a connection. */
    async listOpenPorts() {
      const openStates = await Promise.all(Object.values(ports).map(isPortOpen));
      return PORT_VARIABLES.filter((_, index) => openStates[index]);
    },
    async stop() {
      child.kill('SIGINT');
      await cleanedUp;
    },
  };
}
