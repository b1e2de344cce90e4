import { startProductionServer } from '@cornerpost/server/test/productionServer';
import { expect, test } from '@playwright/test';
import { recordRequestOrigins } from './support/pageChecks';

let server;

test.beforeAll(async () => {
  server = await startProductionServer();
});

test.afterAll(() => server.stop());

test('the API reference renders from our own host, within its security policy', async ({ page }) => {
  const origins = recordRequestOrigins(page);
  const consoleMessages = [];
  page.on('console', (message) => consoleMessages.push(message.text()));

  await page.goto(`${server.url}/docs`);

  await expect(page.getByText('Create a shipment', { exact: true })).toBeVisible();
  expect([...origins]).toEqual([server.url]);
  expect(consoleMessages).toEqual([]);
});

test('a merchant calls the API from the reference with an API key', async ({ page }) => {
  const merchant = await server.signInMerchant();
  const { trackingNo } = await server.createShipment({ merchant });
  const { body: apiKey } = await merchant.post('/api-keys');
  await page.goto(`${server.url}/docs`);

  await page.getByRole('button', { name: 'Authorize', exact: true }).click();
  await page.getByRole('textbox').fill(apiKey.key);
  await page.getByRole('button', { name: 'Apply credentials' }).click();
  await page.getByText('Close', { exact: true }).click();
  await page.getByText('List and search shipments').click();
  await page.getByRole('button', { name: 'Try it out' }).click();
  await page.getByRole('button', { name: 'Execute' }).click();

  await expect(page.getByText(trackingNo)).toBeVisible();
});
