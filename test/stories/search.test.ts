import { createRecord, deleteRecord, PRIVATE_SHARING, shareRecord } from '@vault/core';
import { loginKind } from '@vault/core/logins';
import { findSearchExcerpt, getSearchIndex, searchRecords } from '@vault/core/search';
import { syncAll } from '../support/device';
import { setUpHarness } from '../support/harness';
import { createNote, editNote, getRecord } from '../support/records';
import { waitUntil } from '../support/wait';

const harness = setUpHarness();

function listMatchingLines({ session }, query) {
  return searchRecords(session, 'vault', query).map((record) => findSearchExcerpt(record, query));
}

function waitForIndex({ session }) {
  return waitUntil(() => expect(getSearchIndex(session, 'vault').isComplete()).toBe(true));
}

async function createDeviceWithLogin() {
  const [ada] = await harness.createFamily(['Ada']);
  await ada.session.logins.unlock();
  await createRecord(ada.session, loginKind, { title: 'Harbour Bank' });
  return ada;
}

test('search follows an edit at once', async () => {
  const [ada] = await harness.createFamily(['Ada']);
  const note = await createNote(ada, 'milk');
  await waitForIndex(ada);

  await editNote(ada, note, 'bread\nsix eggs');

  expect(listMatchingLines(ada, 'milk')).toEqual([]);
  expect(listMatchingLines(ada, 'eggs')).toEqual(['six eggs']);
});

test('a record in the trash is not found', async () => {
  const [ada] = await harness.createFamily(['Ada']);
  const note = await createNote(ada, 'milk');
  await waitForIndex(ada);

  await deleteRecord(ada.session, note);

  expect(listMatchingLines(ada, 'milk')).toEqual([]);
});

test('a record that is no longer shared is not found', async () => {
  const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
  const note = await createNote(ada, 'milk');
  await syncAll(ada, ben);
  await waitForIndex(ben);

  await shareRecord(ada.session, getRecord(ada, note), PRIVATE_SHARING);
  await syncAll(ada, ben);

  expect(listMatchingLines(ben, 'milk')).toEqual([]);
});

test('a login is found on the logins side only', async () => {
  const { session } = await createDeviceWithLogin();

  expect(searchRecords(session, 'logins', 'harbour')).toHaveLength(1);
  expect(searchRecords(session, 'vault', 'harbour')).toEqual([]);
});

test('the index of the logins is dropped when they lock', async () => {
  const { session } = await createDeviceWithLogin();
  const index = getSearchIndex(session, 'logins');

  session.logins.lock();
  await session.logins.unlock();

  expect(getSearchIndex(session, 'logins')).not.toBe(index);
});
