import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, onTestFinished, test, vi } from 'vitest';
import { loadDevSettings } from './settings';

test('names a busy port and the variable that changes it', async () => {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close());
  const { port } = server.address();
  vi.stubEnv('DEV_API_PORT', String(port));

  await expect(loadDevSettings({ startsExpo: false })).rejects.toThrow(
    `Port ${port} is not available. Stop what uses it, or set DEV_API_PORT to another port.`,
  );
});

test('refuses a port that is not a number', async () => {
  vi.stubEnv('DEV_API_PORT', 'http');

  await expect(loadDevSettings({ startsExpo: false })).rejects.toThrow('DEV_API_PORT must be a port');
});
