import {
  getCurrentGeneration,
  getLogHead,
  hasErrorCode,
  LIMITS,
  listRecipients,
  ProtocolError,
  pushRoute,
} from '@vault/protocol';
import { splitIntoBatches } from '../collections';
import { isVaultError } from '../errors';
import { buildLocalRecord, readWithParents } from '../records/local-record';
import { hasMessages, type OutboxEntry } from '../records/outbox';
import type { Session } from '../session';
import { createWriteBatches, type SidedWrite, toRecordWrite } from './batches';
import { classifyEntry } from './reconcile';
import { isDueForReencryption, reencryptRecord } from './reencrypt';
import { uploadBlobs } from './upload';

export interface PushResult {
  acceptedCount: number;
  errorsByRecordId: Map<string, unknown>;
}

/** Builds the writes that are ready, with wraps only for the current keys of the current recipients. */
async function prepareWrites(session: Session, entries: readonly OutboxEntry[]): Promise<SidedWrite[]> {
  const family = session.family.getValue();
  const storedRecords = await readWithParents(
    session,
    entries.map(({ id }) => id),
  );
  return entries.flatMap((entry) => {
    const local = buildLocalRecord(session, entry.id, storedRecords);
    // A child waits for its parent's grants, or another reader could wrap it for a member who is being removed.
    const isWaitingForParent = Boolean(entry.parentId && session.outbox.get(entry.parentId)?.grants.length);
    if (!local || isWaitingForParent || classifyEntry(session, entry, local) !== 'ready') return [];
    const generations = new Map(
      listRecipients(family, local.audience).map((member) => [member.id, getCurrentGeneration(member)]),
    );
    return [
      toRecordWrite(
        entry,
        ({ recipientId, recipientGeneration }) => generations.get(recipientId) === recipientGeneration,
      ),
    ];
  });
}

async function pushEntries(session: Session, entries: readonly OutboxEntry[], result: PushResult): Promise<void> {
  const logHead = getLogHead(session.family.getValue()).hash;
  const writes = await session.runExclusive(() => prepareWrites(session, entries));
  for (const batch of await createWriteBatches(session.ports.store, writes)) {
    const { rejections } = await session.api.call(pushRoute, { ...batch, logHead });
    for (const { recordId, code, message } of rejections)
      result.errorsByRecordId.set(recordId, new ProtocolError(code, message));
    result.acceptedCount += batch.writes.length - rejections.length;
  }
}

/** Sends the outbox. A failure of one record's files or write is recorded, and holds up no other record. */
export async function pushOutbox(session: Session): Promise<PushResult> {
  const result: PushResult = { acceptedCount: 0, errorsByRecordId: new Map() };
  async function isolateFailure({ id }: OutboxEntry, run: () => Promise<void>): Promise<void> {
    try {
      await run();
    } catch (error) {
      if (
        isVaultError(error, 'server-unreachable', 'cancelled') ||
        hasErrorCode(error, 'unauthenticated', 'device-revoked')
      )
        throw error;
      result.errorsByRecordId.set(id, error);
    }
  }

  for (const entry of [...session.outbox.values()].filter((candidate) => isDueForReencryption(session, candidate))) {
    await isolateFailure(entry, () => reencryptRecord(session, entry));
  }
  const entries = [...session.outbox.values()].filter(hasMessages);
  for (const step of splitIntoBatches(
    entries.filter(({ uploads }) => uploads.length === 0),
    LIMITS.writesPerPush,
  )) {
    await pushEntries(session, step, result);
  }
  for (const entry of entries.filter(({ uploads }) => uploads.length > 0)) {
    await isolateFailure(entry, async () => {
      await uploadBlobs(session.api, session.ports.files, entry.uploads, (fraction) =>
        session.sync.reportUploadProgress(entry.id, fraction),
      );
      await pushEntries(session, [entry], result);
    });
  }
  return result;
}
