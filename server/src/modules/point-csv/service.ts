import { setImmediate } from 'node:timers/promises';
import {
  createPointRowParser,
  CsvError,
  formatPointCsvHeader,
  formatPointCsvRows,
  readPointBatches,
  splitIntoBatches,
  type ImportedPoint,
  type PointImportQuery,
  type PointImportResult,
  type RowError,
} from '@cornerpost/contracts/admin';
import { runTransaction, type Executor } from '../../db/client';
import { acquireLocks } from '../../db/locks';
import type { Dependencies } from '../../dependencies';
import { DomainError } from '../../errors';
import { recordAuditEntry } from '../audit/service';
import { listAllPoints } from '../points/service';
import { insertPoints, selectPointIdentities, type PointIdentity } from './queries';

interface ParsedFile {
  points: ImportedPoint[];
  errors: RowError[];
}

const ROWS_PER_BATCH = 500;

/** Lets other requests run between batches. */
async function* iterateWithPauses<Batch>(batches: Iterable<Batch>): AsyncGenerator<Batch> {
  for (const batch of batches) {
    await setImmediate();
    yield batch;
  }
}

function iterateBatches<Row>(rows: Row[]): AsyncGenerator<Row[]> {
  return iterateWithPauses(splitIntoBatches(rows, ROWS_PER_BATCH));
}

/** Reads to the end, so that a malformed or oversized file is refused before the far slower validation of its rows. */
async function readHeaders(file: ArrayBuffer, query: PointImportQuery): Promise<string[]> {
  let headers: string[] = [];
  for await (const batch of iterateWithPauses(readPointBatches(file, query))) {
    headers = batch.headers;
  }
  return headers;
}

async function parseFile(file: ArrayBuffer, query: PointImportQuery): Promise<ParsedFile> {
  const parseRow = createPointRowParser(await readHeaders(file, query), query);
  const parsedFile: ParsedFile = { points: [], errors: [] };
  for await (const { rows } of iterateWithPauses(readPointBatches(file, query))) {
    for (const row of rows) {
      const { point, error } = parseRow(row);
      if (point) {
        parsedFile.points.push(point);
      } else {
        parsedFile.errors.push({ rowNumber: row.rowNumber, message: error });
      }
    }
  }
  return parsedFile;
}

function getIdentityKey({ name, address, city }: PointIdentity): string {
  return [name, address, city].join('\0').normalize().replace(/\s+/g, ' ').toLowerCase();
}

async function filterNewPoints(db: Executor, points: ImportedPoint[]): Promise<ImportedPoint[]> {
  const knownKeys = new Set<string>();
  for await (const batch of iterateBatches(await selectPointIdentities(db))) {
    batch.forEach((point) => knownKeys.add(getIdentityKey(point)));
  }
  const newPoints: ImportedPoint[] = [];
  for await (const batch of iterateBatches(points)) {
    for (const point of batch) {
      const key = getIdentityKey(point);
      if (!knownKeys.has(key)) {
        knownKeys.add(key);
        newPoints.push(point);
      }
    }
  }
  return newPoints;
}

function createNewPoints(
  { db, clock }: Dependencies,
  actorUserId: string,
  points: ImportedPoint[],
): Promise<ImportedPoint[]> {
  return runTransaction(db, async (tx) => {
    // Without the lock, two concurrent imports would each miss the points that the other is creating.
    await acquireLocks(tx, ['point-import']);
    const at = clock.now();
    const newPoints = await filterNewPoints(tx, points);
    for (const batch of splitIntoBatches(newPoints, ROWS_PER_BATCH)) {
      await insertPoints(tx, batch, at);
    }
    if (newPoints.length > 0) {
      const details = { pointCount: newPoints.length };
      await recordAuditEntry(tx, { action: 'point.imported', actorUserId, details, at });
    }
    return newPoints;
  });
}

export async function importPoints(
  deps: Dependencies,
  actorUserId: string,
  file: ArrayBuffer,
  query: PointImportQuery,
): Promise<PointImportResult> {
  const { points, errors } = await parseFile(file, query).catch((error: unknown) => {
    throw error instanceof CsvError ? new DomainError(error.code, error.message) : error;
  });
  const newPoints =
    query.dryRun === 'true' ? await filterNewPoints(deps.db, points) : await createNewPoints(deps, actorUserId, points);
  return { createdCount: newPoints.length, skippedCount: points.length - newPoints.length, errors };
}

export async function exportPoints(deps: Dependencies): Promise<Buffer<ArrayBuffer>> {
  // A concatenated string would keep every cell and delimiter on the heap as an object of its own.
  const chunks = [Buffer.from(formatPointCsvHeader())];
  for await (const batch of iterateBatches(await listAllPoints(deps))) {
    chunks.push(Buffer.from(formatPointCsvRows(batch)));
  }
  return Buffer.concat(chunks);
}
