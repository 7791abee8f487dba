import { randomBytes } from 'node:crypto';
import {
  adoptRecords,
  DAY_MS,
  deleteRecord,
  EVERYONE_SHARING,
  getFamilyName,
  listHistory,
  listMembers,
  noteKind,
  PRIVATE_SHARING,
  purgeRecords,
  readFile,
  removeMember,
  shareRecord,
} from '@vault/core';
import { syncAll } from '../support/device';
import { setUpHarness } from '../support/harness';
import { createDocument, createNote, editNote, getRecord, listNoteTexts, shareWith } from '../support/records';

const harness = setUpHarness();

test('members see each other’s names and the family’s name', async () => {
  const [, ben] = await harness.createFamily(['Ada', 'Ben']);
  expect(listMembers(ben.session).map(({ name }) => name)).toEqual(['Ada', 'Ben']);
  expect(getFamilyName(ben.session)).toBe('The Okafors');
});

test('a note reaches only the members that it is shared with', async () => {
  const [ada, ben, cleo] = await harness.createFamily(['Ada', 'Ben', 'Cleo']);
  const note = await createNote(ada, 'milk', shareWith('view', ben));
  await syncAll(ada, ben, cleo);
  expect(getRecord(ben, note).data.text).toBe('milk');
  expect(getRecord(cleo, note)).toBeUndefined();
});

test('a member with view access cannot edit', async () => {
  const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
  const note = await createNote(ada, 'milk', shareWith('view', ben));
  await syncAll(ada, ben);
  await expect(editNote(ben, note, 'tea')).rejects.toMatchObject({ code: 'read-only' });
});

test('a newcomer gets earlier Everyone records from any reader, without their history', async () => {
  const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
  const note = await createNote(ada, 'first draft');
  await editNote(ada, note, 'milk');
  await syncAll(ada, ben);
  const cleo = await harness.addMember(ada, 'Cleo');
  expect(getRecord(cleo, note).data).toEqual({ reason: 'key-missing' });

  await syncAll(ben, cleo);
  expect((await listHistory(cleo.session, getRecord(cleo, note))).map(({ data }) => data.text)).toEqual(['milk']);
});

test('an unshare makes the other device forget the record and its files', async () => {
  const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
  const document = await createDocument(ada, randomBytes(1000));
  await syncAll(ada, ben);
  await readFile(ben.session, document.files[0]);

  await shareRecord(ada.session, document, PRIVATE_SHARING);
  await syncAll(ada, ben);
  expect(getRecord(ben, document)).toBeUndefined();
  await expect(readFile(ben.session, document.files[0])).rejects.toMatchObject({ code: 'forbidden' });
});

test('an unshare re-encrypts the record’s files under new keys', async () => {
  const [ada, ben, cleo] = await harness.createFamily(['Ada', 'Ben', 'Cleo']);
  const bytes = randomBytes(1_500_000);
  const document = await createDocument(ada, bytes);
  await syncAll(ada, ben, cleo);

  await shareRecord(ada.session, document, shareWith('view', ben));
  await syncAll(ada, ben);
  const [file] = getRecord(ben, document).files;
  expect(file.key).not.toBe(document.files[0].key);
  expect(bytes.equals(await readFile(ben.session, file))).toBe(true);
});

test('a re-encryption never beats an edit that was made at the same time', async () => {
  const [ada, ben, cleo] = await harness.createFamily(['Ada', 'Ben', 'Cleo']);
  const note = await createNote(ada, 'milk');
  await syncAll(ada, ben, cleo);
  await editNote(ben, note, 'milk, tea');
  await shareRecord(ada.session, note, shareWith('edit', ben));
  await syncAll(ada, ben);
  expect(listNoteTexts(ada, note)).toEqual(['milk, tea']);
});

test('an offline unshare sticks when another device has shared with Everyone meanwhile', async () => {
  const [ada, ben, cleo] = await harness.createFamily(['Ada', 'Ben', 'Cleo']);
  const note = await createNote(ada, 'milk', shareWith('view', ben));
  await ada.sync();
  const adaLaptop = await harness.addDevice(ada);

  await shareRecord(ada.session, note, PRIVATE_SHARING);
  await shareRecord(adaLaptop.session, getRecord(adaLaptop, note), EVERYONE_SHARING);
  await syncAll(adaLaptop, ada, ben, cleo);
  expect(getRecord(ben, note)).toBeUndefined();
  expect(getRecord(cleo, note).data.text).toBe('milk');
});

test('an edit whose author has lost access becomes their private copy', async () => {
  const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
  const note = await createNote(ada, 'milk');
  await syncAll(ada, ben);
  await editNote(ben, note, 'milk, tea');
  await shareRecord(ada.session, note, PRIVATE_SHARING);
  await syncAll(ada, ben);
  expect(ben.session.records.list(noteKind)).toMatchObject([
    { ownerId: ben.memberId, sharing: PRIVATE_SHARING, data: { text: 'milk, tea' } },
  ]);
  expect(ada.session.records.list(noteKind)).toMatchObject([{ data: { text: 'milk' } }]);
});

test('a dated hold opens on its date, and shows only the latest version', async () => {
  const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
  const hold = { id: crypto.randomUUID(), memberId: ben.memberId, releaseAt: ada.ports.clock.getTime() + DAY_MS };
  const note = await createNote(ada, 'draft', { ...PRIVATE_SHARING, holds: [hold] });
  await ada.sync();
  await editNote(ada, note, 'happy birthday');
  await syncAll(ada, ben);
  expect(getRecord(ben, note).data).toEqual({ reason: 'held' });

  await harness.server.advanceClock(DAY_MS);
  await ben.sync();
  expect((await listHistory(ben.session, getRecord(ben, note))).map(({ data }) => data.text)).toEqual([
    'happy birthday',
  ]);
});

describe('after a member is removed', () => {
  async function removeBen() {
    const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
    const [adaNote, benNote] = [await createNote(ada, 'from Ada'), await createNote(ben, 'from Ben')];
    await syncAll(ada, ben);
    await removeMember(ada.session, ben.memberId);
    return { ada, ben, adaNote, benNote };
  }

  test('they keep their own records as they stood, and nothing else', async () => {
    const { ada, ben, benNote } = await removeBen();
    await editNote(ada, benNote, 'edited later');
    await syncAll(ada, ben);
    expect(ben.session.records.list(noteKind).map(({ data }) => data.text)).toEqual(['from Ben']);
  });

  test('a founder can adopt and purge their Everyone record, and they still have it', async () => {
    const { ada, ben, benNote } = await removeBen();
    await adoptRecords(ada.session, [getRecord(ada, benNote)]);
    await ada.sync();
    await deleteRecord(ada.session, getRecord(ada, benNote));
    await purgeRecords(ada.session, [benNote.id]);
    await ada.sync();
    expect(getRecord(await harness.addDevice(ada), benNote)).toBeUndefined();
    expect(getRecord(await harness.addDevice(ben), benNote).data.text).toBe('from Ben');
  });
});
