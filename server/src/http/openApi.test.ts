import { Validator } from '@seriousme/openapi-schema-validator';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../../test/suite';

const server = await setUpTestServer();
const { body: document } = await server.client.get('/openapi.json');
const operations = Object.values(document.paths).flatMap(Object.values);

test('a third-party validator accepts the document', async () => {
  expect(await new Validator().validate(structuredClone(document))).toEqual({ valid: true });
});

test('every operation is in exactly one section', () => {
  expect(operations.filter(({ tags }) => tags.length !== 1).map(({ operationId }) => operationId)).toEqual([]);
});

test('every operationId is unique', () => {
  const operationIds = operations.map(({ operationId }) => operationId);

  expect(operationIds).toEqual([...new Set(operationIds)]);
});

test('documents the webhook payload', () => {
  expect(document.webhooks.shipmentStatusChanged.post.requestBody.content).toEqual({
    'application/json': { schema: { $ref: '#/components/schemas/WebhookPayload' } },
  });
});
