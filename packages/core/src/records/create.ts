import { getPermission, type Sharing } from '@vault/protocol';
import { getOrCreate, splitIntoBatches } from '../collections';
import { assertNotAborted, VaultError } from '../errors';
import type { Kind } from '../kinds/kind';
import { computeSchedule } from '../notifications/schedule';
import { generateId } from '../random';
import type { Session } from '../session';
import { mapInTimeSlices } from '../time-slices';
import { saveEntries } from './commit';
import { loadLocalRecord, type LocalRecord } from './local-record';
import type { OutboxEntry } from './outbox';
import type { Content, StoredFile, VaultRecord } from './record';
import { appendRevision, sealNewRecord } from './seal';
import { getDefaultSharing } from './sharing';

const RECORDS_PER_COMMIT = 200;

export interface CreateOptions {
  /** Set it to link records to each other before they exist. */
  id?: string;
  /** Defaults to the kind's. A child record takes none. */
  sharing?: Sharing;
  /** From `importFile`. A file belongs to one record. */
  files?: StoredFile[];
  /** Required for a child kind. The parent must already be saved. */
  parentId?: string;
  /** Defaults to now. A record from an archive keeps its original time. */
  time?: number;
}

export interface NewRecord<Input = unknown> extends CreateOptions {
  kind: Kind<object, Input>;
  data: Input;
}

export interface ProgressOptions {
  /** Receives a fraction from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

async function sealRecord(
  session: Session,
  record: NewRecord & { id: string },
  loadParent: (id: string) => Promise<LocalRecord>,
): Promise<OutboxEntry> {
  const { kind, id, files = [], parentId = null } = record;
  if ((kind.childWriters === undefined) !== (parentId === null))
    throw new Error(`parentId does not fit kind "${kind.name}"`);
  if (session.records.get(id) || session.outbox.has(id)) throw new Error(`Record ${id} already exists`);
  const identity = { id, side: kind.side, parentId, creatorId: session.memberId };
  const content: Content = { kind: kind.name, data: kind.schema.parse(record.data), files };
  const time = record.time ?? session.ports.clock.getTime();
  if (parentId === null) {
    const sharing = record.sharing ?? getDefaultSharing(kind);
    const entry = await sealNewRecord(session, identity, sharing, content, time);
    return {
      ...entry,
      schedule: await computeSchedule(session, { audience: { authorId: session.memberId, sharing }, content }),
    };
  }
  const { baseGrant, audience, identity: parent } = await loadParent(parentId);
  if (parent.side !== kind.side || parent.parentId !== null)
    throw new Error(`Record ${parentId} cannot be the parent of a "${kind.name}"`);
  const permission = getPermission(baseGrant.body, session.memberId);
  if (!permission || (permission === 'view' && kind.childWriters === 'editors'))
    throw new VaultError('read-only', `Record ${parentId} is read-only`);
  const entry = await appendRevision(session, { identity, baseGrant, audience }, { content, parentHashes: [], time });
  return { ...entry, schedule: await computeSchedule(session, { audience, content }) };
}

/** Saves in batches, each durable by itself, so a cancelled call keeps what it has saved. Returns the ids. */
export async function createRecords(
  session: Session,
  records: readonly NewRecord[],
  { onProgress, signal }: ProgressOptions = {},
): Promise<string[]> {
  const identified = records.map((record) => ({ ...record, id: record.id ?? generateId(session.ports.crypto) }));
  let savedCount = 0;
  for (const batch of splitIntoBatches(identified, RECORDS_PER_COMMIT)) {
    assertNotAborted(signal);
    const parents = new Map<string, Promise<LocalRecord>>();
    const loadParent = (id: string) => getOrCreate(parents, id, () => loadLocalRecord(session, id));
    await saveEntries(session, () =>
      mapInTimeSlices(session.ports, batch, (record) => sealRecord(session, record, loadParent)),
    );
    savedCount += batch.length;
    onProgress?.(savedCount / records.length);
  }
  return identified.map(({ id }) => id);
}

/** Resolves once the record is durable on this device. Syncing follows in the background. */
export async function createRecord<Data extends object, Input>(
  session: Session,
  kind: Kind<Data, Input>,
  data: NoInfer<Input>,
  options: CreateOptions = {},
): Promise<VaultRecord<Data>> {
  const id = options.id ?? generateId(session.ports.crypto);
  await createRecords(session, [{ ...options, id, kind, data }]);
  return getSavedRecord(session, id) as VaultRecord<Data>;
}

export function getSavedRecord(session: Session, id: string): VaultRecord {
  const record = session.records.get(id);
  if (!record) throw new VaultError('logins-locked', `Record ${id} is saved, but its side has locked since`);
  return record;
}
