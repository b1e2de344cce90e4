import type { ShipmentStatus } from '@cornerpost/contracts';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { JobHelpers } from 'graphile-worker';
import type { Dependencies } from '../dependencies';

export interface WebhookJob {
  endpointId: string;
  shipmentId: string;
  status: ShipmentStatus;
  failureCount: number;
}

export interface NoticeJob {
  noticeId: string;
  /** Counts from 1. */
  attempt: number;
}

export interface WhatsAppFailureJob {
  /** In hexadecimal. */
  messageIdHash: string;
  errorCode?: number;
}

/** The payload of each job. Payloads hold ids, never personal data. */
interface JobPayloads {
  erase_expired_data: unknown;
  compact_counts: unknown;
  queue_reminders: unknown;
  requeue_stalled_notices: unknown;
  unlock_stalled_jobs: unknown;
  send_email_notice: NoticeJob;
  send_phone_notice: NoticeJob;
  recheck_whatsapp_failure: WhatsAppFailureJob;
  deliver_webhook: WebhookJob;
  retry_webhook: WebhookJob;
}

export type JobName = keyof JobPayloads;

export type JobHandler<Name extends JobName> = (
  deps: Dependencies,
  payload: JobPayloads[Name],
  helpers: JobHelpers,
) => Promise<void>;

/**
 * Builds the SQL call that queues a job. Select it in the transaction of the change that the job follows,
 * so that both commit or neither does. Without `runAt` the job is due at once.
 * Of the due jobs, a lower `priority` runs first.
 */
export function buildAddJobCall(
  name: JobName,
  payload: SQLWrapper,
  runAt: SQLWrapper = sql`null`,
  priority: SQLWrapper = sql`0`,
): SQL {
  return sql`(graphile_worker.add_job(${name}, ${payload}, run_at => ${runAt}, priority => ${priority})).id`;
}
