/** Two decimals, after a point or a comma. It excludes parts of dates and percentages. */
const DECIMAL_AMOUNT =
  /(?<!\d[.,/]?)(\d{1,3}(?:,\d\d)?(?:[.,']\d{3}| \d{3}(?=,)){1,3}|\d{1,7}) ?[.,] ?(\d\d)(?![.,/]?\d| ?%)/g;
/** Without decimals, only a currency sign tells an amount from a quantity. */
const WHOLE_AMOUNT = /[£€$¥₹] ?(\d{1,3}(?:[.,']\d{3}){1,3}|\d{1,7})(?![.,]?\d)/g;
/** On faded paper, a decimal point is read as a space. */
const SPACED_AMOUNT = /\b(?:total|cash|change)\D*(\d{1,4}) (\d\d)\W*$/gi;

const CURRENCY_SIGNS: [pattern: RegExp, code: string][] = [
  [/£/, 'GBP'],
  [/€/, 'EUR'],
  [/₹/, 'INR'],
  [/\bRM ?\d|\(RM\)/, 'MYR'],
];
const CURRENCY_CODE = /\b(AUD|CAD|CHF|DKK|EUR|GBP|INR|JPY|MYR|NOK|NZD|PLN|SEK|SGD|USD|ZAR)\b/;

export interface AmountLine {
  /** The line, after the line above it if that holds the label. */
  text: string;
  cents: number;
}

function parseLastAmount(line: string): number | undefined {
  for (const pattern of [DECIMAL_AMOUNT, SPACED_AMOUNT, WHOLE_AMOUNT]) {
    const [, units, decimals = '00'] = [...line.matchAll(pattern)].at(-1) ?? [];
    if (units) return Number(units.replace(/\D/g, '') + decimals);
  }
  return undefined;
}

/** The last amount of each line that has one. */
export function listAmountLines(lines: readonly string[]): AmountLine[] {
  return lines.flatMap((line, index) => {
    const cents = parseLastAmount(line);
    if (cents === undefined) return [];
    const previousLine = lines[index - 1] ?? '';
    const isLabelAbove = !/\p{L}{4}/u.test(line) && parseLastAmount(previousLine) === undefined;
    return [{ text: isLabelAbove ? `${previousLine} ${line}` : line, cents }];
  });
}

/** An ISO 4217 code. Undefined for "$" and "¥", which several currencies share. */
export function findCurrency(text: string): string | undefined {
  return CURRENCY_CODE.exec(text)?.[0] ?? CURRENCY_SIGNS.find(([pattern]) => pattern.test(text))?.[1];
}
