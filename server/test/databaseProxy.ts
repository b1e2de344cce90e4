import { once } from 'node:events';
import net from 'node:net';

/** A TCP proxy on loopback that injects faults between the server and one test database. */
export async function startDatabaseProxy(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const connections = new Set();
  let state = 'up';
  let onNextCommit;

  function forwardConnection(client) {
    const upstream = net.connect({ host: hostname, port: Number(port || 5432), noDelay: true });
    const connection = { client, isSilent: state === 'silent' };
    connections.add(connection);
    client.on('data', (chunk) => {
      if (connection.isSilent) {
        return;
      }
      upstream.write(chunk);
      if (onNextCommit && chunk.includes('commit\0')) {
        client.destroy();
        onNextCommit();
        onNextCommit = undefined;
      }
    });
    upstream.on('data', (chunk) => connection.isSilent || client.write(chunk));
    upstream.on('close', () => connection.isSilent || client.end());
    client.on('close', () => {
      connections.delete(connection);
      upstream.end();
    });
    // Resets are the purpose of this proxy.
    client.on('error', () => {});
    upstream.on('error', () => {});
  }

  const server = net.createServer({ noDelay: true }, (client) =>
    state === 'down' ? client.resetAndDestroy() : forwardConnection(client),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${server.address().port}`;

  const dropConnections = () => connections.forEach(({ client }) => client.destroy());

  return {
    url: url.href,
    dropConnections,
    /** Lets the next commit reach the database, but not its acknowledgement the server. */
    dropNextCommitReply: () => new Promise((resolve) => (onNextCommit = resolve)),
    refuseConnections() {
      state = 'down';
      dropConnections();
    },
    /** Accepts connections and answers nothing. Those connections stay silent for good, as after a failover. */
    stopAnswering() {
      state = 'silent';
      connections.forEach((connection) => (connection.isSilent = true));
    },
    acceptConnections() {
      state = 'up';
    },
    async stop() {
      dropConnections();
      await once(server.close(), 'close');
    },
  };
}
