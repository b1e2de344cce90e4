import {
  idVerificationSchema,
  inventoryParamsSchema,
  inventorySchema,
  lockerReassignmentSchema,
} from '@cornerpost/contracts';
import { createRouter, defineRoute, describeJsonBody, describeJsonResponse } from '../../http/router';
import { getInventory, reassignLocker, releaseForReturn, verifyCollectorId } from './service';

export const inventoryRoutes = createRouter();

inventoryRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/inventory',
    access: 'operator',
    operationId: 'getInventory',
    summary: "List the parcels and free lockers at the operator's point",
    responses: { 200: describeJsonResponse(inventorySchema, 'The inventory.') },
  }),
  async (c) => c.json(await getInventory(c.var.deps, c.var.operator.pointId), 200),
);

inventoryRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/inventory/{shipmentId}/verify-id',
    access: 'operator',
    operationId: 'verifyCollectorId',
    summary: "Record the collector's ID and unlock code entry",
    request: { params: inventoryParamsSchema, body: describeJsonBody(idVerificationSchema) },
    responses: { 204: { description: 'The wrong-code counters of the parcel and the operator are cleared.' } },
  }),
  async (c) => {
    await verifyCollectorId(c.var.deps, c.var.operator, c.req.valid('param').shipmentId, c.req.valid('json').idNumber);
    return c.body(null, 204);
  },
);

inventoryRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/inventory/{shipmentId}/reassign-locker',
    access: 'operator',
    operationId: 'reassignLocker',
    summary: 'Move a parcel to another locker',
    request: { params: inventoryParamsSchema, body: describeJsonBody(lockerReassignmentSchema) },
    responses: { 204: { description: 'The parcel was moved. Its pickup code is unchanged.' } },
  }),
  async (c) => {
    await reassignLocker(c.var.deps, c.var.operator, c.req.valid('param').shipmentId, c.req.valid('json').lockerId);
    return c.body(null, 204);
  },
);

inventoryRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/inventory/{shipmentId}/return',
    access: 'operator',
    operationId: 'releaseForReturn',
    summary: 'Release an uncollected parcel for return to its merchant',
    request: { params: inventoryParamsSchema },
    responses: { 204: { description: 'The parcel is returned and its locker is free.' } },
  }),
  async (c) => {
    await releaseForReturn(c.var.deps, c.var.operator, c.req.valid('param').shipmentId);
    return c.body(null, 204);
  },
);
