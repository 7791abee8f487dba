// Splitwise writes ISO dates and decimal points, but a spreadsheet that saves the file again uses its own locale.
import { daySchema } from '../days';
import { InputError } from '../errors';
import { type DecimalParts, removeCurrencyAffix, splitDecimal } from './amounts';

export interface SignedDecimal extends DecimalParts {
  isNegative: boolean;
}

const DATE_ORDERS = [
  /^(?<year>\d{4})[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)(?!\d)/,
  /^(?<day>\d\d?)[-/.](?<month>\d\d?)[-/.](?<year>\d{4})(?!\d)/,
  /^(?<month>\d\d?)[-/](?<day>\d\d?)[-/](?<year>\d{4})(?!\d)/,
];

function parseDay(cell: string, pattern: RegExp): string | undefined {
  const { year = '', month = '', day = '' } = pattern.exec(cell)?.groups ?? {};
  return daySchema.safeParse(`${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`).data;
}

/** Picks the date order that fits most of `cells`. Throws if two orders fit equally well and disagree. */
export function createDayParser(cells: readonly string[]): (cell: string) => string | undefined {
  const counts = DATE_ORDERS.map(
    (pattern) => cells.filter((cell) => pattern.test(cell) && parseDay(cell, pattern)).length,
  );
  const [pattern, rivalPattern] = DATE_ORDERS.filter((_, index) => counts[index] === Math.max(1, ...counts));
  if (!pattern) return () => undefined;
  const ambiguousCell = rivalPattern && cells.find((cell) => parseDay(cell, pattern) !== parseDay(cell, rivalPattern));
  if (ambiguousCell)
    throw new InputError(
      `The date “${ambiguousCell}” could be day first or month first. Use the file as Splitwise exported it, with dates such as 2027-03-14.`,
    );
  return (cell) => parseDay(cell, pattern);
}

/** A spreadsheet's accounting format puts a negative number in parentheses. */
function parseSignedDecimal(cell: string, decimalSeparator: string): SignedDecimal | undefined {
  const text = removeCurrencyAffix(cell);
  const parts = splitDecimal(removeCurrencyAffix(text.replace(/^[-−+]|^\((.*)\)$/, '$1')), decimalSeparator);
  return parts && { ...parts, isNegative: /^[-−(]/.test(text) };
}

/** Prefers the decimal separator that fits most of `cells`. In a tie, a semicolon `delimiter` implies a comma. */
export function createDecimalParser(
  cells: readonly string[],
  delimiter: string,
): (cell: string) => SignedDecimal | undefined {
  const countParsedCells = (separator: string) => cells.filter((cell) => parseSignedDecimal(cell, separator)).length;
  const commaCount = countParsedCells(',');
  const pointCount = countParsedCells('.');
  const hasDecimalComma = commaCount === pointCount ? delimiter === ';' : commaCount > pointCount;
  const separators = hasDecimalComma ? [',', '.'] : ['.', ','];
  return (cell) => separators.flatMap((separator) => parseSignedDecimal(cell, separator) ?? [])[0];
}
