import { once } from 'node:events';
import path from 'node:path';
import { stylesheetRoutes } from '@cornerpost/server/pages/public/stylesheet';
import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { TEST_LOGINS } from '../seed/logins';
import { LOOPBACK_ADDRESS } from '../settings';
import type { Inbox } from './store';

/** Serves the inbox page and its JSON feeds. */
export async function startInboxServer(inbox: Inbox, port: number): Promise<void> {
  const app = new Hono();
  app.get('/messages', (c) => {
    const to = c.req.query('to');
    return c.json({ items: inbox.listMessages().filter((message) => !to || message.to === to) });
  });
  app.get('/logins', (c) => c.json({ items: Object.values(TEST_LOGINS) }));
  app.route('/', stylesheetRoutes);
  app.use(serveStatic({ root: path.join(import.meta.dirname, 'page') }));
  await once(serve({ fetch: app.fetch, hostname: LOOPBACK_ADDRESS, port }), 'listening');
}
