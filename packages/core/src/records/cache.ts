import { type RecordIdentity, type Side, SIDES } from '@vault/protocol';
import type { Keyring } from '../account/keyring';
import { waitForDelay } from '../delay';
import type { StoreWrite, Unsubscribe } from '../ports';
import { generateId } from '../random';
import type { Session } from '../session';
import { CacheFiles } from './cache-files';
import { CacheWriter } from './cache-writer';
import type { ProgressOptions } from './create';
import { openRecords } from './open-many';
import { readAllStoredRecords, type StoredRecord } from './stored-record';

const FLUSH_DELAY_MS = 1_500;
/** Lets the screen draw the preview before the snapshot occupies the thread. */
const PREVIEW_RENDER_DELAY_MS = 30;

/** A row, stored atomically with a change, that names the records whose cached form the change outdates. */
export interface Invalidation {
  side: Side;
  recordIds: string[];
  write: StoreWrite;
}

interface OpenSideOptions extends Pick<ProgressOptions, 'onProgress'> {
  /** Called for a large vault once the index holds its newest records. */
  onPreview?: () => void;
}

/** Keeps `session.records` in step with the store, and saves it as encrypted files for the next start. */
export class RecordCache {
  private readonly openSides = new Map<Side, { keyring: Keyring; writer: CacheWriter }>();
  private cancelFlush?: Unsubscribe;

  constructor(private readonly session: Session) {}

  /** Loads a side's records, and makes `keyring` the session's key for that side. */
  openSide(keyring: Keyring, { onProgress, onPreview }: OpenSideOptions = {}): Promise<void> {
    const { session } = this;
    const { side } = keyring;
    const files = new CacheFiles(session.ports.files, keyring);
    return session.runExclusive(async () => {
      const [rows, manifest, preview] = await Promise.all([
        session.ports.store.readTable('cacheInvalidations'),
        files.readManifest(),
        onPreview && files.readPreview(),
      ]);
      const invalidations = new Map([...rows].filter(([key]) => key.startsWith(side)));
      const staleIds = new Set([...invalidations.values()].flatMap((json) => JSON.parse(json) as string[]));
      if (preview?.length) {
        session.records.applyChanges(
          side,
          preview.filter(({ id }) => !staleIds.has(id)),
          [],
        );
        onPreview?.();
        await waitForDelay(session.ports.clock, PREVIEW_RENDER_DELAY_MS);
      }

      const snapshot = manifest && (await files.readSnapshot(manifest.snapshot));
      const usableManifest = snapshot && manifest;
      const opened = usableManifest
        ? await openRecords(session, keyring, [...staleIds], { onProgress })
        : await this.openAllRecords(keyring, onProgress);
      const writer = new CacheWriter(session, side, files, usableManifest);
      writer.trackChanges(opened, [...invalidations.keys()]);
      this.openSides.get(side)?.writer.close();
      this.openSides.set(side, { keyring, writer });
      const changedRecords = [...(usableManifest?.changedRecords ?? []), ...opened.records];
      session.records.loadSide(side, snapshot ?? [], changedRecords, opened.removedIds);
      session.keys.setValue({ ...session.keys.getValue(), [side]: keyring });
      this.scheduleFlush();
    });
  }

  /** Drops a side's key and records from memory. Unflushed changes are covered by their invalidation rows. */
  closeSide(side: Side): void {
    const { keys, records } = this.session;
    this.openSides.get(side)?.writer.close();
    if (!this.openSides.delete(side)) return;
    if (this.openSides.size === 0) this.cancelFlush?.();
    keys.setValue({ ...keys.getValue(), [side]: undefined });
    records.applyChanges(
      side,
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
    storedRecords?: ReadonlyMap<string, StoredRecord>,
  ): Promise<void> {
    for (const { side, recordIds, write } of invalidations) {
      const openSide = this.openSides.get(side);
      if (!openSide) continue;
      const opened = await openRecords(this.session, openSide.keyring, recordIds, { storedRecords });
      // The side may have locked while the records were being decrypted.
      if (this.openSides.get(side) !== openSide) continue;
      openSide.writer.trackChanges(opened, [write.key]);
      this.session.records.applyChanges(side, opened.records, opened.removedIds);
      this.scheduleFlush();
    }
  }

  async flushChanges(): Promise<void> {
    for (const { writer } of [...this.openSides.values()]) await writer.flushChanges();
  }

  private scheduleFlush(): void {
    this.cancelFlush?.();
    // A failed flush, as when storage is full, loses nothing: the invalidation rows stay.
    this.cancelFlush = this.session.ports.clock.setTimer(
      () => void this.flushChanges().catch(() => undefined),
      FLUSH_DELAY_MS,
    );
  }

  private async openAllRecords(keyring: Keyring, onProgress: ProgressOptions['onProgress']) {
    const { session } = this;
    const storedRecords = await readAllStoredRecords(session.ports.store);
    const identities = [...storedRecords.values(), ...session.outbox.values()];
    const recordIds = new Set(identities.filter(({ side }) => side === keyring.side).map(({ id }) => id));
    return openRecords(session, keyring, [...recordIds], { storedRecords, onProgress });
  }
}
