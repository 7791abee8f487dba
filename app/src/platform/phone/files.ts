import type { FileStore } from '@vault/core';
import type { PhoneLibraries } from './libraries';

export function createPhoneFiles({ fileSystem: { Directory, File, Paths }, durableFile }: PhoneLibraries): FileStore {
  // The system may empty the cache directory, which would lose chunks that are not uploaded yet.
  const root = new Directory(Paths.document, 'encrypted-files');

  function deleteDirectory(...path: string[]): Promise<void> {
    return new Promise((resolve) => {
      const directory = new Directory(root, ...path);
      if (directory.exists) directory.delete();
      resolve();
    });
  }

  return {
    async readFile(directory, name) {
      const file = new File(root, directory, name);
      return file.exists ? await file.bytes() : undefined;
    },
    writeFile: (directory, name, bytes) => durableFile.writeFile(new File(root, directory, name).uri, bytes),
    deleteDirectory,
    deleteAll: () => deleteDirectory(),
  };
}
