// The cache's files. They are no stored format: a file that does not decrypt makes the cache rebuild itself.
import { decodeUtf8, encodeUtf8 } from '@vault/crypto';
import type { Side } from '@vault/protocol';
import pMap from 'p-map';
import type { Keyring } from '../account/keyring';
import { concatLists } from '../collections';
import { KINDS } from '../kinds/registry';
import type { FileStore } from '../ports';
import { decodePage, type EncodedPage, encodePage } from './page-encoding';
import type { VaultRecord } from './record';

/** Increase it when `VaultRecord`, the page encoding, or a kind's schema or order changes. */
const CACHE_VERSION = 2;
const CONCURRENT_READ_COUNT = 8;

/** Every record of a side at one moment, in list order, split into pages. */
export interface Snapshot {
  id: string;
  /** Snapshots alternate between two directories, so that an interrupted write leaves the previous one whole. */
  slot: 'a' | 'b';
  pageCount: number;
}

/** Names the current snapshot, and holds the records that have changed since. */
export interface Manifest {
  snapshot: Snapshot;
  changedRecords: VaultRecord[];
}

function getDirectory(side: Side, slot?: Snapshot['slot']): string {
  return slot ? `cache-${side}-${slot}` : `cache-${side}`;
}

export function listCacheDirectories(side: Side): string[] {
  return [getDirectory(side), getDirectory(side, 'a'), getDirectory(side, 'b')];
}

/** Binds a file to its name, and to everything that decides which records open. */
function getLabel(fileName: string): string {
  return ['cache', CACHE_VERSION, KINDS.map(({ name }) => name).join(','), fileName].join('/');
}

/** Reads and writes the cache of one side. A read resolves to undefined if a file is missing or damaged. */
export class CacheFiles {
  constructor(
    private readonly files: FileStore,
    private readonly keyring: Keyring,
  ) {}

  async readManifest(): Promise<Manifest | undefined> {
    const manifest = (await this.readJson('manifest')) as { snapshot: Snapshot; page: EncodedPage } | undefined;
    return manifest && { snapshot: manifest.snapshot, changedRecords: decodePage(manifest.page) };
  }

  writeManifest({ snapshot, changedRecords }: Manifest): Promise<void> {
    return this.writeJson('manifest', { snapshot, page: encodePage(changedRecords) });
  }

  async readSnapshot({ id, slot, pageCount }: Snapshot): Promise<VaultRecord[] | undefined> {
    const names = Array.from({ length: pageCount }, (_, index) => `${id}-${index}`);
    const pages = await pMap(names, (name) => this.readPage(name, slot), { concurrency: CONCURRENT_READ_COUNT });
    return pages.every((page) => page !== undefined) ? concatLists(pages) : undefined;
  }

  writeSnapshotPage({ id, slot }: Snapshot, index: number, records: readonly VaultRecord[]): Promise<void> {
    return this.writeJson(`${id}-${index}`, encodePage(records), slot);
  }

  deleteSnapshot(slot: Snapshot['slot']): Promise<void> {
    return this.files.deleteDirectory(getDirectory(this.keyring.side, slot));
  }

  readPreview(): Promise<VaultRecord[] | undefined> {
    return this.readPage('preview');
  }

  writePreview(records: readonly VaultRecord[]): Promise<void> {
    return this.writeJson('preview', encodePage(records));
  }

  private async readPage(name: string, slot?: Snapshot['slot']): Promise<VaultRecord[] | undefined> {
    const page = (await this.readJson(name, slot)) as EncodedPage | undefined;
    return page && decodePage(page);
  }

  private async readJson(name: string, slot?: Snapshot['slot']): Promise<unknown> {
    const { files, keyring } = this;
    const ciphertext = await files.readFile(getDirectory(keyring.side, slot), name);
    const plaintext =
      ciphertext && (await keyring.decryptLocalValue(getLabel(name), ciphertext).catch(() => undefined));
    return plaintext && JSON.parse(decodeUtf8(plaintext));
  }

  private async writeJson(name: string, value: object, slot?: Snapshot['slot']): Promise<void> {
    const { files, keyring } = this;
    const ciphertext = await keyring.encryptLocalValue(getLabel(name), encodeUtf8(JSON.stringify(value)));
    await files.writeFile(getDirectory(keyring.side, slot), name, ciphertext);
  }
}
