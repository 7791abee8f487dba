import { randomBytes, randomUUID } from 'node:crypto';
import {
  createInvite,
  deleteRecord,
  EVERYONE_SHARING,
  listMembers,
  lookUpInvite,
  PRIVATE_SHARING,
  purgeRecords,
  readFile,
  removeMember,
  rotateKeys,
  shareRecord,
} from '@vault/core';
import { generateSideKey, sealEnvelope } from '@vault/crypto';
import { confirmWithPasskey } from '../../packages/core/src/account/confirmation';
import { syncAll } from '../support/device';
import { setUpHarness } from '../support/harness';
import { createDocument, createNote, editNote, getRecord, listNoteTexts, shareWith } from '../support/records';
import {
  alterPulls,
  alterResponses,
  deliverUnchecked,
  getQueuedWrite,
  getSyncStatus,
  resignMessage,
} from '../support/tampering';

const harness = setUpHarness();
const UNTRUSTED = { code: 'server-untrusted' };

/** An account that the server's operator controls, in a family of its own. */
async function createOperator() {
  const [device] = await harness.createFamily(['Operator']);
  const { logins } = await confirmWithPasskey(device.session);
  const [firstEntry] = device.session.family.getValue().entries;
  return { signer: logins.signer, firstEntry, keys: firstEntry.body.action };
}

async function createSharedNote(sharing?) {
  const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
  const note = await createNote(ada, 'milk', sharing?.(ben));
  await syncAll(ada, ben);
  return { ada, ben, note };
}

/** Replaces the public keys in the first of `logEntries` with the operator's, who then signs it. */
async function swapPublicKeys(logEntries, { signer, keys }) {
  const action = { ...JSON.parse(logEntries[0].body).action, publicKeys: keys.publicKeys };
  logEntries[0] = await resignMessage(signer, 'log-entry', logEntries[0], { action });
}

describe('the family log', () => {
  test('a newcomer’s swapped keys are refused', async () => {
    const [[ada], operator] = [await harness.createFamily(['Ada']), await createOperator()];
    await harness.addMember(ada, 'Ben');
    alterPulls(ada, ({ logEntries }) => swapPublicKeys(logEntries, operator));
    await expect(ada.sync()).rejects.toThrow(/did not sign the keys/);
    expect(getSyncStatus(ada).blocker).toBe('server-untrusted');
  });

  test('a member added without the invite code is refused', async () => {
    const [[ada], { signer, keys }] = [await harness.createFamily(['Ada']), await createOperator()];
    const invite = await createInvite(ada.session);
    const { id: familyId, entries } = ada.session.family.getValue();
    const [head, memberId] = [entries.at(-1), randomUUID()];
    const acceptance = await signer.signJson('invite-acceptance', {
      familyId,
      inviteId: invite.id,
      memberId,
      signingPublicKey: signer.publicKey,
    });
    const entry = await resignMessage(signer, 'log-entry', head.signed, {
      index: entries.length,
      previousHash: head.hash,
      authorId: memberId,
      action: { ...keys, type: 'member-joined', acceptance },
    });
    alterPulls(ada, ({ logEntries }) => logEntries.push(entry));
    await expect(ada.sync()).rejects.toThrow(/did not sign the keys/);
    expect(listMembers(ada.session)).toHaveLength(1);
  });

  test('a rotation to the server’s keys is refused', async () => {
    const [[ada, ben], operator] = [await harness.createFamily(['Ada', 'Ben']), await createOperator()];
    await rotateKeys(ben.session);
    alterPulls(ada, ({ logEntries }) => swapPublicKeys(logEntries, operator));
    await expect(ada.sync()).rejects.toThrow(/invalid signature/);
  });

  test('a log that is rolled back to before a removal is refused', async () => {
    const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
    const oldHead = ada.session.family.getValue().entries.at(-1).hash;
    await removeMember(ada.session, ben.memberId);
    alterPulls(ada, (page) => (page.logHead = oldHead));
    await expect(ada.sync()).rejects.toMatchObject(UNTRUSTED);
    expect(listMembers(ada.session)).toHaveLength(1);
  });

  test('an invite does not lead into another family', async () => {
    const [[ada], operator] = [await harness.createFamily(['Ada']), await createOperator()];
    const ben = await harness.createDevice();
    alterResponses(ben, '/api/invites/lookup', (body) => (body.logEntries = [operator.firstEntry.signed]));
    await expect(lookUpInvite(ben.ports, (await createInvite(ada.session)).link)).rejects.toMatchObject(UNTRUSTED);
  });
});

