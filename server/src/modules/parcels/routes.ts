import {
  codeAcknowledgementQuerySchema,
  codeRetrievalRequestSchema,
  encryptedCodeSchema,
  idParamsSchema,
  parcelListSchema,
  parcelSchema,
} from '@cornerpost/contracts';
import { createRouter, defineRoute, describeJsonBody, describeJsonResponse } from '../../http/router';
import { acknowledgePickupCode, getParcel, listParcels, retrievePickupCode } from './service';

export const parcelRoutes = createRouter();

parcelRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/parcels',
    access: 'user',
    operationId: 'listParcels',
    summary: "List the user's parcels",
    responses: { 200: describeJsonResponse(parcelListSchema, 'Open parcels, then those closed in the last 90 days.') },
  }),
  async (c) => c.json({ items: await listParcels(c.var.deps, c.var.session.userId) }, 200),
);

parcelRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/parcels/{id}',
    access: 'user',
    operationId: 'getParcel',
    summary: 'Get a parcel',
    request: { params: idParamsSchema },
    responses: { 200: describeJsonResponse(parcelSchema, 'The parcel.') },
  }),
  async (c) => c.json(await getParcel(c.var.deps, c.var.session.userId, c.req.valid('param').id), 200),
);

parcelRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/parcels/{id}/code',
    access: 'user',
    operationId: 'retrievePickupCode',
    summary: 'Retrieve the pickup code of a ready parcel',
    request: { params: idParamsSchema, body: describeJsonBody(codeRetrievalRequestSchema) },
    responses: { 200: describeJsonResponse(encryptedCodeSchema, 'A NaCl box of the six ASCII digits.') },
  }),
  async (c) => {
    const { publicKey } = c.req.valid('json');
    return c.json(await retrievePickupCode(c.var.deps, c.var.session, c.req.valid('param').id, publicKey), 200);
  },
);

parcelRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/parcels/{id}/code/ack',
    access: 'user',
    operationId: 'acknowledgePickupCode',
    summary: 'Confirm that the pickup code is cached',
    request: { params: idParamsSchema, query: codeAcknowledgementQuerySchema },
    responses: { 204: { description: 'This session cannot retrieve the code again.' } },
  }),
  async (c) => {
    const { codeVersion } = c.req.valid('query');
    await acknowledgePickupCode(c.var.deps, c.var.session, c.req.valid('param').id, codeVersion);
    return c.body(null, 204);
  },
);
