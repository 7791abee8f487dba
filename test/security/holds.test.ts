import { DAY_MS, noteKind, PRIVATE_SHARING, readFile, removeMember, shareRecord } from '@vault/core';
import { chooseRecords, getRehearsalResult, refreshLegacyStatuses, startRehearsal } from '@vault/core/legacy';
import { pullRoute } from '@vault/protocol';
import {
  cancelLegacyReleaseRoute,
  confirmLegacyReleaseRoute,
  listLegacyStatusesRoute,
  registerLegacyPlanRoute,
  startRehearsalRoute,
} from '@vault/protocol/legacy';
import { syncAll } from '../support/device';
import { setUpHarness } from '../support/harness';
import {
  addChosenLogin,
  confirmAfterInactivity,
  createCapsule,
  createPlan,
  fetchPlanStatus,
  rehearsePlan,
  releasePlan,
  setUpPlan,
  syncPlans,
} from '../support/legacy';
import { getRecord } from '../support/records';

const harness = setUpHarness();

/** Asks the server directly for the whole of `record`, and returns each ciphertext and key that it sends. */
async function pullContents(device, { id }) {
  const request = { since: 0, cursor: null, after: null, logLength: 0, unlockedSides: [], refetchIds: [id] };
  const { records } = await device.session.api.call(pullRoute, request);
  return records
    .filter((record) => record.id === id)
    .flatMap(({ revisions }) => revisions.flatMap(({ content }) => content ?? []));
}

describe('before a capsule’s date, its recipient', () => {
  async function setUpCapsule() {
    const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
    const capsule = await createCapsule(ada, ben);
    await syncAll(ada, ben);
    return { ben, capsule };
  }

  test('cannot open it by setting the device’s clock forward', async () => {
    const { ben, capsule } = await setUpCapsule();
    ben.clockSkewMs = 20 * DAY_MS;
    await ben.restart();
    await ben.sync();
    expect(getRecord(ben, capsule).data).toEqual({ reason: 'held' });
  });

  test('gets its content from a direct call only once the date has come', async () => {
    const { ben, capsule } = await setUpCapsule();
    expect(await pullContents(ben, capsule)).toEqual([]);
    await harness.server.advanceClock(11 * DAY_MS);
    expect(await pullContents(ben, capsule)).toHaveLength(1);
  });

  test('is refused its files', async () => {
    const { ben, capsule } = await setUpCapsule();
    await expect(readFile(ben.session, capsule.files[0])).rejects.toMatchObject({ code: 'forbidden' });
  });
});

describe('a trusted member', () => {
  test('cannot confirm early by setting the device’s clock forward', async () => {
    const { ben, plan } = await setUpPlan(harness);
    await harness.server.advanceClock(29 * DAY_MS);
    ben.clockSkewMs = 20 * DAY_MS;
    await expect(ben.session.api.call(confirmLegacyReleaseRoute, plan)).rejects.toMatchObject({ code: 'too-early' });
  });

  test('gets neither a chosen record nor the letter during the 7 days', async () => {
    const { ben, plan, chosenNote } = await setUpPlan(harness);
    await confirmAfterInactivity(harness.server, ben, plan);
    await harness.server.advanceClock(6 * DAY_MS);
    expect([await pullContents(ben, chosenNote), await pullContents(ben, plan)]).toEqual([[], []]);
  });

  test('gets nothing without confirming', async () => {
    const { ben, chosenNote } = await setUpPlan(harness);
    await harness.server.advanceClock(60 * DAY_MS);
    expect(await pullContents(ben, chosenNote)).toEqual([]);
  });

  test.each([
    ['change the period', registerLegacyPlanRoute],
    ['start a rehearsal', startRehearsalRoute],
    ['cancel', cancelLegacyReleaseRoute],
  ])('cannot %s in the owner’s place', async (_action, route) => {
    const { ben, plan } = await setUpPlan(harness);
    const request = { id: plan.id, planId: plan.id, inactivityDays: 30 };
    await expect(ben.session.api.call(route, request)).rejects.toMatchObject({ code: 'not-found' });
  });

  test('cannot name the owner’s hold as the rehearsal of a plan of their own', async () => {
    const { ada, ben, plan } = await setUpPlan(harness);
    const request = { id: plan.id, planId: (await createPlan(ben, ada, [])).id };
    await expect(ben.session.api.call(startRehearsalRoute, request)).rejects.toMatchObject({ code: 'not-found' });
  });

  test('who has the owner’s session cannot release a chosen login as a rehearsal', async () => {
    const { ada, ben, plan } = await setUpPlan(harness);
    const login = await addChosenLogin(ada, plan);
    const otherPlan = await createPlan(ada, ben, []);
    ada.session.logins.lock();
    ada.interceptor = (path, _request, forward) =>
      path === registerLegacyPlanRoute.path ? Promise.resolve(Response.json({})) : forward();
    // Withdrawing the plan's own hold deletes the plan on the server, and leaves the login's hold.
    for (const sharing of [PRIVATE_SHARING, getRecord(ada, plan).sharing]) {
      await shareRecord(ada.session, getRecord(ada, plan), sharing);
      await ada.sync();
      await harness.server.runDueTasks();
    }
    await ada.session.api.call(startRehearsalRoute, { id: plan.id, planId: otherPlan.id });
    await ben.session.api.call(confirmLegacyReleaseRoute, { id: plan.id });
    expect(await pullContents(ben, login)).toEqual([]);
  });

  test('gets neither a chosen record nor the letter from a rehearsal', async () => {
    const { ada, ben, plan, chosenNote } = await setUpPlan(harness);
    await rehearsePlan(ada, ben, plan);
    expect([await pullContents(ben, chosenNote), await pullContents(ben, plan)]).toEqual([[], []]);
  });

  test('who is a founder gets nothing by removing the owner during the 7 days', async () => {
    const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
    const plan = await createPlan(ben, ada, []);
    await confirmAfterInactivity(harness.server, ada, plan);
    await removeMember(ada.session, ben.memberId);
    await harness.server.advanceClock(8 * DAY_MS);
    expect(await pullContents(ada, plan)).toEqual([]);
  });
});

