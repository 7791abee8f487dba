import type { TermMatcher } from './words';

const MAX_LEADING_LENGTH = 30;
const MAX_EXCERPT_LENGTH = 160;

/** Drops leading words, so that a list row shows the match however long the line is. */
function createExcerpt(line: string, matchStart: number): string {
  const start = matchStart > MAX_LEADING_LENGTH ? line.lastIndexOf(' ', matchStart - MAX_LEADING_LENGTH / 2) + 1 : 0;
  return `${start > 0 ? '…' : ''}${line.slice(start, start + MAX_EXCERPT_LENGTH).trim()}`;
}

/** The first of the lines that match the terms best. */
export function findMatchingLine(text: string, matchers: readonly TermMatcher[]): string | undefined {
  let best: { line: string; score: number; matchStart: number } | undefined;
  for (const line of text.split('\n')) {
    const matches = matchers.flatMap((matcher) => matcher.findBestMatch(line) ?? []);
    const score = matches.reduce((sum, match) => sum + match.score, 0);
    if (score > (best?.score ?? 0)) best = { line, score, matchStart: Math.min(...matches.map(({ start }) => start)) };
  }
  return best && createExcerpt(best.line, best.matchStart);
}
