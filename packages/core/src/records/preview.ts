import type { Keyring } from '../account/keyring';
import { KINDS } from '../kinds/registry';
import type { Session } from '../session';
import { PREVIEW_PAGE_NAME, readPage, writePage } from './cache-pages';

/** More than fit one screen. */
const PREVIEW_RECORDS_PER_KIND = 25;
/** A smaller vault opens whole about as fast as its preview would. */
const MIN_RECORD_COUNT = 500;

export function writePreview({ records, family, ports }: Session, keyring: Keyring): Promise<void> {
  const lists = KINDS.filter(({ side, childWriters }) => side === 'vault' && !childWriters).map((kind) =>
    records.list(kind),
  );
  const isLarge = lists.reduce((count, { length }) => count + length, 0) >= MIN_RECORD_COUNT;
  const memberRecords = family.getValue().members.flatMap(({ id }) => records.get(id) ?? []);
  const roots = isLarge ? [...lists.flatMap((list) => list.slice(0, PREVIEW_RECORDS_PER_KIND)), ...memberRecords] : [];
  return writePage(ports.files, keyring, PREVIEW_PAGE_NAME, [...new Set(roots)]);
}

/** Puts the preview's records that are still current into the index. Returns false if there is no preview. */
export async function loadPreview({ records, ports }: Session, keyring: Keyring<'vault'>): Promise<boolean> {
  const [preview = [], invalidations] = await Promise.all([
    readPage(ports.files, keyring, PREVIEW_PAGE_NAME),
    ports.store.readTable('cacheInvalidations'),
  ]);
  const staleIds = new Set([...invalidations.values()].flatMap((json) => JSON.parse(json) as string[]));
  records.applyChanges(
    preview.filter(({ id }) => !staleIds.has(id)),
    [],
  );
  return preview.length > 0;
}
