import { EVERYONE_SHARING, LIMITS, noteKind } from '@vault/core';
import { countSavedRecords, createReference, planRecord, resolveImport, saveImport } from '@vault/core/imports';
import { syncAll } from '../support/device';
import { setUpHarness } from '../support/harness';

const harness = setUpHarness();

function planNote(title, text = '', options = {}) {
  const reference = createReference(title);
  return planRecord({
    kind: noteKind,
    data: { title, text },
    getDuplicateKey: (note) => note.title,
    reference,
    ...options,
  });
}

function resolveNotes({ session }, records) {
  return resolveImport(session, { formatName: 'Notes', records, omissions: [] });
}

async function importNotes(device, records, options?) {
  return saveImport(device.session, await resolveNotes(device, records), options);
}

function findNote({ session }, title) {
  return session.records.list(noteKind).find(({ data }) => data.title === title);
}

test('equal rows are all imported by the first run and all skipped by the second', async () => {
  const [ada] = await harness.createFamily(['Ada']);
  const records = [planNote('Coffee'), planNote('Coffee')];
  await importNotes(ada, records);
  expect(await resolveNotes(ada, records)).toMatchObject({ newRecords: [], duplicateCount: 2 });
});

test('records that another member has imported and shared are duplicates', async () => {
  const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
  await importNotes(ada, [planNote('Coffee')], { sharing: EVERYONE_SHARING });
  await syncAll(ada, ben);
  expect((await resolveNotes(ben, [planNote('Coffee')])).duplicateCount).toBe(1);
});

test('a reference resolves to the id of a new record', async () => {
  const [ada] = await harness.createFamily(['Ada']);
  await importNotes(ada, [planNote('Child', createReference('Parent')), planNote('Parent')]);
  expect(findNote(ada, 'Child').data.text).toBe(findNote(ada, 'Parent').id);
});

test('a reference to a later duplicate resolves to the saved record', async () => {
  const [ada] = await harness.createFamily(['Ada']);
  await importNotes(ada, [planNote('Parent')]);
  const { id } = findNote(ada, 'Parent');
  await importNotes(ada, [planNote('Child', createReference('Parent')), planNote('Parent')]);
  expect(findNote(ada, 'Child').data.text).toBe(id);
});

test('getUpdate changes a duplicate', async () => {
  const [ada] = await harness.createFamily(['Ada']);
  await importNotes(ada, [planNote('Shopping', 'milk')]);
  const getUpdate = (saved, imported) => ({ text: `${saved.text}, ${imported.text}` });
  await importNotes(ada, [planNote('Shopping', 'eggs', { getUpdate })]);
  expect(findNote(ada, 'Shopping').data.text).toBe('milk, eggs');
});

test('invalid and oversized records are named, and do not block the rest', async () => {
  const [ada] = await harness.createFamily(['Ada']);
  const records = [planNote(''), planNote('Novel', 'x'.repeat(LIMITS.contentBytes)), planNote('Coffee')];
  expect(await resolveNotes(ada, records)).toMatchObject({
    newRecords: [{ data: { title: 'Coffee' } }],
    omissions: [{ item: 'Item 1' }, { item: 'Novel' }],
  });
});

test('after an aborted import, a second run adds exactly the rest', async () => {
  const [ada] = await harness.createFamily(['Ada']);
  const records = Array.from({ length: 250 }, (_, index) => planNote(`Note ${index}`));
  const resolved = await resolveNotes(ada, records);
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };
  await expect(saveImport(ada.session, resolved, options)).rejects.toMatchObject({ code: 'cancelled' });
  const savedCount = countSavedRecords(ada.session, resolved);
  expect(savedCount).toBeGreaterThan(0);
  expect((await resolveNotes(ada, records)).newRecords).toHaveLength(records.length - savedCount);
});
