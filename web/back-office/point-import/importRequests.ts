import {
  CsvError,
  MAX_CSV_BYTES,
  MAX_CSV_MEGABYTES,
  readPointTable,
  serializeCsvTable,
  splitIntoBatches,
  type CsvTable,
  type PointImportInput,
  type PointImportResult,
} from '@cornerpost/contracts/admin';
import { http } from '../lib/http';

export interface CsvFile {
  name: string;
  bytes: ArrayBuffer;
  table: CsvTable;
}

const ROWS_PER_REQUEST = 3000;

export async function readCsvFile(file: File): Promise<CsvFile> {
  if (file.size > MAX_CSV_BYTES) {
    throw new CsvError(`This file is larger than ${MAX_CSV_MEGABYTES} MB. Split it into smaller files.`);
  }
  const bytes = await file.arrayBuffer();
  return { name: file.name, bytes, table: readPointTable(bytes) };
}

async function postCsv(body: ArrayBuffer | string, params: PointImportInput): Promise<PointImportResult> {
  const headers = { 'Content-Type': 'text/csv' };
  return (await http.post<PointImportResult>('/admin/points/import', body, { params, headers })).data;
}

export function previewImport(file: CsvFile, mapping: PointImportInput): Promise<PointImportResult> {
  return postCsv(file.bytes, { ...mapping, dryRun: 'true' });
}

/**
 * Sends the rows in batches, so that progress is real. Returns the number of created points.
 * After a failure it is safe to call again, because the server skips the points that exist.
 */
export async function importRows(
  { headers, rows }: CsvTable,
  mapping: PointImportInput,
  onProgress: (sentRowCount: number) => void,
): Promise<number> {
  let createdCount = 0;
  for (const [index, batch] of splitIntoBatches(rows, ROWS_PER_REQUEST).entries()) {
    onProgress(index * ROWS_PER_REQUEST);
    createdCount += (await postCsv(serializeCsvTable({ headers, rows: batch }), mapping)).createdCount;
  }
  return createdCount;
}
