import { readFile } from 'node:fs/promises';
import { expect, test } from './support/fixtures';
import {
  chooseInDialog,
  createFamily,
  fillField,
  getButton,
  getVisibleText,
  joinFamily,
  openRow,
  openTab,
  pickFiles,
} from './support/steps';

/** A Monday. */
const TODAY = '2040-03-05';

const CALENDAR_FILE = {
  name: 'work.ics',
  mimeType: 'text/calendar',
  buffer: Buffer.from(`BEGIN:VCALENDAR
BEGIN:VEVENT
UID:stand-up
SUMMARY:Stand-up
DTSTART;TZID=America/New_York:20400305T100000
DURATION:PT30M
RRULE:FREQ=WEEKLY;COUNT=2
END:VEVENT
BEGIN:VEVENT
UID:flood
SUMMARY:Flood
DTSTART:20400305T100000Z
RRULE:FREQ=SECONDLY
END:VEVENT
END:VCALENDAR`),
};

test.beforeEach(({ advanceClock }) => advanceClock(Date.parse(`${TODAY}T08:10Z`) - Date.now()));

async function openCalendar(openDevice) {
  const { page } = await openDevice();
  await createFamily(page, 'Ada');
  await openTab(page, 'Calendar');
  return page;
}

async function startEvent(page, title) {
  await getButton(page, 'Add event').click();
  await fillField(page, 'Title', title);
}

async function saveNewEvent(page) {
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Edit')).toBeVisible();
  await getButton(page, 'Back').click();
}

function chooseInSheet(page, text) {
  return page.getByRole('dialog').getByText(text, { exact: true }).click();
}

function getEntries(page, title) {
  return getButton(page, new RegExp(`^${title}, `));
}

/** Ends in the agenda, with three Mondays of swimming. */
async function openWeeklySeries(openDevice) {
  const page = await openCalendar(openDevice);
  await startEvent(page, 'Swimming');
  await getButton(page, 'Repeats: Never').click();
  await chooseInSheet(page, 'Weekly');
  await page.getByRole('radio', { name: 'After a number of times' }).click();
  await fillField(page, 'Number of times', '3');
  await saveNewEvent(page);
  await page.getByRole('radio', { name: 'Agenda' }).click();
  await expect(getEntries(page, 'Swimming')).toHaveCount(3);
  return page;
}

test('editing this and following moves only the later occurrences', async ({ openDevice }) => {
  const page = await openWeeklySeries(openDevice);
  await getEntries(page, 'Swimming').nth(1).click();
  await getButton(page, 'Edit').click();
  await chooseInSheet(page, 'This and following');
  await page.getByLabel('Start time').fill('17:00');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Swimming, 17:00 – 18:00')).toHaveCount(2);
  await expect(getEntries(page, 'Swimming')).toHaveCount(3);
});

test('deleting one occurrence can be undone', async ({ openDevice }) => {
  const page = await openWeeklySeries(openDevice);
  await getEntries(page, 'Swimming').nth(1).click();
  await getButton(page, 'Delete').click();
  await chooseInSheet(page, 'Only this one');
  await expect(getEntries(page, 'Swimming')).toHaveCount(2);
  await getButton(page, 'Undo').click();
  await expect(getEntries(page, 'Swimming')).toHaveCount(3);
});

test('an end before the start blocks saving until it no longer applies', async ({ openDevice }) => {
  const page = await openCalendar(openDevice);
  await startEvent(page, 'Dentist');
  await page.getByLabel('End date').fill('2040-03-04');
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'The end can’t be before the start')).toBeVisible();
  await page.getByRole('radio', { name: 'Reminder' }).click();
  await saveNewEvent(page);
});

test('a reminder that is ticked off in the Vault is done in the calendar', async ({ openDevice }) => {
  const page = await openCalendar(openDevice);
  await startEvent(page, 'Post the form');
  await page.getByRole('radio', { name: 'Reminder' }).click();
  await saveNewEvent(page);
  await openTab(page, 'Vault');
  await page.getByRole('checkbox', { name: 'Done: Post the form' }).click();
  await openTab(page, 'Calendar');
  await expect(page.getByRole('checkbox', { name: 'Done: Post the form' })).toBeChecked();
});

test('a snoozed reminder says when it returns', async ({ openDevice }) => {
  const page = await openCalendar(openDevice);
  await startEvent(page, 'Post the form');
  await page.getByRole('radio', { name: 'Reminder' }).click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Snooze').click();
  await chooseInDialog(page, 'Until tomorrow morning');
  await expect(getVisibleText(page, /^Snoozed until 6 Mar 2040/)).toBeVisible();
});

test('the person filter hides other people’s events', async ({ openDevice }) => {
  const page = await openCalendar(openDevice);
  await startEvent(page, 'Choir');
  await page.getByRole('checkbox', { name: 'Ada' }).click();
  await saveNewEvent(page);
  await openTab(page, 'Family');
  await openRow(page, 'Add someone without a phone');
  await fillField(page, 'Name', 'Ruth');
  await getButton(page, 'Save').click();
  await openTab(page, 'Calendar');
  await expect(getVisibleText(page, 'Choir')).toBeVisible();
  await getButton(page, 'Filter by person').click();
  await page.getByRole('radio', { name: 'Ruth' }).click();
  await expect(getVisibleText(page, 'Choir')).toBeHidden();
});

test('an attendee’s reply reaches the organiser', async ({ openDevice }) => {
  const [page, ben] = [await openCalendar(openDevice), await openDevice()];
  await joinFamily(page, ben.page, 'Ben');
  await openTab(page, 'Calendar');
  await startEvent(page, 'Concert');
  await page.getByRole('checkbox', { name: 'Ben' }).click();
  await getButton(page, 'Save').click();
  await openRow(ben.page, 'Concert');
  await ben.page.getByRole('radio', { name: 'No', exact: true }).click();
  await expect(getVisibleText(page, 'Not going')).toBeVisible();
});

test('a calendar file is imported without its hostile rule, and exported again', async ({ openDevice }) => {
  const page = await openCalendar(openDevice);
  await getButton(page, 'Import and export').click();
  await chooseInSheet(page, 'Import a calendar');
  await pickFiles(page, () => getButton(page, 'Choose file').click(), CALENDAR_FILE);
  await expect(getVisibleText(page, 'It repeats too often')).toBeVisible();
  await getButton(page, 'Import 1 event').click();
  await getButton(page, 'Done').click();
  await expect(getEntries(page, 'Stand-up')).toContainText('15:00 – 15:30');

  await getButton(page, 'Import and export').click();
  const [download] = await Promise.all([page.waitForEvent('download'), chooseInSheet(page, 'Export this calendar')]);
  expect(await readFile(await download.path(), 'utf8')).toContain('DTSTART;TZID=America/New_York:20400305T100000');
});
