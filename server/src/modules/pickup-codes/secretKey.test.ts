import { expect, test } from 'vitest';
import { getNoticeEmails, readPickupPath } from '../../../test/notices';
import { retrievePickupCode, setUpTestServer } from '../../../test/suite';
import { deriveKeys, generateToken } from '../../secrets';

const server = await setUpTestServer();

function replaceSecretKey() {
  server.deps.config.keys = deriveKeys(Buffer.from(generateToken()));
}

test('the app gets an error, not a wrong code, under another SECRET_KEY', async () => {
  const { recipient, shipment } = await server.createReadyParcel();

  replaceSecretKey();

  await expect(retrievePickupCode(recipient, shipment.id)).rejects.toThrow('status 500');
  expect(server.logLines.join()).toContain('SecretKeyMismatchError');
});

test('the pickup page shows an error, not a wrong code, under another SECRET_KEY', async () => {
  const { shipment } = await server.createStoredParcel();
  await server.runDueJobs();
  const pickupPath = readPickupPath(getNoticeEmails(server, shipment.recipientEmail)[0]);

  replaceSecretKey();

  expect((await server.client.get(pickupPath)).status).toBe(500);
});
