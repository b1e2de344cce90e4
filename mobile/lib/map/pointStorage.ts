import type { Point } from '@cornerpost/contracts';
import { z } from 'zod';
import { packPoints, pointChunkSchema, unpackPoints } from './pointChunks';
import { listUserKeys, readUserValue, removeUserValues, writeUserValue } from '@/lib/userStorage';

export interface PointList {
  points: Point[];
  etag: string | null;
}

const MANIFEST_KEY = 'points';
const CHUNK_KEY_PREFIX = 'points:';
// Half of Android's AsyncStorage, so that the points never crowd out the session or the pickup codes.
const MAX_STORED_BYTES = 3_000_000;

const manifestSchema = z.object({ etag: z.string().nullable(), updatedAt: z.number(), chunkKeys: z.array(z.string()) });

/** Resolves with undefined unless the whole list is stored: a partial one would give a wrong nearest point. */
export async function readStoredPoints(): Promise<(PointList & { updatedAt: number }) | undefined> {
  const manifest = await readUserValue(MANIFEST_KEY, manifestSchema);
  if (!manifest) {
    return undefined;
  }
  const chunks = await Promise.all(manifest.chunkKeys.map((key) => readUserValue(key, pointChunkSchema)));
  return chunks.every((chunk) => chunk !== undefined)
    ? { points: unpackPoints(chunks), etag: manifest.etag, updatedAt: manifest.updatedAt }
    : undefined;
}

/** Replaces the stored list. One over MAX_STORED_BYTES is skipped, which leaves the previous list with its own date. */
export async function storePoints({ points, etag }: PointList): Promise<void> {
  const chunks = packPoints(points);
  if (new TextEncoder().encode(JSON.stringify(chunks)).length > MAX_STORED_BYTES) {
    return;
  }
  // The old list goes first, so that an interrupted write cannot mix the chunks of two lists.
  const oldKeys = (await listUserKeys()).filter((key) => key.startsWith(CHUNK_KEY_PREFIX));
  await removeUserValues([MANIFEST_KEY, ...oldKeys]);

  const chunkKeys = chunks.map((_chunk, index) => CHUNK_KEY_PREFIX + index);
  await Promise.all(chunkKeys.map((key, index) => writeUserValue(key, chunks[index])));
  await writeUserValue(MANIFEST_KEY, { etag, updatedAt: Date.now(), chunkKeys });
}

/** Records that the server has just confirmed the list with this `etag`. */
export async function confirmStoredPoints({ etag }: PointList): Promise<void> {
  const manifest = await readUserValue(MANIFEST_KEY, manifestSchema);
  if (manifest?.etag === etag) {
    await writeUserValue(MANIFEST_KEY, { ...manifest, updatedAt: Date.now() });
  }
}
