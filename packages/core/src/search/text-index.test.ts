import fc from 'fast-check';
import { findMatchingLine } from './matching-line';
import { TextIndex } from './text-index';
import { splitWords, TermMatcher } from './words';

function createMatchers(query) {
  return splitWords(query).map((term) => new TermMatcher(term));
}

function searchItems(items, query, indexedCount = items.length) {
  const index = new TextIndex({ getTitle: ({ title = '' }) => title, getBody: ({ body = '' }) => body });
  for (const item of items) index.addItem(item);
  for (let count = 0; count < indexedCount; count++) index.indexNextItem();
  return index.findItems(createMatchers(query)).flat();
}

test.each([
  ['insur', 'Home insurance'],
  ['zoe', 'Zoë’s passport'],
  ['CAFÉ', 'cafe receipt'],
  ['strasse', 'Hauptstraße 4'],
  ['lodz', 'Łódź'],
  ['policy', 'P0LICY schedule'],
  ['policy', 'Polcy schedule'],
  ['policy', 'Pollicy schedule'],
  ['48213', 'No. 48Z13'],
  ['bank', 'https://mybank.example'],
  ['保険', '火災保険証券'],
  ['office', 'oﬃce'],
  ['boiler gas', 'Gas safety record\nBoiler'],
])('"%s" finds "%s"', (query, body) => {
  expect(searchItems([{ body }], query)).toHaveLength(1);
});

test.each([
  ['2027', 'Tax return 2026'],
  ['car', 'cat'],
  ['an', 'bank'],
  ['policy', 'P0L1CY'],
  ['gas water', 'Gas bill'],
  ['.*', 'Gas bill'],
])('"%s" does not find "%s"', (query, body) => {
  expect(searchItems([{ body }], query)).toEqual([]);
});

test('a title outranks a whole word, a prefix, an infix and a misreading, in that order', () => {
  const ranked = [
    { title: 'Passports' },
    { body: 'pass' },
    { body: 'passport' },
    { body: 'compass' },
    { body: 'pa5s' },
  ];
  expect(searchItems([...ranked].reverse(), 'pass')).toEqual(ranked);
});

test('results do not depend on how many items have been indexed', () => {
  const text = fc.string({ unit: fc.constantFrom(...'aabbÉ1 -\n'), maxLength: 24, size: 'max' });
  const items = fc.array(fc.record({ title: text, body: text }), { minLength: 8 });
  fc.assert(
    fc.property(items, text, fc.nat(8), (items, query, indexedCount) => {
      const shortQuery = query.slice(0, 7);
      expect(searchItems(items, shortQuery, indexedCount)).toEqual(searchItems(items, shortQuery, 0));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('the matching line is the one with the most terms', () => {
  expect(findMatchingLine('Gas bill\nGas meter 44\nMeter reader', createMatchers('gas meter'))).toBe('Gas meter 44');
});

test('a long matching line starts shortly before the match', () => {
  expect(findMatchingLine(`${'word '.repeat(50)}policy`, createMatchers('policy'))).toBe('…word word word policy');
});
