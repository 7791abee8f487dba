// Only the library's stream API is used: its byte-array API needs a `Response` of a stream, which React Native lacks.
import { type Bytes, type ByteSource, decodeUtf8 } from '@vault/crypto';
import { InputError } from '../errors';
import { ARCHIVE_LIMITS, createDamagedArchiveError, createUnknownFormatError } from './format';

/** 4 MiB of memory. age's default of 18 takes 256 MiB, and adds nothing to a passphrase of 129 random bits. */
const SCRYPT_WORK_FACTOR = 12;
const READ_LENGTH = 256 * 1024;
const HEADER_PREFIX_LENGTH = 64;
const HEADER_PATTERN = /^age-encryption\.org\/v1\n-> scrypt \S{22} (\d+)\n/;

/** Hermes's stream polyfill and Safari differ in `ReadableStream.from` and async iteration, so neither is used. */
function toReadableStream(chunks: AsyncGenerator<Bytes, void>): ReadableStream<Uint8Array> {
  return new ReadableStream({
    async pull(controller) {
      const { done, value } = await chunks.next();
      if (done) controller.close();
      else controller.enqueue(value);
    },
    async cancel() {
      await chunks.return();
    },
  });
}

async function* iterateStream(stream: ReadableStream<Uint8Array>): AsyncGenerator<Bytes, void> {
  const reader = stream.getReader();
  try {
    for (let result = await reader.read(); !result.done; result = await reader.read()) yield result.value as Bytes;
  } finally {
    await reader.cancel();
  }
}

async function* readSource(source: ByteSource): AsyncGenerator<Bytes, void> {
  for (let offset = 0; offset < source.size; offset += READ_LENGTH)
    yield await source.readBytes(offset, Math.min(READ_LENGTH, source.size - offset));
}

export async function* encryptAge(
  chunks: AsyncGenerator<Bytes, void>,
  passphrase: string,
): AsyncGenerator<Bytes, void> {
  const { Encrypter } = await import('age-encryption');
  const encrypter = new Encrypter();
  encrypter.setPassphrase(passphrase);
  encrypter.setScryptWorkFactor(SCRYPT_WORK_FACTOR);
  yield* iterateStream(await encrypter.encrypt(toReadableStream(chunks)));
}

/** The library accepts a work factor of 20, with which a hostile header would allocate 1 GiB. */
async function assertSupportedHeader(source: ByteSource): Promise<void> {
  const prefix = decodeUtf8(await source.readBytes(0, Math.min(HEADER_PREFIX_LENGTH, source.size)));
  const workFactor = HEADER_PATTERN.exec(prefix)?.[1];
  if (!workFactor || Number(workFactor) > ARCHIVE_LIMITS.scryptWorkFactor) throw createUnknownFormatError();
}

/** Every yielded chunk is authentic. Truncation shows only at the end. */
export async function* decryptAge(source: ByteSource, passphrase: string): AsyncGenerator<Bytes, void> {
  await assertSupportedHeader(source);
  const { Decrypter } = await import('age-encryption');
  const decrypter = new Decrypter();
  decrypter.addPassphrase(passphrase);
  const plaintext = await decrypter.decrypt(toReadableStream(readSource(source))).catch((cause: unknown) => {
    throw new InputError(
      'That passphrase doesn’t open this archive. Check each word. If they are all right, the archive is damaged.',
      { cause },
    );
  });
  try {
    yield* iterateStream(plaintext);
  } catch (cause) {
    throw createDamagedArchiveError(cause);
  }
}
