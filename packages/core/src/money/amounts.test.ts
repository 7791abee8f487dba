import fc from 'fast-check';
import {
  formatAmountInput,
  formatDecimalAmount,
  formatMoney,
  MAX_AMOUNT,
  parseAmount,
  parseDecimalAmount,
} from './amounts';
import { CURRENCY_CODES, getMinorDigitCount } from './currencies';
import { getLocaleCurrency } from './default-currency';

const amounts = fc.integer({ min: 1, max: MAX_AMOUNT });
const currencies = fc.constantFrom(...CURRENCY_CODES);

test.each([
  ['de-DE', 'EUR', '7,45', 745],
  ['de-DE', 'EUR', '1.234,50', 123450],
  ['de-DE', 'EUR', '1.234', 123400],
  ['de-DE', 'EUR', '7.45', 745],
  ['de-DE', 'EUR', '12,50 €', 1250],
  ['de-DE', 'KWD', '0.334', 334],
  ['de-CH', 'CHF', 'CHF 1’234.50', 123450],
  ['fr-FR', 'EUR', '1\u202f234,5', 123450],
  ['en-GB', 'GBP', '£1,234.50', 123450],
  ['en-GB', 'GBP', '1,234', 123400],
  ['en-GB', 'GBP', '7,45', 745],
  ['en-GB', 'GBP', '.5', 50],
  ['en-GB', 'GBP', '19.99', 1999],
  ['en-GB', 'JPY', '1000.00', 1000],
  ['en-GB', 'KWD', '1.000', 1000],
  ['en-IN', 'INR', '1,23,456.70', 12345670],
  ['ar-EG', 'EGP', '١٢٫٥٠', 1250],
])('in %s, the %s text "%s" is %i minor units', (locale, currency, text, expected) => {
  expect(parseAmount(text, currency, locale)).toBe(expected);
});

test.each(['', '.', 'ten', '-5', '1e3', '1.2.3', '12,34,5', '1.005', '5 50'])(
  '"%s" is not an amount of GBP',
  (text) => {
    expect(parseAmount(text, 'GBP', 'en-GB')).toBeUndefined();
  },
);

test('the text of an input field parses back to its amount in any locale', () => {
  const locales = fc.constantFrom('en-GB', 'de-DE', 'fr-FR', 'de-CH', 'ar-EG', 'fa-IR', 'bn-BD', 'ja-JP');
  fc.assert(
    fc.property(amounts, currencies, locales, (amount, currency, locale) => {
      expect(parseAmount(formatAmountInput(amount, currency, locale), currency, locale)).toBe(amount);
    }),
    { seed: 1 },
  );
});

test('an exported decimal parses back to its amount', () => {
  fc.assert(
    fc.property(amounts, currencies, (amount, currency) => {
      expect(parseDecimalAmount(formatDecimalAmount(amount, currency), currency)).toBe(amount);
    }),
    { seed: 1 },
  );
});

test.each([
  [123450, 'GBP', 'en-GB', '£1,234.50'],
  [123450, 'EUR', 'de-DE', '1.234,50\u00a0€'],
  [334, 'JPY', 'en-US', '¥334'],
  [334, 'IQD', 'en-GB', 'IQD\u00a00.334'],
])('%i minor units of %s show in %s as %s', (amount, currency, locale, expected) => {
  expect(formatMoney(amount, currency, locale)).toBe(expected);
});

// An update of the ISO table that withdraws one of these would rescale the amounts already stored in it.
test.each([
  [0, 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'],
  [3, 'BHD IQD JOD KWD LYD OMR TND'],
])('the currencies with %i decimals keep that scale', (digitCount, codes) => {
  expect(codes.split(' ').filter((code) => getMinorDigitCount(code) !== digitCount)).toEqual([]);
});

test.each([
  ['en-GB', 'GBP'],
  ['zh-Hant-TW', 'TWD'],
  ['en', 'USD'],
])('the default currency for %s is %s', (locale, expected) => {
  expect(getLocaleCurrency(locale)).toBe(expected);
});
