import { subscriptionKind } from '../kinds/subscription';
import { computeSubscriptionTotals, findNextDueDay, resolveEditedDueDay } from './subscriptions';

function createSubscription(fields = {}) {
  const defaults = {
    name: 'Films',
    amount: 1000,
    currency: 'GBP',
    period: 'month',
    nextDue: '2027-01-31',
    payerId: 'A',
  };
  return subscriptionKind.schema.parse({ ...defaults, ...fields });
}

test.each([
  ['month', '2027-01-31', '2027-01-31', '2027-01-31'],
  ['month', '2027-01-31', '2027-02-01', '2027-02-28'],
  ['month', '2027-01-31', '2027-03-01', '2027-03-31'],
  ['month', '2027-01-31', '2027-04-01', '2027-04-30'],
  ['year', '2028-02-29', '2028-03-01', '2029-02-28'],
  ['year', '2028-02-29', '2031-03-01', '2032-02-29'],
])('every %s from %s, seen on %s, is next due on %s', (period, nextDue, today, expected) => {
  expect(findNextDueDay(createSubscription({ period, nextDue }), today)).toBe(expected);
});

test('a subscription does not renew on its end date', () => {
  expect(findNextDueDay(createSubscription({ endDate: '2027-02-28' }), '2027-02-01')).toBeUndefined();
});

test('the monthly total adds a twelfth of yearly subscriptions, per currency', () => {
  const subscriptions = [{}, { period: 'year', amount: 10000 }, { currency: 'JPY', amount: 800 }].map(
    createSubscription,
  );
  expect(computeSubscriptionTotals(subscriptions, '2027-02-01')).toMatchObject([
    { currency: 'GBP', monthlyAmount: 1833 },
    { currency: 'JPY', monthlyAmount: 800 },
  ]);
});

test('an ended subscription is not in the total', () => {
  expect(computeSubscriptionTotals([createSubscription({ endDate: '2027-02-01' })], '2027-02-01')).toEqual([]);
});

test('the payer is reminded before a renewal and before a trial ends', () => {
  const subscription = createSubscription({ trialEndDate: '2027-01-30', reminderDays: [3] });
  expect(subscriptionKind.getDates(subscription)).toMatchObject([
    { label: 'Films renews', date: '2027-01-31', repeat: 'monthly', personIds: ['A'], reminderDays: [3] },
    { label: 'Films trial ends', date: '2027-01-30', personIds: ['A'], reminderDays: [3] },
  ]);
});

test.each([
  ['2027-02-28', '2027-01-31'],
  ['2027-02-15', '2027-02-15'],
])('saving the form in February with the due date %s stores %s', (nextDue, expected) => {
  expect(resolveEditedDueDay(createSubscription(), createSubscription({ nextDue }), '2027-02-10')).toBe(expected);
});
