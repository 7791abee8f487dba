// The server cannot see a record's kind, so each reader enforces who may write it.
import { createRecord, createRecords, updateRecord } from '@vault/core';
import { addChecklistItems, checklistKind, checklistTickKind, listChecklistEntries } from '@vault/core/checklists';
import { addComment } from '@vault/core/conversation';
import { syncAll } from '../support/device';
import { setUpHarness } from '../support/harness';
import { getRecord, shareWith } from '../support/records';

const harness = setUpHarness();

async function setUpViewOnlyList() {
  const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
  const list = await createRecord(ada.session, checklistKind, { title: 'Chores' }, { sharing: shareWith('view', ben) });
  const [itemId] = await addChecklistItems(ada.session, list.id, 'Take the bins out');
  await syncAll(ada, ben);
  return { ada, ben, list, itemId };
}

test('an edit of another member’s comment by a modified app is ignored', async () => {
  const { ada, ben, list } = await setUpViewOnlyList();
  const comment = await addComment(ben.session, getRecord(ben, list), 'Not my turn');
  await syncAll(ben, ada);
  await updateRecord(ada.session, { ...getRecord(ada, comment), creatorId: ada.memberId }, { text: 'Gladly' });
  await syncAll(ada, ben);
  expect(getRecord(ben, comment).data.text).toBe('Not my turn');
});

test('a tick by a viewer’s modified app is ignored', async () => {
  const { ada, ben, list, itemId } = await setUpViewOnlyList();
  const kind = { ...checklistTickKind, childWriters: 'creator' };
  await createRecords(ben.session, [{ kind, parentId: list.id, data: { itemId, isDone: true } }]);
  await syncAll(ben, ada);
  expect(listChecklistEntries(ada.session, list.id)).toMatchObject([{ isDone: false }]);
});
