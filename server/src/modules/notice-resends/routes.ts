import { inventoryParamsSchema } from '@cornerpost/contracts';
import { createRouter, defineRoute } from '../../http/router';
import { resendReadyNotice } from './service';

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
