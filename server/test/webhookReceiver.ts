import { once } from 'node:events';
import http from 'node:http';
import { text } from 'node:stream/consumers';
import { createWebhookSender } from '../src/messaging/webhookSender';

/** The real sender, with the origin of every URL replaced by a port on loopback. It can reach nothing else. */
export function createLoopbackWebhookSender(port, options = {}) {
  const sender = createWebhookSender({ agent: new http.Agent(), ...options });
  return {
    send: (request) => sender.send({ ...request, url: `http://127.0.0.1:${port}${new URL(request.url).pathname}` }),
  };
}

/** An HTTP server on loopback that records each request. It answers 204 unless the path has a responder. */
export async function startWebhookReceiver() {
  const requests = [];
  const responderByPath = new Map();
  let connectionCount = 0;

  const server = http.createServer(async (request, response) => {
    const body = await text(request);
    requests.push({ path: request.url, headers: request.headers, body, payload: JSON.parse(body) });
    const respond = responderByPath.get(request.url) ?? (() => response.writeHead(204).end());
    respond(response);
  });
  server.on('connection', () => connectionCount++);
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    port: server.address().port,
    getRequestsTo: (path) => requests.filter((request) => request.path === path),
    getConnectionCount: () => connectionCount,
    setResponder: (path, respond) => responderByPath.set(path, respond),
    async stop() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
