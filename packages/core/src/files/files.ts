import {
  type Bytes,
  type ByteSource,
  createChunkDecryptor,
  DecryptionError,
  encryptFile,
  FILE_CHUNK_SIZE,
} from '@vault/crypto';
import { LIMITS } from '@vault/protocol';
import { pMapIterable } from 'p-map';
import { assertNotAborted, VaultError } from '../errors';
import { generateId } from '../random';
import type { ProgressOptions } from '../records/create';
import type { StoredFile } from '../records/record';
import type { Session } from '../session';
import { deleteLocalBlobs, markBlobUsed, readLocalChunk, writeLocalChunk } from './local-blobs';

const CONCURRENT_CHUNK_COUNT = 4;

/** A file outside the vault, read one range at a time. */
export interface FileSource extends ByteSource {
  name: string;
  mimeType: string;
}

export function createBytesSource(name: string, mimeType: string, bytes: Bytes): FileSource {
  return {
    name,
    mimeType,
    size: bytes.length,
    readBytes: (offset, length) => Promise.resolve(bytes.subarray(offset, offset + length)),
  };
}

export function assertFileFits({ size }: Pick<FileSource, 'size'>): void {
  if (size > LIMITS.fileBytes)
    throw new VaultError('file-too-large', `The file has ${size} bytes; the limit is ${LIMITS.fileBytes}`);
}

function markFileUsed(session: Session, { blobId, chunkHashes, size }: StoredFile): Promise<void> {
  return markBlobUsed(session, { blobId, chunkCount: chunkHashes.length, byteCount: size });
}

/** Encrypts `source` onto the device. The upload starts when a record that lists the result is saved. */
export async function importFile(
  session: Session,
  source: FileSource,
  { onProgress, signal }: ProgressOptions = {},
): Promise<StoredFile> {
  assertFileFits(source);
  const { crypto, files } = session.ports;
  const blobId = generateId(crypto);
  let writtenByteCount = 0;
  try {
    const manifest = await encryptFile(crypto, blobId, source, async (index, chunk) => {
      assertNotAborted(signal);
      await writeLocalChunk(files, blobId, index, chunk);
      writtenByteCount += chunk.length;
      onProgress?.(Math.min(1, writtenByteCount / source.size));
    });
    const file = { id: generateId(crypto), name: source.name, mimeType: source.mimeType, ...manifest };
    await markFileUsed(session, file);
    return file;
  } catch (error) {
    await deleteLocalBlobs(session, [blobId]);
    throw error;
  }
}

/** Returns one verified chunk of plaintext. A downloaded chunk is kept on the device only after it has been verified. */
type ChunkReader = (index: number) => Promise<Bytes>;

async function createChunkReader({ ports, api }: Session, file: StoredFile): Promise<ChunkReader> {
  const decryptChunk = await createChunkDecryptor(ports.crypto, file);
  return async (index) => {
    const local = await readLocalChunk(ports.files, file.blobId, index);
    const localPlaintext = local && (await decryptChunk(index, local).catch(() => undefined));
    if (localPlaintext) return localPlaintext;
    const downloaded = await api.downloadChunk(file.blobId, index);
    const plaintext = await decryptChunk(index, downloaded).catch((error: unknown) => {
      throw error instanceof DecryptionError
        ? new VaultError('file-damaged', `Chunk ${index} of blob ${file.blobId} failed verification`, error)
        : error;
    });
    // Keeping a copy is optional: a full device can still show the file.
    await writeLocalChunk(ports.files, file.blobId, index, downloaded).catch(() => undefined);
    return plaintext;
  };
}

/** Yields the plaintext in order, in chunks of at most 1 MiB, and reads a few chunks ahead. */
export async function* streamFile(session: Session, file: StoredFile): AsyncGenerator<Bytes> {
  await markFileUsed(session, file).catch(() => undefined);
  const readChunk = await createChunkReader(session, file);
  yield* pMapIterable(file.chunkHashes.keys(), readChunk, { concurrency: CONCURRENT_CHUNK_COUNT });
}

export async function readFile(
  session: Session,
  file: StoredFile,
  { onProgress, signal }: ProgressOptions = {},
): Promise<Bytes> {
  assertNotAborted(signal);
  const bytes = new Uint8Array(file.size);
  let offset = 0;
  for await (const chunk of streamFile(session, file)) {
    assertNotAborted(signal);
    bytes.set(chunk, offset);
    offset += FILE_CHUNK_SIZE;
    onProgress?.(Math.min(1, offset / file.size));
  }
  return bytes;
}

/** Downloads the chunks that the device lacks. */
export async function downloadFile(session: Session, file: StoredFile): Promise<void> {
  await markFileUsed(session, file);
  const readChunk = await createChunkReader(session, file);
  for (const index of file.chunkHashes.keys()) {
    if (!(await readLocalChunk(session.ports.files, file.blobId, index))) await readChunk(index);
  }
}

/** Re-encrypts a file into a new blob under a new key. The copy keeps `file.id`. */
export async function copyFile(session: Session, file: StoredFile): Promise<StoredFile> {
  await markFileUsed(session, file);
  const readChunk = await createChunkReader(session, file);
  const { name, mimeType, size } = file;
  const copy = await importFile(session, {
    name,
    mimeType,
    size,
    readBytes: (offset) => readChunk(offset / FILE_CHUNK_SIZE),
  });
  return { ...file, ...copy, id: file.id };
}