describe('a release', () => {
  test('never includes an unchosen record', async () => {
    const { ben, plan, chosenNote, unchosenNote } = await setUpPlan(harness);
    await releasePlan(harness.server, ben, plan);
    expect(await pullContents(ben, chosenNote)).toHaveLength(1);
    expect(await pullContents(ben, unchosenNote)).toEqual([]);
  });

  test('never includes a record that was taken out of the plan', async () => {
    const { ada, ben, plan, chosenNote } = await setUpPlan(harness);
    await chooseRecords(ada.session, plan, [{ record: chosenNote, isChosen: false }]);
    await ada.sync();
    await releasePlan(harness.server, ben, plan);
    expect(ben.session.records.list(noteKind)).toEqual([]);
  });

  test('gives another member nothing', async () => {
    const { ben, cleo, plan, chosenNote } = await setUpPlan(harness);
    await releasePlan(harness.server, ben, plan);
    expect(await pullContents(cleo, chosenNote)).toEqual([]);
  });
});

describe('another member', () => {
  test('cannot confirm', async () => {
    const { cleo, plan } = await setUpPlan(harness);
    await expect(confirmAfterInactivity(harness.server, cleo, plan)).rejects.toMatchObject({ code: 'not-found' });
  });

  test('is not told of the plan', async () => {
    const { cleo } = await setUpPlan(harness);
    expect(await cleo.session.api.call(listLegacyStatusesRoute, {})).toEqual({ statuses: [] });
  });
});

test('the database refuses to shorten the 7 days', async () => {
  const { ben, plan } = await setUpPlan(harness);
  await confirmAfterInactivity(harness.server, ben, plan);
  const statement = `update legacy_plans set release_at = release_at - interval '1 second' where id = $1`;
  await expect(harness.server.database.query(statement, [plan.id])).rejects.toThrow('check constraint');
});

describe('a lying server', () => {
  test('cannot make a rehearsal pass', async () => {
    const { ada, plan } = await setUpPlan(harness);
    await startRehearsal(ada.session, plan);
    await harness.server.database.query(
      `update legacy_plans set confirmed_at = now(), release_at = now(), is_released = true, rehearsal_proof = $2
       where rehearsed_plan_id = $1`,
      [plan.id, 'A'.repeat(43)],
    );
    expect(getRehearsalResult(ada.session, await fetchPlanStatus(ada, plan))).toEqual({ state: 'failed' });
  });

  test('cannot get the test note’s token from the owner', async () => {
    const { ada, plan } = await setUpPlan(harness);
    await startRehearsal(ada.session, plan);
    const { token } = getRecord(ada, (await fetchPlanStatus(ada, plan)).rehearsal).data;
    const bodies = [];
    ada.interceptor = (_path, { body }, forward) => {
      bodies.push(body);
      return forward();
    };
    await syncPlans(ada);
    expect(bodies.join()).not.toContain(token);
  });

  test('cannot invent a plan', async () => {
    const { ben, plan } = await setUpPlan(harness);
    const invented = { ...(await fetchPlanStatus(ben, plan)), id: crypto.randomUUID() };
    ben.interceptor = async () => Response.json({ statuses: [invented] });
    expect(await refreshLegacyStatuses(ben.session)).toEqual([]);
  });
});
