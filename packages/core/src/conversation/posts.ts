import { getPermission, type Sharing } from '@vault/protocol';
import { listMembers, type Person } from '../family/people';
import { commentKind, messageKind, type Post } from '../kinds/post';
import { createRecord } from '../records/create';
import { updateRecord } from '../records/edit';
import type { VaultRecord } from '../records/record';
import { getAudience } from '../records/sharing';
import type { Session } from '../session';
import { findMentionedIds } from './mentions';

/** View access keeps other members from changing a message. */
export const MESSAGE_SHARING: Sharing = { everyone: 'view', members: {}, holds: [] };

/** The other members who can read `record`. Without a record, those who can read the family thread. */
export function listTaggableMembers(session: Session, record?: VaultRecord): Person[] {
  return listMembers(session).filter(
    ({ id }) => id !== session.memberId && (!record || getPermission(getAudience(record), id)),
  );
}

function createPost(session: Session, text: string, record?: VaultRecord): Post {
  return { text, taggedIds: findMentionedIds(text, listTaggableMembers(session, record)) };
}

export function isRecordShared({ sharing }: VaultRecord): boolean {
  return sharing.everyone !== null || Object.keys(sharing.members).length > 0;
}

export function canCommentOnRecord(session: Session, record: VaultRecord): boolean {
  return (
    record.side === commentKind.side &&
    record.kind !== messageKind.name &&
    isRecordShared(record) &&
    getPermission(getAudience(record), session.memberId) !== undefined &&
    session.getMember().departedAt === undefined
  );
}

export function addComment(session: Session, record: VaultRecord, text: string): Promise<VaultRecord<Post>> {
  return createRecord(session, commentKind, createPost(session, text, record), { parentId: record.id });
}

export function sendMessage(session: Session, text: string): Promise<VaultRecord<Post>> {
  return createRecord(session, messageKind, createPost(session, text), { sharing: MESSAGE_SHARING });
}

export function editPost(session: Session, post: VaultRecord<Post>, text: string): Promise<VaultRecord<Post>> {
  return updateRecord(session, post, createPost(session, text, post));
}

/** Oldest first. An edit does not move a message. */
export function listMessages({ records }: Session): VaultRecord<Post>[] {
  return [...records.list(messageKind)].sort((a, b) => a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1));
}
