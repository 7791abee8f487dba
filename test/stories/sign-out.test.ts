import { randomBytes, randomUUID } from 'node:crypto';
import {
  createBytesSource,
  createInvite,
  DAY_MS,
  importFile,
  lookUpInvite,
  noteKind,
  PRIVATE_SHARING,
  readFile,
  reauthenticateSession,
  rotateKeys,
  shareRecord,
  updateRecord,
} from '@vault/core';
import {
  addPasskey,
  listDevices,
  listPasskeys,
  removePasskey,
  reportLostDevice,
  signOutDevice,
} from '@vault/core/devices';
import { adoptDeferredWrites } from '../../packages/core/src/sync/deferred-writes';
import { createBankLogin, getClientStatus, linkDevice } from '../support/approvals';
import { syncAll } from '../support/device';
import { setUpHarness } from '../support/harness';
import { createDocument, createNote, editNote, getRecord, listNoteTexts, shareWith } from '../support/records';
import { getQueuedWrite } from '../support/tampering';
import { waitUntil } from '../support/wait';

const harness = setUpHarness();

async function createPhoneAndLaptop() {
  const [phone, ben] = await harness.createFamily(['Ada', 'Ben']);
  return { phone, ben, laptop: await harness.addDevice(phone) };
}

async function relaunchOnline(device) {
  await device.client.close();
  device.setOnline(true);
  await device.launch();
  await waitUntil(() => expect(device.store.tables.size).toBe(0));
}

describe('signing out offline', () => {
  test('leaves only the ticket in the account table', async () => {
    const [phone] = await harness.createFamily(['Ada']);
    phone.setOnline(false);
    await phone.client.signOut();
    expect([...phone.store.tables.get('account').keys()]).toEqual(['pendingSignOut']);
  });

  test('deletes the keystore secret at once', async () => {
    const keystore = { saveSecret: async () => true, loadSecret: jest.fn(), deleteSecret: jest.fn() };
    const [phone] = await harness.createFamily(['Ada'], { ports: { keystore } });
    keystore.deleteSecret.mockClear();
    phone.setOnline(false);
    await phone.client.signOut();
    expect(keystore.deleteSecret).toHaveBeenCalled();
  });

  test('revokes the device at the next launch', async () => {
    const { phone, laptop } = await createPhoneAndLaptop();
    const { deviceId } = phone.session;
    phone.setOnline(false);
    await phone.client.signOut();
    await relaunchOnline(phone);
    expect((await listDevices(laptop.session)).find(({ id }) => id === deviceId).status).toBe('revoked');
  });

  test('delivers a queued document with its file', async () => {
    const { phone, ben } = await createPhoneAndLaptop();
    phone.setOnline(false);
    const bytes = randomBytes(1000);
    const document = await createDocument(phone, bytes);
    await phone.client.signOut();
    await relaunchOnline(phone);
    await ben.sync();
    expect(bytes.equals(await readFile(ben.session, getRecord(ben, document).files[0]))).toBe(true);
  });

  test('delivers a queued login', async () => {
    const { phone, laptop } = await createPhoneAndLaptop();
    const login = await createBankLogin(phone);
    phone.setOnline(false);
    await phone.client.signOut();
    await relaunchOnline(phone);
    await laptop.session.logins.unlock();
    await laptop.sync();
    expect(getRecord(laptop, login).data.password).toBe('first password');
  });

  test('hands an unshare that lost a race to another device, which applies it', async () => {
    const { phone, laptop, ben } = await createPhoneAndLaptop();
    const note = await createNote(phone, 'milk', shareWith('view', ben));
    await syncAll(phone, laptop, ben);
    phone.setOnline(false);
    await shareRecord(phone.session, note, PRIVATE_SHARING);
    await phone.client.signOut();
    await shareRecord(laptop.session, getRecord(laptop, note), shareWith('edit', ben));
    await laptop.sync();
    await relaunchOnline(phone);
    await syncAll(laptop, ben);
    expect(getRecord(ben, note)).toBeUndefined();
  });

  test('keeps a deferred file that another device takes over after a week', async () => {
    const { phone, laptop, ben } = await createPhoneAndLaptop();
    const note = await createNote(ben, 'milk');
    await syncAll(ben, phone);
    phone.setOnline(false);
    const bytes = randomBytes(1000);
    const file = await importFile(phone.session, createBytesSource('list.pdf', 'application/pdf', bytes));
    await updateRecord(phone.session, getRecord(phone, note), {}, [file]);
    await phone.client.signOut();
    await rotateKeys(ben.session);
    await relaunchOnline(phone);
    await harness.server.advanceClock(8 * DAY_MS);
    laptop.interceptor = (_path, _request, forward) => harness.server.runDueTasks().then(forward);
    await syncAll(laptop, ben);
    expect(bytes.equals(await readFile(ben.session, file))).toBe(true);
  });

  test('leaves another device its own edit when a write that it took over is confirmed first', async () => {
    const { phone, laptop, ben } = await createPhoneAndLaptop();
    const note = await createNote(ben, 'milk');
    await syncAll(ben, phone, laptop);
    await editNote(phone, note, 'eggs');
    const deferredWrite = { id: randomUUID(), write: getQueuedWrite(phone, note) };
    await editNote(laptop, note, 'tea');
    await adoptDeferredWrites(laptop.session, [deferredWrite]);
    await syncAll(phone, laptop);
    expect(listNoteTexts(laptop, note).sort()).toEqual(['eggs', 'tea']);
  });

  test('keeps an edit as a private copy when its key was rotated meanwhile', async () => {
    const { phone, laptop } = await createPhoneAndLaptop();
    phone.setOnline(false);
    await createNote(phone, 'milk');
    await phone.client.signOut();
    await rotateKeys(laptop.session);
    await relaunchOnline(phone);
    await laptop.sync();
    expect(laptop.session.records.list(noteKind)).toMatchObject([{ data: { text: 'milk' }, sharing: PRIVATE_SHARING }]);
  });

  test('keeps an edit as a private copy when the record was unshared meanwhile', async () => {
    const { phone, laptop, ben } = await createPhoneAndLaptop();
    const note = await createNote(ben, 'milk');
    await syncAll(ben, phone);
    phone.setOnline(false);
    await editNote(phone, note, 'eggs');
    await phone.client.signOut();
    await shareRecord(ben.session, note, PRIVATE_SHARING);
    await ben.sync();
    await relaunchOnline(phone);
    await laptop.sync();
    expect(laptop.session.records.list(noteKind)).toMatchObject([{ data: { text: 'eggs' }, sharing: PRIVATE_SHARING }]);
  });
});

