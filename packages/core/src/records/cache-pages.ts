// The cache's files. They are no stored format: a page that does not decrypt makes the cache rebuild itself.
import { decodeUtf8, encodeUtf8 } from '@vault/crypto';
import type { Side } from '@vault/protocol';
import type { Keyring } from '../account/keyring';
import { getOrCreate } from '../collections';
import { KINDS } from '../kinds/registry';
import type { FileStore } from '../ports';
import type { StoredFile, VaultRecord } from './record';

/** Increase it when `VaultRecord` or a kind's schema changes. */
const CACHE_VERSION = 1;

/** A record's page is the first hexadecimal digit of its id. */
export const PAGE_NAMES = Array.from({ length: 16 }, (_, index) => index.toString(16));

/** Repeats the newest records of a large vault, so that they can be shown before the other pages are read. */
export const PREVIEW_PAGE_NAME = 'preview';

/** Records that differ only in their row's fields. Parsing the other fields once per group halves the time to open. */
interface PageGroup {
  shared: Pick<VaultRecord, 'kind' | 'side' | 'parentId' | 'creatorId' | 'ownerId' | 'authorId' | 'sharing'>;
  rows: [
    id: string,
    revisionHash: string,
    createdAt: number,
    updatedAt: number,
    data: object,
    files: StoredFile[],
    optional?: object,
  ][];
}

function encodePage(records: readonly VaultRecord[]): PageGroup[] {
  const groups = new Map<string, PageGroup>();
  for (const { kind, side, parentId, creatorId, ownerId, authorId, sharing, ...own } of records) {
    const shared = { kind, side, parentId, creatorId, ownerId, authorId, sharing };
    const { id, revisionHash, createdAt, updatedAt, data, files, ...optional } = own;
    const row: PageGroup['rows'][number] = [id, revisionHash, createdAt, updatedAt, data, files];
    if (Object.keys(optional).length > 0) row.push(optional);
    getOrCreate(groups, JSON.stringify(shared), () => ({ shared, rows: [] })).rows.push(row);
  }
  return [...groups.values()];
}

function decodePage(groups: readonly PageGroup[]): VaultRecord[] {
  const records: VaultRecord[] = [];
  for (const { shared, rows } of groups) {
    const { kind, side, parentId, creatorId, ownerId, authorId, sharing } = shared;
    for (const [id, revisionHash, createdAt, updatedAt, data, files, optional] of rows) {
      const record = {
        id,
        kind,
        side,
        parentId,
        creatorId,
        ownerId,
        authorId,
        sharing,
        revisionHash,
        createdAt,
        updatedAt,
        data,
        files,
      };
      records.push(optional ? { ...record, ...optional } : record);
    }
  }
  return records;
}

export function getPageName(recordId: string): string {
  return recordId.charAt(0);
}

export function getCacheDirectory(side: Side): string {
  return `cache-${side}`;
}

/** Binds a page to everything that decides which records open. */
function getPageLabel(pageName: string): string {
  return ['cache', CACHE_VERSION, KINDS.map(({ name }) => name).join(','), pageName].join('/');
}

export async function readPage(
  files: FileStore,
  keyring: Keyring,
  pageName: string,
): Promise<VaultRecord[] | undefined> {
  const ciphertext = await files.readFile(getCacheDirectory(keyring.side), pageName);
  const plaintext =
    ciphertext && (await keyring.decryptLocalValue(getPageLabel(pageName), ciphertext).catch(() => undefined));
  return plaintext && decodePage(JSON.parse(decodeUtf8(plaintext)) as PageGroup[]);
}

export async function writePage(
  files: FileStore,
  keyring: Keyring,
  pageName: string,
  records: readonly VaultRecord[],
): Promise<void> {
  const ciphertext = await keyring.encryptLocalValue(
    getPageLabel(pageName),
    encodeUtf8(JSON.stringify(encodePage(records))),
  );
  await files.writeFile(getCacheDirectory(keyring.side), pageName, ciphertext);
}
