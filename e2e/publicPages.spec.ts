import { decodeImageBarcodes } from '@cornerpost/server/test/labels';
import { getNoticeEmails, readPickupPath } from '@cornerpost/server/test/notices';
import { startProductionServer } from '@cornerpost/server/test/productionServer';
import { expect, test } from '@playwright/test';
import { findAccessibilityViolations, recordRequestOrigins } from './support/pageChecks';

let server;

test.use({ viewport: { width: 320, height: 568 } });

test.beforeAll(async () => {
  server = await startProductionServer();
});

test.afterAll(() => server.stop());

async function createNotifiedParcel(options) {
  const { shipment, operator } = await server.createStoredParcel(options);
  await expect.poll(() => getNoticeEmails(server, shipment.recipientEmail)).toHaveLength(1);
  const pickupPath = readPickupPath(getNoticeEmails(server, shipment.recipientEmail)[0]);
  return { operator, pickupPath, trackingPath: new URL(shipment.trackingUrl).pathname };
}

/** Opens each public page in turn, with the longest allowed name on the parcel pages. */
async function visitEveryPage(page, checkPage) {
  const point = await server.createPoint({ name: 'W'.repeat(200) });
  const { pickupPath, trackingPath } = await createNotifiedParcel({ point, requireId: true });
  for (const path of [pickupPath, trackingPath, '/privacy', '/account-deletion', '/track/unknown']) {
    await page.goto(server.url + path);
    await test.step(path, checkPage);
  }
}

test('the QR on the pickup page collects the parcel', async ({ page }) => {
  const { operator, pickupPath } = await createNotifiedParcel();
  await page.goto(server.url + pickupPath);

  const { qrCode } = await decodeImageBarcodes(await page.screenshot());
  const response = await operator.post('/handover', { code: qrCode });

  expect(response.body.status).toBe('delivered');
});

test('a user deletes their account in the browser', async ({ page }) => {
  const recipient = await server.signIn();
  await page.goto(`${server.url}/account-deletion`);

  await page.getByLabel('Phone number or e-mail').fill(recipient.user.email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByRole('heading', { name: 'Enter your code' })).toBeVisible();
  await page.getByLabel('6-digit code').fill(server.smtpServer.getLastCode(recipient.user.email));
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByRole('heading', { name: 'Your account is deleted' })).toBeVisible();
  expect((await recipient.get('/me')).status).toBe(401);
});

test('no public page has an accessibility violation', async ({ page }) => {
  await visitEveryPage(page, async () => expect(await findAccessibilityViolations(page)).toEqual([]));
});

test('no public page scrolls sideways on a small phone', async ({ page }) => {
  await visitEveryPage(page, async () =>
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320),
  );
});

test('the public pages load Inter and everything else from our own host', async ({ page }) => {
  const origins = recordRequestOrigins(page);

  await visitEveryPage(page, () =>
    page.waitForFunction(() => [...document.fonts].some(({ status }) => status === 'loaded')),
  );

  expect([...origins]).toEqual([server.url]);
});
