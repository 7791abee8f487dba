import { getOrCreate } from '../collections';
import type { ExpenseTerms } from '../kinds/expense';
import type { Payment } from '../kinds/payment';
import { addAmount } from './amounts';
import type { Bill } from './bills';
import { splitAmount } from './split';

/** By person id. A positive amount is owed to the person; a negative one is owed by them. */
export type Balances = Map<string, number>;

export type Transfer = Pick<Payment, 'payerId' | 'payeeId' | 'amount'>;

export interface Ledger {
  bills: readonly Bill[];
  payments: readonly Payment[];
}

export function getExpenseChanges(terms: ExpenseTerms): Balances {
  const changes: Balances = new Map([[terms.payerId, terms.amount]]);
  for (const [personId, share] of splitAmount(terms)) addAmount(changes, personId, -share);
  return changes;
}

export function getTransferChanges({ payerId, payeeId, amount }: Transfer): Balances {
  return new Map([
    [payerId, amount],
    [payeeId, -amount],
  ]);
}

/** By currency. Currencies are never converted. */
export function computeBalances({ bills, payments }: Ledger): Map<string, Balances> {
  const balancesByCurrency = new Map<string, Balances>();
  function applyChanges(currency: string, changes: Balances): void {
    const balances = getOrCreate(balancesByCurrency, currency, (): Balances => new Map());
    for (const [personId, change] of changes) addAmount(balances, personId, change);
  }
  for (const { terms } of bills) applyChanges(terms.currency, getExpenseChanges(terms));
  for (const payment of payments) applyChanges(payment.currency, getTransferChanges(payment));
  return balancesByCurrency;
}

interface OpenAmount {
  personId: string;
  amount: number;
}

/** Largest first. Ties go by id, so that every device suggests the same transfers. */
function listOpenAmounts(balances: Balances, sign: 1 | -1): OpenAmount[] {
  return [...balances]
    .map(([personId, balance]) => ({ personId, amount: balance * sign }))
    .filter(({ amount }) => amount > 0)
    .sort((a, b) => b.amount - a.amount || (a.personId < b.personId ? -1 : 1));
}

/** Transfers that clear `balances`. There are fewer of them than people with a non-zero balance. */
export function suggestTransfers(balances: Balances): Transfer[] {
  const debts = listOpenAmounts(balances, -1);
  const credits = listOpenAmounts(balances, 1);
  const transfers: Transfer[] = [];
  function addTransfer(debt: OpenAmount, credit: OpenAmount): void {
    const amount = Math.min(debt.amount, credit.amount);
    if (amount === 0) return;
    transfers.push({ payerId: debt.personId, payeeId: credit.personId, amount });
    debt.amount -= amount;
    credit.amount -= amount;
  }
  // Equal amounts go first, since one transfer then clears two people.
  for (const debt of debts) {
    const equalCredit = credits.find(({ amount }) => amount === debt.amount);
    if (equalCredit) addTransfer(debt, equalCredit);
  }
  for (const debt of debts) for (const credit of credits) addTransfer(debt, credit);
  return transfers;
}
