/** A code point takes up to 4 bytes. This fits 255 bytes per name, and Windows' 260 characters per path. */
const MAX_NAME_LENGTH = 50;
/** Reserved on some file system, invisible, or not encodable as UTF-8. */
const UNSAFE_CHARACTERS = /[/\\:*?"<>|\p{Cc}\p{Cf}\p{Cs}]/gu;
const EXTENSION_PATTERN = /\.[a-z0-9]{1,8}$/i;

/** The number makes a name unique on case-insensitive file systems, and keeps it from being ".." or "CON". */
function formatName(index: number, text: string): string {
  const safeText = [...text.replace(UNSAFE_CHARACTERS, '_')].slice(0, MAX_NAME_LENGTH).join('');
  return `${index + 1} ${safeText}`.replace(/[.\s]+$/, '');
}

export function formatDirectoryPath(recordIndex: number, title: string): string {
  return `files/${formatName(recordIndex, title)}`;
}

export function formatFileName(fileIndex: number, name: string): string {
  const extension = EXTENSION_PATTERN.exec(name)?.[0] ?? '';
  return formatName(fileIndex, name.replace(EXTENSION_PATTERN, '')) + extension;
}
