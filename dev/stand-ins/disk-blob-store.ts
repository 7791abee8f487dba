import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { BlobStore } from '@vault/server';

export function createDiskBlobStore(directory: string): BlobStore {
  return {
    async putChunk(key, bytes) {
      const path = join(directory, key);
      const temporaryPath = `${path}.${randomUUID()}`;
      await mkdir(dirname(path), { recursive: true });
      await writeFile(temporaryPath, bytes);
      await rename(temporaryPath, path);
    },
    async getChunk(key) {
      try {
        return await readFile(join(directory, key));
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return undefined;
        throw error;
      }
    },
    async deleteChunks(keys) {
      await Promise.all(keys.map((key) => rm(join(directory, key), { force: true })));
    },
  };
}
