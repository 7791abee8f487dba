import { createRecord, documentKind, personKind, updateRecord } from '@vault/core';
import { listAttentionItems, listUpcomingEntries, setReminderDone } from '@vault/core/calendar';
import { createEvent, loadIndex, setTimeZone, startEachTestAt } from '../support/calendar';
import { setUpHarness } from '../support/harness';

const TODAY = '2040-03-05';
const NOW = `${TODAY}T12:00:00`;

const harness = setUpHarness();
startEachTestAt(harness, `${NOW}Z`);

async function createMember() {
  const [ada] = await harness.createFamily(['Ada']);
  setTimeZone('UTC', ada);
  return ada;
}

function createDocument({ session }, title, expiryDate) {
  return createRecord(session, documentKind, { title, pages: [], expiryDate });
}

async function listAttentionTitles(device) {
  const items = listAttentionItems(device.session, await loadIndex(device), NOW);
  return items.map(({ entry, record }) => entry?.title ?? record.data.title);
}

test('today’s entries come before overdue reminders, and expiring documents after them', async () => {
  const ada = await createMember();
  await createDocument(ada, 'Passport', '2040-04-01');
  await createEvent(ada, { type: 'reminder', title: 'Post the form', start: '2040-03-01' });
  await createEvent(ada, { title: 'Swimming', start: `${TODAY}T17:00:00` });
  expect(await listAttentionTitles(ada)).toEqual(['Swimming', 'Post the form', 'Passport']);
});

test('an event that has ended needs no attention', async () => {
  const ada = await createMember();
  await createEvent(ada, { start: `${TODAY}T09:00:00` });
  expect(await listAttentionTitles(ada)).toEqual([]);
});

test('a document that expires today is listed once', async () => {
  const ada = await createMember();
  await createDocument(ada, 'Passport', TODAY);
  expect(await listAttentionTitles(ada)).toEqual(['Passport']);
});

test('a done reminder moves to the end', async () => {
  const ada = await createMember();
  await createDocument(ada, 'Passport', '2040-04-01');
  const reminder = await createEvent(ada, { type: 'reminder', title: 'Bins', start: TODAY });
  await setReminderDone(ada.session, { eventId: reminder.id, originalStart: TODAY }, true);
  expect(await listAttentionTitles(ada)).toEqual(['Passport', 'Bins']);
});

test('a postponed reminder is no longer overdue', async () => {
  const ada = await createMember();
  const reminder = await createEvent(ada, { type: 'reminder', title: 'Bins', start: '2040-03-01' });
  expect(await listAttentionTitles(ada)).toEqual(['Bins']);
  await updateRecord(ada.session, reminder, { start: '2040-03-09', end: '2040-03-09' });
  expect(await listAttentionTitles(ada)).toEqual([]);
});

test('a person’s upcoming entries are the next date of each record that names them', async () => {
  const ada = await createMember();
  const ruth = await createRecord(ada.session, personKind, { name: 'Ruth', birthDate: '1948-04-02' });
  await createEvent(ada, { title: 'Choir', start: '2040-03-01', rule: 'FREQ=WEEKLY', attendeeIds: [ruth.id] });
  await createEvent(ada, { title: 'Swimming', start: '2040-03-06' });
  expect(listUpcomingEntries(await loadIndex(ada), ruth.id, TODAY)).toMatchObject([
    { title: 'Choir', start: '2040-03-08' },
    { title: 'Ruth’s birthday', start: '2040-04-02' },
  ]);
});
