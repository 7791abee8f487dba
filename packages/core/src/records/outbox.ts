import type { Grant, NotificationSchedule, Parsed, RecordIdentity, Revision, Wrap } from '@vault/protocol';
import type { DeviceStore, StoreWrite } from '../ports';
import { deserializeMessages, serializeMessages } from './stored-record';

export interface SealedRevision extends Parsed<Revision> {
  ciphertext: string | null;
  wraps: Wrap[];
}

export interface BlobUpload {
  blobId: string;
  chunkCount: number;
}

/**
 * The changes to one record that the server has not yet confirmed. They are sealed when they are saved, so sending
 * them needs no key. They leave the outbox when a pull returns them.
 */
export interface OutboxEntry extends RecordIdentity {
  grants: Parsed<Grant>[];
  revisions: SealedRevision[];
  uploads: BlobUpload[];
  schedule: NotificationSchedule | null;
  /** Set by an unshare. The re-encryption follows once the grant is confirmed, since it may need downloads. */
  needsReencryption: boolean;
}

export function createOutboxEntry({ id, side, parentId, creatorId }: RecordIdentity): OutboxEntry {
  return {
    id,
    side,
    parentId,
    creatorId,
    grants: [],
    revisions: [],
    uploads: [],
    schedule: null,
    needsReencryption: false,
  };
}

export function hasMessages(entry: OutboxEntry): boolean {
  return entry.grants.length + entry.revisions.length > 0;
}

export function createOutboxWrite(id: string, entry: OutboxEntry | undefined): StoreWrite {
  return { table: 'outbox', key: id, value: entry ? serializeMessages(entry) : null };
}

export async function readOutbox(store: DeviceStore): Promise<OutboxEntry[]> {
  return [...(await store.readTable('outbox')).values()].map((json) => deserializeMessages(json) as OutboxEntry);
}
