import {
  createRecord,
  DAY_MS,
  deleteRecord,
  PRIVATE_SHARING,
  restoreRecord,
  shareRecord,
  updateRecord,
} from '@vault/core';
import { saveReply, setReminderDone, snoozeReminder } from '@vault/core/calendar';
import { subscriptionKind } from '@vault/core/money';
import { getLogHead, MAX_REMINDERS_PER_RECORD } from '@vault/protocol';
import { replaceRemindersRoute } from '@vault/protocol/reminders';
import { createEvent, setTimeZone, startEachTestAt } from '../support/calendar';
import { dumpDatabase, restoreDatabase } from '../support/database-dump';
import { syncAll } from '../support/device';
import { setUpHarness } from '../support/harness';
import { getRecord, shareWith } from '../support/records';
import { waitUntil } from '../support/wait';

const harness = setUpHarness();
startEachTestAt(harness, '2027-03-01T00:00Z');

const START = '2027-03-08T10:00:00';
const NOON = { start: '2027-03-08T12:00:00', end: '2027-03-08T12:00:00' };

/** The member's future reminder jobs for `record`, in UTC. */
async function listDueTimes(device, record) {
  const { rows } = await harness.server.database.query(
    `select due_at from jobs where type = 'reminder' and reference = $1 and member_id = $2 and due_at > $3 order by due_at`,
    [record.id, device.memberId, new Date(harness.server.ports.clock.getTime())],
  );
  return rows.map((row) => row.due_at.toISOString().slice(0, 16));
}

/** A top-up runs in the background after a sync. */
function waitForDueTimes(device, record, expected) {
  return waitUntil(async () => expect(await listDueTimes(device, record)).toEqual(expected));
}

async function setUpEvent(fields = {}, getOptions?) {
  const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
  setTimeZone('Europe/Berlin', ada, ben);
  const event = await createEvent(ada, { start: START, offsets: [0], ...fields }, getOptions?.(ben));
  await syncAll(ada, ben);
  return { ada, ben, event, firstId: { eventId: event.id, originalStart: event.data.start } };
}

function clearDueTimes({ session }, record) {
  return session.api.call(replaceRemindersRoute, {
    cursor: session.syncPosition.cursor,
    logHead: getLogHead(session.family.getValue()).hash,
    records: [{ recordId: record.id, reminders: [] }],
  });
}

describe('a save', () => {
  test('schedules a New York series by New York’s clock', async () => {
    const { ben, event } = await setUpEvent({ timeZone: 'America/New_York', rule: 'FREQ=WEEKLY', offsets: [30] });
    expect((await listDueTimes(ben, event)).slice(0, 2)).toEqual(['2027-03-08T14:30', '2027-03-15T13:30']);
  });

  test('schedules 13 months ahead', async () => {
    const { ada, event } = await setUpEvent({ rule: 'FREQ=DAILY' });
    expect((await listDueTimes(ada, event)).at(-1)).toBe('2028-04-01T10:00');
  });

  test('keeps to the protocol’s limit', async () => {
    const { ada, event } = await setUpEvent({ rule: 'FREQ=HOURLY' });
    expect(await listDueTimes(ada, event)).toHaveLength(MAX_REMINDERS_PER_RECORD);
  });

  test('schedules an all-day event at 09:00 on both sides of a clock change', async () => {
    const { ada, event } = await setUpEvent({ start: '2027-03-30', timeZone: 'Europe/London', offsets: [0, 7 * 1440] });
    expect(await listDueTimes(ada, event)).toEqual(['2027-03-23T09:00', '2027-03-30T08:00']);
  });

  test('schedules the dates that another kind declares', async () => {
    const { ada } = await setUpEvent();
    const subscription = await createRecord(ada.session, subscriptionKind, {
      name: 'Breakdown cover',
      amount: 8_000,
      currency: 'GBP',
      period: 'year',
      nextDue: '2027-03-20',
      payerId: ada.memberId,
      reminderDays: [7],
    });
    await ada.sync();
    expect(await listDueTimes(ada, subscription)).toEqual(['2027-03-13T08:00', '2028-03-13T08:00']);
  });

  test('schedules only the attendees, if there are any', async () => {
    const { ada, ben, event } = await setUpEvent();
    await updateRecord(ada.session, event, { attendeeIds: [ben.memberId] });
    await ada.sync();
    expect([await listDueTimes(ada, event), await listDueTimes(ben, event)]).toEqual([[], ['2027-03-08T10:00']]);
  });

  test('replaces the jobs of an edited event', async () => {
    const { ada, ben, event } = await setUpEvent();
    await updateRecord(ada.session, event, NOON);
    await ada.sync();
    expect(await listDueTimes(ben, event)).toEqual(['2027-03-08T12:00']);
  });

  test('removes the jobs of a deleted event until it is restored', async () => {
    const { ada, ben, event } = await setUpEvent();
    const deleted = await deleteRecord(ada.session, event);
    await ada.sync();
    expect(await listDueTimes(ben, event)).toEqual([]);
    await restoreRecord(ada.session, deleted);
    await ada.sync();
    expect(await listDueTimes(ben, event)).toEqual(['2027-03-08T10:00']);
  });

  test('removes the jobs of a member who is unshared', async () => {
    const { ada, ben, event } = await setUpEvent();
    await shareRecord(ada.session, event, PRIVATE_SHARING);
    await ada.sync();
    expect([await listDueTimes(ada, event), await listDueTimes(ben, event)]).toEqual([['2027-03-08T10:00'], []]);
  });
});

