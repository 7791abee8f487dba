import { copyFile } from '../files/files';
import { commitLocalChange } from '../records/commit';
import { loadLocalRecord } from '../records/local-record';
import { openHeads } from '../records/open';
import { hasMessages, type OutboxEntry } from '../records/outbox';
import type { StoredFile } from '../records/record';
import { appendRevision } from '../records/seal';
import { getEffectiveTime } from '../records/winner';
import type { Session } from '../session';

export function isDueForReencryption(session: Session, entry: OutboxEntry): boolean {
  return entry.needsReencryption && !hasMessages(entry) && session.keys.getValue()[entry.side] !== undefined;
}

/** After an unshare, replaces each head and its files with copies under new keys. */
export async function reencryptRecord(session: Session, { id, side }: OutboxEntry): Promise<void> {
  const keyring = session.getKeyring(side);
  // Files are copied outside the session's lock, since they may have to be downloaded.
  const copies = new Map<string, StoredFile>();
  const snapshot = await session.runExclusive(() => loadLocalRecord(session, id));
  for (const file of (await openHeads(session, keyring, snapshot)).heads.flatMap(({ content }) => content.files)) {
    if (!copies.has(file.blobId)) copies.set(file.blobId, await copyFile(session, file));
  }

  await session.runExclusive(async () => {
    const local = await loadLocalRecord(session, id);
    let { pending } = local;
    for (const { revision, content } of (await openHeads(session, keyring, local)).heads) {
      const files = content.files.map((file) => copies.get(file.blobId) ?? file);
      const copy = { ...content, files, copyOf: content.copyOf ?? revision.hash };
      pending = await appendRevision(
        session,
        { ...local, pending },
        { content: copy, parentHashes: [revision.hash], time: getEffectiveTime(revision) },
      );
    }
    if (pending) await commitLocalChange(session, { outboxEntries: [{ ...pending, needsReencryption: false }] });
  });
}