describe('signing in', () => {
  test('a made-up family that lists the member’s passkey is refused', async () => {
    const [[ada], operator] = [await harness.createFamily(['Ada']), await createOperator()];
    const laptop = await harness.createDevice({ keychain: ada.keychain });
    alterResponses(laptop, '/api/sessions', ({ logEntries }) => swapPublicKeys(logEntries, operator));
    await expect(laptop.client.signIn()).rejects.toThrow(/trust anchor/);
  });

  test('an envelope that holds the server’s own key is refused', async () => {
    const [ada] = await harness.createFamily(['Ada']);
    const [passkey] = ada.session.getMember().credentials;
    const sealed = await sealEnvelope(
      passkey.kemPublicKeys.vault,
      { memberId: ada.memberId, side: 'vault', generation: 0 },
      generateSideKey(crypto),
    );
    const laptop = await harness.createDevice({ keychain: ada.keychain });
    alterResponses(laptop, '/api/sessions', ({ envelopes }) => (envelopes[0].sealed = sealed));
    await expect(laptop.client.signIn()).rejects.toThrow(/does not match the family log/);
  });
});

describe('revisions', () => {
  test('one that the server signed is refused and reported, and other records still arrive', async () => {
    const [{ ada, ben, note }, operator] = [await createSharedNote(), await createOperator()];
    await editNote(ada, note, 'tea');
    const otherNote = await createNote(ada, 'bread');
    await ada.sync();
    alterPulls(ben, async ({ records }) => {
      const revision = records.find(({ id }) => id === note.id).revisions.at(-1);
      revision.signed = await resignMessage(operator.signer, 'revision', revision.signed, {});
    });
    await ben.sync();
    expect([listNoteTexts(ben, note), listNoteTexts(ben, otherNote)]).toEqual([['milk'], ['bread']]);
    expect(getSyncStatus(ben).rejectedCount).toBe(1);
  });

  test.each([
    ['revisions', (a, b) => ([a.revisions, b.revisions] = [b.revisions, a.revisions])],
    ['grants', (a, b) => ([a.grants, b.grants] = [b.grants, a.grants])],
    ['ids', (a, b) => ([a.id, b.id] = [b.id, a.id])],
    ['contents', ({ revisions: [a] }, { revisions: [b] }) => ([a.content, b.content] = [b.content, a.content])],
  ])('two records whose %s are swapped are refused, and open once the server is honest', async (_name, swapFields) => {
    const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
    const notes = [await createNote(ada, 'yes'), await createNote(ada, 'no')];
    await ada.sync();
    const getTexts = () => notes.map((note) => getRecord(ben, note)?.data.text);
    alterPulls(ben, ({ records }) => swapFields(...notes.map((note) => records.find(({ id }) => id === note.id))));
    await ben.sync();
    expect([getTexts(), getSyncStatus(ben).rejectedCount]).toEqual([[undefined, undefined], 2]);

    ben.interceptor = undefined;
    await ben.sync();
    expect([getTexts(), getSyncStatus(ben).rejectedCount]).toEqual([['yes', 'no'], 0]);
  });

  test('a replayed older one does not win, even with a later time of arrival', async () => {
    const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
    const note = await createNote(ada, 'milk');
    const firstWrite = getQueuedWrite(ada, note);
    await editNote(ada, note, 'tea');
    await syncAll(ada, ben);
    await deliverUnchecked(firstWrite, ben);
    expect(listNoteTexts(ben, note)).toEqual(['tea']);
  });

  test('a replay does not bring back a purged record', async () => {
    const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
    const note = await createNote(ada, 'milk');
    const firstWrite = getQueuedWrite(ada, note);
    await deleteRecord(ada.session, note);
    await purgeRecords(ada.session, [note.id]);
    await syncAll(ada, ben);
    await deliverUnchecked(firstWrite, ben);
    expect(getRecord(ben, note)).toBeUndefined();
  });

  test('a backdated time of arrival does not shorten the time in the trash', async () => {
    const { ada, note } = await createSharedNote();
    await deleteRecord(ada.session, note);
    alterPulls(ada, ({ records }) => {
      for (const revision of records.flatMap(({ revisions }) => revisions)) revision.receivedAt = 0;
    });
    await ada.sync();
    expect(getRecord(ada, note)).toBeDefined();
  });

  test('an edit that is confirmed without its content stays on its device', async () => {
    const { ada, note } = await createSharedNote();
    await editNote(ada, note, 'tea');
    alterPulls(ada, ({ records }) => {
      for (const revision of records.flatMap(({ revisions }) => revisions)) revision.content = null;
    });
    await ada.sync();
    expect(listNoteTexts(ada, note)).toEqual(['tea']);
  });

  test('one by a member who has lost edit access is refused', async () => {
    const { ada, ben, note } = await createSharedNote();
    await editNote(ben, note, 'forged');
    await shareRecord(ada.session, note, shareWith('view', ben));
    await ada.sync();
    await deliverUnchecked(getQueuedWrite(ben, note), ada);
    expect([listNoteTexts(ada, note), getSyncStatus(ada).rejectedCount]).toEqual([['milk'], 1]);
  });

  test('one by a removed member is refused', async () => {
    const { ada, ben, note } = await createSharedNote();
    await editNote(ben, note, 'forged');
    await removeMember(ada.session, ben.memberId);
    await ada.sync();
    await deliverUnchecked(getQueuedWrite(ben, note), ada);
    expect([listNoteTexts(ada, note), getSyncStatus(ada).rejectedCount]).toEqual([['milk'], 1]);
  });

  test('a new record signed by a stolen, retired key is refused', async () => {
    const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
    const stolenPhone = await harness.addDevice(ada);
    await rotateKeys(ada.session);
    await ben.sync();
    const note = await createNote(stolenPhone, 'forged');
    await deliverUnchecked(getQueuedWrite(stolenPhone, note), ben);
    expect([getRecord(ben, note), getSyncStatus(ben).rejectedCount]).toEqual([undefined, 1]);
  });
});

