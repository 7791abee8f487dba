import {
  createRecord,
  DAY_MS,
  deleteRecord,
  encodeUtf8,
  listHousehold,
  PRIVATE_SHARING,
  updateRecord,
} from '@vault/core';
import { eventKind } from '@vault/core/calendar';
import { addDays, getToday } from '@vault/core/days';
import { resolveImport, saveImport } from '@vault/core/imports';
import {
  expenseKind,
  exportExpensesCsv,
  getBalances,
  getNewExpenseSharing,
  getOccasionCosts,
  paymentKind,
  planSplitwiseImport,
  readSplitwiseFile,
  setBudget,
  subscriptionKind,
  suggestPersonMatches,
} from '@vault/core/money';
import { syncAll } from '../support/device';
import { setUpHarness } from '../support/harness';
import { enablePush, listPushMessages } from '../support/notifications';
import { createNote, shareWith } from '../support/records';

const harness = setUpHarness();

/** An expense of 30.00, split between the two devices' members. */
function createExpense(payer, other, fields = {}, options = {}) {
  const data = {
    title: 'Dinner',
    amount: 3000,
    currency: 'GBP',
    date: getToday(payer.ports.clock),
    payerId: payer.memberId,
    splitAmong: [payer.memberId, other.memberId],
  };
  return createRecord(payer.session, expenseKind, { ...data, ...fields }, options);
}

function getOwnBalance({ session, memberId }) {
  return getBalances(session).get('GBP')?.get(memberId) ?? 0;
}

describe('balances', () => {
  test('a payment that the debtor records clears the balance on the other device', async () => {
    const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
    await createExpense(ada, ben);
    const payment = { amount: 1500, currency: 'GBP', date: '2027-03-01', payerId: ben.memberId, payeeId: ada.memberId };
    await createRecord(ben.session, paymentKind, payment);
    await syncAll(ada, ben);
    expect(getOwnBalance(ada)).toBe(0);
  });

  test('an expense in the trash does not count', async () => {
    const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
    const expense = await createExpense(ada, ben);
    expect(getOwnBalance(ada)).toBe(1500);
    await deleteRecord(ada.session, expense);
    expect(getOwnBalance(ada)).toBe(0);
  });

  test('an edited amount replaces the one that was counted', async () => {
    const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
    const expense = await createExpense(ada, ben);
    expect(getOwnBalance(ada)).toBe(1500);
    await updateRecord(ada.session, expense, { amount: 1000 });
    expect(getOwnBalance(ada)).toBe(500);
  });

  test('saving a note does not recompute the balances', async () => {
    const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
    await createExpense(ada, ben);
    const balances = getBalances(ada.session);
    await createNote(ada, 'milk');
    expect(getBalances(ada.session)).toBe(balances);
  });

  test('a private expense counts only for its owner', async () => {
    const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
    await createExpense(ada, ben, {}, { sharing: PRIVATE_SHARING });
    await syncAll(ada, ben);
    expect([ada, ben].map(getOwnBalance)).toEqual([1500, 0]);
  });

  test('a repeating bill that falls due while two devices are offline counts once', async () => {
    const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
    await createExpense(ada, ben, { repeat: 'monthly' });
    await syncAll(ada, ben);
    await harness.server.advanceClock(35 * DAY_MS);
    expect([ada, ben].map(getOwnBalance)).toEqual([3000, -3000]);
    await syncAll(ada, ben);
    expect([ada, ben].map(getOwnBalance)).toEqual([3000, -3000]);
  });
});

test('the payer of a subscription is reminded before it renews', async () => {
  const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
  await enablePush(ben);
  await createRecord(ada.session, subscriptionKind, {
    name: 'Films',
    amount: 999,
    currency: 'GBP',
    period: 'month',
    nextDue: addDays(getToday(ada.ports.clock), 8),
    payerId: ben.memberId,
    reminderDays: [7],
  });
  await ada.sync();
  await harness.server.advanceClock(2 * DAY_MS);
  expect(await listPushMessages(harness.server, ben)).toMatchObject([{ body: 'You have a reminder in your vault' }]);
});

