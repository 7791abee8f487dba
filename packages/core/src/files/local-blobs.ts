// The encrypted chunks on this device, and the table that lists them.
import type { Bytes } from '@vault/crypto';
import type { DeviceStore, FileStore } from '../ports';
import type { BlobUpload } from '../records/outbox';
import type { Session } from '../session';

export interface LocalBlob extends BlobUpload {
  byteCount: number;
  lastUsedAt: number;
}

function getBlobDirectory(blobId: string): string {
  return `blob-${blobId}`;
}

export function readLocalChunk(files: FileStore, blobId: string, index: number): Promise<Bytes | undefined> {
  return files.readFile(getBlobDirectory(blobId), String(index));
}

export function writeLocalChunk(files: FileStore, blobId: string, index: number, chunk: Bytes): Promise<void> {
  return files.writeFile(getBlobDirectory(blobId), String(index), chunk);
}

export async function listLocalBlobs(store: DeviceStore): Promise<LocalBlob[]> {
  return [...(await store.readTable('blobs')).values()].map((json) => JSON.parse(json) as LocalBlob);
}

export async function markBlobUsed({ ports }: Session, blob: Omit<LocalBlob, 'lastUsedAt'>): Promise<void> {
  const row: LocalBlob = { ...blob, lastUsedAt: ports.clock.getTime() };
  await ports.store.writeRows([{ table: 'blobs', key: blob.blobId, value: JSON.stringify(row) }]);
}

export async function deleteLocalBlobs({ ports }: Session, blobIds: readonly string[]): Promise<void> {
  const uniqueIds = [...new Set(blobIds)];
  if (uniqueIds.length === 0) return;
  for (const blobId of uniqueIds) await ports.files.deleteDirectory(getBlobDirectory(blobId));
  await ports.store.writeRows(uniqueIds.map((key) => ({ table: 'blobs', key, value: null })));
}
