import { countDaysBetween, findNextDeclaredDay } from '../days';
import { getRenewalDate, type Subscription } from '../kinds/subscription';
import type { VaultRecord } from '../records/record';
import { addAmount } from './amounts';

const MONTHS_PER_YEAR = 12;
const MAX_DAY = '9999-12-31';

export interface SubscriptionTotal {
  currency: string;
  monthlyAmount: number;
  yearlyAmount: number;
}

/** Undefined when the subscription ends before it renews again. */
export function findNextDueDay(subscription: Subscription, today: string): string | undefined {
  return findNextDeclaredDay(getRenewalDate(subscription), today);
}

/** Subscriptions that do not renew again come last. */
export function sortByNextDueDay(
  records: readonly VaultRecord<Subscription>[],
  today: string,
): VaultRecord<Subscription>[] {
  return records
    .map((record) => ({ record, dueDay: findNextDueDay(record.data, today) ?? MAX_DAY }))
    .sort((a, b) => countDaysBetween(b.dueDay, a.dueDay))
    .map(({ record }) => record);
}

export function hasSubscriptionEnded({ endDate }: Subscription, today: string): boolean {
  return endDate !== undefined && endDate <= today;
}

export function isInTrial({ trialEndDate }: Subscription, today: string): boolean {
  return trialEndDate !== undefined && today <= trialEndDate;
}

/** Leaves out ended subscriptions. Each currency's yearly total is divided by 12, so it is rounded only once. */
export function computeSubscriptionTotals(subscriptions: readonly Subscription[], today: string): SubscriptionTotal[] {
  const yearlyAmounts = new Map<string, number>();
  for (const subscription of subscriptions) {
    if (hasSubscriptionEnded(subscription, today)) continue;
    const { currency, amount, period } = subscription;
    addAmount(yearlyAmounts, currency, period === 'month' ? amount * MONTHS_PER_YEAR : amount);
  }
  return [...yearlyAmounts].map(([currency, yearlyAmount]) => ({
    currency,
    yearlyAmount,
    monthlyAmount: Math.round(yearlyAmount / MONTHS_PER_YEAR),
  }));
}

/**
 * The `nextDue` to store after an edit. A form shows the computed due date, such as 28 February for a subscription
 * that is due on the 31st; saving that date unchanged must not move the day of the month.
 */
export function resolveEditedDueDay(previous: Subscription, edited: Subscription, today: string): string {
  const isSameSchedule = edited.period === previous.period && findNextDueDay(previous, today) === edited.nextDue;
  return isSameSchedule ? previous.nextDue : edited.nextDue;
}
