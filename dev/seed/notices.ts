import type { Dependencies } from '@cornerpost/server/dependencies';
import { createWhatsAppError } from '@cornerpost/server/messaging/whatsApp';
import { sendNotice } from '@cornerpost/server/modules/notice-delivery/service';
import { generateToken } from '@cornerpost/server/secrets';
import { UNREACHABLE_PERSON } from './people';

/** Past notices are recorded as sent, but reach no inbox. */
const SILENT_SENDERS: Pick<Dependencies, 'emailSender' | 'messenger'> = {
  emailSender: { send: () => Promise.resolve() },
  messenger: {
    send: ({ to }) =>
      to === UNREACHABLE_PERSON.contact
        ? Promise.reject(createWhatsAppError(131026))
        : Promise.resolve(generateToken()),
  },
};

/** Does the work of the job runner, which later finds these notices' jobs already done. */
export async function sendQueuedNoticesSilently(deps: Dependencies): Promise<void> {
  const { rows } = await deps.db.$client.query<{ id: string }>(`select id from notices where status = 'queued'`);
  for (const { id } of rows) {
    await sendNotice({ ...deps, ...SILENT_SENDERS }, { noticeId: id, attempt: 1 });
  }
}
