import type { Expense } from '../kinds/expense';
import type { Subscription } from '../kinds/subscription';
import { parseDecimalAmount } from './amounts';
import { getLocaleCurrency } from './ledger';

/** What was read from a document. `total` is a locale-independent decimal. */
interface ScannedBill {
  documentId: string;
  title: string;
  date?: string;
  expiryDate?: string;
  total?: string;
  currency?: string;
}

function createMoneyDraft({ documentId, total = '', currency = getLocaleCurrency() }: ScannedBill) {
  const amount = parseDecimalAmount(total, currency);
  return amount ? { documentId, amount, currency } : undefined;
}

/** Undefined if the document has no total. */
export function createExpenseDraft(bill: ScannedBill): Partial<Expense> | undefined {
  const draft = createMoneyDraft(bill);
  return draft && { ...draft, title: bill.title, date: bill.date };
}

/** Undefined if the document has no total. */
export function createSubscriptionDraft(bill: ScannedBill): Partial<Subscription> | undefined {
  const draft = createMoneyDraft(bill);
  return draft && { ...draft, name: bill.title, nextDue: bill.expiryDate ?? bill.date };
}
