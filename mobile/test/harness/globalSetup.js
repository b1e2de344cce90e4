const { fork } = require('node:child_process');
const path = require('node:path');

/** Starts one server process for all test files, because loading the server's modules takes seconds. */
module.exports = async function startServerProcess() {
  const serverProcess = fork(path.join(__dirname, 'serverProcess.mts'), {
    cwd: path.join(__dirname, '../../../server'),
    execArgv: ['--import', 'tsx'],
  });
  globalThis.serverProcess = serverProcess;
  process.env.SERVER_PROCESS_PORT = await new Promise((resolve, reject) => {
    serverProcess.once('message', resolve);
    serverProcess.once('exit', (exitCode) => reject(new Error(`The server process exited with code ${exitCode}`)));
  });
};
