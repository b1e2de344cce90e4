import { openingHoursSchema, WEEKDAYS, type OpeningHours, type OpeningPeriod, type Point } from '@cornerpost/contracts';
import { z } from 'zod';

// Even with the longest texts and hours that the API accepts, a chunk stays below Android's 2 MB for one value.
const POINTS_PER_CHUNK = 500;

/** Points as rows without field names, about a third of their size in the API. */
export const pointChunkSchema = z.object({
  /** The distinct hours of a day. Each row ends with an index into it for each weekday. */
  dayHours: z.array(openingHoursSchema.shape.mon),
  rows: z.array(
    z.tuple([z.string(), z.string(), z.string(), z.string(), z.number(), z.number(), z.string(), z.array(z.number())]),
  ),
});
type PointChunk = z.infer<typeof pointChunkSchema>;

function packChunk(points: Point[]): PointChunk {
  const dayHours: OpeningPeriod[][] = [];
  const indexByKey = new Map<string, number>();

  function getDayHoursIndex(periods: OpeningPeriod[]): number {
    const key = JSON.stringify(periods);
    const index = indexByKey.get(key) ?? dayHours.length;
    indexByKey.set(key, index);
    dayHours[index] = periods;
    return index;
  }

  const rows: PointChunk['rows'] = points.map(({ id, name, address, city, lat, lon, timezone, hours }) => {
    const dayHoursIndexes = WEEKDAYS.map((weekday) => getDayHoursIndex(hours[weekday]));
    return [id, name, address, city, lat, lon, timezone, dayHoursIndexes];
  });
  return { dayHours, rows };
}

export function packPoints(points: Point[]): PointChunk[] {
  return Array.from({ length: Math.ceil(points.length / POINTS_PER_CHUNK) }, (_value, index) =>
    packChunk(points.slice(index * POINTS_PER_CHUNK, (index + 1) * POINTS_PER_CHUNK)),
  );
}

export function unpackPoints(chunks: PointChunk[]): Point[] {
  return chunks.flatMap(({ dayHours, rows }) =>
    rows.map(([id, name, address, city, lat, lon, timezone, dayHoursIndexes]) => {
      const [mon, tue, wed, thu, fri, sat, sun] = dayHoursIndexes.map((index) => dayHours[index]);
      const hours = { mon, tue, wed, thu, fri, sat, sun } as OpeningHours;
      return { id, name, address, city, lat, lon, timezone, hours };
    }),
  );
}
