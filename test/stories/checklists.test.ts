import { createRecord, EVERYONE_SHARING, noteKind, PRIVATE_SHARING, shareRecord, updateRecord } from '@vault/core';
import {
  addChecklistItems,
  checklistKind,
  deleteDoneItems,
  listChecklistEntries,
  resetChecklist,
  setEntryDone,
} from '@vault/core/checklists';
import { syncAll } from '../support/device';
import { setUpHarness } from '../support/harness';
import { enablePush, listPushMessages } from '../support/notifications';
import { shareWith } from '../support/records';

const harness = setUpHarness();

async function setUpList(access = 'edit') {
  const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
  const sharing = access === 'edit' ? EVERYONE_SHARING : shareWith(access, ben);
  const list = await createRecord(ada.session, checklistKind, { title: 'Shopping' }, { sharing });
  await addChecklistItems(ada.session, list.id, 'milk\n\neggs\ntea');
  await syncAll(ada, ben);
  const listEntries = ({ session }) => listChecklistEntries(session, list.id);
  return {
    ada,
    ben,
    list,
    listEntries,
    listLabels: (device) =>
      listEntries(device).map(({ item, isDone }) => `${item.data.text}${isDone ? ' (done)' : ''}`),
    setDone: (device, index, isDone = true) => setEntryDone(device.session, listEntries(device)[index], isDone),
  };
}

test('items keep the order in which they were added', async () => {
  const { ada, ben, list, listLabels } = await setUpList();
  await addChecklistItems(ben.session, list.id, 'bread');
  await syncAll(ada, ben);
  expect(listLabels(ada)).toEqual(['milk', 'eggs', 'tea', 'bread']);
});

test('offline ticks of different items both survive', async () => {
  const { ada, ben, listLabels, setDone } = await setUpList();
  await setDone(ada, 0);
  await setDone(ben, 1);
  await syncAll(ada, ben);
  expect(listLabels(ada)).toEqual(['milk (done)', 'eggs (done)', 'tea']);
});

test('an item that two members ticked offline is unticked with one tap', async () => {
  const { ada, ben, listLabels, setDone } = await setUpList();
  await setDone(ada, 0);
  await setDone(ben, 0);
  await syncAll(ada, ben);
  await setDone(ada, 0, false);
  await syncAll(ada, ben);
  expect(listLabels(ben)[0]).toBe('milk');
});

test('concurrent changes of one tick leave no conflict copy', async () => {
  const { ada, ben, listEntries, setDone } = await setUpList();
  await setDone(ada, 0);
  await syncAll(ada, ben);
  await setDone(ada, 0, false);
  await setDone(ben, 0, false);
  await setDone(ben, 0, true);
  await syncAll(ada, ben);
  expect(listEntries(ada)[0].tick.conflicts).toBeUndefined();
});

test('a tick and a concurrent rename both survive', async () => {
  const { ada, ben, listEntries, listLabels, setDone } = await setUpList();
  await setDone(ada, 0);
  await updateRecord(ben.session, listEntries(ben)[0].item, { text: 'oat milk' });
  await syncAll(ada, ben);
  expect(listLabels(ada)[0]).toBe('oat milk (done)');
});

test('a member with view access cannot tick', async () => {
  const { ben, setDone } = await setUpList('view');
  await expect(setDone(ben, 0)).rejects.toMatchObject({ code: 'read-only' });
});

test('an offline tick on a list that was unshared meanwhile leaves nothing behind', async () => {
  const { ada, ben, list, setDone } = await setUpList();
  await setDone(ben, 0);
  await shareRecord(ada.session, list, PRIVATE_SHARING);
  await syncAll(ada, ben);
  expect(ben.session.records.list(noteKind)).toEqual([]);
});

test('an offline tick does not count if its author was made a viewer meanwhile', async () => {
  const { ada, ben, list, listLabels, setDone } = await setUpList();
  await setDone(ben, 0);
  await shareRecord(ada.session, list, shareWith('view', ben));
  await syncAll(ada, ben);
  expect(listLabels(ada)[0]).toBe('milk');
});

test('a member is notified when an item is assigned to them', async () => {
  const { ada, ben, listEntries } = await setUpList();
  await enablePush(ben);
  await updateRecord(ada.session, listEntries(ada)[0].item, { assigneeIds: [ben.memberId] });
  await ada.sync();
  expect(await listPushMessages(harness.server, ben)).toHaveLength(1);
});

test('a reset unticks every item', async () => {
  const { ada, list, listLabels, setDone } = await setUpList();
  await setDone(ada, 0);
  await setDone(ada, 2);
  await resetChecklist(ada.session, list.id);
  expect(listLabels(ada)).toEqual(['milk', 'eggs', 'tea']);
});

test('removing the ticked items can be undone', async () => {
  const { ben, list, listLabels, setDone } = await setUpList();
  await setDone(ben, 1);
  const restoreItems = await deleteDoneItems(ben.session, list.id);
  expect(listLabels(ben)).toEqual(['milk', 'tea']);
  await restoreItems();
  expect(listLabels(ben)).toEqual(['milk', 'eggs (done)', 'tea']);
});
