// The STREAM construction (Hoang et al., CRYPTO 2015): each file has its own key, so the nonce is the chunk index.
// Chunks carry no header; the format version is in the manifest and in the associated data.
import { DecryptionError, NONCE_LENGTH } from './box';
import { type Context, encodeContext, FORMAT_VERSION } from './context';
import { type Bytes, decodeBase64, encodeBase64, type WebCrypto } from './encoding';
import { generateRandomBytes, importAesKey } from './keys';
import { getPaddedLength, padBytes } from './padding';
import { hashBytes } from './verifier';

export const FILE_CHUNK_SIZE = 1024 * 1024;

/** Bounds memory, and lets runtimes with a WebCrypto thread pool work in parallel. */
const CONCURRENT_CHUNK_COUNT = 4;

/** Everything needed to verify and decrypt a blob. Stored inside the record's encrypted content. */
export interface FileManifest {
  version: typeof FORMAT_VERSION;
  blobId: string;
  key: string;
  /** Plaintext bytes, without padding. */
  size: number;
  chunkHashes: string[];
}

export interface ByteSource {
  size: number;
  readBytes(offset: number, length: number): Promise<Bytes>;
}

function createChunkContext(blobId: string, index: number, chunkCount: number): Context {
  return ['file-chunk', blobId, index, index === chunkCount - 1 ? 'last' : 'more'];
}

function createChunkParameters(context: Context, index: number): AesGcmParams {
  const iv = new Uint8Array(NONCE_LENGTH);
  new DataView(iv.buffer).setUint32(NONCE_LENGTH - 4, index);
  return { name: 'AES-GCM', iv, additionalData: encodeContext(context) };
}

/** Stops at the first failure, and rejects only after the running calls have settled. */
async function forEachChunk(chunkCount: number, processChunk: (index: number) => Promise<void>): Promise<void> {
  let nextIndex = 0;
  const errors: unknown[] = [];
  async function runWorker(): Promise<void> {
    while (nextIndex < chunkCount && errors.length === 0) {
      await processChunk(nextIndex++).catch((error: unknown) => errors.push(error));
    }
  }
  await Promise.all(Array.from({ length: CONCURRENT_CHUNK_COUNT }, runWorker));
  if (errors.length > 0) throw errors[0];
}

/** Calls `writeChunk` once per chunk, not necessarily in index order. */
export async function encryptFile(
  crypto: WebCrypto,
  blobId: string,
  source: ByteSource,
  writeChunk: (index: number, ciphertext: Bytes) => Promise<void>,
): Promise<FileManifest> {
  const rawKey = generateRandomBytes(crypto);
  const key = await importAesKey(crypto, rawKey);
  const paddedSize = getPaddedLength(source.size);
  const chunkCount = Math.ceil(paddedSize / FILE_CHUNK_SIZE);
  const chunkHashes = new Array<string>(chunkCount);

  await forEachChunk(chunkCount, async (index) => {
    const offset = index * FILE_CHUNK_SIZE;
    const length = Math.max(0, Math.min(FILE_CHUNK_SIZE, source.size - offset));
    const bytes = await source.readBytes(offset, length);
    if (bytes.length !== length) throw new Error(`Read ${bytes.length} bytes at offset ${offset}, expected ${length}`);
    const plaintext = padBytes(bytes, Math.min(FILE_CHUNK_SIZE, paddedSize - offset), 0);
    const parameters = createChunkParameters(createChunkContext(blobId, index, chunkCount), index);
    const ciphertext = new Uint8Array(await crypto.subtle.encrypt(parameters, key, plaintext));
    chunkHashes[index] = await hashBytes(crypto, ciphertext);
    await writeChunk(index, ciphertext);
  });
  return { version: FORMAT_VERSION, blobId, key: encodeBase64(rawKey), size: source.size, chunkHashes };
}

/** Verifies and decrypts one chunk, and removes its padding. */
export type ChunkDecryptor = (index: number, ciphertext: Bytes) => Promise<Bytes>;

export async function createChunkDecryptor(crypto: WebCrypto, manifest: FileManifest): Promise<ChunkDecryptor> {
  const key = await importAesKey(crypto, decodeBase64(manifest.key));
  return async (index, ciphertext) => {
    const context = createChunkContext(manifest.blobId, index, manifest.chunkHashes.length);
    const [hash, plaintext] = await Promise.all([
      hashBytes(crypto, ciphertext),
      crypto.subtle.decrypt(createChunkParameters(context, index), key, ciphertext).catch((error: unknown) => {
        throw new DecryptionError(context, error);
      }),
    ]);
    // Every recipient knows the file key, so only the signed hash proves who wrote the chunk.
    if (hash !== manifest.chunkHashes[index]) throw new DecryptionError(context);
    return new Uint8Array(plaintext).subarray(0, Math.max(0, manifest.size - index * FILE_CHUNK_SIZE));
  };
}
