import type { OpenAPIHono } from '@hono/zod-openapi';
import packageJson from '../../package.json' with { type: 'json' };
import { ACCESS_MIDDLEWARE } from '../middleware/access';
import type { AppEnv } from './context';

/** Serves the document generated from the contracts of the routes on `app`. */
export function serveOpenApiDocument(app: OpenAPIHono<AppEnv>): void {
  app.openAPIRegistry.registerComponent('securitySchemes', 'bearerAuth', {
    type: 'http',
    scheme: 'bearer',
    description: 'A session token or a merchant API key.',
  });
  const document = app.getOpenAPI31Document({
    openapi: '3.1.0',
    info: { title: 'Cornerpost API', version: packageJson.version },
  });
  app.get('/openapi.json', ACCESS_MIDDLEWARE.public, (c) => c.json(document));
}
