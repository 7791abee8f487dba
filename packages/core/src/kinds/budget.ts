import * as z from 'zod';
import { amountSchema } from '../money/amounts';
import { currencySchema } from '../money/currencies';
import { type DataOf, defineKind } from './kind';

/** A child of an occasion. If two members each create one offline, the later one counts. */
export const budgetKind = defineKind({
  name: 'budget',
  side: 'vault',
  schema: z.looseObject({ amount: amountSchema, currency: currencySchema }),
  defaultSharing: 'everyone',
  childWriters: 'editors',
  hasNoConflictCopies: true,
  getTitle: () => 'Budget',
});

export type Budget = DataOf<typeof budgetKind>;
