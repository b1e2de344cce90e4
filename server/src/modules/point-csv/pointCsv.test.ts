import { beforeEach, expect, test } from 'vitest';
import { POINT_INPUT, setUpTestServer } from '../../../test/suite';

const server = await setUpTestServer();
const admin = await server.signInAdmin();

const HEADER = 'name,address,city,lat,lon,timezone,hours';

const deletePoints = () => server.queryRows('delete from pickup_points');
beforeEach(deletePoints);

function buildRow(name, lat = '40.41') {
  return `${name},Calle Mayor 1,Madrid,${lat},-3.7,Europe/Madrid,24/7`;
}

function importCsv(content, query = {}) {
  const body = Array.isArray(content) ? content.join('\n') : content;
  return admin.post(`/admin/points/import?${new URLSearchParams(query)}`, body, { 'Content-Type': 'text/csv' });
}

async function listPoints() {
  return (await server.client.get('/points')).body.items;
}

test('creates the valid rows and reports each failed row once', async () => {
  const { body } = await importCsv([HEADER, buildRow('', ''), buildRow('Sol')]);

  expect(body).toEqual({
    createdCount: 1,
    skippedCount: 0,
    errors: [{ rowNumber: 2, message: 'Name is missing. Latitude is missing.' }],
  });
  expect(await listPoints()).toMatchObject([{ name: 'Sol', lat: 40.41, lon: -3.7 }]);
});

test('applies the column names and defaults of the query', async () => {
  await importCsv(['Libellé;Adresse;Localité;Latitude;Longitude', 'Tabac;1 rue Haute;Uzer;44,5;4,3'], {
    nameColumn: 'Libellé',
    addressColumn: 'Adresse',
    cityColumn: 'Localité',
    defaultTimezone: 'Europe/Paris',
    defaultHours: 'Sa 10:00-14:00',
  });

  expect(await listPoints()).toMatchObject([
    {
      name: 'Tabac',
      city: 'Uzer',
      timezone: 'Europe/Paris',
      hours: { mon: [], sat: [{ opensAt: '10:00', closesAt: '14:00' }] },
    },
  ]);
});

test('skips a row that exists in the database', async () => {
  await importCsv([HEADER, buildRow('Sol')]);

  expect((await importCsv([HEADER, buildRow('Sol')])).body).toMatchObject({ createdCount: 0, skippedCount: 1 });
});

test('skips a row that repeats an earlier one in any letter case', async () => {
  await importCsv([HEADER, buildRow('Sol'), buildRow('SOL', '41')]);

  expect(await listPoints()).toMatchObject([{ name: 'Sol', lat: 40.41 }]);
});

test('a dry run reports the counts and writes nothing', async () => {
  const { body } = await importCsv([HEADER, buildRow('Sol'), buildRow('Sol')], { dryRun: true });

  expect(body).toEqual({ createdCount: 1, skippedCount: 1, errors: [] });
  expect(await listPoints()).toEqual([]);
});

test('concurrent imports create each point once', async () => {
  const lines = [HEADER, ...Array.from({ length: 600 }, (_, index) => buildRow(`Shop ${index}`))];

  await Promise.all([importCsv(lines), importCsv(lines)]);

  expect(await listPoints()).toHaveLength(600);
});

test('says how to save a file that is not UTF-8', async () => {
  const response = await importCsv(Buffer.from(`${HEADER}\n${buildRow('Papelería')}`, 'latin1'));

  expect(response).toMatchObject({
    status: 422,
    body: { code: 'invalid_csv', message: expect.stringContaining('CSV UTF-8') },
  });
});

test.each([
  ['50,000 rows', `${HEADER}${'\nx'.repeat(50_001)}`],
  ['10 MB', 'x'.repeat(10_000_001)],
])('refuses a file over %s', async (_, content) => {
  expect(await importCsv(content)).toMatchObject({ status: 413, body: { code: 'payload_too_large' } });
});

test.each([
  ['defaultHours', 'mornings'],
  ['defaultTimezone', 'CET+1'],
  ['dryRun', 'maybe'],
])('rejects %s=%s', async (path, value) => {
  expect(await importCsv([HEADER], { [path]: value })).toMatchObject({ status: 400, body: { issues: [{ path }] } });
});

test('an export imports again as the same points', async () => {
  const selectPoints = () =>
    server.queryRows('select name, address, city, lat, lon, timezone, hours, active from pickup_points order by name');
  await admin.post('/admin/points', { ...POINT_INPUT, name: '=SUM(A1); "Sol"', lon: -3.7 });
  const { body: closedPoint } = await admin.post('/admin/points', POINT_INPUT);
  await admin.patch(`/admin/points/${closedPoint.id}`, { active: false });
  const expectedPoints = await selectPoints();
  const { body: exportedFile } = await admin.get('/admin/points.csv');
  await deletePoints();

  await importCsv(exportedFile);

  expect(await selectPoints()).toEqual(expectedPoints);
});
