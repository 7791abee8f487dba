import { KINDS } from '../kinds/registry';
import type { Session } from '../session';
import type { VaultRecord } from './record';

/** More than fit one screen. */
const PREVIEW_RECORDS_PER_KIND = 25;
/** A smaller vault opens whole about as fast as its preview would. */
const MIN_RECORD_COUNT = 500;

/** The records that a large vault shows while the rest load. Empty for a small vault. */
export function selectPreviewRecords({ records, family }: Session): VaultRecord[] {
  const lists = KINDS.filter(({ side, childWriters }) => side === 'vault' && !childWriters).map((kind) =>
    records.list(kind),
  );
  if (lists.reduce((count, { length }) => count + length, 0) < MIN_RECORD_COUNT) return [];
  const memberRecords = family.getValue().members.flatMap(({ id }) => records.get(id) ?? []);
  return [...new Set([...lists.flatMap((list) => list.slice(0, PREVIEW_RECORDS_PER_KIND)), ...memberRecords])];
}
