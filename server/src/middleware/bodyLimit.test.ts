import { once } from 'node:events';
import http from 'node:http';
import { Readable } from 'node:stream';
import { expect, test } from 'vitest';
import { generatePhone, setUpTestServer } from '../../test/suite';

const server = await setUpTestServer();
const JSON_HEADERS = { 'Content-Type': 'application/json' };

function buildCodeRequest(byteCount) {
  return Buffer.from(JSON.stringify({ contact: generatePhone() }).padEnd(byteCount));
}

async function signInWithEveryRole() {
  const contact = generatePhone();
  const [point, merchant] = await Promise.all([server.createPoint(), server.createMerchant()]);
  const roles = ['operator', 'merchant', 'admin'];
  await server.assignRoles({ contact, roles, pointId: point.id, merchantId: merchant.id });
  return server.signIn(contact);
}

function startUpload(byteCount, agent) {
  const headers = { ...JSON_HEADERS, 'Content-Length': byteCount };
  return http.request(`${server.url}/auth/code`, { method: 'POST', headers, agent });
}

const { paths } = (await server.client.get('/openapi.json')).body;
const bodyRoutes = Object.entries(paths).flatMap(([path, operations]) =>
  Object.keys(operations)
    .filter((method) => operations[method].requestBody)
    .map((method) => [method, path]),
);
const LARGER_LIMIT_BY_PATH = {
  '/handover': 2_064_000,
  '/webhooks/whatsapp': 3_145_728,
  '/admin/points/import': 10_000_000,
};
const caller = await signInWithEveryRole();

test.each([...bodyRoutes, ['post', '/account-deletion'], ['post', '/account-deletion/confirm']])(
  '%s %s answers 413 to an oversized body, with a declared length or chunked',
  async (method, path) => {
    const body = Buffer.alloc((LARGER_LIMIT_BY_PATH[path] ?? 64_000) + 1, ' ');

    const declaredResponse = await caller.request(method, path, body, JSON_HEADERS);
    const chunkedResponse = await caller.request(method, path, Readable.from(body), JSON_HEADERS);

    expect([declaredResponse.status, chunkedResponse.status]).toEqual([413, 413]);
  },
);

test('accepts a JSON body of exactly 64,000 bytes', async () => {
  expect((await caller.post('/auth/code', buildCodeRequest(64_000), JSON_HEADERS)).status).toBe(204);
});

test('accepts a chunked body within the limit', async () => {
  expect((await caller.post('/auth/code', Readable.from(buildCodeRequest(64_000)), JSON_HEADERS)).status).toBe(204);
});

test('refuses a declared length before the body arrives, and lets the upload finish', async () => {
  const request = startUpload(20_000_000);
  request.flushHeaders();

  const [response] = await once(request, 'response');
  await once(request.end(buildCodeRequest(20_000_000)), 'finish');

  expect(response.statusCode).toBe(413);
});

test('lets a chunked upload far past the limit finish', async () => {
  const request = http.request(`${server.url}/auth/code`, { method: 'POST', headers: JSON_HEADERS });
  request.write(buildCodeRequest(20_000_000));

  const [[response]] = await Promise.all([once(request, 'response'), once(request.end(), 'finish')]);

  expect(response.statusCode).toBe(413);
});

test('delivers the 413 to a client without keep-alive', async () => {
  const request = startUpload(1_000_000, false).end(buildCodeRequest(1_000_000));

  const [[response]] = await Promise.all([once(request, 'response'), once(request, 'finish')]);

  expect(response.statusCode).toBe(413);
});

test('logs an abandoned upload as a 400, not as a server error', async () => {
  const lineCount = server.logLines.length;
  const request = startUpload(1000).on('error', () => {});

  request.write('{', () => request.destroy());

  await expect
    .poll(() => server.logLines.slice(lineCount).map(JSON.parse), { timeout: 30_000 })
    .toMatchObject([{ msg: 'request', status: 400 }]);
});
