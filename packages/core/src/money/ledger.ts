import { getOrCreate } from '../collections';
import { getMonthStart, getToday } from '../days';
import { type Expense, expenseKind } from '../kinds/expense';
import { type Payment, paymentKind } from '../kinds/payment';
import { subscriptionKind } from '../kinds/subscription';
import type { VaultRecord } from '../records/record';
import type { Session } from '../session';
import type { Ledger } from './balances';
import { type Bill, listBills } from './bills';
import { type Category, toCategory } from './categories';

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

/** Expenses and payments, latest date first. It sorts the dates, which in a large ledger are far fewer. */
export function listTransactions({ records }: Session): VaultRecord<Expense | Payment>[] {
  const recordsByDate = new Map<string, VaultRecord<Expense | Payment>[]>();
  for (const record of [...records.list(expenseKind), ...records.list(paymentKind)])
    getOrCreate(recordsByDate, record.data.date, () => []).push(record);
  return [...recordsByDate.keys()]
    .sort()
    .reverse()
    .flatMap((date) => recordsByDate.get(date) ?? []);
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

/** The subscriptions and repeating bills that the person pays, then the other expenses that they paid or share. */
export function listPersonCosts({ records }: Session, personId: string): VaultRecord[] {
  const isOwnBill = ({ data }: VaultRecord<Expense>) => data.repeat !== undefined && data.payerId === personId;
  const expenses = records
    .list(expenseKind)
    .filter(({ data }) => data.payerId === personId || data.splitAmong.includes(personId))
    .sort((a, b) => compareLatestDayFirst(a.data, b.data));
  return [
    ...records.list(subscriptionKind).filter(({ data }) => data.payerId === personId),
    ...expenses.filter(isOwnBill),
    ...expenses.filter((record) => !isOwnBill(record)),
  ];
}
