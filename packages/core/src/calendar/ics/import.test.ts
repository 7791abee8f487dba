import { zipSync } from 'fflate';
import { InputError } from '../../errors';
import { listOccurrences } from '../expansion';
import { getLocalTimes } from '../occurrence';
import { parseCalendarFile } from './import';

const WEEKLY_IN_BERLIN = ['DTSTART;TZID=Europe/Berlin:20270301T170000', 'RRULE:FREQ=WEEKLY;COUNT=3'];

const createComponent = (name, ...lines) => [`BEGIN:${name}`, ...lines, `END:${name}`].join('\r\n');
const createEvent = (...lines) => createComponent('VEVENT', ...lines, 'UID:1', 'SUMMARY:Swimming');
const encodeCalendar = (...lines) => Buffer.from(createComponent('VCALENDAR', ...lines));
const parseCalendar = (...lines) => parseCalendarFile(encodeCalendar(...lines), 'Europe/London');

function listTimes({ events }, zone = 'Europe/Berlin') {
  return events
    .flatMap((event) => listOccurrences(event, { from: '2027-01-01', to: '2028-01-01' }, zone))
    .map((occurrence) => getLocalTimes(occurrence, zone));
}

const listStarts = (calendar) =>
  listTimes(calendar)
    .map(({ start }) => start.slice(5, 16))
    .sort();

test.each([
  'RECURRENCE-ID;TZID=Europe/Berlin:20270308T170000',
  'RECURRENCE-ID:20270308T160000Z',
  'RECURRENCE-ID;VALUE=DATE:20270308',
])('an occurrence that is moved by %s appears once', async (recurrenceId) => {
  const calendar = await parseCalendar(
    createEvent(recurrenceId, 'DTSTART;TZID=Europe/Berlin:20270309T180000'),
    createEvent(...WEEKLY_IN_BERLIN),
  );
  expect(listStarts(calendar)).toEqual(['03-01T17:00', '03-09T18:00', '03-15T17:00']);
});

describe.each(['Pacific/Honolulu', 'Pacific/Auckland'])('in %s', (zone) => {
  test.each(['DTEND;VALUE=DATE:20270513', 'DTEND;VALUE=DATE:20270512', 'DURATION:P1D', 'X-NO-END:1'])(
    'an all-day event on 12 May with %s is on that day only',
    async (end) => {
      expect(listTimes(await parseCalendar(createEvent('DTSTART;VALUE=DATE:20270512', end)), zone)).toEqual([
        { start: '2027-05-12', end: '2027-05-12' },
      ]);
    },
  );
});

test.each([
  ['an EXDATE in UTC', [createEvent(...WEEKLY_IN_BERLIN, 'EXDATE:20270308T160000Z')]],
  ['an EXDATE that is a day', [createEvent(...WEEKLY_IN_BERLIN, 'EXDATE;VALUE=DATE:20270308')]],
  ['an EXDATE list with a trailing comma', [createEvent(...WEEKLY_IN_BERLIN, 'EXDATE:20270308T160000Z,')]],
  [
    'a cancelled occurrence',
    [
      createEvent(...WEEKLY_IN_BERLIN),
      createEvent('RECURRENCE-ID:20270308T160000Z', 'DTSTART:20270308T160000Z', 'STATUS:CANCELLED'),
    ],
  ],
])('%s removes one occurrence', async (_, events) => {
  expect(listStarts(await parseCalendar(...events))).toEqual(['03-01T17:00', '03-15T17:00']);
});

test('the highest SEQUENCE of an occurrence wins', async () => {
  const createVersion = (sequence, hour) =>
    createEvent('RECURRENCE-ID:20270308T160000Z', `DTSTART:20270308T${hour}0000Z`, `SEQUENCE:${sequence}`);
  expect(
    listStarts(await parseCalendar(createEvent(...WEEKLY_IN_BERLIN), createVersion(2, 19), createVersion(1, 18)))[1],
  ).toBe('03-08T20:00');
});

test('a changed occurrence without its series stands alone', async () => {
  expect(
    listStarts(await parseCalendar(createEvent('RECURRENCE-ID:20270308T160000Z', 'DTSTART:20270309T160000Z'))),
  ).toEqual(['03-09T17:00']);
});

test('an UNTIL in UTC includes the occurrence at that instant', async () => {
  const event = createEvent(WEEKLY_IN_BERLIN[0], 'RRULE:FREQ=DAILY;UNTIL=20270302T160000Z');
  expect(listStarts(await parseCalendar(event))).toEqual(['03-01T17:00', '03-02T17:00']);
});

test('trailing spaces are ignored', async () => {
  expect(listStarts(await parseCalendar(createEvent(...WEEKLY_IN_BERLIN.map((line) => `${line}  `))))).toHaveLength(3);
});

test('two different rules both apply', async () => {
  const event = createEvent(...WEEKLY_IN_BERLIN, 'RRULE:FREQ=MONTHLY;COUNT=2');
  expect(listStarts(await parseCalendar(event))).toEqual(['03-01T17:00', '03-08T17:00', '03-15T17:00', '04-01T17:00']);
});

test('an RDATE period has its own length', async () => {
  const event = createEvent('DTSTART:20270301T100000Z', 'RDATE;VALUE=PERIOD:20270305T100000Z/PT3H');
  expect(listTimes(await parseCalendar(event), 'UTC')[1]).toEqual({
    start: '2027-03-05T10:00:00',
    end: '2027-03-05T13:00:00',
  });
});