describe('an occasion', () => {
  function createOccasion({ session }, options = {}) {
    const data = { type: 'occasion', title: 'Party', start: '2027-03-01', end: '2027-03-01' };
    return createRecord(session, eventKind, data, options);
  }

  test('only its linked expenses count against it', async () => {
    const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
    const { id } = await createOccasion(ada);
    await createExpense(ada, ben, { occasionId: id });
    await createExpense(ada, ben, { amount: 999 });
    expect(getOccasionCosts(ada.session, id).totalsByCurrency).toEqual(new Map([['GBP', 3000]]));
  });

  test('two members who set a budget offline both end up with the later one', async () => {
    const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
    const { id } = await createOccasion(ada);
    await syncAll(ada, ben);
    await setBudget(ada.session, id, { amount: 100, currency: 'GBP' });
    await harness.server.advanceClock(1_000);
    await setBudget(ben.session, id, { amount: 200, currency: 'GBP' });
    await syncAll(ada, ben);
    expect([ada, ben].map(({ session }) => getOccasionCosts(session, id).budget.amount)).toEqual([200, 200]);
  });

  test('its new expenses are shared only with those who can see it', async () => {
    const [ada, ben, cleo] = await harness.createFamily(['Ada', 'Ben', 'Cleo']);
    const { id } = await createOccasion(ada, { sharing: shareWith('edit', ben) });
    await syncAll(ada, ben, cleo);
    expect(getNewExpenseSharing(ben.session, id)).toEqual(shareWith('edit', ada));
  });
});

describe('CSV files', () => {
  const SPLITWISE_CSV = [
    'Date,Description,Category,Cost,Currency,Ada Okafor,Dev Patel',
    '2027-01-05,Coffee,Dining out,6.00,GBP,3.00,-3.00',
    '2027-01-05,Coffee,Dining out,6.00,GBP,3.00,-3.00',
    '2027-01-06,Dev paid Ada,Payment,1.00,GBP,-1.00,1.00',
  ].join('\n');

  async function importCsv({ session, memberId }, text) {
    const file = await readSplitwiseFile(encodeUtf8(text));
    const { plan } = planSplitwiseImport(
      file,
      suggestPersonMatches(file.personNames, listHousehold(session)),
      memberId,
    );
    await saveImport(session, await resolveImport(session, plan));
  }

  test('an import adds an unknown person to the household', async () => {
    const [ada] = await harness.createFamily(['Ada']);
    await importCsv(ada, SPLITWISE_CSV);
    const dev = listHousehold(ada.session).find(({ name }) => name === 'Dev Patel');
    expect(getBalances(ada.session).get('GBP').get(dev.id)).toBe(-500);
  });

  test('importing a file twice counts each row once', async () => {
    const [ada] = await harness.createFamily(['Ada']);
    await importCsv(ada, SPLITWISE_CSV);
    await importCsv(ada, SPLITWISE_CSV);
    expect(getOwnBalance(ada)).toBe(500);
  });

  test('an export gives the same balance when another family imports it', async () => {
    const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
    await createExpense(ada, ben, { title: 'Fish, "chips"\nand peas' });
    const [otherBen] = await harness.createFamily(['Ben']);
    await importCsv(otherBen, await exportExpensesCsv(ada.session));
    expect(getOwnBalance(otherBen)).toBe(-1500);
  });

  test.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)', '=1+1\nsecond line'])(
    'the description %j is exported as text',
    async (title) => {
      const [ada] = await harness.createFamily(['Ada']);
      await createExpense(ada, ada, { title, splitAmong: [ada.memberId] });
      expect(await exportExpensesCsv(ada.session)).toContain(`,"'${title}",`);
    },
  );
});
