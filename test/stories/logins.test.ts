import { deleteRecord, PRIVATE_SHARING, purgeRecords, shareRecord, updateRecord } from '@vault/core';
import { exportBitwardenJson, importedPasswordsKind, listLogins, listPasswordHistory } from '@vault/core/logins';
import { syncAll } from '../support/device';
import { setUpHarness } from '../support/harness';
import { createLogin, importLogins, listLoginTitles, unlockLogins } from '../support/logins';
import { getRecord, shareWith } from '../support/records';
import { waitUntil } from '../support/wait';

const harness = setUpHarness();

const LOGINS = [
  {
    title: 'email',
    username: 'ada',
    password: ' p,"x\\ ',
    urls: ['https://mail.example', 'mail.example/app'],
    totp: 'JBSWY3DPEHPK3PXP',
    fields: [{ label: 'Backup', value: 'zebrafish', isHidden: true }],
    notes: 'one\r\ntwo ',
    isFavorite: true,
  },
  {
    title: 'Bank',
    category: 'bank',
    password: 'marmalade',
    details: { bankName: 'Millbrook', iban: 'GB29' },
    folder: 'Home/Bills',
  },
  {
    title: 'Visa',
    category: 'card',
    details: { cardNumber: '4111', expiry: '03/2029', securityCode: '482', pin: '7392' },
  },
  { title: 'Router', category: 'wifi', password: 'kettle', details: { networkName: 'Okafor' }, folder: 'Home' },
  { title: 'Étude', category: 'note', notes: 'Page 12', folder: 'Homework' },
];

async function createUnlockedFamily(...names: [string, ...string[]]) {
  return unlockLogins(...(await harness.createFamily(names)));
}

async function createMemberWithLogins() {
  const [ada] = await createUnlockedFamily('Ada');
  for (const login of LOGINS) await createLogin(ada, login);
  return ada;
}

async function listPastPasswords(device, login) {
  return (await listPasswordHistory(device.session, getRecord(device, login))).map(({ password }) => password);
}

test.each([
  [{}, ['Bank', 'email', 'Étude', 'Router', 'Visa']],
  [{ filter: 'favorites' }, ['email']],
  [{ filter: 'category:card' }, ['Visa']],
  [{ filter: 'folder:Home' }, ['Bank', 'Router']],
  [{ query: 'millbrook' }, ['Bank']],
])('listing with %j gives %j', async (options, expected) => {
  expect(listLoginTitles(await createMemberWithLogins(), options)).toEqual(expected);
});

test('search ignores passwords, hidden fields and PINs', async () => {
  const ada = await createMemberWithLogins();
  expect(['marmalade', 'zebrafish', '7392'].flatMap((query) => listLoginTitles(ada, { query }))).toEqual([]);
});

test('a login unshared while the recipient is locked is gone when they unlock', async () => {
  const [ada, ben] = await createUnlockedFamily('Ada', 'Ben');
  const login = await createLogin(ada, {}, shareWith('edit', ben));
  await syncAll(ada, ben);
  await ben.session.cache.flushChanges();
  expect(listLoginTitles(ben)).toEqual(['Gas']);
  ben.session.logins.lock();
  await shareRecord(ada.session, getRecord(ada, login), PRIVATE_SHARING);
  await syncAll(ada, ben);
  await unlockLogins(ben);
  expect(getRecord(ben, login)).toBeUndefined();
});

async function importLoginWithHistory(device, sharing?) {
  const item = { type: 1, name: 'Gas', login: { password: 'first' }, passwordHistory: [{ password: 'imported' }] };
  await importLogins(device, JSON.stringify({ encrypted: false, items: [item] }), { sharing });
  return listLogins(device.session)[0];
}

test('password history lists replaced passwords, then imported ones', async () => {
  const [ada] = await createUnlockedFamily('Ada');
  const login = await importLoginWithHistory(ada);
  for (const changes of [{ password: 'second' }, { notes: 'meter 44' }, { password: 'third' }])
    await updateRecord(ada.session, getRecord(ada, login), changes);
  expect(await listPastPasswords(ada, login)).toEqual(['second', 'first', 'imported']);
});

test('a new recipient does not get passwords that were replaced before the share', async () => {
  const [ada, ben] = await createUnlockedFamily('Ada', 'Ben');
  const login = await updateRecord(ada.session, await createLogin(ada, { password: 'first' }), { password: 'second' });
  await shareRecord(ada.session, login, shareWith('view', ben));
  await syncAll(ada, ben);
  expect(await listPastPasswords(ben, login)).toEqual([]);
});

test('the recipient of an imported login does not get its imported password history', async () => {
  const [ada, ben] = await createUnlockedFamily('Ada', 'Ben');
  const login = await importLoginWithHistory(ada, shareWith('edit', ben));
  await syncAll(ada, ben);
  expect(await listPastPasswords(ben, login)).toEqual([]);
});

test('purging a login purges its imported password history', async () => {
  const [ada] = await createUnlockedFamily('Ada');
  const login = await importLoginWithHistory(ada);
  const [history] = ada.session.records.list(importedPasswordsKind);
  await deleteRecord(ada.session, login);
  expect(getRecord(ada, history)).toBeDefined();
  await purgeRecords(ada.session, [login.id]);
  await waitUntil(() => expect(getRecord(ada, history)).toBeUndefined());
});

test('a member who owns two logins and is shared a third exports three', async () => {
  const [ada, ben] = await createUnlockedFamily('Ada', 'Ben');
  await createLogin(ada, { title: 'Gas' });
  await createLogin(ada, { title: 'Water' });
  await createLogin(ben, { title: 'Broadband' }, shareWith('view', ada));
  await createLogin(ben, { title: 'Private' });
  await syncAll(ada, ben);
  const { items } = JSON.parse(await exportBitwardenJson(ada.session));
  expect(items.map(({ name }) => name)).toEqual(['Broadband', 'Gas', 'Water']);
});

test('exporting fails while logins are locked', async () => {
  const [ada] = await harness.createFamily(['Ada']);
  await expect(exportBitwardenJson(ada.session)).rejects.toMatchObject({ code: 'logins-locked' });
});

test('an export of every category imports unchanged into another family', async () => {
  const ada = await createMemberWithLogins();
  const [cleo] = await createUnlockedFamily('Cleo');
  await importLogins(cleo, await exportBitwardenJson(ada.session));
  const listData = ({ session }) => listLogins(session).map(({ data }) => data);
  expect(listData(cleo)).toEqual(listData(ada));
});

test('importing a member’s own export adds nothing', async () => {
  const ada = await createMemberWithLogins();
  await importLogins(ada, await exportBitwardenJson(ada.session));
  expect(listLoginTitles(ada)).toHaveLength(LOGINS.length);
});

test('a second import keeps a login whose password differs', async () => {
  const [ada] = await createUnlockedFamily('Ada');
  await importLogins(ada, 'title,password\nGas,old');
  await importLogins(ada, 'title,password\nGas,new');
  expect(listLoginTitles(ada)).toEqual(['Gas', 'Gas']);
});
