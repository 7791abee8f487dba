import { randomBytes } from 'node:crypto';
import {
  adoptRecords,
  canNominateFounder,
  changeRole,
  createInvite,
  DAY_MS,
  deleteAccount,
  deleteRecord,
  getFamilyName,
  getRecordSyncState,
  InputError,
  isActiveFounder,
  leaveFamily,
  listAdoptableRecords,
  listMembers,
  lookUpInvite,
  nominateFounder,
  noteKind,
  PRIVATE_SHARING,
  reauthenticateSession,
  removeMember,
  renameFamily,
  shareRecord,
  updateRecord,
} from '@vault/core';
import { listExposedLogins } from '@vault/core/family';
import { createBankLogin, requestRecovery } from '../support/approvals';
import { dumpDatabase, restoreDatabase } from '../support/database-dump';
import { syncAll } from '../support/device';
import { setUpHarness } from '../support/harness';
import { createDocument, createNote, editNote, getRecord, listNoteTexts, shareWith } from '../support/records';
import { waitUntil } from '../support/wait';

const harness = setUpHarness();

describe('a former member', () => {
  test('opens only their own records, as they stood, on a new device', async () => {
    const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
    const note = await createNote(ben, 'tea');
    await createNote(ada, 'milk');
    await syncAll(ada, ben);
    await removeMember(ada.session, ben.memberId);
    await editNote(ada, note, 'coffee');
    await ada.sync();
    const laptop = await harness.addDevice(ben);
    expect(laptop.session.records.list(noteKind).map(({ data }) => data.text)).toEqual(['tea']);
  });

  test('cannot save', async () => {
    const [, ben] = await harness.createFamily(['Ada', 'Ben']);
    await leaveFamily(ben.session);
    await expect(createNote(ben, 'tea')).rejects.toMatchObject({ code: 'read-only' });
  });

  test('has delivered the edits that were queued when they left', async () => {
    const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
    const note = await createNote(ben, 'tea');
    await leaveFamily(ben.session);
    await ada.sync();
    expect(listNoteTexts(ada, note)).toEqual(['tea']);
  });

  test('sees an edit that was queued at their removal as not synced', async () => {
    const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
    const note = await createNote(ben, 'tea');
    await removeMember(ada.session, ben.memberId);
    await ben.sync();
    expect(getRecordSyncState(ben.session, note.id)).toBe('not-synced');
  });

  test('leaves no invite open', async () => {
    const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
    const { link } = await createInvite(ada.session);
    await leaveFamily(ada.session, ben.memberId);
    await expect(lookUpInvite(ben.ports, link)).rejects.toMatchObject({ code: 'code-unknown' });
  });

  test('leaves only their Everyone records for a founder to adopt', async () => {
    const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
    const notes = [await createNote(ben, 'tea'), await createNote(ben, 'milk', shareWith('edit', ada))];
    await leaveFamily(ben.session);
    await ada.sync();
    await adoptRecords(ada.session, listAdoptableRecords(ada.session, ben.memberId));
    await ada.sync();
    expect(notes.map((note) => getRecord(ada, note).ownerId)).toEqual([ada.memberId, ben.memberId]);
  });
});

describe('founders', () => {
  test('the last founder cannot leave without a successor', async () => {
    const [ada] = await harness.createFamily(['Ada', 'Ben']);
    await expect(leaveFamily(ada.session)).rejects.toThrow(InputError);
  });

  test('a member who was made a founder can remove the first one', async () => {
    const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
    await changeRole(ada.session, ben.memberId, 'founder');
    await removeMember(ben.session, ada.memberId);
    expect(listMembers(ben.session)).toMatchObject([{ name: 'Ben' }]);
  });

  test("nobody can be nominated after 89 days of the founder's silence", async () => {
    const [, ben] = await harness.createFamily(['Ada', 'Ben']);
    await harness.server.advanceClock(89 * DAY_MS);
    expect(await canNominateFounder(ben.session)).toBe(false);
    await expect(nominateFounder(ben.session, ben.memberId)).rejects.toMatchObject({ code: 'too-early' });
  });

  test("a majority appoints a founder after 90 days of the founder's silence", async () => {
    const [, ben, cleo] = await harness.createFamily(['Ada', 'Ben', 'Cleo']);
    await harness.server.advanceClock(90 * DAY_MS);
    for (const { session } of [ben, cleo]) await reauthenticateSession(session);
    await nominateFounder(ben.session, ben.memberId);
    expect(isActiveFounder(ben.session)).toBe(false);
    await nominateFounder(cleo.session, ben.memberId);
    await ben.sync();
    expect(isActiveFounder(ben.session)).toBe(true);
  });
});

