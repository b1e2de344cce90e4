import { randomUUID } from 'node:crypto';
import type { Messenger, PushMessage, PushSender } from '@cornerpost/server/messaging/senders';
import { buildPickupUrl } from '@cornerpost/server/messaging/text';
import { buildTemplateParameters, WHATSAPP_TEMPLATES } from '@cornerpost/server/messaging/whatsAppTemplates';
import type { Inbox } from '../inbox/store';

export interface FakePushSender extends PushSender {
  /** Returns the messages that the device has not fetched yet. */
  takeMessages(deviceToken: string): PushMessage[];
}

/** Fills in each template as WhatsApp would, and puts the result in the inbox. */
export function createFakeMessenger(inbox: Inbox, publicUrl: string): Messenger {
  return {
    send(message) {
      const { body, buttonLabel } = WHATSAPP_TEMPLATES[message.kind];
      const parameters = buildTemplateParameters(message);
      inbox.addMessage({
        channel: 'whatsapp',
        to: message.to,
        text: body.replace(/{{(\d)}}/g, (_, position: string) => parameters.body[Number(position) - 1] ?? ''),
        buttonLabel,
        code: 'code' in message ? message.code : undefined,
        pickupUrl: 'pickupToken' in message ? buildPickupUrl(publicUrl, message.pickupToken) : undefined,
      });
      return Promise.resolve(randomUUID());
    },
  };
}

export function createFakePushSender(inbox: Inbox): FakePushSender {
  const pendingByToken = new Map<string, PushMessage[]>();
  return {
    send(message) {
      const { deviceToken, title, body } = message;
      pendingByToken.set(deviceToken, [...(pendingByToken.get(deviceToken) ?? []), message]);
      inbox.addMessage({ channel: 'push', to: deviceToken, subject: title, text: body });
      return Promise.resolve();
    },
    takeMessages(deviceToken) {
      const messages = pendingByToken.get(deviceToken) ?? [];
      pendingByToken.delete(deviceToken);
      return messages;
    },
  };
}
