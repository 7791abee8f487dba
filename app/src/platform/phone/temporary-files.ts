import { generateId } from '@vault/core';
import type { Directory } from 'expo-file-system';
import { Platform } from 'react-native';
import type { PhoneLibraries } from './libraries';

const TEMPORARY_DIRECTORY_NAME = 'plaintext';

/** The entries of the cache directory in which the app, or one of its libraries, keeps plaintext while it is in use. */
const PLAINTEXT_NAME_PREFIXES = [
  TEMPORARY_DIRECTORY_NAME,
  'Audio',
  'DocumentPicker',
  'ExpoAudio',
  'ImageManipulator',
  'rn_image_picker_lib_temp_',
];

/** For a library that takes a file and not bytes. The caller deletes the directory. */
export function createTemporaryDirectory({
  crypto,
  fileSystem,
}: Pick<PhoneLibraries, 'crypto' | 'fileSystem'>): Directory {
  const directory = new fileSystem.Directory(fileSystem.Paths.cache, TEMPORARY_DIRECTORY_NAME, generateId(crypto));
  directory.create({ intermediates: true });
  return directory;
}

/** Deletes the plaintext that an earlier run left behind when it was killed. */
export function deleteTemporaryFiles({ fileSystem: { Directory, File, Paths } }: PhoneLibraries): void {
  const entries = Paths.cache
    .list()
    .filter(({ name }) => PLAINTEXT_NAME_PREFIXES.some((prefix) => name.startsWith(prefix)));
  if (Platform.OS === 'ios') {
    // react-native-image-picker writes to NSTemporaryDirectory(), which is beside the document directory.
    const systemDirectory = new Directory(Paths.document.parentDirectory, 'tmp');
    if (systemDirectory.exists) entries.push(...systemDirectory.list().filter((entry) => entry instanceof File));
  }
  for (const entry of entries) entry.delete();
}

/** Keeps `bytes` in a file for as long as `readFile` runs. */
export async function withTemporaryFile<Result>(
  libraries: Pick<PhoneLibraries, 'crypto' | 'fileSystem'>,
  bytes: Uint8Array,
  readFile: (uri: string) => Promise<Result>,
): Promise<Result> {
  const directory = createTemporaryDirectory(libraries);
  try {
    const file = new libraries.fileSystem.File(directory, 'input');
    file.write(bytes);
    return await readFile(file.uri);
  } finally {
    directory.delete();
  }
}
