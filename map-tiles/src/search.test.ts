import { expect, test } from 'vitest';
import { createPoint } from '../test/factories';
import { containsCoordinates } from './bounds';
import { TILESET } from './bundledTileset';
import { getCityBounds, searchCities, searchPoints } from './search';

test.each([
  ['malaga', 'Málaga'],
  ['  MÁLAGA ', 'Málaga'],
  ['coruna', 'A Coruña'],
  ['hospitalet', "L'Hospitalet de Llobregat"],
  ['l’hospitalet', "L'Hospitalet de Llobregat"],
  ['velez malaga', 'Vélez-Málaga'],
])('"%s" finds %s first', (query, expectedName) => {
  expect(searchCities(TILESET, [], query)[0].name).toBe(expectedName);
});

test.each(['', '  ', '.*', 'zzzz'])('"%s" finds no city', (query) => {
  expect(searchCities(TILESET, [createPoint()], query)).toEqual([]);
});

test('a city with points comes before a larger one without', () => {
  expect(searchCities(TILESET, [createPoint({ city: 'Marbella' })], 'ma')[0].name).toBe('Marbella');
});

test('spellings of one city give one result', () => {
  const points = [createPoint({ city: 'Cádiz' }), createPoint({ city: 'CADIZ' })];

  expect(searchCities(TILESET, points, 'cadiz')).toMatchObject([{ name: 'Cádiz', points }]);
});

test('the view of a city without points reaches the nearest point', () => {
  const points = [createPoint()];
  const [toledo] = searchCities(TILESET, points, 'toledo');

  expect(containsCoordinates(getCityBounds(toledo, points), points[0])).toBe(true);
});

test('finds a point by words of its name, address and city in any order', () => {
  const point = createPoint({ name: 'Farmacia Sol', address: 'Calle Larios 5', city: 'Málaga' });

  expect(searchPoints([createPoint(), point], 'malaga farm larios')).toEqual([point]);
});
