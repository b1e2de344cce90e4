import {
  apiKeyListSchema,
  webhookEndpointListSchema,
  type ApiKey,
  type CreatedApiKey,
  type CreatedWebhookEndpoint,
  type WebhookEndpoint,
} from '@cornerpost/contracts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { z } from 'zod';
import { useWrite, type Write } from './useWrite';
import { createApiKey, fetchApiKeys, revokeApiKey } from '@/apis/apiKeys';
import { createWebhookEndpoint, fetchWebhookEndpoints, removeWebhookEndpoint } from '@/apis/webhookEndpoints';
import { getPersistedOptions } from '@/lib/queryStorage';

// Only the two lists are cached, and they hold no key and no secret. Never add the result of a creation to them.
const API_ACCESS_QUERY_KEY = ['apiAccess'];
const apiAccessSchema = z.tuple([apiKeyListSchema, webhookEndpointListSchema]);

export function useApiAccess(): UseQueryResult<{ apiKeys: ApiKey[]; endpoints: WebhookEndpoint[] }> {
  return useQuery({
    ...getPersistedOptions(API_ACCESS_QUERY_KEY, apiAccessSchema),
    queryFn: ({ signal }) => Promise.all([fetchApiKeys(signal), fetchWebhookEndpoints(signal)]),
    select: ([keyList, endpointList]) => ({ apiKeys: keyList.items, endpoints: endpointList.items }),
  });
}

export function useApiKeyCreation(): Write<void, CreatedApiKey> {
  return useWrite({ send: createApiKey, invalidates: [API_ACCESS_QUERY_KEY] });
}

export function useApiKeyRevocation(onSuccess: () => void): Write<string> {
  return useWrite({ send: revokeApiKey, invalidates: [API_ACCESS_QUERY_KEY], onSuccess });
}

export function useEndpointCreation(callbacks: {
  onSuccess: (endpoint: CreatedWebhookEndpoint) => void;
  onError: (error: Error) => void;
}): Write<string> {
  return useWrite({ send: createWebhookEndpoint, invalidates: [API_ACCESS_QUERY_KEY], ...callbacks });
}

export function useEndpointRemoval(onSuccess: () => void): Write<string> {
  return useWrite({ send: removeWebhookEndpoint, invalidates: [API_ACCESS_QUERY_KEY], onSuccess });
}
