import type { CreatedWebhookEndpoint, List, WebhookEndpoint } from '@cornerpost/contracts';
import { requestData } from '@/lib/httpClient';

export function fetchWebhookEndpoints(signal: AbortSignal): Promise<List<WebhookEndpoint>> {
  return requestData({ method: 'GET', url: '/webhook-endpoints', signal });
}

export function createWebhookEndpoint(url: string): Promise<CreatedWebhookEndpoint> {
  return requestData({ method: 'POST', url: '/webhook-endpoints', data: { url } });
}

export function removeWebhookEndpoint(endpointId: string): Promise<void> {
  return requestData({ method: 'DELETE', url: `/webhook-endpoints/${endpointId}` });
}
