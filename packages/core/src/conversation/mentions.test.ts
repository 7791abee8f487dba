import fc from 'fast-check';
import { completeMention, findMentionedIds, splitMentions, suggestMentions } from './mentions';

const PEOPLE = [
  { id: 'ben', name: 'Ben' },
  { id: 'ben-junior', name: 'Ben Junior' },
  { id: 'zoe', name: 'Zoë Okafor' },
];

test.each([
  ['@Ben can you?', ['ben']],
  ['thanks, @ben!', ['ben']],
  ['@Ben Junior, bedtime', ['ben-junior']],
  ['@Zoë and @Ben and @Zoë', ['zoe', 'ben']],
  ['@Benjamin', []],
  ['write to ada@ben.example', []],
  ['Ben', []],
])('"%s" mentions %j', (text, expected) => {
  expect(findMentionedIds(text, PEOPLE)).toEqual(expected);
});

test('the segments of any text join back into it', () => {
  const texts = fc.array(fc.constantFrom('@', 'Ben', ' ', 'Junior', 'Zoë', '\n', '🎂')).map((parts) => parts.join(''));
  fc.assert(
    fc.property(texts, (text) => {
      const segmentTexts = splitMentions(text, PEOPLE).map((segment) => segment.text);
      expect(segmentTexts.join('')).toBe(text);
    }),
    { seed: 1 },
  );
});

test.each([
  ['ask @', ['ben', 'ben-junior', 'zoe']],
  ['ask @z', ['zoe']],
  ['ask @Zoë Okafor ', []],
  ['ada@b', []],
])('after "%s" the suggestions are %j', (text, expected) => {
  expect(suggestMentions(text, PEOPLE).map(({ id }) => id)).toEqual(expected);
});

test('choosing a suggestion completes the last mention', () => {
  expect(completeMention('@Ben ask @z', PEOPLE[2])).toBe('@Ben ask @Zoë Okafor ');
});
