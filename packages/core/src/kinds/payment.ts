import * as z from 'zod';
import { amountSchema } from '../money/amounts';
import { currencySchema } from '../money/currencies';
import { moneyDaySchema, notesSchema } from '../money/fields';
import { type DataOf, defineKind } from './kind';

/** Money that one person gave another to settle up. It changes balances and is not spending. */
export const paymentKind = defineKind({
  name: 'payment',
  side: 'vault',
  schema: z
    .looseObject({
      amount: amountSchema,
      currency: currencySchema,
      payerId: z.string().min(1, 'Choose who paid'),
      payeeId: z.string().min(1, 'Choose who was paid'),
      date: moneyDaySchema,
      notes: notesSchema,
    })
    .refine(({ payerId, payeeId }) => payerId !== payeeId, { path: ['payeeId'], error: 'Choose two different people' }),
  defaultSharing: 'everyone',
  getTitle: () => 'Payment',
  getSearchText: ({ notes }) => notes,
});

export type Payment = DataOf<typeof paymentKind>;
