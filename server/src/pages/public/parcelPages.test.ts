import { describe, expect, test } from 'vitest';
import { readPickupCode, readPickupPath } from '../../../test/notices';
import { generatePhone, setUpTestServer } from '../../../test/suite';

const server = await setUpTestServer();

async function createNotifiedParcel(options) {
  const parcel = await server.createReadyParcel(options);
  await server.runDueJobs();
  return {
    ...parcel,
    pickupPath: readPickupPath(server.getEmailsTo(parcel.shipment.recipientEmail).at(-1)),
    trackingPath: new URL(parcel.shipment.trackingUrl).pathname,
  };
}

async function fetchHtml(path, headers) {
  return (await server.client.get(path, headers)).body;
}

describe('pickup page', () => {
  test('shows the code that the app shows', async () => {
    const { pickupPath, code } = await createNotifiedParcel();

    expect(readPickupCode(await fetchHtml(pickupPath))).toBe(code);
  });

  test('shows the point, its hours and the deadline', async () => {
    const { pickupPath } = await createNotifiedParcel();

    expect(await fetchHtml(pickupPath)).toMatch(
      /Collect by Fri 22 Jan, 11:00.*Papelería Girona.*Carrer de Girona 84.*09:00–20:30/s,
    );
  });

  test.each([true, false])('shows the ID badge: %s', async (requireId) => {
    const { pickupPath } = await createNotifiedParcel({ requireId });

    expect((await fetchHtml(pickupPath)).includes('ID required')).toBe(requireId);
  });

  test.each([
    ['iPhone', 'https://maps.apple.com/?daddr=41.39540,2.16990'],
    ['Android', 'https://www.google.com/maps/dir/?api=1&amp;destination=41.39540,2.16990'],
  ])('links to directions on %s', async (device, expectedUrl) => {
    const { pickupPath } = await createNotifiedParcel();

    expect(await fetchHtml(pickupPath, { 'User-Agent': `Mozilla/5.0 (${device})` })).toContain(expectedUrl);
  });

  test('is the same after a link preview has opened it', async () => {
    const { pickupPath } = await createNotifiedParcel();

    const previewHtml = await fetchHtml(pickupPath);

    expect(await fetchHtml(pickupPath)).toBe(previewHtml);
  });

  test('still shows the code after the deadline, with a warning', async () => {
    const { pickupPath } = await createNotifiedParcel();

    server.clock.advance({ days: 15 });

    expect(await fetchHtml(pickupPath)).toMatch(/The time to collect has run out.*pickup-code/s);
  });

  test('shows only the status once the parcel is collected', async () => {
    const { pickupPath, operator, code } = await createNotifiedParcel();
    await operator.post('/handover', { code });

    const html = await fetchHtml(pickupPath);

    expect(html).toContain('Your parcel was collected');
    expect(html).not.toMatch(/pickup-code|qr-code|Girona|Norte/);
  });

  test('does not open with the share token', async () => {
    const { trackingPath } = await createNotifiedParcel();

    expect((await server.client.get(trackingPath.replace('/track/', '/pickup/'))).status).toBe(404);
  });
});

describe('tracking page', () => {
  test("shows event times in the point's time zone", async () => {
    const shipment = await server.createShipment();

    expect(await fetchHtml(new URL(shipment.trackingUrl).pathname)).toContain('Fri 8 Jan, 11:00');
  });

  test('shows nothing of the recipient, the order or the pickup code', async () => {
    const { shipment, trackingPath } = await createNotifiedParcel({ recipientPhone: generatePhone(), requireId: true });

    const html = await fetchHtml(trackingPath);

    expect(html).toContain(shipment.trackingNo);
    for (const text of [
      'Marta',
      shipment.recipientEmail,
      shipment.recipientPhone,
      '#1042',
      'pickup-code',
      '/pickup/',
      'ID required',
    ]) {
      expect(html).not.toContain(text);
    }
  });
});

describe.each(['pickupPath', 'trackingPath'])('%s', (pathName) => {
  test('forbids indexing, referrers, caching and scripts', async () => {
    const { headers } = await server.client.get((await createNotifiedParcel())[pathName]);

    expect({ ...headers }).toMatchObject({
      'x-robots-tag': 'noindex',
      'referrer-policy': 'no-referrer',
      'cache-control': 'no-store',
      'content-security-policy':
        "default-src 'none'; base-uri 'none'; form-action 'self'; frame-ancestors 'none'; style-src 'self'; font-src 'self'; img-src data:",
    });
  });

  test('keeps markup in a name as text', async () => {
    const parcel = await createNotifiedParcel({ merchant: await server.signInMerchant({ name: '<b>Norte</b>' }) });

    expect(await fetchHtml(parcel[pathName])).toContain('&lt;b&gt;Norte&lt;/b&gt;');
  });
});

test.each(['/pickup/unknown', '/track/unknown', '/track/%00', '/pickup/', '/track/a/b'])(
  'answers %s with a 404 page',
  async (path) => {
    const { status, headers, body } = await server.client.get(path);

    expect(status).toBe(404);
    expect(headers['content-security-policy']).toContain("style-src 'self'");
    expect(body).toContain('<h1>This link does not work</h1>');
  },
);

test('the privacy page says where to write', async () => {
  expect(await fetchHtml('/privacy')).toContain('write to privacy@cornerpost.example');
});
