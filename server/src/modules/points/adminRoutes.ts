import { idParamsSchema } from '@cornerpost/contracts';
import {
  adminPointSchema,
  directoryQuerySchema,
  newPointSchema,
  pointPageSchema,
  pointUpdateSchema,
} from '@cornerpost/contracts/admin';
import {
  createRouter,
  defineRoute,
  describeJsonBody,
  describeJsonResponse,
  idempotencyHeadersSchema,
} from '../../http/router';
import { createPoint, editPoint, getPoint, searchPoints } from './service';

export const pointAdminRoutes = createRouter();

pointAdminRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/admin/points',
    access: 'admin',
    operationId: 'createPoint',
    summary: 'Create a point',
    request: { headers: idempotencyHeadersSchema, body: describeJsonBody(newPointSchema) },
    responses: { 201: describeJsonResponse(adminPointSchema, 'The point.') },
  }),
  async (c) => {
    const idempotencyKey = c.req.valid('header')['idempotency-key'];
    return c.json(await createPoint(c.var.deps, c.var.session.userId, c.req.valid('json'), idempotencyKey), 201);
  },
);

pointAdminRoutes.openapi(
  defineRoute({
    method: 'patch',
    path: '/admin/points/{id}',
    access: 'admin',
    operationId: 'editPoint',
    summary: 'Edit, deactivate or activate a point',
    request: { params: idParamsSchema, body: describeJsonBody(pointUpdateSchema) },
    responses: { 200: describeJsonResponse(adminPointSchema, 'The updated point.') },
  }),
  async (c) =>
    c.json(await editPoint(c.var.deps, c.var.session.userId, c.req.valid('param').id, c.req.valid('json')), 200),
);

pointAdminRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/admin/points',
    access: 'admin',
    operationId: 'searchPoints',
    summary: 'Search all points by name, address or city',
    request: { query: directoryQuerySchema },
    responses: { 200: describeJsonResponse(pointPageSchema, 'A page of points, by name.') },
  }),
  async (c) => c.json(await searchPoints(c.var.deps, c.req.valid('query')), 200),
);

pointAdminRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/admin/points/{id}',
    access: 'admin',
    operationId: 'getPoint',
    summary: 'Get a point',
    request: { params: idParamsSchema },
    responses: { 200: describeJsonResponse(adminPointSchema, 'The point.') },
  }),
  async (c) => c.json(await getPoint(c.var.deps.db, c.req.valid('param').id), 200),
);
