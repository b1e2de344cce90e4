import { profileUpdateSchema, userSchema } from '@cornerpost/contracts';
import { createRouter, defineRoute, describeJsonBody, describeJsonResponse } from '../../http/router';
import { getUser, updateProfile } from './service';

export const userRoutes = createRouter();

userRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/me',
    access: 'user',
    operationId: 'getProfile',
    summary: 'Get the signed-in user',
    responses: { 200: describeJsonResponse(userSchema, 'The user.') },
  }),
  async (c) => c.json(await getUser(c.var.deps.db, c.var.session.userId), 200),
);

userRoutes.openapi(
  defineRoute({
    method: 'patch',
    path: '/me',
    access: 'user',
    operationId: 'updateProfile',
    summary: 'Change the name, notice channel or active role',
    request: { body: describeJsonBody(profileUpdateSchema) },
    responses: { 200: describeJsonResponse(userSchema, 'The updated user.') },
  }),
  async (c) => c.json(await updateProfile(c.var.deps, c.var.session.userId, c.req.valid('json')), 200),
);