test('a series in UTC follows the clock changes of X-WR-TIMEZONE', async () => {
  const event = createEvent('DTSTART:20270322T160000Z', 'RRULE:FREQ=WEEKLY;COUNT=2');
  expect(listStarts(await parseCalendar('X-WR-TIMEZONE:Europe/Berlin', event))).toEqual(['03-22T17:00', '03-29T17:00']);
});

test.each([
  ['W. Europe Standard Time', 'Europe/Berlin'],
  ['/mozilla.org/20070129_1/Europe/Berlin', 'Europe/Berlin'],
])('the TZID %s is %s', async (tzid, expected) => {
  expect((await parseCalendar(createEvent(`DTSTART;TZID=${tzid}:20270301T170000`))).events[0].timeZone).toBe(expected);
});

function parseWithCustomZone(daylightLines) {
  const standard = createComponent(
    'STANDARD',
    'DTSTART:16010101T020000',
    'TZOFFSETTO:-0500',
    'RRULE:FREQ=YEARLY;BYDAY=1SU;BYMONTH=11',
  );
  return parseCalendar(
    createComponent(
      'VTIMEZONE',
      'TZID:Custom',
      standard,
      createComponent('DAYLIGHT', 'DTSTART:16010101T020000', ...daylightLines),
    ),
    createEvent('DTSTART;TZID=Custom:20270308T100000', 'RRULE:FREQ=WEEKLY;COUNT=2'),
  );
}

test('a zone with a custom name follows its VTIMEZONE', async () => {
  expect(listStarts(await parseWithCustomZone(['TZOFFSETTO:-0400', 'RRULE:FREQ=YEARLY;BYDAY=2SU;BYMONTH=3']))).toEqual([
    '03-08T16:00',
    '03-15T15:00',
  ]);
});

test.each([
  [['TZOFFSETTO:-0400', 'RRULE:FREQ=SECONDLY']],
  [['TZOFFSETTO:-0400', 'RRULE:FREQ=HOURLY']],
  [['TZOFFSETTO:soon']],
])('a VTIMEZONE with %j is reported, and its events are kept', async (daylightLines) => {
  expect(await parseWithCustomZone(daylightLines)).toMatchObject({
    events: [{ start: '2027-03-08T10:00:00', timeZone: undefined }],
    omissions: [{ item: 'Time zone “Custom”' }],
  });
});

test.each([
  ['DTSTART:20270301T100000Z', 'TRIGGER:-PT30M', 30],
  ['DTSTART:20270301T100000Z\r\nDURATION:PT1H', 'TRIGGER;RELATED=END:-PT15M', -45],
  ['DTSTART:20270301T100000Z', 'TRIGGER;VALUE=DATE-TIME:20270301T080000Z', 120],
  ['DTSTART;VALUE=DATE:20270301', 'TRIGGER:-PT15H', 1440],
])('%j with %s has the offset %i', async (start, trigger, expected) => {
  expect((await parseCalendar(createEvent(start, createComponent('VALARM', trigger)))).events[0].offsets).toEqual([
    expected,
  ]);
});

test.each([
  [['DTSTART:20270301T100000Z', 'RRULE:FREQ=SECONDLY'], 'It repeats too often'],
  [['DTSTART:20270301T100000Z', 'RRULE:FREQ=FORTNIGHTLY'], 'It repeats too often'],
  [['DTSTART:20270230T100000Z'], 'Its date is missing'],
  [[], 'Its date is missing'],
  [['DTSTART:20270301T100000Z', 'STATUS:CANCELLED'], 'It was cancelled'],
])('an event with %j is named in the report, and the others are imported', async (lines, reason) => {
  expect(
    await parseCalendar(createEvent('UID:2', 'SUMMARY:Odd', ...lines), createEvent(...WEEKLY_IN_BERLIN)),
  ).toMatchObject({
    events: [{ title: 'Swimming' }],
    omissions: [{ item: 'Odd', reason: expect.stringContaining(reason) }],
  });
});

test('a line with thousands of parameters is skipped and reported', async () => {
  expect(await parseCalendar(createEvent(...WEEKLY_IN_BERLIN, `X-FLOOD${';A=B'.repeat(5_000)}:1`))).toMatchObject({
    events: [{ title: 'Swimming' }],
    omissions: [{ item: 'Events with damaged lines (1)' }],
  });
});

test('a line that is folded inside a multi-byte character is restored', async () => {
  const bytes = encodeCalendar(createEvent('DTSTART:20270301T100000Z', 'LOCATION:Café'));
  const index = bytes.indexOf('é') + 1;
  const folded = Buffer.concat([bytes.subarray(0, index), Buffer.from('\r\n '), bytes.subarray(index)]);
  expect((await parseCalendarFile(folded, 'UTC')).events[0].place).toBe('Café');
});

test('every calendar in a ZIP is read', async () => {
  const calendar = new Uint8Array(encodeCalendar(createEvent(...WEEKLY_IN_BERLIN)));
  expect((await parseCalendarFile(zipSync({ 'home.ics': calendar, 'work.ics': calendar }), 'UTC')).events).toHaveLength(
    2,
  );
});

test.each([
  ['another format', 'name,date\nSwimming,2027-03-01'],
  ['a truncated file', 'BEGIN:VCALENDAR\nBEGIN:VEVENT\nSUMMARY:Swim'],
  ['endless nesting', 'BEGIN:VCALENDAR\n'.repeat(100_000)],
])('%s is refused with a message', async (_, text) => {
  await expect(parseCalendarFile(Buffer.from(text), 'UTC')).rejects.toThrow(InputError);
});
