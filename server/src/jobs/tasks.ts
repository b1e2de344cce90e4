import type { TaskList } from 'graphile-worker';
import type { Dependencies } from '../dependencies';
import { eraseExpiredData } from '../modules/retention/jobs';
import type { JobHandler, JobName } from './queue';

/** Each group has its own workers, so that slow jobs in one group cannot delay another. */
interface WorkerGroup {
  concurrency: number;
  crontab?: string;
  handlers: { [Name in JobName]?: JobHandler<Name> };
}

export const WORKER_GROUPS: WorkerGroup[] = [
  {
    concurrency: 10,
    crontab: '17 * * * * erase_expired_data ?max=1',
    handlers: { erase_expired_data: eraseExpiredData },
  },
];

export function createTaskList(deps: Dependencies, handlers: WorkerGroup['handlers']): TaskList {
  const taskList: TaskList = {};
  for (const [jobName, handler] of Object.entries(handlers) as [JobName, JobHandler<JobName>][]) {
    taskList[jobName] = async (payload, helpers) => {
      try {
        await handler(deps, payload, helpers);
      } catch (error) {
        deps.logger.error({ error, jobName, jobId: helpers.job.id }, 'job failed');
        // The queue stores the message of a thrown error, and the original one can quote personal data.
        throw new Error(`${jobName} failed; see the log entry with jobId ${helpers.job.id}`);
      }
    };
  }
  return taskList;
}
