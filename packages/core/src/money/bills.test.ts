import { expenseKind } from '../kinds/expense';
import { computeEarlierTerms, findNextBillDay, listBills } from './bills';
import { computeSpending } from './spending';

const RENT = expenseKind.schema.parse({
  title: 'Rent',
  category: 'home',
  amount: 500,
  currency: 'GBP',
  date: '2027-01-31',
  repeat: 'monthly',
  payerId: 'A',
  splitAmong: ['A', 'B'],
});

const listBillDays = (expense, today) => listBills(expense, today).map(({ date }) => date);
const listBillAmounts = (expense, today) => listBills(expense, today).map(({ terms }) => terms.amount);

function editExpense(previous, changes, scope, today) {
  const edited = { ...previous, ...changes };
  return expenseKind.schema.parse({ ...edited, earlierTerms: computeEarlierTerms(previous, edited, scope, today) });
}

test('a monthly bill keeps its day of the month', () => {
  expect(listBillDays(RENT, '2027-04-30')).toEqual(['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30']);
});

test('a repeating bill does not count before it is due', () => {
  expect(listBillDays(RENT, '2027-01-30')).toEqual([]);
});

test('a one-off expense counts even if its date is ahead of this device’s', () => {
  expect(listBillDays({ ...RENT, repeat: undefined }, '2027-01-30')).toEqual(['2027-01-31']);
});

test('a repeating bill stops at its last date', () => {
  expect(listBillDays({ ...RENT, repeatUntil: '2027-02-28' }, '2028-01-01')).toEqual(['2027-01-31', '2027-02-28']);
});

test('on a due day, the next bill is the following one', () => {
  expect(findNextBillDay(RENT, '2027-02-28')).toBe('2027-03-31');
});

test.each([
  ['future', [500, 500, 600]],
  ['latest', [500, 600, 600]],
  ['all', [600, 600, 600]],
])('a new amount with the scope "%s" gives the bills %j', (scope, expected) => {
  expect(listBillAmounts(editExpense(RENT, { amount: 600 }, scope, '2027-03-10'), '2027-03-31')).toEqual(expected);
});

test('a second change of amount keeps both earlier amounts', () => {
  const raised = editExpense(RENT, { amount: 600 }, 'future', '2027-03-10');
  const lowered = editExpense(raised, { amount: 500 }, 'future', '2027-04-10');
  expect(listBillAmounts(lowered, '2027-04-30')).toEqual([500, 500, 600, 500]);
});

test('an edit that leaves the terms alone stores no earlier terms', () => {
  expect(editExpense(RENT, { title: 'Flat' }, 'future', '2027-03-10').earlierTerms).toEqual([]);
});

test('spending is totalled by currency, month and category', () => {
  const oneOff = { ...RENT, repeat: undefined, date: '2027-02-02', amount: 70 };
  const expenses = [RENT, { ...oneOff, category: 'from-a-newer-app' }, { ...oneOff, currency: 'EUR' }];
  const spending = computeSpending(expenses.flatMap((expense) => listBills(expense, '2027-03-01')));
  expect(spending.get('GBP').get('2027-02-01')).toEqual({
    total: 570,
    totalsByCategory: new Map(Object.entries({ home: 500, other: 70 })),
  });
});
