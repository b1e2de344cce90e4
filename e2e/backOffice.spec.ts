import {
  buildShipmentInput,
  createTestImage,
  requireSuccess,
  retrievePickupCode,
} from '@cornerpost/server/test/fixtures';
import { ADMIN_EMAIL, startProductionServer } from '@cornerpost/server/test/productionServer';
import { test as base, expect } from '@playwright/test';
import { findAccessibilityViolations, recordRequestOrigins } from './support/pageChecks';

const test = base.extend({
  // The production build, on a database that is empty for the first test.
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern here.
    async ({}, use) => {
      const server = await startProductionServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  // Every test fails on a script error, a violation of the Content-Security-Policy or a request to another host.
  page: async ({ page, server }, use) => {
    const origins = recordRequestOrigins(page);
    const pageErrors = [];
    page.on('pageerror', ({ message }) => pageErrors.push(message));
    await page.addInitScript(() =>
      document.addEventListener('securitypolicyviolation', ({ violatedDirective, blockedURI }) => {
        throw new Error(`${violatedDirective} blocked ${blockedURI}`);
      }),
    );
    await use(page);
    expect(pageErrors).toEqual([]);
    expect([...origins]).toEqual([server.url]);
  },
});

test.use({
  viewport: { width: 1440, height: 900 },
  timezoneId: 'Europe/Madrid',
  contextOptions: { reducedMotion: 'reduce' },
});

const clickButton = (scope, name) => scope.getByRole('button', { name, exact: true }).click();
const clickLink = (scope, name) => scope.getByRole('link', { name, exact: true }).click();
const getPanel = (page, name) => page.getByRole('region', { name, exact: true });

async function fillFields(scope, valueByLabel) {
  for (const [label, value] of Object.entries(valueByLabel)) {
    await scope.getByLabel(label, { exact: true }).and(scope.locator('input')).fill(value);
  }
}

async function expectAccessible(page) {
  await expect(page.getByRole('status', { name: 'Loading' })).toHaveCount(0);
  expect.soft(await findAccessibilityViolations(page)).toEqual([]);
}

async function submitDialog(page, buttonName) {
  await clickButton(page.getByRole('dialog'), buttonName);
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function signIn(page, server, contact = ADMIN_EMAIL) {
  await fillFields(page, { 'E-mail or phone number': contact });
  await clickButton(page, 'Send code');
  await expect(page.getByLabel('Code')).toBeVisible();
  await fillFields(page, { Code: server.smtpServer.getLastCode(contact) });
  await clickButton(page, 'Sign in');
}

async function openAsAdmin(page, server, path = '') {
  await page.goto(`${server.url}/back-office/${path}`);
  await signIn(page, server);
}

async function addStaff(page, contact) {
  await clickButton(page, 'Add staff');
  await fillFields(page, { 'E-mail or phone number': contact });
  await clickButton(page, 'Continue');
}

async function setUpPoint(page, operatorContact) {
  await clickLink(page, 'Points');
  await clickLink(page, 'New point');
  await fillFields(page, {
    Name: 'Papelería Girona',
    Address: 'Carrer de Girona 84',
    City: 'Barcelona',
    'Monday closes': '1430',
  });
  await clickButton(page, 'Copy Monday to Tue–Fri');
  await page.getByRole('group', { name: 'Map' }).click();
  await expectAccessible(page);
  await fillFields(page, { 'Friday closes': '13' });
  await page.keyboard.press('Enter');
  await expect(getPanel(page, 'Opening hours')).toContainText('Mon–Thu09:00–14:30Fri09:00–13:00');
  await expect(getPanel(page, 'Position')).toContainText(/41\.\d+, 2\.\d+/);

  await clickButton(page, 'Add lockers');
  await fillFields(page, { 'First label': 'A1', 'Last label': 'A20' });
  await expectAccessible(page);
  await submitDialog(page, 'Add 20 lockers');
  await addStaff(page, operatorContact);
  await submitDialog(page, 'Save roles');
  await expectAccessible(page);
}

async function setUpMerchant(page, staffContact) {
  await clickLink(page, 'Merchants');
  await clickButton(page, 'New merchant');
  await fillFields(page, { Name: 'Librería Norte' });
  await submitDialog(page, 'Save merchant');
  await addStaff(page, staffContact);
  await submitDialog(page, 'Save roles');
}

/** Takes a parcel from creation to hand-over through the API, as the app does. */
async function deliverParcel(server, merchantContact, operatorContact) {
  const [point] = requireSuccess(await server.client.get('/points')).items;
  const merchant = await server.signIn(merchantContact);
  const operator = await server.signIn(operatorContact);
  const { id, trackingNo, recipientEmail } = requireSuccess(
    await merchant.post('/shipments', buildShipmentInput(point, { requireId: true })),
  );
  const [locker] = requireSuccess(await operator.post('/receive/lookup', { trackingNo })).freeLockers;
  requireSuccess(await operator.post('/receive', { trackingNo, lockerId: locker.id }));
  const code = await retrievePickupCode(await server.signIn(recipientEmail), id);
  const photo = (await createTestImage().jpeg().toBuffer()).toString('base64');
  requireSuccess(await operator.post('/handover', { code, idNumber: '12345678Z', photo }));
}

test('a network set up from an empty database delivers a parcel', async ({ page, server }) => {
  await openAsAdmin(page, server);
  await expect(getPanel(page, 'Set up your network')).toBeVisible();
  await setUpPoint(page, 'nuria@example.com');
  await setUpMerchant(page, 'pablo@example.com');

  await deliverParcel(server, 'pablo@example.com', 'nuria@example.com');

  await clickLink(page, 'Overview');
  await expect(getPanel(page, 'Received and delivered').getByRole('application')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('link', { name: '1 Delivered' }).click();
  await clickLink(page, 'Marta García');
  await clickButton(page, 'Show ID photo');
  await expect(page.getByAltText('The collector’s ID')).toHaveJSProperty('naturalWidth', 320);
  await expectAccessible(page);
  await clickLink(page, 'History');
  await expect(page.getByRole('row', { name: 'ID photo viewed' })).toContainText(ADMIN_EMAIL);
  await expectAccessible(page);
});

test('imports a CSV file after matching its columns and naming its bad row', async ({ page, server }) => {
  const text = 'Puntos 2049\nNombre;Address;City;Lat;Lon\nSol;Mayor 1;Madrid;40,41;-3,7\nLuna;Real 2;Vigo;0;0\n';
  await openAsAdmin(page, server, 'points/import');

  await page
    .locator('input[type=file]')
    .setInputFiles({ name: 'puntos.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
  await page.getByLabel('Name', { exact: true }).selectOption('Nombre');
  await fillFields(page, { 'Default time zone': 'Europe/Madrid', 'Default hours': '24/7' });
  await expectAccessible(page);
  await clickButton(page, 'Preview');
  await expect(page.getByRole('row', { name: '4 The coordinates are 0, 0' })).toBeVisible();
  await expectAccessible(page);
  await clickButton(page, 'Import 1 point');
  await clickLink(page, 'See the points');

  await expect(page.getByRole('row', { name: 'Sol Mayor 1 Madrid' })).toBeVisible();
});

test.describe('the point form', () => {
  test.beforeEach(async ({ page, server }) => {
    const point = await server.createPoint();
    await openAsAdmin(page, server, `points/${point.id}/edit`);
  });

  test('shows a failed save while it is scrolled to its end', async ({ page }) => {
    await page.route('**/admin/points/*', (route) =>
      route.request().method() === 'PATCH' ? route.abort() : route.continue(),
    );

    await page.getByLabel('Friday closes').last().press('Enter');

    await expect(page.getByText('Cannot reach the server.')).toBeInViewport();
  });

  test('splits a pasted pair of coordinates', async ({ page, context }) => {
    await context.grantPermissions(['clipboard-write']);
    await page.evaluate(() => navigator.clipboard.writeText('36.7196012, -4.4216034'));

    await page.getByLabel('Latitude').press('ControlOrMeta+V');

    await expect(page.getByLabel('Latitude')).toHaveValue('36.71960');
    await expect(page.getByLabel('Longitude')).toHaveValue('-4.42160');
  });
});

test('corrects the contact of a parcel whose notice failed', async ({ page, server }) => {
  server.smtpServer.rejectRecipient('mrata@example.com', 550);
  const { shipment } = await server.createStoredParcel({ recipientEmail: 'mrata@example.com' });
  await openAsAdmin(page, server, `shipments/${shipment.id}`);
  await expect(getPanel(page, 'Notices')).toContainText('failed');

  await clickButton(page, 'Correct contact');
  await fillFields(page, { 'E-mail': 'marta@example.com' });
  await submitDialog(page, 'Save contact');

  await expect.poll(() => server.smtpServer.getEmailsTo('marta@example.com')).toHaveLength(1);
  await expectAccessible(page);
});

test('keeps the search and the filter of a list across a reload', async ({ page, server }) => {
  await server.createShipment({ recipientName: 'Sara Núñez' });
  await server.createShipment({ recipientName: 'Jordi Puig' });
  await openAsAdmin(page, server, 'shipments');
  await page.getByRole('radiogroup').getByText('Created').click();
  await page.getByRole('searchbox').fill('nunez');
  await expect(page).toHaveURL(/status=created&search=nunez$/);

  await page.reload();

  await expect(page.getByRole('searchbox')).toHaveValue('nunez');
  await expect(page.getByRole('table').getByRole('link')).toHaveText(['Sara Núñez']);
  await expectAccessible(page);
});

test('tells the last admin why they cannot give up the role', async ({ page, server }) => {
  await openAsAdmin(page, server, 'users?role=admin');

  await clickButton(page, 'Edit roles');
  await page.getByRole('checkbox', { name: 'Admin' }).uncheck();
  await clickButton(page, 'Save roles');

  await expect(page.getByRole('dialog')).toContainText('This is the only admin.');
  await expectAccessible(page);
});

test('refuses a sign-in without the admin role', async ({ page, server }) => {
  await page.goto(`${server.url}/back-office/`);

  await signIn(page, server, 'marta@example.com');

  await expect(page.getByRole('alert')).toContainText('That account is not an admin.');
  await expectAccessible(page);
});

test('asks for a new sign-in after 12 hours, and then returns to the same page', async ({ page, server }) => {
  const pageTitle = page.getByRole('heading', { level: 1 });
  await page.clock.install();
  await openAsAdmin(page, server, 'merchants');
  await expect(pageTitle).toHaveText('Merchants');

  await page.clock.fastForward('12:00:00');

  await expect(page.getByRole('alert')).toContainText('Your session has ended.');
  await signIn(page, server);
  await expect(pageTitle).toHaveText('Merchants');
});

test('keeps an unsaved point across the new sign-in', async ({ page, server }) => {
  await page.clock.install();
  await openAsAdmin(page, server, 'points/new');
  await page.getByLabel('Name').fill('Papelería Girona');

  await page.clock.fastForward('12:00:00');
  await signIn(page, server);

  await expect(page.getByLabel('Name')).toHaveValue('Papelería Girona');
});

test('creates one merchant when a save is repeated after a lost response', async ({ page, server }) => {
  await openAsAdmin(page, server, 'merchants');
  await clickButton(page, 'New merchant');
  await page.getByLabel('Name').fill('Calzados Sur');
  await page.route('**/admin/merchants', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await clickButton(page, 'Save merchant');
  await expect(page.getByRole('dialog')).toContainText('Cannot reach the server.');

  await clickButton(page, 'Save merchant');

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Calzados Sur');
  await page.goto(`${server.url}/back-office/merchants`);
  await expect(page.getByRole('link', { name: 'Calzados Sur' })).toHaveCount(1);
});
