import type { Side } from '@vault/protocol';
import { concatLists } from '../collections';
import type { VaultRecord } from '../records/record';
import { compareNewestFirst } from '../records/record-index';
import type { Session } from '../session';
import { findMatchingLine } from './matching-line';
import { getSearchIndex, RECORD_FIELDS } from './search-index';
import { splitWords, TermMatcher } from './words';

export { getSearchIndex };

const MAX_TERM_COUNT = 12;

function parseQuery(query: string): TermMatcher[] {
  return [...new Set(splitWords(query))].slice(0, MAX_TERM_COUNT).map((term) => new TermMatcher(term));
}

/**
 * Finds the live records of one side that match every word of `query`, best first and then newest first. It ignores
 * case and accents, and accepts a part of a word or one wrong letter.
 */
export function searchRecords(session: Session, side: Side, query: string): VaultRecord[] {
  if (!session.keys.getValue()[side]) return [];
  return concatLists(
    getSearchIndex(session, side)
      .findItems(parseQuery(query))
      .map((records) => records.sort(compareNewestFirst)),
  );
}

/** The line of the record's text that matches `query` best. Undefined when only the title matches. */
export function findSearchExcerpt(record: VaultRecord, query: string): string | undefined {
  return findMatchingLine(RECORD_FIELDS.getBody(record), parseQuery(query));
}
