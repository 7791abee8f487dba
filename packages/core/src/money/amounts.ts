// An amount is an integer count of a currency's minor units.
import * as z from 'zod';
import { getMinorDigitCount } from './currencies';

/** Its product with `MAX_SHARE_COUNT` is still a safe integer. */
export const MAX_AMOUNT = 999_999_999_999;

export const amountSchema = z
  .int('Enter a smaller amount')
  .positive('Enter an amount above zero')
  .max(MAX_AMOUNT, 'Enter a smaller amount');

/** A currency symbol or ISO code at either end of pasted text. */
const CURRENCY_AFFIX = /^(\p{Sc}|[A-Z]{3})|(\p{Sc}|[A-Z]{3})$/gu;
/** Groups of three digits, or of two before the last group, as in India. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,'’\s\u066c])(\d{2,3}\1)*\d{3}$/;

/** The ASCII digits on each side of a decimal separator. */
export interface DecimalParts {
  integer: string;
  fraction: string;
}

export function splitDecimal(text: string, decimalSeparator: string): DecimalParts | undefined {
  const [integer = '', fraction = '', ...extraParts] = text.split(decimalSeparator);
  const isValid =
    extraParts.length === 0 &&
    integer + fraction !== '' &&
    /^\d*$/.test(fraction) &&
    (/^\d*$/.test(integer) || GROUPED_INTEGER.test(integer));
  return isValid ? { integer: integer.replace(/\D/g, ''), fraction: fraction.replace(/0+$/, '') } : undefined;
}

/** Truncates any digits beyond the currency's minor unit. */
export function toMinorUnits({ integer, fraction }: DecimalParts, currency: string): number {
  const digitCount = getMinorDigitCount(currency);
  return Number(integer + fraction.slice(0, digitCount).padEnd(digitCount, '0'));
}

export function removeCurrencyAffix(text: string): string {
  return text.trim().replace(CURRENCY_AFFIX, '').trim();
}

/** Hermes on iOS has no `formatToParts`, so the symbols are read from a formatted sample. */
function getNumberSymbols(locale: string | undefined): { digits: string[]; decimalSeparator: string } {
  const characters = [...(9876543210.5).toLocaleString(locale, { useGrouping: false })];
  return { digits: characters.slice(0, 10).reverse(), decimalSeparator: characters[10] ?? '.' };
}

/**
 * Reads typed or pasted text. `locale` defaults to the device's, and decides ambiguous input such as "1.234".
 * Some keypads offer only one separator, so text that is invalid in `locale` is also tried with a point and a comma.
 * Returns undefined if `text` is not a number, or has more decimals than `currency`.
 */
export function parseAmount(text: string, currency: string, locale?: string): number | undefined {
  const { digits, decimalSeparator } = getNumberSymbols(locale);
  const asciiText = [...removeCurrencyAffix(text)]
    .map((character) => (digits.includes(character) ? digits.indexOf(character) : character))
    .join('');
  const [parts] = [decimalSeparator, '.', ','].flatMap((separator) => splitDecimal(asciiText, separator) ?? []);
  return parts && parts.fraction.length <= getMinorDigitCount(currency) ? toMinorUnits(parts, currency) : undefined;
}

/** Reads a locale-independent decimal such as "1234.50". */
export function parseDecimalAmount(text: string, currency: string): number | undefined {
  const parts = splitDecimal(text, '.');
  return parts && toMinorUnits(parts, currency);
}

/** Writes a locale-independent decimal such as "-1234.50". */
export function formatDecimalAmount(amount: number, currency: string): string {
  const digitCount = getMinorDigitCount(currency);
  return (amount / 10 ** digitCount).toFixed(digitCount);
}

function formatInLocale(amount: number, currency: string, options: Intl.NumberFormatOptions, locale?: string): string {
  const digitCount = getMinorDigitCount(currency);
  return (amount / 10 ** digitCount).toLocaleString(locale, {
    ...options,
    minimumFractionDigits: digitCount,
    maximumFractionDigits: digitCount,
  });
}

/** For example "£1,234.50". */
export function formatMoney(amount: number, currency: string, locale?: string): string {
  return formatInLocale(amount, currency, { style: 'currency', currency }, locale);
}

/** The text for an input field, which `parseAmount` reads back. Empty when `amount` is undefined. */
export function formatAmountInput(amount: number | undefined, currency: string, locale?: string): string {
  return amount === undefined ? '' : formatInLocale(amount, currency, { useGrouping: false }, locale);
}

export function sumAmounts(amounts: Iterable<number>): number {
  return [...amounts].reduce((total, amount) => total + amount, 0);
}

export function addAmount<Key>(amounts: Map<Key, number>, key: Key, amount: number): void {
  amounts.set(key, (amounts.get(key) ?? 0) + amount);
}
