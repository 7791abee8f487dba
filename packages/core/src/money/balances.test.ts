import fc from 'fast-check';
import { expenseKind, MAX_SHARE_COUNT } from '../kinds/expense';
import { MAX_AMOUNT, parseAmount, sumAmounts } from './amounts';
import { computeBalances, suggestTransfers } from './balances';
import { listBills } from './bills';
import { splitAmount } from './split';

const DAY = '2027-03-01';
const PERSON_IDS = [...'ABCDEFGH'];

function createExpense(fields) {
  const defaults = { title: 'Dinner', date: DAY, currency: 'GBP', payerId: 'A', splitAmong: [...'ABC'] };
  return expenseKind.schema.parse({ ...defaults, ...fields });
}

function createSplitArbitrary(splitMethod, maxValue) {
  return fc
    .dictionary(fc.constantFrom(...PERSON_IDS), fc.integer({ min: 1, max: maxValue }), { minKeys: 1, maxKeys: 8 })
    .map((splitValues) => ({ splitMethod, splitValues, splitAmong: Object.keys(splitValues) }));
}

const splits = fc.oneof(
  createSplitArbitrary('equal', 1),
  createSplitArbitrary('shares', MAX_SHARE_COUNT),
  createSplitArbitrary('exact', 1e9).map((split) => ({
    ...split,
    amount: sumAmounts(Object.values(split.splitValues)),
  })),
);
const expenses = fc
  .record({
    amount: fc.integer({ min: 1, max: MAX_AMOUNT }),
    currency: fc.constantFrom('GBP', 'JPY'),
    payerId: fc.constantFrom(...PERSON_IDS),
    split: splits,
  })
  .map(({ split, ...fields }) => createExpense({ ...fields, ...split }));
const billLists = fc
  .array(expenses, { minLength: 1, maxLength: 30 })
  .map((list) => list.flatMap((expense) => listBills(expense, DAY)));

function assertProperty(arbitrary, assertion) {
  fc.assert(fc.property(arbitrary, assertion), { seed: 1, numRuns: 300 });
}

describe('splitting', () => {
  test.each([
    ['100.00', 'GBP', 'ABC', { A: 3334, B: 3333, C: 3333 }],
    ['200.00', 'GBP', 'ABC', { A: 6668, B: 6666, C: 6666 }],
    ['0.04', 'GBP', 'ABCDEF', { A: 4, B: 0, C: 0, D: 0, E: 0, F: 0 }],
    ['10.00', 'GBP', 'BCD', { A: 1, B: 333, C: 333, D: 333 }],
    ['1000', 'JPY', 'ABC', { A: 334, B: 333, C: 333 }],
    ['1.000', 'KWD', 'ABC', { A: 334, B: 333, C: 333 }],
  ])('%s %s, paid by A and split among %s', (text, currency, people, expected) => {
    const expense = createExpense({ amount: parseAmount(text, currency, 'en-GB'), currency, splitAmong: [...people] });
    expect(Object.fromEntries(splitAmount(expense))).toEqual(expected);
  });

  test('a split by shares rounds down and gives the remainder to the payer', () => {
    const expense = createExpense({ amount: 1000, splitMethod: 'shares', splitValues: { A: 1, B: 2, C: 4 } });
    expect(Object.fromEntries(splitAmount(expense))).toEqual({ A: 144, B: 285, C: 571 });
  });

  test('shares sum to the amount', () => {
    assertProperty(expenses, (expense) => {
      expect(sumAmounts(splitAmount(expense).values())).toBe(expense.amount);
    });
  });

  test('every share is a non-negative integer', () => {
    assertProperty(expenses, (expense) => {
      expect([...splitAmount(expense).values()].filter((share) => share < 0 || !Number.isInteger(share))).toEqual([]);
    });
  });
});

describe('balances', () => {
  test('balances sum to zero in each currency', () => {
    assertProperty(billLists, (bills) => {
      for (const balances of computeBalances({ bills, payments: [] }).values())
        expect(sumAmounts(balances.values())).toBe(0);
    });
  });

  test('paying the suggested transfers clears every balance', () => {
    assertProperty(billLists, (bills) => {
      const payments = [...computeBalances({ bills, payments: [] })].flatMap(([currency, balances]) =>
        suggestTransfers(balances).map((transfer) => ({ ...transfer, currency })),
      );
      const settled = [...computeBalances({ bills, payments }).values()].flatMap((balances) => [...balances.values()]);
      expect(settled.filter((balance) => balance !== 0)).toEqual([]);
    });
  });

  test('there are fewer transfers than people', () => {
    assertProperty(billLists, (bills) => {
      for (const balances of computeBalances({ bills, payments: [] }).values())
        expect(suggestTransfers(balances).length).toBeLessThan(balances.size);
    });
  });

  test('the suggested transfers do not depend on the order of the balances', () => {
    assertProperty(billLists, (bills) => {
      for (const balances of computeBalances({ bills, payments: [] }).values())
        expect(suggestTransfers(new Map([...balances].reverse()))).toEqual(suggestTransfers(balances));
    });
  });

  test('a debt that equals a credit is paid directly, which saves a transfer', () => {
    expect(suggestTransfers(new Map(Object.entries({ A: 7, B: 5, C: -5, D: -4, E: -3 })))).toHaveLength(3);
  });
});
