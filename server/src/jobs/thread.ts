import { Worker } from 'node:worker_threads';
import type { DestinationStream, Logger } from 'pino';
import type { JobRunner } from './runner';

/** The main thread writes the job thread's log lines, because two writers could interleave within a line. */
export type JobThreadMessage = { type: 'started' } | { type: 'log'; line: string };

/** Starts a job runner in a worker thread, so that rendering and sending messages does not delay requests. */
export async function startJobThread(
  script: URL,
  logger: Logger,
  logDestination: DestinationStream,
): Promise<JobRunner> {
  const worker = new Worker(script);
  worker.on('error', (error) => logger.error({ error }, 'job thread failed'));
  const stopped = new Promise<void>((resolve) => worker.once('exit', () => resolve()));

  await new Promise<void>((resolve, reject) => {
    worker.on('message', (message: JobThreadMessage) =>
      message.type === 'log' ? logDestination.write(message.line) : resolve(),
    );
    worker.once('exit', (exitCode) => reject(new Error(`The job thread ended at start-up with exitCode ${exitCode}`)));
  });

  return {
    stopped,
    stop() {
      worker.postMessage('stop');
      return stopped;
    },
  };
}
