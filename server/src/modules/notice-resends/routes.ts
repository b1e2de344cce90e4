import { idParamsSchema, inventoryParamsSchema } from '@cornerpost/contracts';
import { createRouter, defineRoute } from '../../http/router';
import { resendFailedNotice, resendReadyNotice } from './service';

export const noticeResendRoutes = createRouter();

noticeResendRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/inventory/{shipmentId}/resend-notice',
    access: 'operator',
    operationId: 'resendReadyNotice',
    summary: 'Send the recipient the ready notice again',
    request: { params: inventoryParamsSchema },
    responses: { 204: { description: 'The notice is queued. Repeats within a minute queue no further one.' } },
  }),
  async (c) => {
    await resendReadyNotice(c.var.deps, c.var.operator, c.req.valid('param').shipmentId);
    return c.body(null, 204);
  },
);

noticeResendRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/admin/notices/{id}/resend',
    access: 'admin',
    operationId: 'resendFailedNotice',
    summary: 'Send a failed notice again',
    request: { params: idParamsSchema },
    responses: { 204: { description: 'The notice is queued again.' } },
  }),
  async (c) => {
    await resendFailedNotice(c.var.deps, c.var.session.userId, c.req.valid('param').id);
    return c.body(null, 204);
  },
);
