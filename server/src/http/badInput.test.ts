import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { DEEPLY_NESTED_ARRAY, listOperations, replaceField, sendRequest } from '../../test/openApiOperations';
import { setUpTestServer } from '../../test/suite';
import { createValidRequestFactories } from '../../test/validRequests';
import { postSignedWebhook } from '../../test/whatsAppApi';

const server = await setUpTestServer();
const { client } = server;
const operations = listOperations((await client.get('/openapi.json')).body);
const requestFactories = createValidRequestFactories(server);

const SEED = 20490108;
const LONG_TEXT = '?'.repeat(3000);
const LATIN1_TEXT = Buffer.from('García', 'latin1');
const ENCODED_LONE_SURROGATE = Buffer.from([0xed, 0xa0, 0x80]);

const INVALID_JSON_BY_TYPE = {
  string: ['a\0b', 'a\ud800b', LONG_TEXT, 42, true, [], {}],
  number: ['1', 1e308, true, [], {}],
  boolean: ['true', 1, [], {}],
  array: ['text', 42, {}],
  object: ['text', 42, null, []],
};

const INVALID_TEXT_BY_KIND = {
  uuid: ['1', `${randomUUID()}0`],
  date: ['2049-02-30', '0000-01-01', '2049-1-8', '2049-01-08T10:00:00Z'],
  integer: ['0', '-1', '1.5', '1e30', 'NaN'],
};

function listInvalidValues({ location, keys, schema }) {
  if (location === 'header') {
    return [LONG_TEXT];
  }
  const [type] = [schema.type].flat();
  return [
    ...(location === 'body' ? [...INVALID_JSON_BY_TYPE[type], DEEPLY_NESTED_ARRAY] : ['a\0b', LONG_TEXT]),
    ...(INVALID_TEXT_BY_KIND[schema.format ?? type] ?? []),
    ...(schema.enum ? ['constructor'] : []),
    ...(keys[0] === 'cursor' ? [randomUUID()] : []),
  ];
}

function createValueArbitrary({ location }) {
  const text = fc.oneof(fc.string({ minLength: 3 }), fc.string({ unit: 'binary', minLength: 3 }));
  return { body: fc.oneof(text, fc.jsonValue()), header: fc.string() }[location] ?? text;
}

describe.each(operations)('$operationId', (operation) => {
  const { operationId, fields } = operation;
  let request;

  beforeAll(async () => {
    expect(requestFactories).toHaveProperty(operationId);
    request = await requestFactories[operationId]();
  });

  test('answers 400 and names the field when one field of a valid request is invalid', async () => {
    for (const field of fields) {
      const fieldPath = field.keys.join('.');
      for (const value of listInvalidValues(field)) {
        const { status, body } = await sendRequest(operation, replaceField(request, field, value));
        expect({ status, path: body.issues?.[0].path }, `${fieldPath} = ${JSON.stringify(value).slice(0, 40)}`).toEqual(
          {
            status: 400,
            path: expect.stringContaining(fieldPath),
          },
        );
      }
    }

    expect((await sendRequest(operation, request)).status).toBeLessThan(300);
  });

  test('answers no random value with a server error', async () => {
    for (const field of fields) {
      for (const value of fc.sample(createValueArbitrary(field), { seed: SEED + fields.indexOf(field), numRuns: 4 })) {
        const { status } = await sendRequest(operation, replaceField(request, field, value));
        expect(status, `${field.keys.join('.')} = ${JSON.stringify(value)}`).toBeLessThan(500);
      }
    }
  });

  test('answers 400 to bytes that are not UTF-8 or not JSON', async () => {
    const urlFields = fields.filter(({ location }) => ['path', 'query'].includes(location));
    const invalidRequests = urlFields.flatMap((field) =>
      [LATIN1_TEXT, ENCODED_LONE_SURROGATE].map((value) => replaceField(request, field, value)),
    );
    if (fields.some(({ location }) => location === 'body')) {
      const json = JSON.stringify({ ...request.body, note: 'García' });
      for (const body of [Buffer.from(json, 'latin1'), json.slice(0, -1), '']) {
        invalidRequests.push({ ...request, body, header: { 'Content-Type': 'application/json' } });
      }
    }

    for (const invalidRequest of invalidRequests) {
      expect((await sendRequest(operation, invalidRequest)).status).toBe(400);
    }
  });
});

test('answers 400 to a JSON body under another Content-Type', async () => {
  const user = await server.signIn();

  const response = await user.patch('/me', Buffer.from('{"name":"Marta"}'), { 'Content-Type': 'text/plain' });

  expect(response).toMatchObject({ status: 400, body: { issues: [{ path: 'Content-Type' }] } });
});

test("answers 400 to another merchant's shipment as the cursor", async () => {
  const { id } = await server.createShipment();
  const merchant = await server.signInMerchant();

  expect((await merchant.get(`/shipments?cursor=${id}`)).status).toBe(400);
});

test('accepts any signed JSON on the WhatsApp webhook', async () => {
  for (const payload of fc.sample(fc.jsonValue(), { seed: SEED, numRuns: 20 })) {
    expect((await postSignedWebhook(client, payload)).status).toBe(200);
  }
});

describe.each(['a%00b', '%ED%A0%80', 'Garc%EDa', '%', 'x'.repeat(3000)])('pages, invalid value %#', (value) => {
  test.each(['/track', '/pickup'])('%s answers 404 to it as the token', async (path) => {
    expect((await client.get(`${path}/${value}`)).status).toBe(404);
  });

  test.each([
    ['/account-deletion', 'contact'],
    ['/account-deletion/confirm', 'code=123456&contact'],
    ['/account-deletion/confirm', 'contact=marta%40example.com&code'],
  ])('%s answers 400 to it after %s=', async (path, formPrefix) => {
    const headers = { 'Content-Type': 'application/x-www-form-urlencoded' };

    expect((await client.post(path, Buffer.from(`${formPrefix}=${value}`), headers)).status).toBe(400);
  });
});
