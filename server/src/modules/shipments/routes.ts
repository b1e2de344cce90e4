import {
  idParamsSchema,
  newShipmentSchema,
  shipmentListQuerySchema,
  shipmentPageSchema,
  shipmentSchema,
} from '@cornerpost/contracts';
import {
  createRouter,
  defineRoute,
  describeJsonBody,
  describeJsonResponse,
  idempotencyHeadersSchema,
} from '../../http/router';
import { changeShipmentStatus, createShipment, getShipment, listShipments } from './service';

export const shipmentRoutes = createRouter();

shipmentRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/shipments',
    access: 'merchantOrApiKey',
    operationId: 'createShipment',
    summary: 'Create a shipment',
    description: 'At least one of recipientPhone and recipientEmail is required.',
    request: { headers: idempotencyHeadersSchema, body: describeJsonBody(newShipmentSchema) },
    responses: { 201: describeJsonResponse(shipmentSchema, 'The shipment.') },
  }),
  async (c) => {
    const idempotencyKey = c.req.valid('header')['idempotency-key'];
    return c.json(await createShipment(c.var.deps, c.var.merchant, c.req.valid('json'), idempotencyKey), 201);
  },
);

shipmentRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/shipments',
    access: 'merchantOrApiKey',
    operationId: 'listShipments',
    summary: 'List and search shipments',
    request: { query: shipmentListQuerySchema },
    responses: { 200: describeJsonResponse(shipmentPageSchema, 'One page of shipments, newest first.') },
  }),
  async (c) => c.json(await listShipments(c.var.deps, c.var.merchant.merchantId, c.req.valid('query')), 200),
);

shipmentRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/shipments/{id}',
    access: 'merchantOrApiKey',
    operationId: 'getShipment',
    summary: 'Get a shipment',
    request: { params: idParamsSchema },
    responses: { 200: describeJsonResponse(shipmentSchema, 'The shipment.') },
  }),
  async (c) => c.json(await getShipment(c.var.deps, c.var.merchant.merchantId, c.req.valid('param').id), 200),
);

shipmentRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/shipments/{id}/dispatch',
    access: 'merchantOrApiKey',
    operationId: 'dispatchShipment',
    summary: 'Mark a shipment as dispatched',
    request: { params: idParamsSchema },
    responses: { 200: describeJsonResponse(shipmentSchema, 'The shipment, in transit.') },
  }),
  async (c) =>
    c.json(await changeShipmentStatus(c.var.deps, c.var.merchant, c.req.valid('param').id, 'in_transit'), 200),
);

shipmentRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/shipments/{id}/cancel',
    access: 'merchantOrApiKey',
    operationId: 'cancelShipment',
    summary: 'Cancel a shipment that has not arrived at its point',
    request: { params: idParamsSchema },
    responses: { 200: describeJsonResponse(shipmentSchema, 'The shipment, cancelled.') },
  }),
  async (c) =>
    c.json(await changeShipmentStatus(c.var.deps, c.var.merchant, c.req.valid('param').id, 'cancelled'), 200),
);
