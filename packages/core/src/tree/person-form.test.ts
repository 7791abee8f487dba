import { dateInputSchema } from './partial-date';
import { personFormSchema, toPersonInput } from './person-form';

test.each([
  ['', '', '', undefined],
  ['', '', '1948', '1948'],
  ['', '03', '1948', '1948-03'],
  ['29', '02', '1948', '1948-02-29'],
])('day %j, month %j and year %j are stored as %j', (day, month, year, expected) => {
  expect(dateInputSchema.parse({ day, month, year }).date).toBe(expected);
});

test.each([
  ['', '03', '', 'Enter the whole year'],
  ['', '', '48', 'Enter the whole year'],
  ['5', '', '1948', 'Choose the month'],
  ['29', '02', '1900', 'no such day'],
])('day %j, month %j and year %j are refused', (day, month, year, message) => {
  expect(() => dateInputSchema.parse({ day, month, year })).toThrow(message);
});

test.each([
  [{ deathDate: '1947' }, false],
  [{ deathDate: '1948' }, true],
  [{ deathDate: '1947', deathQualifier: 'about' }, true],
])('for a birth in June 1948, %j is accepted: %s', (death, expected) => {
  const input = toPersonInput({ name: 'Ruth', birthDate: '1948-06', isDeceased: true, ...death });
  expect(personFormSchema.safeParse(input).success).toBe(expected);
});
