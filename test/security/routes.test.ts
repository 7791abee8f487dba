import { randomBytes, randomUUID } from 'node:crypto';
import { createInvite, PRIVATE_SHARING } from '@vault/core';
import {
  addWrapsRoute,
  changeAccountRoute,
  confirmPasskeyRoute,
  getLogHead,
  pullRoute,
  pushRoute,
  restoreAccountRoute,
  restoreRecordsRoute,
  signInRoute,
} from '@vault/protocol';
import pg from 'pg';
import { fetchChallenge, requestVaultSecret } from '../../packages/core/src/account/passkeys';
import { readAccountRow } from '../../packages/core/src/account/stored-account';
import { syncAll } from '../support/device';
import { setUpHarness } from '../support/harness';
import { createDocument, createNote, editNote, shareWith } from '../support/records';
import { getQueuedWrite, resignMessage } from '../support/tampering';

const harness = setUpHarness();
const CHUNK_PATH = `/api/blobs/${randomUUID()}/0`;
const FORBIDDEN = { code: 'forbidden' };

/** Every route that needs a token, with the kind of token that it needs. */
function listProtectedRoutes() {
  return [
    ...harness.server.routes
      .filter(({ auth }) => auth !== 'none')
      .map(({ path, auth }) => ({ method: 'POST', path, auth })),
    { method: 'GET', path: CHUNK_PATH, auth: 'session' },
    { method: 'PUT', path: CHUNK_PATH, auth: 'ticket' },
  ];
}

async function listStatuses(routes, token) {
  const headers = token ? { authorization: `Bearer ${token}` } : {};
  const responses = await Promise.all(
    routes.map(({ method, path }) => fetch(harness.server.url + path, { method, headers })),
  );
  return [...new Set(responses.map(({ status }) => status))];
}

async function pushWrite({ session }, write) {
  const { rejections } = await session.api.call(pushRoute, {
    logHead: getLogHead(session.family.getValue()).hash,
    pairKeys: [],
    writes: [write],
  });
  return rejections.map(({ code }) => code);
}

/** Signs the first revision of `write` as the device's member, in that member's own family. */
async function resignWrite({ session }, write, changes = {}) {
  const family = session.family.getValue();
  const attribution = { authorId: session.memberId, familyId: family.id, logHead: getLogHead(family).hash };
  const signed = await resignMessage(session.getKeyring('vault').signer, 'revision', write.revisions[0].signed, {
    ...attribution,
    ...changes,
  });
  return { ...write, revisions: [{ ...write.revisions[0], signed }] };
}

async function createAssertion({ ports }) {
  return (await requestVaultSecret(ports, { challenge: await fetchChallenge(ports, 'assertion'), allowedIds: [] }))
    .assertion;
}

describe('tokens', () => {
  test('every protected route refuses a missing token', async () => {
    expect(await listStatuses(listProtectedRoutes())).toEqual([401]);
  });

  test('every protected route refuses a token with a changed subject, before any database call', async () => {
    const [ada] = await harness.createFamily(['Ada']);
    const [header, payload, signature] = ada.session.api.token.split('.');
    const claims = { ...JSON.parse(Buffer.from(payload, 'base64url')), sub: randomUUID() };
    const forgedToken = [header, Buffer.from(JSON.stringify(claims)).toString('base64url'), signature].join('.');
    const query = jest.spyOn(pg.Client.prototype, 'query');
    expect(await listStatuses(listProtectedRoutes(), forgedToken)).toEqual([401]);
    expect(JSON.stringify(query.mock.calls)).not.toContain(claims.sub);
    query.mockRestore();
  });

  test('a sign-out ticket opens no route that needs a session', async () => {
    const [ada] = await harness.createFamily(['Ada']);
    const { ticket } = await readAccountRow(ada.store, 'device');
    expect(
      await listStatuses(
        listProtectedRoutes().filter(({ auth }) => auth === 'session'),
        ticket,
      ),
    ).toEqual([401]);
  });
});

