import { userSchema } from '@cornerpost/contracts';
import { roleAssignmentSchema } from '@cornerpost/contracts/admin';
import { createRouter, defineRoute, describeJsonBody, describeJsonResponse } from '../../http/router';
import { assignRoles } from './service';

export const roleRoutes = createRouter();

roleRoutes.openapi(
  defineRoute({
    method: 'put',
    path: '/admin/user-roles',
    access: 'admin',
    operationId: 'assignRoles',
    summary: "Set a contact's roles, creating the user if needed",
    request: { body: describeJsonBody(roleAssignmentSchema) },
    responses: { 200: describeJsonResponse(userSchema, 'The user.') },
  }),
  async (c) => c.json(await assignRoles(c.var.deps, c.var.session.userId, c.req.valid('json')), 200),
);
