// Scores each amount by its label, and by the other figures that agree with it, since any one line may be misread.
import { type AmountLine, findCurrency, listAmountLines } from './amounts';

const TENDERED_LABEL = /\b(cash|tender|paid|payment|received)/i;
const CHANGE_LABEL = /\bchange\b/i;
const ROUNDING_LABEL = /\b(round|rnd|adj)/i;
/** "Total", with the letters that are commonly misread. */
const MISREAD_TOTAL = /\b[tf7il1]?[oe0a][tl1i][a4e][l1i]\b|\btot\w?\b/gi;

/** The first pattern that matches a line gives its weight. */
const LABEL_WEIGHTS: [pattern: RegExp, weight: number][] = [
  [/\b(total (gst|vat|tax)|(gst|vat|tax) (total|payable|amount)|included in|total includes|change\b)/i, -2],
  [/sub\W*total|\bexcl|before/i, 1],
  [/\b(grand|nett?|rounded|final) total|total (rounded|after)|\b(payable|to pay)\b|(amount|balance|total) due/i, 6],
  [/\b(qty|quantity|items?|sav(ed|ings?)|discount|points|previous|excess)\b/i, -1],
  [/total|\b(summe|gesamt|totaal)/i, 4],
  [/\b(amount|premium|price|fee|balance|visa|mastercard|card|debit|credit)\b/i, 2],
  [TENDERED_LABEL, 1],
];
const CHANGE_AGREEMENT_WEIGHT = 5;
const SUM_AGREEMENT_WEIGHT = 2;
const REPETITION_WEIGHT = 0.5;
const MAX_COUNTED_REPETITIONS = 3;
const LARGEST_AMOUNT_WEIGHT = 4;
const MAX_ROUNDING_CENTS = 5;

export interface SuggestedTotal {
  /** A decimal with a point and no grouping, such as "1234.50". */
  total: string;
  /** ISO 4217. */
  currency?: string;
}

function getLabelWeight({ text }: AmountLine): number {
  const label = text.replace(MISREAD_TOTAL, 'total');
  return LABEL_WEIGHTS.find(([pattern]) => pattern.test(label))?.[1] ?? 0;
}

/** What was handed over, minus the change. */
function computeAmountPaid(lines: readonly AmountLine[]): number | undefined {
  const changeIndex = lines.findIndex(({ text }) => CHANGE_LABEL.test(text));
  const change = lines[changeIndex];
  if (!change) return undefined;
  const linesAbove = lines.slice(0, changeIndex);
  const tendered = linesAbove.findLast(({ text }) => TENDERED_LABEL.test(text)) ?? linesAbove.at(-1);
  return tendered && tendered.cents > change.cents ? tendered.cents - change.cents : undefined;
}

/** Whether the amounts just above add up to `cents`, as a subtotal and its tax do. */
function isSumOfLinesAbove(cents: number, linesAbove: readonly AmountLine[]): boolean {
  let sum = 0;
  for (const line of [...linesAbove].reverse()) {
    sum += line.cents;
    if (sum >= cents) return sum === cents && line.cents < cents;
  }
  return false;
}

/** Returns 0 when nothing suggests that `line` is a total. */
function scoreLine(line: AmountLine, lines: readonly AmountLine[], amountPaid: number | undefined): number {
  const { cents } = line;
  const repetitionCount = lines.filter((other) => other.cents === cents).length - 1;
  const evidence =
    getLabelWeight(line) +
    (cents === amountPaid ? CHANGE_AGREEMENT_WEIGHT : 0) +
    (isSumOfLinesAbove(cents, lines.slice(0, lines.indexOf(line))) ? SUM_AGREEMENT_WEIGHT : 0) +
    REPETITION_WEIGHT * Math.min(repetitionCount, MAX_COUNTED_REPETITIONS);
  const percentile = lines.filter((other) => other.cents <= cents).length / lines.length;
  return evidence > 0 ? evidence + LARGEST_AMOUNT_WEIGHT * percentile : 0;
}

/** Where cash is rounded, the amount after the rounding line is the one that was paid. */
function findRoundedLine(total: AmountLine, lines: readonly AmountLine[]): AmountLine | undefined {
  const linesBelow = lines.slice(lines.indexOf(total) + 1);
  const roundingIndex = linesBelow.findIndex(({ text }) => ROUNDING_LABEL.test(text));
  if (roundingIndex < 0) return undefined;
  return linesBelow.slice(roundingIndex).find(({ cents }) => Math.abs(cents - total.cents) <= MAX_ROUNDING_CENTS);
}

export function suggestTotal(textLines: readonly string[]): SuggestedTotal | undefined {
  const lines = listAmountLines(textLines).filter(({ cents }) => cents > 0);
  const amountPaid = computeAmountPaid(lines);
  let best: { line: AmountLine; score: number } | undefined;
  for (const line of lines) {
    const score = scoreLine(line, lines, amountPaid);
    if (score > (best?.score ?? 0)) best = { line, score };
  }
  if (!best) return undefined;
  // The cash line wins only when the total itself is illegible.
  const isCashLine = amountPaid !== undefined && TENDERED_LABEL.test(best.line.text) && !/total/i.test(best.line.text);
  const cents = isCashLine ? amountPaid : (findRoundedLine(best.line, lines) ?? best.line).cents;
  return { total: (cents / 100).toFixed(2), currency: findCurrency(best.line.text) };
}