describe('sharing', () => {
  test('a grant signed by a member who is not the owner is refused', async () => {
    const { ada, ben, note } = await createSharedNote((member) => shareWith('view', member));
    const adaLaptop = await harness.addDevice(ada);
    await shareRecord(adaLaptop.session, note, EVERYONE_SHARING);
    const write = getQueuedWrite(adaLaptop, note);
    const grant = await resignMessage(ben.session.getKeyring('vault').signer, 'grant', write.grants[0], {
      authorId: ben.memberId,
    });
    await deliverUnchecked({ ...write, grants: [grant] }, ada);
    expect(getRecord(ada, note)).toMatchObject({ ownerId: ada.memberId, sharing: { everyone: null } });
  });

  test('a request to wrap a private record for another member is ignored', async () => {
    const { ada, ben, note } = await createSharedNote(() => PRIVATE_SHARING);
    const wrapKey = jest.spyOn(ada.session.pairKeys, 'wrapKey');
    alterPulls(ada, ({ missingWraps }) =>
      missingWraps.push({ recordId: note.id, revisionHash: note.revisionHash, recipientId: ben.memberId }),
    );
    await ada.sync();
    expect(wrapKey).not.toHaveBeenCalled();
  });

  test('the server cannot make an owner’s device forget a record', async () => {
    const { ada, note } = await createSharedNote();
    alterPulls(ada, ({ records }) =>
      records.push({ id: note.id, parentId: null, access: 'revoked', grants: [], revisions: [] }),
    );
    await ada.sync();
    expect(listNoteTexts(ada, note)).toEqual(['milk']);
  });
});

test.each([
  ['truncated', (chunks) => chunks[1].subarray(0, -100)],
  ['empty', () => new Uint8Array()],
  ['replaced by another chunk', (chunks) => chunks[0]],
])('a file whose last chunk is %s is refused', async (_name, replaceChunk) => {
  const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
  const {
    files: [file],
  } = await createDocument(ada, randomBytes(1_500_000));
  await syncAll(ada, ben);
  const { blobStore } = harness.server.ports;
  const keys = [0, 1].map((index) => `${ada.session.family.getValue().id}/${file.blobId}/${index}`);
  await blobStore.putChunk(keys[1], replaceChunk(await Promise.all(keys.map((key) => blobStore.getChunk(key)))));
  await expect(readFile(ben.session, file)).rejects.toMatchObject({ code: 'file-damaged' });
});
