import fc from 'fast-check';
import { SortedSet } from './sorted-set';

const compareNumbers = (a, b) => a - b;

test('after any additions and deletions, it lists what a Set would hold, in order', () => {
  const steps = fc.array(fc.record({ value: fc.nat(8), isRead: fc.boolean() }), { size: 'medium' });
  const property = fc.property(steps, (history) => {
    const [actual, expected] = [new SortedSet(compareNumbers), new Set()];
    for (const { value, isRead } of history) {
      const operation = expected.has(value) ? 'delete' : 'add';
      for (const set of [actual, expected]) set[operation](value);
      if (isRead) expect(actual.toArray()).toEqual([...expected].sort(compareNumbers));
    }
  });
  fc.assert(property, { seed: 1 });
});

test('a sorted list is merged with the items that the set already holds', () => {
  const property = fc.property(fc.uniqueArray(fc.nat(), { size: 'medium' }), fc.nat(100), (values, splitIndex) => {
    const set = new SortedSet(compareNumbers);
    for (const value of values.slice(0, splitIndex)) set.add(value);
    set.addSorted(values.slice(splitIndex).sort(compareNumbers));
    expect(set.toArray()).toEqual(values.toSorted(compareNumbers));
  });
  fc.assert(property, { seed: 1 });
});
