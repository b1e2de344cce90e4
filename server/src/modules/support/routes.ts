import { idParamsSchema } from '@cornerpost/contracts';
import {
  shipmentRecordSchema,
  shipmentSearchQuerySchema,
  shipmentSummaryPageSchema,
} from '@cornerpost/contracts/admin';
import { createRouter, defineRoute, describeJsonResponse } from '../../http/router';
import { getShipmentRecord, searchShipments } from './service';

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
