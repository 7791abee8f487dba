import type { Bytes, FileStore } from '@vault/core';
import { clear, createStore, get, promisifyRequest, set } from 'idb-keyval';

export function createBrowserFiles(databaseName: string): FileStore {
  const store = createStore(databaseName, 'files');
  return {
    readFile: (directory, name) => get<Bytes>([directory, name], store),
    writeFile: (directory, name, bytes) => set([directory, name], bytes, store),
    deleteDirectory: (directory) =>
      store('readwrite', (files) => {
        // In IndexedDB's key order, an array sorts after every string.
        files.delete(IDBKeyRange.bound([directory], [directory, []]));
        return promisifyRequest(files.transaction);
      }),
    deleteAll: () => clear(store),
  };
}
