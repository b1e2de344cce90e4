import { merchantSchema, newMerchantSchema } from '@cornerpost/contracts/admin';
import { createRouter, defineRoute, describeJsonBody, describeJsonResponse } from '../../http/router';
import { createMerchant } from './service';

export const merchantRoutes = createRouter();

merchantRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/admin/merchants',
    access: 'admin',
    operationId: 'createMerchant',
    summary: 'Create a merchant',
    request: { body: describeJsonBody(newMerchantSchema) },
    responses: { 201: describeJsonResponse(merchantSchema, 'The merchant.') },
  }),
  async (c) => c.json(await createMerchant(c.var.deps, c.var.session.userId, c.req.valid('json').name), 201),
);
