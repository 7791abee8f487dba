import { createRecord, documentKind } from '@vault/core';
import { addDays, getToday } from '@vault/core/days';
import { listExpiringDocuments } from '@vault/core/documents';
import { setUpHarness } from '../support/harness';

const harness = setUpHarness();

test('a document expires soon from 90 days before its date until 30 days after', async () => {
  const [{ session }] = await harness.createFamily(['Ada']);
  const today = getToday(session.ports.clock);
  for (const dayCount of [91, 90, -31, -30, 0])
    await createRecord(session, documentKind, { title: 'Permit', pages: [], expiryDate: addDays(today, dayCount) });

  expect(listExpiringDocuments(session).map(({ daysLeft }) => daysLeft)).toEqual([-30, 0, 90]);
});
