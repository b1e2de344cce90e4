import { expect, test } from 'vitest';
import { createLogger } from '../logger';
import { startJobThread } from './thread';

// e2e/ runs the real script of the thread, which exists only in the production build.

const REPORT_START = `parentPort.postMessage({ type: 'started' });`;

async function startScript(source) {
  const logLines = [];
  const logDestination = { write: (line) => logLines.push(line) };
  const moduleSource = `import { parentPort } from 'node:worker_threads'; ${source}`;
  const script = new URL(`data:text/javascript,${encodeURIComponent(moduleSource)}`);
  return { logLines, thread: await startJobThread(script, createLogger(logDestination), logDestination) };
}

test('stop waits for the thread and its last log line', async () => {
  const { thread, logLines } = await startScript(`${REPORT_START}
    parentPort.once('message', () => {
      parentPort.postMessage({ type: 'log', line: 'last line' });
      process.exit();
    });`);

  await thread.stop();

  expect(logLines).toEqual(['last line']);
});

test('rejects when the thread ends before its runner has started', async () => {
  await expect(startScript('process.exit(1);')).rejects.toThrow('ended at start-up with exitCode 1');
});

test('resolves stopped when the thread crashes', async () => {
  const { thread } = await startScript(`${REPORT_START} throw new Error();`);

  await expect(thread.stopped).resolves.toBeUndefined();
});

test('logs a crash without its message', async () => {
  const { thread, logLines } = await startScript(
    `${REPORT_START} throw new Error(['marta', 'example.com'].join('@'));`,
  );

  await thread.stopped;

  expect(logLines).toEqual([expect.stringContaining('job thread failed')]);
  expect(logLines[0]).not.toContain('marta@example.com');
});

test('stop resolves for a thread that has already ended', async () => {
  const { thread } = await startScript(REPORT_START);
  await thread.stopped;

  await expect(thread.stop()).resolves.toBeUndefined();
});
