import { createRecord, documentKind } from '@vault/core';
import { getDocumentFacts } from '@vault/core/documents';
import { subscriptionKind } from '@vault/core/money';
import { setUpHarness } from '../support/harness';

const harness = setUpHarness();

async function createReceipt() {
  const [{ session }] = await harness.createFamily(['Ada']);
  return { session, receipt: await createRecord(session, documentKind, { title: 'Garage', pages: [] }) };
}

test('a date in the past is not offered for a reminder', async () => {
  const { session, receipt } = await createReceipt();
  expect(getDocumentFacts(session, receipt, { date: '2001-05-04' }).upcomingDate).toBeUndefined();
});

test('a total without a currency takes the one that the family used last', async () => {
  const { session, receipt } = await createReceipt();
  const radio = { name: 'Radio', amount: 900, currency: 'NOK', period: 'month', nextDue: '2040-01-01' };
  await createRecord(session, subscriptionKind, { ...radio, payerId: session.memberId });
  expect(getDocumentFacts(session, receipt, { total: '12.50' }).currency).toBe('NOK');
});
