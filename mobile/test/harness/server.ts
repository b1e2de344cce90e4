import { once } from 'node:events';
import { connect } from 'node:net';
import { createInterface } from 'node:readline';

// Connected at import, so that serverProcess.mts starts this file's server while Jest loads the app.
const socket = connect({ host: '127.0.0.1', port: process.env.SERVER_PROCESS_PORT, noDelay: true });
const socketClosed = once(socket, 'close');
const replyHandlers = [];
createInterface(socket).on('line', (line) => {
  const reply = JSON.parse(line);
  replyHandlers[reply.callId](reply);
});

/** Gives each account its HTTP methods and each Buffer its type again. */
function restoreValue(_key, value) {
  if (value?.token && value.user) {
    for (const method of ['get', 'post', 'put', 'patch', 'delete']) {
      value[method] = (...args) => callServer('sendRequest', [value.token, method, ...args]);
    }
  }
  return value?.type === 'Buffer' ? Buffer.from(value.data) : value;
}

async function callServer(name, args) {
  const { resultJson, errorStack } = await new Promise((resolve) => {
    const callId = replyHandlers.push(resolve) - 1;
    socketClosed.then(() => resolve({ errorStack: 'The server process closed the connection' }));
    socket.write(`${JSON.stringify({ callId, name, argumentsJson: JSON.stringify(args) })}\n`);
  });
  if (errorStack) {
    throw new Error(`server.${name} failed: ${errorStack}`);
  }
  return JSON.parse(resultJson, restoreValue);
}

/** The functions of the server's test harness, each made asynchronous. Every test file has its own server and database. */
export const server = new Proxy(
  {},
  {
    get:
      (_target, name) =>
      (...args) =>
        callServer(name, args),
  },
);

// The phone runs on the real clock, and both sides must agree on what today is.
beforeEach(() => server.setClock(new Date()));

afterAll(async () => {
  socket.end();
  await socketClosed;
});
