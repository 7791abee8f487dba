// The encrypted chunks on this device, and the table that lists them.
import type { Bytes } from '@vault/crypto';
import { DAY_MS } from '@vault/protocol';
import type { DeviceStore, FileStore } from '../ports';
import type { BlobUpload } from '../records/outbox';
import type { Session } from '../session';

/** Spares a durable write each time that a list shows a thumbnail. */
const LAST_USE_PRECISION_MS = DAY_MS;

export interface LocalBlob extends BlobUpload {
  byteCount: number;
  lastUsedAt: number;
}

function parseLocalBlob(json: string): LocalBlob {
  return JSON.parse(json) as LocalBlob;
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
  return [...(await store.readTable('blobs')).values()].map(parseLocalBlob);
}

export async function markBlobUsed({ ports }: Session, blob: Omit<LocalBlob, 'lastUsedAt'>): Promise<void> {
  const row: LocalBlob = { ...blob, lastUsedAt: ports.clock.getTime() };
  const previous = (await ports.store.readRows('blobs', [blob.blobId])).get(blob.blobId);
  if (previous && Math.abs(row.lastUsedAt - parseLocalBlob(previous).lastUsedAt) < LAST_USE_PRECISION_MS) return;
  await ports.store.writeRows([{ table: 'blobs', key: blob.blobId, value: JSON.stringify(row) }]);
}

export async function deleteLocalBlobs({ ports }: Session, blobIds: readonly string[]): Promise<void> {
  const uniqueIds = [...new Set(blobIds)];
  if (uniqueIds.length === 0) return;
  for (const blobId of uniqueIds) await ports.files.deleteDirectory(getBlobDirectory(blobId));
  await ports.store.writeRows(uniqueIds.map((key) => ({ table: 'blobs', key, value: null })));
}
