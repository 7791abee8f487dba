// Decides which encrypted files stay on the device.
import pLimit from 'p-limit';
import * as z from 'zod';
import { readDeviceSetting, writeDeviceSetting } from '../account/device-settings';
import type { StoredFile, VaultRecord } from '../records/record';
import type { Session, SessionTask } from '../session';
import { downloadFile } from './files';
import { deleteLocalBlobs, listLocalBlobs } from './local-blobs';

/** For files that can be downloaded again. Pinned and unsent files do not count toward it. */
const FILE_BUDGET_BYTES = 500 * 1024 * 1024;
const PINNED_SETTING = 'pinnedRecordIds';

export async function listPinnedRecordIds(session: Session): Promise<string[]> {
  return (await readDeviceSetting(session, PINNED_SETTING, z.array(z.string()))) ?? [];
}

/** Pinning resolves once every file is on the device. If it rejects, the pin stays and a later sync downloads them. */
export async function setRecordPinned(session: Session, record: VaultRecord, isPinned: boolean): Promise<void> {
  const otherIds = (await listPinnedRecordIds(session)).filter((id) => id !== record.id);
  await writeDeviceSetting(session, PINNED_SETTING, isPinned ? [...otherIds, record.id] : otherIds);
  if (isPinned) for (const file of record.files) await downloadFile(session, file);
}

async function listPinnedFiles(session: Session): Promise<StoredFile[]> {
  return (await listPinnedRecordIds(session)).flatMap((id) => session.records.get(id)?.files ?? []);
}

/** A queued revision needs all its files: to upload them, or for a private copy if its author has lost access. */
function listQueuedBlobIds({ outbox }: Session): string[] {
  return [...outbox.values()].flatMap(({ uploads, revisions }) => [
    ...uploads.map(({ blobId }) => blobId),
    ...revisions.flatMap(({ body }) => body.blobIds),
  ]);
}

export class OfflineFiles {
  private readonly downloadedBlobIds = new Set<string>();

  private constructor(
    private readonly session: Session,
    /** The blobs that were on the device when the session opened. No open form can hold one unsaved. */
    private readonly initialBlobIds: ReadonlySet<string>,
  ) {}

  static async open(session: Session): Promise<OfflineFiles> {
    const blobs = await listLocalBlobs(session.ports.store);
    return new OfflineFiles(session, new Set(blobs.map(({ blobId }) => blobId)));
  }

  async downloadPinnedFiles(): Promise<void> {
    for (const file of await listPinnedFiles(this.session)) {
      if (this.downloadedBlobIds.has(file.blobId)) continue;
      // A file that fails does not hold up the others, and is tried again after the next sync.
      await downloadFile(this.session, file).then(
        () => this.downloadedBlobIds.add(file.blobId),
        () => undefined,
      );
    }
  }

  /** Deletes the least recently used blobs that exceed `budgetBytes`. */
  evictBlobs(budgetBytes: number): Promise<void> {
    const { session } = this;
    // The lock keeps a blob from entering the outbox between the check and the deletion.
    return session.runExclusive(async () => {
      const blobs = await listLocalBlobs(session.ports.store);
      if (blobs.reduce((sum, { byteCount }) => sum + byteCount, 0) <= budgetBytes) return;
      const pinnedIds = (await listPinnedFiles(session)).map(({ blobId }) => blobId);
      const protectedIds = new Set([...pinnedIds, ...listQueuedBlobIds(session)]);
      const savedIds = new Set(
        session.records.listSide('vault').flatMap(({ files }) => files.map(({ blobId }) => blobId)),
      );
      const evictable = blobs
        .filter(({ blobId }) => !protectedIds.has(blobId) && (savedIds.has(blobId) || this.initialBlobIds.has(blobId)))
        .sort((a, b) => b.lastUsedAt - a.lastUsedAt);
      const evictedIds: string[] = [];
      let totalBytes = 0;
      for (const { blobId, byteCount } of evictable) {
        totalBytes += byteCount;
        if (totalBytes > budgetBytes) evictedIds.push(blobId);
      }
      await deleteLocalBlobs(session, evictedIds);
    });
  }
}

export const maintainOfflineFiles: SessionTask = (session) => {
  const opening = OfflineFiles.open(session).catch(() => undefined);
  const limit = pLimit(1);
  async function maintainFiles(): Promise<void> {
    const offlineFiles = await opening;
    await offlineFiles?.downloadPinnedFiles();
    await offlineFiles?.evictBlobs(FILE_BUDGET_BYTES);
  }
  return session.sync.subscribeToSyncs(() => {
    // A run that fails is repeated after the next sync.
    if (limit.pendingCount === 0) limit(maintainFiles).catch(() => undefined);
  });
};
