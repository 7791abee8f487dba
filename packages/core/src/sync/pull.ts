import {
  type FamilyState,
  formatPairId,
  isTombstone,
  LIMITS,
  ProtocolError,
  type PulledRecord,
  pulledRecordSchema,
  pullRoute,
  type RecordIdentity,
  type RequestOf,
  type ResponseOf,
  SIDES,
  type Signed,
  verifyPairKey,
} from '@vault/protocol';
import { dequal } from 'dequal';
import { createAccountWrite, createSessionTokenWrite, type SyncPosition } from '../account/stored-account';
import { VaultError } from '../errors';
import { createEnvelopeWrites, createLogWrite, mergeLogEntries } from '../family/log';
import { deleteLocalBlobs } from '../files/local-blobs';
import type { StoreWrite } from '../ports';
import { commitLocalChange } from '../records/commit';
import { isPurged, readWithParents } from '../records/local-record';
import type { OutboxEntry } from '../records/outbox';
import { createRecordWrite, type StoredRecord } from '../records/stored-record';
import type { Session } from '../session';
import { createTimeSlicer, mapInTimeSlices, READ_CONCURRENCY } from '../time-slices';
import { verifyPulledRecord } from './verify-record';

type PullRequest = RequestOf<typeof pullRoute>;
export type PullPage = ResponseOf<typeof pullRoute>;

interface VerifiedPage {
  /** The page's records and their parents, after the merge. */
  storedRecords: Map<string, StoredRecord>;
  changedRecords: RecordIdentity[];
  rejectedIds: Set<string>;
  unusedBlobIds: string[];
}

/** Fetches, verifies and stores every change. Returns the last page. */
export async function pullChanges(session: Session): Promise<PullPage> {
  let request = createFirstRequest(session);
  let page = await session.api.call(pullRoute, request);
  const storeCurrentPage = () => session.runExclusive(() => storePage(session, page, request));
  while (page.next !== null) {
    if (dequal(page.next, request.after)) throw new VaultError('server-untrusted', 'The page position did not advance');
    const nextRequest = createNextRequest(request, page);
    const nextPage = session.api.call(pullRoute, nextRequest);
    // The next page downloads while this one is verified. Its failure is thrown only after this one is stored.
    nextPage.catch(() => undefined);
    await storeCurrentPage();
    request = nextRequest;
    page = await nextPage;
  }
  await storeCurrentPage();
  return page;
}

function createFirstRequest({ syncPosition, family, keys }: Session): PullRequest {
  const { since, after, cursor, rejectedIds } = syncPosition;
  return {
    since,
    after,
    cursor,
    logLength: family.getValue().entries.length,
    unlockedSides: SIDES.filter((side) => keys.getValue()[side]),
    refetchIds: after ? [] : rejectedIds.slice(0, LIMITS.refetchesPerPull),
  };
}

function createNextRequest(request: PullRequest, { next, cursor, logEntries }: PullPage): PullRequest {
  return { ...request, after: next, cursor, logLength: request.logLength + logEntries.length, refetchIds: [] };
}

async function storePage(session: Session, page: PullPage, { logLength, refetchIds }: PullRequest): Promise<void> {
  const previousFamily = session.family.getValue();
  const family = await mergeLogEntries(session.verifier, previousFamily, logLength, page.logEntries);
  const serverLogLength = logLength + page.logEntries.length;
  if (family.entries[serverLogLength - 1]?.hash !== page.logHead) {
    throw new VaultError('server-untrusted', "The server's log does not extend the log that this device holds");
  }
  const verified = await verifyRecords(session, family, page);
  const { storedRecords, changedRecords } = verified;
  const position = advancePosition(session.syncPosition, page, serverLogLength, refetchIds, verified);
  const otherWrites = [
    ...changedRecords.map(({ id }) => createRecordWrite(id, storedRecords.get(id))),
    ...(await verifyPairKeys(session, family, page.pairKeys)),
    ...(family === previousFamily ? [] : [createLogWrite(family)]),
    ...(page.account
      ? [
          ...createEnvelopeWrites(family, session.memberId, page.account.envelopes),
          createAccountWrite('serverBackup', page.account.backup),
        ]
      : []),
    ...(page.renewedSessionToken
      ? [await createSessionTokenWrite(session.getKeyring('vault'), page.renewedSessionToken)]
      : []),
  ];
  const { completedPullCount } = session.syncPosition;
  if (otherWrites.length === 0 && dequal({ ...position, completedPullCount }, session.syncPosition)) return;

  await commitLocalChange(session, {
    outboxEntries: changedRecords.flatMap(
      ({ id }) => removeConfirmed(session.outbox.get(id), storedRecords.get(id)) ?? [],
    ),
    changedRecords,
    storedRecords,
    otherWrites: [...otherWrites, createAccountWrite('syncPosition', position)],
    onStored() {
      session.syncPosition = position;
      if (family !== previousFamily) session.family.setValue(family);
      if (page.renewedSessionToken) session.api.token = page.renewedSessionToken;
    },
  });
  await deleteLocalBlobs(session, verified.unusedBlobIds);
}

