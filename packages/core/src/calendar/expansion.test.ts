import { eventKind } from '../kinds/event';
import { findNextOccurrence, listOccurrences } from './expansion';

const YEAR_2027 = { from: '2027-01-01', to: '2028-01-01' };

function createEvent(start, fields) {
  return eventKind.schema.parse({ title: 'Swimming', start, end: start, ...fields });
}

function listStarts(event, range = YEAR_2027) {
  return listOccurrences(event, range, 'UTC').map(({ start }) => start);
}

test.each([
  ['FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,TH;COUNT=3', '2027-03-01', ['2027-03-01', '2027-03-04', '2027-03-15']],
  ['FREQ=DAILY;UNTIL=20270302', '2027-03-01T23:00:00', ['2027-03-01T23:00:00', '2027-03-02T23:00:00']],
  ['FREQ=MONTHLY;COUNT=3', '2027-01-31', ['2027-01-31', '2027-03-31', '2027-05-31']],
  ['FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1;COUNT=2', '2027-01-29', ['2027-01-29', '2027-02-26']],
  ['FREQ=YEARLY;BYWEEKNO=20;BYDAY=MO', '2026-05-11', ['2027-05-17']],
  ['FREQ=YEARLY', '1604-06-09', ['2027-06-09']],
  ['FREQ=HOURLY;INTERVAL=8;COUNT=2', '2027-03-01T22:00:00', ['2027-03-01T22:00:00', '2027-03-02T06:00:00']],
])('%s from %s', (rule, start, expected) => {
  expect(listStarts(createEvent(start, { rule }))).toEqual(expected);
});

test.each([
  'FREQ=SECONDLY',
  'FREQ=MINUTELY;COUNT=5',
  'FREQ=DAILY;BYSECOND=0,1,2',
  'FREQ=DAILY;BYMINUTE=0,1',
  'FREQ=DAILY;INTERVAL=0',
  'FREQ=DAILY;COUNT=999999999',
  'FREQ=SECONDLY;FREQ=DAILY',
  'FREQ=DAILY\nRRULE:FREQ=SECONDLY',
  'FREQ=MONTHLY;BYMONTHDAY=32',
  'FREQ=DAILY;UNTIL=20271399',
  'RSCALE=CHINESE;FREQ=DAILY',
  '',
])('the rule %j is refused', (rule) => {
  expect(() => createEvent('2027-03-01T10:00:00', { rule })).toThrow('It repeats too often');
});

test('a daily event that lasts for years is refused', () => {
  expect(() => createEvent('2027-03-01', { end: '2127-03-01', rule: 'FREQ=DAILY' })).toThrow('It lasts too long');
});

test.each([
  'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30',
  'FREQ=HOURLY;BYMONTH=2;BYMONTHDAY=30;COUNT=5000',
  'FREQ=YEARLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=366;COUNT=5000',
])('the rule %s, which never matches, terminates with nothing', (rule) => {
  expect(listStarts(createEvent('1601-01-01T10:00:00', { rule }))).toEqual([]);
});

test('an occurrence that began before the range is listed while it lasts', () => {
  const event = createEvent('2025-12-30', { end: '2026-01-02', rule: 'FREQ=YEARLY' });
  expect(listStarts(event, { from: '2027-01-01', to: '2027-02-01' })).toEqual(['2026-12-30']);
});

test('an occurrence that is moved to another month is listed only there', () => {
  const overrides = [{ originalStart: '2027-03-30', start: '2027-04-02', end: '2027-04-02' }];
  const event = createEvent('2027-03-30', { rule: 'FREQ=YEARLY', overrides });
  expect(listStarts(event, { from: '2027-03-01', to: '2027-04-01' })).toEqual([]);
  expect(listStarts(event, { from: '2027-04-01', to: '2027-05-01' })).toEqual(['2027-04-02']);
});

test('the next occurrence may be years away', () => {
  expect(findNextOccurrence(createEvent('2028-02-29', { rule: 'FREQ=YEARLY' }), '2028-03-01', 'UTC').start).toBe(
    '2032-02-29',
  );
});
