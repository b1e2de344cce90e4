import { readFile } from 'node:fs/promises';
import { z } from 'zod';

const WGS84_MESSAGE = 'Expected WGS 84 longitude and latitude in degrees';

const positionSchema = z.tuple(
  [
    z.number().min(-180, WGS84_MESSAGE).max(180, WGS84_MESSAGE),
    z.number().min(-90, WGS84_MESSAGE).max(90, WGS84_MESSAGE),
  ],
  z.number(),
);
const lineSchema = z.array(positionSchema);
export type Line = z.infer<typeof lineSchema>;

const geometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('LineString'), coordinates: lineSchema }),
  z.object({ type: z.literal('MultiLineString'), coordinates: z.array(lineSchema) }),
  z.object({ type: z.literal('Polygon'), coordinates: z.array(lineSchema) }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(z.array(lineSchema)) }),
  // Valid GeoJSON that the map does not draw.
  z.object({ type: z.literal(['Point', 'MultiPoint', 'GeometryCollection']) }).transform(() => null),
]);

const featureCollectionSchema = z.object({
  type: z.literal('FeatureCollection'),
  features: z.array(
    z.object({ geometry: geometrySchema.nullable(), properties: z.record(z.string(), z.unknown()).nullish() }),
  ),
});

export interface DetailFeature {
  geometry: NonNullable<z.infer<typeof geometrySchema>>;
  /** OpenStreetMap tags. */
  tags: Record<string, unknown>;
}

/** Returns the lines and polygons of a GeoJSON file. */
export async function readLayerFile(filePath: string): Promise<DetailFeature[]> {
  const text = new TextDecoder().decode(await readFile(filePath));
  try {
    const { features } = featureCollectionSchema.parse(JSON.parse(text));
    return features.flatMap(({ geometry, properties }) => (geometry ? [{ geometry, tags: properties ?? {} }] : []));
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError({ issues: error.issues.slice(0, 1) }) : String(error);
    throw new Error(`layer "${filePath}" is not a GeoJSON FeatureCollection: ${reason}`, { cause: error });
  }
}

/** Returns the lines of a line feature, or the rings of a polygon feature. */
export function listLines({ geometry }: DetailFeature): Line[] {
  switch (geometry.type) {
    case 'LineString':
      return [geometry.coordinates];
    case 'MultiPolygon':
      return geometry.coordinates.flat();
    default:
      return geometry.coordinates;
  }
}
