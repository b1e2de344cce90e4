import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import type { Config } from './config';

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
const IDLE_CONNECTION_POLL_MS = 50;

export async function startServer({ host, port, transport }: Config, app: FetchApp): Promise<RunningServer> {
  const server =
    transport.mode === 'tls' ? https.createServer({ cert: transport.cert, key: transport.key }) : http.createServer();
  const handleRequest = getRequestListener(app.fetch);
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  server.on('request', (request: http.IncomingMessage, response: http.ServerResponse) => {
    if (!server.listening) {
      response.setHeader('Connection', 'close');
    }
    void handleRequest(request, response);
  });
  await once(server.listen(port, host), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      // close() ends only the connections that are idle at that moment.
      const timer = setInterval(() => server.closeIdleConnections(), IDLE_CONNECTION_POLL_MS);
      await once(server.close(), 'close');
      clearInterval(timer);
    },
  };
}
