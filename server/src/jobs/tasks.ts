import type { TaskList } from 'graphile-worker';
import type { Dependencies } from '../dependencies';
import { sendNotice } from '../modules/notice-delivery/service';
import { requeueStalledNotices } from '../modules/notices/service';
import { compactCounts } from '../modules/overview/service';
import { queueDueReminders } from '../modules/reminders/service';
import { eraseExpiredData } from '../modules/retention/jobs';
import { deliverWebhook, retryWebhook } from '../modules/webhooks/jobs';
import { recheckWhatsAppFailure } from '../modules/whatsapp/service';
import type { JobHandler, JobName } from './queue';
import { unlockStalledJobs } from './stalledJobs';

/** Each group has its own workers, so that slow jobs in one group cannot delay another. */
export interface WorkerGroup {
  concurrency: number;
  crontab?: string;
  handlers: { [Name in JobName]?: JobHandler<Name> };
}

export const WORKER_GROUPS: WorkerGroup[] = [
  {
    concurrency: 15,
    crontab: [
      '17 * * * * erase_expired_data ?max=1',
      '*/5 * * * * compact_counts ?max=1',
      '*/10 * * * * queue_reminders ?max=1',
      '* * * * * requeue_stalled_notices ?max=1',
      '* * * * * unlock_stalled_jobs ?max=1',
    ].join('\n'),
    handlers: {
      erase_expired_data: eraseExpiredData,
      compact_counts: compactCounts,
      queue_reminders: queueDueReminders,
      requeue_stalled_notices: requeueStalledNotices,
      unlock_stalled_jobs: unlockStalledJobs,
      send_email_notice: sendNotice,
    },
  },
  { concurrency: 15, handlers: { send_phone_notice: sendNotice, recheck_whatsapp_failure: recheckWhatsAppFailure } },
  { concurrency: 10, handlers: { deliver_webhook: deliverWebhook } },
  { concurrency: 20, handlers: { retry_webhook: retryWebhook } },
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
