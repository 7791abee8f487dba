import { getPermission, type Sharing } from '@vault/protocol';
import currencyByRegion from 'country-to-currency';
import { getMonthStart, getToday } from '../days';
import { listMembers, type Person } from '../family/people';
import { type Expense, expenseKind } from '../kinds/expense';
import { type Payment, paymentKind } from '../kinds/payment';
import { subscriptionKind } from '../kinds/subscription';
import type { VaultRecord } from '../records/record';
import { compareNewestFirst } from '../records/record-index';
import type { Session } from '../session';
import type { Ledger } from './balances';
import { type Bill, listBills } from './bills';
import { type Category, toCategory } from './categories';

const FALLBACK_CURRENCY = 'USD';

/** The bills and payments that this member can open. */
export function getLedger({ records, ports }: Session): Ledger {
  const today = getToday(ports.clock);
  return {
    bills: records.list(expenseKind).flatMap(({ data }) => listBills(data, today)),
    payments: records.list(paymentKind).map(({ data }) => data),
  };
}

/** `localeCompare` is avoided, since on Hermes each call crosses into native code. */
function compareLatestDayFirst(a: { date: string }, b: { date: string }): number {
  if (a.date === b.date) return 0;
  return a.date > b.date ? -1 : 1;
}

/** Expenses and payments, latest date first. */
export function listTransactions({ records }: Session): VaultRecord<Expense | Payment>[] {
  return [...records.list(expenseKind), ...records.list(paymentKind)].sort((a, b) =>
    compareLatestDayFirst(a.data, b.data),
  );
}

export interface BillFilter {
  currency: string;
  /** The first day of the month. */
  month: string;
  category: Category;
}

/** The bills behind one figure of `computeSpending`, newest first. */
export function findBills(
  { records, ports }: Session,
  { currency, month, category }: BillFilter,
): { record: VaultRecord<Expense>; bill: Bill }[] {
  const today = getToday(ports.clock);
  return records
    .list(expenseKind)
    .filter(({ data }) => toCategory(data.category) === category)
    .flatMap((record) => listBills(record.data, today).map((bill) => ({ record, bill })))
    .filter(({ bill }) => bill.terms.currency === currency && getMonthStart(bill.date) === month)
    .sort((a, b) => compareLatestDayFirst(a.bill, b.bill));
}

export function getLocaleCurrency(locale = new Intl.NumberFormat().resolvedOptions().locale): string {
  const region = locale.split('-').find((subtag) => /^[A-Z]{2}$/.test(subtag)) ?? '';
  return (currencyByRegion as Record<string, string>)[region] ?? FALLBACK_CURRENCY;
}

/** The currencies of the family's expenses and subscriptions, most recently saved first. */
export function listUsedCurrencies({ records }: Session): string[] {
  const moneyRecords = [...records.list(expenseKind), ...records.list(subscriptionKind)].sort(compareNewestFirst);
  return [...new Set(moneyRecords.map(({ data }) => data.currency))];
}

export function getDefaultCurrency(session: Session): string {
  return listUsedCurrencies(session)[0] ?? getLocaleCurrency();
}

/** The members among `personIds` whose balances will leave out a record with this sharing. */
export function listMembersWithoutAccess(
  session: Session,
  personIds: readonly string[],
  sharing: Sharing,
  ownerId = session.memberId,
): Person[] {
  return listMembers(session).filter(
    ({ id }) => personIds.includes(id) && !getPermission({ authorId: ownerId, sharing }, id),
  );
}
