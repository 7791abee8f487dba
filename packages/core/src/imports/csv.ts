import { dequal } from 'dequal';
import Papa from 'papaparse';
import { InputError } from '../errors';
import { assertLineCount, assertRecordCount, assertSeparatorCount, IMPORT_LIMITS } from './input';

const DELIMITERS = [',', ';', '\t', '|'];
/** The header must be among this many leading rows. */
const HEADER_SEARCH_ROW_COUNT = 20;
const HEADER_SEARCH_LENGTH = 64 * 1024;
/** Allows for an empty row after every record. */
const MAX_PARSED_ROW_COUNT = 2 * IMPORT_LIMITS.recordCount + HEADER_SEARCH_ROW_COUNT;
/** Allows for line breaks inside cells. */
const MAX_LINE_COUNT = 10 * IMPORT_LIMITS.recordCount;

export interface CsvRow {
  /** One-based, as in a spreadsheet. */
  rowNumber: number;
  /** Untrimmed. A row may have fewer or more cells than the header. */
  cells: string[];
}

export interface CsvTable {
  /** The header's cells, trimmed. */
  headers: string[];
  /** The header's cells after `normalizeHeader`. */
  columns: string[];
  /** The non-empty rows below the header. */
  rows: CsvRow[];
  delimiter: string;
}

/** "User Name", "user_name" and " USERNAME: " all become "username". */
export function normalizeHeader(header: string): string {
  return header.toLowerCase().replace(/[\s_\-.:*"]/g, '');
}

function replaceOutsideQuotes(text: string, delimiter: string, pattern: string, replacement: string): string {
  assertLineCount(text, MAX_LINE_COUNT);
  assertSeparatorCount(text, new RegExp(`[${delimiter}]`, 'g'), IMPORT_LIMITS.valueCount);
  const quotedCellPattern = `(?<=^|[\\r\\n]|[${delimiter}] ?)((?:"[^"]*")+)`;
  return text.replace(
    new RegExp(`${quotedCellPattern}|${pattern}`, 'g'),
    (_, quotedCell?: string) => quotedCell ?? replacement,
  );
}

/** Papa Parse takes one line terminator per file, so all of them are first changed to LF. */
function parseRows(text: string, delimiter: string, maxRowCount: number): Papa.ParseResult<string[]> {
  const normalized = replaceOutsideQuotes(text, delimiter, '\\r\\n?', '\n');
  return Papa.parse<string[]>(normalized, { delimiter, newline: '\n', preview: maxRowCount });
}

/** The non-empty rows of a file, for a format without a header. */
export function readCsvRows(text: string, delimiter: string): CsvRow[] {
  const { data, errors, meta } = parseRows(text, delimiter, MAX_PARSED_ROW_COUNT);
  if (meta.truncated) assertRecordCount(data.length);
  for (const cells of data) assertRecordCount(cells.length);
  const [error] = errors;
  if (error)
    throw new InputError(
      `Row ${(error.row ?? 0) + 1} has a misplaced quotation mark, or the file is incomplete. Correct it, or export it again.`,
    );
  return data
    .map((cells, index) => ({ rowNumber: index + 1, cells }))
    .filter(({ cells }) => cells.some((cell) => cell.trim() !== ''));
}

function parseTable(text: string, delimiter: string, headerIndex: number): CsvTable {
  const [headerRow, ...rowsBelow] = readCsvRows(text, delimiter).filter(({ rowNumber }) => rowNumber > headerIndex);
  const headerCells = headerRow?.cells ?? [];
  // Concatenated files repeat the header.
  const rows = rowsBelow.filter(({ cells }) => !dequal(cells, headerCells));
  assertRecordCount(rows.length);
  const headers = headerCells.map((header) => header.trim());
  return { headers, columns: headers.map(normalizeHeader), rows, delimiter };
}

/**
 * The header is the first row that `isHeader` accepts under any delimiter; it receives normalized cells. Returns
 * undefined if there is none. Papa Parse's own delimiter detection is not used, since title rows mislead it.
 */
export function readCsv(text: string, isHeader: (columns: string[]) => boolean): CsvTable | undefined {
  const [match] = DELIMITERS.map((delimiter) => {
    const { data } = parseRows(text.slice(0, HEADER_SEARCH_LENGTH), delimiter, HEADER_SEARCH_ROW_COUNT);
    const headerIndex = data.findIndex((cells) => isHeader(cells.map(normalizeHeader)));
    return { delimiter, headerIndex, headerCells: data[headerIndex] ?? [] };
  })
    .filter(({ headerIndex }) => headerIndex >= 0)
    .sort((a, b) => a.headerIndex - b.headerIndex);
  if (!match) return undefined;
  const { delimiter, headerIndex, headerCells } = match;
  // A space after a delimiter is data, unless the header shows that the whole file is padded.
  const isPadded = headerCells.length > 1 && headerCells.slice(1).every((cell) => cell.startsWith(' '));
  const unpadded = isPadded ? replaceOutsideQuotes(text, delimiter, `[${delimiter}] `, delimiter) : text;
  return parseTable(unpadded, delimiter, headerIndex);
}
