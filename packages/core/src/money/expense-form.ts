import type * as z from 'zod';
import { getToday } from '../days';
import { listMembers } from '../family/people';
import { type Expense, expenseKind, type ExpenseTerms, expenseTermsSchema } from '../kinds/expense';
import type { Session } from '../session';
import { formatAmountInput, parseAmount, sumAmounts } from './amounts';
import { type AmountValues, createFormSchema, describeInvalidAmount } from './form-schema';
import { getDefaultCurrency } from './default-currency';
import { splitAmount } from './split';

export interface ExpenseFormValues extends AmountValues {
  title: string;
  date: string;
  category: string;
  notes: string;
  payerId: string;
  splitAmong: string[];
  splitMethod: ExpenseTerms['splitMethod'];
  /** Typed text, by person id. */
  splitValues: Record<string, string>;
  repeat: NonNullable<Expense['repeat']> | '';
  repeatUntil: string;
  occasionId: string;
  documentId: string;
}

export function createExpenseFormValues(session: Session, expense: Partial<Expense>): ExpenseFormValues {
  const { currency = getDefaultCurrency(session), splitMethod = 'equal', splitValues = {} } = expense;
  const formatSplitValue = (value: number) =>
    splitMethod === 'exact' ? formatAmountInput(value, currency) : String(value);
  return {
    title: expense.title ?? '',
    amount: formatAmountInput(expense.amount, currency),
    currency,
    date: expense.date ?? getToday(session.ports.clock),
    category: expense.category ?? 'other',
    notes: expense.notes ?? '',
    payerId: expense.payerId ?? session.memberId,
    splitAmong: expense.splitAmong ?? listMembers(session).map(({ id }) => id),
    splitMethod,
    splitValues: Object.fromEntries(Object.entries(splitValues).map(([id, value]) => [id, formatSplitValue(value)])),
    repeat: expense.repeat ?? '',
    repeatUntil: expense.repeatUntil ?? '',
    occasionId: expense.occasionId ?? '',
    documentId: expense.documentId ?? '',
  };
}

/** An empty field means an amount of zero, or one share. */
function parseSplitValue({ splitMethod, splitValues, currency }: ExpenseFormValues, personId: string) {
  const text = splitValues[personId]?.trim();
  if (splitMethod === 'shares') return text ? Number(text) : 1;
  return text ? parseAmount(text, currency) : 0;
}

function convertExpenseValues(values: ExpenseFormValues, context: z.RefinementCtx): object {
  const personIds = values.splitMethod === 'equal' ? [] : values.splitAmong;
  const splitValues = Object.fromEntries(personIds.map((id) => [id, parseSplitValue(values, id)]));
  if (Object.values(splitValues).includes(undefined))
    context.addIssue({ code: 'custom', path: ['splitValues'], message: describeInvalidAmount(values.currency) });
  return {
    ...values,
    splitValues,
    repeat: values.repeat || undefined,
    repeatUntil: (values.repeat && values.repeatUntil) || undefined,
    occasionId: values.occasionId || undefined,
    documentId: values.documentId || undefined,
  };
}

export const expenseFormSchema = createFormSchema(expenseKind.schema, convertExpenseValues);

const termsFormSchema = createFormSchema(expenseTermsSchema, convertExpenseValues);

/** Undefined until the amount and the split are valid. */
export function previewShares(values: ExpenseFormValues): Map<string, number> | undefined {
  const terms = termsFormSchema.safeParse(values).data;
  return terms && splitAmount(terms);
}

/** For an "exact" split: the amount minus the typed parts. */
export function computeUnassignedAmount(values: ExpenseFormValues): number {
  const parts = values.splitAmong.map((personId) => parseSplitValue(values, personId) ?? 0);
  return (parseAmount(values.amount, values.currency) ?? 0) - sumAmounts(parts);
}
