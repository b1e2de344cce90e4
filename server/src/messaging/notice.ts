import type { NoticeChannel } from '@cornerpost/contracts';
import type { Dependencies } from '../dependencies';
import { buildNoticeEmail } from './emails/noticeEmail';
import { SendError, type NoticeContent } from './senders';
import { NOTICE_HEADINGS, summarizeNotice } from './text';

interface NoticeMessage {
  channel: NoticeChannel;
  /** An e-mail address, a phone number or a device token. */
  address: string;
  shipmentId: string;
  content: NoticeContent;
}

/** Returns the provider's message id on the channel that reports delivery later, and null on the others. */
export async function sendNoticeMessage(
  deps: Dependencies,
  { channel, address, shipmentId, content }: NoticeMessage,
): Promise<string | null> {
  switch (channel) {
    case 'whatsapp':
      return deps.messenger.send({ to: address, ...content });
    case 'email':
      await deps.emailSender.send({ to: address, ...buildNoticeEmail(content, deps.config.publicUrl) });
      return null;
    case 'push':
      if (!deps.pushSender) {
        throw new SendError('Push disabled', 'the server has no push sender', true);
      }
      await deps.pushSender.send({
        deviceToken: address,
        kind: content.kind,
        shipmentId,
        title: NOTICE_HEADINGS[content.kind],
        body: `${summarizeNotice(content)}.`,
      });
      return null;
  }
}
