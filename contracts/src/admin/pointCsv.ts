import { z } from 'zod';
import { foldSearchText } from '../rules/text';
import { CsvError, formatCsv, formatCsvRows, readCell, readCsvBatches, type CsvRow, type CsvTable } from './csv';
import { formatOsmHours } from './osmHours';
import { osmHoursSchema, type PointImportQuery } from './pointImport';
import { pointFormSchema, type AdminPoint, type NewPoint } from './points';

export const POINT_CSV_FIELDS = ['name', 'address', 'city', 'lat', 'lon', 'timezone', 'hours'] as const;
export type PointCsvField = (typeof POINT_CSV_FIELDS)[number];

export const POINT_FIELD_LABELS: Record<PointCsvField, string> = {
  name: 'Name',
  address: 'Address',
  city: 'City',
  lat: 'Latitude',
  lon: 'Longitude',
  timezone: 'Time zone',
  hours: 'Hours',
};

export type ImportedPoint = Omit<AdminPoint, 'id'>;
type RowResult = { point: ImportedPoint; error?: undefined } | { point?: undefined; error: string };

// An optional column, so that importing an export does not reopen deactivated points.
const DEACTIVATED_HEADER = 'deactivated';
const DEACTIVATED_VALUE = 'yes';
const MAX_QUOTED_VALUE_LENGTH = 40;

/** Parses each distinct text once. Time zones and hours are slow to parse, and most rows repeat them. */
function memoizeSchema<Output>(schema: z.ZodType<Output, string>): z.ZodType<Output, string> {
  const resultByText = new Map<string, z.ZodSafeParseResult<Output>>();
  return z.string().transform((text, context) => {
    const result = resultByText.get(text) ?? schema.safeParse(text);
    resultByText.set(text, result);
    result.error?.issues.forEach(({ message }) => context.addIssue({ code: 'custom', message }));
    return result.success ? result.data : z.NEVER;
  });
}

function mapPointFields<Value>(getValue: (field: PointCsvField) => Value): Record<PointCsvField, Value> {
  return Object.fromEntries(POINT_CSV_FIELDS.map((field) => [field, getValue(field)])) as Record<PointCsvField, Value>;
}

function listAcceptedHeaders(field: PointCsvField, query: PointImportQuery): string[] {
  const namedHeader = query[`${field}Column`];
  return namedHeader ? [namedHeader] : [field, POINT_FIELD_LABELS[field]];
}

/** Returns the headers that name `field`, ignoring case, accents and repeated spaces. */
export function findFieldHeaders(headers: string[], field: PointCsvField, query: PointImportQuery = {}): string[] {
  const acceptedKeys = listAcceptedHeaders(field, query).map(foldSearchText);
  return headers.filter((header) => acceptedKeys.includes(foldSearchText(header)));
}

export function readPointBatches(bytes: ArrayBuffer, query: PointImportQuery = {}): Iterable<CsvTable> {
  const expectedHeaders = POINT_CSV_FIELDS.flatMap((field) => listAcceptedHeaders(field, query));
  return readCsvBatches(bytes, expectedHeaders);
}

export function readPointTable(bytes: ArrayBuffer, query: PointImportQuery = {}): CsvTable {
  const batches = [...readPointBatches(bytes, query)];
  return { headers: batches[0]?.headers ?? [], rows: batches.flatMap(({ rows }) => rows) };
}

/** Returns -1 for a column that the file lacks and a default replaces. */
function findColumnIndex(
  headers: string[],
  field: PointCsvField,
  query: PointImportQuery,
  hasDefault: boolean,
): number {
  const [header, otherHeader] = findFieldHeaders(headers, field, query);
  const namedHeader = query[`${field}Column`];
  if (otherHeader) {
    throw new CsvError(`The columns “${header}” and “${otherHeader}” mean the same. Rename or remove one of them.`);
  }
  if (!header && (namedHeader || !hasDefault)) {
    throw new CsvError(`This file has no “${namedHeader ?? field}” column.`);
  }
  return header ? headers.indexOf(header) : -1;
}

function describeInvalidValue(field: PointCsvField, value: string, advice: string): string {
  if (value === '') {
    return `${POINT_FIELD_LABELS[field]} is missing.`;
  }
  const excerpt = value.length > MAX_QUOTED_VALUE_LENGTH ? `${value.slice(0, MAX_QUOTED_VALUE_LENGTH)}…` : value;
  return `${POINT_FIELD_LABELS[field]} “${excerpt}” is not valid. ${advice}.`;
}

function parsePointValues(
  schema: z.ZodType<NewPoint>,
  values: Record<PointCsvField, string>,
  active: boolean,
): RowResult {
  const { data, error } = schema.safeParse(values);
  if (error) {
    const reasons = error.issues.map(({ path, message }) => {
      const field = path[0] as PointCsvField;
      return describeInvalidValue(field, values[field], message);
    });
    return { error: reasons.join(' ') };
  }
  if (data.lat === 0 && data.lon === 0) {
    return { error: 'The coordinates are 0, 0. Enter the real latitude and longitude.' };
  }
  return { point: { ...data, active } };
}

/** Matches `headers` to the fields of a point. Throws CsvError if a column is missing or ambiguous. */
export function createPointRowParser(headers: string[], query: PointImportQuery): (row: CsvRow) => RowResult {
  const defaults: Partial<Record<PointCsvField, string>> = {
    timezone: query.defaultTimezone,
    hours: query.defaultHours && formatOsmHours(query.defaultHours),
  };
  const columnIndexes = mapPointFields((field) => findColumnIndex(headers, field, query, Boolean(defaults[field])));
  const deactivatedIndex = headers.map(foldSearchText).indexOf(DEACTIVATED_HEADER);
  const schema = pointFormSchema.extend({
    timezone: memoizeSchema(pointFormSchema.shape.timezone),
    hours: memoizeSchema(osmHoursSchema),
  });

  return (row) => {
    // An unquoted delimiter shifts the later cells, which could otherwise pass as other coordinates.
    if (row.cells.slice(headers.length).some((cell) => cell.trim() !== '')) {
      return { error: 'This row has more cells than the header. Put quotes around values that hold the separator.' };
    }
    const values = mapPointFields((field) => readCell(row.cells[columnIndexes[field]]) || (defaults[field] ?? ''));
    return parsePointValues(schema, values, readCell(row.cells[deactivatedIndex]).toLowerCase() !== DEACTIVATED_VALUE);
  };
}

export function formatPointCsvHeader(): string {
  return formatCsv([[...POINT_CSV_FIELDS, DEACTIVATED_HEADER]]);
}

export function formatPointCsvRows(points: ImportedPoint[]): string {
  const rows = points.map((point) => [
    ...POINT_CSV_FIELDS.map((field) => (field === 'hours' ? formatOsmHours(point.hours) : point[field])),
    point.active ? '' : DEACTIVATED_VALUE,
  ]);
  return formatCsvRows(rows);
}
