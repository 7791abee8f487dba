import fc from 'fast-check';
import {
  addMonths,
  findNextDeclaredDay,
  getToday,
  getWeekStart,
  isKnownTimeZone,
  listDeclaredDays,
  toLocalTime,
  toUnixTime,
} from '.';

test.each([
  ['2027-01-31', 1, '2027-02-28'],
  ['2027-01-31', 2, '2027-03-31'],
  ['2028-02-29', 12, '2029-02-28'],
  ['2027-03-31', -4, '2026-11-30'],
])('%s plus %i months is %s', (day, monthCount, expected) => {
  expect(addMonths(day, monthCount)).toBe(expected);
});

test.each([
  [1, '2027-03-01'],
  [0, '2027-03-07'],
])('with first weekday %i, the week of Sunday 7 March starts on %s', (firstWeekday, expected) => {
  expect(getWeekStart('2027-03-07', firstWeekday)).toBe(expected);
});

test.each([
  ['a single date', { date: '2027-03-05' }, ['2027-03-05']],
  ['a date at the exclusive end', { date: '2027-05-01' }, []],
  ['a month end', { date: '2027-01-31', repeat: 'monthly' }, ['2027-02-28', '2027-03-31', '2027-04-30']],
  ['a repeat with a last day', { date: '2020-01-15', repeat: 'monthly', until: '2027-02-15' }, ['2027-02-15']],
  ['a leap-day birthday', { date: '2008-02-29', repeat: 'yearly' }, ['2027-02-28']],
  ['a date that does not exist', { date: '2008-02-31', repeat: 'yearly' }, []],
])('declared days from February to April: %s', (_, declared, expected) => {
  expect(listDeclaredDays(declared, { from: '2027-02-01', to: '2027-05-01' })).toEqual(expected);
});

test('the next declared day may be years away', () => {
  expect(findNextDeclaredDay({ date: '2036-06-01' }, '2027-01-01')).toBe('2036-06-01');
});

test.each([
  ['Pacific/Honolulu', '2027-05-11'],
  ['Pacific/Auckland', '2027-05-12'],
])('today follows the clock’s zone: %s', (zone, expected) => {
  expect(getToday({ getTime: () => Date.parse('2027-05-12T03:00Z'), getTimeZone: () => zone })).toBe(expected);
});

test.each([
  ['a skipped time takes the earlier offset', '2027-03-14T02:30:00', '2027-03-14T07:30Z'],
  ['a repeated time means the first', '2027-11-07T01:30:00', '2027-11-07T05:30Z'],
  ['a day means its midnight', '2027-07-01', '2027-07-01T04:00Z'],
])('in New York, %s', (_, localTime, expected) => {
  expect(toUnixTime(localTime, 'America/New_York')).toBe(Date.parse(expected));
});

test.each(['Europe/London', 'Australia/Lord_Howe', 'Africa/Casablanca', 'Pacific/Apia', 'Asia/Kathmandu'])(
  'sampled offsets agree with Intl in %s',
  (timeZone) => {
    const formatter = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'medium' });
    fc.assert(
      fc.property(fc.noBias(fc.integer({ min: 0, max: 2 ** 31 - 1 })), (seconds) => {
        expect(toLocalTime(seconds * 1_000, timeZone)).toBe(formatter.format(seconds * 1_000).replace(' ', 'T'));
      }),
      { seed: 1, numRuns: 1_000 },
    );
  },
);

test('a made-up zone is not known', () => {
  expect(isKnownTimeZone('Middle_Earth/Shire')).toBe(false);
});

test('a renamed zone works on a system that knows only its former name', () => {
  const { DateTimeFormat } = Intl;
  const spy = jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (options.timeZone === 'Europe/Kyiv') throw new RangeError('Invalid timezone name');
    return new DateTimeFormat(locale, options);
  });
  expect(toLocalTime(Date.parse('2020-01-01T12:00Z'), 'Europe/Kyiv')).toBe('2020-01-01T14:00:00');
  spy.mockRestore();
});
