import ICAL from 'ical.js';
import { eventKind } from '../../kinds/event';
import { formatCalendar } from './export';
import { parseCalendarFile } from './import';

const TIMED = {
  title: 'Swimming',
  start: '2027-03-08T10:00:00',
  end: '2027-03-08T11:00:00',
  timeZone: 'America/New_York',
};

function exportEvent(event) {
  return formatCalendar([{ id: 'record-1', updatedAt: 0, data: eventKind.schema.parse(event) }]);
}

test.each([
  [
    'text that needs escaping and folding',
    { ...TIMED, place: 'Pool; lane 3, deep end', notes: `C:\\kit\nEND:VEVENT\n${'Schwimmbrille für Zoë '.repeat(9)}!` },
  ],
  [
    'an all-day occasion',
    { type: 'occasion', title: 'Trip', start: '2027-05-12', end: '2027-05-14', offsets: [0, 1440] },
  ],
  ['a floating reminder', { type: 'reminder', title: 'Tablets', start: TIMED.start, end: TIMED.start, offsets: [0] }],
  [
    'a series with exceptions',
    {
      ...TIMED,
      rule: 'FREQ=WEEKLY;BYDAY=MO;WKST=SU;UNTIL=20270430T235959',
      addedStarts: ['2027-03-10T10:00:00'],
      excludedStarts: ['2027-03-15T10:00:00'],
      overrides: [
        {
          originalStart: '2027-03-22T10:00:00',
          start: '2027-03-23T09:00:00',
          end: '2027-03-23T09:30:00',
          title: 'Gala',
        },
      ],
    },
  ],
])('%s survives an export and an import', async (_, event) => {
  expect(await parseCalendarFile(Buffer.from(exportEvent(event)), 'UTC')).toEqual({
    events: [eventKind.schema.parse(event)],
    omissions: [],
  });
});

test('a reader that knows no zone names gets the right times from the VTIMEZONE', () => {
  const calendar = new ICAL.Component(ICAL.parse(exportEvent({ ...TIMED, rule: 'FREQ=WEEKLY' })));
  const iterator = new ICAL.Event(calendar.getFirstSubcomponent('vevent')).iterator();
  expect([1, 2].map(() => iterator.next().toJSDate().toISOString())).toEqual([
    '2027-03-08T15:00:00.000Z',
    '2027-03-15T14:00:00.000Z',
  ]);
});
