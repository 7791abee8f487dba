import { randomBytes } from 'node:crypto';
import {
  createRecords,
  DAY_MS,
  deleteRecord,
  EVERYONE_SHARING,
  getRecordSyncState,
  importFile,
  LIMITS,
  noteKind,
  PRIVATE_SHARING,
  purgeRecords,
  readFile,
  reauthenticateSession,
  restoreRecord,
  rotateKeys,
  shareRecord,
} from '@vault/core';
import { createBankLogin } from '../support/approvals';
import { syncAll } from '../support/device';
import { setUpHarness } from '../support/harness';
import { createDocument, createNote, editNote, getRecord, listNoteTexts } from '../support/records';
import { waitUntil } from '../support/wait';

const harness = setUpHarness();

describe('offline', () => {
  test('an edit shows as not synced, survives a restart, and arrives later', async () => {
    const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
    ada.setOnline(false);
    const note = await createNote(ada, 'milk');
    await ada.restart();
    expect(getRecordSyncState(ada.session, note.id)).toBe('not-synced');

    ada.setOnline(true);
    await syncAll(ada, ben);
    expect(getRecord(ben, note).data.text).toBe('milk');
    expect(getRecordSyncState(ada.session, note.id)).toBe('synced');
  });
});

test('another member’s change appears without being asked for', async () => {
  const [ada, ben] = await harness.createFamily(['Ada', 'Ben'], { syncsAutomatically: true });
  const note = await createNote(ada, 'milk');
  await waitUntil(() => expect(getRecord(ben, note)?.data.text).toBe('milk'));
});

test('more records than fit one page or one push all arrive', async () => {
  const [ada] = await harness.createFamily(['Ada']);
  const recordCount = LIMITS.wrapsPerPush + 100;
  const note = { kind: noteKind, data: { title: 'Note', text: '' }, sharing: EVERYONE_SHARING };
  await createRecords(ada.session, Array(recordCount).fill(note));
  await ada.sync();
  const ben = await harness.addMember(ada, 'Ben');
  await syncAll(ada, ben);
  expect(ben.session.records.list(noteKind)).toHaveLength(recordCount);
});

test('queued edits of one record that exceed a request are sent in parts', async () => {
  const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
  const note = await createNote(ada, '');
  for (let index = 0; index < 8; index++) await editNote(ada, note, String(index).repeat(1_000_000));
  await syncAll(ada, ben);
  expect(getRecord(ben, note).data.text.slice(0, 3)).toBe('777');
});

test('a note over the content limit is refused, and the saved version stays', async () => {
  const [ada] = await harness.createFamily(['Ada']);
  const note = await createNote(ada, 'milk');
  await expect(editNote(ada, note, 'x'.repeat(LIMITS.contentBytes))).rejects.toMatchObject({
    code: 'record-too-large',
  });
  expect(listNoteTexts(ada, note)).toEqual(['milk']);
});

test('a push that is delivered twice is applied once', async () => {
  const [ada] = await harness.createFamily(['Ada']);
  ada.interceptor = (_path, _request, forward) => forward().then(forward);
  const note = await createNote(ada, 'milk');
  await ada.sync();
  const { rowCount } = await harness.server.database.query('select from revisions where record_id = $1', [note.id]);
  expect(rowCount).toBe(1);
});

test('a write that times out on the family’s lock is retried by the server', async () => {
  const [ada] = await harness.createFamily(['Ada']);
  const note = await createNote(ada, 'milk');
  const connection = await harness.server.database.connect();
  await connection.query('begin; select from families for update');
  await Promise.all([ada.sync(), connection.query('select pg_sleep(2.5); commit')]);
  connection.release();
  expect(getRecordSyncState(ada.session, note.id)).toBe('synced');
});

describe('files', () => {
  test('a file over 50 MB is refused before it is read', async () => {
    const [ada] = await harness.createFamily(['Ada']);
    const source = { name: 'film.mov', mimeType: 'video/quicktime', size: LIMITS.fileBytes + 1, readBytes: jest.fn() };
    await expect(importFile(ada.session, source)).rejects.toMatchObject({ code: 'file-too-large' });
    expect(source.readBytes).not.toHaveBeenCalled();
  });

  test('an interrupted upload resumes with the missing chunk', async () => {
    const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
    const bytes = randomBytes(2_500_000);
    const document = await createDocument(ada, bytes);
    const uploads = [];
    ada.interceptor = async (path, _request, forward) => {
      if (!path.endsWith('/2')) return uploads[uploads.push(forward()) - 1];
      await Promise.all(uploads);
      throw new TypeError('Connection reset');
    };
    await expect(ada.sync()).rejects.toMatchObject({ code: 'server-unreachable' });

    const resentIndexes = [];
    ada.interceptor = (path, { method }, forward) => {
      if (method === 'PUT') resentIndexes.push(path.at(-1));
      return forward();
    };
    await syncAll(ada, ben);
    expect(resentIndexes).toEqual(['2']);
    expect(bytes.equals(await readFile(ben.session, getRecord(ben, document).files[0]))).toBe(true);
  });

  test('an item shows as not synced after three failed retries', async () => {
    const [ada] = await harness.createFamily(['Ada']);
    const document = await createDocument(ada, randomBytes(100));
    ada.interceptor = async (_path, { method }, forward) =>
      method === 'PUT' ? new Response('', { status: 502 }) : forward();
    const states = [];
    for (let attempt = 0; attempt < 4; attempt++) {
      await ada.sync().catch(() => undefined);
      states.push(getRecordSyncState(ada.session, document.id));
    }
    expect(states).toEqual(['syncing', 'syncing', 'syncing', 'not-synced']);
  });
});