describe('signing out another device', () => {
  test('wipes it when it next syncs', async () => {
    const { phone, laptop } = await createPhoneAndLaptop();
    await signOutDevice(laptop.session, phone.session.deviceId);
    await expect(phone.sync()).rejects.toMatchObject({ code: 'device-revoked' });
    await waitUntil(() => expect(phone.store.tables.size).toBe(0));
  });

  test("is refused for a relative's device", async () => {
    const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
    await expect(signOutDevice(ada.session, ben.session.deviceId)).rejects.toMatchObject({ code: 'not-found' });
  });
});

describe('a lost or stolen device', () => {
  test('leaves no invite open', async () => {
    const { phone, laptop } = await createPhoneAndLaptop();
    const invite = await createInvite(phone.session);
    await reportLostDevice(laptop.session, phone.session.deviceId);
    await expect(lookUpInvite(phone.ports, invite.link)).rejects.toMatchObject({ code: 'code-unknown' });
  });

  test('cannot sign in again with its passkey', async () => {
    const [phone] = await harness.createFamily(['Ada']);
    const laptop = await linkDevice(harness, phone);
    await reportLostDevice(laptop.session, phone.session.deviceId);
    await expect(harness.addDevice(phone)).rejects.toMatchObject({ code: 'passkey-rejected' });
  });

  test('leaves a device whose passkey was kept able to deliver its queue', async () => {
    const { phone, laptop, ben } = await createPhoneAndLaptop();
    const tablet = await linkDevice(harness, laptop);
    const note = await createNote(tablet, 'milk');
    await reportLostDevice(laptop.session, phone.session.deviceId, [listPasskeys(tablet.session).at(-1).id]);
    await reauthenticateSession(tablet.session);
    await ben.sync();
    expect(listNoteTexts(ben, note)).toEqual(['milk']);
  });

  test('leaves a locked device that has only the new passkey able to deliver its queue', async () => {
    const { phone, laptop, ben } = await createPhoneAndLaptop();
    const tablet = await harness.addDevice(phone);
    const note = await createNote(tablet, 'milk');
    await tablet.launch();
    await reportLostDevice(laptop.session, phone.session.deviceId);
    tablet.keychain.listPasskeys().shift();
    await expect(tablet.client.unlock()).rejects.toMatchObject({ code: 'passkey-cancelled' });

    await tablet.client.unlockBySigningIn();
    await syncAll(tablet, ben);
    expect(listNoteTexts(ben, note)).toEqual(['milk']);
  });

  test('is wiped when it tries to unlock through the server', async () => {
    const { phone, laptop } = await createPhoneAndLaptop();
    await reportLostDevice(laptop.session, phone.session.deviceId);
    await phone.launch();
    await phone.client.unlockBySigningIn();
    expect([getClientStatus(phone), phone.store.tables.size]).toEqual(['signed-out', 0]);
  });
});

describe('passkeys', () => {
  test('an added passkey opens logins after the first one is removed', async () => {
    const [ada] = await harness.createFamily(['Ada']);
    const login = await createBankLogin(ada);
    await ada.sync();
    await addPasskey(ada.session);
    await removePasskey(ada.session, listPasskeys(ada.session)[0].id);
    const laptop = await harness.addDevice(ada);
    await laptop.session.logins.unlock();
    expect(getRecord(laptop, login).data.password).toBe('first password');
  });

  test('the last passkey cannot be removed', async () => {
    const [ada] = await harness.createFamily(['Ada']);
    const [{ id }] = listPasskeys(ada.session);
    await expect(removePasskey(ada.session, id)).rejects.toMatchObject({ code: 'forbidden' });
  });
});
