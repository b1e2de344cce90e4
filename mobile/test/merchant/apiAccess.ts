import { screen, waitFor } from '@testing-library/react-native';
import { pressButton, server, typeText } from '../harness';
import { openApiAccess, readAllStoredText } from './steps';

describe('API access', () => {
  // The test server's webhook sender is a fake, so nothing is sent to this address.
  const ENDPOINT_URL = 'https://shop.example/hooks';

  async function addEndpoint(url) {
    await pressButton('Add endpoint');
    await typeText('Endpoint address', url);
    await pressButton('Add');
  }

  async function copySecret(clipboard) {
    await pressButton('Copy');
    return clipboard.copyText.mock.lastCall[0];
  }

  async function signInMerchantWithEndpoint() {
    const merchant = await server.signInMerchant();
    await merchant.post('/webhook-endpoints', { url: ENDPOINT_URL });
    return merchant;
  }

  test('copies a new key that the API accepts', async () => {
    const { clipboard } = await openApiAccess(await server.signInMerchant());

    await pressButton('Create key');

    expect(await server.sendRequest(await copySecret(clipboard), 'get', '/shipments')).toMatchObject({ status: 200 });
  });

  test('keeps a new key neither on screen after Done nor in storage', async () => {
    const { clipboard } = await openApiAccess(await server.signInMerchant());
    await pressButton('Create key');
    const key = await copySecret(clipboard);

    await pressButton('Done');

    await screen.findByText(`Key ending in ${key.slice(-4)}`);
    await waitFor(() => expect(screen.queryByText(key)).not.toBeOnTheScreen());
    expect(await readAllStoredText()).not.toContain(key);
  });

  test('revokes a key', async () => {
    const merchant = await server.signInMerchant();
    const { key, lastFour } = (await merchant.post('/api-keys')).body;
    await openApiAccess(merchant);

    await pressButton(`Revoke key ending in ${lastFour}`);
    await pressButton('Revoke');

    await waitFor(() => expect(screen.queryByText(`Key ending in ${lastFour}`)).not.toBeOnTheScreen());
    expect(await server.sendRequest(key, 'get', '/shipments')).toMatchObject({ status: 401 });
  });

  test("shows a new endpoint's signing secret without storing it", async () => {
    const { clipboard } = await openApiAccess(await server.signInMerchant());

    await addEndpoint(ENDPOINT_URL);

    await screen.findByText('Nothing sent yet');
    expect(await copySecret(clipboard)).toMatch(/^whsec_/);
    expect(await readAllStoredText()).not.toContain('whsec_');
  });

  test("shows the server's refusal of an address beside the field, and keeps the text", async () => {
    await openApiAccess(await server.signInMerchant());
    const localUrl = (await server.getUrl()).replace('http:', 'https:');

    await addEndpoint(localUrl);

    expect(await screen.findByRole('alert')).toHaveTextContent(/^Enter a public address/);
    expect(screen.getByLabelText('Endpoint address')).toHaveDisplayValue(localUrl);
  });

  test('shows a successful last delivery', async () => {
    const merchant = await signInMerchantWithEndpoint();
    await server.createShipment({ merchant });
    await server.runDueJobs();

    await openApiAccess(merchant);

    expect(screen.getByText('Last delivery succeeded')).toBeVisible();
  });

  test('shows why the last delivery failed', async () => {
    const merchant = await signInMerchantWithEndpoint();
    await server.queryRows('update webhook_endpoints set last_delivery = $1 where merchant_id = $2', [
      { at: new Date(), statusCode: 503, error: 'HTTP 503' },
      merchant.user.merchantId,
    ]);

    await openApiAccess(merchant);

    expect(screen.getByText('Last delivery failed: HTTP 503')).toBeVisible();
  });

  test('removes an endpoint', async () => {
    const merchant = await signInMerchantWithEndpoint();
    await openApiAccess(merchant);

    await pressButton(`Remove ${ENDPOINT_URL}`);
    await pressButton('Remove');

    await waitFor(() => expect(screen.queryByText(ENDPOINT_URL)).not.toBeOnTheScreen());
    expect((await merchant.get('/webhook-endpoints')).body.items).toEqual([]);
  });

  test("copies an embed snippet that loads the app's own server", async () => {
    const { apiUrl, clipboard } = await openApiAccess(await server.signInMerchant());

    await pressButton('Copy snippet');

    expect(clipboard.copyText).toHaveBeenCalledWith(expect.stringContaining(`<script src="${apiUrl}/embed.js"`));
  });
});
