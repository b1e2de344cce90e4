import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

// Forked at import, so that the server starts while Jest loads the app.
const serverProcess = fork(path.join(__dirname, 'serverProcess.mts'), {
  cwd: path.join(__dirname, '../../../server'),
  execArgv: ['--import', 'tsx'],
});
const serverExited = once(serverProcess, 'exit');
const replyHandlers = [];
serverProcess.on('message', (reply) => replyHandlers[reply.callId](reply));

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
    serverExited.then(([exitCode]) => resolve({ errorStack: `The server process exited with code ${exitCode}` }));
    serverProcess.send({ callId, name, argumentsJson: JSON.stringify(args) }, () => {});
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
  serverProcess.disconnect();
  await serverExited;
});
