import { hasErrorCode } from '@vault/protocol';
import { isVaultError } from '../errors';
import { copyFile } from '../files/files';
import { noteKind } from '../kinds/note';
import { findKind } from '../kinds/registry';
import { generateId } from '../random';
import { toStoredRevision } from '../records/local-record';
import { decryptRevision } from '../records/open';
import { createOutboxEntry, type OutboxEntry } from '../records/outbox';
import type { Content, StoredFile } from '../records/record';
import { appendRevision, sealGrant } from '../records/seal';
import { PRIVATE_SHARING } from '../records/sharing';
import type { Session } from '../session';

/** Leaves out a file that is neither on the device nor still shared with the member. */
async function copyAvailableFile(session: Session, file: StoredFile): Promise<StoredFile[]> {
  try {
    return [await copyFile(session, file)];
  } catch (error) {
    if (hasErrorCode(error, 'forbidden', 'not-found') || isVaultError(error, 'file-damaged')) return [];
    throw error;
  }
}

/** A deletion, a re-encryption, and a child without text (such as a tick) mean nothing without the original. */
function isWorthKeeping(content: Content): boolean {
  const kind = findKind(content.kind);
  return !content.isDeleted && !content.copyOf && (!kind?.childWriters || kind.getSearchText !== undefined);
}

/** A child record cannot exist without its parent, so its text is kept as a note. */
function toRootContent(content: Content): Content {
  const kind = findKind(content.kind);
  const data = kind?.schema.safeParse(content.data).data;
  if (!kind?.childWriters || !data) return content;
  const text = [...new Set([kind.getTitle(data), kind.getSearchText?.(data) ?? ''])].join('\n').trim();
  return { ...content, kind: noteKind.name, data: { title: 'Saved from an item that is no longer shared', text } };
}

/** Returns the emptied `entry` and, if it held edits, a new private record with those edits as its history. */
export async function replaceWithPrivateCopy(session: Session, entry: OutboxEntry): Promise<OutboxEntry[]> {
  const keyring = session.getKeyring(entry.side);
  const identity = {
    id: generateId(session.ports.crypto),
    side: entry.side,
    parentId: null,
    creatorId: session.memberId,
  };
  const baseGrant = await sealGrant(session, identity, [], PRIVATE_SHARING);
  const copiedFiles = new Map<string, StoredFile[]>();
  let copy: OutboxEntry = { ...createOutboxEntry(identity), grants: [baseGrant] };
  for (const revision of entry.revisions.filter(({ ciphertext }) => ciphertext !== null)) {
    const content = await decryptRevision(session, keyring, toStoredRevision(revision, session.memberId));
    if (!isWorthKeeping(content)) continue;
    for (const file of content.files) {
      if (!copiedFiles.has(file.blobId)) copiedFiles.set(file.blobId, await copyAvailableFile(session, file));
    }
    const files = content.files.flatMap(({ blobId }) => copiedFiles.get(blobId) ?? []);
    const draft = {
      content: { ...toRootContent(content), files },
      parentHashes: copy.revisions.slice(-1).map(({ hash }) => hash),
      time: revision.body.time,
    };
    copy = await appendRevision(session, { identity, baseGrant, audience: baseGrant.body, pending: copy }, draft);
  }
  return copy.revisions.length > 0 ? [createOutboxEntry(entry), copy] : [createOutboxEntry(entry)];
}
