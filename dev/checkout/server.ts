import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getEmbedSnippet } from '@cornerpost/contracts';

interface CheckoutOptions {
  port: number;
  /** The Cornerpost server whose map the page embeds. */
  serverUrl: string;
}

interface CheckoutServer {
  url: string;
  close: () => Promise<void>;
}

/** Serves a sample store's checkout page on loopback. Its own port makes it another origin than `serverUrl`. */
export async function startCheckoutServer({ port, serverUrl }: CheckoutOptions): Promise<CheckoutServer> {
  const template = await readFile(new URL('index.html', import.meta.url), 'utf8');
  const html = template.replace('<!-- embed snippet -->', getEmbedSnippet(serverUrl));
  const server = createServer((_request, response) => {
    response.writeHead(200, { 'Content-Type': 'text/html; charset=utf-8' }).end(html);
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
