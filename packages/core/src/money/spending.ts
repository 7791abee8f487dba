import { getOrCreate } from '../collections';
import { getMonthStart } from '../days';
import { addAmount } from './amounts';
import type { Bill } from './bills';
import { type Category, toCategory } from './categories';

export interface Spending {
  total: number;
  totalsByCategory: Map<Category, number>;
}

/** By the first day of the month. A month without spending is absent. */
export type SpendingByMonth = Map<string, Spending>;

/** By currency. */
export function computeSpending(bills: readonly Bill[]): Map<string, SpendingByMonth> {
  const spendingByCurrency = new Map<string, SpendingByMonth>();
  for (const { expense, date, terms } of bills) {
    const months = getOrCreate(spendingByCurrency, terms.currency, (): SpendingByMonth => new Map());
    const spending = getOrCreate(months, getMonthStart(date), () => ({ total: 0, totalsByCategory: new Map() }));
    spending.total += terms.amount;
    addAmount(spending.totalsByCategory, toCategory(expense.category), terms.amount);
  }
  return spendingByCurrency;
}

export function sumBillsByCurrency(bills: readonly Bill[]): Map<string, number> {
  const totals = new Map<string, number>();
  for (const { terms } of bills) addAmount(totals, terms.currency, terms.amount);
  return totals;
}
