import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createPointRowParser, formatPointCsvHeader, formatPointCsvRows, readPointTable } from './pointCsv';

const HEADER = 'name,address,city,lat,lon,timezone,hours';
const ROW = 'Sol,Calle Mayor 1,Madrid,40.41,-3.7,Europe/Madrid,Sa 10:00-14:00';
const POINT = {
  name: 'Sol',
  address: 'Calle Mayor 1',
  city: 'Madrid',
  lat: 40.41,
  lon: -3.7,
  timezone: 'Europe/Madrid',
  hours: { mon: [], tue: [], wed: [], thu: [], fri: [], sat: [{ opensAt: '10:00', closesAt: '14:00' }], sun: [] },
  active: true,
};

function parseCsv(text, query = {}) {
  const { headers, rows } = readPointTable(new TextEncoder().encode(text).buffer, query);
  const parseRow = createPointRowParser(headers, query);
  return rows.map((row) => ({ rowNumber: row.rowNumber, ...parseRow(row) }));
}

describe('reading', () => {
  const FILE = `${HEADER}\n${ROW}\n`;

  test.each([
    ['semicolons and decimal commas', FILE.replaceAll(',', ';').replaceAll('.', ',')],
    ['tabs', FILE.replaceAll(',', '\t')],
    ['a BOM and CRLF', `\uFEFF${FILE.replaceAll('\n', '\r\n')}`],
    ['CR line endings', FILE.replaceAll('\n', '\r')],
    ['other header case and long header names', `NAME,Address,City,Latitude,Longitude,Time zone,Hours\n${ROW}`],
    ['spaces around cells', FILE.replaceAll(',', ' , ')],
    ['a space before each quoted cell', FILE.replace(/,([^,\n]+)/g, ', "$1"')],
    ['empty rows', `\n${HEADER}\n\n,,,,,,\n${ROW}\n , \n`],
    ['a title with commas', `Points in Madrid, Vigo, Lugo, Soria, Teruel, Jaén, León, Cádiz\n${FILE}`],
    ['a typographic minus sign', FILE.replace('-3.7', '−3.7')],
  ])('gives the clean result for a file with %s', (_, text) => {
    expect(parseCsv(text).map(({ point }) => point)).toEqual([POINT]);
  });

  test('finds a header without any standard name below a title', () => {
    const text = 'Puntos, enero;;;\nNombre;Calle;Y;X\nSol;Mayor, 1;40,4;-3,7';

    expect(readPointTable(new TextEncoder().encode(text).buffer).headers).toEqual(['Nombre', 'Calle', 'Y', 'X']);
  });

  test('numbers rows as a spreadsheet does', () => {
    const text = `sep=,\nTitle\n\n${HEADER}\n${ROW.replace('Sol', '"Two\nlines"')}\n\n${ROW}`;

    expect(parseCsv(text).map(({ rowNumber }) => rowNumber)).toEqual([4, 6]);
  });

  test.each([
    ['plain rows', `${ROW}\n`],
    ['line breaks in cells', `${ROW.replace('Sol', '"Two\nlines"')}\r\n`],
    ['a BOM before each row', `\uFEFF${ROW}\n`],
  ])('reads each row once in a file of several batches with %s', (_, line) => {
    const results = parseCsv(`${HEADER}\n${line.repeat(1200)}`);

    expect(results.map(({ rowNumber, point }) => [rowNumber, point?.city])).toEqual(
      Array.from({ length: 1200 }, (_value, index) => [index + 2, 'Madrid']),
    );
  });

  test.each([
    [',-3.7', 'Latitude is missing.'],
    ['91,-3.7', 'Latitude “91” is not valid. Enter a latitude from -90 to 90.'],
    ['40.41,3.7 W', 'Longitude “3.7 W” is not valid. Enter a longitude from -180 to 180.'],
    ['0,0.0', 'The coordinates are 0, 0. Enter the real latitude and longitude.'],
    ['40,41,-3,7', 'This row has more cells than the header. Put quotes around values that hold the separator.'],
  ])('reports the coordinates %s as a row error', (coordinates, error) => {
    expect(parseCsv(FILE.replace('40.41,-3.7', coordinates))).toEqual([{ rowNumber: 2, error }]);
  });

  test.each([
    ['This file has no header row', ''],
    ['This file has no “city” column', FILE.replace('city', 'town')],
    ['The columns “lat” and “Latitude” mean the same', FILE.replace('hours', 'hours,Latitude')],
    ['This file has more than 500 columns', HEADER + ','.repeat(500)],
    ['Row 3 has a quotation mark', `${FILE}"${ROW}\n${ROW}`],
    ['Row 1202 has a quotation mark', `${HEADER}\n${`${ROW}\n`.repeat(1200)}"${ROW}`],
  ])('refuses a file with the message: %s', (message, text) => {
    expect(() => parseCsv(text)).toThrow(message);
  });
});

describe('formatting', () => {
  const formatPointCsv = (points) => formatPointCsvHeader() + formatPointCsvRows(points);

  test.each(['=1+1', '+34 shop', '-Sol', '@home', '007', '1/2'])(
    'keeps the name %s as text in a spreadsheet',
    (name) => {
      expect(formatPointCsv([{ ...POINT, name }])).toContain(`\r\n"'${name}",`);
    },
  );

  test('leaves a negative coordinate a number', () => {
    expect(formatPointCsv([POINT])).toContain(',40.41,-3.7,');
  });

  test('any name and longitude read back unchanged', () => {
    const names = fc
      .string({ unit: fc.constantFrom(...`'"=+-@,;|\t\r\n 1eñ`) })
      .map((text) => text.trim())
      .filter(Boolean);
    const longitudes = fc.double({ min: -180, max: 180, noNaN: true }).filter((lon) => lon !== 0);

    fc.assert(
      fc.property(names, longitudes, (name, lon) => {
        const point = { ...POINT, name, lon };
        expect(parseCsv(formatPointCsv([point]))).toEqual([{ rowNumber: 2, point }]);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
