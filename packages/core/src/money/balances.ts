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

/** Largest first. Ties go by id, so that every device suggests the same transfers. */
function listOpenAmounts(balances: Balances, sign: 1 | -1): { personId: string; amount: number }[] {
  return [...balances]
    .map(([personId, balance]) => ({ personId, amount: balance * sign }))
    .filter(({ amount }) => amount > 0)
    .sort((a, b) => b.amount - a.amount || (a.personId < b.personId ? -1 : 1));
}

/** Prefers a transfer that clears two people at once. Otherwise the largest debtor pays the largest creditor. */
function findNextTransfer(balances: Balances): Transfer | undefined {
  const debtors = listOpenAmounts(balances, -1);
  const creditors = listOpenAmounts(balances, 1);
  const findEqualCreditor = (debt: number) => creditors.find(({ amount }) => amount === debt);
  const debtor = debtors.find(({ amount }) => findEqualCreditor(amount)) ?? debtors[0];
  const creditor = debtor && (findEqualCreditor(debtor.amount) ?? creditors[0]);
  if (!debtor || !creditor) return undefined;
  return { payerId: debtor.personId, payeeId: creditor.personId, amount: Math.min(debtor.amount, creditor.amount) };
}

/** Transfers that clear `balances`. There are fewer of them than people with a non-zero balance. */
export function suggestTransfers(balances: Balances): Transfer[] {
  const remaining = new Map(balances);
  const transfers: Transfer[] = [];
  for (let transfer = findNextTransfer(remaining); transfer; transfer = findNextTransfer(remaining)) {
    transfers.push(transfer);
    for (const [personId, change] of getTransferChanges(transfer)) addAmount(remaining, personId, change);
  }
  return transfers;
}