describe('trash', () => {
  test('a deleted record can be restored after 29 days', async () => {
    const [ada] = await harness.createFamily(['Ada']);
    const note = await deleteRecord(ada.session, await createNote(ada, 'milk'));
    await ada.sync();
    await harness.server.advanceClock(29 * DAY_MS);
    await ada.sync();
    await restoreRecord(ada.session, getRecord(ada, note));
    expect(ada.session.records.list(noteKind)).toHaveLength(1);
  });

  test('after 30 days the owner’s device purges a record, which frees its file', async () => {
    const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
    const document = await deleteRecord(ada.session, await createDocument(ada, randomBytes(100)));
    await syncAll(ada, ben);
    await harness.server.advanceClock(30 * DAY_MS + 1000);
    await syncAll(ada, ben);
    await harness.server.runDueTasks();
    expect(getRecord(ben, document)).toBeUndefined();
    const chunkKey = `${ada.session.family.getValue().id}/${document.files[0].blobId}/0`;
    expect(await harness.server.ports.blobStore.getChunk(chunkKey)).toBeUndefined();
  });

  test('a device whose clock is a year fast purges nothing', async () => {
    const [ada] = await harness.createFamily(['Ada']);
    await deleteRecord(ada.session, await createNote(ada, 'milk'));
    await ada.sync();
    ada.clockSkewMs = 365 * DAY_MS;
    await ada.sync();
    expect(ada.session.records.listTrash(noteKind)).toHaveLength(1);
  });

  test('a queued purge is dropped when an edit has arrived first', async () => {
    const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
    const note = await createNote(ada, 'milk');
    await syncAll(ada, ben);
    await deleteRecord(ada.session, note);
    await purgeRecords(ada.session, [note.id]);
    await editNote(ben, note, 'tea');
    await syncAll(ben, ada);
    expect(ada.session.records.list(noteKind)).toMatchObject([{ data: { text: 'tea' } }]);
  });
});

describe('after a key rotation', () => {
  test('another device of the member asks for the passkey, then reseals its queue', async () => {
    const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
    const adaLaptop = await harness.addDevice(ada);
    const note = await createNote(adaLaptop, 'milk');
    await editNote(adaLaptop, note, 'tea');
    await rotateKeys(ada.session);
    await adaLaptop.sync();
    expect(adaLaptop.session.sync.status.getValue().blocker).toBe('passkey-needed');

    await reauthenticateSession(adaLaptop.session);
    await ben.sync();
    expect(listNoteTexts(ben, note)).toEqual(['tea']);
  });

  test('what arrived before the other device had the new keys opens once it has them', async () => {
    const [ada] = await harness.createFamily(['Ada']);
    const adaLaptop = await harness.addDevice(ada);
    await rotateKeys(ada.session);
    const note = await createNote(ada, 'milk');
    await syncAll(ada, adaLaptop);
    await adaLaptop.session.cache.flushChanges();
    await adaLaptop.restart();
    expect(listNoteTexts(adaLaptop, note)).toEqual(['milk']);
  });

  test('a queued login asks for logins to be unlocked', async () => {
    const [ada] = await harness.createFamily(['Ada']);
    await createBankLogin(ada);
    await rotateKeys(ada.session);
    await ada.sync();
    expect(ada.session.sync.status.getValue()).toMatchObject({ needsLoginsUnlock: true, pendingCount: 1 });

    await ada.session.logins.unlock();
    await ada.sync();
    expect(ada.session.sync.status.getValue()).toMatchObject({ needsLoginsUnlock: false, pendingCount: 0 });
  });

  test('a record signed by the retired key can still be shared', async () => {
    const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
    const note = await createNote(ada, 'milk', PRIVATE_SHARING);
    await ada.sync();
    await rotateKeys(ada.session);
    await syncAll(ada, ben);
    await shareRecord(ada.session, note, EVERYONE_SHARING);
    await syncAll(ada, ben);
    expect(listNoteTexts(ben, note)).toEqual(['milk']);
  });
});

test('a device that was unused for 90 days asks for the passkey, then syncs again', async () => {
  const [ada] = await harness.createFamily(['Ada']);
  const note = await createNote(ada, 'milk');
  await harness.server.advanceClock(91 * DAY_MS);
  await expect(ada.sync()).rejects.toMatchObject({ code: 'unauthenticated' });
  await reauthenticateSession(ada.session);
  expect(getRecordSyncState(ada.session, note.id)).toBe('synced');
});
