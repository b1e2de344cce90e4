import { createTestDatabase, queryDatabase } from '@cornerpost/server/test/database';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { prepareDatabase } from './database';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

afterEach(() => database.drop());

function insertUser(email) {
  return queryDatabase(
    database.url,
    `insert into users (email, notify_channel, created_at) values ($1, 'email', now())`,
    [email],
  );
}

function listUsers() {
  return queryDatabase(database.url, 'select email from users');
}

test('creates a missing database', async () => {
  await database.drop();

  await prepareDatabase(database.url, () => insertUser('first@example.com'));

  expect(await listUsers()).toEqual([{ email: 'first@example.com' }]);
});

test('seeds once', async () => {
  await prepareDatabase(database.url, () => insertUser('first@example.com'));

  await prepareDatabase(database.url, () => insertUser('second@example.com'));

  expect(await listUsers()).toEqual([{ email: 'first@example.com' }]);
});

test('replaces an interrupted seed', async () => {
  const interruptedRun = prepareDatabase(database.url, async () => {
    await insertUser('partial@example.com');
    throw new Error('interrupted');
  });
  await expect(interruptedRun).rejects.toThrow('interrupted');

  await prepareDatabase(database.url, () => insertUser('complete@example.com'));

  expect(await listUsers()).toEqual([{ email: 'complete@example.com' }]);
});
