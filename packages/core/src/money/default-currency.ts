import currencyByRegion from 'country-to-currency';
import { expenseKind } from '../kinds/expense';
import { subscriptionKind } from '../kinds/subscription';
import { compareNewestFirst } from '../records/record-index';
import type { Session } from '../session';

const FALLBACK_CURRENCY = 'USD';

export function getLocaleCurrency(locale = new Intl.NumberFormat().resolvedOptions().locale): string {
  const region = locale.split('-').find((subtag) => /^[A-Z]{2}$/.test(subtag)) ?? '';
  return (currencyByRegion as Record<string, string>)[region] ?? FALLBACK_CURRENCY;
}

/** The currencies of the family's expenses and subscriptions, most recently saved first. */
export function listUsedCurrencies({ records }: Session): string[] {
  const moneyRecords = [...records.list(expenseKind), ...records.list(subscriptionKind)].sort(compareNewestFirst);
  return [...new Set(moneyRecords.map(({ data }) => data.currency))];
}

export function getDefaultCurrency({ records }: Session): string {
  const [latest] = [...records.list(expenseKind).slice(0, 1), ...records.list(subscriptionKind).slice(0, 1)].sort(
    compareNewestFirst,
  );
  return latest?.data.currency ?? getLocaleCurrency();
}
