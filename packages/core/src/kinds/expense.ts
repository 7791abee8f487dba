import * as z from 'zod';
import { amountSchema, MAX_AMOUNT, sumAmounts } from '../money/amounts';
import { CATEGORY_LABELS, toCategory } from '../money/categories';
import { currencySchema } from '../money/currencies';
import { moneyDaySchema, notesSchema } from '../money/fields';
import { createRequiredText } from './fields';
import { type DataOf, defineKind } from './kind';

export const MAX_SHARE_COUNT = 1_000;
export const MAX_SPLIT_PERSON_COUNT = 100;
const MAX_EARLIER_TERMS_COUNT = 600;

const termsObjectSchema = z.looseObject({
  amount: amountSchema,
  currency: currencySchema,
  payerId: z.string().min(1, 'Choose who paid'),
  splitAmong: z
    .array(z.string())
    .min(1, 'Choose at least one person')
    .max(MAX_SPLIT_PERSON_COUNT, `Choose at most ${MAX_SPLIT_PERSON_COUNT} people`)
    .refine((ids) => new Set(ids).size === ids.length, 'Choose each person once'),
  splitMethod: z.enum(['equal', 'exact', 'shares']).default('equal'),
  /** By person id: an amount for an "exact" split, a share count for a "shares" split. */
  splitValues: z
    .record(
      z.string(),
      z.int('Enter whole numbers').min(0, 'Enter numbers above zero').max(MAX_AMOUNT, 'Enter smaller numbers'),
    )
    .default({}),
});

/** What an expense costs, who pays it and how it is split. */
export type ExpenseTerms = z.output<typeof termsObjectSchema>;

function listSplitValues({ splitAmong, splitValues }: ExpenseTerms): number[] {
  return splitAmong.map((personId) => splitValues[personId] ?? 0);
}

export const expenseTermsSchema = termsObjectSchema
  .refine((terms) => terms.splitMethod !== 'exact' || sumAmounts(listSplitValues(terms)) === terms.amount, {
    path: ['splitValues'],
    error: 'These amounts must add up to the total',
  })
  .refine(
    (terms) =>
      terms.splitMethod !== 'shares' || listSplitValues(terms).every((count) => count >= 1 && count <= MAX_SHARE_COUNT),
    { path: ['splitValues'], error: `Give each person a whole number of shares, from 1 to ${MAX_SHARE_COUNT}` },
  );

export const expenseKind = defineKind({
  name: 'expense',
  side: 'vault',
  schema: expenseTermsSchema
    .safeExtend({
      title: createRequiredText('Enter a description', 300),
      /** For a repeating expense, the day of the first bill. */
      date: moneyDaySchema,
      category: z.string().max(50).default('other'),
      notes: notesSchema,
      repeat: z.enum(['monthly', 'yearly']).optional(),
      repeatUntil: moneyDaySchema.optional(),
      /** Oldest first. A bill uses the first entry whose `until` is not before its day, or else the main terms. */
      earlierTerms: z
        .array(expenseTermsSchema.safeExtend({ until: moneyDaySchema }))
        .max(MAX_EARLIER_TERMS_COUNT)
        .default([]),
      receiptFileId: z.string().optional(),
      documentId: z.string().optional(),
      occasionId: z.string().optional(),
    })
    .refine(({ date, repeatUntil = date }) => repeatUntil >= date, {
      path: ['repeatUntil'],
      error: 'Choose a date on or after the first bill',
    }),
  defaultSharing: 'everyone',
  getTitle: ({ title }) => title,
  getSearchText: ({ category, notes }) => `${CATEGORY_LABELS[toCategory(category)]}\n${notes}`,
  getDates: ({ title, date, repeat, repeatUntil, payerId }) =>
    repeat ? [{ label: `${title} is due`, date, repeat, until: repeatUntil, personIds: [payerId] }] : [],
});

export type Expense = DataOf<typeof expenseKind>;
