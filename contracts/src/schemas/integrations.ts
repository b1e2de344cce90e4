import { z } from 'zod';
import { SHIPMENT_STATUSES } from '../rules/shipmentStatus';
import { createTextSchema, idSchema, timestampSchema } from './fields';
import { shipmentSchema } from './shipments';

export const MAX_WEBHOOK_ENDPOINTS = 10;
const MAX_URL_LENGTH = 2000;

const apiKeySchema = z.object({ id: idSchema, lastFour: z.string(), createdAt: timestampSchema });
export type ApiKey = z.infer<typeof apiKeySchema>;

export const apiKeyListSchema = z.object({ items: z.array(apiKeySchema) });

export const createdApiKeySchema = apiKeySchema.extend({ key: z.string().describe('Shown only in this response.') });
export type CreatedApiKey = z.infer<typeof createdApiKeySchema>;

export const newWebhookEndpointSchema = z.object({
  url: createTextSchema(MAX_URL_LENGTH).pipe(
    z.url({ protocol: /^https$/, error: 'Enter an address that starts with https://' }),
  ),
});

const webhookDeliverySchema = z.object({
  at: timestampSchema,
  statusCode: z.int().nullable().describe('Null when the endpoint sent no response.'),
  error: z.string().nullable().describe('Null when the delivery succeeded.'),
});
export type WebhookDelivery = z.infer<typeof webhookDeliverySchema>;

const webhookEndpointSchema = z.object({
  id: idSchema,
  url: z.string(),
  createdAt: timestampSchema,
  lastDelivery: webhookDeliverySchema.nullable(),
});
export type WebhookEndpoint = z.infer<typeof webhookEndpointSchema>;

export const webhookEndpointListSchema = z.object({ items: z.array(webhookEndpointSchema) });

export const createdWebhookEndpointSchema = webhookEndpointSchema.extend({
  secret: z.string().describe('The Standard Webhooks signing secret. Shown only in this response.'),
});
export type CreatedWebhookEndpoint = z.infer<typeof createdWebhookEndpointSchema>;

export const webhookHeadersSchema = z.object({
  'webhook-id': z.string().describe('Identifies the event. It is the same in every retry.'),
  'webhook-timestamp': z.string().describe('The time of this attempt, in Unix seconds.'),
  'webhook-signature': z.string().describe('"v1," and the base64 HMAC-SHA256 of "id.timestamp.body".'),
});

export const webhookPayloadSchema = z
  .object({
    type: z.enum(SHIPMENT_STATUSES.map((status) => `shipment.${status}` as const)),
    timestamp: timestampSchema.describe('When the status changed.'),
    data: shipmentSchema,
  })
  .meta({ id: 'WebhookPayload' });
export type WebhookPayload = z.infer<typeof webhookPayloadSchema>;
