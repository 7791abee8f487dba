import { DAY_MS, noteKind, removeMember, rotateKeys, updateRecord } from '@vault/core';
import {
  cancelLegacyRelease,
  confirmLegacyRelease,
  endLegacyPlan,
  getPlanReadiness,
  getRehearsalResult,
  rehearsalNoteKind,
  startRehearsal,
} from '@vault/core/legacy';
import { dumpDatabase, restoreDatabase } from '../support/database-dump';
import { setUpHarness } from '../support/harness';
import {
  addChosenLogin,
  confirmAfterInactivity,
  createPlan,
  fetchPlanStatus,
  rehearsePlan,
  releasePlan,
  setUpPlan,
  syncPlans,
} from '../support/legacy';
import { enablePush, listPushMessages } from '../support/notifications';
import { editNote, getRecord } from '../support/records';
import { waitUntil } from '../support/wait';

const harness = setUpHarness();
const HELD = { reason: 'held' };

async function fetchStage(device, plan) {
  return (await fetchPlanStatus(device, plan)).progress.stage;
}

async function fetchReadiness(device, plan) {
  return getPlanReadiness(device.session, await fetchPlanStatus(device, plan));
}

test('both sides see that a plan is ready', async () => {
  const { ada, ben, plan } = await setUpPlan(harness);
  const expected = { chosenCount: 1, missingKeyCount: 0, needsLoginsUnlock: false };
  expect([await fetchReadiness(ada, plan), await fetchReadiness(ben, plan)]).toEqual([expected, expected]);
});

test('a plan is not ready while a chosen login lacks its held key', async () => {
  const { ada, plan } = await setUpPlan(harness);
  await addChosenLogin(ada, plan);
  ada.session.logins.lock();
  await ada.sync();
  expect(await fetchReadiness(ada, plan)).toEqual({ chosenCount: 2, missingKeyCount: 1, needsLoginsUnlock: true });
});

test('the trusted member is alerted once when the period ends', async () => {
  const { ben, plan } = await setUpPlan(harness);
  await enablePush(ben);
  await harness.server.advanceClock(30 * DAY_MS);
  await harness.server.advanceClock(DAY_MS);
  expect(await listPushMessages(harness.server, ben)).toMatchObject([{ reference: plan.id }]);
});

test('background sync does not count as activity', async () => {
  const { ada, ben, plan } = await setUpPlan(harness);
  await harness.server.advanceClock(29 * DAY_MS);
  await syncPlans(ada);
  await harness.server.advanceClock(DAY_MS);
  expect(await fetchStage(ben, plan)).toBe('due');
});

test('opening the app withdraws the request for confirmation', async () => {
  const { ada, ben, plan } = await setUpPlan(harness);
  await harness.server.advanceClock(30 * DAY_MS);
  ada.session.handleAppOpened();
  await ada.sync();
  await waitUntil(async () => expect(await fetchStage(ben, plan)).toBe('waiting'));
});

test('a longer period reaches the server by sync', async () => {
  const { ada, ben, plan } = await setUpPlan(harness);
  await updateRecord(ada.session, getRecord(ada, plan), { inactivityDays: 60 });
  await syncPlans(ada);
  await harness.server.advanceClock(59 * DAY_MS);
  expect(await fetchStage(ben, plan)).toBe('waiting');
});

test('the owner is alerted on each of the 7 days', async () => {
  const { ada, ben, plan } = await setUpPlan(harness);
  await enablePush(ada);
  await confirmAfterInactivity(harness.server, ben, plan);
  const alertCounts = [];
  for (let dayIndex = 0; dayIndex < 7; dayIndex++) {
    alertCounts.push((await listPushMessages(harness.server, ada)).length);
    await harness.server.advanceClock(DAY_MS);
  }
  expect(alertCounts).toEqual([1, 2, 3, 4, 5, 6, 7]);
});

test('a cancelled release shares nothing', async () => {
  const { ada, ben, plan, chosenNote } = await setUpPlan(harness);
  await confirmAfterInactivity(harness.server, ben, plan);
  await cancelLegacyRelease(ada.session, plan.id);
  await harness.server.advanceClock(8 * DAY_MS);
  await ben.sync();
  expect(getRecord(ben, chosenNote).data).toEqual(HELD);
});

test('a cancellation starts the period again', async () => {
  const { ada, ben, plan } = await setUpPlan(harness);
  await confirmAfterInactivity(harness.server, ben, plan);
  await cancelLegacyRelease(ada.session, plan.id);
  await expect(confirmLegacyRelease(ben.session, plan.id)).rejects.toMatchObject({ code: 'too-early' });
});

