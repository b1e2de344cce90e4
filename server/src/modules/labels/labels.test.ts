import sharp from 'sharp';
import { expect, test } from 'vitest';
import {
  decodeImageBarcodes,
  decodeLabelBarcodes,
  rasterizeLabel,
  readLabelPages,
  setUpTestServer,
} from '../../../test/suite';

const server = await setUpTestServer();

// In printer dots.
const QR_CODE_AREA = { left: 540, top: 660, width: 250, height: 250 };
const CODE_128_AREA = { left: 0, top: 950, width: 812, height: 180 };

async function createLabel({ merchantName, ...shipmentOptions } = {}) {
  const merchant = await server.signInMerchant({ name: merchantName });
  const { trackingNo } = await server.createShipment({ merchant, ...shipmentOptions });
  return { trackingNo, pdf: (await merchant.get(`/labels/${trackingNo}`)).body };
}

async function readRecipientLine(pdf) {
  const [{ lines }] = await readLabelPages(pdf);
  return lines[lines.indexOf('RECIPIENT') + 1];
}

async function coverArea(pdf, { left, top, ...size }) {
  const input = { create: { ...size, channels: 3, background: 'white' } };
  return sharp(await rasterizeLabel(pdf))
    .composite([{ input, left, top }])
    .toBuffer();
}

test('a label is one 4 × 6 inch page with the shipment and no contact', async () => {
  const { trackingNo, pdf } = await createLabel({ recipientPhone: '+34612345678' });

  const pages = await readLabelPages(pdf);

  expect(pages).toEqual([
    {
      inches: [4, 6],
      lines: [
        'Cornerpost SIZE M',
        'PICKUP POINT',
        'Papelería Girona',
        'Carrer de Girona 84',
        'Barcelona',
        'RECIPIENT',
        'Marta García',
        'FROM',
        'Librería Norte',
        'ORDER',
        '#1042',
        trackingNo,
      ],
    },
  ]);
});

test('the only fonts are embedded subsets of Inter', async () => {
  const { pdf } = await createLabel();

  const fontNames = new Set(pdf.toString('latin1').match(/(?<=\/BaseFont \/)\S+/g));

  expect([...fontNames]).toEqual([
    expect.stringMatching(/^[A-Z]{6}\+Inter-Bold$/),
    expect.stringMatching(/^[A-Z]{6}\+Inter-Medium$/),
  ]);
});

test('both barcodes decode when rasterised to one bit at 203 dpi', async () => {
  const { trackingNo, pdf } = await createLabel();

  expect(await decodeLabelBarcodes(pdf)).toEqual({ code128: trackingNo, qrCode: trackingNo });
});

test('every bar is a whole number of 4-dot modules at 203 dpi', async () => {
  const { pdf } = await createLabel();

  const row = await sharp(await rasterizeLabel(pdf))
    .extract({ ...CODE_128_AREA, top: 1040, height: 1 })
    .extractChannel(0)
    .raw()
    .toBuffer();

  const bars = Array.from(row, (value) => (value === 0 ? '#' : ' '))
    .join('')
    .match(/#+/g);
  expect(new Set(bars.map((bar) => bar.length % 4))).toEqual(new Set([0]));
});

test('Code 128 gives the tracking number when the QR code is covered', async () => {
  const { trackingNo, pdf } = await createLabel();

  expect(await decodeImageBarcodes(await coverArea(pdf, QR_CODE_AREA))).toEqual({ code128: trackingNo });
});

test('the QR code gives the tracking number when Code 128 is covered', async () => {
  const { trackingNo, pdf } = await createLabel();

  expect(await decodeImageBarcodes(await coverArea(pdf, CODE_128_AREA))).toEqual({ qrCode: trackingNo });
});

test.each([
  ['Łucja Núñez', 'Łucja Núñez'],
  ['Иван Петров', 'Иван Петров'],
  ['서울', '□□'],
  ['Ana 📦', 'Ana □'],
  ['Jose\u0301', 'José'],
  ['Ana\r\n\tRuiz', 'Ana Ruiz'],
  ['\u202aAna\u200b Ruiz\u202c', 'Ana Ruiz'],
])('prints the name %j as %j', async (recipientName, expected) => {
  const { pdf } = await createLabel({ recipientName });

  expect(await readRecipientLine(pdf)).toBe(expected);
});

test('prints a long name in full at a smaller size', async () => {
  const recipientName = 'María de los Ángeles Fernández de Villaverde y Rodríguez de la Fuente';
  const { pdf } = await createLabel({ recipientName });

  const [{ lines }] = await readLabelPages(pdf);

  expect(lines.join(' ')).toContain(recipientName);
});

test.each([
  ['one word', 'W'.repeat(200)],
  ['many lines', 'Wide\n'.repeat(40)],
])('fields of 200 characters in %s leave one page with readable barcodes', async (_, text) => {
  const point = await server.createPoint({ name: text, address: text, city: text });

  const { trackingNo, pdf } = await createLabel({ point, merchantName: text, recipientName: text });

  expect(await readLabelPages(pdf)).toHaveLength(1);
  expect(await decodeLabelBarcodes(pdf)).toEqual({ code128: trackingNo, qrCode: trackingNo });
});

test('prints a placeholder for a recipient who has deleted their account', async () => {
  const merchant = await server.signInMerchant();
  const { trackingNo, recipientEmail } = await server.createShipment({ merchant });
  await (await server.signIn(recipientEmail)).delete('/me');

  const { body } = await merchant.get(`/labels/${trackingNo}`);

  expect(await readRecipientLine(body)).toBe('Name removed');
});

test('a batch has one page per tracking number, in the order of the request', async () => {
  const merchant = await server.signInMerchant();
  const [first, second] = [await server.createShipment({ merchant }), await server.createShipment({ merchant })];
  const trackingNos = [second.trackingNo, first.trackingNo, second.trackingNo];

  const { body } = await merchant.post('/labels', { trackingNos });

  expect((await readLabelPages(body)).map(({ lines }) => lines.at(-1))).toEqual(trackingNos);
});

test.each([0, 501])('rejects a batch of %i labels', async (labelCount) => {
  const merchant = await server.signInMerchant();

  const response = await merchant.post('/labels', { trackingNos: Array(labelCount).fill('ABCDEFGH23') });

  expect(response).toMatchObject({ status: 400, body: { issues: [{ path: 'trackingNos' }] } });
});

test("answers 404 for another merchant's label", async () => {
  const { trackingNo } = await server.createShipment();
  const otherMerchant = await server.signInMerchant();

  expect(await otherMerchant.get(`/labels/${trackingNo}`)).toMatchObject({ status: 404, body: { code: 'not_found' } });
});

test("a batch that includes another merchant's shipment fails and names it", async () => {
  const merchant = await server.signInMerchant();
  const [own, foreign] = [await server.createShipment({ merchant }), await server.createShipment()];

  const response = await merchant.post('/labels', { trackingNos: [own.trackingNo, foreign.trackingNo] });

  expect(response).toMatchObject({ status: 404, body: { message: `shipment ${foreign.trackingNo} was not found` } });
});
