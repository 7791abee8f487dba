import { createRecords, deleteRecord, noteKind, PRIVATE_SHARING, purgeRecords, shareRecord } from '@vault/core';
import { CacheFiles } from '../../packages/core/src/records/cache-files';
import { syncAll } from '../support/device';
import { setUpHarness } from '../support/harness';
import { createNote, editNote, getRecord } from '../support/records';

const harness = setUpHarness();

function createManyNotes(device, count) {
  return createRecords(device.session, Array(count).fill({ kind: noteKind, data: { title: 'Note', text: 'old' } }));
}

async function listCachedIds({ files, session }) {
  const cacheFiles = new CacheFiles(files, session.getKeyring('vault'));
  const { snapshot, changedRecords } = await cacheFiles.readManifest();
  return [...(await cacheFiles.readSnapshot(snapshot)), ...changedRecords].map(({ id }) => id);
}

/** Returns the tables that the start read from the store. */
async function restartAndListReadTables(device) {
  const spies = [jest.spyOn(device.store, 'readTable'), jest.spyOn(device.store, 'readRows')];
  await device.restart();
  return spies.flatMap((spy) => spy.mock.calls.map(([table]) => table));
}

test('a start from cached pages includes the edits made after they were written', async () => {
  const [ada] = await harness.createFamily(['Ada']);
  const [edited] = [await createNote(ada, 'milk'), await createNote(ada, 'bread')];
  await ada.session.cache.flushChanges();
  await editNote(ada, edited, 'tea');
  ada.setOnline(false);
  await ada.restart();
  expect(ada.session.records.list(noteKind).map(({ data }) => data.text)).toEqual(['tea', 'bread']);
});

test('a large vault shows its newest records before the rest, but no outdated one', async () => {
  const [ada] = await harness.createFamily(['Ada']);
  await createManyNotes(ada, 500);
  await harness.server.advanceClock(1000);
  const [edited] = [await createNote(ada, 'milk'), await createNote(ada, 'bread')];
  await ada.session.cache.flushChanges();
  await editNote(ada, edited, 'tea');

  const { client } = await ada.launch();
  const shownTexts = [];
  const unsubscribe = client.state.subscribe(() =>
    shownTexts.push(
      client.state
        .getValue()
        .session.records.list(noteKind)
        .map(({ data }) => data.text),
    ),
  );
  await client.unlock();
  unsubscribe();
  expect(shownTexts.map((texts) => [texts.length, ...new Set(texts)])).toEqual([
    [24, 'bread', 'old'],
    [502, 'tea', 'bread', 'old'],
  ]);
});

test.each(['cache-vault', 'cache-vault-a'])('damaged files in %s are rebuilt from the store', async (directory) => {
  const [ada] = await harness.createFamily(['Ada']);
  const note = await createNote(ada, 'milk');
  await ada.session.cache.flushChanges();
  ada.files.directories.get(directory).forEach((page) => page.fill(1, 20));
  await ada.restart();
  expect(getRecord(ada, note).data.text).toBe('milk');
});

test('a start after a flush lists the same records, and decrypts no stored record', async () => {
  const [ada] = await harness.createFamily(['Ada']);
  const [editedId] = await createManyNotes(ada, 600);
  await ada.session.cache.flushChanges();
  await editNote(ada, { id: editedId }, 'tea');
  await ada.session.cache.flushChanges();
  const expectedNotes = ada.session.records.list(noteKind);

  expect(await restartAndListReadTables(ada)).not.toContain('records');
  expect(ada.session.records.list(noteKind)).toEqual(expectedNotes);
});

test('the flush after one edit writes no page of the snapshot', async () => {
  const [ada] = await harness.createFamily(['Ada']);
  const note = await createNote(ada, 'milk');
  await ada.session.cache.flushChanges();
  const writeFile = jest.spyOn(ada.files, 'writeFile');

  await editNote(ada, note, 'tea');
  await ada.session.cache.flushChanges();

  expect(writeFile.mock.calls.map(([, name]) => name)).toEqual(['manifest', 'preview']);
});

test('an interrupted snapshot leaves the previous one readable, and loses no change', async () => {
  const [ada] = await harness.createFamily(['Ada']);
  const note = await createNote(ada, 'milk');
  await ada.session.cache.flushChanges();
  const { writeFile } = ada.files;
  ada.files.writeFile = (directory, name, bytes) =>
    name === 'manifest' ? Promise.reject(new Error('Interrupted')) : writeFile(directory, name, bytes);
  await createManyNotes(ada, 300);

  await expect(ada.session.cache.flushChanges()).rejects.toThrow('Interrupted');

  expect(await listCachedIds(ada)).toContain(note.id);
  await ada.restart();
  expect(ada.session.records.list(noteKind)).toHaveLength(301);
});

test('an edit made while a snapshot is being written survives a restart', async () => {
  const [ada] = await harness.createFamily(['Ada']);
  const [id] = await createManyNotes(ada, 600);

  await Promise.all([ada.session.cache.flushChanges(), editNote(ada, { id }, 'tea')]);
  await ada.session.cache.flushChanges();
  await ada.restart();

  expect(getRecord(ada, { id }).data.text).toBe('tea');
});

test('a purged record leaves the cache at the next flush', async () => {
  const [ada] = await harness.createFamily(['Ada']);
  const note = await createNote(ada, 'milk');
  await ada.session.cache.flushChanges();

  await deleteRecord(ada.session, note);
  await purgeRecords(ada.session, [note.id]);
  await ada.session.cache.flushChanges();

  expect(await listCachedIds(ada)).not.toContain(note.id);
  expect([...ada.files.directories.keys()].filter((name) => name.startsWith('cache-vault-'))).toHaveLength(1);
});

test('an unshared record leaves the recipient’s cache at the next flush', async () => {
  const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
  const note = await createNote(ada, 'milk');
  await syncAll(ada, ben);
  await ben.session.cache.flushChanges();

  await shareRecord(ada.session, getRecord(ada, note), PRIVATE_SHARING);
  await syncAll(ada, ben);
  await ben.session.cache.flushChanges();

  expect(await listCachedIds(ben)).not.toContain(note.id);
});
