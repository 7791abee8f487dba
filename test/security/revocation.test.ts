import { commitConfirmedAction, PRIVATE_SHARING, removeMember, updateRecord } from '@vault/core';
import { addPasskey, listPasskeys, removePasskey, reportLostDevice } from '@vault/core/devices';
import { startRecoveryCodeReplacement } from '@vault/core/recovery';
import { derivePairKey, openPairKey, unwrapRevisionKey } from '@vault/crypto';
import { confirmRecoveryCode } from '../../dev/demo/recovery-code';
import { confirmWithPasskey } from '../../packages/core/src/account/confirmation';
import {
  approveNewestRequest,
  completeRecovery,
  createBankLogin,
  linkDevice,
  requestRecovery,
} from '../support/approvals';
import { dumpDatabase } from '../support/database-dump';
import { syncAll } from '../support/device';
import { setUpHarness } from '../support/harness';
import { createNote, editNote, getRecord, shareWith } from '../support/records';

const harness = setUpHarness();

async function collectFulfilled(promises) {
  return (await Promise.allSettled(promises)).flatMap((result) =>
    result.status === 'fulfilled' ? [result.value] : [],
  );
}

/** Every pair key that `keyring` yields, by opening the sealed ones and by deriving those that any wrap names. */
function collectPairKeys(dump, familyId, keyring) {
  const sealedKeys = dump.pair_keys.map(({ body }) => JSON.parse(body)).filter((pair) => pair.familyId === familyId);
  const opened = sealedKeys.map(async (pair) => openPairKey(crypto, pair, await keyring.getKemKeys(), pair.sealed));
  const derived = dump.wraps.map((wrap) => {
    const pair = {
      familyId,
      side: keyring.side,
      senderId: wrap.sender_id,
      senderGeneration: wrap.sender_generation,
      recipientId: wrap.recipient_id,
      recipientGeneration: wrap.recipient_generation,
    };
    return derivePairKey(crypto, pair, keyring.getKey());
  });
  return collectFulfilled([...opened, ...derived]);
}

/** Ben's phone with both of his keys, as a thief or Ben himself could have copied them. */
async function createFamilyWithCopiedKeys() {
  const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
  const note = await createNote(ada, 'milk');
  const login = await createBankLogin(ada, shareWith('edit', ben));
  const bensNote = await createNote(ben, 'tea');
  await syncAll(ada, ben);
  const keyrings = Object.values(await confirmWithPasskey(ben.session));
  const familyId = ben.session.family.getValue().id;

  /** The records whose latest revision key the copied keys unwrap, from any wrap in the database. */
  async function listOpenableRecords(records) {
    const dump = await dumpDatabase(harness.server);
    const pairKeys = (await Promise.all(keyrings.map((keyring) => collectPairKeys(dump, familyId, keyring)))).flat();
    const openable = [];
    for (const record of records) {
      const { hash } = dump.revisions.find((revision) => revision.record_id === record.id && revision.is_head);
      const attempts = dump.wraps
        .filter((wrap) => wrap.revision_hash === hash)
        .flatMap((wrap) => pairKeys.map((pairKey) => unwrapRevisionKey(crypto, pairKey, hash, wrap.ciphertext)));
      if ((await collectFulfilled(attempts)).length > 0) openable.push(record);
    }
    return openable;
  }

  /** Ada edits each existing record, and creates one. */
  async function writeAsAda() {
    await ada.sync();
    const records = [
      await editNote(ada, note, 'eggs'),
      await editNote(ada, bensNote, 'coffee'),
      await updateRecord(ada.session, getRecord(ada, login), { password: 'second password' }),
      await createNote(ada, 'bread'),
    ];
    await ada.sync();
    return records;
  }

  return { ada, ben, listOpenableRecords, writeAsAda };
}

test('control: the copied keys open what is written while they are current', async () => {
  const { listOpenableRecords, writeAsAda } = await createFamilyWithCopiedKeys();
  const records = await writeAsAda();
  expect(await listOpenableRecords(records)).toEqual(records);
});

test('a removed member with a copy of the database opens nothing written afterwards', async () => {
  const { ada, ben, listOpenableRecords, writeAsAda } = await createFamilyWithCopiedKeys();
  await removeMember(ada.session, ben.memberId);
  expect(await listOpenableRecords(await writeAsAda())).toEqual([]);
});

test('a removed member opens nothing that was still queued at the removal', async () => {
  const { ada, ben, listOpenableRecords } = await createFamilyWithCopiedKeys();
  const note = await createNote(ada, 'bread');
  await removeMember(ada.session, ben.memberId);
  await ada.sync();
  expect(await listOpenableRecords([note])).toEqual([]);
});

/** Each function takes Ben's phone out of use, and returns his remaining device. */
const REVOCATIONS = {
  async 'reported as lost'({ ben }) {
    const laptop = await linkDevice(harness, ben);
    await reportLostDevice(laptop.session, ben.session.deviceId);
    return laptop;
  },
  async 'whose passkey was removed'({ ben }) {
    const laptop = await linkDevice(harness, ben);
    await removePasskey(laptop.session, listPasskeys(laptop.session)[0].id);
    return laptop;
  },
  async 'replaced by a recovery'({ ada, ben }) {
    const phone = await requestRecovery(harness, ben);
    await approveNewestRequest(ada);
    await completeRecovery(phone);
    return phone;
  },
};

describe.each(Object.entries(REVOCATIONS))('a device %s', (_name, revokePhone) => {
  test('opens nothing written afterwards, given a copy of the database', async () => {
    const family = await createFamilyWithCopiedKeys();
    const remaining = await revokePhone(family);
    const ownRecords = [await createNote(remaining, 'jam', PRIVATE_SHARING), await createBankLogin(remaining)];
    await remaining.sync();
    expect(await family.listOpenableRecords([...ownRecords, ...(await family.writeAsAda())])).toEqual([]);
  });

  test('has no envelope left for its passkey', async () => {
    const family = await createFamilyWithCopiedKeys();
    const [passkey] = listPasskeys(family.ben.session);
    await revokePhone(family);
    expect((await dumpDatabase(harness.server)).credentials.map(({ id }) => id)).not.toContain(passkey.id);
  });
});

test('keys released to an old recovery code open nothing written after the code was replaced', async () => {
  const { ben, listOpenableRecords, writeAsAda } = await createFamilyWithCopiedKeys();
  await confirmRecoveryCode(await startRecoveryCodeReplacement(ben.session));
  expect(await listOpenableRecords(await writeAsAda())).toEqual([]);
});

test('the server refuses to retire a credential without a rotation', async () => {
  const [{ session }] = await harness.createFamily(['Ada']);
  await addPasskey(session);
  const retiring = commitConfirmedAction(session, {
    type: 'credential-retired',
    credentialId: listPasskeys(session)[0].id,
  });
  await expect(retiring).rejects.toMatchObject({ code: 'invalid-request' });
});
