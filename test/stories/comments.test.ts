import {
  deleteRecord,
  EVERYONE_SHARING,
  PRIVATE_SHARING,
  purgeRecords,
  removeMember,
  restoreRecord,
  rotateKeys,
  shareRecord,
} from '@vault/core';
import {
  addComment,
  canCommentOnRecord,
  commentKind,
  editPost,
  listMessages,
  sendMessage,
} from '@vault/core/conversation';
import { syncAll } from '../support/device';
import { setUpHarness } from '../support/harness';
import { enablePush, listPushMessages } from '../support/notifications';
import { createNote, getRecord, shareWith } from '../support/records';

const harness = setUpHarness();

const listCommentTexts = ({ session }) => session.records.list(commentKind).map(({ data }) => data.text);

/** Ben has commented on a note that Ada shares with him, view only. */
async function setUpComment(text = 'Which shop?') {
  const [ada, ben, cleo] = await harness.createFamily(['Ada', 'Ben', 'Cleo']);
  const note = await createNote(ada, 'milk', shareWith('view', ben));
  await syncAll(ada, ben);
  const comment = await addComment(ben.session, getRecord(ben, note), text);
  await syncAll(ben, ada);
  return { ada, ben, cleo, note, comment };
}

describe('comments', () => {
  test('a member with view access can comment', async () => {
    const { ada } = await setUpComment();
    expect(listCommentTexts(ada)).toEqual(['Which shop?']);
  });

  test('a private record takes no comments', async () => {
    const [ada] = await harness.createFamily(['Ada']);
    expect(canCommentOnRecord(ada.session, await createNote(ada, 'milk', PRIVATE_SHARING))).toBe(false);
  });

  test('the author can edit their comment', async () => {
    const { ada, ben, comment } = await setUpComment();
    await editPost(ben.session, getRecord(ben, comment), 'Which brand?');
    await syncAll(ben, ada);
    expect(listCommentTexts(ada)).toEqual(['Which brand?']);
  });

  test('not even the record’s owner can edit another member’s comment', async () => {
    const { ada, comment } = await setUpComment();
    await expect(editPost(ada.session, getRecord(ada, comment), 'I agree')).rejects.toMatchObject({
      code: 'read-only',
    });
  });

  test('only members who can read the record are tagged', async () => {
    const { ada, comment } = await setUpComment('@Ada and @Cleo, which shop?');
    expect(comment.data.taggedIds).toEqual([ada.memberId]);
  });

  test('a tagged member gets the generic notification', async () => {
    const { ada, ben, note } = await setUpComment();
    await enablePush(ben);
    await addComment(ada.session, note, '@Ben the corner shop');
    await ada.sync();
    expect(await listPushMessages(harness.server, ben)).toMatchObject([{ body: 'You were tagged in an item' }]);
  });

  test('a member with whom the record is shared later gets its comments', async () => {
    const { ada, cleo, note } = await setUpComment();
    await shareRecord(ada.session, note, EVERYONE_SHARING);
    await syncAll(ada, cleo);
    expect(listCommentTexts(cleo)).toEqual(['Which shop?']);
  });

  test('a later reader gets a comment whose author has rotated their keys', async () => {
    const { ada, ben, cleo, note } = await setUpComment();
    await rotateKeys(ben.session);
    await shareRecord(ada.session, note, EVERYONE_SHARING);
    await syncAll(ada, cleo);
    expect(listCommentTexts(cleo)).toEqual(['Which shop?']);
  });

  test('a newcomer gets the comments on Everyone records', async () => {
    const { ada, note } = await setUpComment();
    await shareRecord(ada.session, note, EVERYONE_SHARING);
    await ada.sync();
    const dev = await harness.addMember(ada, 'Dev');
    await syncAll(ada, dev);
    expect(listCommentTexts(dev)).toEqual(['Which shop?']);
  });

  test('an unshare removes the comments from the other device, and the owner keeps them', async () => {
    const { ada, ben, note } = await setUpComment();
    await shareRecord(ada.session, note, PRIVATE_SHARING);
    await syncAll(ada, ben);
    expect([ada, ben].map(({ session }) => session.records.listChildIds(note.id).length)).toEqual([1, 0]);
  });

  test('comments return when an unshared record is shared again', async () => {
    const { ada, ben, note } = await setUpComment();
    await shareRecord(ada.session, note, PRIVATE_SHARING);
    await syncAll(ada, ben);
    await shareRecord(ada.session, getRecord(ada, note), EVERYONE_SHARING);
    await syncAll(ada, ben);
    expect(listCommentTexts(ben)).toEqual(['Which shop?']);
  });

  test('comments go to the trash with their record, and return with it', async () => {
    const { ada, ben, note } = await setUpComment();
    await deleteRecord(ada.session, note);
    await syncAll(ada, ben);
    expect(listCommentTexts(ben)).toEqual([]);
    await restoreRecord(ada.session, getRecord(ada, note));
    await syncAll(ada, ben);
    expect(listCommentTexts(ben)).toEqual(['Which shop?']);
  });

  test('a purge removes the comments from every device', async () => {
    const { ada, ben, note, comment } = await setUpComment();
    await deleteRecord(ada.session, note);
    await purgeRecords(ada.session, [note.id]);
    await syncAll(ada, ben);
    const devices = [ada, ben, await harness.addDevice(ben)];
    expect(devices.flatMap((device) => getRecord(device, comment) ?? [])).toEqual([]);
  });

  test('a former member’s comment stays', async () => {
    const { ada, ben } = await setUpComment();
    await removeMember(ada.session, ben.memberId);
    await ada.sync();
    expect(listCommentTexts(await harness.addDevice(ada))).toEqual(['Which shop?']);
  });
});

describe('the family thread', () => {
  const listMessageTexts = ({ session }) => listMessages(session).map(({ data }) => data.text);

  test('two members who each write the first message offline share one thread', async () => {
    const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
    await sendMessage(ada.session, 'Hello');
    await harness.server.advanceClock(1_000);
    await sendMessage(ben.session, 'Anyone there?');
    await syncAll(ben, ada);
    for (const device of [ada, ben]) expect(listMessageTexts(device)).toEqual(['Hello', 'Anyone there?']);
  });

  test('nobody can edit another member’s message', async () => {
    const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
    const message = await sendMessage(ben.session, 'Hello');
    await syncAll(ben, ada);
    await expect(editPost(ada.session, getRecord(ada, message), 'Bye')).rejects.toMatchObject({ code: 'read-only' });
  });

  test('an edited message keeps its position', async () => {
    const [ada] = await harness.createFamily(['Ada']);
    const first = await sendMessage(ada.session, 'Helo');
    await harness.server.advanceClock(1_000);
    await sendMessage(ada.session, 'Anyone there?');
    await editPost(ada.session, first, 'Hello');
    expect(listMessageTexts(ada)).toEqual(['Hello', 'Anyone there?']);
  });

  test('a reply from a device with a slow clock follows the message that it answers', async () => {
    const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
    await sendMessage(ada.session, 'Tea?');
    await syncAll(ada, ben);
    ben.clockSkewMs = -120_000;
    await sendMessage(ben.session, 'Yes please');
    await syncAll(ben, ada);
    expect(listMessageTexts(ada)).toEqual(['Tea?', 'Yes please']);
  });
});
