import { type Bytes, encodeUtf8 } from '@vault/crypto';
import { hasErrorCode } from '@vault/protocol';
import { pMapIterable } from 'p-map';
import { toLocalDay, toLocalTime } from '../days';
import { assertNotAborted, InputError, isVaultError } from '../errors';
import { downloadFile, streamFile } from '../files/files';
import type { Omission } from '../imports';
import type { ProgressOptions } from '../records/create';
import type { Session } from '../session';
import { encryptAge } from './age';
import { RECORDS_PATH } from './format';
import { INDEX_PATH, renderIndexPage } from './index-page';
import type { VaultSnapshot } from './snapshot';
import { writeZip, type ZipEntry } from './zip-writer';

const CONCURRENT_DOWNLOAD_COUNT = 4;

export class UnavailableFileError extends InputError {
  constructor({ item, reason }: Omission) {
    super(`“${item}” couldn’t be fetched, so no archive was saved. ${reason}`);
  }
}

export interface WriteArchiveOptions extends ProgressOptions {
  passphrase: string;
  /** With it, a file that cannot be fetched is skipped and reported. Without, it throws `UnavailableFileError`. */
  onFileSkipped?: (omission: Omission) => void;
}

function toFileOmission(item: string, error: unknown): Omission {
  if (isVaultError(error, 'file-damaged')) return { item, reason: 'The server’s copy is damaged.' };
  if (hasErrorCode(error, 'not-found')) return { item, reason: 'The server doesn’t have it.' };
  return { item, reason: 'It isn’t on this device, and the server didn’t send it.' };
}

function* encodeTexts(texts: Iterable<string>): Generator<Bytes> {
  for (const text of texts) yield encodeUtf8(text);
}

function* formatRecordLines({ header, records }: VaultSnapshot): Generator<string> {
  for (const value of [header, ...records]) yield `${JSON.stringify(value)}\n`;
}

/** An entry cannot be taken back once it has started, so each file is first downloaded to the device whole. */
function downloadFiles(session: Session, { files }: VaultSnapshot) {
  return pMapIterable(
    files,
    async ([path, { file, description }]) => {
      const omission = await downloadFile(session, file).then(
        () => undefined,
        (error: unknown) => toFileOmission(description, error),
      );
      return { path, file, omission };
    },
    { concurrency: CONCURRENT_DOWNLOAD_COUNT },
  );
}

async function* listEntries(
  session: Session,
  snapshot: VaultSnapshot,
  { onFileSkipped, onProgress, signal }: WriteArchiveOptions,
): AsyncGenerator<ZipEntry> {
  yield { path: RECORDS_PATH, chunks: encodeTexts(formatRecordLines(snapshot)) };

  const omissions = [...snapshot.omissions];
  const missingPaths = new Set<string>();
  let doneByteCount = 0;
  for await (const { path, file, omission } of downloadFiles(session, snapshot)) {
    assertNotAborted(signal);
    if (omission) {
      if (!onFileSkipped) throw new UnavailableFileError(omission);
      onFileSkipped(omission);
      omissions.push(omission);
      missingPaths.add(path);
    } else {
      yield { path, chunks: streamFile(session, file) };
    }
    doneByteCount += file.size;
    onProgress?.(doneByteCount / Math.max(1, snapshot.summary.fileBytes));
  }

  for (const { path, text } of snapshot.openFiles) yield { path, chunks: [encodeUtf8(text)] };
  const timeZone = session.ports.clock.getTimeZone();
  yield { path: INDEX_PATH, chunks: encodeTexts(renderIndexPage(snapshot, { timeZone, omissions, missingPaths })) };
  assertNotAborted(signal);
}

/** Nothing is read or encrypted until `chunks` is iterated. */
export function writeArchive(session: Session, snapshot: VaultSnapshot, options: WriteArchiveOptions) {
  const { exportedAt } = snapshot.header;
  const timeZone = session.ports.clock.getTimeZone();
  const zipChunks = writeZip(listEntries(session, snapshot, options), toLocalTime(exportedAt, timeZone));
  return {
    name: `family-vault-${toLocalDay(exportedAt, timeZone)}.zip.age`,
    mimeType: 'application/octet-stream',
    chunks: encryptAge(zipChunks, options.passphrase),
  };
}
