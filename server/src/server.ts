import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import type { Config, ListenAddress } from './config';

interface FetchApp {
  fetch: Parameters<typeof getRequestListener>[0];
}

export interface RunningServer {
  port: number;
  /** Stops accepting connections and waits for the running requests. */
  stop(): Promise<void>;
}

// Longer than the 60-second idle timeout of common proxies, so that the proxy closes first.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export async function startServer(
  { host, port, transport }: ListenAddress & Pick<Config, 'transport'>,
  app: FetchApp,
): Promise<RunningServer> {
  const server =
    transport.mode === 'tls' ? https.createServer({ cert: transport.cert, key: transport.key }) : http.createServer();
  // The adapter's cleanup resets a connection that is still uploading, and its client then never sees the refusal.
  const handleRequest = getRequestListener(app.fetch, { autoCleanupIncoming: false });
  const openResponses = new Set<http.ServerResponse>();
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  server.on('request', (request: http.IncomingMessage, response: http.ServerResponse) => {
    openResponses.add(response);
    response.on('close', () => openResponses.delete(response));
    response.shouldKeepAlive &&= server.listening;
    void handleRequest(request, response);
  });
  await once(server.listen(port, host), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      server.close();
      for (const response of openResponses) {
        response.shouldKeepAlive = false;
      }
      // The iteration also visits the responses that open meanwhile.
      for (const response of openResponses) {
        await once(response, 'close');
      }
      // close() alone would wait for connections that never send a request, such as a browser's spare ones.
      server.closeAllConnections();
    },
  };
}
