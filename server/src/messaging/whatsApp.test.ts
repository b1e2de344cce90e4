import { readFileSync } from 'node:fs';
import { WEEKDAYS } from '@cornerpost/contracts';
import { afterAll, expect, test, vi } from 'vitest';
import { generatePhone, POINT_INPUT } from '../../test/fixtures';
import { startWhatsAppApi } from '../../test/whatsAppApi';
import { createWhatsAppMessenger } from './whatsApp';
import { WHATSAPP_TEMPLATES } from './whatsAppTemplates';

const READY_CONTENT = {
  kind: 'ready',
  trackingNo: '7KQ4M2XD9T',
  merchantName: 'Librería Norte',
  point: POINT_INPUT,
  requireId: true,
  pickupDeadline: new Date('2049-01-21T23:30:00Z'),
  pickupToken: 'pickup-token',
};

const whatsAppApi = await startWhatsAppApi();
afterAll(() => whatsAppApi.stop());

async function sendMessage(content, interceptor) {
  const to = generatePhone();
  whatsAppApi.interceptMessagesTo(to, interceptor);
  await createWhatsAppMessenger(whatsAppApi.config).send({ to, ...content });
  return whatsAppApi.getMessagesTo(to)[0];
}

test('sends a one-time code as the body and the button parameter', async () => {
  const message = await sendMessage({ kind: 'code', code: '048213' });

  expect(message).toMatchObject({
    templateName: 'sign_in_code',
    bodyParameters: ['048213'],
    buttonParameter: '048213',
  });
});

test.each(['ready', 'reminder'])('fills in the %s template', async (kind) => {
  const message = await sendMessage({ ...READY_CONTENT, kind });

  expect(message).toMatchObject({
    templateName: `parcel_${kind}`,
    bodyParameters: [
      'Librería Norte',
      'Papelería Girona',
      'Carrer de Girona 84, Barcelona',
      'Mon–Fri 09:00–20:30; Sat–Sun Closed',
      'Fri 22 Jan, 00:30',
      'your pickup code and a photo ID',
    ],
    buttonParameter: 'pickup-token',
  });
});

test('fills in the delivered template', async () => {
  const message = await sendMessage({ ...READY_CONTENT, kind: 'delivered' });

  expect(message).toMatchObject({
    templateName: 'parcel_delivered',
    bodyParameters: ['Librería Norte', 'Papelería Girona', '7KQ4M2XD9T'],
  });
});

test.each([
  ['<b>Norte</b>\r\n\tBooks      SL', '<b>Norte</b> Books SL'],
  ['\u0007', '-'],
])('sends the name %j as %j', async (merchantName, expected) => {
  const message = await sendMessage({ ...READY_CONTENT, merchantName });

  expect(message.bodyParameters[0]).toBe(expected);
});

test('keeps a body with the longest names and hours within 1,024 characters', async () => {
  const text = 'x'.repeat(200);
  const hours = Object.fromEntries(
    WEEKDAYS.map((day, index) => [day, Array(6).fill({ opensAt: `0${index}:00`, closesAt: '20:00' })]),
  );
  const point = { ...POINT_INPUT, name: text, address: text, city: text, hours };

  const message = await sendMessage({ ...READY_CONTENT, kind: 'reminder', merchantName: text, point });

  expect((WHATSAPP_TEMPLATES.reminder.body + message.bodyParameters.join('')).length).toBeLessThanOrEqual(1024);
});

test('treats a refused access token as permanent', async () => {
  const messenger = createWhatsAppMessenger({ ...whatsAppApi.config, accessToken: 'expired' });

  await expect(messenger.send({ to: generatePhone(), ...READY_CONTENT })).rejects.toMatchObject({
    code: 'WhatsApp 190',
    isPermanent: true,
  });
});

test('treats a gateway error without an error code as transient', async () => {
  await expect(sendMessage(READY_CONTENT, () => ({ status: 502 }))).rejects.toMatchObject({
    code: 'WhatsApp HTTP 502',
    isPermanent: false,
  });
});

test('abandons an unanswered request when its timeout fires', async () => {
  const timeout = new AbortController();
  vi.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(timeout.signal);

  const sending = sendMessage(READY_CONTENT, () => new Promise(() => timeout.abort()));

  await expect(sending).rejects.toMatchObject({ code: 'WhatsApp timeout', isPermanent: false });
});

test.each(Object.values(WHATSAPP_TEMPLATES))('docs/notices.md gives the exact body of $name', ({ body }) => {
  expect(readFileSync(new URL('../../../docs/notices.md', import.meta.url), 'utf8')).toContain(body);
});
