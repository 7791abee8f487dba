import { type Clock, MINUTE_MS } from '@vault/core';
import type { Directory } from 'expo-file-system';
import { Platform, Share } from 'react-native';
import type { Exporter, OutgoingFile } from '../ports';
import type { PhoneLibraries } from './libraries';
import { createTemporaryDirectory } from './temporary-files';

/** Android closes the share sheet before the receiving app has read the file. */
const ANDROID_SHARED_FILE_LIFETIME_MS = 5 * MINUTE_MS;
/** File systems allow 255 bytes, and a code point takes up to 4. */
const MAX_FILE_NAME_LENGTH = 63;
/** Not allowed in a file name, or in the `file:` URI that Android parses. */
const UNSAFE_CHARACTERS = /[/\\:*?"<>|%#^[\]\p{Cc}]/gu;

/** `name` comes from a record, so it may hold path separators. Its end is kept, for the extension. */
function sanitizeFileName(name: string): string {
  const safeName = name.replace(UNSAFE_CHARACTERS, '_');
  return (
    [...safeName]
      .slice(-MAX_FILE_NAME_LENGTH)
      .join('')
      .replace(/^[.\s]+/, '') || 'file'
  );
}

export function createPhoneExporter(libraries: PhoneLibraries, clock: Clock): Exporter {
  const { fileSystem, print, sharing } = libraries;

  async function writeFile(directory: Directory, { name, chunks }: OutgoingFile): Promise<string> {
    const file = new fileSystem.File(directory, sanitizeFileName(name));
    file.create();
    const handle = file.open(fileSystem.FileMode.WriteOnly);
    try {
      for await (const chunk of chunks) handle.writeBytes(chunk);
    } finally {
      handle.close();
    }
    return file.uri;
  }

  return {
    async shareFile(file) {
      const directory = createTemporaryDirectory(libraries);
      const deleteDirectory = () => directory.exists && directory.delete();
      try {
        await sharing.shareAsync(await writeFile(directory, file), { mimeType: file.mimeType });
      } catch (error) {
        deleteDirectory();
        throw error;
      }
      if (Platform.OS === 'android') clock.setTimer(deleteDirectory, ANDROID_SHARED_FILE_LIFETIME_MS);
      else deleteDirectory();
    },
    async shareText(message) {
      await Share.share({ message });
    },
    async printHtml(html) {
      try {
        await print.printAsync({ html });
      } catch (error) {
        // iOS rejects with this code when the user closes the print dialog.
        if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
      }
    },
  };
}
