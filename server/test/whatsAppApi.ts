import { createHmac, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { z } from 'zod';

// A mock of the Cloud API's send endpoint, written from Meta's OpenAPI document and independent of src/.

const PHONE_NUMBER_ID = '1234567890';
const ACCESS_TOKEN = 'test-access-token';
const APP_SECRET = 'test-app-secret';

/** The parameter count of each component of the templates in docs/notices.md. */
const REGISTERED_TEMPLATES = {
  sign_in_code: [1, 1],
  parcel_ready: [6, 1],
  parcel_reminder: [6, 1],
  parcel_delivered: [3],
};

const parameterTextSchema = z
  .string()
  .min(1)
  .refine((text) => !/[\n\r\t]| {5}/.test(text));
const parameters = z.array(z.strictObject({ type: z.literal('text'), text: parameterTextSchema }));
const requestSchema = z.strictObject({
  messaging_product: z.literal('whatsapp'),
  recipient_type: z.literal('individual'),
  to: z.e164(),
  type: z.literal('template'),
  template: z.strictObject({
    name: z.string(),
    language: z.strictObject({ policy: z.literal('deterministic'), code: z.literal('en') }),
    components: z.array(
      z.union([
        z.strictObject({ type: z.literal('body'), parameters }),
        z.strictObject({ type: z.literal('button'), sub_type: z.literal('url'), index: z.literal('0'), parameters }),
      ]),
    ),
  }),
});

function findErrorCode(request, body) {
  if (request.headers.authorization !== `Bearer ${ACCESS_TOKEN}`) {
    return 190;
  }
  if (request.url !== `/v23.0/${PHONE_NUMBER_ID}/messages` || !requestSchema.safeParse(body).success) {
    return 100;
  }
  const expectedCounts = REGISTERED_TEMPLATES[body.template.name];
  if (!expectedCounts) {
    return 132001;
  }
  const parameterCounts = body.template.components.map((component) => component.parameters.length);
  return parameterCounts.join() === expectedCounts.join() ? undefined : 132000;
}

export function buildErrorReply(code) {
  return {
    status: 400,
    body: { error: { message: `(#${code}) Refused`, type: 'OAuthException', code, fbtrace_id: 'A1' } },
  };
}

export async function startWhatsAppApi() {
  const messages = [];
  const interceptorByPhone = new Map();

  async function buildReply(request) {
    const body = await json(request);
    const errorCode = findErrorCode(request, body);
    if (errorCode) {
      return buildErrorReply(errorCode);
    }
    const { to, template } = body;
    const [bodyParameters, buttonParameters] = template.components.map((component) =>
      component.parameters.map(({ text }) => text),
    );
    const message = {
      id: `wamid.${randomUUID()}`,
      to,
      templateName: template.name,
      bodyParameters,
      buttonParameter: buttonParameters?.[0],
    };
    const interceptedReply = await interceptorByPhone.get(to)?.(message);
    if (interceptedReply) {
      return interceptedReply;
    }
    messages.push(message);
    const contacts = [{ input: to, wa_id: to.slice(1) }];
    return { status: 200, body: { messaging_product: 'whatsapp', contacts, messages: [{ id: message.id }] } };
  }

  const server = createServer(async (request, response) => {
    const { status, body } = await buildReply(request);
    response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    config: {
      apiUrl: `http://127.0.0.1:${server.address().port}/v23.0`,
      phoneNumberId: PHONE_NUMBER_ID,
      accessToken: ACCESS_TOKEN,
    },
    getMessagesTo: (phone) => messages.filter(({ to }) => to === phone),
    /** `interceptor(message)` runs before each reply. If it returns `{status, body}`, that replaces the acceptance. */
    interceptMessagesTo: (phone, interceptor) => interceptorByPhone.set(phone, interceptor),
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

export function buildStatusPayload(messageId, status, errorCode) {
  const errors = errorCode && [{ code: errorCode, title: 'Message undeliverable' }];
  const value = {
    messaging_product: 'whatsapp',
    metadata: { display_phone_number: '34900000000', phone_number_id: PHONE_NUMBER_ID },
    // The reported number can differ from the one that the message was sent to.
    statuses: [{ id: messageId, status, timestamp: '1800000000', recipient_id: '5215500000000', errors }],
  };
  return { object: 'whatsapp_business_account', entry: [{ id: '1', changes: [{ field: 'messages', value }] }] };
}

export function postSignedWebhook(client, payload, appSecret = APP_SECRET) {
  // Indented, so that a server which signs a re-serialized body fails.
  const body = Buffer.from(JSON.stringify(payload, null, 1));
  return client.post('/webhooks/whatsapp', body, {
    'Content-Type': 'application/json',
    'X-Hub-Signature-256': `sha256=${createHmac('sha256', appSecret).update(body).digest('hex')}`,
  });
}
