import { createRecord, DAY_MS, PRIVATE_SHARING } from '@vault/core';
import { encodeWav, saveCapsule, storeVoiceNote, WAV_MIME_TYPE } from '@vault/core/capsule';
import { addDays, getToday } from '@vault/core/days';
import {
  chooseRecords,
  confirmLegacyRelease,
  createLegacyPlan,
  reconcileLegacyPlans,
  refreshLegacyStatuses,
  startRehearsal,
} from '@vault/core/legacy';
import { loginKind } from '@vault/core/logins';
import { createNote } from './records';

export const VOICE_BYTES = encodeWav(Float32Array.of(0, 0.5, -0.5), 8_000);

/** Syncs each device, and waits for the work that follows a sync in the background. */
export async function syncPlans(...devices) {
  for (const device of devices) {
    await device.sync();
    await reconcileLegacyPlans(device.session);
  }
}

export async function fetchPlanStatus(device, plan) {
  return (await refreshLegacyStatuses(device.session)).find(({ id }) => id === plan.id);
}

export async function createPlan(owner, trusted, records) {
  const input = { trustedMemberId: trusted.memberId, inactivityDays: 30, letter: 'Call the solicitor first.' };
  const plan = await createLegacyPlan(owner.session, input);
  await chooseRecords(
    owner.session,
    plan,
    records.map((record) => ({ record, isChosen: true })),
  );
  await syncPlans(owner, trusted);
  return plan;
}

/** Ada's 30-day plan for Ben, with one of her two private notes. */
export async function setUpPlan({ createFamily }) {
  const [ada, ben, cleo] = await createFamily(['Ada', 'Ben', 'Cleo']);
  const chosenNote = await createNote(ada, 'The will is in the desk', PRIVATE_SHARING);
  const unchosenNote = await createNote(ada, 'Diary', PRIVATE_SHARING);
  return { ada, ben, cleo, chosenNote, unchosenNote, plan: await createPlan(ada, ben, [chosenNote]) };
}

export async function addChosenLogin(owner, plan) {
  await owner.session.logins.unlock();
  const login = await createRecord(owner.session, loginKind, { title: 'Bank', password: 'correct horse' });
  await owner.sync();
  await chooseRecords(owner.session, plan, [{ record: login, isChosen: true }]);
  return login;
}

export async function confirmAfterInactivity(server, trusted, plan) {
  await server.advanceClock(30 * DAY_MS);
  await confirmLegacyRelease(trusted.session, plan.id);
}

export async function releasePlan(server, trusted, plan) {
  await confirmAfterInactivity(server, trusted, plan);
  await server.advanceClock(7 * DAY_MS);
  await trusted.sync();
}

export async function rehearsePlan(owner, trusted, plan) {
  await startRehearsal(owner.session, plan);
  await confirmLegacyRelease(trusted.session, (await fetchPlanStatus(trusted, plan)).rehearsal.id);
  await syncPlans(trusted, owner);
}

/** A capsule with a letter and a voice note, which opens in 10 days. */
export async function createCapsule({ session, ports }, recipient) {
  return saveCapsule(session, {
    title: 'For your birthday',
    letter: 'We are proud of you.',
    recipientIds: [recipient.memberId],
    unlockDay: addDays(getToday(ports.clock), 10),
    voiceNotes: [await storeVoiceNote(session, { bytes: VOICE_BYTES, mimeType: WAV_MIME_TYPE }, 1_000)],
    photos: [],
  });
}
