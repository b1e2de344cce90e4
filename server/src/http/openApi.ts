import { webhookHeadersSchema, webhookPayloadSchema } from '@cornerpost/contracts';
import type { OpenAPIHono, RouteConfig } from '@hono/zod-openapi';
import packageJson from '../../package.json' with { type: 'json' };
import { ACCESS_MIDDLEWARE } from '../middleware/access';
import type { AppEnv } from './context';
import { describeJsonBody } from './router';

const API_DESCRIPTION = `
Send parcels to pickup points: choose a point, create a shipment and print its label.

Create an API key in the app, under **Settings → API access**, and send it as \`Authorization: Bearer <key>\`.
A key reaches Shipments, Labels and Points. The other sections serve the app and the back office,
and take a session token. Webhooks, at the end, describes the requests that your endpoints receive.

Times are ISO 8601 in UTC. An error is \`{code, message, requestId}\`; branch on \`code\`.`;

/** The sections in display order, each with the first path segments of its routes. */
const SECTIONS = [
  { name: 'Shipments', description: 'Create, find, dispatch and cancel.', segments: ['shipments'] },
  { name: 'Labels', description: '4 × 6 inch PDFs.', segments: ['labels'] },
  { name: 'Points', description: 'Where a shipment can go.', segments: ['points'] },
  {
    name: 'Merchant settings',
    description: 'API keys and webhook endpoints.',
    segments: ['api-keys', 'webhook-endpoints'],
  },
  { name: 'Accounts', description: 'Sign-in and settings.', segments: ['auth', 'me'] },
  { name: 'Recipients', description: 'Parcels and pickup codes.', segments: ['parcels', 'route'] },
  {
    name: 'Operators',
    description: 'The work at a point.',
    segments: ['receive', 'handover', 'handovers', 'inventory', 'history'],
  },
  { name: 'Back office', description: 'For platform admins.', segments: ['admin'] },
  { name: 'System', description: 'For load balancers and WhatsApp.', segments: ['health', 'webhooks'] },
];

const SHIPMENT_WEBHOOK: RouteConfig = {
  method: 'post',
  path: 'shipmentStatusChanged',
  operationId: 'receiveShipmentStatus',
  summary: 'A shipment was created or changed its status',
  description:
    'Sent to each of your endpoints and signed as the Standard Webhooks specification describes. ' +
    'Deliveries can repeat and arrive out of order.',
  security: [],
  request: { headers: webhookHeadersSchema, body: describeJsonBody(webhookPayloadSchema) },
  responses: { '2XX': { description: 'Acknowledges the event. Any other response, or none, is retried for a day.' } },
};

function getSectionNames(path: string): string[] {
  const firstSegment = path.split('/')[1] ?? '';
  return SECTIONS.filter(({ segments }) => segments.includes(firstSegment)).map(({ name }) => name);
}

/** Serves the document generated from the contracts of the routes on `app`. */
export function serveOpenApiDocument(app: OpenAPIHono<AppEnv>): void {
  app.openAPIRegistry.registerComponent('securitySchemes', 'bearerAuth', {
    type: 'http',
    scheme: 'bearer',
    description: 'A merchant API key or a session token.',
  });
  app.openAPIRegistry.registerWebhook(SHIPMENT_WEBHOOK);
  const document = app.getOpenAPI31Document({
    openapi: '3.1.0',
    info: { title: 'Cornerpost API', version: packageJson.version, description: API_DESCRIPTION.trim() },
    tags: SECTIONS.map(({ name, description }) => ({ name, description })),
  });
  for (const [path, operations] of Object.entries(document.paths ?? {})) {
    for (const operation of Object.values(operations) as { tags: string[] }[]) {
      operation.tags = getSectionNames(path);
    }
  }
  app.get('/openapi.json', ACCESS_MIDDLEWARE.public, (c) => c.json(document));
}
