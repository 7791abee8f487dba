import type { ParsedComponents } from 'chrono-node';
import { daySchema } from '../days';

const EXPIRY_LABEL = /\b(expir|exp\b|renew|valid (until|till?|to|thr)|due\b|pay by|end date|ends\b)/i;
const VALIDITY_LABEL = /\b(valid|cover|insurance|policy|term|membership)/i;
const BIRTH_LABEL = /\b(birth|born|dob)\b/i;
const NUMERIC_DATE = /\b(\d\d?)([/-])(\d\d?)\2(?:\d\d){1,2}\b/g;
const DOTTED_PHONE_NUMBER = /\b\d+(\.\d+){3,}/g;
/** A passport gives the month in two languages, as in "12 MAR /MARS 31". */
const BILINGUAL_DATE = /\b(\d\d [A-Z]{3}) ?\/ ?\p{Lu}{3,4} (?=\d\d)/gu;
const MONTH_COUNT = 12;

/** Each is `YYYY-MM-DD`. */
export interface SuggestedDates {
  date?: string;
  /** An expiry, renewal or due date. */
  expiryDate?: string;
}

/** A date such as 25/04/2027 shows which order the whole document uses. */
function detectMonthFirst(text: string): boolean | undefined {
  for (const [, first, , second] of text.matchAll(NUMERIC_DATE)) {
    const isFirstADay = Number(first) > MONTH_COUNT;
    const isSecondADay = Number(second) > MONTH_COUNT;
    if (isFirstADay !== isSecondADay) return isSecondADay;
  }
  return undefined;
}

/** Returns undefined unless the text states the day, the month and the year. */
function formatStatedDay(components: ParsedComponents | undefined): string | undefined {
  const units = ['year', 'month', 'day'] as const;
  if (!components || !units.every((unit) => components.isCertain(unit))) return undefined;
  if (components.tags().has('result/relativeDate')) return undefined;
  return daySchema.safeParse(units.map((unit) => String(components.get(unit)).padStart(2, '0')).join('-')).data;
}

/** The words that introduce a date: those before it on its line, or else the line above. */
function getLabel(precedingText: string): string {
  return precedingText.trimEnd().split('\n').at(-1) ?? '';
}

export async function suggestDates(lines: readonly string[], isMonthFirst: boolean): Promise<SuggestedDates> {
  const { Chrono, en } = await import('chrono-node');
  // The semicolon stops the parser from joining the ends of two lines into one date.
  const text = lines.join(' ;\n').replace(DOTTED_PHONE_NUMBER, '').replace(BILINGUAL_DATE, '$1 ');
  const isStrict = true;
  const isDayFirst = !(detectMonthFirst(text) ?? isMonthFirst);
  const suggested: SuggestedDates = {};
  let periodEnd: string | undefined;
  let labelStart = 0;
  for (const result of new Chrono(en.configuration.createConfiguration(isStrict, isDayFirst)).parse(text)) {
    const day = formatStatedDay(result.start);
    if (!day) continue;
    const label = getLabel(text.slice(labelStart, result.index));
    labelStart = result.index + result.text.length;
    if (EXPIRY_LABEL.test(label)) suggested.expiryDate ??= formatStatedDay(result.end) ?? day;
    else if (!BIRTH_LABEL.test(label)) suggested.date ??= day;
    if (VALIDITY_LABEL.test(label)) periodEnd ??= formatStatedDay(result.end);
  }
  return { date: suggested.date, expiryDate: suggested.expiryDate ?? periodEnd };
}
