import { PALETTE } from '@cornerpost/contracts';
import type { Child, PropsWithChildren } from 'hono/jsx';
import { renderToString } from 'hono/jsx/dom/server';
import type { JSX } from 'hono/jsx/jsx-runtime';

// E-mail clients drop style sheets, so styles are inline. Nothing is loaded remotely, so opening is not tracked.

const FONT_FAMILY = 'Inter, -apple-system, Segoe UI, Roboto, Helvetica, Arial, sans-serif';

export function Paragraph({
  children,
  color = PALETTE.secondaryText,
}: PropsWithChildren<{ color?: string }>): JSX.Element {
  return <p style={{ margin: '0 0 16px', color }}>{children}</p>;
}

export function Card({ children }: PropsWithChildren): JSX.Element {
  return (
    <div
      style={{
        margin: '0 0 20px',
        padding: 20,
        borderRadius: 24,
        border: `1px solid ${PALETTE.raisedHigh}`,
        backgroundColor: PALETTE.raisedLow,
      }}
    >
      {children}
    </div>
  );
}

export function ButtonLink({ href, children }: PropsWithChildren<{ href: string }>): JSX.Element {
  return (
    <a
      href={href}
      style={{
        display: 'block',
        margin: '0 0 20px',
        padding: 16,
        borderRadius: 27,
        backgroundColor: PALETTE.action,
        color: PALETTE.onAction,
        fontWeight: 700,
        textAlign: 'center',
        textDecoration: 'none',
      }}
    >
      {children}
    </a>
  );
}

export function renderEmailHtml({
  heading,
  body,
  footnote,
}: {
  heading: string;
  body: Child;
  footnote: string;
}): string {
  const cellStyle = { padding: '32px 20px', font: `16px/1.4 ${FONT_FAMILY}`, color: PALETTE.text };
  const document = (
    <html lang="en">
      <head>
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="dark" />
        <title>{heading}</title>
      </head>
      <body style={{ margin: 0, backgroundColor: PALETTE.background }}>
        <table role="presentation" width="100%" cellspacing="0" bgcolor={PALETTE.background}>
          <tr>
            <td style={cellStyle}>
              <div style={{ maxWidth: 480, margin: '0 auto', wordBreak: 'break-word' }}>
                <p style={{ margin: '0 0 24px', fontSize: 18, fontWeight: 800, color: PALETTE.selectionStrong }}>
                  Cornerpost
                </p>
                <h1 style={{ margin: '0 0 12px', fontSize: 28, lineHeight: 1.2, color: PALETTE.text }}>{heading}</h1>
                {body}
                <p style={{ margin: 0, fontSize: 13, color: PALETTE.mutedText }}>{footnote}</p>
              </div>
            </td>
          </tr>
        </table>
      </body>
    </html>
  );
  return `<!doctype html>${renderToString(document)}`;
}
