import {
  MAX_WEBHOOK_ENDPOINTS,
  type CreatedWebhookEndpoint,
  type WebhookDelivery,
  type WebhookEndpoint,
  type WebhookPayload,
} from '@cornerpost/contracts';
import { getUnixTime } from 'date-fns/getUnixTime';
import { Webhook } from 'standardwebhooks';
import { runTransaction, type Executor } from '../../db/client';
import { acquireLocks } from '../../db/locks';
import type { Dependencies } from '../../dependencies';
import { createFieldError, requireFound } from '../../errors';
import { computeHmac, type Keys } from '../../secrets';
import { hasPrivateHost } from './privateHosts';
import { deleteEndpoint, insertEndpoint, selectEndpoints, updateLastDelivery, type EndpointRow } from './queries';

export {
  insertRetryJob as queueWebhookRetry,
  selectEndpoint as findWebhookEndpoint,
  type EndpointRow,
} from './queries';

function deriveSigningSecret(keys: Keys, endpointId: string): string {
  return `whsec_${computeHmac(keys.webhookSecret, endpointId).toString('base64')}`;
}

function toWebhookEndpoint({ id, url, createdAt, lastDelivery }: EndpointRow): WebhookEndpoint {
  return { id, url, createdAt: createdAt.toISOString(), lastDelivery };
}

export async function createWebhookEndpoint(
  { db, clock, config }: Dependencies,
  merchantId: string,
  url: string,
): Promise<CreatedWebhookEndpoint> {
  if (hasPrivateHost(url)) {
    throw createFieldError('url', 'Enter a public address; a private or local one cannot be reached');
  }
  const endpoint = await runTransaction(db, async (tx) => {
    await acquireLocks(tx, [`webhook-endpoints:${merchantId}`]);
    if ((await selectEndpoints(tx, merchantId)).length >= MAX_WEBHOOK_ENDPOINTS) {
      throw createFieldError('url', `You can have ${MAX_WEBHOOK_ENDPOINTS} endpoints at most; remove one first`);
    }
    return insertEndpoint(tx, { merchantId, url, createdAt: clock.now() });
  });
  return { ...toWebhookEndpoint(endpoint), secret: deriveSigningSecret(config.keys, endpoint.id) };
}

export async function listWebhookEndpoints(db: Executor, merchantId: string): Promise<WebhookEndpoint[]> {
  return (await selectEndpoints(db, merchantId)).map(toWebhookEndpoint);
}

export async function removeWebhookEndpoint(db: Executor, merchantId: string, endpointId: string): Promise<void> {
  requireFound(await deleteEndpoint(db, merchantId, endpointId), `webhook endpoint ${endpointId}`);
}

/** Makes one signed attempt and records its result on the endpoint. */
export async function sendWebhook(
  { db, clock, config, webhookSender }: Dependencies,
  endpoint: EndpointRow,
  payload: WebhookPayload,
): Promise<WebhookDelivery> {
  // A shipment reaches each status at most once, so this id is unique and the same in every attempt.
  const webhookId = `${payload.data.id}_${payload.data.status}`;
  const body = JSON.stringify(payload);
  const sentAt = clock.now();
  const headers = {
    'content-type': 'application/json',
    'user-agent': 'Cornerpost-Webhooks',
    'webhook-id': webhookId,
    'webhook-timestamp': String(getUnixTime(sentAt)),
    'webhook-signature': new Webhook(deriveSigningSecret(config.keys, endpoint.id)).sign(webhookId, sentAt, body),
  };

  const result = await webhookSender.send({ url: endpoint.url, headers, body });
  const delivery = { at: sentAt.toISOString(), ...result };
  await updateLastDelivery(db, endpoint.id, delivery);
  return delivery;
}
