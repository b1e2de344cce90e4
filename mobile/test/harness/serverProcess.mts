// Runs the server's test harness outside Jest, whose module system cannot load it, and answers the calls of server.ts.
import * as harness from '@cornerpost/server/test';

const serverStarted = harness.startTestServer();

async function callFunction(name, argumentsJson) {
  const server = await serverStarted;
  const functions = {
    ...harness,
    ...server,
    getUrl: () => server.url,
    setClock: server.clock.set,
    advanceClock: server.clock.advance,
    sendRequest: (token, method, ...args) => server.client.withToken(token)[method](...args),
    createJpeg: () => harness.createTestImage().jpeg().toBuffer(),
  };
  const restoreAccount = (_key, value) =>
    value?.token && value.user ? { ...server.client.withToken(value.token), ...value } : value;
  return functions[name](...JSON.parse(argumentsJson, restoreAccount));
}

process.on('message', ({ callId, name, argumentsJson }) =>
  callFunction(name, argumentsJson).then(
    (result) => process.send({ callId, resultJson: JSON.stringify(result ?? null) }),
    (error) => process.send({ callId, errorStack: error.stack }),
  ),
);

process.on('disconnect', async () => {
  await (await serverStarted).stop();
  process.exit();
});
