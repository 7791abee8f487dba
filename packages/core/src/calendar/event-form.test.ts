import { eventKind } from '../kinds/event';
import { applyFormValues, eventFormSchema, followStartChange, toFormValues } from './event-form';
import { listOccurrences } from './expansion';
import { toRepeat } from './repeat';

const ZONE = 'Europe/London';
const EVENT = eventKind.schema.parse({
  title: 'Dentist',
  start: '2027-03-01T17:00:00',
  end: '2027-03-01T18:30:00',
  timeZone: ZONE,
});
const VALUES = toFormValues(EVENT, ZONE);

const withRepeat = (repeat) => ({ repeat: { ...VALUES.repeat, ...repeat } });

test.each([
  [{ title: ' ' }, 'title'],
  [{ startDay: '' }, 'startDay'],
  [{ startTime: '' }, 'startTime'],
  [{ endTime: '16:00' }, 'endDay'],
  [withRepeat({ frequency: 'DAILY', interval: '0' }), 'repeat.interval'],
  [withRepeat({ frequency: 'DAILY', ending: 'count', count: '1.5' }), 'repeat.count'],
  [withRepeat({ frequency: 'DAILY', ending: 'until', untilDay: '2027-02-28' }), 'repeat.untilDay'],
])('%j is an error in %s', (changes, fieldName) => {
  const { issues } = eventFormSchema.safeParse({ ...VALUES, ...changes }).error;
  expect(issues.map(({ path }) => path.join('.'))).toEqual([fieldName]);
});

test('an untouched form saves the same event', () => {
  expect(applyFormValues(EVENT, VALUES)).toEqual(EVENT);
});

test('moving the start keeps the length', () => {
  expect(followStartChange(VALUES, { ...VALUES, startTime: '23:00' })).toMatchObject({
    endDay: '2027-03-02',
    endTime: '00:30',
  });
});

test('a single event that was imported in UTC is edited in the device’s zone', () => {
  expect(toFormValues({ ...EVENT, timeZone: 'UTC' }, 'Europe/Berlin')).toMatchObject({
    startTime: '18:00',
    timeZone: 'Europe/Berlin',
  });
});

test.each([
  ['MONTHLY', '2027-01-31', ['2027-01-31', '2027-02-28', '2027-03-31']],
  ['YEARLY', '2028-02-29', ['2028-02-29', '2029-02-28', '2030-02-28']],
])('%s from %s takes the last day of a shorter month', (frequency, startDay, expected) => {
  const values = {
    ...VALUES,
    isAllDay: true,
    startDay,
    endDay: startDay,
    ...withRepeat({ frequency, ending: 'count', count: '3' }),
  };
  const occurrences = listOccurrences(applyFormValues(EVENT, values), { from: '2027-01-01', to: '2040-01-01' }, ZONE);
  expect(occurrences.map(({ start }) => start)).toEqual(expected);
});

test.each([
  ['FREQ=WEEKLY;BYDAY=FR,MO;INTERVAL=2', { frequency: 'WEEKLY', interval: '2', weekdays: [5, 1] }],
  ['FREQ=WEEKLY;UNTIL=20270315T165959', { ending: 'until', untilDay: '2027-03-14' }],
  ['FREQ=MONTHLY;BYMONTHDAY=1', { frequency: 'MONTHLY', monthlyMode: 'date' }],
  ['FREQ=MONTHLY;BYDAY=1MO', { frequency: 'MONTHLY', monthlyMode: 'weekday' }],
  ['FREQ=YEARLY;BYMONTH=3;BYMONTHDAY=1', { frequency: 'YEARLY' }],
  ['FREQ=MONTHLY;BYDAY=1MO,3MO', { frequency: 'imported' }],
  ['FREQ=WEEKLY;BYMONTH=3', { frequency: 'imported' }],
  ['FREQ=HOURLY;INTERVAL=8', { frequency: 'imported' }],
])('the form reads the rule %s', (rule, expected) => {
  expect(toRepeat(rule, EVENT.start)).toMatchObject(expected);
});
