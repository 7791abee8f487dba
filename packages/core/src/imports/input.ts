import type { Bytes } from '@vault/crypto';
import { LIMITS } from '@vault/protocol';
import { InputError } from '../errors';
import { assertFileFits, type FileSource } from '../files/files';

export const IMPORT_LIMITS = {
  recordCount: 50_000,
  lineCount: 1_000_000,
  /** JSON values, CSV cells or vCard parameters. */
  valueCount: 2_000_000,
  /** An attribute counts as a tag. */
  xmlTagCount: 1_000_000,
  nestingDepth: 64,
  zipEntryCount: 10_000,
  unzippedBytes: LIMITS.fileBytes,
} as const;

export function createDamagedFileError(cause?: unknown): InputError {
  return new InputError('This file is damaged or incomplete. Export it again, then choose the new file.', { cause });
}

/** Rejects an oversized file before reading any of it. */
export async function readImportFile(source: FileSource): Promise<Bytes> {
  assertFileFits(source);
  if (source.size === 0) throw new InputError('This file is empty. Export it again, then choose the new file.');
  return source.readBytes(0, source.size);
}

/** Strict UTF-8: a replacement character would silently corrupt a password or a name. */
export function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new InputError(
      'This file isn’t saved as UTF-8 text. Save it again as UTF-8 (in a spreadsheet, as “CSV UTF-8”).',
      { cause },
    );
  }
}

export function assertRecordCount(recordCount: number): void {
  if (recordCount > IMPORT_LIMITS.recordCount)
    throw new InputError(
      `This file has more than ${IMPORT_LIMITS.recordCount.toLocaleString()} items. Split it into smaller files.`,
    );
}

/** Parsed text takes many times its size in memory, so its parts are counted first. `separator` has the g flag. */
export function assertSeparatorCount(text: string, separator: RegExp, maxCount: number): void {
  const pattern = new RegExp(separator);
  for (let count = 1; pattern.test(text); count++) {
    if (count > maxCount) throw new InputError('This file has too many lines or values. Split it into smaller files.');
  }
}

export function assertLineCount(text: string, maxCount: number = IMPORT_LIMITS.lineCount): void {
  assertSeparatorCount(text, /\r\n?|\n/g, maxCount);
}

export function assertNestingDepth(depth: number): void {
  if (depth > IMPORT_LIMITS.nestingDepth)
    throw new InputError('This file has too many levels inside one another to be a real export.');
}

/** Runs before `JSON.parse`, whose recursion can overflow the stack. */
function assertJsonDepth(text: string): void {
  let depth = 0;
  let isInString = false;
  for (let index = 0; index < text.length; index++) {
    const character = text[index];
    if (character === '\\') index++;
    else if (character === '"') isInString = !isInString;
    else if (isInString) continue;
    else if (character === '[' || character === '{') assertNestingDepth(++depth);
    else if (character === ']' || character === '}') depth--;
  }
}

export function parseJson(text: string): unknown {
  assertSeparatorCount(text, /[,[{]/g, IMPORT_LIMITS.valueCount);
  assertJsonDepth(text);
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw createDamagedFileError(cause);
  }
}
