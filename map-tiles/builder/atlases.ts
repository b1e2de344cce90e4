import { createRequire } from 'node:module';
import type { MultiPolygon, Position } from 'geojson';
import isoCountries from 'i18n-iso-countries';
import polygonClipping, { type Geom } from 'polygon-clipping';
import { merge, mesh, neighbors } from 'topojson-client';
import type * as TopoJSON from 'topojson-specification';
import { MIN_ZOOM } from '../src/viewport';
import type { SourceLayer } from './levels';

export interface Atlas {
  layers: SourceLayer[];
  credits: string[];
}

type Area = TopoJSON.Polygon | TopoJSON.MultiPolygon;
type AreaTopology<Name extends string> = TopoJSON.Topology<
  Record<Name, { type: 'GeometryCollection'; geometries: Area[] }>
>;

const require = createRequire(import.meta.url);
const world = require('world-atlas/countries-10m.json') as AreaTopology<'countries'>;
const spain = require('es-atlas/es/municipalities.json') as AreaTopology<
  'municipalities' | 'provinces' | 'autonomous_regions'
>;

// Its ring circles the pole, which Web Mercator cannot show.
const ANTARCTICA_ID = '010';

/** world-atlas is spherical: a ring across the antimeridian jumps by 360 degrees, which would draw across the map. */
function unwrapRing(ring: Position[]): Position[] {
  let previousLon = ring[0]?.[0] ?? 0;
  return ring.map(([lon = 0, lat = 0]) => {
    previousLon = lon - 360 * Math.round((lon - previousLon) / 360);
    return [previousLon, lat];
  });
}

function mergeAreas(topology: TopoJSON.Topology, areas: Area[]): MultiPolygon {
  return {
    type: 'MultiPolygon',
    coordinates: merge(topology, areas).coordinates.map((rings) => rings.map(unwrapRing)),
  };
}

function createLandLayers(land: MultiPolygon): SourceLayer[] {
  return [
    { name: 'land', minZoom: MIN_ZOOM, geometries: [land] },
    {
      name: 'outline',
      minZoom: MIN_ZOOM,
      geometries: [{ type: 'MultiLineString', coordinates: land.coordinates.flat() }],
    },
  ];
}

function createForeignLayers(country: Area, borderGaps: MultiPolygon[]): SourceLayer[] {
  const { countries } = world.objects;
  const others = countries.geometries.filter((area) => area !== country && area.id !== ANTARCTICA_ID);
  const borders = mesh(world, countries, (a, b) => a !== b && a !== country && b !== country);
  return [
    { name: 'neighbors', minZoom: MIN_ZOOM, geometries: [mergeAreas(world, others), ...borderGaps] },
    { name: 'borders', minZoom: MIN_ZOOM, geometries: [borders] },
  ];
}

/** Two atlases disagree about a border by up to a few kilometres. Unfilled, the gaps would look like lakes. */
function findBorderGaps(country: Area, land: MultiPolygon): MultiPolygon {
  const areas = world.objects.countries.geometries;
  const adjacentIndexes = neighbors(areas)[areas.indexOf(country)] ?? [];
  const adjacentLand = mergeAreas(
    world,
    areas.filter((_area, index) => adjacentIndexes.includes(index)),
  );
  const union = polygonClipping.union(land.coordinates as Geom, adjacentLand.coordinates as Geom);
  return { type: 'MultiPolygon', coordinates: union.flatMap(([, ...holes]) => holes.map((hole) => [hole])) };
}

function loadSpanishAtlas(country: Area): Atlas {
  const { municipalities, provinces, autonomous_regions: regions } = spain.objects;
  const land = mergeAreas(spain, regions.geometries);
  const isInterior = (a: unknown, b: unknown): boolean => a !== b;
  return {
    credits: ['IGN', 'Natural Earth'],
    layers: [
      ...createForeignLayers(country, [findBorderGaps(country, land)]),
      ...createLandLayers(land),
      { name: 'regions', minZoom: 4, geometries: [mesh(spain, regions, isInterior)] },
      { name: 'provinces', minZoom: 6, geometries: [mesh(spain, provinces, isInterior)] },
      { name: 'municipalities', minZoom: 9, geometries: [mesh(spain, municipalities, isInterior)] },
    ],
  };
}

/** Returns the land and borders for an ISO 3166-1 alpha-2 code. Spain has a finer atlas than Natural Earth. */
export function loadAtlas(countryCode: string): Atlas {
  const numericCode = isoCountries.alpha2ToNumeric(countryCode);
  const country = numericCode && world.objects.countries.geometries.find(({ id }) => id === numericCode);
  if (!country) {
    throw new Error(`countryCode "${countryCode}" is not the ISO 3166-1 alpha-2 code of a country in Natural Earth`);
  }
  if (countryCode === 'ES') {
    return loadSpanishAtlas(country);
  }
  return {
    credits: ['Natural Earth'],
    layers: [...createForeignLayers(country, []), ...createLandLayers(mergeAreas(world, [country]))],
  };
}
