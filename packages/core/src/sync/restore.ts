import { hasErrorCode, restoreAccountRoute, restoreRecordsRoute } from '@vault/protocol';
import { createAccountWrite, readAccountRow, type SyncPosition } from '../account/stored-account';
import { requestReminderRestore } from '../calendar/top-up';
import { VaultError } from '../errors';
import { listLocalBlobs } from '../files/local-blobs';
import { readAllStoredRecords, type StoredRecord } from '../records/stored-record';
import type { Session } from '../session';
import { createWriteBatches, type SidedWrite } from './batches';
import { uploadBlobs } from './upload';

function toRestoreWrite({ id, side, parentId, grants, revisions }: StoredRecord): SidedWrite {
  return {
    side,
    write: {
      recordId: id,
      parentId,
      grants: grants.map(({ signed }) => signed),
      revisions: revisions.map(({ signed, receivedAt, content }) => ({
        signed,
        receivedAt: receivedAt ?? undefined,
        ciphertext: content?.ciphertext ?? null,
        wraps: content ? [content.wrap] : [],
      })),
      schedule: null,
    },
  };
}

function updatePosition(session: Session, changes: Partial<SyncPosition>): Promise<void> {
  return session.runExclusive(async () => {
    const position = { ...session.syncPosition, ...changes };
    await session.ports.store.writeRows([createAccountWrite('syncPosition', position)]);
    session.syncPosition = position;
  });
}

/** Uploads what a server restored from an older backup has lost: the log and account, then records, then files. */
export async function restoreServer(session: Session): Promise<void> {
  const { api, ports } = session;
  const { cursor } = session.syncPosition;
  const backup = await readAccountRow(ports.store, 'serverBackup');
  if (!cursor || !backup) throw new VaultError('server-untrusted', 'The server lost this device before its first sync');
  const logEntries = session.family.getValue().entries.map(({ signed }) => signed);
  await api.call(restoreAccountRoute, { backup, cursor, logEntries }).catch((error: unknown) => {
    throw hasErrorCode(error, 'forbidden', 'stale')
      ? new VaultError('server-untrusted', "The server's log is older than this device's", error)
      : error;
  });

  const records = [...(await readAllStoredRecords(ports.store)).values()];
  for (const batch of await createWriteBatches(ports.store, records.map(toRestoreWrite)))
    await api.call(restoreRecordsRoute, batch);
  const blobIds = new Set(
    records.flatMap(({ revisions }) => revisions.flatMap(({ body, content }) => (content ? body.blobIds : []))),
  );
  await uploadBlobs(
    api,
    ports.files,
    (await listLocalBlobs(ports.store)).filter(({ blobId }) => blobIds.has(blobId)),
  );
  await requestReminderRestore(session);
  // Until here the server keeps refusing the lost cursor, so an interrupted restore starts again by itself.
  await updatePosition(session, { since: 0, after: null, cursor: null });
}
