import type { Bytes, DeviceStore, FileStore } from '@vault/core';

export interface MemoryStore extends DeviceStore {
  readonly tables: Map<string, Map<string, string>>;
}

export interface MemoryFiles extends FileStore {
  readonly directories: Map<string, Map<string, Bytes>>;
}

function getGroup<Value>(groups: Map<string, Map<string, Value>>, name: string): Map<string, Value> {
  const group = groups.get(name) ?? new Map<string, Value>();
  groups.set(name, group);
  return group;
}

export function createMemoryStore(): MemoryStore {
  const tables: MemoryStore['tables'] = new Map();
  return {
    tables,
    readRows(table, keys) {
      const rows = new Map<string, string>();
      for (const key of keys) {
        const value = tables.get(table)?.get(key);
        if (value !== undefined) rows.set(key, value);
      }
      return Promise.resolve(rows);
    },
    readTable: (table) => Promise.resolve(new Map(tables.get(table))),
    writeRows(writes) {
      for (const { table, key, value } of writes) {
        if (value === null) tables.get(table)?.delete(key);
        else getGroup(tables, table).set(key, value);
      }
      return Promise.resolve();
    },
    deleteAll: () => Promise.resolve(tables.clear()),
  };
}

export function createMemoryFiles(): MemoryFiles {
  const directories: MemoryFiles['directories'] = new Map();
  return {
    directories,
    readFile: (directory, name) => Promise.resolve(directories.get(directory)?.get(name)),
    writeFile: (directory, name, bytes) => Promise.resolve(void getGroup(directories, directory).set(name, bytes)),
    deleteDirectory: (directory) => Promise.resolve(void directories.delete(directory)),
    deleteAll: () => Promise.resolve(directories.clear()),
  };
}