describe('the logins to change', () => {
  async function shareLoginWithBen() {
    const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
    const login = await createBankLogin(ada, shareWith('view', ben));
    await ada.sync();
    return {
      ada,
      login,
      removeBen: () => removeMember(ada.session, ben.memberId),
      unshareLogin: () => shareRecord(ada.session, login, PRIVATE_SHARING).then(() => ada.sync()),
      editLogin: (changes) => updateRecord(ada.session, getRecord(ada, login), changes),
      listExposedIds: async () => (await listExposedLogins(ada.session, ben.memberId)).map(({ id }) => id),
    };
  }

  test('are those that were shared with the former member', async () => {
    const { ada, login, removeBen, listExposedIds } = await shareLoginWithBen();
    await createBankLogin(ada);
    await removeBen();
    expect(await listExposedIds()).toEqual([login.id]);
  });

  test('include one that was unshared earlier and has the same password', async () => {
    const { login, removeBen, unshareLogin, listExposedIds } = await shareLoginWithBen();
    await unshareLogin();
    await removeBen();
    expect(await listExposedIds()).toEqual([login.id]);
  });

  test('include one whose title alone was changed afterwards', async () => {
    const { login, removeBen, editLogin, listExposedIds } = await shareLoginWithBen();
    await removeBen();
    await editLogin({ title: 'Savings' });
    expect(await listExposedIds()).toEqual([login.id]);
  });

  test('exclude one whose password was changed afterwards', async () => {
    const { removeBen, editLogin, listExposedIds } = await shareLoginWithBen();
    await removeBen();
    await editLogin({ password: 'second password' });
    expect(await listExposedIds()).toEqual([]);
  });

  test('exclude one whose password was changed after an earlier unshare', async () => {
    const { removeBen, unshareLogin, editLogin, listExposedIds } = await shareLoginWithBen();
    await unshareLogin();
    await editLogin({ password: 'second password' });
    await removeBen();
    expect(await listExposedIds()).toEqual([]);
  });
});

describe('a deleted account', () => {
  test('accepts neither its passkey nor its recovery code', async () => {
    const [, ben] = await harness.createFamily(['Ada', 'Ben']);
    await deleteAccount(ben.client, ben.session);
    await expect(harness.addDevice(ben)).rejects.toMatchObject({ code: 'passkey-rejected' });
    await expect(requestRecovery(harness, ben)).rejects.toMatchObject({ code: 'wrong-code' });
  });

  test('leaves no ciphertext or file of a private record', async () => {
    const [, ben] = await harness.createFamily(['Ada', 'Ben']);
    const { id } = await createDocument(ben, randomBytes(1000), PRIVATE_SHARING);
    await deleteAccount(ben.client, ben.session);
    await harness.server.runDueTasks();
    const { revisions, blobs } = await dumpDatabase(harness.server);
    expect([...revisions, ...blobs].filter((row) => row.record_id === id)).toEqual([]);
  });

  test('leaves what it shared with the family', async () => {
    const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
    const note = await createNote(ben, 'tea');
    await deleteAccount(ben.client, ben.session);
    await ada.sync();
    expect(listNoteTexts(ada, note)).toEqual(['tea']);
  });

  test('is not brought back by a device that a restored database has lost', async () => {
    const [, ben] = await harness.createFamily(['Ada', 'Ben']);
    const backup = await dumpDatabase(harness.server);
    const laptop = await harness.addDevice(ben);
    await restoreDatabase(harness.server, backup);
    await deleteAccount(ben.client, ben.session);
    await expect(laptop.sync()).rejects.toMatchObject({ code: 'device-revoked' });
  });
});

describe('names', () => {
  test('a new family name reaches every member', async () => {
    const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
    await renameFamily(ben.session, 'The Smiths');
    await syncAll(ben, ada);
    expect(getFamilyName(ada.session)).toBe('The Smiths');
  });

  test("a member's device takes their person record back out of the trash", async () => {
    const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
    const person = await deleteRecord(ben.session, ben.session.records.get(ada.memberId));
    await waitUntil(async () => {
      await syncAll(ben, ada);
      expect(getRecord(ben, person).deletedAt).toBeUndefined();
    });
  });
});
