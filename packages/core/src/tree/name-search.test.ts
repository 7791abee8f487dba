import { buildFamilyGraph } from './graph';
import { createNameSearch } from './name-search';

const graph = buildFamilyGraph(['Emily Jane Brontë', 'Anne Brontë'].map((name) => ({ id: name, data: { name } })));

test.each([
  ['', ['Anne Brontë', 'Emily Jane Brontë']],
  ['bronte emily', ['Emily Jane Brontë']],
])('the query %j finds %j', (query, expected) => {
  expect(createNameSearch(graph)(query).map(({ id }) => id)).toEqual(expected);
});