describe('a release', () => {
  test('includes the letter', async () => {
    const { ben, plan } = await setUpPlan(harness);
    await releasePlan(harness.server, ben, plan);
    expect(getRecord(ben, plan).data.letter).toBe('Call the solicitor first.');
  });

  test('includes a later edit', async () => {
    const { ada, ben, plan, chosenNote } = await setUpPlan(harness);
    await editNote(ada, chosenNote, 'The will is at the bank');
    await ada.sync();
    await releasePlan(harness.server, ben, plan);
    expect(getRecord(ben, chosenNote).data.text).toBe('The will is at the bank');
  });

  test('includes a login, also after the trusted member’s keys have rotated', async () => {
    const { ada, ben, plan } = await setUpPlan(harness);
    const login = await addChosenLogin(ada, plan);
    await ada.sync();
    await rotateKeys(ben.session);
    await releasePlan(harness.server, ben, plan);
    await ben.session.logins.unlock();
    expect(getRecord(ben, login).data.password).toBe('correct horse');
  });

  test('leaves the owner’s plan for another member sealed', async () => {
    const { ada, ben, cleo, plan, chosenNote } = await setUpPlan(harness);
    await createPlan(ada, cleo, [chosenNote]);
    await releasePlan(harness.server, ben, plan);
    await cleo.sync();
    expect(getRecord(cleo, chosenNote).data).toEqual(HELD);
  });

  test('is taken back when the owner ends the plan', async () => {
    const { ada, ben, plan } = await setUpPlan(harness);
    await releasePlan(harness.server, ben, plan);
    await endLegacyPlan(ada.session, plan);
    await syncPlans(ada, ben);
    expect([getRecord(ben, plan), ...ben.session.records.list(noteKind)]).toEqual([undefined]);
  });
});

test('ending a plan removes its hold from a login that is locked', async () => {
  const { ada, plan } = await setUpPlan(harness);
  await addChosenLogin(ada, plan);
  await ada.sync();
  ada.session.logins.lock();
  await endLegacyPlan(ada.session, plan);
  await ada.sync();
  expect((await harness.server.database.query('select from holds where hold_id = $1', [plan.id])).rowCount).toBe(0);
});

test('ending a plan leaves nothing queued', async () => {
  const { ada, ben, plan } = await setUpPlan(harness);
  await rehearsePlan(ada, ben, plan);
  await endLegacyPlan(ada.session, plan);
  await ada.sync();
  expect(ada.session.sync.status.getValue()).toMatchObject({ pendingCount: 0, failureCount: 0 });
});

test('a plan stops when its trusted member is removed', async () => {
  const { ada, ben, plan } = await setUpPlan(harness);
  await removeMember(ada.session, ben.memberId);
  await syncPlans(ada);
  expect(await fetchPlanStatus(ada, plan)).toBeUndefined();
});

describe('a rehearsal', () => {
  test('passes once the trusted member has opened the test note', async () => {
    const { ada, ben, plan } = await setUpPlan(harness);
    await rehearsePlan(ada, ben, plan);
    expect(getRehearsalResult(ada.session, await fetchPlanStatus(ada, plan)).state).toBe('passed');
  });

  test('replaces the test note of the one before', async () => {
    const { ada, ben, plan } = await setUpPlan(harness);
    await rehearsePlan(ada, ben, plan);
    await rehearsePlan(ada, ben, plan);
    expect(ben.session.records.list(rehearsalNoteKind)).toHaveLength(1);
  });

  test('makes the owner’s device replace a held key that the server has lost', async () => {
    const { ada, ben, plan, chosenNote } = await setUpPlan(harness);
    await harness.server.database.query('delete from wraps where revision_hash = $1 and recipient_id = $2', [
      chosenNote.revisionHash,
      ben.memberId,
    ]);
    expect((await fetchReadiness(ada, plan)).missingKeyCount).toBe(1);
    await startRehearsal(ada.session, plan);
    await ada.sync();
    expect((await fetchReadiness(ada, plan)).missingKeyCount).toBe(0);
  });
});

describe('after the database is restored', () => {
  test('a confirmation in the backup is void', async () => {
    const { ada, ben, plan } = await setUpPlan(harness);
    await confirmAfterInactivity(harness.server, ben, plan);
    const backup = await dumpDatabase(harness.server);
    await cancelLegacyRelease(ada.session, plan.id);
    await ben.sync();
    await restoreDatabase(harness.server, backup);
    await ben.sync();
    expect(await fetchStage(ben, plan)).toBe('waiting');
  });

  test('the owner’s device registers a lost plan again', async () => {
    const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
    const backup = await dumpDatabase(harness.server);
    const plan = await createPlan(ada, ben, []);
    await restoreDatabase(harness.server, backup);
    await syncPlans(ada, ben);
    expect(await fetchReadiness(ben, plan)).toMatchObject({ missingKeyCount: 0 });
  });
});
