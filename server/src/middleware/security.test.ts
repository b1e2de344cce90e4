import { describe, expect, test } from 'vitest';
import { generatePhone, setUpTestServer } from '../../test/suite';

const { client, clock, createShipment } = await setUpTestServer({ transportMode: 'proxy' });
const PAGE_PATHS = ['/privacy', '/account-deletion', '/docs', '/pickup/unknown'];

test.each(['/health', '/points', '/me', '/unknown', ...PAGE_PATHS])(
  '%s has HSTS and forbids sniffing',
  async (path) => {
    expect((await client.get(path)).headers).toMatchObject({
      'strict-transport-security': 'max-age=63072000; includeSubDomains',
      'x-content-type-options': 'nosniff',
    });
  },
);

test('the policy of an API response allows nothing', async () => {
  expect((await client.get('/health')).headers['content-security-policy']).toBe(
    "default-src 'none'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'",
  );
});

test("no page's policy allows inline code or another origin", async () => {
  const trackingPath = new URL((await createShipment()).trackingUrl).pathname;

  for (const path of [...PAGE_PATHS, trackingPath]) {
    const policy = (await client.get(path)).headers['content-security-policy'];
    expect(policy).toContain("default-src 'none'");
    expect(policy).not.toMatch(/unsafe|\*|https?:/);
  }
});

describe('behind a proxy', () => {
  test.each(['http', 'https, http', null])('refuses X-Forwarded-Proto %s', async (protocol) => {
    const response = await client.get('/points', { 'X-Forwarded-Proto': protocol });

    expect(response).toMatchObject({ status: 400, body: { code: 'https_required' } });
  });

  test('answers /health without X-Forwarded-Proto', async () => {
    expect((await client.get('/health', { 'X-Forwarded-Proto': null })).status).toBe(200);
  });

  test.each([
    ['one IPv6 /64', '2001:db8:0:1::N', 429],
    ['one IPv6 address with changing ports', '[2001:db8:0:2::1]:N', 429],
    ['one IPv4 address with changing ports', '192.0.2.1:N', 429],
    ['one address after entries that the client chose', '198.51.100.N, 192.0.2.2', 429],
    ['different IPv6 /64s', '2001:db8:1:N::1', 204],
    ['different IPv4-mapped addresses', '::ffff:203.0.113.N', 204],
  ])("a contact's 11th code from %s (%s) gets %d", async (_, addressPattern, expectedStatus) => {
    const contact = generatePhone();
    let response;
    for (let requestNumber = 1; requestNumber <= 11; requestNumber++) {
      clock.advance({ seconds: 60 });
      const headers = { 'X-Forwarded-For': addressPattern.replace('N', requestNumber) };
      response = await client.post('/auth/code', { contact }, headers);
    }

    expect(response.status).toBe(expectedStatus);
  });
});
