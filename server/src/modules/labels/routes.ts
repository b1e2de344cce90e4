import { labelBatchSchema, labelParamsSchema } from '@cornerpost/contracts';
import type { RouteConfig } from '@hono/zod-openapi';
import type { AppContext } from '../../http/context';
import { createRouter, defineRoute, describeJsonBody } from '../../http/router';
import { createLabelPdf } from './service';

const pdfResponses: RouteConfig['responses'] = {
  200: {
    description: 'A PDF with one 4 × 6 inch page per label.',
    content: { 'application/pdf': { schema: { type: 'string', format: 'binary' } } },
  },
};

async function sendLabels(c: AppContext, trackingNos: string[], fileName: string): Promise<Response> {
  return c.body(await createLabelPdf(c.var.deps.db, c.var.merchant.merchantId, trackingNos), 200, {
    'Content-Type': 'application/pdf',
    'Content-Disposition': `attachment; filename="${fileName}"`,
  });
}

export const labelRoutes = createRouter();

labelRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/labels/{trackingNo}',
    access: 'merchantOrApiKey',
    operationId: 'getLabel',
    summary: "Get a shipment's label",
    request: { params: labelParamsSchema },
    responses: pdfResponses,
  }),
  (c) => {
    const { trackingNo } = c.req.valid('param');
    return sendLabels(c, [trackingNo], `${trackingNo}.pdf`);
  },
);

labelRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/labels',
    access: 'merchantOrApiKey',
    operationId: 'getLabels',
    summary: 'Get several labels as one PDF',
    description: 'The pages follow the order of trackingNos. One unknown number fails the whole request.',
    request: { body: describeJsonBody(labelBatchSchema) },
    responses: pdfResponses,
  }),
  (c) => sendLabels(c, c.req.valid('json').trackingNos, 'labels.pdf'),
);
