import { encodeUtf8 } from '@vault/crypto';
import { v5 } from 'uuid';
import type { Session } from '../session';
import type { RecordEntry } from './read-archive';

/** A stored format: with another namespace or derivation, a repeated restore would make duplicates. */
const ID_NAMESPACE = '6f1d0c0e-52b7-4c0b-9a53-3c7d1e8f4a26';

/**
 * Maps each id of the archive to its id in this family. Ids are derived, so a restore recognizes every record that it
 * can see from an earlier restore by any member. Each member derives different ids, since none can tell which ids
 * another's private records have taken.
 */
export async function mapRestoredIds(session: Session, entries: readonly RecordEntry[]): Promise<Map<string, string>> {
  const memberIds = session.family.getValue().members.map(({ id }) => id);
  const otherMemberIds = memberIds.filter((id) => id !== session.memberId);
  const takenIds = new Set([...(await session.ports.store.readTable('records')).keys(), ...session.outbox.keys()]);
  const isSaved = (id: string) => session.records.get(id) !== undefined;

  /** Skips the ids of purged records, which their tombstones keep taken. */
  function deriveId(memberId: string, name: string): string {
    for (let attempt = 0; ; attempt++) {
      const id = v5(encodeUtf8(`${memberId}/${name}/${attempt}`), ID_NAMESPACE);
      if (isSaved(id) || !takenIds.has(id)) return id;
    }
  }

  const newIdsByArchivedId = new Map<string, string>();
  for (const { id, parentId } of entries) {
    // The children of a purged record leave no tombstone on the device, so their ids must change with their parent's.
    const name = parentId === null ? id : `${newIdsByArchivedId.get(parentId)}/${id}`;
    const ownId = deriveId(session.memberId, name);
    const otherIds = otherMemberIds.map((memberId) => deriveId(memberId, name));
    newIdsByArchivedId.set(id, [id, ownId, ...otherIds].find(isSaved) ?? ownId);
  }
  return newIdsByArchivedId;
}
