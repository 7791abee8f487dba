import { hasErrorCode, restoreAccountRoute, restoreRecordsRoute, type RestoreRequest } from '@vault/protocol';
import { createAccountWrite, readRestoreRequest, type SyncPosition } from '../account/stored-account';
import type { Api } from '../api';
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

/** Resolves to false if the server has lost nothing, or if its log cannot be extended to the one in `request`. */
export async function restoreAccount(api: Api, request: RestoreRequest): Promise<boolean> {
  try {
    await api.call(restoreAccountRoute, request);
    return true;
  } catch (error) {
    if (hasErrorCode(error, 'forbidden', 'stale', 'too-early')) return false;
    throw error;
  }
}

async function restoreRecords({ api, ports }: Session): Promise<void> {
  const records = [...(await readAllStoredRecords(ports.store)).values()];
  for (const batch of await createWriteBatches(ports.store, records.map(toRestoreWrite)))
    await api.call(restoreRecordsRoute, batch);
  const blobIds = new Set(
    records.flatMap(({ revisions }) => revisions.flatMap(({ body, content }) => (content ? body.blobIds : []))),
  );
  for (const blob of (await listLocalBlobs(ports.store)).filter(({ blobId }) => blobIds.has(blobId))) {
    await uploadBlobs(api, ports.files, [blob]).catch((error: unknown) => {
      // The record may have been unshared since this device's last pull.
      if (!hasErrorCode(error, 'forbidden')) throw error;
    });
  }
}

/** Uploads what a server restored from an older backup has lost: the log and account, then records, then files. */
export async function restoreServer(session: Session): Promise<void> {
  const request = await readRestoreRequest(session.ports.store);
  if (!request) throw new VaultError('server-untrusted', 'The server lost this device before its first sync');
  if (!(await restoreAccount(session.api, request)))
    throw new VaultError('server-untrusted', "The server's log is older than this device's");
  if (!session.isFormerMember()) {
    await restoreRecords(session);
    await requestReminderRestore(session);
  }
  // Until here the server keeps refusing the lost cursor, so an interrupted restore starts again by itself.
  await updatePosition(session, { since: 0, after: null, cursor: null });
}
