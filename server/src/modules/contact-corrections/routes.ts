import { idParamsSchema } from '@cornerpost/contracts';
import { contactCorrectionSchema } from '@cornerpost/contracts/admin';
import { createRouter, defineRoute, describeJsonBody } from '../../http/router';
import { correctContact } from './service';

export const contactCorrectionRoutes = createRouter();

contactCorrectionRoutes.openapi(
  defineRoute({
    method: 'put',
    path: '/admin/shipments/{id}/contact',
    access: 'admin',
    operationId: 'correctContact',
    summary: 'Replace the contacts of an undelivered shipment',
    request: { params: idParamsSchema, body: describeJsonBody(contactCorrectionSchema) },
    responses: {
      204: { description: 'The shipment is relinked. A ready one has a new code, pickup link and notice.' },
    },
  }),
  async (c) => {
    await correctContact(c.var.deps, c.var.session.userId, c.req.valid('param').id, c.req.valid('json'));
    return c.body(null, 204);
  },
);
