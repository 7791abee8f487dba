import type { DocumentFacts } from '../documents/facts';
import type { Expense } from '../kinds/expense';
import type { Subscription } from '../kinds/subscription';
import { parseDecimalAmount } from './amounts';

function parseTotal({ total, currency }: DocumentFacts): number | undefined {
  return total && currency ? parseDecimalAmount(total, currency) : undefined;
}

export function createExpenseDraft(facts: DocumentFacts): Partial<Expense> {
  const { documentId, title, date, currency } = facts;
  return { documentId, title, date, currency, amount: parseTotal(facts) };
}

/** Undefined if the document has no total. */
export function createSubscriptionDraft(facts: DocumentFacts): Partial<Subscription> | undefined {
  const { documentId, title, date, expiryDate, currency } = facts;
  const amount = parseTotal(facts);
  return amount ? { documentId, name: title, nextDue: expiryDate ?? date, currency, amount } : undefined;
}
