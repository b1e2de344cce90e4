import type { ApiKey, CreatedApiKey, List } from '@cornerpost/contracts';
import { requestData } from '@/lib/httpClient';

export function fetchApiKeys(signal: AbortSignal): Promise<List<ApiKey>> {
  return requestData({ method: 'GET', url: '/api-keys', signal });
}

export function createApiKey(): Promise<CreatedApiKey> {
  return requestData({ method: 'POST', url: '/api-keys' });
}

export function revokeApiKey(keyId: string): Promise<void> {
  return requestData({ method: 'DELETE', url: `/api-keys/${keyId}` });
}
