import { createRecord, deleteRecord, personKind, updateRecord } from '@vault/core';
import {
  eventKind,
  exportCalendar,
  getReply,
  loadEditedPart,
  planCalendarImport,
  readCalendarFile,
  saveEditedPart,
  saveReply,
  setReminderDone,
} from '@vault/core/calendar';
import { resolveImport } from '@vault/core/imports';
import * as z from 'zod';
import { createEvent, listEntries, loadIndex, setTimeZone } from '../support/calendar';
import { syncAll } from '../support/device';
import { setUpHarness } from '../support/harness';
import { getRecord, shareWith } from '../support/records';

const harness = setUpHarness();
const MARCH = { from: '2027-03-01', to: '2027-04-01' };

const listMarch = async (device, field) => (await listEntries(device, MARCH)).map((entry) => entry[field]);

test('all-day Mondays that were made in Los Angeles are still Mondays in Berlin', async () => {
  const [ada] = await harness.createFamily(['Ada']);
  await createEvent(ada, { start: '2027-03-01', timeZone: 'America/Los_Angeles', rule: 'FREQ=WEEKLY' });
  setTimeZone('Europe/Berlin', ada);
  expect(await listMarch(ada, 'day')).toEqual(['2027-03-01', '2027-03-08', '2027-03-15', '2027-03-22', '2027-03-29']);
});

test('a New York series that is seen in Berlin follows the clock changes of both', async () => {
  const [ada] = await harness.createFamily(['Ada']);
  await createEvent(ada, { start: '2027-03-08T10:00:00', timeZone: 'America/New_York', rule: 'FREQ=WEEKLY' });
  setTimeZone('Europe/Berlin', ada);
  expect((await listMarch(ada, 'start')).map((start) => start.slice(11, 16))).toEqual([
    '16:00',
    '15:00',
    '15:00',
    '16:00',
  ]);
});

test.each([
  ['2027-03-06T00:00:00', ['2027-03-05']],
  ['2027-03-06T01:00:00', ['2027-03-05', '2027-03-06']],
])('an evening that ends at %s is on %j', async (end, expected) => {
  const [ada] = await harness.createFamily(['Ada']);
  setTimeZone('UTC', ada);
  await createEvent(ada, { start: '2027-03-05T20:00:00', end });
  expect(await listMarch(ada, 'day')).toEqual(expected);
});

test('a birthday appears by itself', async () => {
  const [ada] = await harness.createFamily(['Ada']);
  await createRecord(ada.session, personKind, { name: 'Ruth', birthDate: '1948-03-21' });
  expect(await listEntries(ada, MARCH)).toMatchObject([{ day: '2027-03-21', title: 'Ruth’s birthday' }]);
});

test('a month that was already shown follows an edit and a deletion', async () => {
  const [ada] = await harness.createFamily(['Ada']);
  const [first, second] = [
    await createEvent(ada, { start: '2027-03-01' }),
    await createEvent(ada, { start: '2027-03-02' }),
  ];
  await listMarch(ada, 'title');
  await updateRecord(ada.session, first, { title: 'Diving' });
  await deleteRecord(ada.session, second);
  expect(await listMarch(ada, 'title')).toEqual(['Diving']);
});

test('the owner still sees a series that another member has split', async () => {
  const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
  const series = await createEvent(
    ada,
    { start: '2027-03-01', rule: 'FREQ=WEEKLY;COUNT=3' },
    { sharing: shareWith('edit', ben) },
  );
  await syncAll(ada, ben);
  const target = { record: getRecord(ben, series), scope: 'following', originalStart: '2027-03-08' };
  await saveEditedPart(ben.session, target, { ...(await loadEditedPart(ben.session, target)), title: 'Diving' });
  await syncAll(ben, ada);
  expect(await listMarch(ada, 'title')).toEqual(['Swimming', 'Diving', 'Diving']);
});

test('two attendees reply at the same moment, one of them with view-only access', async () => {
  const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
  const event = await createEvent(ada, { start: '2027-03-01' }, { sharing: shareWith('view', ben) });
  await syncAll(ada, ben);
  const id = { eventId: event.id, originalStart: '2027-03-01' };
  await saveReply(ada.session, id, true);
  await saveReply(ben.session, id, false);
  await syncAll(ada, ben);
  expect([ada, ben].map(({ memberId }) => getReply(ada.session, id, memberId))).toEqual([true, false]);
});

test('the latest missed occurrence of a reminder is overdue until it is ticked off', async () => {
  const [ada] = await harness.createFamily(['Ada']);
  const reminder = await createEvent(ada, { type: 'reminder', start: '2027-03-01', rule: 'FREQ=WEEKLY' });
  const index = await loadIndex(ada);
  expect(index.listOverdueEntries('2027-03-10')).toMatchObject([{ start: '2027-03-08' }]);
  await setReminderDone(ada.session, { eventId: reminder.id, originalStart: '2027-03-08' }, true);
  expect(index.listOverdueEntries('2027-03-10')).toEqual([]);
});

test('another member’s event that repeats every second stays closed, and the calendar works', async () => {
  const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
  const { data } = await createEvent(ben, { start: '2027-03-10T10:00:00' });
  await createRecord(
    ben.session,
    { ...eventKind, schema: z.looseObject({}) },
    { ...data, title: 'Flood', rule: 'FREQ=SECONDLY' },
  );
  await syncAll(ben, ada);
  expect(await listMarch(ada, 'title')).toEqual(['Swimming']);
});

test('importing the vault’s own export adds nothing', async () => {
  const [ada] = await harness.createFamily(['Ada']);
  await createEvent(ada, { start: '2027-03-01T10:00:00', timeZone: 'Europe/London', rule: 'FREQ=WEEKLY' });
  await createEvent(ada, { start: '2027-03-02', uid: 'from-google' });
  const parsed = await readCalendarFile(Buffer.from(await exportCalendar(ada.session.records.list(eventKind))), 'UTC');
  expect(await resolveImport(ada.session, planCalendarImport(parsed))).toMatchObject({
    newRecords: [],
    duplicateCount: 2,
  });
});
