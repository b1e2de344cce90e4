import { receiptLookupSchema, receiptMatchSchema, receiptRequestSchema, receiptSchema } from '@cornerpost/contracts';
import {
  createRouter,
  defineRoute,
  describeJsonBody,
  describeJsonResponse,
  idempotencyHeadersSchema,
} from '../../http/router';
import { lookUpLabel, receiveParcel } from './service';

export const receiptRoutes = createRouter();

receiptRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/receive/lookup',
    access: 'operator',
    operationId: 'lookUpLabel',
    summary: 'Match a scanned label',
    request: { body: describeJsonBody(receiptLookupSchema) },
    responses: { 200: describeJsonResponse(receiptMatchSchema, 'The shipment and the lockers that can hold it.') },
  }),
  async (c) => c.json(await lookUpLabel(c.var.deps, c.var.operator, c.req.valid('json').trackingNo), 200),
);

receiptRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/receive',
    access: 'operator',
    operationId: 'receiveParcel',
    summary: 'Store a parcel in a locker and notify its recipient',
    request: { headers: idempotencyHeadersSchema, body: describeJsonBody(receiptRequestSchema) },
    responses: { 200: describeJsonResponse(receiptSchema, 'The parcel is ready.') },
  }),
  async (c) => {
    const idempotencyKey = c.req.valid('header')['idempotency-key'];
    return c.json(await receiveParcel(c.var.deps, c.var.operator, c.req.valid('json'), idempotencyKey), 200);
  },
);
