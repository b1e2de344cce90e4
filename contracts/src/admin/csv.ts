import Papa from 'papaparse';
import { foldSearchText } from '../rules/text';

export const MAX_CSV_MEGABYTES = 10;
export const MAX_CSV_BYTES = MAX_CSV_MEGABYTES * 1_000_000;
export const MAX_CSV_ROWS = 50_000;

const MAX_COLUMNS = 500;
const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROWS = 50;
// At least HEADER_SEARCH_ROWS, so that the first batch holds the header.
const PARSED_ROWS_PER_BATCH = 500;
const HEADER_SEARCH_CHARACTERS = 64_000;
// Bounds the work on a file of line breaks, and still allows an empty row after every row.
const MAX_PARSED_ROWS = 2 * MAX_CSV_ROWS + HEADER_SEARCH_ROWS;

// Text that a spreadsheet would read as a formula, number or date. Leading apostrophes match too, so that
// removing one apostrophe always restores the original text.
const NEEDS_TEXT_GUARD = /^'*(?:[=+\-@\t\r]|\d[\d\s.,:/%eE+-]*$)/;

/** A fault of the whole file. Its message is written for the user. */
export class CsvError extends Error {
  constructor(
    message: string,
    readonly code: 'invalid_csv' | 'payload_too_large' = 'invalid_csv',
  ) {
    super(message);
  }
}

export interface CsvRow {
  /** As a spreadsheet shows it: title rows and empty rows count, and a line break in a cell does not. */
  rowNumber: number;
  cells: string[];
}

export interface CsvTable {
  headers: string[];
  /** The rows below the header, without the empty ones. */
  rows: CsvRow[];
}

function decodeUtf8(bytes: ArrayBuffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new CsvError('This file is not UTF-8 text. In your spreadsheet, choose Save As, then “CSV UTF-8”.');
  }
}

function parseRows(text: string, delimiter: string, maxRowCount: number, offset = 0): Papa.ParseResult<string[]> {
  // Splitting on LF reads CRLF and mixed line endings too, because cells are trimmed.
  const newline = /\r?\n|\r/.exec(text)?.[0] === '\r' ? '\r' : '\n';
  return Papa.parse<string[]>(text.slice(offset), { delimiter, newline, preview: maxRowCount, fastMode: false });
}

/** Splits each batch into cells only when it is requested. Includes title rows and empty rows. */
function* parseRowBatches(text: string, delimiter: string): Generator<CsvRow[]> {
  let offset = 0;
  for (let firstRowNumber = 1; offset < text.length; firstRowNumber += PARSED_ROWS_PER_BATCH) {
    const { data, errors, meta } = parseRows(text, delimiter, PARSED_ROWS_PER_BATCH, offset);
    const [quoteError] = errors;
    if (quoteError) {
      const rowNumber = firstRowNumber + (quoteError.row ?? 0);
      throw new CsvError(`Row ${rowNumber} has a quotation mark (") that is misplaced or never closed.`);
    }
    if (data.some((cells) => cells.length > MAX_COLUMNS)) {
      throw new CsvError(`This file has more than ${MAX_COLUMNS} columns. Remove the ones that you do not need.`);
    }
    yield data.map((cells, index) => ({ rowNumber: firstRowNumber + index, cells }));
    // Papa Parse drops a leading byte order mark and leaves it out of meta.cursor.
    offset += meta.cursor + (text[offset] === Papa.BYTE_ORDER_MARK ? 1 : 0);
  }
}

/** Expected headers decide. Without any, the header is the row with the most cells that hold words but no digits. */
function locateHeader(text: string, expectedHeaders: string[]): { delimiter: string; rowIndex: number } | undefined {
  const expectedKeys = new Set(expectedHeaders.map(foldSearchText));
  const candidates = DELIMITERS.flatMap((delimiter) =>
    parseRows(text.slice(0, HEADER_SEARCH_CHARACTERS), delimiter, HEADER_SEARCH_ROWS).data.map((cells, rowIndex) => ({
      delimiter,
      rowIndex,
      expectedCount: cells.filter((cell) => expectedKeys.has(foldSearchText(cell))).length,
      labelCount: cells.filter((cell) => /\p{L}/u.test(cell) && !/\d/.test(cell)).length,
    })),
  );
  return candidates
    .filter(({ expectedCount, labelCount }) => expectedCount + labelCount > 0)
    .sort((a, b) => b.expectedCount - a.expectedCount || b.labelCount - a.labelCount || a.rowIndex - b.rowIndex)[0];
}

/**
 * Finds the delimiter and the header row, with the help of any `expectedHeaders` in the file.
 * Yields the table in batches of rows, so that the caller can pause between them. Throws CsvError.
 */
export function* readCsvBatches(bytes: ArrayBuffer, expectedHeaders: string[]): Generator<CsvTable> {
  // Excel does not show a leading "sep=;" line as a row.
  const text = decodeUtf8(bytes).replace(/^sep=.\r?\n/, '');
  const header = locateHeader(text, expectedHeaders);
  if (!header) {
    throw new CsvError('This file has no header row. Add a row that names each column.');
  }

  let headers: string[] | undefined;
  let parsedRowCount = 0;
  let rowCount = 0;
  for (const batch of parseRowBatches(text, header.delimiter)) {
    headers ??= (batch[header.rowIndex]?.cells ?? []).map(readCell);
    const rows = batch.filter(
      ({ rowNumber, cells }) => rowNumber > header.rowIndex + 1 && cells.some((cell) => cell.trim() !== ''),
    );
    parsedRowCount += batch.length;
    rowCount += rows.length;
    if (parsedRowCount > MAX_PARSED_ROWS || rowCount > MAX_CSV_ROWS) {
      const message = `This file has more than ${MAX_CSV_ROWS.toLocaleString('en')} rows. Split it into smaller files.`;
      throw new CsvError(message, 'payload_too_large');
    }
    yield { headers, rows };
  }
}

/** Returns the trimmed text of a cell, without the apostrophe that `formatCsvRows` adds. */
export function readCell(cell = ''): string {
  // Papa Parse keeps the quotes of a cell when a space follows the delimiter.
  const text = (/^\s+"([^"]*)"\s*$/.exec(cell)?.[1] ?? cell).trim();
  return text.startsWith("'") && NEEDS_TEXT_GUARD.test(text) ? text.slice(1) : text;
}

/** An apostrophe keeps a spreadsheet from evaluating text. Numbers stay bare. */
export function formatCsvRows(rows: (string | number)[][]): string {
  return `${Papa.unparse(rows, { escapeFormulae: NEEDS_TEXT_GUARD, quotes: (cell) => typeof cell === 'string' })}\r\n`;
}

/** Formats a whole file or its start. Without the BOM, Excel would not read it as UTF-8. */
export function formatCsv(rows: (string | number)[][]): string {
  return Papa.BYTE_ORDER_MARK + formatCsvRows(rows);
}

/** The inverse of `readCsvBatches`: cells stay exactly as they were read. */
export function serializeCsvTable({ headers, rows }: CsvTable): string {
  return Papa.unparse([headers, ...rows.map(({ cells }) => cells)]);
}

export function splitIntoBatches<Item>(items: Item[], batchSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}
