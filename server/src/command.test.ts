import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { afterAll, expect, test } from 'vitest';
import { createTestDatabase } from '../test/database';
import { describeFailure } from './command';

const database = await createTestDatabase();
const client = new pg.Client(database.url);
await client.connect();
afterAll(async () => {
  await client.end();
  await database.drop();
});

function describeQueryFailure(query) {
  return drizzle(client).execute(query).catch(describeFailure);
}

test("describes a failed query by PostgreSQL's message, without its parameters", async () => {
  expect(await describeQueryFailure(sql`select from users where email = ${'marta@example.com'}`)).toBe(
    'PostgreSQL error 42P01: relation "users" does not exist',
  );
});

test('omits a message in which PostgreSQL quotes a parameter', async () => {
  const description = await describeQueryFailure(sql`select ${'marta@example.com'}::uuid`);

  expect(description).toContain('22P02');
  expect(description).not.toContain('marta');
});
