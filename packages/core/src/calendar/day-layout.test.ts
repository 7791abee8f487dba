import { layOutDay } from './day-layout';

const DAY = '2027-03-01';

function listColumns(...spans) {
  const entries = spans.map(([start, end]) => ({ start: `${DAY}T${start}:00`, end: `${DAY}T${end}:00` }));
  return layOutDay(entries, DAY, 30).map(({ columnIndex, columnCount }) => `${columnIndex + 1} of ${columnCount}`);
}

test('entries that follow each other take the whole width', () => {
  expect(listColumns(['09:00', '10:00'], ['10:00', '11:00'])).toEqual(['1 of 1', '1 of 1']);
});

test('overlapping entries reuse a column once it is free', () => {
  expect(listColumns(['09:00', '12:00'], ['09:00', '10:00'], ['10:00', '11:00'])).toEqual([
    '1 of 2',
    '2 of 2',
    '2 of 2',
  ]);
});

test('an entry that began the day before starts at midnight', () => {
  const [placed] = layOutDay([{ start: '2027-02-28T22:00:00', end: `${DAY}T06:00:00` }], DAY, 30);
  expect(placed).toMatchObject({ startMinute: 0, endMinute: 360 });
});
