import { createRecords, deleteRecord, EVERYONE_SHARING, noteKind, PRIVATE_SHARING } from '@vault/core';
import { addComment, getUnreadTracker, listActivity, MAX_READ_MARK_COUNT, sendMessage } from '@vault/core/conversation';
import { linkDevice } from '../support/approvals';
import { syncAll } from '../support/device';
import { setUpHarness } from '../support/harness';
import { createNote, editNote, getRecord } from '../support/records';

const harness = setUpHarness();

const markAllRead = async ({ session }, feedName = 'activity') =>
  (await getUnreadTracker(session, feedName)).markAllRead();
const listUnreadIds = async ({ session }, feedName = 'activity') => [
  ...(await getUnreadTracker(session, feedName)).unreadIds.getValue(),
];
const findEntry = ({ session }, { id }) => listActivity(session).find(({ record }) => record.id === id);

function createNotes({ session }, noteCount) {
  const note = { kind: noteKind, data: { title: 'Recipe', text: '' }, sharing: EVERYONE_SHARING };
  return createRecords(session, Array(noteCount).fill(note));
}

/** Ada has read all activity so far. */
async function setUpFamily() {
  const [ada, ben, cleo] = await harness.createFamily(['Ada', 'Ben', 'Cleo']);
  await markAllRead(ada);
  return { ada, ben, cleo };
}

describe('the feed', () => {
  test.each([
    ['added', (ben) => createNote(ben, 'tea')],
    ['changed', (ben, note) => editNote(ben, note, 'tea')],
    ['deleted', (ben, note) => deleteRecord(ben.session, getRecord(ben, note))],
    ['commented', (ben, note) => addComment(ben.session, getRecord(ben, note), 'Which shop?')],
  ])('it shows who %s', async (action, makeChange) => {
    const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
    const note = await createNote(ada, 'milk');
    await syncAll(ada, ben);
    const record = await makeChange(ben, note);
    await syncAll(ben, ada);
    expect(findEntry(ada, record)).toMatchObject({ action, record: { authorId: ben.memberId } });
  });

  test('it leaves out private records', async () => {
    const [ada] = await harness.createFamily(['Ada']);
    expect(findEntry(ada, await createNote(ada, 'milk', PRIVATE_SHARING))).toBeUndefined();
  });

  test('it shows an import as one entry', async () => {
    const [ada] = await harness.createFamily(['Ada']);
    await createNotes(ada, 20);
    expect(listActivity(ada.session)[0].records).toHaveLength(20);
  });
});

describe('unread marks', () => {
  test('another member’s change is unread, and one’s own is not', async () => {
    const { ada, ben } = await setUpFamily();
    await createNote(ada, 'milk');
    const note = await createNote(ben, 'tea');
    await syncAll(ben, ada);
    expect(await listUnreadIds(ada)).toEqual([note.id]);
  });

  test('a new device starts with nothing unread', async () => {
    const { ada, ben } = await setUpFamily();
    await createNote(ben, 'tea');
    await syncAll(ben, ada);
    const tablet = await linkDevice(harness, ada);
    await syncAll(tablet);
    expect(await listUnreadIds(tablet)).toEqual([]);
  });

  test('what was read stays read after a restart', async () => {
    const { ada, ben } = await setUpFamily();
    await createNotes(ben, MAX_READ_MARK_COUNT + 10);
    await syncAll(ben, ada);
    await markAllRead(ada);
    await ada.restart();
    expect(await listUnreadIds(ada)).toEqual([]);
  });

  test('a record that is changed again is unread again', async () => {
    const { ada, ben } = await setUpFamily();
    const note = await createNote(ben, 'milk');
    await syncAll(ben, ada);
    await markAllRead(ada);
    await editNote(ben, note, 'tea');
    await syncAll(ben, ada);
    expect(await listUnreadIds(ada)).toEqual([note.id]);
  });

  test('a comment stops being unread when its record is deleted', async () => {
    const { ada, ben } = await setUpFamily();
    const note = await createNote(ben, 'milk');
    await addComment(ben.session, note, 'Which shop?');
    await syncAll(ben, ada);
    await deleteRecord(ada.session, getRecord(ada, note));
    expect(await listUnreadIds(ada)).toEqual([]);
  });

  test('a message written offline is unread even if later ones have been read', async () => {
    const { ada, ben, cleo } = await setUpFamily();
    const lateMessage = await sendMessage(ben.session, 'Sent from a tunnel');
    await sendMessage(cleo.session, 'Hello');
    await syncAll(cleo, ada);
    await markAllRead(ada, 'messages');
    await syncAll(ben, ada);
    expect(await listUnreadIds(ada, 'messages')).toEqual([lateMessage.id]);
  });

  test('messages from before a member joined are not unread', async () => {
    const [ada] = await harness.createFamily(['Ada']);
    await sendMessage(ada.session, 'Hello');
    const ben = await harness.addMember(ada, 'Ben');
    await syncAll(ada, ben);
    expect(await listUnreadIds(ben, 'messages')).toEqual([]);
  });
});
