import {
  createdWebhookEndpointSchema,
  idParamsSchema,
  MAX_WEBHOOK_ENDPOINTS,
  newWebhookEndpointSchema,
  webhookEndpointListSchema,
} from '@cornerpost/contracts';
import { createRouter, defineRoute, describeJsonBody, describeJsonResponse } from '../../http/router';
import { createWebhookEndpoint, listWebhookEndpoints, removeWebhookEndpoint } from './service';

export const webhookRoutes = createRouter();

webhookRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/webhook-endpoints',
    access: 'merchantUser',
    operationId: 'createWebhookEndpoint',
    summary: 'Add a webhook endpoint',
    description: `The URL must be https and public. A merchant can have ${MAX_WEBHOOK_ENDPOINTS} endpoints.`,
    request: { body: describeJsonBody(newWebhookEndpointSchema) },
    responses: { 201: describeJsonResponse(createdWebhookEndpointSchema, 'The endpoint and its signing secret.') },
  }),
  async (c) => c.json(await createWebhookEndpoint(c.var.deps, c.var.merchant.merchantId, c.req.valid('json').url), 201),
);

webhookRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/webhook-endpoints',
    access: 'merchantUser',
    operationId: 'listWebhookEndpoints',
    summary: 'List the webhook endpoints and their last deliveries',
    responses: { 200: describeJsonResponse(webhookEndpointListSchema, 'The endpoints, newest first.') },
  }),
  async (c) => c.json({ items: await listWebhookEndpoints(c.var.deps.db, c.var.merchant.merchantId) }, 200),
);

webhookRoutes.openapi(
  defineRoute({
    method: 'delete',
    path: '/webhook-endpoints/{id}',
    access: 'merchantUser',
    operationId: 'removeWebhookEndpoint',
    summary: 'Remove a webhook endpoint',
    request: { params: idParamsSchema },
    responses: { 204: { description: 'The endpoint is removed, and its pending deliveries are dropped.' } },
  }),
  async (c) => {
    await removeWebhookEndpoint(c.var.deps.db, c.var.merchant.merchantId, c.req.valid('param').id);
    return c.body(null, 204);
  },
);
