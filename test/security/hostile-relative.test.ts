// A relative with a modified app, on an honest server.
import { createInvite, createRecord, listHistory, noteKind, startJoining } from '@vault/core';
import { DAY_MS, restoreAccountRoute } from '@vault/protocol';
import { confirmRecoveryCode } from '../../dev/demo/recovery-code';
import { confirmWithPasskey } from '../../packages/core/src/account/confirmation';
import { readAccountRow } from '../../packages/core/src/account/stored-account';
import { signLogEntries } from '../../packages/core/src/family/log';
import { saveEntries } from '../../packages/core/src/records/commit';
import { loadLocalRecord } from '../../packages/core/src/records/local-record';
import { appendRevision } from '../../packages/core/src/records/seal';
import { dumpDatabase, restoreDatabase } from '../support/database-dump';
import { syncAll } from '../support/device';
import { setUpHarness } from '../support/harness';
import { createNote, getRecord } from '../support/records';

const harness = setUpHarness();

/** Ben replaces the content of Ada's note with what `createContent` returns. */
async function forgeContent(createContent) {
  const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
  const note = await createNote(ada, 'milk');
  await syncAll(ada, ben);
  const { session, ports } = ben;
  const draft = { content: createContent(note), parentHashes: [note.revisionHash], time: ports.clock.getTime() };
  await saveEntries(session, async () => [
    await appendRevision(session, await loadLocalRecord(session, note.id), draft),
  ]);
  await syncAll(ben, ada);
  return { ada, ben, note };
}

test('an editor cannot rewrite another member’s version in the history', async () => {
  const { ada, ben, note } = await forgeContent(({ kind, data, revisionHash }) => ({
    kind,
    data: { ...data, text: 'forged' },
    files: [],
    copyOf: revisionHash,
  }));
  expect(await listHistory(ada.session, getRecord(ada, note))).toMatchObject([
    { authorId: ben.memberId, data: { text: 'forged' } },
    { authorId: ada.memberId, data: { text: 'milk' } },
  ]);
});

test('an editor cannot turn a note into a time capsule from its owner', async () => {
  const { ada, note } = await forgeContent(({ ownerId }) => ({
    kind: 'capsule',
    data: { title: 'My wishes', letter: 'forged', recipientIds: [ownerId], unlockAt: 1, voiceNotes: [], photos: [] },
    files: [],
  }));
  expect(getRecord(ada, note)).toMatchObject({ kind: noteKind.name, data: { text: 'milk' } });
});

test('a relative cannot take the id of a newcomer’s person record', async () => {
  const [ada] = await harness.createFamily(['Ada']);
  const ben = await harness.createDevice();
  const { link } = await createInvite(ada.session);
  ben.interceptor = (path, _request, forward) =>
    path === '/api/sync/pull' ? Promise.reject(new TypeError('The connection failed')) : forward();
  await confirmRecoveryCode(await startJoining(ben.client, { memberName: 'Ben', inviteCode: link }));
  await createRecord(ada.session, noteKind, { title: 'Taken', text: '' }, { id: ben.memberId });
  await ada.sync();
  ben.interceptor = undefined;
  await ben.sync();
  expect(ben.session.outbox.has(ben.memberId)).toBe(false);
});

describe('a log entry sent as part of a restore', () => {
  /** Ben signs the result of `createActions` now, and claims that the server has lost it. */
  async function submitAsLost(createActions, timeOffsetMs = 0) {
    const [, ben] = await harness.createFamily(['Ada', 'Ben']);
    const dump = await dumpDatabase(harness.server);
    await createNote(ben, 'milk');
    await ben.sync();
    await restoreDatabase(harness.server, dump);

    const { session, memberId, ports } = ben;
    const author = { memberId, signer: (await confirmWithPasskey(session)).logins.signer };
    const time = ports.clock.getTime() + timeOffsetMs;
    const actions = createActions(session.getMember());
    const { family } = await signLogEntries(session.verifier, session.family.getValue(), author, time, actions);
    return session.api.call(restoreAccountRoute, {
      backup: await readAccountRow(ports.store, 'serverBackup'),
      cursor: session.syncPosition.cursor,
      logEntries: family.entries.map(({ signed }) => signed),
    });
  }

  test('cannot appoint a founder while the founder is active', async () => {
    await expect(submitAsLost(({ id }) => [{ type: 'founder-nominated', memberId: id }])).rejects.toMatchObject({
      code: 'too-early',
    });
  });

  test('cannot be dated in the future', async () => {
    await expect(submitAsLost(() => [{ type: 'member-left' }], DAY_MS)).rejects.toMatchObject({ code: 'stale' });
  });

  test('cannot exceed its author’s share of the log', async () => {
    const createRotations = ({ generations: [{ publicKeys }] }) =>
      Array(500).fill({ type: 'keys-rotated', publicKeys, encryptedPreviousKeys: { vault: 'A', logins: 'A' } });
    await expect(submitAsLost(createRotations)).rejects.toMatchObject({ code: 'too-large' });
  });
});
