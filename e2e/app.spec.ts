import { decodeImageBarcodes, decodeLabelBarcodes } from '@cornerpost/server/test/labels';
import { test as baseTest, expect } from '@playwright/test';
import { TEST_LOGINS } from '../dev/seed/logins';
import { startDevCommand } from './support/devCommand';
import { recordRequestOrigins } from './support/pageChecks';

// Covers the seed and a bundle from a cold Metro cache.
const STARTUP_TIMEOUT_MS = 420_000;
const ACTION_TIMEOUT_MS = 60_000;
const PHONE_VIEWPORT = { width: 390, height: 844 };

let dev;

const test = baseTest.extend({
  /** Opens a URL in a browser profile of its own. The test fails if any page requests another host or throws. */
  openPage: async ({ browser }, use) => {
    const profiles = [];
    const pageErrors = [];
    await use(async (url) => {
      const context = await browser.newContext({ viewport: PHONE_VIEWPORT });
      context.setDefaultTimeout(ACTION_TIMEOUT_MS);
      profiles.push({ context, origins: recordRequestOrigins(context) });
      context.on('weberror', (webError) => pageErrors.push(webError.error().message));
      // An error that the app's error boundary catches reaches only the console.
      context.on('console', (message) => message.type() === 'error' && console.error(message.text()));
      const page = await context.newPage();
      await page.goto(url);
      return page;
    });

    await Promise.all(profiles.map(({ context }) => context.close()));
    const ownOrigins = [dev.appUrl, dev.apiUrl, dev.inboxUrl];
    const requestedOrigins = profiles.flatMap(({ origins }) => [...origins]);
    expect(requestedOrigins.filter((origin) => !ownOrigins.includes(origin))).toEqual([]);
    expect(pageErrors).toEqual([]);
  },
});

test.beforeAll(async ({ browser }) => {
  test.setTimeout(STARTUP_TIMEOUT_MS);
  dev = await startDevCommand();
  // The first page load makes Metro bundle the app.
  const page = await browser.newPage();
  const [bundle] = await Promise.all([page.waitForResponse(/\.bundle\?/, { timeout: 0 }), page.goto(dev.appUrl)]);
  if (!bundle.ok()) {
    // The browser discards the body of a script that failed to load.
    const failure = await page.request.get(bundle.url(), { timeout: 0 });
    throw new Error(`Metro answered with status ${bundle.status()}: ${await failure.text()}`);
  }
  await page.close();
});

test.afterAll(() => dev?.stop());

function pressButton(page, name) {
  return page.getByRole('button', { name }).click();
}

function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

async function signIn(page, contact) {
  await page.getByLabel('Phone number or e-mail').fill(contact);
  await pressButton(page, 'Send code');
  await page.getByLabel('6-digit code').waitFor();
  const response = await page.request.get(`${dev.inboxUrl}/messages`, { params: { to: contact } });
  const { items: messages } = await response.json();
  await page.getByLabel('6-digit code').fill(messages.find(({ code }) => code).code);
}

/** In the browser preview, printing opens the PDF in a new tab. */
async function printLabel(page) {
  const [pdfTab] = await Promise.all([page.waitForEvent('popup'), pressButton(page, 'Print label')]);
  await pdfTab.waitForURL(/^blob:/, { waitUntil: 'commit' });
  const bytes = await page.evaluate(
    async (url) => new Uint8Array(await (await fetch(url)).arrayBuffer()),
    pdfTab.url(),
  );
  await pdfTab.close();
  return bytes;
}

async function getTop(locator) {
  return (await locator.boundingBox()).y;
}

async function dragVertically(page, { x, y }, distance) {
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x, y + distance, { steps: 10 });
  await page.mouse.up();
}

