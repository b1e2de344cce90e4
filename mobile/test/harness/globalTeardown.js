const { once } = require('node:events');

module.exports = async function stopServerProcess() {
  const { serverProcess } = globalThis;
  if (serverProcess.connected) {
    serverProcess.disconnect();
    await once(serverProcess, 'exit');
  }
};
