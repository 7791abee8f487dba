// The bills of a repeating expense are computed, never stored, so two offline devices cannot both add one.
import { dequal } from 'dequal';
import { addDays, findNextDeclaredDay, listDeclaredDays } from '../days';
import type { Expense, ExpenseTerms } from '../kinds/expense';

/** One occurrence of an expense. */
export interface Bill {
  expense: Expense;
  date: string;
  terms: ExpenseTerms;
}

/** Which bills of a repeating expense take its edited terms. "latest" includes the future ones. */
export type EditScope = 'future' | 'latest' | 'all';

function getRepeatRule({ date, repeat, repeatUntil }: Expense) {
  return { date, repeat, until: repeatUntil };
}

/** Oldest first. A one-off expense counts whatever its date; a repeating one counts each bill from its due day. */
export function listBills(expense: Expense, today: string): Bill[] {
  if (!expense.repeat) return [{ expense, date: expense.date, terms: expense }];
  return listDeclaredDays(getRepeatRule(expense), { from: expense.date, to: addDays(today, 1) }).map((date) => ({
    expense,
    date,
    terms: expense.earlierTerms.find(({ until }) => date <= until) ?? expense,
  }));
}

export function findNextBillDay(expense: Expense, today: string): string | undefined {
  return expense.repeat && findNextDeclaredDay(getRepeatRule(expense), addDays(today, 1));
}

function pickTerms({ amount, currency, payerId, splitAmong, splitMethod, splitValues }: ExpenseTerms): ExpenseTerms {
  return { amount, currency, payerId, splitAmong, splitMethod, splitValues };
}

/** The `earlierTerms` for `edited` under which the bills outside `scope` stay as they are in `previous`. */
export function computeEarlierTerms(
  previous: Expense,
  edited: Expense,
  scope: EditScope,
  today: string,
): Expense['earlierTerms'] {
  if (!previous.repeat || !edited.repeat || scope === 'all') return [];
  const bills = listBills(previous, today);
  const keptBills = scope === 'latest' ? bills.slice(0, -1) : bills;
  return keptBills
    .filter(({ terms }, index) => !dequal(pickTerms(terms), pickTerms(keptBills[index + 1]?.terms ?? edited)))
    .map(({ terms, date }) => ({ ...pickTerms(terms), until: date }));
}
