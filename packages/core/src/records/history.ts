import type { Session } from '../session';
import { loadLocalRecord } from './local-record';
import { canDecrypt, openRevisions, toRecordVersion } from './open';
import type { RecordVersion, VaultRecord } from './record';

/** Newest first. A member's history starts with the version that was current when the record was shared with them. */
export async function listHistory<Data extends object>(
  session: Session,
  record: VaultRecord<Data>,
): Promise<RecordVersion<Data>[]> {
  const keyring = session.getKeyring(record.side);
  const local = await session.runExclusive(() => loadLocalRecord(session, record.id));
  const { opened } = await openRevisions(
    session,
    keyring,
    local,
    local.revisions.filter((revision) => canDecrypt(keyring, revision)),
  );
  const originals = new Map<string, RecordVersion>();
  for (const entry of opened.filter(({ content }) => content.kind === record.kind)) {
    const originalHash = entry.content.copyOf ?? entry.revision.hash;
    const version = toRecordVersion(entry);
    if (!version) continue;
    const { authorId, updatedAt } = originals.get(originalHash) ?? version;
    // A copy is not a version of its own: it replaces the original, under the original's author and time.
    originals.set(originalHash, { ...version, authorId, updatedAt });
  }
  return [...originals.values()].reverse() as RecordVersion<Data>[];
}
