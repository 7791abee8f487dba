import type { Bytes } from '@vault/crypto';
import { InputError } from '../errors';
import { decodeText, type Omission } from '../imports';
import type { CsvTable } from '../imports/csv';
import { MAX_SPLIT_PERSON_COUNT } from '../kinds/expense';
import { MAX_AMOUNT, sumAmounts, toMinorUnits } from './amounts';
import { currencySchema, getMinorDigitCount } from './currencies';
import { createDayParser, createDecimalParser, type SignedDecimal } from './splitwise-cells';
import { COLUMN_NAMES } from './splitwise-labels';

const WRONG_FORMAT_MESSAGE =
  'This isn’t a Splitwise export. It needs the columns Date, Description, Category, Cost and Currency, then one for each person.';

export interface SplitwiseRow {
  rowNumber: number;
  date: string;
  description: string;
  categoryName: string;
  cost: number;
  currency: string;
  /** What each person paid minus their share, in the order of `personNames`. The sum is zero. */
  changes: number[];
}

export interface SplitwiseFile {
  personNames: string[];
  rows: SplitwiseRow[];
  /** The closing "Total balance" rows. */
  totals: Pick<SplitwiseRow, 'currency' | 'changes'>[];
  omissions: Omission[];
}

type ColumnName = keyof typeof COLUMN_NAMES;
type RowCells = Record<ColumnName, string> & { rowNumber: number; changes: string[] };

function isSplitwiseHeader(columns: string[]): boolean {
  return [COLUMN_NAMES.date, COLUMN_NAMES.currency].every((names) => columns.some((column) => names.includes(column)));
}

/** A fixed column is found by its name, or else by its position. Every other numeric column is a person. */
function selectCells({ headers, columns, rows }: CsvTable) {
  const fixedIndexes = Object.values(COLUMN_NAMES).map((names, defaultIndex) => {
    const index = columns.findIndex((column) => names.includes(column));
    return index < 0 ? defaultIndex : index;
  });
  if (new Set(fixedIndexes).size < fixedIndexes.length) throw new InputError(WRONG_FORMAT_MESSAGE);
  const otherIndexes = [...headers.keys()].filter((index) => headers[index] && !fixedIndexes.includes(index));
  const hasDigits = (index: number) => rows.some(({ cells }) => /\d/.test(cells[index] ?? ''));
  if (otherIndexes.length > MAX_SPLIT_PERSON_COUNT)
    throw new InputError(`This file has columns for more than ${MAX_SPLIT_PERSON_COUNT} people.`);
  const personIndexes = otherIndexes.filter(hasDigits);
  if (personIndexes.length === 0) throw new InputError('This file has no expenses with an amount for each person.');
  const pickCells = (cells: string[], indexes: number[]) => indexes.map((index) => cells[index]?.trim() ?? '');
  return {
    personNames: pickCells(headers, personIndexes).map((name) => name.replace(/ \(removed\)$/, '')),
    ignoredHeaders: pickCells(
      headers,
      otherIndexes.filter((index) => !personIndexes.includes(index)),
    ),
    rows: rows.map(({ rowNumber, cells }): RowCells => {
      const [date = '', description = '', category = '', cost = '', currency = ''] = pickCells(cells, fixedIndexes);
      const changes = pickCells(cells, personIndexes);
      return { rowNumber, date, description, category, cost, currency: currency.toUpperCase(), changes };
    }),
  };
}

/** Splitwise has two decimals in every currency, so truncating to whole yen can leave a unit per person unbalanced. */
function balanceChanges(changes: number[]): number[] {
  const excess = sumAmounts(changes);
  if (Math.abs(excess) >= changes.length) throw new InputError('The people’s amounts don’t add up to zero');
  const payerIndex = changes.indexOf(Math.max(...changes));
  return changes.map((change, index) => (index === payerIndex ? change - excess : change));
}

function parseAmounts(
  { cost, currency, changes }: RowCells,
  parseDecimal: (cell: string) => SignedDecimal | undefined,
): { cost: number; changes: number[]; isTruncated: boolean } {
  if (!currencySchema.safeParse(currency).success) throw new InputError(`“${currency}” isn’t a currency code`);
  const decimals = [cost, ...changes].map((cell) => {
    const decimal = parseDecimal(cell || '0');
    if (!decimal || toMinorUnits(decimal, currency) > MAX_AMOUNT) throw new InputError(`“${cell}” isn’t an amount`);
    return decimal;
  });
  const [costAmount = 0, ...changeAmounts] = decimals.map(
    (decimal) => toMinorUnits(decimal, currency) * (decimal.isNegative ? -1 : 1),
  );
  return {
    cost: costAmount,
    changes: balanceChanges(changeAmounts),
    isTruncated: decimals.some(({ fraction }) => fraction.length > getMinorDigitCount(currency)),
  };
}

export async function readSplitwiseFile(bytes: Bytes): Promise<SplitwiseFile> {
  const { readCsv } = await import('../imports/csv');
  const table = readCsv(decodeText(bytes), isSplitwiseHeader);
  if (!table) throw new InputError(WRONG_FORMAT_MESSAGE);
  const { personNames, ignoredHeaders, rows } = selectCells(table);
  const parseDay = createDayParser(rows.map(({ date }) => date));
  const parseDecimal = createDecimalParser(
    rows.flatMap(({ cost, changes }) => [cost, ...changes]),
    table.delimiter,
  );
  const omissions = ignoredHeaders.map((header) => ({ item: `Column “${header}”`, reason: 'It holds no amounts' }));
  const file: SplitwiseFile = { personNames, rows: [], totals: [], omissions };
  for (const cells of rows) {
    const { rowNumber, description, category, currency } = cells;
    const addOmission = (reason: string) => file.omissions.push({ item: `Row ${rowNumber}: ${description}`, reason });
    try {
      const { cost, changes, isTruncated } = parseAmounts(cells, parseDecimal);
      const date = parseDay(cells.date);
      if (cells.cost === '' && category === '') file.totals.push({ currency, changes });
      else if (date) file.rows.push({ rowNumber, date, description, categoryName: category, cost, currency, changes });
      else addOmission(`“${cells.date}” isn’t a date such as 2027-03-14`);
      if (isTruncated) addOmission(`Only the fractions that are too small to pay in ${currency}`);
    } catch (error) {
      if (!(error instanceof InputError)) throw error;
      addOmission(error.message);
    }
  }
  return file;
}
