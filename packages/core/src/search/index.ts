import type { Side } from '@vault/protocol';
import { KINDS } from '../kinds/registry';
import type { VaultRecord } from '../records/record';
import type { Session } from '../session';

export interface SearchResult {
  record: VaultRecord;
  /** The first line of the record's text that holds a term, if the title alone does not explain the match. */
  matchingLine?: string;
}

function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Finds the live records of one side that hold every term of `query`, ignoring case and accents. */
export function searchRecords(session: Session, side: Side, query: string): SearchResult[] {
  const terms = foldText(query).split(/\s+/).filter(Boolean);
  return KINDS.filter((kind) => kind.side === side && kind.getSearchText).flatMap((kind) =>
    session.records.list(kind).flatMap((record) => {
      const text = kind.getSearchText?.(record.data) ?? '';
      const folded = foldText(`${kind.getTitle(record.data)}\n${text}`);
      if (!terms.every((term) => folded.includes(term))) return [];
      return [
        { record, matchingLine: text.split('\n').find((line) => terms.some((term) => foldText(line).includes(term))) },
      ];
    }),
  );
}