describe('a top-up', () => {
  test('extends a series as time passes, from any editor’s device', async () => {
    const { ada, ben, event } = await setUpEvent({ start: '2027-04-10T10:00:00', rule: 'FREQ=YEARLY' });
    await harness.server.advanceClock(20 * DAY_MS);
    await ben.sync();
    await waitForDueTimes(ada, event, ['2027-04-10T10:00', '2028-04-10T10:00']);
  });

  test('schedules existing events for a member who joins', async () => {
    const { ada, event } = await setUpEvent();
    const cleo = await harness.addMember(ada, 'Cleo');
    await ada.sync();
    await waitForDueTimes(cleo, event, ['2027-03-08T10:00']);
  });

  test('corrects a restored server’s jobs', async () => {
    const { ada, event } = await setUpEvent();
    const backup = await dumpDatabase(harness.server);
    await updateRecord(ada.session, event, NOON);
    await ada.sync();
    await ada.restart();
    await restoreDatabase(harness.server, backup);
    await ada.sync();
    await waitForDueTimes(ada, event, ['2027-03-08T12:00']);
  });

  test('follows the winning edit when the losing one arrives last', async () => {
    const { ada, ben, event } = await setUpEvent();
    await deleteRecord(ben.session, getRecord(ben, event));
    await updateRecord(ada.session, event, NOON);
    await syncAll(ada, ben);
    await waitForDueTimes(ada, event, ['2027-03-08T12:00']);
  });

  test('silences an occurrence that is ticked off', async () => {
    const { ada, ben, event, firstId } = await setUpEvent({ type: 'reminder', rule: 'FREQ=DAILY;COUNT=2' });
    await setReminderDone(ben.session, firstId, true);
    await ben.sync();
    await waitForDueTimes(ada, event, ['2027-03-09T10:00']);
  });

  test('schedules an overdue reminder that is snoozed', async () => {
    const { ada, event, firstId } = await setUpEvent({ type: 'reminder', start: '2027-01-05T10:00:00' });
    await snoozeReminder(ada.session, firstId, 'tomorrow');
    await ada.sync();
    await waitForDueTimes(ada, event, ['2027-03-02T08:00']);
  });

  test('silences an event for a viewer who replies no', async () => {
    const { ada, ben, event, firstId } = await setUpEvent({}, (viewer) => ({ sharing: shareWith('view', viewer) }));
    await saveReply(ben.session, firstId, false);
    await syncAll(ben, ada);
    await waitForDueTimes(ben, event, []);
  });

  test('from a device that has not seen the latest edit changes nothing', async () => {
    const { ada, ben, event } = await setUpEvent();
    await updateRecord(ada.session, event, NOON);
    await ada.sync();
    expect(await clearDueTimes(ben, event)).toEqual({ staleIds: [event.id] });
    expect(await listDueTimes(ada, event)).toEqual(['2027-03-08T12:00']);
  });

  test('from a device that has not seen the latest reply is stale', async () => {
    const { ada, ben, event, firstId } = await setUpEvent();
    await saveReply(ada.session, firstId, false);
    await ada.sync();
    expect(await clearDueTimes(ben, event)).toEqual({ staleIds: [event.id] });
  });

  test('from a device that has not seen a new member is refused', async () => {
    const { ada, ben, event } = await setUpEvent();
    await harness.addMember(ada, 'Cleo');
    await expect(clearDueTimes(ben, event)).rejects.toMatchObject({ code: 'stale' });
  });

  test('from a viewer or from another family changes nothing', async () => {
    const { ada, ben, event } = await setUpEvent({}, (viewer) => ({ sharing: shareWith('view', viewer) }));
    const everyoneEvent = await createEvent(ada, { start: START, offsets: [0] });
    await ada.sync();
    const [stranger] = await harness.createFamily(['Mallory']);
    await clearDueTimes(ben, event);
    await clearDueTimes(stranger, everyoneEvent);
    expect([...(await listDueTimes(ada, event)), ...(await listDueTimes(ada, everyoneEvent))]).toHaveLength(2);
  });
});
