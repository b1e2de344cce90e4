import { once } from 'node:events';
import type { Agent, IncomingMessage } from 'node:http';
import https from 'node:https';
import type { WebhookDelivery } from '@cornerpost/contracts';
import { RequestFilteringHttpsAgent } from 'request-filtering-agent';

const DELIVERY_TIMEOUT_MS = 10_000;

interface WebhookRequest {
  url: string;
  headers: Record<string, string>;
  body: string;
}

export interface WebhookSender {
  /** Never rejects: the result describes a failure. */
  send(request: WebhookRequest): Promise<Omit<WebhookDelivery, 'at'>>;
}

interface WebhookSenderOptions {
  /** The default checks the resolved address of each connection, so a DNS record cannot lead to a private one. */
  agent?: Agent;
  /** Covers the lookup, the connection and the response's headers together. */
  timeoutMs?: number;
}

// Merchants read this text, so it omits the error's message, which can name an internal address.
function describeConnectionError({ code }: NodeJS.ErrnoException): string {
  // Only the filtering agent's errors have no code.
  return code ? `Connection failed (${code})` : 'The host has a private address';
}

/** node:https follows no redirect, so a 3xx response is a failure like any other. */
export function createWebhookSender({
  agent = new RequestFilteringHttpsAgent(),
  timeoutMs = DELIVERY_TIMEOUT_MS,
}: WebhookSenderOptions = {}): WebhookSender {
  return {
    async send({ url, headers, body }) {
      const signal = AbortSignal.timeout(timeoutMs);
      try {
        const request = https.request(url, { method: 'POST', headers, agent, signal }).end(body);
        // Without a listener, an error after the response has arrived would end the process.
        request.on('error', () => {});
        const [response] = (await once(request, 'response', { signal })) as [IncomingMessage];
        // Only the status counts, and a body can be endless.
        response.destroy();
        const statusCode = response.statusCode ?? 0;
        return { statusCode, error: statusCode >= 200 && statusCode < 300 ? null : `HTTP ${statusCode}` };
      } catch (error) {
        return {
          statusCode: null,
          error: signal.aborted ? `No response within ${timeoutMs / 1000} s` : describeConnectionError(error as Error),
        };
      }
    },
  };
}
