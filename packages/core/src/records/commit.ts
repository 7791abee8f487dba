import type { RecordIdentity } from '@vault/protocol';
import { VaultError } from '../errors';
import type { StoreWrite } from '../ports';
import type { Session } from '../session';
import { createOutboxWrite, hasMessages, type OutboxEntry } from './outbox';
import type { StoredRecord } from './stored-record';

export interface LocalChange {
  /** An entry with nothing left to do is deleted. */
  outboxEntries: readonly OutboxEntry[];
  /** Records to open again, besides those of `outboxEntries`. */
  changedRecords?: readonly RecordIdentity[];
  /** The new state of the changed records and their parents, if the caller holds it. */
  storedRecords?: ReadonlyMap<string, StoredRecord>;
  otherWrites?: readonly StoreWrite[];
  /** Updates in-memory state once the writes are durable, before any record is opened. */
  onStored?: () => void;
}

/** Stores a change in one durable write, then shows it. Call it inside `session.runExclusive`. */
export async function commitLocalChange(session: Session, change: LocalChange): Promise<void> {
  const { outboxEntries, changedRecords = [], otherWrites = [] } = change;
  const updates = outboxEntries.map(
    (entry) => [entry.id, hasMessages(entry) || entry.needsReencryption ? entry : undefined] as const,
  );
  const invalidations = session.cache.createInvalidations([...outboxEntries, ...changedRecords]);
  await session.ports.store.writeRows([
    ...updates.map(([id, entry]) => createOutboxWrite(id, entry)),
    ...invalidations.map(({ write }) => write),
    ...otherWrites,
  ]);
  for (const [id, entry] of updates) {
    if (entry) session.outbox.set(id, entry);
    else session.outbox.delete(id);
  }
  change.onStored?.();
  await session.cache.applyInvalidations(invalidations, change.storedRecords);
  if (updates.length > 0) session.sync.publishStatus();
}

/** Runs a member's own change: seals it, stores it, and starts a sync. */
export async function saveEntries(session: Session, sealEntries: () => Promise<OutboxEntry[]>): Promise<void> {
  if (session.isFormerMember()) throw new VaultError('read-only', 'A former member cannot write');
  await session.runExclusive(async () => commitLocalChange(session, { outboxEntries: await sealEntries() }));
  session.sync.requestSync();
}
