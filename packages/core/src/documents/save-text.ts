import { documentKind } from '../kinds/document';
import { saveEntries } from '../records/commit';
import { canEditRecord } from '../records/edit';
import { loadLocalRecord } from '../records/local-record';
import { openHeads } from '../records/open';
import { appendRevision } from '../records/seal';
import { getEffectiveTime } from '../records/winner';
import type { Session } from '../session';
import { addPageTexts } from './pages';

/**
 * Adds recognized text to the current version of a document. The revision is a copy, not an edit, so it yields to any
 * concurrent edit instead of causing a conflict. That edit still has the pages unread, and they are read again.
 */
export function savePageTexts(
  session: Session,
  recordId: string,
  textsByFileId: ReadonlyMap<string, string>,
): Promise<void> {
  return saveEntries(session, async () => {
    const record = session.records.getOfKind(documentKind, recordId);
    if (!record || !session.records.isLive(record) || !canEditRecord(session, record)) return [];
    const local = await loadLocalRecord(session, recordId);
    const { heads } = await openHeads(session, session.getKeyring('vault'), local);
    const head = heads.find(({ revision }) => revision.hash === record.revisionHash);
    if (!head) throw new Error(`Revision ${record.revisionHash} is not a head of record ${recordId}`);
    const { revision, content } = head;
    const data = { ...record.data, ...addPageTexts(record.data, textsByFileId) };
    const copy = { ...content, data, copyOf: content.copyOf ?? revision.hash };
    const time = getEffectiveTime(revision);
    return [await appendRevision(session, local, { content: copy, parentHashes: [revision.hash], time })];
  });
}
