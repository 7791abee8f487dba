import { type Bytes, concatBytes, decodeUtf8 } from '@vault/crypto';
import { assertArchiveLimit, createDamagedArchiveError } from './format';
import { ZIP_SIGNATURES } from './zip-writer';

const LOCAL_HEADER = { length: 30, methodOffset: 8, nameLengthOffset: 26, extraLengthOffset: 28 } as const;
const DATA_DESCRIPTOR_LENGTH = 16;
const LINE_FEED = 0x0a;

/**
 * Reads the output of `writeZip` from start to end. The caller supplies each entry's length: a search for the data
 * descriptor would stop early in a file that is itself a ZIP. Nothing is inflated, so nothing can expand.
 */
export class ZipReader {
  private buffer: Bytes = new Uint8Array(0);

  /** `onRead` receives the length of each chunk before it is used, and may throw to stop reading. */
  constructor(
    private readonly chunks: AsyncGenerator<Bytes, void>,
    private readonly onRead: (byteCount: number) => void,
  ) {}

  /** Returns the path of the next entry, or undefined if no uncompressed entry starts here. */
  async readEntryStart(): Promise<string | undefined> {
    const header = await this.readView(LOCAL_HEADER.length);
    const isLocalHeader = header.getUint32(0, true) === ZIP_SIGNATURES.localHeader;
    if (!isLocalHeader || header.getUint16(LOCAL_HEADER.methodOffset, true) !== 0) return undefined;
    const name = await this.readBytes(header.getUint16(LOCAL_HEADER.nameLengthOffset, true));
    await this.readBytes(header.getUint16(LOCAL_HEADER.extraLengthOffset, true));
    return decodeUtf8(name);
  }

  /** The checksum is not compared, since age has authenticated the bytes. */
  async readEntryEnd(): Promise<void> {
    const descriptor = await this.readView(DATA_DESCRIPTOR_LENGTH);
    if (descriptor.getUint32(0, true) !== ZIP_SIGNATURES.dataDescriptor) throw createDamagedArchiveError();
  }

  async readBytes(length: number): Promise<Bytes> {
    const bytes = new Uint8Array(length);
    for (let offset = 0; offset < length;) {
      await this.fillBuffer();
      const part = this.takeBytes(length - offset);
      bytes.set(part, offset);
      offset += part.length;
    }
    return bytes;
  }

  async readLine(maxLength: number): Promise<Bytes> {
    const parts: Bytes[] = [];
    for (let length = 0; ;) {
      await this.fillBuffer();
      const index = this.buffer.indexOf(LINE_FEED);
      const part = this.takeBytes(index < 0 ? this.buffer.length : index + 1);
      parts.push(part);
      length += part.length;
      assertArchiveLimit(length, maxLength);
      if (index >= 0) return concatBytes(parts);
    }
  }

  async skipToEnd(): Promise<void> {
    for await (const chunk of this.chunks) this.onRead(chunk.length);
  }

  private async readView(length: number): Promise<DataView> {
    return new DataView((await this.readBytes(length)).buffer);
  }

  private async fillBuffer(): Promise<void> {
    while (this.buffer.length === 0) {
      const { done, value } = await this.chunks.next();
      if (done) throw createDamagedArchiveError();
      this.onRead(value.length);
      this.buffer = value;
    }
  }

  private takeBytes(maxLength: number): Bytes {
    const part = this.buffer.subarray(0, maxLength);
    this.buffer = this.buffer.subarray(part.length);
    return part;
  }
}
