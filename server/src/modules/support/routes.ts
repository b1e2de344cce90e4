import { idParamsSchema } from '@cornerpost/contracts';
import {
  contactCorrectionSchema,
  shipmentRecordSchema,
  shipmentSearchQuerySchema,
  shipmentSummaryPageSchema,
} from '@cornerpost/contracts/admin';
import { createRouter, defineRoute, describeJsonBody, describeJsonResponse } from '../../http/router';
import { correctContact, getShipmentRecord, retryNotice, searchShipments } from './service';

export const supportRoutes = createRouter();

supportRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/admin/shipments',
    access: 'admin',
    operationId: 'searchShipments',
    summary: 'Search the shipments of all merchants',
    request: { query: shipmentSearchQuerySchema },
    responses: {
      200: describeJsonResponse(
        shipmentSummaryPageSchema,
        'A page of shipments, newest first; with return_due, oldest first.',
      ),
    },
  }),
  async (c) => c.json(await searchShipments(c.var.deps, c.req.valid('query')), 200),
);

supportRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/admin/shipments/{id}',
    access: 'admin',
    operationId: 'getShipmentRecord',
    summary: 'Get a shipment with its timeline, notices and hand-over',
    request: { params: idParamsSchema },
    responses: { 200: describeJsonResponse(shipmentRecordSchema, 'The shipment.') },
  }),
  async (c) => c.json(await getShipmentRecord(c.var.deps, c.req.valid('param').id), 200),
);

supportRoutes.openapi(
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

supportRoutes.openapi(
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
    await retryNotice(c.var.deps, c.var.session.userId, c.req.valid('param').id);
    return c.body(null, 204);
  },
);
