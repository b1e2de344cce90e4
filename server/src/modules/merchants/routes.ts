import { apiKeyListSchema, idParamsSchema, idSchema } from '@cornerpost/contracts';
import {
  directoryQuerySchema,
  merchantPageSchema,
  merchantSchema,
  merchantUpdateSchema,
  newMerchantSchema,
} from '@cornerpost/contracts/admin';
import {
  createRouter,
  defineRoute,
  describeJsonBody,
  describeJsonResponse,
  idempotencyHeadersSchema,
} from '../../http/router';
import {
  createMerchant,
  editMerchant,
  getMerchant,
  listMerchantKeys,
  revokeMerchantKey,
  searchMerchants,
} from './service';

export const merchantRoutes = createRouter();

merchantRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/admin/merchants',
    access: 'admin',
    operationId: 'createMerchant',
    summary: 'Create a merchant',
    request: { headers: idempotencyHeadersSchema, body: describeJsonBody(newMerchantSchema) },
    responses: { 201: describeJsonResponse(merchantSchema, 'The merchant.') },
  }),
  async (c) => {
    const idempotencyKey = c.req.valid('header')['idempotency-key'];
    return c.json(
      await createMerchant(c.var.deps, c.var.session.userId, c.req.valid('json').name, idempotencyKey),
      201,
    );
  },
);

merchantRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/admin/merchants',
    access: 'admin',
    operationId: 'searchMerchants',
    summary: 'Search merchants by name',
    request: { query: directoryQuerySchema },
    responses: { 200: describeJsonResponse(merchantPageSchema, 'A page of merchants, by name.') },
  }),
  async (c) => c.json(await searchMerchants(c.var.deps, c.req.valid('query')), 200),
);

merchantRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/admin/merchants/{id}',
    access: 'admin',
    operationId: 'getMerchant',
    summary: 'Get a merchant',
    request: { params: idParamsSchema },
    responses: { 200: describeJsonResponse(merchantSchema, 'The merchant.') },
  }),
  async (c) => c.json(await getMerchant(c.var.deps.db, c.req.valid('param').id), 200),
);

merchantRoutes.openapi(
  defineRoute({
    method: 'patch',
    path: '/admin/merchants/{id}',
    access: 'admin',
    operationId: 'editMerchant',
    summary: 'Rename, deactivate or activate a merchant',
    request: { params: idParamsSchema, body: describeJsonBody(merchantUpdateSchema) },
    responses: { 200: describeJsonResponse(merchantSchema, 'The updated merchant.') },
  }),
  async (c) =>
    c.json(await editMerchant(c.var.deps, c.var.session.userId, c.req.valid('param').id, c.req.valid('json')), 200),
);

merchantRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/admin/merchants/{id}/api-keys',
    access: 'admin',
    operationId: 'listMerchantKeys',
    summary: "List a merchant's API keys that are not revoked",
    request: { params: idParamsSchema },
    responses: { 200: describeJsonResponse(apiKeyListSchema, 'The keys, newest first.') },
  }),
  async (c) => c.json({ items: await listMerchantKeys(c.var.deps, c.req.valid('param').id) }, 200),
);

merchantRoutes.openapi(
  defineRoute({
    method: 'delete',
    path: '/admin/merchants/{id}/api-keys/{keyId}',
    access: 'admin',
    operationId: 'revokeMerchantKey',
    summary: "Revoke a merchant's API key",
    request: { params: idParamsSchema.extend({ keyId: idSchema }) },
    responses: { 204: { description: 'The key no longer works.' } },
  }),
  async (c) => {
    const { id, keyId } = c.req.valid('param');
    await revokeMerchantKey(c.var.deps, c.var.session.userId, id, keyId);
    return c.body(null, 204);
  },
);
