import type { Bytes, ClientPorts, DeviceStore, FileStore, StoreTable } from '@vault/core';
import { type DBSchema, type IDBPDatabase, type IDBPObjectStore, openDB, type StoreNames } from 'idb';

interface Schema extends DBSchema {
  rows: { key: [table: StoreTable, key: string]; value: string };
  files: { key: [directory: string, name: string]; value: Bytes };
}

type Connect = () => Promise<IDBPDatabase<Schema>>;

/** Opens the database on first use, and again after the browser has refused or closed the connection. */
function createConnector(databaseName: string): Connect {
  let connection: ReturnType<Connect> | undefined;
  return () =>
    (connection ??= openDB<Schema>(databaseName, 1, {
      upgrade(database) {
        database.createObjectStore('rows');
        database.createObjectStore('files');
      },
      terminated: () => (connection = undefined),
    }).catch((error: unknown) => {
      connection = undefined;
      throw error;
    }));
}

/** In IndexedDB's key order, an array sorts after every string. */
function createPrefixRange(prefix: string): IDBKeyRange {
  return IDBKeyRange.bound([prefix], [prefix, []]);
}

async function writeDurably<Name extends StoreNames<Schema>>(
  connect: Connect,
  storeName: Name,
  makeRequests: (store: IDBPObjectStore<Schema, [Name], Name, 'readwrite'>) => Promise<unknown>[],
): Promise<void> {
  // By default a transaction completes before the operating system has written it to the disk.
  const { store, done } = (await connect()).transaction(storeName, 'readwrite', { durability: 'strict' });
  await Promise.all([...makeRequests(store), done]);
}

function createRowStore(connect: Connect): DeviceStore {
  return {
    async readRows(table, keys) {
      const { store } = (await connect()).transaction('rows');
      const rows = await Promise.all(keys.map(async (key) => ({ key, value: await store.get([table, key]) })));
      return new Map(rows.flatMap(({ key, value }) => (value === undefined ? [] : [[key, value]])));
    },
    async readTable(table) {
      const { store } = (await connect()).transaction('rows');
      const range = createPrefixRange(table);
      const [keys, values] = await Promise.all([store.getAllKeys(range), store.getAll(range)]);
      return new Map(keys.map(([, key], index) => [key, values[index] as string]));
    },
    writeRows: (writes) =>
      writeDurably(connect, 'rows', (rows) =>
        writes.map(({ table, key, value }) =>
          value === null ? rows.delete([table, key]) : rows.put(value, [table, key]),
        ),
      ),
    deleteAll: () => writeDurably(connect, 'rows', (rows) => [rows.clear()]),
  };
}

function createFileStore(connect: Connect): FileStore {
  return {
    readFile: async (directory, name) => (await connect()).get('files', [directory, name]),
    writeFile: (directory, name, bytes) =>
      writeDurably(connect, 'files', (files) => [files.put(bytes, [directory, name])]),
    deleteDirectory: (directory) =>
      writeDurably(connect, 'files', (files) => [files.delete(createPrefixRange(directory))]),
    deleteAll: () => writeDurably(connect, 'files', (files) => [files.clear()]),
  };
}

/** Uses IndexedDB directly: WatermelonDB's browser adapter holds every row in memory, and saves it some time later. */
export function createBrowserStorage(databaseName: string): Pick<ClientPorts, 'store' | 'files'> {
  const connect = createConnector(databaseName);
  return { store: createRowStore(connect), files: createFileStore(connect) };
}
