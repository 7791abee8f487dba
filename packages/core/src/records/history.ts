import { dequal } from 'dequal';
import type { Session } from '../session';
import { loadLocalRecord } from './local-record';
import { canDecrypt, openRevisions, toRecordVersion } from './open';
import type { RecordVersion, VaultRecord } from './record';

/** Any editor can mark a revision as a copy. Only the author's own, or the owner's re-encryption, is believed. */
function canReplaceOriginal(copy: RecordVersion, original: RecordVersion, ownerId: string): boolean {
  return copy.authorId === original.authorId || (copy.authorId === ownerId && dequal(copy.data, original.data));
}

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
  const versionsByHash = new Map<string, RecordVersion>();
  for (const entry of opened.filter(({ content }) => content.kind === record.kind)) {
    const version = toRecordVersion(entry);
    if (!version) continue;
    const { copyOf = version.revisionHash } = entry.content;
    const original = versionsByHash.get(copyOf) ?? version;
    if (canReplaceOriginal(version, original, record.ownerId))
      versionsByHash.set(copyOf, { ...version, authorId: original.authorId, updatedAt: original.updatedAt });
    else versionsByHash.set(version.revisionHash, version);
  }
  return [...versionsByHash.values()].reverse() as RecordVersion<Data>[];
}
