import { DAY_MS, deleteRecord, readFile, removeMember, restoreRecord } from '@vault/core';
import { getCapsuleDelivery, listWaitingCapsules, saveCapsule, toCapsuleInput } from '@vault/core/capsule';
import { addDays, getToday } from '@vault/core/days';
import { completeRecovery, requestRecovery } from '../support/approvals';
import { syncAll } from '../support/device';
import { setUpHarness } from '../support/harness';
import { createCapsule, VOICE_BYTES } from '../support/legacy';
import { enablePush, listPushMessages } from '../support/notifications';
import { getRecord } from '../support/records';

const harness = setUpHarness();

/** Ben's capsule for Cleo. */
async function setUpCapsule() {
  const [ada, ben, cleo] = await harness.createFamily(['Ada', 'Ben', 'Cleo']);
  const capsule = await createCapsule(ben, cleo);
  await syncAll(ben, cleo);
  return { ada, ben, cleo, capsule };
}

async function passUnlockDate(recipient) {
  await harness.server.advanceClock(11 * DAY_MS);
  await recipient.sync();
}

function readVoiceNote(device, capsule) {
  return readFile(device.session, getRecord(device, capsule).files[0]);
}

function editCapsule({ session }, capsule, changes) {
  return saveCapsule(session, { ...toCapsuleInput(session, capsule), ...changes }, capsule);
}

test('a recipient sees whose capsule is waiting, and until when', async () => {
  const { ben, cleo, capsule } = await setUpCapsule();
  expect(listWaitingCapsules(cleo.session)).toEqual([
    { id: capsule.id, authorId: ben.memberId, unlockAt: capsule.data.unlockAt },
  ]);
});

test('a recipient is notified when the capsule opens', async () => {
  const { cleo, capsule } = await setUpCapsule();
  await enablePush(cleo);
  await passUnlockDate(cleo);
  expect(await listPushMessages(harness.server, cleo)).toMatchObject([{ reference: capsule.id }]);
});

test('a capsule opens after its author has left the family', async () => {
  const { ada, ben, cleo, capsule } = await setUpCapsule();
  await removeMember(ada.session, ben.memberId);
  await passUnlockDate(cleo);
  expect(await readVoiceNote(cleo, capsule)).toEqual(VOICE_BYTES);
});

test('a capsule opens after the recipient’s recovery', async () => {
  const { cleo, capsule } = await setUpCapsule();
  const newPhone = await requestRecovery(harness, cleo);
  await harness.server.advanceClock(2 * DAY_MS);
  await completeRecovery(newPhone);
  await passUnlockDate(newPhone);
  expect(await readVoiceNote(newPhone, capsule)).toEqual(VOICE_BYTES);
});

test('a postponed capsule stays sealed on its first date', async () => {
  const { ben, cleo, capsule } = await setUpCapsule();
  await editCapsule(ben, capsule, { unlockDay: addDays(getToday(ben.ports.clock), 20) });
  await ben.sync();
  await passUnlockDate(cleo);
  expect(getRecord(cleo, capsule).data).toEqual({ reason: 'held' });
});

test('restoring an earlier version keeps the date that the server will use', async () => {
  const { ben, capsule } = await setUpCapsule();
  const postponed = await editCapsule(ben, capsule, { unlockDay: addDays(getToday(ben.ports.clock), 20) });
  const restored = await restoreRecord(ben.session, postponed, capsule);
  expect(getCapsuleDelivery(restored).unlockAt).toBe(postponed.data.unlockAt);
});

test('a capsule cannot open today', async () => {
  const { ben, capsule } = await setUpCapsule();
  await expect(editCapsule(ben, capsule, { unlockDay: getToday(ben.ports.clock) })).rejects.toThrow('after today');
});

test('a capsule in the trash never reaches its recipient', async () => {
  const { ben, cleo, capsule } = await setUpCapsule();
  await deleteRecord(ben.session, capsule);
  await ben.sync();
  await passUnlockDate(cleo);
  expect(getRecord(cleo, capsule)).toBeUndefined();
});

test('a capsule that is restored from the trash opens on its date', async () => {
  const { ben, cleo, capsule } = await setUpCapsule();
  await deleteRecord(ben.session, capsule);
  await ben.sync();
  await restoreRecord(ben.session, getRecord(ben, capsule));
  await ben.sync();
  await passUnlockDate(cleo);
  expect(await readVoiceNote(cleo, capsule)).toEqual(VOICE_BYTES);
});
