import { startProductionServer } from '@cornerpost/server/test/productionServer';
import { expect, test } from '@playwright/test';
import { startCheckoutServer } from '../dev/checkout/server';
import { findAccessibilityViolations, recordRequestOrigins } from './support/pageChecks';

const MARKUP_NAME = '<img src=x> & Hijos';

let server;
let checkout;
let malagaPoint;

test.beforeAll(async () => {
  server = await startProductionServer();
  checkout = await startCheckoutServer({ port: 0, serverUrl: server.url });
  malagaPoint = await server.createPoint({
    name: 'Farmacia Larios',
    address: 'Calle Marqués de Larios 4',
    city: 'Málaga',
    lat: 36.7196,
    lon: -4.4216,
  });
  await server.createPoint({ name: 'Papelería Girona' });
  await server.createPoint({ name: MARKUP_NAME, lat: 41.4 });
});

test.afterAll(() => Promise.all([checkout.close(), server.stop()]));

async function openModal(page) {
  await page.goto(checkout.url);
  await page.getByRole('button', { name: 'Choose a pickup point' }).click();
  return page.getByRole('dialog').frameLocator('iframe');
}

async function choosePoint(map, name) {
  await map.getByRole('button', { name }).click();
  await map.getByRole('button', { name: 'Choose this point' }).click();
}

/** Sends no keyup: Playwright can wait forever for one whose frame the keydown has removed. */
function pressClosingKey(page, key) {
  return page.keyboard.down(key);
}

test('the modal hands the chosen point to the host page and closes', async ({ page }) => {
  await choosePoint(await openModal(page), 'Farmacia Larios');

  const { active, lockerIds, ...expectedPoint } = malagaPoint;
  await expect(page.locator('[name=pointId]')).toHaveValue(malagaPoint.id);
  expect(JSON.parse(await page.getByRole('status').textContent())).toEqual(expectedPoint);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a container rendered after the script loads opens, closes and opens again', async ({ page }) => {
  await page.goto(checkout.url);
  const form = page.getByRole('form', { name: 'Inline' });
  const map = form.frameLocator('iframe');

  await form.getByRole('checkbox').check();
  await expect(map.getByText('3 points in view')).toBeVisible();
  await form.getByRole('checkbox').uncheck();
  await expect(form.locator('iframe')).toHaveCount(0);
  await form.getByRole('checkbox').check();
  await choosePoint(map, 'Farmacia Larios');

  await expect(form.getByText('Farmacia Larios')).toBeVisible();
});

test('a point can be chosen with the keyboard alone', async ({ page }) => {
  await page.goto(checkout.url);
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await expect(page.frameLocator('iframe').getByRole('combobox')).toBeFocused();

  await page.keyboard.type('malaga');
  for (const key of ['Enter', 'Tab', 'Enter', 'Tab', 'Tab']) {
    await page.keyboard.press(key);
  }
  await pressClosingKey(page, 'Enter');

  await expect(page.locator('[name=pointId]')).toHaveValue(malagaPoint.id);
});

test('Escape closes the modal and returns the focus to its button, which opens it again', async ({ page }) => {
  const map = await openModal(page);
  await expect(map.getByRole('combobox')).toBeFocused();

  await pressClosingKey(page, 'Escape');
  await expect(page.getByRole('button', { name: 'Choose a pickup point' })).toBeFocused();
  await page.keyboard.press('Enter');

  await expect(map.getByText('3 points in view')).toBeVisible();
});

test('a cluster opens into pins, and a pin shows the hours of its point', async ({ page }) => {
  const map = await openModal(page);

  await map.getByTitle('2 points').click();
  await map.getByTitle('Papelería Girona').click();

  await expect(map.getByRole('heading', { name: 'Papelería Girona' })).toBeVisible();
  await expect(map.getByRole('row', { name: 'Sat–Sun Closed' })).toBeVisible();
});

test('the search finds a point by its street', async ({ page }) => {
  const map = await openModal(page);

  await map.getByRole('combobox').fill('marques de larios');
  await page.keyboard.press('Enter');

  await expect(map.getByRole('heading', { name: 'Farmacia Larios' })).toBeFocused();
});

test('the wheel scrolls the host page over an inline map', async ({ page }) => {
  await page.goto(checkout.url);
  await page.getByRole('checkbox').check();
  await page
    .frameLocator('iframe')
    .getByRole('region', { name: 'Map' })
    .hover({ position: { x: 20, y: 20 } });
  const initialScrollY = await page.evaluate(() => scrollY);

  await page.mouse.wheel(0, 100);

  await expect.poll(() => page.evaluate(() => scrollY)).toBeGreaterThan(initialScrollY);
});

test('Cornerpost.openMap starts in the given city and resolves to null when closed', async ({ page }) => {
  await page.goto(checkout.url);

  const result = page.evaluate(() => window.Cornerpost.openMap({ city: 'barcelona' }));
  await expect(page.frameLocator('iframe').getByText('2 points in view')).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();

  expect(await result).toBeNull();
});

test('a message from another origin chooses no point', async ({ page }) => {
  const map = await openModal(page);

  await page.evaluate(() => window.postMessage({ type: 'select', point: { id: 'other' } }, '*'));
  await choosePoint(map, 'Farmacia Larios');

  await expect(page.locator('[name=pointId]')).toHaveValue(malagaPoint.id);
});

test('markup in the name of a point stays text', async ({ page }) => {
  const map = await openModal(page);

  await expect(map.getByText(MARKUP_NAME)).toBeVisible();
});

test('a failed load offers to try again', async ({ page }) => {
  await page.route('**/points', (route) => route.fulfill({ status: 503 }), { times: 1 });
  const map = await openModal(page);

  await map.getByRole('button', { name: 'Try again' }).click();

  await expect(map.getByText('3 points in view')).toBeVisible();
});

test('the map requests nothing from another host', async ({ page }) => {
  const origins = recordRequestOrigins(page);

  await choosePoint(await openModal(page), 'Farmacia Larios');

  expect(origins).toEqual(new Set([checkout.url, server.url]));
});

test('the list, the search and the details pass axe on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto(`${server.url}/embed/map`);

  await page.getByRole('combobox').fill('mal');
  expect(await findAccessibilityViolations(page)).toEqual([]);

  await page.getByRole('option', { name: 'Málaga 1 point' }).click();
  await page.getByRole('button', { name: 'Farmacia Larios' }).click();
  expect(await findAccessibilityViolations(page)).toEqual([]);
});
