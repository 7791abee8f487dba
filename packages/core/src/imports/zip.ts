import { type Bytes, concatBytes } from '@vault/crypto';
import { Unzip, UnzipInflate, unzipSync } from 'fflate';
import { InputError } from '../errors';
import { createDamagedFileError, IMPORT_LIMITS } from './input';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** DEFLATE expands at most about 1,000 times, so one slice yields at most about 16 MiB. */
const SLICE_LENGTH = 16 * 1024;

export interface ZipContents {
  /** The names of all entries, including those that were not extracted. */
  entryNames: string[];
  files: Map<string, Bytes>;
}

export function isZip(bytes: Uint8Array): boolean {
  return ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

function assertZipLimit(value: number, limit: number): void {
  if (value > limit) throw new InputError('This file is too large once unpacked. Export fewer items at a time.');
}

function listEntryNames(bytes: Uint8Array): string[] {
  const names: string[] = [];
  unzipSync(bytes, {
    filter({ name }) {
      names.push(name);
      assertZipLimit(names.length, IMPORT_LIMITS.zipEntryCount);
      return false;
    },
  });
  return names;
}

/** Counts the inflated bytes as they stream, since the sizes that an archive declares may be false. */
function extractFiles(bytes: Uint8Array, names: ReadonlySet<string>): Map<string, Bytes> {
  const files = new Map<string, Bytes>();
  let inflatedByteCount = 0;
  const unzip = new Unzip((entry) => {
    if (!names.has(entry.name)) return;
    const chunks: Uint8Array[] = [];
    entry.ondata = (error, chunk, isFinal) => {
      if (error) throw error;
      inflatedByteCount += chunk.length;
      chunks.push(chunk);
      if (isFinal) files.set(entry.name, concatBytes(chunks));
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < bytes.length; offset += SLICE_LENGTH) {
    unzip.push(bytes.subarray(offset, offset + SLICE_LENGTH), offset + SLICE_LENGTH >= bytes.length);
    assertZipLimit(inflatedByteCount, IMPORT_LIMITS.unzippedBytes);
  }
  return files;
}

export function readZip(bytes: Uint8Array, shouldExtract: (name: string) => boolean): ZipContents {
  try {
    const entryNames = listEntryNames(bytes);
    return { entryNames, files: extractFiles(bytes, new Set(entryNames.filter(shouldExtract))) };
  } catch (error) {
    throw error instanceof InputError ? error : createDamagedFileError(error);
  }
}
