// Runs the server's test harness outside Jest, whose module system cannot load it, and answers the calls of server.ts.
// Each connection is one test file, with its own server and database. Each message is one line of JSON.
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';

async function startServer() {
  // Imported here, so that a run of unit tests does not wait for it.
  const harness = await import('@cornerpost/server/test');
  const server = await harness.startTestServer();
  return {
    ...harness,
    ...server,
    getUrl: () => server.url,
    setClock: server.clock.set,
    advanceClock: server.clock.advance,
    sendRequest: (token, method, ...args) => server.client.withToken(token)[method](...args),
    createJpeg: () => harness.createTestImage().jpeg().toBuffer(),
  };
}

async function callFunction(serverStarted, { name, argumentsJson }) {
  const server = await serverStarted;
  const restoreAccount = (_key, value) =>
    value?.token && value.user ? { ...server.client.withToken(value.token), ...value } : value;
  return JSON.stringify((await server[name](...JSON.parse(argumentsJson, restoreAccount))) ?? null);
}

function handleConnection(socket) {
  const serverStarted = startServer();
  createInterface(socket).on('line', async (line) => {
    const call = JSON.parse(line);
    const reply = await callFunction(serverStarted, call).then(
      (resultJson) => ({ resultJson }),
      (error) => ({ errorStack: error.stack }),
    );
    socket.write(`${JSON.stringify({ callId: call.callId, ...reply })}\n`);
  });
  socket.on('end', async () => {
    await (await serverStarted).stop();
    socket.destroy();
  });
}

const listener = createServer({ allowHalfOpen: true, noDelay: true }, handleConnection);
listener.listen(0, '127.0.0.1', () => process.send(listener.address().port));

process.on('disconnect', () => listener.close(() => process.exit()));