describe.each([
  ['a relative who is not a recipient', (ada) => harness.addMember(ada, 'Ben')],
  ['a member of another family', async () => (await harness.createFamily(['Mallory']))[0]],
])('%s', (_name, createOutsider) => {
  async function createOwnerAndOutsider() {
    const [ada] = await harness.createFamily(['Ada']);
    return { ada, outsider: await createOutsider(ada) };
  }

  test('gets nothing by asking for a record’s id', async () => {
    const { ada, outsider } = await createOwnerAndOutsider();
    const note = await createNote(ada, 'milk', PRIVATE_SHARING);
    await ada.sync();
    const page = await outsider.session.api.call(pullRoute, {
      since: 0,
      cursor: null,
      after: null,
      logLength: 0,
      unlockedSides: ['vault'],
      refetchIds: [note.id],
    });
    expect(JSON.stringify(page)).not.toContain(note.id);
  });

  test('cannot write a revision of the record', async () => {
    const { ada, outsider } = await createOwnerAndOutsider();
    const note = await createNote(ada, 'milk', PRIVATE_SHARING);
    await ada.sync();
    const write = getQueuedWrite(ada, await editNote(ada, note, 'tea'));
    expect(await pushWrite(outsider, write)).toEqual(['forbidden']);
    expect(await pushWrite(outsider, await resignWrite(outsider, write))).toEqual(['forbidden']);
  });

  test('cannot download or replace a file', async () => {
    const { ada, outsider } = await createOwnerAndOutsider();
    const [{ blobId }] = (await createDocument(ada, randomBytes(100), PRIVATE_SHARING)).files;
    await ada.sync();
    await expect(outsider.session.api.downloadChunk(blobId, 0)).rejects.toMatchObject(FORBIDDEN);
    await expect(outsider.session.api.uploadChunk(blobId, 0, randomBytes(9))).rejects.toMatchObject({
      code: expect.stringMatching(/forbidden|not-found/),
    });
  });

  test('cannot reach a file by naming it in a record of their own', async () => {
    const { ada, outsider } = await createOwnerAndOutsider();
    const [{ blobId }] = (await createDocument(ada, randomBytes(100), PRIVATE_SHARING)).files;
    await ada.sync();
    const write = await resignWrite(outsider, getQueuedWrite(outsider, await createNote(outsider, '')), {
      blobIds: [blobId],
    });
    expect(await pushWrite(outsider, write)).toHaveLength(1);
    await expect(outsider.session.api.downloadChunk(blobId, 0)).rejects.toMatchObject(FORBIDDEN);
  });

  test('cannot add a wrap for themselves', async () => {
    const { ada, outsider } = await createOwnerAndOutsider();
    const { revisionHash } = await createNote(ada, 'milk', PRIVATE_SHARING);
    await ada.sync();
    const { memberId } = outsider;
    const wrap = {
      revisionHash,
      senderId: memberId,
      senderGeneration: 0,
      recipientId: memberId,
      recipientGeneration: 0,
      ciphertext: 'AAAA',
    };
    await outsider.session.api.call(addWrapsRoute, { pairKeys: [], wraps: [wrap] });
    const { rows } = await harness.server.database.query('select recipient_id from wraps where revision_hash = $1', [
      revisionHash,
    ]);
    expect(rows).toEqual([{ recipient_id: ada.memberId }]);
  });

  test('cannot confirm the owner’s session with their own passkey', async () => {
    const { ada, outsider } = await createOwnerAndOutsider();
    const confirmation = ada.session.api.call(confirmPasskeyRoute, {
      assertion: await createAssertion(outsider),
      logLength: 0,
    });
    await expect(confirmation).rejects.toMatchObject({ code: 'passkey-rejected' });
  });

  test('cannot take over the owner’s device id', async () => {
    const { ada, outsider } = await createOwnerAndOutsider();
    const signIn = outsider.session.api.call(signInRoute, {
      deviceId: ada.session.deviceId,
      assertion: await createAssertion(outsider),
    });
    await expect(signIn).rejects.toMatchObject(FORBIDDEN);
  });
});

test('a member with view access cannot push a revision', async () => {
  const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
  const note = await createNote(ada, 'milk', shareWith('view', ben));
  await syncAll(ada, ben);
  const write = getQueuedWrite(ada, await editNote(ada, note, 'tea'));
  expect(await pushWrite(ben, await resignWrite(ben, write))).toEqual(['forbidden']);
});

test('another family’s log entry is refused', async () => {
  const [[ada], [mallory]] = [await harness.createFamily(['Ada']), await harness.createFamily(['Mallory'])];
  await createInvite(ada.session);
  const change = {
    entries: [getLogHead(ada.session.family.getValue()).signed],
    enrollments: [],
    envelopes: [],
    invites: [],
  };
  await expect(mallory.session.api.call(changeAccountRoute, change)).rejects.toMatchObject(FORBIDDEN);
});

test('an assertion yields the logins envelope only once', async () => {
  const [ada] = await harness.createFamily(['Ada']);
  const request = { assertion: await createAssertion(ada), logLength: 0 };
  await ada.session.api.call(confirmPasskeyRoute, request);
  await expect(ada.session.api.call(confirmPasskeyRoute, request)).rejects.toMatchObject({ code: 'passkey-rejected' });
});

test.each([
  ['a cursor that the database holds', (cursor) => cursor],
  ['a made-up cursor', (cursor) => ({ ...cursor, changeNumber: 999 })],
  ['another spelling of a cursor', (cursor) => ({ ...cursor, token: `${cursor.token}A` })],
])('%s does not open the restore routes', async (_name, changeCursor) => {
  const [{ session, store }] = await harness.createFamily(['Ada']);
  const claim = {
    backup: await readAccountRow(store, 'serverBackup'),
    logEntries: await readAccountRow(store, 'log'),
    cursor: changeCursor(session.syncPosition.cursor),
  };
  await expect(session.api.call(restoreAccountRoute, claim)).rejects.toMatchObject(FORBIDDEN);
  await expect(session.api.call(restoreRecordsRoute, { pairKeys: [], writes: [] })).rejects.toMatchObject(FORBIDDEN);
});
