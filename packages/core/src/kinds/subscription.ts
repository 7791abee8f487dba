import * as z from 'zod';
import { addDays } from '../days';
import { amountSchema } from '../money/amounts';
import { currencySchema } from '../money/currencies';
import { moneyDaySchema, notesSchema } from '../money/fields';
import { createRequiredText } from './fields';
import { type DeclaredDate, defineKind } from './kind';

const subscriptionSchema = z.looseObject({
  name: createRequiredText('Enter a name', 300),
  amount: amountSchema,
  currency: currencySchema,
  period: z.enum(['month', 'year']),
  /** The due date as it was entered. Later ones are computed from it, so that they keep its day of the month. */
  nextDue: moneyDaySchema,
  payerId: z.string().min(1, 'Choose who pays'),
  trialEndDate: moneyDaySchema.optional(),
  /** It does not renew on or after this day. */
  endDate: moneyDaySchema.optional(),
  reminderDays: z.array(z.int().min(0).max(366)).max(10).default([]),
  notes: notesSchema,
  documentId: z.string().optional(),
});

export type Subscription = z.output<typeof subscriptionSchema>;

export function getRenewalDate({ name, nextDue, period, endDate }: Subscription): DeclaredDate {
  return {
    label: `${name} renews`,
    date: nextDue,
    repeat: period === 'month' ? 'monthly' : 'yearly',
    until: endDate && addDays(endDate, -1),
  };
}

function listSubscriptionDates(subscription: Subscription): DeclaredDate[] {
  const { name, payerId, trialEndDate, endDate, reminderDays } = subscription;
  const personIds = [payerId];
  const dates: DeclaredDate[] = [{ ...getRenewalDate(subscription), personIds, reminderDays }];
  if (trialEndDate && (!endDate || trialEndDate < endDate))
    dates.push({ label: `${name} trial ends`, date: trialEndDate, personIds, reminderDays });
  if (endDate) dates.push({ label: `${name} ends`, date: endDate, personIds });
  return dates;
}

export const subscriptionKind = defineKind({
  name: 'subscription',
  side: 'vault',
  schema: subscriptionSchema,
  defaultSharing: 'everyone',
  getTitle: ({ name }) => name,
  getSearchText: ({ notes }) => notes,
  getDates: listSubscriptionDates,
});
