import { createRecord, documentKind } from '@vault/core';
import { getDocumentFacts } from '@vault/core/documents';
import { subscriptionKind } from '@vault/core/money';
import { setUpHarness } from '../support/harness';

const harness = setUpHarness();

async function createReceipt(title = 'Garage') {
  const [{ session }] = await harness.createFamily(['Ada']);
  return { session, receipt: await createRecord(session, documentKind, { title, pages: [] }) };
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

test('a scan that is not yet named takes its suggested title', async () => {
  const { session, receipt } = await createReceipt('Scan of 5 Mar 2040');
  expect(getDocumentFacts(session, receipt, { title: 'Harbour Garage' }).title).toBe('Harbour Garage');
});
