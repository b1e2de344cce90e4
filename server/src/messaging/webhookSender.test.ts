import { afterEach, beforeEach, expect, test } from 'vitest';
import { createLoopbackWebhookSender, startWebhookReceiver } from '../../test/webhookReceiver';
import { createWebhookSender } from './webhookSender';

const REQUEST = { url: 'https://shop.example/hook', headers: {}, body: '{}' };

let receiver;
beforeEach(async () => {
  receiver = await startWebhookReceiver();
});
afterEach(() => receiver.stop());

test.each(['127.0.0.1', 'localhost'])('the production sender opens no connection to %s', async (host) => {
  const result = await createWebhookSender().send({ ...REQUEST, url: `https://${host}:${receiver.port}/hook` });

  expect(result).toEqual({ statusCode: null, error: 'The host has a private address' });
  expect(receiver.getConnectionCount()).toBe(0);
});

test('does not follow a redirect', async () => {
  receiver.setResponder('/hook', (response) => response.writeHead(307, { Location: '/moved' }).end());

  const result = await createLoopbackWebhookSender(receiver.port).send(REQUEST);

  expect(result).toEqual({ statusCode: 307, error: 'HTTP 307' });
  expect(receiver.getRequestsTo('/moved')).toEqual([]);
});

test('times out when the response headers never end', async () => {
  receiver.setResponder('/hook', (response) => response.socket?.write('HTTP/1.1 200 OK\r\n'));

  const result = await createLoopbackWebhookSender(receiver.port, { timeoutMs: 200 }).send(REQUEST);

  expect(result).toEqual({ statusCode: null, error: 'No response within 0.2 s' });
});

test('succeeds without waiting for the response body', async () => {
  receiver.setResponder('/hook', (response) => response.write('never ended'));

  const result = await createLoopbackWebhookSender(receiver.port).send(REQUEST);

  expect(result).toEqual({ statusCode: 200, error: null });
});

test('names the cause of a failed connection', async () => {
  receiver.setResponder('/hook', (response) => response.destroy());

  const result = await createLoopbackWebhookSender(receiver.port).send(REQUEST);

  expect(result).toEqual({ statusCode: null, error: 'Connection failed (ECONNRESET)' });
});

test('ignores a malformed body after a successful status', async () => {
  receiver.setResponder('/hook', (response) =>
    response.socket.end('HTTP/1.1 200 OK\r\nTransfer-Encoding: chunked\r\n\r\nnot a chunk size\r\n'),
  );

  const result = await createLoopbackWebhookSender(receiver.port).send(REQUEST);

  expect(result).toEqual({ statusCode: 200, error: null });
});
