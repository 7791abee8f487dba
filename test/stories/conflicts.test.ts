import {
  createRecord,
  DAY_MS,
  deleteRecord,
  EVERYONE_SHARING,
  HOUR_MS,
  listHistory,
  noteKind,
  resolveConflict,
  restoreRecord,
  updateRecord,
} from '@vault/core';
import { syncAll } from '../support/device';
import { setUpHarness } from '../support/harness';
import { createNote, editNote, getRecord, listNoteTexts } from '../support/records';

const harness = setUpHarness();

async function createSharedNote() {
  const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
  const note = await createNote(ada, 'milk');
  await syncAll(ada, ben);
  return { ada, ben, note };
}

async function createConflict() {
  const { ada, ben, note } = await createSharedNote();
  await editNote(ada, note, 'milk, eggs');
  await harness.server.advanceClock(1000);
  await editNote(ben, note, 'milk, tea');
  await syncAll(ben, ada);
  return { ada, ben, note };
}

test('two concurrent edits both survive, and every device shows the same winner', async () => {
  const { ada, ben, note } = await createConflict();
  expect(listNoteTexts(ada, note)).toEqual(['milk, tea', 'milk, eggs']);
  expect(listNoteTexts(ben, note)).toEqual(['milk, tea', 'milk, eggs']);
});

test('keeping a conflict copy ends the conflict on every device', async () => {
  const { ada, ben, note } = await createConflict();
  const record = getRecord(ada, note);
  await resolveConflict(ada.session, record, record.conflicts[0]);
  await syncAll(ada, ben);
  expect(listNoteTexts(ben, note)).toEqual(['milk, eggs']);
});

test('an edit on a slow clock still beats an older conflict copy', async () => {
  const { ada, ben, note } = await createConflict();
  ada.clockSkewMs = -2 * HOUR_MS;
  await editNote(ada, note, 'milk, tea, jam');
  await syncAll(ada, ben);
  expect(listNoteTexts(ben, note)).toEqual(['milk, tea, jam', 'milk, eggs']);
});

test.each([
  ['2 hours slow', -2 * HOUR_MS],
  ['a year fast', 365 * DAY_MS],
])('an edit made after seeing one from a clock that is %s wins without a conflict', async (_name, clockSkewMs) => {
  const { ada, ben, note } = await createSharedNote();
  ada.clockSkewMs = clockSkewMs;
  await editNote(ada, note, 'eggs');
  await syncAll(ada, ben);
  await editNote(ben, note, 'tea');
  await syncAll(ben, ada);
  expect(listNoteTexts(ada, note)).toEqual(['tea']);
});

test('saving a form that was opened before another edit arrived loses neither', async () => {
  const { ada, ben, note } = await createSharedNote();
  const openedInForm = getRecord(ada, note);
  await editNote(ben, note, 'tea');
  await syncAll(ben, ada);
  await updateRecord(ada.session, openedInForm, { text: 'eggs' });
  expect(listNoteTexts(ada, note)).toEqual(['eggs', 'tea']);
});

test('identical concurrent edits make no conflict copy', async () => {
  const { ada, ben, note } = await createSharedNote();
  await editNote(ada, note, 'tea');
  await editNote(ben, note, 'tea');
  await syncAll(ada, ben);
  expect(listNoteTexts(ada, note)).toEqual(['tea']);
});

test('an edit beats a later, concurrent delete', async () => {
  const { ada, ben, note } = await createSharedNote();
  await editNote(ben, note, 'tea');
  await deleteRecord(ada.session, getRecord(ada, note));
  await syncAll(ben, ada);
  expect(ada.session.records.list(noteKind)).toMatchObject([{ data: { text: 'tea' } }]);
});

test('restoring an earlier version adds it to the history', async () => {
  const { ada, note } = await createSharedNote();
  const edited = await editNote(ada, note, 'tea');
  const [, original] = await listHistory(ada.session, edited);
  const restored = await restoreRecord(ada.session, edited, original);
  expect((await listHistory(ada.session, restored)).map(({ data }) => data.text)).toEqual(['milk', 'tea', 'milk']);
});

test('a field written by a newer app survives an edit', async () => {
  const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
  const note = await createRecord(
    ada.session,
    noteKind,
    { title: 'List', text: '', color: 'red' },
    { sharing: EVERYONE_SHARING },
  );
  await syncAll(ada, ben);
  await editNote(ben, note, 'tea');
  await syncAll(ben, ada);
  expect(getRecord(ada, note).data).toEqual({ title: 'List', text: 'tea', color: 'red' });
});

test('a kind from a newer app is kept as an unopened record', async () => {
  const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
  const recipe = await createRecord(
    ada.session,
    { ...noteKind, name: 'recipe' },
    { title: 'Soup', text: '' },
    { sharing: EVERYONE_SHARING },
  );
  await syncAll(ada, ben);
  expect(getRecord(ben, recipe).data).toEqual({ reason: 'unsupported' });
  expect(ben.session.sync.status.getValue().rejectedCount).toBe(0);
});
