import { DAY_MS, getPermission, type Sharing } from '@vault/protocol';
import { listMembers, type Person } from '../family/people';
import { commentKind, messageKind, type Post } from '../kinds/post';
import { createRecord } from '../records/create';
import { updateRecord } from '../records/edit';
import type { VaultRecord } from '../records/record';
import { getAudience } from '../records/sharing';
import type { Session } from '../session';
import { findMentionedIds } from './mentions';

/** View access keeps other members from changing a message. */
const MESSAGE_SHARING: Sharing = { everyone: 'view', members: {}, holds: [] };

/** Bounds how far `previousTime` can move a post, so that nobody can pin one to the end of a thread. */
const MAX_CLOCK_SKEW_MS = DAY_MS;

/** The other members who can read `record`. Without a record, those who can read the family thread. */
export function listTaggableMembers(session: Session, record?: VaultRecord): Person[] {
  return listMembers(session).filter(
    ({ id }) => id !== session.memberId && (!record || getPermission(getAudience(record), id)),
  );
}

function parsePostText(session: Session, text: string, record?: VaultRecord): Pick<Post, 'text' | 'taggedIds'> {
  return { text, taggedIds: findMentionedIds(text, listTaggableMembers(session, record)) };
}

function getSortTime({ createdAt, data }: VaultRecord<Post>): number {
  return Math.max(createdAt, Math.min(data.previousTime + 1, createdAt + MAX_CLOCK_SKEW_MS));
}

function sortOldestFirst(posts: readonly VaultRecord<Post>[]): VaultRecord<Post>[] {
  return [...posts].sort((a, b) => getSortTime(a) - getSortTime(b) || (a.id < b.id ? -1 : 1));
}

function getLatestSortTime(posts: readonly VaultRecord<Post>[]): number {
  return posts.reduce((latest, post) => Math.max(latest, getSortTime(post)), 0);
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
    !session.isFormerMember()
  );
}

export function addComment(session: Session, record: VaultRecord, text: string): Promise<VaultRecord<Post>> {
  const previousTime = getLatestSortTime(session.records.listChildren(commentKind, record.id));
  const data = { ...parsePostText(session, text, record), previousTime };
  return createRecord(session, commentKind, data, { parentId: record.id });
}

export function sendMessage(session: Session, text: string): Promise<VaultRecord<Post>> {
  const previousTime = getLatestSortTime(session.records.list(messageKind));
  const data = { ...parsePostText(session, text), previousTime };
  return createRecord(session, messageKind, data, { sharing: MESSAGE_SHARING });
}

export function editPost(session: Session, post: VaultRecord<Post>, text: string): Promise<VaultRecord<Post>> {
  return updateRecord(session, post, parsePostText(session, text, post));
}

/** Oldest first. An edit does not move a message. */
export function listMessages({ records }: Session): VaultRecord<Post>[] {
  return sortOldestFirst(records.list(messageKind));
}

export function listComments({ records }: Session, recordId: string): VaultRecord<Post>[] {
  return sortOldestFirst(records.listChildren(commentKind, recordId));
}
