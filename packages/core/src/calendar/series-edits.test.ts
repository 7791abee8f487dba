import fc from 'fast-check';
import { eventKind } from '../kinds/event';
import { listOccurrences } from './expansion';
import {
  detachOccurrence,
  excludeOccurrence,
  getSeriesHead,
  getSeriesTail,
  overrideOccurrence,
  rebaseExceptions,
} from './series-edits';

const ZONE = 'Europe/Berlin';
const SECOND_START = '2027-03-08T17:00:00';
const MONDAYS = eventKind.schema.parse({
  title: 'Swimming',
  start: '2027-03-01T17:00:00',
  end: '2027-03-01T18:00:00',
  timeZone: ZONE,
  rule: 'FREQ=WEEKLY;COUNT=3',
});

const expandEvent = (event) => listOccurrences(event, { from: '2027-01-01', to: '2040-01-01' }, ZONE);
const listStarts = (event) => expandEvent(event).map(({ start }) => start.slice(5, 16));
const editSeries = (event, changes) => rebaseExceptions(event, { ...event, ...changes }, ZONE);

function editSecond(changes) {
  return overrideOccurrence(
    MONDAYS,
    SECOND_START,
    { ...detachOccurrence(MONDAYS, SECOND_START, ZONE), ...changes },
    ZONE,
  );
}

test('an occurrence that is given another zone is stored in the zone of the series', () => {
  expect(listStarts(editSecond({ timeZone: 'Europe/London' }))).toEqual(['03-01T17:00', '03-08T18:00', '03-15T17:00']);
});

test('a changed occurrence follows the series in the fields that were not changed', () => {
  const edited = editSeries(editSecond({ place: 'Lido' }), { title: 'Diving', start: '2027-03-01T16:00:00' });
  expect(expandEvent(edited)[1]).toMatchObject({ title: 'Diving', place: 'Lido', start: '2027-03-08T16:00:00' });
});

test('a moved occurrence stays where it is when the series moves', () => {
  const moved = editSecond({ start: '2027-03-09T18:00:00', end: '2027-03-09T19:00:00' });
  expect(listStarts(editSeries(moved, { start: '2027-03-01T16:00:00' }))).toEqual([
    '03-01T16:00',
    '03-09T18:00',
    '03-15T16:00',
  ]);
});

test.each([
  ['another time', '2027-03-01T09:00:00', ['03-01T09:00', '03-15T09:00']],
  ['another weekday', '2027-03-02T17:00:00', ['03-02T17:00', '03-16T17:00']],
  ['an earlier first week', '2027-02-22T17:00:00', ['02-22T17:00', '03-01T17:00']],
  ['all day', '2027-03-01', ['03-01', '03-15']],
])('a deleted week stays deleted when the series changes to %s', (_, start, expected) => {
  expect(listStarts(editSeries(excludeOccurrence(MONDAYS, SECOND_START), { start, end: start }))).toEqual(expected);
});

test('ending a series earlier removes its later changed occurrences', () => {
  expect(listStarts(editSeries(editSecond({ place: 'Lido' }), { rule: 'FREQ=WEEKLY;COUNT=1' }))).toEqual([
    '03-01T17:00',
  ]);
});

test('a series that stops repeating keeps only its first occurrence', () => {
  expect(listStarts(editSeries(editSecond({ place: 'Lido' }), { rule: undefined }))).toEqual(['03-01T17:00']);
});

test('splitting a series anywhere neither loses nor adds an occurrence', () => {
  const rules = fc.constantFrom(
    'FREQ=DAILY;INTERVAL=3;COUNT=20',
    'FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,FR;COUNT=15',
    'FREQ=MONTHLY;BYDAY=1MO',
    'FREQ=WEEKLY;UNTIL=20270601T000000',
    'FREQ=YEARLY;INTERVAL=3',
    undefined,
  );
  fc.assert(
    fc.property(rules, fc.nat(), (rule, position) => {
      const event = {
        ...MONDAYS,
        rule,
        addedStarts: ['2027-03-20T09:00:00', '2029-01-02T09:00:00'],
        excludedStarts: ['2027-04-05T17:00:00'],
      };
      const expected = expandEvent(event);
      const { originalStart } = expected[1 + (position % (expected.length - 1))];
      const halves = [getSeriesHead(event, originalStart), getSeriesTail(event, originalStart, ZONE)];
      expect(halves.flatMap((half) => expandEvent(eventKind.schema.parse(half)))).toEqual(expected);
    }),
    { seed: 1, numRuns: 200 },
  );
});
