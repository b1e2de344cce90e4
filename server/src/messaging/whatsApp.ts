import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { json } from 'node:stream/consumers';
import { z } from 'zod';
import type { WhatsAppConfig } from '../config';
import { SEND_TIMEOUT_MS, SendError, type Messenger, type PhoneMessage } from './senders';
import { buildTemplateParameters, WHATSAPP_TEMPLATES } from './whatsAppTemplates';

// Throttling and outages. The HTTP status does not tell these from permanent errors.
const TRANSIENT_ERROR_CODES = [2, 4, 80007, 130429, 131000, 131016, 131056, 131057, 133004];

const REASON_BY_ERROR_CODE: Record<number, string> = {
  190: 'the access token is invalid or expired',
  131026: 'the number is not on WhatsApp or cannot receive the message',
  131030: 'the number is not among the allowed test recipients',
  132001: 'the template is not registered or not approved',
};

const acceptanceSchema = z.object({ messages: z.tuple([z.object({ id: z.string() })]) });
const refusalSchema = z.object({ error: z.object({ code: z.int() }) });

/** Classifies an error code of the Cloud API, from a response or from a status webhook. */
export function createWhatsAppError(errorCode: number | undefined): SendError {
  const code = `WhatsApp ${errorCode ?? 'error'}`;
  if (errorCode && TRANSIENT_ERROR_CODES.includes(errorCode)) {
    return new SendError(code, 'the Cloud API is throttling or unavailable');
  }
  return new SendError(code, (errorCode && REASON_BY_ERROR_CODE[errorCode]) || 'the message was refused', true);
}

function buildRequestBody(message: PhoneMessage): object {
  const { body, button } = buildTemplateParameters(message);
  const components: object[] = [{ type: 'body', parameters: body.map((text) => ({ type: 'text', text })) }];
  if (button) {
    components.push({ type: 'button', sub_type: 'url', index: '0', parameters: [{ type: 'text', text: button }] });
  }
  return {
    messaging_product: 'whatsapp',
    recipient_type: 'individual',
    to: message.to,
    type: 'template',
    template: {
      name: WHATSAPP_TEMPLATES[message.kind].name,
      language: { policy: 'deterministic', code: 'en' },
      components,
    },
  };
}

/** Follows no redirect. `fetch` would take more CPU time, and load a second HTTP stack into each thread. */
async function postMessage(config: WhatsAppConfig, message: PhoneMessage): Promise<{ status?: number; body: unknown }> {
  const url = new URL(`${config.apiUrl}/${config.phoneNumberId}/messages`);
  const headers = { Authorization: `Bearer ${config.accessToken}`, 'Content-Type': 'application/json' };
  const requestBody = JSON.stringify(buildRequestBody(message));
  const signal = AbortSignal.timeout(SEND_TIMEOUT_MS);
  try {
    const request = (url.protocol === 'https:' ? https : http).request(url, { method: 'POST', headers, signal });
    // Without a listener, an error after the response has arrived would end the process.
    request.on('error', () => {}).end(requestBody);
    const [response] = (await once(request, 'response')) as [http.IncomingMessage];
    return { status: response.statusCode, body: await json(response).catch(() => null) };
  } catch {
    throw signal.aborted
      ? new SendError('WhatsApp timeout', `the Cloud API did not answer within ${SEND_TIMEOUT_MS} ms`)
      : new SendError('WhatsApp unreachable', 'the connection to the Cloud API failed');
  }
}

export function createWhatsAppMessenger(config: WhatsAppConfig): Messenger {
  return {
    async send(message) {
      const { status, body } = await postMessage(config, message);
      const acceptance = acceptanceSchema.safeParse(body);
      if (acceptance.success) {
        return acceptance.data.messages[0].id;
      }
      const refusal = refusalSchema.safeParse(body);
      throw refusal.success
        ? createWhatsAppError(refusal.data.error.code)
        : new SendError(`WhatsApp HTTP ${status}`, 'the response holds neither a message id nor an error code');
    },
  };
}
