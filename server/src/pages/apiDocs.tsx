import { createRequire } from 'node:module';
import path from 'node:path';
import { serveStatic } from '@hono/node-server/serve-static';
import { compress } from 'hono/compress';
import type { JSX } from 'hono/jsx/jsx-runtime';
import { createRouter } from '../http/router';
import { ACCESS_MIDDLEWARE } from '../middleware/access';
import { buildContentSecurityPolicy } from '../middleware/security';
import { STATIC_DIRECTORY } from '../paths';
import { Page, sendPage } from './public/layout';

const { resolve: resolvePackageFile } = createRequire(import.meta.url);

const ASSET_PATHS = [
  resolvePackageFile('swagger-ui-dist/swagger-ui.css'),
  resolvePackageFile('swagger-ui-dist/swagger-ui-bundle.js'),
  path.join(STATIC_DIRECTORY, 'api-docs.css'),
  path.join(STATIC_DIRECTORY, 'api-docs.js'),
];

const DOCS_POLICY = buildContentSecurityPolicy({
  'script-src': "'self'",
  'style-src': "'self'",
  'font-src': "'self'",
  'connect-src': "'self'",
  'img-src': 'data:',
});

function ApiDocsPage(): JSX.Element {
  return (
    <Page title="API reference" isIndexed>
      <link rel="stylesheet" href="/docs/swagger-ui.css" />
      <link rel="stylesheet" href="/docs/api-docs.css" />
      <div id="api-docs" />
      <script src="/docs/swagger-ui-bundle.js" defer />
      <script src="/docs/api-docs.js" defer />
    </Page>
  );
}

export const apiDocsRoutes = createRouter();

apiDocsRoutes.get('/docs', ACCESS_MIDDLEWARE.public, async (c) => {
  const response = await sendPage(c, <ApiDocsPage />);
  response.headers.set('Content-Security-Policy', DOCS_POLICY);
  return response;
});

for (const assetPath of ASSET_PATHS) {
  apiDocsRoutes.get(
    `/docs/${path.basename(assetPath)}`,
    ACCESS_MIDDLEWARE.public,
    compress(),
    serveStatic({ path: assetPath }),
  );
}
