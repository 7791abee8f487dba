import fc from 'fast-check';
import { buildFamilyGraph } from './graph';
import { CARD_WIDTH, layOutTree } from './layout';
import { findAncestorLoop } from './loops';
import { MAX_PLACED_COUNT } from './placement';

function createPerson(id, parentIds = [], partnerIds = []) {
  const parents = parentIds.map((personId) => ({ personId, type: 'birth' }));
  const partners = partnerIds.map((personId) => ({ personId, status: 'married' }));
  return { id, data: { name: id, parents, partners } };
}

function layOutCards(people, focusId) {
  const { cards } = layOutTree(buildFamilyGraph(people), focusId);
  return Object.fromEntries(cards.map((card) => [card.personId, card]));
}

const FAMILY = [
  createPerson('Ruth'),
  createPerson('Mary'),
  createPerson('Ada', ['Ruth'], ['Ben']),
  createPerson('Ben', ['Mary']),
  createPerson('Zara', ['Ada', 'Ben']),
  createPerson('Chidi', ['Ruth'], ['Tom']),
  createPerson('Tom', ['Ivy']),
  createPerson('Ivy'),
  createPerson('Milo', ['Chidi', 'Tom']),
];

test('an only child is centered below their parents', () => {
  const { Ada, Ben, Zara } = layOutCards(FAMILY, 'Ada');
  expect(Zara.x).toBeCloseTo((Ada.x + Ben.x) / 2);
});

test('cousins share a row', () => {
  const { Zara, Milo } = layOutCards(FAMILY, 'Zara');
  expect(Milo.y).toBe(Zara.y);
});

test('an in-law’s card counts the relatives who are not drawn', () => {
  expect(layOutCards(FAMILY, 'Ada').Tom.hiddenRelativeCount).toBe(1);
});

test('a person who married twice stands between both partners', () => {
  const people = [createPerson('Ada', [], ['Ben', 'Sam']), createPerson('Ben'), createPerson('Sam')];
  expect(Object.keys(layOutCards(people, 'Ada'))).toEqual(['Ben', 'Ada', 'Sam']);
});

test('the number of cards is bounded', () => {
  const children = Array.from({ length: 1_000 }, (_, index) => createPerson(`child ${index}`, ['Ada']));
  expect(Object.keys(layOutCards([createPerson('Ada'), ...children], 'Ada'))).toHaveLength(MAX_PLACED_COUNT);
});

test('a loop through 20,000 generations is found', () => {
  const people = Array.from({ length: 20_000 }, (_, index) => createPerson(`${index}`, [`${(index + 1) % 20_000}`]));
  expect(findAncestorLoop(buildFamilyGraph(people))).toHaveLength(20_000);
});

describe('for any links, loops included', () => {
  const IDS = [...'abcdefghijklmnopqrst'];
  const idsArbitrary = (maxLength) => fc.array(fc.constantFrom(...IDS), { maxLength });
  const layoutArbitrary = fc
    .tuple(...IDS.map((id) => fc.tuple(fc.constant(id), idsArbitrary(3), idsArbitrary(1))))
    .map((rows) => layOutTree(buildFamilyGraph(rows.map((row) => createPerson(...row))), 'a'));

  function checkProperty(predicate) {
    expect(fc.check(fc.property(layoutArbitrary, predicate), { seed: 1, numRuns: 500 }).counterexample).toBeNull();
  }

  test('no two cards overlap', () => {
    const overlaps = (a, b) => a !== b && a.y === b.y && Math.abs(a.x - b.x) < CARD_WIDTH;
    checkProperty(({ cards }) => !cards.some((a) => cards.some((b) => overlaps(a, b))));
  });

  test('the focused person is drawn once', () => {
    checkProperty(({ cards }) => cards.filter(({ personId }) => personId === 'a').length === 1);
  });

  test('every line lies inside the drawing', () => {
    checkProperty(({ lines, width, height }) =>
      lines.every(
        (line) => line.x >= 0 && line.y >= 0 && line.x + line.width <= width && line.y + line.height <= height,
      ),
    );
  });
});
