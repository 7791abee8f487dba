import fc from 'fast-check';
import { decodePage, encodePage } from './page-encoding';
import { EVERYONE_SHARING, PRIVATE_SHARING } from './sharing';

const name = fc.constantFrom('a', 'b');
const requiredFields = {
  id: fc.uuid(),
  revisionHash: fc.string(),
  kind: fc.constant('note'),
  side: fc.constant('vault'),
  parentId: fc.option(name),
  creatorId: name,
  ownerId: fc.constant('a'),
  authorId: fc.constant('b'),
  sharing: fc.constantFrom(EVERYONE_SHARING, PRIVATE_SHARING),
  createdAt: fc.nat(),
  updatedAt: fc.nat(),
  data: fc.dictionary(name, fc.constantFrom('', 'milk', null, 0, [], [1], {}), { noNullPrototype: true }),
  files: fc.subarray([{ id: 'scan' }]),
};
const record = fc.record({ ...requiredFields, deletedAt: fc.nat() }, { requiredKeys: Object.keys(requiredFields) });

const sortById = (records) => [...records].sort((a, b) => a.id.localeCompare(b.id));

test('a page gives back the records that were written to it', () => {
  const property = fc.property(fc.uniqueArray(record, { selector: ({ id }) => id, size: 'medium' }), (records) => {
    expect(sortById(decodePage(JSON.parse(JSON.stringify(encodePage(records)))))).toEqual(sortById(records));
  });
  fc.assert(property, { seed: 1, numRuns: 30 });
});
