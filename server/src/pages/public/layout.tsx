import { FAVICON_URL, LOGO_PATH, PALETTE } from '@cornerpost/contracts';
import { html } from 'hono/html';
import type { PropsWithChildren } from 'hono/jsx';
import type { JSX } from 'hono/jsx/jsx-runtime';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import type { AppContext } from '../../http/context';
import { buildContentSecurityPolicy } from '../../middleware/security';
import { STYLESHEET_URL } from './stylesheet';

const PAGE_POLICY = buildContentSecurityPolicy({
  'style-src': "'self'",
  'font-src': "'self'",
  'img-src': 'data:',
  'form-action': "'self'",
});

/** `title` appears in link previews and browser history, so it must hold nothing private. */
export function Page({
  title,
  isIndexed = false,
  children,
}: PropsWithChildren<{ title: string; isIndexed?: boolean }>): JSX.Element {
  return (
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="theme-color" content={PALETTE.background} />
        <meta name="format-detection" content="telephone=no" />
        {!isIndexed && <meta name="robots" content="noindex" />}
        <title>{`${title} · Cornerpost`}</title>
        <link rel="icon" href={FAVICON_URL} />
        <link rel="stylesheet" href={STYLESHEET_URL} />
      </head>
      <body>
        <header class="brand row">
          <svg viewBox="0 0 24 24" width="36" aria-hidden="true">
            <path d={LOGO_PATH} />
          </svg>
          Cornerpost
        </header>
        <main class="stack">{children}</main>
        <footer class="muted">
          <a href="/privacy">Privacy</a>
          <a href="/account-deletion">Delete your account</a>
        </footer>
      </body>
    </html>
  );
}

export function MessagePage({
  title,
  message,
  children,
}: PropsWithChildren<{ title: string; message: string }>): JSX.Element {
  return (
    <Page title={title}>
      <h1>{title}</h1>
      <p>{message}</p>
      {children}
    </Page>
  );
}

export async function sendPage(
  c: AppContext,
  page: JSX.Element,
  status: ContentfulStatusCode = 200,
): Promise<Response> {
  c.header('Content-Security-Policy', PAGE_POLICY);
  return c.html(await html`<!doctype html>${page}`, status);
}
