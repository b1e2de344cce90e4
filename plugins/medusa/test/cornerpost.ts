import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

/** Starts the real Cornerpost server. The result has a method for each command in cornerpostProcess.mts. */
export async function startCornerpost() {
  // tsx reads the server's tsconfig.json from the working directory.
  const child = fork(path.join(__dirname, 'cornerpostProcess.mts'), {
    cwd: path.resolve(__dirname, '../../../server'),
    execArgv: ['--import', 'tsx'],
  });
  const exited = once(child, 'exit').then(([exitCode]) => [{ error: `Cornerpost exited with code ${exitCode}` }]);

  async function readMessage() {
    const [message] = await Promise.race([once(child, 'message'), exited]);
    if (message.error) {
      throw new Error(message.error);
    }
    return message;
  }

  async function runCommand(name, argument) {
    child.send({ name, argument });
    return (await readMessage()).result;
  }

  const { commandNames } = await readMessage();
  return {
    ...Object.fromEntries(commandNames.map((name) => [name, (argument) => runCommand(name, argument)])),
    async stop() {
      child.disconnect();
      await exited;
    },
  };
}
