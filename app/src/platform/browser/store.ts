import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import type { DeviceStore } from '@vault/core';
import IncrementalIndexedDbAdapter from 'lokijs/src/incremental-indexeddb-adapter';
import { createWatermelonStore, WATERMELON_SCHEMA } from '../watermelon-store';

/**
 * Left to itself, WatermelonDB falls back to memory when IndexedDB is unavailable, and deletes a database that is
 * empty or whose schema is newer than the app's. Either could lose unsynced edits without an error.
 */
class NonDeletingAdapter extends IncrementalIndexedDbAdapter {
  override deleteDatabase(_name: string, callback: () => void): void {
    callback();
  }
}

interface LokiInternals {
  _driver: { loki: { saveDatabase(callback: (error?: unknown) => void): void } };
}

/**
 * WatermelonDB resolves a write before LokiJS has saved it to IndexedDB, and has no public way to wait for that.
 * The library's version is pinned for this private call, and a browser test kills the page right after a save.
 */
function saveToIndexedDb(adapter: LokiJSAdapter): Promise<void> {
  return new Promise((resolve, reject) => {
    (adapter as unknown as LokiInternals)._driver.loki.saveDatabase((error) => {
      if (error) reject(new Error('IndexedDB refused the write', { cause: error }));
      else resolve();
    });
  });
}

export interface BrowserStore extends DeviceStore {
  /** Drops the in-memory copy, so that the next call loads what IndexedDB holds. */
  unload(): void;
}

/** Loads on first use, which must come after this tab has acquired the instance lock. */
export function createBrowserStore(databaseName: string): BrowserStore {
  let loaded: { adapter: LokiJSAdapter; store: DeviceStore } | undefined;

  function load() {
    if (!loaded) {
      const extraLokiOptions = { autosave: false, adapter: new NonDeletingAdapter() };
      const adapter = new LokiJSAdapter({
        dbName: databaseName,
        schema: WATERMELON_SCHEMA,
        useWebWorker: false,
        useIncrementalIndexedDB: true,
        extraLokiOptions,
      });
      loaded = { adapter, store: createWatermelonStore(adapter) };
    }
    return loaded;
  }

  function unload(): void {
    loaded = undefined;
  }

  function writeDurably(write: (store: DeviceStore) => Promise<void>): Promise<void> {
    return navigator.locks.request(`${databaseName}-write`, async () => {
      const { adapter, store } = load();
      try {
        await write(store);
        await saveToIndexedDb(adapter);
      } catch (error) {
        // Otherwise the failed write would stay in memory, and a later save would persist it.
        unload();
        throw error;
      }
    });
  }

  return {
    unload,
    readRows: (table, keys) => load().store.readRows(table, keys),
    readTable: (table) => load().store.readTable(table),
    writeRows: (writes) => writeDurably((store) => store.writeRows(writes)),
    deleteAll: () => writeDurably((store) => store.deleteAll()),
  };
}
