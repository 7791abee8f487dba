import type { Grant, Parsed, PulledRevision, RecordIdentity, Revision, Signed } from '@vault/protocol';
import type { DeviceStore, StoreWrite } from '../ports';

export interface StoredGrant extends Parsed<Grant> {
  /** `completedPullCount` when the grant arrived. */
  pullNumber: number;
}

export interface StoredRevision extends Parsed<Revision> {
  /** Null while the revision is only in the outbox. */
  receivedAt: number | null;
  content: PulledRevision['content'];
}

/** A verified, still encrypted record, as far as the server has confirmed it. */
export interface StoredRecord extends RecordIdentity {
  /** Empty for a child record. */
  grants: StoredGrant[];
  revisions: StoredRevision[];
}

interface SignedMessages {
  grants: Parsed<unknown>[];
  revisions: Parsed<unknown>[];
}

/** Leaves out each parsed `body`, which repeats the signed text. */
export function serializeMessages(value: SignedMessages): string {
  const omitBody = (message: Parsed<unknown>) => ({ ...message, body: undefined });
  return JSON.stringify({ ...value, grants: value.grants.map(omitBody), revisions: value.revisions.map(omitBody) });
}

export function deserializeMessages(json: string): unknown {
  const value = JSON.parse(json) as SignedMessages;
  for (const message of [...value.grants, ...value.revisions]) message.body = JSON.parse(message.signed.body);
  return value;
}

function deserializeRecords(rows: Map<string, string>): Map<string, StoredRecord> {
  return new Map([...rows].map(([id, json]) => [id, deserializeMessages(json) as StoredRecord]));
}

export async function readStoredRecords(store: DeviceStore, ids: Iterable<string>): Promise<Map<string, StoredRecord>> {
  return deserializeRecords(await store.readRows('records', [...new Set(ids)]));
}

export async function readAllStoredRecords(store: DeviceStore): Promise<Map<string, StoredRecord>> {
  return deserializeRecords(await store.readTable('records'));
}

export function createRecordWrite(id: string, record: StoredRecord | undefined): StoreWrite {
  return { table: 'records', key: id, value: record ? serializeMessages(record) : null };
}

export function findBySignedBody<Message extends { signed: Signed }>(
  messages: readonly Message[] | undefined,
  { body }: Signed,
): Message | undefined {
  return messages?.find(({ signed }) => signed.body === body);
}
