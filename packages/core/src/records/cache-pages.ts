// The cache's files. They are no stored format: a page that does not decrypt makes the cache rebuild itself.
import { decodeUtf8, encodeUtf8 } from '@vault/crypto';
import type { Side } from '@vault/protocol';
import type { Keyring } from '../account/keyring';
import { KINDS } from '../kinds/registry';
import type { FileStore } from '../ports';
import { decodePage, encodePage, type RecordGroup } from './page-encoding';
import type { VaultRecord } from './record';

/** Increase it when `VaultRecord` or a kind's schema changes. */
const CACHE_VERSION = 1;

/** A record's page is the first hexadecimal digit of its id. */
export const PAGE_NAMES = Array.from({ length: 16 }, (_, index) => index.toString(16));

/** Repeats the newest records of a large vault, so that they can be shown before the other pages are read. */
export const PREVIEW_PAGE_NAME = 'preview';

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
  return plaintext && decodePage(JSON.parse(decodeUtf8(plaintext)) as RecordGroup[]);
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
