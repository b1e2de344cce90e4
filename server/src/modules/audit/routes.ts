import { auditPageSchema, auditQuerySchema } from '@cornerpost/contracts/admin';
import { createRouter, defineRoute, describeJsonResponse } from '../../http/router';
import { listAuditEntries } from './service';

export const auditRoutes = createRouter();

auditRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/admin/audit-entries',
    access: 'admin',
    operationId: 'listAuditEntries',
    summary: 'Read the audit log',
    request: { query: auditQuerySchema },
    responses: { 200: describeJsonResponse(auditPageSchema, 'A page of entries, newest first.') },
  }),
  async (c) => c.json(await listAuditEntries(c.var.deps.db, c.req.valid('query')), 200),
);
