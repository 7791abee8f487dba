import { data as ISO_CURRENCIES } from 'currency-codes';
import * as z from 'zod';

const DEFAULT_MINOR_DIGIT_COUNT = 2;

export const currencySchema = z.string().regex(/^[A-Z]{3}$/, 'Choose a currency');

export const CURRENCY_CODES: readonly string[] = ISO_CURRENCIES.map(({ code }) => code);

const CURRENCIES_BY_CODE = new Map(ISO_CURRENCIES.map((currency) => [currency.code, currency]));

/** The ISO 4217 exponent. Stored amounts depend on it, so it never comes from `Intl`, which varies by device. */
export function getMinorDigitCount(currency: string): number {
  return CURRENCIES_BY_CODE.get(currency)?.digits ?? DEFAULT_MINOR_DIGIT_COUNT;
}

export function findCurrencyName(currency: string): string | undefined {
  return CURRENCIES_BY_CODE.get(currency)?.currency;
}
