import { readFile } from 'node:fs/promises';
import { serveStatic } from '@hono/node-server/serve-static';
import type { MiddlewareHandler } from 'hono';
import { compress } from 'hono/compress';
import { createRouter } from '../http/router';
import { ACCESS_MIDDLEWARE } from '../middleware/access';
import { buildContentSecurityPolicy } from '../middleware/security';
import { WEB_BUILD_DIRECTORY } from '../paths';
import { generateToken } from '../secrets';

const APPLICATION_DIRECTIVES = {
  'script-src': "'self'",
  'style-src': "'self'",
  'font-src': "'self'",
  'connect-src': "'self'",
  'img-src': "'self' data: blob:",
};

function serveBuildFile(headers: Record<string, string>, path?: string): MiddlewareHandler {
  return async (c, next) => {
    // Created per request: serveStatic prints an error if root is missing, and in development it is built after start-up.
    const response = await serveStatic({ root: WEB_BUILD_DIRECTORY, path })(c, next);
    // Only a file that exists gets the headers: a 404 must not be cached.
    for (const [name, value] of Object.entries(headers)) {
      response?.headers?.set(name, value);
    }
    return response;
  };
}

/** Serves the built back office and embeddable map. */
export const webBuildRoutes = createRouter();

webBuildRoutes.get(
  '/assets/*',
  ACCESS_MIDDLEWARE.public,
  compress(),
  serveBuildFile({ 'Cache-Control': 'public, max-age=31536000, immutable' }),
);

webBuildRoutes.get('/embed.js', ACCESS_MIDDLEWARE.public, serveBuildFile({ 'Cache-Control': 'public, max-age=3600' }));

webBuildRoutes.get(
  '/embed/map',
  ACCESS_MIDDLEWARE.public,
  serveBuildFile(
    { 'Content-Security-Policy': buildContentSecurityPolicy({ ...APPLICATION_DIRECTIVES, 'frame-ancestors': '*' }) },
    'embed/index.html',
  ),
);

webBuildRoutes.get('/back-office/*', ACCESS_MIDDLEWARE.public, async (c) => {
  // Mantine adds style elements at run time. The nonce admits those and no other inline style.
  const styleNonce = generateToken();
  const page = await readFile(`${WEB_BUILD_DIRECTORY}/back-office/index.html`, 'utf8');
  const directives = { ...APPLICATION_DIRECTIVES, 'style-src': `'self' 'nonce-${styleNonce}'` };
  c.header('Content-Security-Policy', buildContentSecurityPolicy(directives));
  return c.html(page.replace('STYLE_NONCE', styleNonce));
});
