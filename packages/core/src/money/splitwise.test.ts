import { encodeUtf8 } from '@vault/crypto';
import fc from 'fast-check';
import { formatDecimalAmount, sumAmounts } from './amounts';
import { computeBalances, suggestTransfers } from './balances';
import { sumBillsByCurrency } from './spending';
import { readSplitwiseFile } from './splitwise-file';
import { planSplitwiseImport, suggestPersonMatches } from './splitwise-plan';

const HEADER = 'Date,Description,Category,Cost,Currency,A,B';
const DINNER_ROW = '2027-01-05,Dinner,Dining out,30.00,EUR,15.00,-15.00';

async function importLines(...lines) {
  const file = await readSplitwiseFile(encodeUtf8(lines.join('\n')));
  return planSplitwiseImport(file, file.personNames, 'A');
}

const listExpenses = ({ ledger }) => ledger.bills.map(({ expense }) => expense);

describe('an expense followed by a payment in the category "Zahlung"', () => {
  const lines = [
    HEADER,
    '',
    DINNER_ROW,
    '2027-01-06,B paid A,Zahlung,5.00,EUR,-5.00,5.00',
    '',
    '2027-01-07,Total balance, , ,EUR,10.00,-10.00',
  ];

  test('B owes A 10.00', async () => {
    const { ledger } = await importLines(...lines);
    expect(suggestTransfers(computeBalances(ledger).get('EUR'))).toEqual([
      { payerId: 'B', payeeId: 'A', amount: 1000 },
    ]);
  });

  test('spending is 30.00', async () => {
    expect(sumBillsByCurrency((await importLines(...lines)).ledger.bills).get('EUR')).toBe(3000);
  });

  test('the balances match the file’s', async () => {
    expect((await importLines(...lines)).balanceStatus).toBe('matching');
  });
});

test('a total that the rows do not add up to is reported', async () => {
  const { balanceStatus } = await importLines(HEADER, DINNER_ROW, '2027-01-07,Total balance, , ,EUR,9.00,-9.00');
  expect(balanceStatus).toBe('different');
});

test('a file without totals is not reported as matching', async () => {
  expect((await importLines(HEADER, DINNER_ROW)).balanceStatus).toBe('unverified');
});

test('a German export that a spreadsheet has saved again is read', async () => {
  const result = await importLines(
    'Datum;Beschreibung;Kategorie;Kosten;Währung;A;B',
    '05.01.2027;Sofa;Möbel;1.234,50;EUR;617,25;-617,25',
  );
  expect(listExpenses(result)).toMatchObject([{ date: '2027-01-05', amount: 123450, category: 'home' }]);
});

test('an unequal row becomes a split by amounts', async () => {
  const result = await importLines(HEADER, '2027-01-05,Taxi,Taxi,30.00,EUR,-20.00,20.00');
  expect(listExpenses(result)).toMatchObject([
    { payerId: 'B', splitMethod: 'exact', splitValues: { A: 2000, B: 1000 } },
  ]);
});

test('an unknown category is kept in the notes', async () => {
  const result = await importLines(HEADER, '2027-01-05,Hay,Horses,30.00,EUR,15.00,-15.00');
  expect(listExpenses(result)).toMatchObject([{ category: 'other', notes: 'Splitwise category: Horses' }]);
});

test('a refund changes the balances and not the spending', async () => {
  const { ledger } = await importLines(HEADER, '2027-01-05,Returned lamp,General,-10.00,EUR,-5.00,5.00');
  expect(ledger).toMatchObject({ bills: [], payments: [{ payerId: 'B', payeeId: 'A', amount: 500 }] });
});

test.each([
  ['2027-01-05,Bad,General,abc,EUR,1.00,-1.00', /isn’t an amount/],
  ['2027-02-30,Bad,General,2.00,EUR,1.00,-1.00', /isn’t a date/],
  ['2027-01-05,Bad,General,2.00,Euros,1.00,-1.00', /isn’t a currency/],
  ['2027-01-05,Bad,General,2.00,EUR,1.00,1.00', /don’t add up/],
  ['2027-01-05,Bad,General,5645.00,JPY,2822.50,-2822.50', /fractions/],
])('the report names the row %s', async (row, reason) => {
  const { plan } = await importLines(HEADER, DINNER_ROW, row);
  expect(plan.omissions).toEqual([{ item: 'Row 3: Bad', reason: expect.stringMatching(reason) }]);
});

test('a text column is not taken for a person', async () => {
  const { balances } = await importLines(`${HEADER},Remarks`, `${DINNER_ROW},checked`);
  expect(balances.map(({ personName }) => personName)).toEqual(['A', 'B']);
});

test.each([
  [['name,url', 'Gas,https://gas.example'], /isn’t a Splitwise export/],
  [['Date,Category,Cost,Currency,A,B', '2027-01-05,Taxi,2.00,EUR,1.00,-1.00'], /isn’t a Splitwise export/],
  [[HEADER], /no expenses/],
  [[HEADER, '01/02/2027,Taxi,Taxi,2.00,EUR,1.00,-1.00'], /day first or month first/],
])('the file %j is refused', async (lines, message) => {
  await expect(importLines(...lines)).rejects.toThrow(message);
});

test('a row keeps its cost and every balance, however many people paid', async () => {
  const parts = fc.array(
    fc.record({ payer: fc.nat(3), consumer: fc.nat(3), amount: fc.integer({ min: 1, max: 1e6 }) }),
    { minLength: 1 },
  );
  await fc.assert(
    fc.asyncProperty(parts, async (list) => {
      const sumParts = (predicate) => sumAmounts(list.filter(predicate).map(({ amount }) => amount));
      const changes = [0, 1, 2, 3].map(
        (index) => sumParts(({ payer }) => payer === index) - sumParts(({ consumer }) => consumer === index),
      );
      const amounts = [sumParts(() => true), ...changes];
      const cells = amounts.map((amount) => formatDecimalAmount(amount, 'EUR'));
      const { ledger, balances } = await importLines(
        `${HEADER},C,D`,
        `2027-01-05,Trip,Hotel,${cells[0]},EUR,${cells.slice(1)}`,
      );
      const importedBalances = balances.map(({ importedBalance }) => importedBalance);
      expect([sumBillsByCurrency(ledger.bills).get('EUR'), ...importedBalances]).toEqual(amounts);
    }),
    { seed: 1 },
  );
});

test('a name is matched by its first name only when that is unique', () => {
  const people = [
    { id: 'ada', name: 'Ada' },
    { id: 'ben', name: 'Ben' },
  ];
  expect(suggestPersonMatches(['Ada Okafor', 'Ben Okafor', 'Ben Li', 'Cleo'], people)).toEqual([
    'ada',
    null,
    null,
    null,
  ]);
});
