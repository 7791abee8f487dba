import type { Side } from '@vault/protocol';
import type { VaultRecord } from '../records/record';
import { compareNewestFirst } from '../records/record-index';
import type { Session } from '../session';
import { findMatchingLine } from './matching-line';
import { getSearchIndex, RECORD_FIELDS } from './search-index';
import { splitWords, TermMatcher } from './words';

export { getSearchIndex };

const MAX_TERM_COUNT = 12;

export interface SearchResult {
  readonly record: VaultRecord;
  /** The line of the record's text that matches best. Undefined when only the title matches. */
  readonly matchingLine?: string;
}

/** Finds the matching line on demand, since a list shows few of its results. */
class LazySearchResult implements SearchResult {
  constructor(
    readonly record: VaultRecord,
    private readonly matchers: readonly TermMatcher[],
  ) {}

  get matchingLine(): string | undefined {
    return findMatchingLine(RECORD_FIELDS.getBody(this.record), this.matchers);
  }
}

/**
 * Finds the live records of one side that match every word of `query`, best first and then newest first. It ignores
 * case and accents, and accepts a part of a word or one wrong letter.
 */
export function searchRecords(session: Session, side: Side, query: string): SearchResult[] {
  if (!session.keys.getValue()[side]) return [];
  const matchers = [...new Set(splitWords(query))].slice(0, MAX_TERM_COUNT).map((term) => new TermMatcher(term));
  const results: SearchResult[] = [];
  for (const records of getSearchIndex(session, side).findItems(matchers)) {
    for (const record of records.sort(compareNewestFirst)) results.push(new LazySearchResult(record, matchers));
  }
  return results;
}