function advancePosition(
  previous: SyncPosition,
  page: PullPage,
  serverLogLength: number,
  refetchIds: string[],
  verified: VerifiedPage,
): SyncPosition {
  const stillRejectedIds = previous.rejectedIds.filter((id) => !refetchIds.includes(id));
  const position = {
    ...previous,
    cursor: page.cursor,
    after: page.next,
    rejectedIds: [...new Set([...stillRejectedIds, ...verified.rejectedIds])],
  };
  if (page.next !== null) return position;
  return {
    ...position,
    since: page.cursor.changeNumber,
    completedPullCount: previous.completedPullCount + 1,
    settledLogLength: serverLogLength,
  };
}

async function verifyRecords(session: Session, family: FamilyState, page: PullPage): Promise<VerifiedPage> {
  const { verifier, memberId, syncPosition: position } = session;
  const rejectedIds = new Set<string>();
  const pulledRecords: PulledRecord[] = [];
  const yieldIfDue = createTimeSlicer(session.ports);
  for (const item of new Map(page.records.map((record) => [record.id, record])).values()) {
    await yieldIfDue();
    const { data } = pulledRecordSchema.safeParse(item);
    if (data) pulledRecords.push(data);
    else rejectedIds.add(item.id);
  }
  const storedRecords = await readWithParents(
    session,
    pulledRecords.flatMap(({ id, parentId }) => (parentId ? [id, parentId] : [id])),
  );
  const result: VerifiedPage = { storedRecords, changedRecords: [], rejectedIds, unusedBlobIds: [] };

  async function mergeRecord(pulled: PulledRecord): Promise<void> {
    const stored = storedRecords.get(pulled.id);
    const pending = session.outbox.get(pulled.id);
    const parent = storedRecords.get((stored ?? pulled).parentId ?? '');
    const { record, isRejected } = await verifyPulledRecord(
      { verifier, family, memberId, position, stored, parent, pending },
      pulled,
    );
    if (isRejected) rejectedIds.add(pulled.id);
    if (record) storedRecords.set(pulled.id, record);
    else storedRecords.delete(pulled.id);
    const identity = record ?? stored;
    if (identity) result.changedRecords.push(identity);
    // A pending edit may become a private copy, which needs the files.
    if (stored && (!pending || isPurged(pending)))
      result.unusedBlobIds.push(...listBlobIds(stored).filter((blobId) => !listBlobIds(record).includes(blobId)));
  }

  const roots = pulledRecords.filter(({ parentId }) => parentId === null);
  const children = pulledRecords.filter(({ parentId }) => parentId !== null);
  for (const records of [roots, children]) await mapInTimeSlices(session.ports, records, mergeRecord, READ_CONCURRENCY);
  return result;
}

function listBlobIds(record: StoredRecord | undefined): string[] {
  return record?.revisions.flatMap(({ body }) => body.blobIds) ?? [];
}

/** Skips an invalid key. The records that need it then fail to open, and are reported. */
async function verifyPairKeys(
  session: Session,
  family: FamilyState,
  pairKeys: readonly Signed[],
): Promise<StoreWrite[]> {
  const writes = new Map<string, StoreWrite>();
  for (const signed of pairKeys) {
    try {
      const pair = await verifyPairKey(session.verifier, family, signed);
      const key = formatPairId(pair, pair.side);
      if (pair.recipientId === session.memberId)
        writes.set(key, { table: 'pairKeys', key, value: JSON.stringify(signed) });
    } catch (error) {
      if (!(error instanceof ProtocolError)) throw error;
    }
  }
  return [...writes.values()];
}

function removeConfirmed(entry: OutboxEntry | undefined, stored: StoredRecord | undefined): OutboxEntry | undefined {
  if (!entry || !stored) return undefined;
  const confirmedHashes = new Set([...stored.grants, ...stored.revisions].map(({ hash }) => hash));
  // The server deletes what a tombstone replaces, so a confirmed tombstone also confirms the revisions before it.
  const tombstoneIndex = entry.revisions.findLastIndex(
    ({ hash, body }) => isTombstone(body) && confirmedHashes.has(hash),
  );
  const revisions = entry.revisions.slice(tombstoneIndex + 1).filter(({ hash }) => !confirmedHashes.has(hash));
  const grants = entry.grants.filter(({ hash }) => !confirmedHashes.has(hash));
  const neededBlobIds = new Set(revisions.flatMap(({ body }) => body.blobIds));
  for (const blobId of listBlobIds(stored)) neededBlobIds.delete(blobId);
  const uploads = entry.uploads.filter(({ blobId }) => neededBlobIds.has(blobId));
  return {
    ...entry,
    grants,
    revisions,
    uploads,
    schedule: grants.length + revisions.length > 0 ? entry.schedule : null,
  };
}
