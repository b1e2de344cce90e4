import { apiKeyListSchema, createdApiKeySchema, idParamsSchema } from '@cornerpost/contracts';
import { createRouter, defineRoute, describeJsonResponse } from '../../http/router';
import { createApiKey, listApiKeys, revokeApiKey } from './service';

export const apiKeyRoutes = createRouter();

apiKeyRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/api-keys',
    access: 'merchantUser',
    operationId: 'createApiKey',
    summary: 'Create an API key',
    responses: { 201: describeJsonResponse(createdApiKeySchema, 'The key. It cannot be shown again.') },
  }),
  async (c) => c.json(await createApiKey(c.var.deps, c.var.merchant.merchantId), 201),
);

apiKeyRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/api-keys',
    access: 'merchantUser',
    operationId: 'listApiKeys',
    summary: 'List the API keys that are not revoked',
    responses: { 200: describeJsonResponse(apiKeyListSchema, 'The keys, newest first.') },
  }),
  async (c) => c.json({ items: await listApiKeys(c.var.deps.db, c.var.merchant.merchantId) }, 200),
);

apiKeyRoutes.openapi(
  defineRoute({
    method: 'delete',
    path: '/api-keys/{id}',
    access: 'merchantUser',
    operationId: 'revokeApiKey',
    summary: 'Revoke an API key',
    request: { params: idParamsSchema },
    responses: { 204: { description: 'The key no longer works.' } },
  }),
  async (c) => {
    const { db, clock } = c.var.deps;
    await revokeApiKey(db, c.var.merchant.merchantId, c.req.valid('param').id, clock.now());
    return c.body(null, 204);
  },
);
