import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { POINT_INPUT, setUpTestServer } from '../../../test/suite';

const server = await setUpTestServer();
const admin = await server.signInAdmin();

async function listPublicPointIds() {
  return (await server.client.get('/points')).body.items.map(({ id }) => id);
}

async function searchPointNames(query) {
  return (await admin.get(`/admin/points?${new URLSearchParams(query)}`)).body.items.map(({ name }) => name);
}

describe('GET /points', () => {
  test('lists an active point without a sign-in', async () => {
    const { id } = await server.createPoint();

    const response = await server.client.get('/points');

    expect(response.body.items).toContainEqual({ id, ...POINT_INPUT });
  });

  test('drops a point as soon as it is deactivated', async () => {
    const point = await server.createPoint();
    await listPublicPointIds();

    await admin.patch(`/admin/points/${point.id}`, { active: false });

    expect(await listPublicPointIds()).not.toContain(point.id);
  });

  test('answers 304 to the current ETag', async () => {
    const { headers } = await server.client.get('/points');

    expect((await server.client.get('/points', { 'If-None-Match': headers.etag })).status).toBe(304);
  });

  test('answers 200 to the ETag from before a change', async () => {
    const { headers } = await server.client.get('/points');
    await server.createPoint();

    expect((await server.client.get('/points', { 'If-None-Match': headers.etag })).status).toBe(200);
  });

  test.each([
    ['gzip, br', 'gzip'],
    ['identity', null],
    ['gzip;q=0', null],
  ])('answers Accept-Encoding %s with Content-Encoding %s', async (acceptEncoding, expectedEncoding) => {
    const response = await fetch(`${server.url}/points`, { headers: { 'Accept-Encoding': acceptEncoding } });

    expect(response.headers.get('Content-Encoding')).toBe(expectedEncoding);
    expect(await response.json()).toHaveProperty('items');
  });

  test('allows any origin', async () => {
    const { headers } = await server.client.get('/points', { Origin: 'https://shop.example' });

    expect(headers['access-control-allow-origin']).toBe('*');
  });
});

describe('editing', () => {
  test('changes only the given fields', async () => {
    const { id } = await server.createPoint();

    await admin.patch(`/admin/points/${id}`, { name: 'Bazar Retiro' });

    expect((await admin.get(`/admin/points/${id}`)).body).toEqual({
      ...POINT_INPUT,
      id,
      name: 'Bazar Retiro',
      active: true,
    });
  });

  test.each([
    ['timezone', 'Europe/Atlantis'],
    ['lat', 91],
    ['name', '  '],
  ])('rejects the %s %j', async (path, value) => {
    const response = await admin.post('/admin/points', { ...POINT_INPUT, [path]: value });

    expect(response).toMatchObject({ status: 400, body: { issues: [{ path }] } });
  });

  test('answers 404 for an unknown point', async () => {
    expect((await admin.patch(`/admin/points/${randomUUID()}`, { active: false })).status).toBe(404);
  });
});

describe('searching', () => {
  test('ignores case and accents', async () => {
    await server.createPoint({ name: 'Quiosco Larios', city: 'Málaga' });

    expect(await searchPointNames({ search: 'MALAGA quios' })).toEqual(['Quiosco Larios']);
  });

  test('filters by status', async () => {
    await server.createPoint({ name: 'Open', city: 'Teruel' });
    const closedPoint = await server.createPoint({ name: 'Closed', city: 'Teruel' });
    await admin.patch(`/admin/points/${closedPoint.id}`, { active: false });

    expect(await searchPointNames({ search: 'Teruel', status: 'inactive' })).toEqual(['Closed']);
  });

  test('pages in alphabetical order, across equal names', async () => {
    for (const name of ['Zoco', 'bazar', 'Ábaco', 'bazar']) {
      await server.createPoint({ name, city: 'Soria' });
    }

    const { body: firstPage } = await admin.get('/admin/points?search=Soria&limit=2');

    expect(firstPage).toMatchObject({ items: [{ name: 'Ábaco' }, { name: 'bazar' }], totalCount: 4 });
    expect(await searchPointNames({ search: 'Soria', cursor: firstPage.nextCursor })).toEqual(['bazar', 'Zoco']);
  });

  test('reports the occupancy of each point', async () => {
    await server.createStoredParcel({ point: await server.createPoint({ city: 'Lugo' }) });

    const { body } = await admin.get('/admin/points?search=Lugo');

    expect(body.items).toMatchObject([{ lockerCount: 5, occupiedCount: 1 }]);
  });
});
