import { parseOptions } from '../src/modules/cornerpost/options';
import { buildNewShipment } from '../src/providers/cornerpost/newShipment';

function buildOptions(apiUrl) {
  return { apiUrl, apiKey: 'cpk_test', webhookSecret: 'whsec_test', backendUrl: 'https://store.example' };
}

test('refuses an apiUrl that would carry the API key unencrypted', () => {
  expect(() => parseOptions(buildOptions('http://cornerpost.example'))).toThrow('Expected https');
});

test('names apiUrl when it has no scheme', () => {
  expect(() => parseOptions(buildOptions('cornerpost.example'))).toThrow('apiUrl');
});

test.each(['https://cornerpost.example', 'http://localhost:3000'])('accepts the apiUrl %s', (apiUrl) => {
  expect(parseOptions(buildOptions(apiUrl))).toMatchObject({ apiUrl });
});

test('submits no phone number with the default options', () => {
  const { hasWhatsAppConsent } = parseOptions(buildOptions('https://cornerpost.example'));
  const order = { id: 'order_7QK3ZD', display_id: 1042, email: 'marta@example.com' };

  const shipment = buildNewShipment(order, {}, hasWhatsAppConsent, { phone: '+34612345678' });

  expect(shipment.recipientPhone).toBeNull();
});
