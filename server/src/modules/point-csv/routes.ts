import { MAX_CSV_BYTES, pointImportQuerySchema, pointImportResultSchema } from '@cornerpost/contracts/admin';
import { createRouter, defineRoute, describeJsonResponse } from '../../http/router';
import { exportPoints, importPoints } from './service';

const CSV_CONTENT = { 'text/csv': { schema: { type: 'string' } } } as const;

export const pointCsvRoutes = createRouter();

pointCsvRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/admin/points/import',
    access: 'admin',
    operationId: 'importPoints',
    summary: 'Create points from a UTF-8 CSV file',
    maxBodyBytes: MAX_CSV_BYTES,
    request: { query: pointImportQuerySchema, body: { required: true, content: CSV_CONTENT } },
    responses: { 200: describeJsonResponse(pointImportResultSchema, 'Valid rows are created even when others fail.') },
  }),
  async (c) => {
    const file = await c.req.arrayBuffer();
    return c.json(await importPoints(c.var.deps, c.var.session.userId, file, c.req.valid('query')), 200);
  },
);

pointCsvRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/admin/points.csv',
    access: 'admin',
    operationId: 'exportPoints',
    summary: 'Export all points',
    responses: { 200: { description: 'A file that the import accepts.', content: CSV_CONTENT } },
  }),
  async (c) =>
    c.body(await exportPoints(c.var.deps), 200, {
      'Content-Type': 'text/csv; charset=utf-8',
      'Content-Disposition': 'attachment',
    }),
);
