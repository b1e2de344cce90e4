import { timingSafeEqual } from 'node:crypto';
import { createTextSchema } from '@cornerpost/contracts';
import { z } from 'zod';
import { createFieldError, DomainError } from '../../errors';
import { createRouter, defineRoute } from '../../http/router';
import { computeHmac, hashToken } from '../../secrets';
import { listMessageStatuses } from './payload';
import { applyMessageStatus } from './service';

// Meta batches statuses into payloads of up to 3 MB.
const MAX_PAYLOAD_BYTES = 3 * 1024 * 1024;
const MAX_PARAMETER_LENGTH = 1000;

const parameterSchema = createTextSchema(MAX_PARAMETER_LENGTH);

/** Hashing gives both values the same length, which `timingSafeEqual` requires. */
function matchesSecret(actual: string | undefined, expected: string): boolean {
  return timingSafeEqual(hashToken(actual ?? ''), hashToken(expected));
}

export const whatsAppRoutes = createRouter();

whatsAppRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/webhooks/whatsapp',
    access: 'public',
    operationId: 'verifyWhatsAppWebhook',
    summary: "Answer the WhatsApp Cloud API's verification request",
    request: {
      query: z.object({ 'hub.verify_token': parameterSchema.optional(), 'hub.challenge': parameterSchema.default('') }),
    },
    responses: {
      200: { description: 'The value of hub.challenge.', content: { 'text/plain': { schema: z.string() } } },
    },
  }),
  (c) => {
    const query = c.req.valid('query');
    if (!matchesSecret(query['hub.verify_token'], c.var.deps.config.whatsAppWebhook.verifyToken)) {
      throw new DomainError('forbidden', 'hub.verify_token does not match');
    }
    return c.text(query['hub.challenge'], 200);
  },
);

whatsAppRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/webhooks/whatsapp',
    access: 'public',
    operationId: 'receiveWhatsAppStatuses',
    summary: 'Receive message statuses, signed in X-Hub-Signature-256, from the WhatsApp Cloud API',
    maxBodyBytes: MAX_PAYLOAD_BYTES,
    // Not a zod schema, which would parse the body before its signature is checked.
    request: { body: { required: true, content: { 'application/json': { schema: { type: 'object' } } } } },
    responses: { 200: { description: 'The payload is accepted, whether or not it matches a notice.' } },
  }),
  async (c) => {
    const { deps } = c.var;
    const signature = computeHmac(
      Buffer.from(deps.config.whatsAppWebhook.appSecret),
      Buffer.from(await c.req.arrayBuffer()),
    );
    if (!matchesSecret(c.req.header('X-Hub-Signature-256'), `sha256=${signature.toString('hex')}`)) {
      throw new DomainError('unauthenticated', 'X-Hub-Signature-256 does not match the body');
    }
    const payload = await c.req.json<unknown>().catch(() => {
      throw createFieldError('body', 'Malformed JSON in request body');
    });
    for (const status of listMessageStatuses(payload)) {
      await applyMessageStatus(deps, status);
    }
    return c.body(null, 200);
  },
);
