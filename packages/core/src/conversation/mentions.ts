import type { Person } from '../family/people';

type NamedPerson = Pick<Person, 'id' | 'name'>;

const WORD_CHARACTER = /[\p{L}\p{N}]/u;
const TRAILING_MENTION = /(^|\s)@([^@\n]*)$/;

export interface TextSegment {
  text: string;
  /** Empty for plain text. A mention has several ids if it fits several people equally well. */
  personIds: string[];
}

/** The length of the full name, or else of the first name, that `text` starts with. Zero if it starts with neither. */
function measureNameMatch(text: string, { name }: NamedPerson): number {
  const match = [name, ...name.split(' ', 1)].find(
    (candidate) =>
      text.slice(0, candidate.length).toLowerCase() === candidate.toLowerCase() &&
      !WORD_CHARACTER.test(text.charAt(candidate.length)),
  );
  return match?.length ?? 0;
}

/** Splits `text` into plain text and mentions. An @ inside a word, as in an email address, is plain text. */
export function splitMentions(text: string, people: readonly NamedPerson[]): TextSegment[] {
  const parts = text.split('@');
  const segments = parts.flatMap((part, index): TextSegment[] => {
    const previousPart = parts[index - 1];
    if (previousPart === undefined) return [{ text: part, personIds: [] }];
    const nameLength = Math.max(0, ...people.map((person) => measureNameMatch(part, person)));
    if (nameLength === 0 || WORD_CHARACTER.test(previousPart.slice(-1))) return [{ text: `@${part}`, personIds: [] }];
    const matches = people.filter((person) => measureNameMatch(part, person) === nameLength);
    const fullNameMatches = matches.filter(({ name }) => name.length === nameLength);
    const personIds = (fullNameMatches.length > 0 ? fullNameMatches : matches).map(({ id }) => id);
    return [
      { text: `@${part.slice(0, nameLength)}`, personIds },
      { text: part.slice(nameLength), personIds: [] },
    ];
  });
  return segments.filter((segment) => segment.text !== '');
}

export function findMentionedIds(text: string, people: readonly NamedPerson[]): string[] {
  return [...new Set(splitMentions(text, people).flatMap(({ personIds }) => personIds))];
}

/** The people whose names continue the unfinished mention at the end of `text`. */
export function suggestMentions<Candidate extends NamedPerson>(
  text: string,
  people: readonly Candidate[],
): Candidate[] {
  const query = TRAILING_MENTION.exec(text)?.[2]?.toLowerCase();
  return query === undefined ? [] : people.filter(({ name }) => name.toLowerCase().startsWith(query));
}

/** Replaces the unfinished mention at the end of `text`. */
export function completeMention(text: string, { name }: NamedPerson): string {
  return `${text.slice(0, text.lastIndexOf('@'))}@${name} `;
}
