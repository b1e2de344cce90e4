import { idParamsSchema } from '@cornerpost/contracts';
import { userPageSchema, userQuerySchema } from '@cornerpost/contracts/admin';
import { createRouter, defineRoute, describeJsonResponse } from '../../http/router';
import { searchUsers, signOutUser } from './service';

export const userDirectoryRoutes = createRouter();

userDirectoryRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/admin/users',
    access: 'admin',
    operationId: 'searchUsers',
    summary: 'Search users by contact or name; without a search, list the staff',
    request: { query: userQuerySchema },
    responses: { 200: describeJsonResponse(userPageSchema, 'A page of users, by contact.') },
  }),
  async (c) => c.json(await searchUsers(c.var.deps, c.req.valid('query')), 200),
);

userDirectoryRoutes.openapi(
  defineRoute({
    method: 'delete',
    path: '/admin/users/{id}/sessions',
    access: 'admin',
    operationId: 'signOutUser',
    summary: "End all of a user's sessions",
    request: { params: idParamsSchema },
    responses: { 204: { description: 'The user must sign in again.' } },
  }),
  async (c) => {
    await signOutUser(c.var.deps, c.var.session.userId, c.req.valid('param').id);
    return c.body(null, 204);
  },
);
