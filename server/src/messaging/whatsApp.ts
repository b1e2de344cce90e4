import type { WhatsAppConfig } from '../config';
import type { Messenger } from './senders';

export function createWhatsAppMessenger({ apiUrl, phoneNumberId, accessToken }: WhatsAppConfig): Messenger {
  return {
    async send({ to, code }) {
      const parameters = [{ type: 'text', text: code }];
      const components = [
        { type: 'body', parameters },
        { type: 'button', sub_type: 'url', index: '0', parameters },
      ];
      const template = { name: 'sign_in_code', language: { code: 'en' }, components };
      const response = await fetch(`${apiUrl}/${phoneNumberId}/messages`, {
        method: 'POST',
        headers: { Authorization: `Bearer ${accessToken}`, 'Content-Type': 'application/json' },
        body: JSON.stringify({ messaging_product: 'whatsapp', to, type: 'template', template }),
      });
      if (!response.ok) {
        throw new Error(`The Cloud API answered HTTP ${response.status}`);
      }
    },
  };
}