test('a parcel goes from the merchant through locker A3 to its recipient', async ({ openPage }) => {
  test.slow();
  const recipientEmail = 'lucia.ferrer@example.org';

  const scannedLabel = await test.step('the merchant creates a shipment and opens its label', async () => {
    const merchant = await openPage(dev.appUrl);
    await signIn(merchant, TEST_LOGINS.merchant.contact);
    await openTab(merchant, 'New');
    await merchant.getByLabel('Recipient name').fill('Lucía Ferrer');
    await merchant.getByLabel('E-mail').fill(recipientEmail);
    await merchant.getByLabel('Order reference').fill('#9001');
    await pressButton(merchant, 'Choose pickup point');
    await merchant.getByRole('dialog').getByRole('searchbox').fill('papeleria girona');
    await merchant
      .getByRole('dialog')
      .getByRole('button', { name: /^Papelería Girona/ })
      .click();
    await pressButton(merchant, 'Create shipment');

    const { code128 } = await decodeLabelBarcodes(await printLabel(merchant));
    await expect(merchant.getByText(code128)).toBeVisible();
    return code128;
  });

  const operator = await openPage(dev.appUrl);
  await test.step('the operator scans the label and stores the parcel in A3', async () => {
    await signIn(operator, TEST_LOGINS.operator.contact);
    await operator.getByLabel('Simulated scan').fill(scannedLabel);
    await operator.keyboard.press('Enter');
    await operator.getByRole('radio', { name: 'Locker A3' }).click();
    await pressButton(operator, 'Store in A3');

    await expect(operator.getByText(/^Received today/)).toBeVisible();
  });

  const inbox = await openPage(dev.inboxUrl);
  const newestSubject = inbox.getByRole('article').filter({ hasText: recipientEmail }).getByRole('heading').first();
  await test.step('the notice appears in the inbox', async () => {
    await expect(newestSubject).toHaveText('Your parcel from Librería Norte is ready to collect at Papelería Girona');
  });

  const pickupCode = await test.step('the recipient signs in and sees the code and its QR', async () => {
    const recipient = await openPage(dev.appUrl);
    await signIn(recipient, recipientEmail);
    await pressButton(recipient, /^Librería Norte/);

    const { qrCode } = await decodeImageBarcodes(await recipient.getByLabel('QR of the pickup code').screenshot());
    expect(qrCode).toMatch(/^\d{6}$/);
    await expect(recipient.getByLabel(`Pickup code ${[...qrCode].join(' ')}`)).toBeVisible();
    return qrCode;
  });

  await test.step('the operator hands the parcel over', async () => {
    await openTab(operator, 'Hand over');
    await operator.getByRole('textbox', { name: 'Pickup code' }).fill(pickupCode);
    await expect(operator.getByText('Lucía Ferrer')).toBeVisible();
    await expect(operator.getByText('A3', { exact: true }).last()).toBeVisible();
    await pressButton(operator, 'Confirm hand-over');

    await expect(operator.getByText(/^Collected today/)).toBeVisible();
    await expect(newestSubject).toHaveText('Your parcel from Librería Norte was collected at Papelería Girona');
  });
});

test('the real map and the real bottom sheet follow taps and drags', async ({ openPage }) => {
  const page = await openPage(dev.appUrl);
  await signIn(page, TEST_LOGINS.recipient.contact);
  await openTab(page, 'Points');
  const map = page.getByTestId('map');
  const pin = map.getByLabel('Quiosco Diagonal');
  const address = page.getByText('Avinguda Diagonal 412, Barcelona');

  await test.step('the map opens on the nearest point', async () => {
    await expect(page.getByText('Nearest', { exact: true })).toBeInViewport();
    await expect(map.locator('svg path').first()).toBeInViewport();
  });

  await test.step('a drag pans the map', async () => {
    // hover() waits until its element has stopped moving.
    await pin.hover();
    const initialTop = await getTop(pin);
    await dragVertically(page, { x: 20, y: 200 }, 120);

    await expect.poll(() => getTop(pin)).toBeGreaterThan(initialTop + 60);
  });

  await test.step('a pin opens the sheet of its point', async () => {
    await pin.click();

    await expect(address).toBeInViewport();
    await expect(page.getByRole('button', { name: 'Directions' })).toBeInViewport();
  });

  await test.step('a drag expands the sheet', async () => {
    await address.hover();
    await dragVertically(page, await address.boundingBox(), -450);

    await expect.poll(() => getTop(address)).toBeLessThan(200);
  });

  await test.step('a tap on the handle collapses the sheet', async () => {
    await page.getByRole('button', { name: 'Expand or collapse' }).click();

    await expect.poll(() => getTop(address)).toBeGreaterThan(400);
  });
});

test('stopping the dev command closes all of its ports', async () => {
  expect(await dev.listOpenPorts()).toHaveLength(5);

  await dev.stop();

  expect(await dev.listOpenPorts()).toEqual([]);
});
