import { getCurrentGeneration, type RecordIdentity, type Side, SIDES } from '@vault/protocol';
import pMap from 'p-map';
import type { Keyring } from '../account/keyring';
import type { StoreWrite, Unsubscribe } from '../ports';
import { generateId } from '../random';
import type { Session } from '../session';
import { discardDamagedContent } from '../sync/damaged-content';
import { getPageName, PAGE_NAMES, readPage, writePage } from './cache-pages';
import type { ProgressOptions } from './create';
import { buildLocalRecord, readWithParents } from './local-record';
import { openRecord } from './open';
import { writePreview } from './preview';
import type { VaultRecord } from './record';
import { compareNewestFirst } from './record-index';
import { readAllStoredRecords, type StoredRecord } from './stored-record';

const FLUSH_DELAY_MS = 1_500;
const CONCURRENT_OPEN_COUNT = 64;
const RECORDS_PER_PROGRESS_REPORT = 100;

/** A row, stored atomically with a change, that names the records whose cached form the change outdates. */
export interface Invalidation {
  side: Side;
  recordIds: string[];
  write: StoreWrite;
}

interface OpenSide {
  keyring: Keyring;
  dirtyPageNames: Set<string>;
  /** Invalidation rows that are applied in memory; the next flush deletes them. */
  appliedKeys: Set<string>;
}

interface OpenedRecords {
  records: VaultRecord[];
  removedIds: string[];
}

/** Keeps `session.records` in step with the store, and saves it as encrypted pages for the next start. */
export class RecordCache {
  private readonly openSides = new Map<Side, OpenSide>();
  private cancelFlush?: Unsubscribe;

  constructor(private readonly session: Session) {}

  /** Loads a side's records, and makes `keyring` the session's key for that side. */
  openSide(keyring: Keyring, onProgress?: ProgressOptions['onProgress']): Promise<void> {
    const { session } = this;
    const { side } = keyring;
    return session.runExclusive(async () => {
      const { files, store } = session.ports;
      const [pages, rows] = await Promise.all([
        Promise.all(PAGE_NAMES.map((name) => readPage(files, keyring, name))),
        store.readTable('cacheInvalidations'),
      ]);
      const invalidations = [...rows].filter(([key]) => key.startsWith(side));
      const isIntact = pages.every((page) => page !== undefined);
      const stored = isIntact ? undefined : await readAllStoredRecords(store);
      const staleIds = stored
        ? [...stored.values(), ...session.outbox.values()].filter((record) => record.side === side).map(({ id }) => id)
        : invalidations.flatMap(([, json]) => JSON.parse(json) as string[]);
      const staleIdSet = new Set(staleIds);
      const { records, removedIds } = await this.openRecords(keyring, [...staleIdSet], stored, onProgress);
      const cached = isIntact ? ([] as VaultRecord[]).concat(...pages).filter(({ id }) => !staleIdSet.has(id)) : [];

      const dirtyPageNames = new Set(isIntact ? staleIds.map(getPageName) : PAGE_NAMES);
      this.openSides.set(side, { keyring, dirtyPageNames, appliedKeys: new Set(invalidations.map(([key]) => key)) });
      session.records.applyChanges(cached.concat(records), removedIds);
      session.keys.setValue({ ...session.keys.getValue(), [side]: keyring });
      this.scheduleFlush();
    });
  }

  /** Drops a side's key and records from memory. Unflushed changes are covered by their invalidation rows. */
  closeSide(side: Side): void {
    const { keys, records } = this.session;
    if (!this.openSides.delete(side)) return;
    if (this.openSides.size === 0) this.cancelFlush?.();
    keys.setValue({ ...keys.getValue(), [side]: undefined });
    records.applyChanges(
      [],
      records.listSide(side).map(({ id }) => id),
    );
  }

  createInvalidations(records: readonly RecordIdentity[]): Invalidation[] {
    return SIDES.flatMap((side) => {
      const recordIds = [...new Set(records.filter((record) => record.side === side).map(({ id }) => id))];
      if (recordIds.length === 0) return [];
      const key = `${side}-${generateId(this.session.ports.crypto)}`;
      return [
        { side, recordIds, write: { table: 'cacheInvalidations' as const, key, value: JSON.stringify(recordIds) } },
      ];
    });
  }

