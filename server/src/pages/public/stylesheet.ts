import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { PALETTE, STATUS_COLORS } from '@cornerpost/contracts';
import { compress } from 'hono/compress';
import { requireFound } from '../../errors';
import { createRouter } from '../../http/router';
import { ACCESS_MIDDLEWARE } from '../../middleware/access';
import { STATIC_DIRECTORY } from '../../paths';

const CACHE_HEADERS = { 'Cache-Control': 'public, max-age=31536000, immutable' };

const fontCssPath = createRequire(import.meta.url).resolve('@fontsource-variable/inter/index.css');
const fontCss = readFileSync(fontCssPath, 'utf8');
const fontByFileName = new Map(
  fontCss.match(/[\w-]+\.woff2/g)?.map((name) => [name, readFileSync(path.join(fontCssPath, '../files', name))]),
);

const stylesheet = [
  fontCss,
  ...Object.entries(PALETTE).map(([name, color]) => `:root { --${name}: ${color}; }`),
  ...Object.entries(STATUS_COLORS).map(([status, color]) => `.status-${status} { --tone: ${color}; }`),
  readFileSync(path.join(STATIC_DIRECTORY, 'pages.css'), 'utf8'),
].join('\n');

export const STYLESHEET_URL = `/static/pages.css?version=${hash('sha1', stylesheet, 'base64url')}`;

export const stylesheetRoutes = createRouter();

stylesheetRoutes.get('/static/pages.css', ACCESS_MIDDLEWARE.public, compress(), (c) =>
  c.body(stylesheet, 200, { ...CACHE_HEADERS, 'Content-Type': 'text/css; charset=utf-8' }),
);

stylesheetRoutes.get('/static/files/:fileName', ACCESS_MIDDLEWARE.public, (c) => {
  const font = requireFound(fontByFileName.get(c.req.param('fileName')), 'The font file');
  return c.body(font, 200, { ...CACHE_HEADERS, 'Content-Type': 'font/woff2' });
});
