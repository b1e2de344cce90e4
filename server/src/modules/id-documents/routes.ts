import { idParamsSchema } from '@cornerpost/contracts';
import { idNumberViewSchema } from '@cornerpost/contracts/admin';
import { createRouter, defineRoute, describeJsonResponse } from '../../http/router';
import { hasAdminAccess } from '../../middleware/access';
import { viewIdNumber, viewIdPhoto } from './service';

export const idDocumentRoutes = createRouter();

idDocumentRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/handovers/{id}/photo',
    access: 'operatorOrAdmin',
    operationId: 'viewIdPhoto',
    summary: 'View the ID photo of a hand-over',
    request: { params: idParamsSchema },
    responses: {
      200: {
        description: 'The photo. Each view is audited.',
        content: { 'image/jpeg': { schema: { type: 'string', format: 'binary' } } },
      },
    },
  }),
  async (c) => {
    const { userId, pointId } = c.var.session;
    const photo = await viewIdPhoto(
      c.var.deps,
      { userId, pointId, isAdmin: hasAdminAccess(c) },
      c.req.valid('param').id,
    );
    return c.body(new Uint8Array(photo), 200, { 'Content-Type': 'image/jpeg' });
  },
);

idDocumentRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/admin/id-documents/{id}/number',
    access: 'admin',
    operationId: 'viewIdNumber',
    summary: 'View the document number of a hand-over or an ID verification',
    request: { params: idParamsSchema },
    responses: { 200: describeJsonResponse(idNumberViewSchema, 'The number. Each view is audited.') },
  }),
  async (c) => c.json({ idNumber: await viewIdNumber(c.var.deps, c.var.session.userId, c.req.valid('param').id) }, 200),
);
