import { afterAll, beforeEach } from 'vitest';
import { START_TIME, startTestServer } from './testServer';

export * from './index';

/** Starts one server for the calling test file. The clock returns to START_TIME before each test. */
export async function setUpTestServer(options = {}) {
  const server = await startTestServer(options);
  beforeEach(() => server.clock.set(START_TIME));
  afterAll(() => server.stop());
  return server;
}
