import { foldSearchText, type Point } from '@cornerpost/contracts';
import { type Bounds, getBoundsAround, getEnclosingBounds } from './bounds';
import { decodeLabelGroup, type Label } from './labels';
import { memoizeByReference } from './memoize';
import { findNearestPoint, formatPointCount } from './points';
import type { Tileset } from './tileset';

export interface City {
  name: string;
  /** The folded name, unique among the results of one search. */
  key: string;
  /** The points whose `city` is this one. */
  points: Point[];
  /** The map label of a city that has no points. */
  label?: Label;
}

const MAX_CITY_RESULT_COUNT = 8;

/** Every word follows a space, so `includes` on two keys matches at the start of a word. */
function createSearchKey(text: string): string {
  return ` ${foldSearchText(text.replace(/[-'’/.,()]/g, ' '))}`;
}

const EMPTY_SEARCH_KEY = ' ';

const listCitiesWithPoints = memoizeByReference((points: Point[]): City[] => {
  const keyByName = new Map<string, string>();
  const cityByKey = new Map<string, City>();
  for (const point of points) {
    const key = keyByName.get(point.city) ?? createSearchKey(point.city);
    const city = cityByKey.get(key) ?? { name: point.city, key, points: [] };
    city.points.push(point);
    keyByName.set(point.city, key);
    cityByKey.set(key, city);
  }
  return [...cityByKey.values()].sort((a, b) => b.points.length - a.points.length);
});

const listLabeledCities = memoizeByReference((tileset: Tileset): City[] =>
  tileset.labelGroups
    .filter(({ kind }) => kind !== 'street')
    .flatMap(decodeLabelGroup)
    .map((label) => ({ name: label.name, key: createSearchKey(label.name), points: [], label })),
);

/** Ignores case, accents and punctuation. An exact match comes first, then cities with points, then the largest. */
export function searchCities(tileset: Tileset, points: Point[], query: string): City[] {
  const queryKey = createSearchKey(query);
  if (queryKey === EMPTY_SEARCH_KEY) {
    return [];
  }
  const matches = listCitiesWithPoints(points)
    .concat(listLabeledCities(tileset))
    .filter(({ key }) => key.includes(queryKey));
  const exactMatches = matches.filter(({ key }) => key === queryKey);

  const cityByKey = new Map<string, City>();
  for (const city of exactMatches.concat(matches)) {
    if (cityByKey.size < MAX_CITY_RESULT_COUNT && !cityByKey.has(city.key)) {
      cityByKey.set(city.key, city);
    }
  }
  return [...cityByKey.values()];
}

/** Returns the bounds of the city's points. Those of a city without any reach the nearest of `points`. */
export function getCityBounds(city: City, points: Point[]): Bounds {
  return city.label
    ? getBoundsAround(city.label, findNearestPoint(points, city.label))
    : getEnclosingBounds(city.points);
}

export function describeCity(city: City): string {
  return city.label ? 'See points nearby' : formatPointCount(city.points.length);
}

const listSearchablePoints = memoizeByReference((points: Point[]) =>
  points.map((point) => ({ point, key: createSearchKey(`${point.name} ${point.address} ${point.city}`) })),
);

/** Returns the points in whose name, address or city each word of `query` starts a word. */
export function searchPoints(points: Point[], query: string): Point[] {
  const wordKeys = createSearchKey(query).match(/ \S+/g);
  if (!wordKeys) {
    return [];
  }
  return listSearchablePoints(points)
    .filter(({ key }) => wordKeys.every((wordKey) => key.includes(wordKey)))
    .map(({ point }) => point);
}
