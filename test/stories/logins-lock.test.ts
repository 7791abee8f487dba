import { createRecords, decodeUtf8, MINUTE_MS, PRIVATE_SHARING } from '@vault/core';
import { decryptDraft, EMPTY_LOGIN, encryptDraftOnLock, loginKind } from '@vault/core/logins';
import { searchRecords } from '@vault/core/search';
import { setUpHarness } from '../support/harness';
import { createLogin, listLoginTitles, unlockLogins } from '../support/logins';
import { waitUntil } from '../support/wait';

const harness = setUpHarness();

async function createUnlockedDevice() {
  const [ada] = await unlockLogins(...(await harness.createFamily(['Ada'])));
  await createLogin(ada, { title: 'Gas' });
  return ada;
}

function advanceClocks(device, { wallMinutes, monotonicMinutes }) {
  const { clock } = device.ports;
  const { getMonotonicTime } = clock;
  clock.getMonotonicTime = () => getMonotonicTime() + monotonicMinutes * MINUTE_MS;
  device.clockSkewMs += wallMinutes * MINUTE_MS;
}

function isUnlocked({ session }) {
  return session.keys.getValue().logins !== undefined;
}

test('logins are locked after sign-up', async () => {
  const [ada] = await harness.createFamily(['Ada']);
  await expect(createLogin(ada, {})).rejects.toMatchObject({ code: 'logins-locked' });
});

test('logins are locked after a restart', async () => {
  const ada = await createUnlockedDevice();
  await ada.restart();
  expect(isUnlocked(ada)).toBe(false);
});

test.each([
  { name: '4 minutes', wallMinutes: 4, monotonicMinutes: 4, expected: true },
  { name: '5 minutes', wallMinutes: 5, monotonicMinutes: 5, expected: false },
  { name: '5 minutes of sleep', wallMinutes: 5, monotonicMinutes: 0, expected: false },
  { name: '5 minutes with the wall clock set back to the start', wallMinutes: 0, monotonicMinutes: 5, expected: false },
  { name: 'the wall clock is set back an hour', wallMinutes: -60, monotonicMinutes: 0, expected: false },
])('after $name, unlocked is $expected', async ({ expected, ...change }) => {
  const ada = await createUnlockedDevice();
  advanceClocks(ada, change);
  ada.session.handleAppOpened();
  expect(isUnlocked(ada)).toBe(expected);
});

test('logins lock by timer while the app stays open', async () => {
  const ada = await createUnlockedDevice();
  advanceClocks(ada, { wallMinutes: 5, monotonicMinutes: 5 });
  await waitUntil(() => expect(isUnlocked(ada)).toBe(false));
});

test('locking removes logins from the record index', async () => {
  const ada = await createUnlockedDevice();
  ada.session.logins.lock();
  expect(ada.session.records.listSide('logins')).toEqual([]);
});

test('locking removes logins from search', async () => {
  const { session } = await createUnlockedDevice();
  expect(searchRecords(session, 'logins', 'gas')).toHaveLength(1);
  session.logins.lock();
  expect(searchRecords(session, 'logins', 'gas')).toEqual([]);
});

test('vault search does not find an unlocked login', async () => {
  const { session } = await createUnlockedDevice();
  expect(searchRecords(session, 'vault', 'gas')).toEqual([]);
});

test('unlocking fails while the server is unreachable', async () => {
  const [ada] = await harness.createFamily(['Ada']);
  ada.setOnline(false);
  await expect(ada.session.logins.unlock()).rejects.toMatchObject({ code: 'server-unreachable' });
});

test('a login saved while the server is down is queued encrypted, and syncs after a restart', async () => {
  const ada = await createUnlockedDevice();
  ada.interceptor = () => Promise.reject(new TypeError('fetch failed'));
  const login = await createLogin(ada, { title: 'Water company', password: 'stopcock-9921' });
  await ada.restart();
  expect(ada.store.tables.get('outbox').get(login.id)).not.toMatch(/Water company|stopcock-9921/);

  ada.interceptor = undefined;
  await ada.sync();
  const [laptop] = await unlockLogins(await harness.addDevice(ada));
  expect(listLoginTitles(laptop)).toEqual(['Gas', 'Water company']);
});

test('a form draft is ciphertext while locked, and opens after the next unlock', async () => {
  const { session } = await createUnlockedDevice();
  const draft = { login: { ...EMPTY_LOGIN, password: 'half-typed' }, sharing: PRIVATE_SHARING };
  const onEncrypted = jest.fn();
  encryptDraftOnLock(session, () => draft, onEncrypted);
  session.logins.lock();
  const ciphertext = await onEncrypted.mock.lastCall[0];
  expect(decodeUtf8(ciphertext)).not.toContain('half-typed');
  await expect(decryptDraft(session, ciphertext)).rejects.toMatchObject({ code: 'logins-locked' });
  await session.logins.unlock();
  expect(await decryptDraft(session, ciphertext)).toEqual(draft);
});

test('the first unlock after a large sync reports its progress', async () => {
  const [ada] = await unlockLogins(...(await harness.createFamily(['Ada'])));
  const logins = Array.from({ length: 500 }, (_, index) => ({ kind: loginKind, data: { title: `Shop ${index}` } }));
  await createRecords(ada.session, logins);
  await ada.sync();
  const laptop = await harness.addDevice(ada);
  const fractions = [];
  await laptop.session.logins.unlock((fraction) => fractions.push(fraction));
  expect(fractions).toEqual([0.5, 1]);
});