  /** Opens the invalidated records again. Those of a locked side wait for `openSide`. */
  async applyInvalidations(
    invalidations: readonly Invalidation[],
    stored?: ReadonlyMap<string, StoredRecord>,
  ): Promise<void> {
    for (const { side, recordIds, write } of invalidations) {
      const openSide = this.openSides.get(side);
      if (!openSide) continue;
      const { records, removedIds } = await this.openRecords(openSide.keyring, recordIds, stored);
      // The side may have locked while the records were being decrypted.
      if (this.openSides.get(side) !== openSide) continue;
      for (const id of recordIds) openSide.dirtyPageNames.add(getPageName(id));
      openSide.appliedKeys.add(write.key);
      this.session.records.applyChanges(records, removedIds);
      this.scheduleFlush();
    }
  }

  /** Writes the changed pages. It takes the session's lock once per page, so a save waits for one page at most. */
  async flushPages(): Promise<void> {
    const { session } = this;
    for (const [side, openSide] of [...this.openSides]) {
      const isStillOpen = () => this.openSides.get(side) === openSide;
      const appliedKeys = [...openSide.appliedKeys];
      for (const pageName of [...openSide.dirtyPageNames]) {
        await session.runExclusive(async () => {
          if (!isStillOpen() || !openSide.dirtyPageNames.has(pageName)) return;
          const records = session.records.listSide(side).filter(({ id }) => getPageName(id) === pageName);
          // Sorted pages leave the next start only a merge.
          records.sort(compareNewestFirst);
          await writePage(session.ports.files, openSide.keyring, pageName, records);
          openSide.dirtyPageNames.delete(pageName);
        });
      }
      // What outdated keys could not open must be opened again, so its invalidation rows stay.
      const hasCurrentKeys = openSide.keyring.generation === getCurrentGeneration(session.getMember());
      if (!isStillOpen() || !hasCurrentKeys || appliedKeys.length === 0) continue;
      await session.runExclusive(async () => {
        if (side === 'vault') await writePreview(session, openSide.keyring);
        await session.ports.store.writeRows(
          appliedKeys.map((key) => ({ table: 'cacheInvalidations', key, value: null })),
        );
      });
      for (const key of appliedKeys) openSide.appliedKeys.delete(key);
    }
  }

  private scheduleFlush(): void {
    this.cancelFlush?.();
    // A failed flush, as when storage is full, loses nothing: the invalidation rows stay.
    this.cancelFlush = this.session.ports.clock.setTimer(
      () => void this.flushPages().catch(() => undefined),
      FLUSH_DELAY_MS,
    );
  }

  private async openRecords(
    keyring: Keyring,
    recordIds: string[],
    stored?: ReadonlyMap<string, StoredRecord>,
    onProgress?: ProgressOptions['onProgress'],
  ): Promise<OpenedRecords> {
    const { session } = this;
    const result: OpenedRecords = { records: [], removedIds: [] };
    if (recordIds.length === 0) return result;
    const storedRecords = stored ?? (await readWithParents(session, recordIds));
    const damaged = new Map<string, string[]>();
    await pMap(
      recordIds,
      async (id) => {
        const local = buildLocalRecord(session, id, storedRecords);
        const opened = local && (await openRecord(session, keyring, local));
        if (opened?.record) result.records.push(opened.record);
        else result.removedIds.push(id);
        if (opened?.damagedHashes.length) damaged.set(id, opened.damagedHashes);
        const openedCount = result.records.length + result.removedIds.length;
        if (openedCount % RECORDS_PER_PROGRESS_REPORT === 0) onProgress?.(openedCount / recordIds.length);
      },
      { concurrency: CONCURRENT_OPEN_COUNT },
    );
    if (damaged.size > 0) await discardDamagedContent(session, storedRecords, damaged);
    return result;
  }
}
