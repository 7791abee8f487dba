// Streams uncompressed ZIP entries, as in PKWARE's APPNOTE.TXT, section 4.3. fflate cannot write the Zip64 records
// that an archive needs above 4 GiB or 65,535 entries.
import { type Bytes, concatBytes, encodeUtf8 } from '@vault/crypto';
import crc32 from 'crc-32';

export const ZIP_SIGNATURES = {
  localHeader: 0x04034b50,
  dataDescriptor: 0x08074b50,
  centralHeader: 0x02014b50,
  zip64End: 0x06064b50,
  zip64Locator: 0x07064b50,
  end: 0x06054b50,
} as const;

const MAX_UINT16 = 0xffff;
const MAX_UINT32 = 0xffffffff;
const BASE_VERSION = 20;
const ZIP64_VERSION = 45;
/** Info-ZIP converts the names of entries that were made on MS-DOS from a legacy code page. */
const MADE_BY_UNIX = (3 << 8) | ZIP64_VERSION;
/** Bit 3: a data descriptor follows the data. Bit 11: the name is UTF-8. */
const FLAGS = (1 << 3) | (1 << 11);
const METHOD_STORED = 0;
const OWNER_ONLY_FILE_ATTRIBUTES = 0o100600 * 2 ** 16;
const ZIP64_EXTRA_ID = 1;
const ZIP64_END_REMAINING_LENGTH = 44;

/** One entry is smaller than 4 GiB. */
export interface ZipEntry {
  path: string;
  chunks: AsyncIterable<Bytes> | Iterable<Bytes>;
}

interface EntryMetadata {
  name: Bytes;
  dosTime: number;
  checksum: number;
  size: number;
  offset: number;
}

type Field = [byteLength: number, value: number];

function encodeLittleEndian(fields: readonly Field[]): Bytes {
  const bytes: number[] = [];
  for (const [byteLength, value] of fields) {
    for (let index = 0; index < byteLength; index++) bytes.push(Math.floor(value / 256 ** index) % 256);
  }
  return new Uint8Array(bytes);
}

/** `localTime` is `YYYY-MM-DDTHH:mm:ss`. */
function toDosTime(localTime: string): number {
  const [year = 0, month = 0, day = 0, hour = 0, minute = 0] = localTime.split(/\D/).map(Number);
  const date = (Math.max(0, year - 1980) << 9) | (month << 5) | day;
  return date * 2 ** 16 + ((hour << 11) | (minute << 5));
}

function listSizeFields({ checksum, size }: EntryMetadata): Field[] {
  return [
    [4, checksum >>> 0],
    [4, size],
    [4, size],
  ];
}

function listCommonFields(entry: EntryMetadata, extraLength: number): Field[] {
  return [
    [2, extraLength > 0 ? ZIP64_VERSION : BASE_VERSION],
    [2, FLAGS],
    [2, METHOD_STORED],
    [4, entry.dosTime],
    ...listSizeFields(entry),
    [2, entry.name.length],
    [2, extraLength],
  ];
}

function encodeLocalHeader(entry: EntryMetadata): Bytes {
  return concatBytes([
    encodeLittleEndian([[4, ZIP_SIGNATURES.localHeader], ...listCommonFields(entry, 0)]),
    entry.name,
  ]);
}

function encodeCentralHeader(entry: EntryMetadata): Bytes {
  const zip64Fields: Field[] = [
    [2, ZIP64_EXTRA_ID],
    [2, 8],
    [8, entry.offset],
  ];
  const extra = encodeLittleEndian(entry.offset >= MAX_UINT32 ? zip64Fields : []);
  const header = encodeLittleEndian([
    [4, ZIP_SIGNATURES.centralHeader],
    [2, MADE_BY_UNIX],
    ...listCommonFields(entry, extra.length),
    [6, 0], // Comment length, disk number and internal attributes.
    [4, OWNER_ONLY_FILE_ATTRIBUTES],
    [4, Math.min(entry.offset, MAX_UINT32)],
  ]);
  return concatBytes([header, entry.name, extra]);
}

function encodeEndRecords(entryCount: number, directoryOffset: number, directorySize: number): Bytes {
  const zip64Fields: Field[] = [
    [4, ZIP_SIGNATURES.zip64End],
    [8, ZIP64_END_REMAINING_LENGTH],
    [2, MADE_BY_UNIX],
    [2, ZIP64_VERSION],
    [8, 0], // Two disk numbers.
    [8, entryCount],
    [8, entryCount],
    [8, directorySize],
    [8, directoryOffset],
    [4, ZIP_SIGNATURES.zip64Locator],
    [4, 0], // Disk number.
    [8, directoryOffset + directorySize],
    [4, 1], // Disk count.
  ];
  const needsZip64 = entryCount >= MAX_UINT16 || directoryOffset >= MAX_UINT32;
  return encodeLittleEndian([
    ...(needsZip64 ? zip64Fields : []),
    [4, ZIP_SIGNATURES.end],
    [4, 0], // Two disk numbers.
    [2, Math.min(entryCount, MAX_UINT16)],
    [2, Math.min(entryCount, MAX_UINT16)],
    [4, directorySize],
    [4, Math.min(directoryOffset, MAX_UINT32)],
    [2, 0], // Comment length.
  ]);
}

export async function* writeZip(
  entries: AsyncIterable<ZipEntry> | Iterable<ZipEntry>,
  localTime: string,
): AsyncGenerator<Bytes, void> {
  const dosTime = toDosTime(localTime);
  const centralHeaders: Bytes[] = [];
  let offset = 0;
  for await (const { path, chunks } of entries) {
    const entry: EntryMetadata = { name: encodeUtf8(path), dosTime, checksum: 0, size: 0, offset };
    const localHeader = encodeLocalHeader(entry);
    yield localHeader;
    for await (const chunk of chunks) {
      entry.checksum = crc32.buf(chunk, entry.checksum);
      entry.size += chunk.length;
      yield chunk;
    }
    const descriptor = encodeLittleEndian([[4, ZIP_SIGNATURES.dataDescriptor], ...listSizeFields(entry)]);
    yield descriptor;
    centralHeaders.push(encodeCentralHeader(entry));
    offset += localHeader.length + entry.size + descriptor.length;
  }
  const directory = concatBytes(centralHeaders);
  yield directory;
  yield encodeEndRecords(centralHeaders.length, offset, directory.length);
}
